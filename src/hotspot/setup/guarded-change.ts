import { oneAtATime } from '@/lib/one-at-a-time';
import { failedWith, outcomeUnknown } from '@/routeros/failure';
import { scheduler } from '@/routeros/menus/scheduler';
import { routerChanges, type KeptChange } from '@/storage/tables/router-changes';
import type { RouterTarget } from '../router-target';
import {
  applyChange,
  isAsShown,
  keepChange,
  planChange,
  planUndo,
  scriptOf,
  undoOf,
  withSteps,
  type Change,
  type ChangeOutcome,
  type Course,
} from './change';
import type { Step } from './step';
import { listTimers, startTimer, TIMER_MINUTES } from './undo-timer';

/** A firewall rule or a radio acts a moment after its reply. */
const SETTLE_SECONDS = 5;
const RETRY_SECONDS = 3;
/** Enough to outlast the timer, and so to learn that it has fired. */
const RETRIES = ((TIMER_MINUTES + 2) * 60) / RETRY_SECONDS;

/** The phone's way to the router. */
export interface Link {
  /** Over a new connection: an open one can outlive a rule that refuses all others. */
  logInAfresh: () => Promise<unknown>;
  pause: (seconds: number) => Promise<void>;
  onLost?: (isLost: boolean) => void;
}

interface Extras extends Omit<Course, 'beforeSteps'> {
  /** Terminal lines that clear away what `afterSteps` leaves when it is cut off. */
  leftovers?: readonly string[];
}

/** `timed-out`: the phone did not get back in, and the router has put everything back. */
export type GuardedOutcome = ChangeOutcome | { kind: 'timed-out' };

export const mayLockOut = ({ job, undoes }: Change): boolean =>
  job === 'hotspot' || (job === 'guard-router' && !undoes);

class GuardedChange {
  /** The record from before the timer, which an undo leads back to. Unset until the router has answered. */
  private start?: { kept: KeptChange | undefined };
  private covered: Step[] = [];
  private timer?: string;
  private wasShown = false;

  constructor(
    private readonly target: RouterTarget,
    private readonly change: Change,
    private readonly link: Link,
    private readonly extras: Extras,
  ) {}

  async apply(): Promise<GuardedOutcome> {
    for (let retries = 0; ; retries++) {
      try {
        return await this.attempt();
      } catch (error) {
        if (!outcomeUnknown(error)) await this.takeBack().catch(() => undefined);
        if (!outcomeUnknown(error) || !this.start || retries === RETRIES) throw error;
        this.link.onLost?.(true);
        await this.link.pause(RETRY_SECONDS);
      }
    }
  }

  private async attempt(): Promise<GuardedOutcome> {
    const { target, change, link, extras } = this;
    const isTicking = (await listTimers(target.run)).length > 0;
    link.onLost?.(false);
    if (this.timer && !isTicking && !change.undoes) return this.timedOut();
    if (!this.start) {
      const kept = target.storage.get(routerChanges, { routerId: target.routerId, id: change.job });
      const takesOver = isTicking && kept?.state === 'applying' && !change.undoes;
      this.start = { kept: takesOver ? undefined : kept };
      this.covered = takesOver ? kept.steps : [];
    }
    const rest = this.wasShown ? await this.untouched() : change.steps;
    let fired = false;
    const outcome = await applyChange(
      target,
      { ...change, steps: rest },
      {
        ...extras,
        beforeSteps: (steps) => this.arm(steps),
        afterSteps: async () => {
          await extras.afterSteps?.();
          await link.pause(SETTLE_SECONDS);
          await link.logInAfresh();
          fired = !(await this.disarm());
        },
      },
    );
    return fired && !change.undoes ? this.timedOut() : outcome;
  }

  /** A row that has changed since is done, however the router spells it. Setting it again could drop the phone again. */
  private async untouched(): Promise<Step[]> {
    const { steps } = await planChange(this.target.run, this.change.job, this.change.steps);
    return steps.filter((step) => isAsShown(this.change, step));
  }

  /** The timer of an undo finishes it, so either way the router ends as it was before the change. */
  private async arm(steps: Step[]): Promise<void> {
    const { change, target, extras } = this;
    this.wasShown = true;
    this.covered = withSteps(this.covered, steps);
    const wayBack = change.undoes ? steps : undoOf(this.covered);
    const lines = scriptOf({ ...change, steps: wayBack, undoes: true });
    this.timer = await startTimer(target.run, [...(extras.leftovers ?? []), ...lines]);
  }

  /** False if it has fired. */
  private async disarm(): Promise<boolean> {
    const ids = this.timer ? [this.timer] : [];
    // Should the reply be lost, a missing timer proves nothing.
    this.timer = undefined;
    try {
      await this.target.run({ menu: scheduler.path, verb: 'remove', ids });
      return true;
    } catch (error) {
      if (failedWith(error, 'not-found')) return false;
      throw error;
    }
  }

  private async timedOut(): Promise<GuardedOutcome> {
    await keepChange(this.target, this.change.job, this.start?.kept);
    return { kind: 'timed-out' };
  }

  /** After a refusal, at once what the timer would do later. */
  private async takeBack(): Promise<void> {
    const { target, change, start, covered } = this;
    if (!start || !this.wasShown || change.undoes) return;
    const undo = await planUndo(target.run, { job: change.job, steps: covered });
    await applyChange(target, undo);
    await keepChange(target, change.job, start.kept);
    await this.disarm();
  }
}

// Each would take the other's timer for its own.
const inTurn = oneAtATime();

/**
 * Makes a change under a timer on the router that undoes it, unless the phone logs in afresh and removes the
 * timer. Where the link breaks it waits, and goes on from what the router then has.
 */
export function applyGuarded(
  target: RouterTarget,
  change: Change,
  link: Link,
  extras: Extras = {},
): Promise<GuardedOutcome> {
  return inTurn(() => new GuardedChange(target, change, link, extras).apply());
}
