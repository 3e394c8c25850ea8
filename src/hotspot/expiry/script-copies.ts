import { RouterError } from '@/routeros/failure';
import { profiles, type Profile } from '@/routeros/menus/profiles';
import { scheduler, type ScheduledScript } from '@/routeros/menus/scheduler';
import { writeFlag } from '@/routeros/values/scalars';
import { drop, put } from '@/storage/table';
import { scriptCopies, watchedPlans, type ScriptCopy } from '@/storage/tables/expiry';
import type { RouterTarget } from '../router-target';
import { scriptOwner } from '../scripts/script-owner';
import { digest } from '../scripts/seal';
import { mikhmonMonitor, readSchedule, removeIdleMonitor } from './monitor-entry';

/** Saves whatever of these we did not write. Resolves with the copy's id, if one was needed and is new. */
export async function saveCopy(
  { storage, routerId }: RouterTarget,
  profile: Profile,
  entry: ScheduledScript | undefined,
): Promise<string | undefined> {
  const onLogin = ['mikhmon', 'foreign'].includes(scriptOwner(profile)) ? profile.onLogin : undefined;
  if (onLogin === undefined && !entry) return undefined;
  const id = digest(JSON.stringify([profile.id, onLogin, entry?.script]));
  if (storage.get(scriptCopies, { routerId, id })) return undefined;
  const monitor = entry && { ...entry, id: undefined };
  const copy = {
    id,
    profileId: profile.id,
    profileName: profile.name,
    savedAt: Date.now(),
    onLogin,
    monitor,
  };
  await storage.save([put(scriptCopies, { routerId, id }, copy)]);
  return id;
}

/**
 * Puts a profile's earlier script and monitor back. Both hold the profile's name in their text, so a
 * profile that has since been renamed or deleted is refused as not found.
 */
export async function restoreCopy(target: RouterTarget, copy: ScriptCopy): Promise<void> {
  const { run, storage, routerId } = target;
  const [profile] = await profiles.list(run, { name: copy.profileName });
  if (!profile) throw new RouterError({ kind: 'not-found' });

  if (copy.monitor && !mikhmonMonitor(await readSchedule(run), profile.name)) {
    const { name, comment, script, interval, startTime, disabled } = copy.monitor;
    const timing = { interval, 'start-time': startTime, disabled: writeFlag(disabled) };
    await scheduler.add(run, { name, comment, 'on-event': script, ...timing });
  }
  if (copy.onLogin !== undefined && copy.onLogin !== profile.onLogin) {
    await saveCopy(target, profile, undefined);
    await profiles.set(run, profile.id, { 'on-login': copy.onLogin });
  }
  await removeIdleMonitor(run);
  await storage.save([
    drop(scriptCopies, { routerId, id: copy.id }),
    drop(watchedPlans, { routerId, id: profile.id }),
  ]);
}
