import { connectionKey } from '@/connection/handles/connection-key';
import type { Lock } from '@/connection/lock/lock';
import { Listeners } from '@/lib/listeners';
import type { Run } from '@/routeros/command';
import { noteRouterStatus } from '@/storage/saved-routers';
import type { Storage } from '@/storage/storage';
import { routers, type SavedRouter } from '@/storage/tables/routers';
import { troubleOf, type Reading } from './reading';
import { createProbe, type ProbeResult } from './router-probe';
import { TakingsWatch } from './takings-watch';

const AT_ONCE = 4;
const BETWEEN_ROUNDS_MS = 30_000;
/** Counting sales is the most work that the list gives a router. */
const ROUNDS_PER_TAKINGS = 2;
/** A router that was just added goes first. Those that were silent last time cost the most, and go last. */
const ORDER = { unknown: 0, online: 1, offline: 2 };

/** Takes items off the end until none is left. */
async function fewAtOnce<Item>(
  waiting: Item[],
  signal: AbortSignal,
  visit: (item: Item) => Promise<void>,
): Promise<void> {
  const work = async (): Promise<void> => {
    for (let item = waiting.pop(); item && !signal.aborted; item = waiting.pop()) await visit(item);
  };
  await Promise.all(Array.from({ length: AT_ONCE }, work));
}

/** Probes every saved router, round after round, between `start` and `stop`. */
export class FleetWatch {
  readonly takings: TakingsWatch;
  private readings: ReadonlyMap<string, Reading | undefined> = new Map();
  private running: AbortController | undefined;
  private readonly listeners = new Listeners();

  constructor(
    private readonly storage: Storage,
    private readonly lock: Lock,
    private readonly betweenRoundsMs = BETWEEN_ROUNDS_MS,
  ) {
    this.takings = new TakingsWatch(storage);
  }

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

    const loading = this.takings.load(signal);

    const round = async (number: number): Promise<void> => {
      const waiting = [...this.storage.list(routers)].sort(
        (a, b) => ORDER[b.lastStatus] - ORDER[a.lastStatus] || a.createdAt - b.createdAt,
      );
      const loggedIn: [routerId: string, run: Run][] = [];
      await fewAtOnce(waiting, signal, async (router) => {
        const result = await probe(router, !this.refused(router));
        if (result.run) loggedIn.push([router.id, result.run]);
        if (!signal.aborted) await this.note(router, result);
      });
      // Last, so that no status waits for them.
      await loading;
      if (number % ROUNDS_PER_TAKINGS === 0)
        await fewAtOnce(loggedIn, signal, (login) => this.takings.renew(...login));
      this.takings.showAgain();
      if (!signal.aborted) timer = setTimeout(() => void round(number + 1), this.betweenRoundsMs);
    };
    return round(0);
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
