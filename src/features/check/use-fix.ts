import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/connection/connection';
import { SESSIONS_KEY } from '@/connection/router-data';
import type { FixResult } from '@/hotspot/check/apply-fix';
import type { Lookup } from '@/hotspot/check/lookup';
import type { Run } from '@/routeros/command';
import { outcomeUnknown } from '@/routeros/failure';
import { ExplainedError } from '@/ui/feedback/error-text';
import { showToast } from '@/ui/feedback/toast';
import { LOOKUP_KEY } from './use-lookup';

export type FixName =
  'addTime' | 'addData' | 'renew' | 'free' | 'changePlan' | 'enable' | 'disable' | 'disconnect';

/** Carries out a fix and shows the user as it is afterwards. Rejects unless the fix was made. */
export function useFix(): (name: FixName, fix: (run: Run) => Promise<FixResult>) => Promise<void> {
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
    showToast(t(`done.${name}`));
  };
}
