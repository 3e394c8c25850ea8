import { connectionKey } from '@/connection/handles/connection-key';
import type { Lock } from '@/connection/lock/lock';
import { Listeners } from '@/lib/listeners';
import { noteRouterStatus } from '@/storage/saved-routers';
import type { Storage } from '@/storage/storage';
import { routers, type SavedRouter } from '@/storage/tables/routers';
import { troubleOf, type Reading } from './reading';
import { createProbe, type ProbeResult } from './router-probe';

const AT_ONCE = 4;
const BETWEEN_ROUNDS_MS = 30_000;
/** A router that was just added goes first. Those that were silent last time cost the most, and go last. */
const ORDER = { unknown: 0, online: 1, offline: 2 };

/** Probes every saved router, round after round, between `start` and `stop`. */
export class FleetWatch {
  private readings: ReadonlyMap<string, Reading | undefined> = new Map();
  private running: AbortController | undefined;
  private readonly listeners = new Listeners();

  constructor(
    private readonly storage: Storage,
    private readonly lock: Lock,
    private readonly betweenRoundsMs = BETWEEN_ROUNDS_MS,
  ) {}

  /** By `connectionKey`. */
  readonly current = (): ReadonlyMap<string, Reading | undefined> => this.readings;

  readonly subscribe = this.listeners.subscribe;

  /** Resolves after the first round. */
  start(): Promise<void> {
    this.stop();
    const { signal } = (this.running = new AbortController());
    const probe = createProbe(signal, this.lock, this.storage);
    let timer: ReturnType<typeof setTimeout> | undefined;
    signal.addEventListener('abort', () => clearTimeout(timer));

    const round = async (): Promise<void> => {
      const waiting = [...this.storage.list(routers)].sort(
        (a, b) => ORDER[b.lastStatus] - ORDER[a.lastStatus] || a.createdAt - b.createdAt,
      );
      const work = async (): Promise<void> => {
        for (let router = waiting.pop(); router && !signal.aborted; router = waiting.pop()) {
          const result = await probe(router, !this.refused(router));
          if (!signal.aborted) await this.note(router, result);
        }
      };
      await Promise.all(Array.from({ length: AT_ONCE }, work));
      if (!signal.aborted) timer = setTimeout(() => void round(), this.betweenRoundsMs);
    };
    return round();
  }

  /** Drops the waiting probes and hangs up on the running ones. */
  stop(): void {
    this.running?.abort();
  }

  /** A refused login is tried again only after this, since each try leaves an error in the router's log. */
  allowLogin(router: SavedRouter): void {
    if (this.refused(router)) this.show(router, undefined);
  }

  private refused(router: SavedRouter): boolean {
    return troubleOf(this.readings.get(connectionKey(router))) === 'login';
  }

  private async note(router: SavedRouter, { status, reading }: ProbeResult): Promise<void> {
    if (!this.refused(router)) this.show(router, reading);
    // The next round writes it again.
    await noteRouterStatus(this.storage, router.id, status).catch(() => undefined);
  }

  private show(router: SavedRouter, reading: Reading | undefined): void {
    const key = connectionKey(router);
    if (JSON.stringify(reading) === JSON.stringify(this.readings.get(key))) return;
    this.readings = new Map(this.readings).set(key, reading);
    this.listeners.notify();
  }
}
