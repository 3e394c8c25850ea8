import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/connection/connection';
import { useCounterMode } from '@/connection/counter-mode';
import { useAccess } from '@/connection/use-access';
import type { KindName } from '@/hotspot/members/logins/login-kind';
import type { Rules } from '@/hotspot/members/member';
import type { Offer } from '@/hotspot/members/roster';
import { keepWatch } from '@/hotspot/members/suspension/watch';
import { errorReason, ExplainedError } from '@/ui/feedback/error-text';
import { Notice } from '@/ui/feedback/notice';
import { useAction } from '@/ui/hooks/use-action';
import { OFFER_KEY } from './use-members';

/** `keepWatch`, with a refusal as an error that can be shown. */
export function useKeepWatch(): (kinds: readonly KindName[], rules?: Rules) => Promise<void> {
  const { t } = useTranslation(['members', 'expiry']);
  const { run } = useConnection();
  const queries = useQueryClient();
  return async (kinds, rules) => {
    const failure = await keepWatch(run, kinds, rules);
    await queries.invalidateQueries({ queryKey: OFFER_KEY });
    if (!failure) return;
    const { reason, detail } = failure;
    const isOwn = reason === 'self-test-failed' || reason === 'needs-rights';
    throw new ExplainedError(
      `${isOwn ? t(`watch.${reason}`) : t(`expiry:cannotEnforce.${reason}`)} ${detail}`.trim(),
    );
  };
}

/** Shows nothing while the router does what the rules say. */
export function WatchNotice({ offer, kinds }: { offer: Offer; kinds: readonly KindName[] }): ReactNode {
  const { t } = useTranslation('members');
  const { canWrite } = useAccess();
  const atCounter = useCounterMode() !== undefined;
  const keep = useKeepWatch();
  const fix = useAction(() => keep(kinds));
  if (!offer.rules.suspends || kinds.every((kind) => ['kept', 'newer'].includes(offer.watches[kind])))
    return null;
  return (
    <Notice
      tone="warning"
      title={t('watch.title')}
      text={fix.error ? errorReason(fix.error) : t('watch.text')}
      actions={
        atCounter ? [] : [{ label: t('watch.fix'), disabled: !canWrite || fix.busy, onPress: fix.start }]
      }
    />
  );
}
