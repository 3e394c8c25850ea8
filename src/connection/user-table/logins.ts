import { startsValidity } from '@/hotspot/comment/stamp';
import { dayOf } from '@/hotspot/days';
import type { Sale } from '@/hotspot/sales/sale';
import type { Evidence } from '@/hotspot/voucher/evidence';
import type { Session } from '@/routeros/menus/sessions';
import type { HotspotUser } from '@/routeros/menus/users';

/** The router's time is read about once a minute. */
const CLOCK_SLACK_SECONDS = 120;

/** A login stamps its user and a logout adds to its counters. This finds whose rows those have outdated. */
export class Logins {
  private online: readonly Session[] | undefined;
  private readonly salesFollowed = new WeakSet<Sale>();
  private readonly sightingsFollowed = new Map<string, number>();

  /** `readAt` is when the read of the table began, by the phone's clock. */
  constructor(private readonly readAt: number) {}

  /** Each login or logout is named once. */
  outdated(all: readonly HotspotUser[], evidence: Evidence): string[] {
    const names = new Set(this.cameOrWent(evidence.online));
    // A whole session may pass between two readings of the sessions. Its sale or a sighting is then the only sign.
    const [sold, seen] = [this.newlySold(evidence), this.newlySeen(evidence)];
    if (sold.size + seen.size === 0) return [...names];
    for (const { name, comment, uptime } of all) {
      if ((sold.has(name) || (seen.has(name) && uptime === 0)) && startsValidity(comment)) names.add(name);
    }
    return [...names];
  }

  private age(): number {
    return (Date.now() - this.readAt) / 1000;
  }

  private cameOrWent(online: readonly Session[]): string[] {
    const before = this.online ?? online.filter(({ uptime }) => uptime + 1 > this.age());
    this.online = online;
    const byKey = (sessions: readonly Session[]): Map<string, Session> =>
      new Map(sessions.map((session) => [`${session.id} ${session.user}`, session]));
    const [earlier, later] = [byKey(before), byKey(online)];
    // A device that logs in again may get the same id, but its time starts afresh.
    const lasted = (key: string): boolean =>
      (later.get(key)?.uptime ?? -1) >= (earlier.get(key)?.uptime ?? Infinity);
    return [...earlier, ...later].filter(([key]) => !lasted(key)).map(([, { user }]) => user);
  }

  private newlySold({ sales, now = 0 }: Evidence): Set<string> {
    const since = now - this.age() - CLOCK_SLACK_SECONDS;
    const names = new Set<string>();
    for (const day of sales.days({ first: dayOf(since), last: Infinity })) {
      for (const sale of sales.on(day)) {
        if (sale.at >= since && !this.salesFollowed.has(sale)) names.add(sale.user);
        this.salesFollowed.add(sale);
      }
    }
    return names;
  }

  private newlySeen({ sightings, sessionsByUser }: Evidence): Set<string> {
    const names = new Set<string>();
    for (const { user, at } of sightings.values()) {
      if (sessionsByUser.has(user) || at <= (this.sightingsFollowed.get(user) ?? this.readAt)) continue;
      this.sightingsFollowed.set(user, at);
      names.add(user);
    }
    return names;
  }
}
