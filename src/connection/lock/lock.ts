import { Listeners } from '@/lib/listeners';

/** In milliseconds. Anyone can set the wall clock, and the steady one may stand still while the phone sleeps. */
interface Clocks {
  wall: number;
  steady: number;
}

const AWAY_LIMIT_MS = 5 * 60_000;
/** A correction from the network moves the wall clock by less. */
const DRIFT_MS = 2000;

const readClocks = (): Clocks => ({ wall: Date.now(), steady: performance.now() });

function awayTooLong(left: Clocks, now: Clocks): boolean {
  const wall = now.wall - left.wall;
  const steady = now.steady - left.steady;
  const turnedBack = wall < steady - DRIFT_MS;
  return Math.max(wall, steady) > AWAY_LIMIT_MS || turnedBack;
}

/** `away` is in the background, and may turn out to be either of the others on return. */
export type LockPhase = 'open' | 'away' | 'locked';

export class Lock {
  private leftAt: Clocks | undefined;
  private readonly listeners = new Listeners();

  constructor(
    private phase: LockPhase,
    private readonly clocks = readClocks,
  ) {}

  readonly current = (): LockPhase => this.phase;

  readonly subscribe = this.listeners.subscribe;

  left(): void {
    if (this.phase !== 'open') return;
    this.leftAt = this.clocks();
    this.enter('away');
  }

  returned(): void {
    if (this.phase === 'away') this.enter(this.shut() ? 'locked' : 'open');
  }

  open(): void {
    this.enter('open');
  }

  /** Starts the work at once, or when the lock has been opened. */
  whenOpen<Result>(work: () => Promise<Result>): Promise<Result> {
    if (!this.shut()) return work();
    return new Promise((resolve) => {
      const stop = this.subscribe(() => {
        if (this.phase !== 'open') return;
        stop();
        resolve(work());
      });
    });
  }

  // Reads the clocks itself, since suspended work can resume before the news of the return arrives.
  private shut(): boolean {
    if (this.phase === 'away' && this.leftAt) return awayTooLong(this.leftAt, this.clocks());
    return this.phase === 'locked';
  }

  private enter(phase: LockPhase): void {
    this.phase = phase;
    this.listeners.notify();
  }
}
