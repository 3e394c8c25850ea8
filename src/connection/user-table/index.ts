import type { QueryClient, QueryFilters } from '@tanstack/react-query';
import { findUsers, MOST_PER_QUERY } from '@/hotspot/users/find-users';
import { readAllUsers } from '@/hotspot/users/read-users';
import type { Evidence } from '@/hotspot/voucher/evidence';
import { Listeners } from '@/lib/listeners';
import type { Command, Run } from '@/routeros/command';
import { users, type HotspotUser } from '@/routeros/menus/users';
import { Arrivals } from './arrivals';
import { Changes } from './changes';
import { Logins } from './logins';
import { concernsUsers, newsOf, type Outcome } from './news';
import { PlanNames } from './plan-names';

export const USERS_KEY = ['users'];

/** What to read again after a write that may have changed anything. The table has followed it already. */
export const ALL_BUT_USERS: QueryFilters = { predicate: ({ queryKey }) => queryKey[0] !== USERS_KEY[0] };

const NOBODY: ReadonlySet<string> = new Set();

/**
 * One router's users, in its query cache. Every command to the router passes through `run`, so the table follows
 * all writes and reads of users by itself, and looks again at those whose outcome nobody learnt.
 */
export class UserTable {
  readonly arrivals = new Arrivals();
  private readonly changes = new Changes(() => this.shown() ?? []);
  private readonly planNames = new PlanNames();
  private readonly ownCommands = new WeakSet<Command>();
  private readonly listeners = new Listeners();
  private logins: Logins | undefined;
  private behind = NOBODY;
  private wholeReads = 0;
  private inFlight = 0;
  private linkWorks = true;
  /** News is taken in order, and without keeping the command's caller waiting. */
  private intake = Promise.resolve();

  constructor(
    private readonly queries: QueryClient,
    private readonly send: Run,
  ) {}

  readonly run: Run = async (command, options) => {
    const watched = concernsUsers(command) && !options?.asBytes && !this.ownCommands.has(command);
    if (watched) this.inFlight += 1;
    try {
      const rows = await this.send(command, options);
      this.follow(command, { rows: watched ? [...rows] : rows }, watched);
      return rows;
    } catch (error) {
      this.follow(command, { error }, watched);
      throw error;
    }
  };

  readonly read = async (run: Run): Promise<HotspotUser[]> => {
    const { arrivals, changes } = this;
    const ownRun: Run = (command, options) => {
      this.ownCommands.add(command);
      return run(command, options);
    };
    const onArriving = (soFar: () => HotspotUser[], last: boolean): void =>
      arrivals.offer(() => changes.applyTo(soFar()), last);
    const logins = new Logins(Date.now());
    this.publish();
    changes.clear();
    this.wholeReads += 1;
    try {
      const all = await readAllUsers(ownRun, this.shown() ? undefined : onArriving);
      this.logins = logins;
      return changes.applyTo(all);
    } catch (error) {
      arrivals.show(undefined);
      throw error;
    } finally {
      arrivals.stop();
      this.wholeReads -= 1;
      this.tidySoon();
    }
  };

  /** Reads again the users whose rows are older than a login or logout in the evidence. */
  followLogins(evidence: Evidence): void {
    const names = this.logins?.outdated(this.shown() ?? [], evidence) ?? [];
    if (names.length === 0) return;
    this.changes.doubt({ key: 'name', values: names });
    this.setBehind(new Set([...this.behind, ...names]));
    this.tidySoon();
  }

  /** The names that `followLogins` is still reading. */
  readonly catchingUp = (): ReadonlySet<string> => this.behind;

  readonly subscribe = this.listeners.subscribe;

  private shown(): HotspotUser[] | undefined {
    return this.queries.getQueryData(USERS_KEY);
  }

  private follow(command: Command, outcome: Outcome, watched: boolean): void {
    const { changes } = this;
    if (watched) this.inFlight -= 1;
    const renaming = this.planNames.follow(command, outcome);
    const linkIsBack = 'rows' in outcome && !this.linkWorks;
    if (linkIsBack) this.linkWorks = true;
    if (!(watched || renaming || linkIsBack) || !(this.shown() || this.wholeReads > 0)) return;
    const take = async (): Promise<void> => {
      const news = watched ? newsOf(command, outcome) : undefined;
      if (news) await changes.take(news);
      if (renaming === 'unknown' || (renaming && this.wholeReads > 0)) changes.doubt('all');
      else if (renaming) changes.renamePlan(...renaming);
    };
    // A reply that makes no sense fails for its caller too.
    this.intake = this.intake.then(take).catch(() => undefined);
    this.tidySoon();
  }

  /** Work on many users sends one command straight after another, so it is shown once, when it pauses. */
  private tidySoon(): void {
    setTimeout(() => {
      this.intake = this.intake.then(() => {
        if (this.inFlight > 0) return;
        this.publish();
        if (this.wholeReads === 0 && this.linkWorks && this.shown()) this.settleDoubts();
      });
    });
  }

  private publish(): void {
    const state = this.queries.getQueryState<HotspotUser[]>(USERS_KEY);
    if (!state?.data) return;
    const next = this.changes.applyTo(state.data);
    // A read that began before a write must not undo it.
    if (this.wholeReads === 0) this.changes.edits.clear();
    if (next === state.data) return;
    this.queries.setQueryData(USERS_KEY, next, { updatedAt: state.dataUpdatedAt });
    // Setting data clears the mark that asks for a new read.
    if (state.isInvalidated)
      void this.queries.invalidateQueries({ queryKey: USERS_KEY, refetchType: 'none' });
  }

  private settleDoubts(): void {
    const { doubts } = this.changes;
    const key = doubts.id.size > 0 ? 'id' : 'name';
    if (doubts.all || doubts.script || doubts[key].size > MOST_PER_QUERY) {
      this.changes.clear();
      void this.queries.invalidateQueries({ queryKey: USERS_KEY });
    } else if (doubts[key].size > 0) {
      // The reply comes back through `run`. After a failure, the router's next answer starts another try.
      findUsers(this.run, users, key, [...doubts[key]]).catch(() => (this.linkWorks = false));
    } else if (!this.queries.getQueryState(USERS_KEY)?.isInvalidated) this.setBehind(NOBODY);
  }

  private setBehind(names: ReadonlySet<string>): void {
    if (names === this.behind) return;
    this.behind = names;
    this.listeners.notify();
  }
}
