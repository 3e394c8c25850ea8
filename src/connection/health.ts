import { Listeners } from '@/lib/listeners';
import { RouterError, type Failure } from '@/routeros/failure';

export interface Health {
  /** `failed` has never answered; `stale` did, and has now missed several polls in a row. */
  phase: 'connecting' | 'connected' | 'failed' | 'stale';
  /** Why the last read failed, until one succeeds. */
  failure?: Failure;
  /** With a failure: when the router last answered, by the phone's clock. */
  answeredAt?: number;
}

const MISSES_UNTIL_STALE = 3;
const CONNECTION_FAILURES: Failure['kind'][] = [
  'offline',
  'timeout',
  'unauthorized',
  'certificate',
  'not-router',
];

/** A failure of the way to the router, as opposed to one of a single command. */
export function connectionFailure(error: unknown): Failure | undefined {
  return error instanceof RouterError && CONNECTION_FAILURES.includes(error.failure.kind)
    ? error.failure
    : undefined;
}

/** Trying again cannot help, and each wrong login would leave an error in the router's log. */
export function needsOperator({ failure }: Health): boolean {
  return failure?.kind === 'unauthorized' || failure?.kind === 'certificate';
}

/** Follows the outcome of reads, and tells listeners only when the state changes. */
export class HealthTracker {
  private state: Health = { phase: 'connecting' };
  private answeredAt: number | undefined;
  /** By read, since one round of polling makes several. */
  private readonly misses = new Map<string, number>();
  private readonly listeners = new Listeners();

  readonly current = (): Health => this.state;

  readonly subscribe = this.listeners.subscribe;

  answered(): void {
    this.answeredAt = Date.now();
    this.misses.clear();
    if (this.state.phase !== 'connected' || this.state.failure) this.change({ phase: 'connected' });
  }

  missed(read: string, failure: Failure): void {
    this.misses.set(read, (this.misses.get(read) ?? 0) + 1);
    const stale = Math.max(...this.misses.values()) >= MISSES_UNTIL_STALE;
    const phase = this.answeredAt === undefined ? 'failed' : stale ? 'stale' : 'connected';
    this.change({ phase, failure, answeredAt: this.answeredAt });
  }

  private change(state: Health): void {
    this.state = state;
    this.listeners.notify();
  }
}
