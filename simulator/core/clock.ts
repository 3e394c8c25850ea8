import { expireCookies } from './cookies';
import { redial } from './dial-in';
import type { Machine } from './machine';
import { SCHEDULER } from './paths';
import { nextRun, runEntry } from './scheduler';
import { endOf, endSession } from './sessions';
import type { StoredRow } from './table';
import { isoDate, parseDuration, timeOfDay, toSeconds, toWall, type Span } from './time';
import { countUsage } from './usage';

const RUNS_PER_JUMP = 30;

export class Clock {
  constructor(private readonly machine: Machine) {}

  /** The router's wall time, as `2027-01-07 14:05:09`. */
  now(): string {
    return `${isoDate(this.machine.wall)} ${timeOfDay(this.machine.wall)}`;
  }

  /** Makes this the true time and the router's, with no time passing. */
  set(time: string): void {
    this.machine.epoch = toWall(time) - this.machine.elapsed;
    this.machine.clockError = 0;
  }

  /** The router's clock goes wrong by so many seconds more, back when negative. The true time stays. */
  jump(seconds: number): void {
    this.machine.clockError += seconds;
  }

  /** The zone is corrected, or summer time starts or ends: the clock moves by so many seconds, and stays right. */
  shiftZone(seconds: number): void {
    this.machine.changeZone(this.machine.gmtOffset + seconds);
  }

  /** The time service answers now, and the router's clock jumps to the true time. */
  sync(): void {
    this.machine.syncAt = this.machine.elapsed;
    this.machine.clockError = 0;
  }

  /**
   * Lets time pass: sessions run out and scheduler entries run, in order. So that a month takes no longer
   * than a day, an entry makes about 30 of its runs, the first and last among them, unless `everyRun` is set.
   */
  advance(span: Span, { everyRun = false } = {}): void {
    const { machine } = this;
    const seconds = Math.round(toSeconds(span));
    const target = machine.elapsed + seconds;
    const restsUntil = new Map<StoredRow, number>();
    const due = (entry: StoredRow): number =>
      nextRun(machine, entry, Math.max(machine.elapsed, restsUntil.get(entry) ?? 0));

    while (machine.elapsed < target) {
      const entries = machine
        .table(SCHEDULER)
        .all()
        .map((entry) => ({ entry, at: due(entry) }));
      let next = entries.reduce((soonest, { at }) => Math.min(soonest, at), target);
      for (const session of machine.sessions.values()) next = Math.min(next, endOf(session));
      const syncing = !machine.synchronised;
      if (syncing) next = Math.min(next, machine.syncAt);
      machine.elapsed = Math.max(machine.elapsed, next);

      if (syncing && machine.synchronised) machine.clockError = 0;
      this.settleSessions();
      redial(machine);
      const { boots } = machine;
      for (const { entry, at } of entries) {
        if (at > next || machine.boots !== boots || !machine.table(SCHEDULER).get(entry['.id'])) continue;
        const interval = parseDuration(entry.interval) ?? 0;
        if (!everyRun) restsUntil.set(entry, Math.min(at + seconds / RUNS_PER_JUMP - 1, target - interval));
        runEntry(machine, entry);
      }
    }
    expireCookies(machine);
  }

  private settleSessions(): void {
    const { machine } = this;
    for (const session of [...machine.sessions.values()]) {
      if (endOf(session) <= machine.elapsed) endSession(machine, session, 'session timeout');
      else if (machine.quirks.userTotals === 'live') countUsage(machine, session);
    }
  }
}
