import { timeLimit } from '@/lib/foreground';

export interface Timing {
  /** To open a connection, and again from sending a command to the end of its reply. */
  replyMs: number;
  /** A long command's wait for its first byte. The router gives up on a request after 60 s. */
  longStartMs: number;
  /** The silence allowed within a long reply. */
  longGapMs: number;
  /** Ends a long reply that only drips. */
  longTotalMs: number;
  /** A connection unused for this long may be dead without a sign, so it is opened afresh. */
  idleMs: number;
}

export const TIMING: Timing = {
  replyMs: 8000,
  longStartMs: 65_000,
  longGapMs: 20_000,
  longTotalMs: 20 * 60_000,
  idleMs: 90_000,
};

export interface Deadline {
  readonly expired: boolean;
  /** Bytes of a long reply arrived: allow this much time from now. */
  extend(ms?: number): void;
  stop(): void;
}

export function startDeadline(timing: Timing, long: boolean | undefined, onExpiry: () => void): Deadline {
  const expire = (): void => {
    deadline.expired = true;
    deadline.stop();
    onExpiry();
  };
  let liftNext = timeLimit(long ? timing.longStartMs : timing.replyMs, expire);
  const liftLast = timeLimit(timing.longTotalMs, expire);
  const deadline = {
    expired: false,
    extend(ms = timing.longGapMs) {
      liftNext();
      liftNext = timeLimit(ms, expire);
    },
    stop() {
      liftNext();
      liftLast();
    },
  };
  return deadline;
}
