import { oneAtATime } from '@/lib/one-at-a-time';
import type { Run } from '@/routeros/command';
import { drop, put, type Table } from '@/storage/table';
import type { RouterTarget } from './router-target';

export interface ThrowawayRows {
  /** Does work that adds the rows. They are gone before it starts, and when it has ended. */
  during<Result>(target: RouterTarget, work: () => Promise<Result>): Promise<Result>;
  /** Removes what was left when the work was cut off. Sends nothing if it never was. */
  finish(target: RouterTarget): Promise<void>;
}

/** `reminders` holds a record for as long as a router may have the rows. */
export function throwawayRows(
  reminders: Table<{ startedAt: number }>,
  remove: (run: Run) => Promise<void>,
): ThrowawayRows {
  // A tidy-up must not take the rows of work that is still running.
  const inTurn = oneAtATime();
  async function tidyUp({ run, storage, routerId }: RouterTarget): Promise<void> {
    if (!storage.get(reminders, { routerId })) return;
    await remove(run);
    await storage.save([drop(reminders, { routerId })]);
  }
  return {
    finish: (target) => inTurn(() => tidyUp(target)),
    during: (target, work) =>
      inTurn(async () => {
        const { run, storage, routerId } = target;
        await storage.save([put(reminders, { routerId }, { startedAt: Date.now() })]);
        const result = await remove(run)
          .then(work)
          .catch(async (error: unknown) => {
            await tidyUp(target).catch(() => undefined);
            throw error;
          });
        await tidyUp(target);
        return result;
      }),
  };
}
