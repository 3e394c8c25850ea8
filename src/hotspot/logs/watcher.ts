import type { Run } from '@/routeros/command';
import { failedWith } from '@/routeros/failure';
import type { LogEntry } from '@/routeros/menus/log';
import { resource } from '@/routeros/menus/resource';
import type { Storage } from '@/storage/storage';
import { watches, type WatchState } from '@/storage/tables/watches';
import { isFailedHotspotLogin } from './filter';
import { entriesAfter, markOf, saysRebooted, type LogMark } from './mark';
import { isOwnActivity, withOwnAddresses } from './own-activity';
import { redact } from './redact';
import { followLog, type LogTail } from './tail';
import { updateWatch } from './watch-state';

export type Alert =
  /** `text` holds no code or password, and is empty where that could not be made sure of. */
  | { kind: 'entry'; topics: string[]; text: string }
  | { kind: 'more'; count: number }
  | { kind: 'offline' }
  | { kind: 'restart' };

const ENTRY_ALERTS_PER_POLL = 5;
const MISSES_UNTIL_OFFLINE = 3;
const OWN_REBOOT_MS = 5 * 60_000;

/** Turns one router's log and state into alerts, a poll at a time, while its Watch is on. */
export class Watcher {
  private tail: LogTail | undefined;
  /** Goes ahead of the stored place, so that a failed save repeats no alert. */
  private seen: LogMark | null | undefined;
  private uptime = 0;
  private misses = 0;

  constructor(
    private readonly storage: Storage,
    private readonly router: { id: string; username: string },
    private readonly raise: (alert: Alert) => void,
  ) {}

  /** `topics` are the chosen alert topics. Rejects when the router could not be read. */
  async poll(run: Run, topics: readonly string[]): Promise<void> {
    const uptime = await this.read(run, topics);
    const state = this.state();
    if (!state?.enabled) return;

    const entries = this.tail?.entries ?? [];
    const since = this.seen === undefined ? state.lastLog : this.seen;
    const fresh = since === undefined ? [] : entriesAfter(entries, since);
    const known = { username: this.router.username, addresses: state.ownAddresses ?? [] };
    const account = withOwnAddresses(known, this.seen === undefined ? entries : fresh);
    this.seen = markOf(entries.at(-1));

    const restarted = (uptime ?? Infinity) < this.uptime || fresh.some(saysRebooted);
    // A restart between the two reads shows in the log now, and must not count again for its uptime.
    this.uptime = restarted ? 0 : (uptime ?? 0);
    const ownReboot = this.expectsReboot();
    if (restarted && !ownReboot && topics.includes('restart')) this.raise({ kind: 'restart' });

    const isChosen = (entry: LogEntry): boolean =>
      entry.topics.some((topic) => topics.includes(topic)) ||
      (topics.includes('login-failed') && isFailedHotspotLogin(entry));
    // The lines of a start-up that we ordered are our own doing too, unless something went wrong.
    const isOwn = (entry: LogEntry): boolean =>
      isOwnActivity(entry, account) || (restarted && ownReboot && !entry.topics.includes('error'));
    await this.raiseEntries(
      run,
      fresh.filter((entry) => isChosen(entry) && !isOwn(entry)),
    );

    const changes = { lastLog: this.seen, ownAddresses: [...account.addresses] };
    // The next poll saves it again.
    await updateWatch(
      this.storage,
      this.router.id,
      restarted ? { ...changes, rebootOrderedAt: 0 } : changes,
    ).catch(() => undefined);
  }

  /** Resolves with the uptime, where restarts are watched for. */
  private async read(run: Run, topics: readonly string[]): Promise<number | undefined> {
    try {
      const uptime = topics.includes('restart') ? (await resource.only(run)).uptime : undefined;
      this.tail = await followLog(run, this.tail);
      this.misses = 0;
      return uptime;
    } catch (error) {
      const missed = failedWith(error, 'offline', 'timeout', 'not-router') && !this.expectsReboot();
      if (missed && ++this.misses === MISSES_UNTIL_OFFLINE && topics.includes('offline')) {
        this.raise({ kind: 'offline' });
      }
      throw error;
    }
  }

  private async raiseEntries(run: Run, entries: readonly LogEntry[]): Promise<void> {
    const named = entries.length > ENTRY_ALERTS_PER_POLL ? entries.slice(1 - ENTRY_ALERTS_PER_POLL) : entries;
    if (named.length === 0) return;
    const texts = await redact(run, named);
    if (named.length < entries.length) this.raise({ kind: 'more', count: entries.length - named.length });
    named.forEach(({ topics }, place) => this.raise({ kind: 'entry', topics, text: texts[place] ?? '' }));
  }

  private expectsReboot(): boolean {
    return Math.abs(Date.now() - (this.state()?.rebootOrderedAt ?? 0)) < OWN_REBOOT_MS;
  }

  private state(): WatchState | undefined {
    return this.storage.get(watches, { routerId: this.router.id });
  }
}
