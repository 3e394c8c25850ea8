import { useMemo, useState } from 'react';
import { useRouterQuery } from '@/connection/use-router-query';
import { lastFailedLogin } from '@/hotspot/check/log-lines';
import type { Clues } from '@/hotspot/check/verdict';
import { readWhereabouts } from '@/hotspot/check/whereabouts';
import type { UserDetail } from '@/routeros/menus/users';
import { CHECK_KEY } from './use-lookup';
import { useLogEntries } from './use-records';

/** They arrive after the user's row, so that the verdict never waits for the log. */
export function useClues(
  user: UserDetail,
  device: string | undefined,
): Clues & { dismissFailure: () => void } {
  const entries = useLogEntries();
  const last = useMemo(() => lastFailedLogin(user.name, entries ?? []), [user.name, entries]);
  const [dismissed, setDismissed] = useState<string>();
  const { data: whereabouts } = useRouterQuery({
    key: [...CHECK_KEY, 'whereabouts', device, last?.address],
    read: (run) => readWhereabouts(run, device, last?.address),
    enabled: user.server !== '',
  });
  const failure = last?.id === dismissed ? undefined : last;
  return { device, failure, ...whereabouts, dismissFailure: () => setDismissed(last?.id) };
}
