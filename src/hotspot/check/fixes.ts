import type { Run } from '@/routeros/command';
import { cookies } from '@/routeros/menus/devices';
import { ifAvailable } from '@/routeros/menus/menu';
import type { Profile } from '@/routeros/menus/profiles';
import type { UserDetail } from '@/routeros/menus/users';
import { startsValidity } from '../comment/stamp';
import { readPlanHeader, termsOf } from '../plan';
import type { RouterTarget } from '../router-target';
import { scriptOwner } from '../scripts/script-owner';
import { readSoldLimits } from '../stock/card-limits';
import { logOut } from '../users/log-out';
import { readEvidence } from '../voucher/evidence';
import { applyFix, endSessions, readAfresh, type FixResult } from './apply-fix';
import { statusOf } from './lookup';

/** Mikhmon's script ties a code to a device only at the login that stamps it, so one that is freed later stays free. */
export function wouldStayFree({ comment }: UserDetail, plan: Profile): boolean {
  const { lockToDevice, validity } = termsOf(plan);
  return lockToDevice && validity > 0 && scriptOwner(plan) === 'mikhmon' && !startsValidity(comment);
}

/**
 * The old device is sent away first, or it would keep the only place, or take the voucher back by its cookie.
 * With `nextDevice`, the voucher is tied to that one instead.
 */
export function freeFromDevice(run: Run, shown: UserDetail, nextDevice = ''): Promise<FixResult> {
  const { name, macAddress } = shown;
  return applyFix(run, shown, {
    // The customer's new device may hold it by now.
    alreadyApplied: (user) => user.macAddress !== macAddress,
    async prepare({ sessions }) {
      const held = await ifAvailable(cookies.list(run, { user: name, 'mac-address': macAddress }));
      for (const { id } of held ?? []) await cookies.remove(run, id);
      const ofOldDevice = sessions.filter((session) => session.macAddress === macAddress);
      return (await endSessions(run, ofOldDevice)) ? { macAddress: nextDevice } : 'still-online';
    },
  });
}

/** Keeps the expiry and what is left. Only an unused voucher also takes the limits that the new plan is sold with. */
export function changePlan(target: RouterTarget, shown: UserDetail, profile: string): Promise<FixResult> {
  return applyFix(target.run, shown, {
    async prepare(fresh) {
      const evidence = await readEvidence(target);
      const plan = evidence.allProfiles.find(({ name }) => name === profile);
      if (!plan) return 'plan-gone';
      if (statusOf(fresh, evidence).stage !== 'unused' || !readPlanHeader(plan.onLogin)) return { profile };
      const { limits, ask } = await readSoldLimits(target, plan, evidence.allProfiles);
      return ask ? 'limits-unknown' : { profile, ...limits };
    },
  });
}

export function allowOnEveryServer(run: Run, shown: UserDetail): Promise<FixResult> {
  return applyFix(run, shown, { prepare: () => ({ server: '' }) });
}

export function enable(run: Run, shown: UserDetail): Promise<FixResult> {
  return applyFix(run, shown, { prepare: () => ({ disabled: false }) });
}

export async function disable(run: Run, shown: UserDetail): Promise<FixResult> {
  await applyFix(run, shown, { prepare: () => ({ disabled: true }) });
  await logOut(run, [shown.name]);
  const reading = await readAfresh(run, shown);
  return { outcome: reading.sessions.length > 0 ? 'still-online' : 'done', reading };
}

export async function disconnectAll(run: Run, shown: UserDetail): Promise<FixResult> {
  const ended = await endSessions(run, (await readAfresh(run, shown)).sessions);
  return { outcome: ended ? 'done' : 'still-online', reading: await readAfresh(run, shown) };
}
