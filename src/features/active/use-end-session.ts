import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/connection/connection';
import { SESSIONS_KEY } from '@/connection/router-data';
import { disconnect, type SessionRef } from '@/hotspot/sessions/disconnect';
import { setUsers } from '@/hotspot/users/change-users';
import { demandDone } from '@/hotspot/users/outcome';
import type { HotspotUser } from '@/routeros/menus/users';
import { ExplainedError } from '@/ui/feedback/error-text';
import { showToast } from '@/ui/feedback/toast';
import { useAction, type ActionState } from '@/ui/hooks/use-action';
import { useConfirm } from '@/ui/overlays/confirm';

interface SessionEnder extends ActionState<[userToDisable?: HotspotUser]> {
  /** The question is on screen, and a phone shows only one sheet at a time. */
  asking: boolean;
}

/** Disconnects after a confirmation. Given the session's user, it disables that user, which ends all of its sessions. */
export function useEndSession(session: SessionRef, onEnded: () => void): SessionEnder {
  const { t } = useTranslation('active');
  const { run, router } = useConnection();
  const queries = useQueryClient();
  const confirm = useConfirm();
  const [asking, setAsking] = useState(false);
  const action = useAction(async (userToDisable?: HotspotUser) => {
    const job = userToDisable ? 'disable' : 'disconnect';
    const names = { user: session.user, device: session.macAddress, router: router.name };
    setAsking(true);
    const agreed = await confirm({
      title: t(`${job}.title`, names),
      text: t(`${job}.text`, names),
      confirm: t(`${job}.action`),
      danger: true,
    });
    setAsking(false);
    if (!agreed) return;

    if (userToDisable) demandDone(await setUsers(run, [userToDisable], { disabled: true }));
    const { outcome, othersEnded, sessions } = await disconnect(run, session);
    // A poll that was sent before the disconnect would bring the row back.
    await queries.cancelQueries({ queryKey: SESSIONS_KEY });
    queries.setQueryData(SESSIONS_KEY, sessions);
    if (outcome === 'still-online') throw new ExplainedError(t('stillOnline'));
    if (othersEnded > 0) showToast(t('othersEnded', { count: othersEnded }));
    else showToast(t(outcome === 'already-gone' && !userToDisable ? 'gone' : `${job}.done`));
    onEnded();
  });
  return { ...action, asking };
}
