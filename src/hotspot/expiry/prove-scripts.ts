import { oneAtATime } from '@/lib/one-at-a-time';
import { resource } from '@/routeros/menus/resource';
import { put } from '@/storage/table';
import { selfTests } from '@/storage/tables/expiry';
import { examineClock } from '../clock/reading';
import type { RouterTarget } from '../router-target';
import { cannotEnforce, type CannotEnforce } from './cannot-enforce';
import { selfTest, testedScripts } from './self-test';

async function proveOnce({ run, storage, routerId }: RouterTarget): Promise<CannotEnforce | undefined> {
  const { version } = await resource.only(run);
  const scripts = testedScripts();
  const passed = storage.get(selfTests, { routerId });
  if (passed?.version === version && passed.scripts === scripts) return undefined;

  const clock = await examineClock(run);
  if (!clock) return cannotEnforce('self-test-failed');
  if (clock.doubt === 'unset') return cannotEnforce('clock-wrong');
  const failure = await selfTest(run, clock);
  if (!failure) await storage.save([put(selfTests, { routerId }, { version, scripts })]);
  return failure;
}

// Two tests at once would remove each other's users.
const inTurn = oneAtATime();

/** Runs the scripts on throwaway users, unless they have already passed on this RouterOS version. */
export function proveScripts(target: RouterTarget): Promise<CannotEnforce | undefined> {
  return inTurn(() => proveOnce(target));
}
