import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/connection/connection';
import { SESSIONS_KEY } from '@/connection/router-data';
import type { FixResult } from '@/hotspot/check/apply-fix';
import type { Lookup, Reading } from '@/hotspot/check/lookup';
import type { Run } from '@/routeros/command';
import { outcomeUnknown } from '@/routeros/failure';
import { ExplainedError } from '@/ui/feedback/error-text';
import { showToast } from '@/ui/feedback/toast';
import { LOOKUP_KEY } from './use-lookup';
import type { WordedVerdict } from './use-verdict';

export type FixName =
  'addTime' | 'addData' | 'renew' | 'free' | 'anyServer' | 'changePlan' | 'enable' | 'disable' | 'disconnect';

/** Carries out a fix and shows the user as it is afterwards. Rejects unless the fix was made. */
export type Fixer = (name: FixName, fix: (run: Run) => Promise<FixResult>) => Promise<void>;

/** The message says what `judge` finds afterwards, since one fix may leave another obstacle. */
export function useFix(judge: (after: Reading) => WordedVerdict): Fixer {
  const { t } = useTranslation('check');
  const { run } = useConnection();
  const queries = useQueryClient();

  return async (name, fix) => {
    void queries.invalidateQueries({ queryKey: SESSIONS_KEY, refetchType: 'none' });
    const { outcome, reading } = await fix(run).catch((error: unknown) => {
      void queries.invalidateQueries({ queryKey: LOOKUP_KEY });
      throw outcomeUnknown(error) ? new ExplainedError(t('outcome.unknown')) : error;
    });
    // A read that was sent before the fix would bring the old user back.
    await queries.cancelQueries({ queryKey: LOOKUP_KEY });
    queries.setQueriesData<Lookup>(
      { queryKey: LOOKUP_KEY },
      (lookup) =>
        lookup && {
          ...lookup,
          readings: lookup.readings.map((each) => (each.user.id === reading.user.id ? reading : each)),
        },
    );
    if (outcome !== 'done') throw new ExplainedError(t(`outcome.${outcome}`));
    const { verdict, title } = judge(reading);
    const done = t(`done.${name}`);
    showToast(
      name === 'disable'
        ? done
        : t('done.then', { done, state: verdict === 'fine' ? t('done.works') : title }),
    );
  };
}
