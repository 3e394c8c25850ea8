import { oneAtATime } from '@/lib/one-at-a-time';
import { readClock } from '@/routeros/menus/clock';
import { resource } from '@/routeros/menus/resource';
import { put } from '@/storage/table';
import { selfTests } from '@/storage/tables/expiry';
import { clockWasSet } from '../clock/reading';
import type { RouterTarget } from '../router-target';
import { cannotEnforce, type CannotEnforce } from './cannot-enforce';
import { selfTest, testedScripts } from './self-test';

async function proveOnce({ run, storage, routerId }: RouterTarget): Promise<CannotEnforce | undefined> {
  const { version } = await resource.only(run);
  const scripts = testedScripts();
  const passed = storage.get(selfTests, { routerId });
  if (passed?.version === version && passed.scripts === scripts) return undefined;

  const now = await readClock(run);
  if (now === undefined) return cannotEnforce('self-test-failed');
  if (!clockWasSet(now)) return cannotEnforce('clock-wrong');
  const failure = await selfTest(run, now);
  if (!failure) await storage.save([put(selfTests, { routerId }, { version, scripts })]);
  return failure;
}

// Two tests at once would remove each other's users.
const inTurn = oneAtATime();

/** Runs the scripts on throwaway users, unless they have already passed on this RouterOS version. */
export function proveScripts(target: RouterTarget): Promise<CannotEnforce | undefined> {
  return inTurn(() => proveOnce(target));
}
