import type { Run } from '@/routeros/command';
import { failedWith, outcomeUnknown } from '@/routeros/failure';
import { readDeviceMode } from '@/routeros/menus/device-mode';
import {
  newProfileArgs,
  profileChanges,
  profiles,
  type Profile,
  type ProfileFields,
} from '@/routeros/menus/profiles';
import { scheduler } from '@/routeros/menus/scheduler';
import type { HotspotUser } from '@/routeros/menus/users';
import { drop, put } from '@/storage/table';
import { scriptCopies, watchedPlans } from '@/storage/tables/expiry';
import type { RouterTarget } from '../router-target';
import { usesOurMonitor } from '../scripts/script-owner';
import { expiryOf } from '../voucher/ending';
import { cannotEnforce, whyNotScheduled, type CannotEnforce } from './cannot-enforce';
import {
  hasNewerScripts,
  installMonitor,
  mikhmonMonitor,
  monitorBlock,
  removeIdleMonitor,
  type Schedule,
} from './monitor-entry';
import { proveScripts } from './prove-scripts';
import { saveCopy } from './script-copies';

export async function writeProfile(
  run: Run,
  current: Profile | undefined,
  fields: ProfileFields,
): Promise<string> {
  if (current) {
    await profiles.set(run, current.id, profileChanges(fields));
    return current.id;
  }
  try {
    return await profiles.add(run, newProfileArgs(fields));
  } catch (error) {
    if (!outcomeUnknown(error)) throw error;
    const [made] = await profiles.list(run, { name: fields.name ?? '' });
    if (made?.onLogin !== (fields.onLogin ?? '')) throw error;
    return made.id;
  }
}

/** Proves the scripts on this router, then starts the monitor. */
export async function startEnforcing(
  target: RouterTarget,
  schedule: Schedule,
): Promise<CannotEnforce | undefined> {
  const { run } = target;
  if (hasNewerScripts(schedule, [])) return cannotEnforce('newer-scripts');
  const block = monitorBlock(await readDeviceMode(run), schedule);
  if (block) return cannotEnforce(block);
  const failure = await proveScripts(target);
  if (failure) return failure;
  try {
    await installMonitor(run, schedule);
    return undefined;
  } catch (error) {
    if (failedWith(error, 'forbidden', 'refused')) await removeIdleMonitor(run).catch(() => undefined);
    return whyNotScheduled(error);
  }
}

/**
 * Gives a profile our script, keeping a copy of what it replaces. The monitor must already be running,
 * so that a lost connection never leaves a plan that nothing ends. `members` may include other users.
 */
export async function installScript(
  target: RouterTarget,
  schedule: Schedule,
  current: Profile | undefined,
  fields: ProfileFields & { onLogin: string },
  members: readonly HotspotUser[],
): Promise<string> {
  const { run, storage, routerId } = target;
  const oldMonitor = current && mikhmonMonitor(schedule, current.name);
  const copyId = current && (await saveCopy(target, current, oldMonitor));
  const id = await writeProfile(run, current, fields).catch(async (error: unknown) => {
    if (outcomeUnknown(error)) throw error;
    if (copyId) await storage.save([drop(scriptCopies, { routerId, id: copyId })]);
    await removeIdleMonitor(run);
    throw error;
  });
  if (oldMonitor) await scheduler.remove(run, oldMonitor.id);

  const place = { routerId, id };
  const wasWatched = current !== undefined && usesOurMonitor(current);
  if (usesOurMonitor(fields)) {
    const used = members.filter(
      (user) => user.profile === current?.name && (user.uptime > 0 || expiryOf(user)),
    );
    const fresh = { confirmed: false, earlierUsers: wasWatched ? [] : used.map((user) => user.id) };
    const known = wasWatched ? storage.get(watchedPlans, place) : undefined;
    await storage.save([
      put(watchedPlans, place, { ...fresh, ...known, name: fields.name ?? current?.name ?? '' }),
    ]);
  } else if (wasWatched) {
    await storage.save([drop(watchedPlans, place)]);
    await removeIdleMonitor(run);
  }
  return id;
}
