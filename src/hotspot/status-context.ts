import { groupBy } from '@/lib/group-by';
import type { Run } from '@/routeros/command';
import { readClock } from '@/routeros/menus/clock';
import { profiles, type Profile } from '@/routeros/menus/profiles';
import { sessions, type Session } from '@/routeros/menus/sessions';
import type { WallTime } from '@/routeros/values/wall-time';
import { readPlanHeader } from './plan';
import type { StatusContext } from './voucher-status';

export function statusContext(
  now: WallTime | undefined,
  online: readonly Session[],
  allProfiles: readonly Profile[],
): StatusContext {
  const expiring = allProfiles.filter(({ onLogin }) => readPlanHeader(onLogin)?.validity);
  return {
    now,
    sessionsByUser: groupBy(online, ({ user }) => user),
    expiringProfiles: new Set(expiring.map(({ name }) => name)),
  };
}

export async function readStatusContext(run: Run): Promise<StatusContext> {
  return statusContext(...(await Promise.all([readClock(run), sessions.list(run), profiles.list(run)])));
}
