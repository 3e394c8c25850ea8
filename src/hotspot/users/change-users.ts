import { changedFields, isEmpty } from '@/lib/changed-fields';
import { chunksOf } from '@/lib/chunks';
import type { Command, Run } from '@/routeros/command';
import { failedWith, outcomeUnknown, type RouterError } from '@/routeros/failure';
import { userChanges, users, type HotspotUser } from '@/routeros/menus/users';
import { isMember } from '../comment/member';
import { waitingSaleRecorder } from '../scripts/waiting-logins';
import { findUsers, MOST_PER_QUERY } from './find-users';
import { shutsOut, logOut } from './log-out';
import { isRefusal, untilStopped, type BulkOptions, type BulkResult, type Unsettled } from './outcome';

/** A user as a list showed it. After a reboot or a restore its id may be another's, so the name must match too. */
export type UserRef = Pick<HotspotUser, 'id' | 'name'>;

/**
 * `user` is the row as it is now, absent once removed. `gone` had vanished before we reached it.
 * `mayBeOnline` was shut out, but its sessions could not be ended. The same call again ends them.
 */
export type ChangeOutcome =
  { state: 'done' | 'skipped' | 'gone'; user?: HotspotUser; mayBeOnline?: true } | Unsettled;

export interface ChangeOptions extends BulkOptions {
  /** Asked just before each group is read afresh and changed. Users that fail its test are `skipped`. */
  onlyIf?: (group: readonly UserRef[]) => Promise<(user: HotspotUser) => boolean>;
}

export type BulkFields = Partial<Pick<HotspotUser, 'profile' | 'disabled' | 'timeLimit'>>;

/** Here and in `setUsers`, users that can no longer log in are logged out too. A member can only be disabled or enabled. */
export function removeUsers(
  run: Run,
  targets: readonly UserRef[],
  options: ChangeOptions = {},
): Promise<BulkResult<ChangeOutcome>> {
  return new Changer(run, undefined, options).changeAll(targets);
}

export function setUsers(
  run: Run,
  targets: readonly UserRef[],
  fields: BulkFields,
  options: ChangeOptions = {},
): Promise<BulkResult<ChangeOutcome>> {
  return new Changer(run, fields, options).changeAll(targets);
}

type Job = UserRef & { index: number };
type Checked = Job & { user: HotspotUser };

class Changer {
  private outcomes: ChangeOutcome[] = [];
  private takesLists = true;
  private readonly sellWaiting = waitingSaleRecorder();

  /** Without `fields` it removes. */
  constructor(
    private readonly run: Run,
    private readonly fields: BulkFields | undefined,
    private readonly options: ChangeOptions,
  ) {}

  changeAll(targets: readonly UserRef[]): Promise<BulkResult<ChangeOutcome>> {
    this.outcomes = targets.map(() => ({ state: 'pending' }));
    const jobs = targets.map(({ id, name }, index) => ({ id, name, index }));
    return untilStopped(this.outcomes, async () => {
      for (const group of chunksOf(jobs, MOST_PER_QUERY)) {
        if (this.options.signal?.aborted) return;
        await this.changeAndLogOut(group);
        if (!this.options.signal?.aborted) this.report(group);
      }
    });
  }

  private async changeAndLogOut(group: Job[]): Promise<void> {
    const { fields, outcomes } = this;
    const shutOut = (): Job[] =>
      !fields || shutsOut(fields)
        ? group.filter(({ index }) => ['done', 'gone'].includes(outcomes[index]?.state ?? ''))
        : [];
    try {
      const due = await this.check(group);
      await this.changeGroup(fields ? due : await this.keepSales(due));
      await logOut(
        this.run,
        shutOut().map(({ name }) => name),
      );
    } catch (error) {
      for (const { index } of shutOut()) Object.assign(outcomes[index] ?? {}, { mayBeOnline: true });
      throw error;
    }
  }

  /** Leaves out a user whose waiting sale the router will not take, since it would go with the user. */
  private async keepSales(group: Checked[]): Promise<Checked[]> {
    for (const { index, user } of group) {
      await this.sellWaiting(this.run, user).catch((error: unknown) => {
        if (!isRefusal(error)) throw error;
        this.outcomes[index] = { state: 'failed', error };
      });
    }
    return group.filter(({ index }) => this.outcomes[index]?.state === 'pending');
  }

  private async changeGroup(group: Checked[]): Promise<void> {
    let left = group;
    // A router stops at the first id that fails, with the earlier ones changed. Go on while that gets us further.
    while (this.takesLists && left.length > 1 && !this.options.signal?.aborted) {
      const error = await this.send(left);
      if (!error) return;
      if (failedWith(error, 'unsupported')) this.takesLists = false;
      const before = left.length;
      left = await this.check(left);
      if (left.length === before) break;
    }
    for (const job of left) {
      if (this.options.signal?.aborted) return;
      await this.changeOne(job);
      this.report([job]);
    }
  }

  private async changeOne(job: Checked): Promise<void> {
    const error = await this.send([job]);
    if (!error) return;
    if (failedWith(error, 'not-found')) this.outcomes[job.index] = { state: 'gone' };
    else if (isRefusal(error) || (await this.check([job])).length > 0) {
      this.outcomes[job.index] = { state: 'failed', error };
    }
  }

  /** Resolves with a failure that leaves the outcome open. One that would only recur ends the work. */
  private async send(jobs: Checked[]): Promise<RouterError | undefined> {
    const { fields } = this;
    const ids = jobs.map(({ id }) => id);
    const change: Pick<Command, 'verb' | 'args'> = fields
      ? { verb: 'set', args: userChanges(fields) }
      : { verb: 'remove' };
    try {
      await this.run({ menu: users.path, ids, ...change }, { long: ids.length > 1 });
    } catch (error) {
      if (!isRefusal(error) && !outcomeUnknown(error)) throw error;
      for (const { index } of jobs) this.outcomes[index] = { state: 'unknown' };
      return error as RouterError;
    }
    for (const { index, user } of jobs) {
      this.outcomes[index] = { state: 'done', user: fields && { ...user, ...fields } };
    }
    return undefined;
  }

  /** Reads the users afresh, settles those that need no request, and returns the rest. */
  private async check(jobs: Job[]): Promise<Checked[]> {
    const { fields, outcomes } = this;
    const qualifies = await this.options.onlyIf?.(jobs);
    const ids = jobs.map(({ id }) => id);
    const found = new Map((await findUsers(this.run, users, 'id', ids)).map((user) => [user.id, user]));
    const moved = await this.findMoved(jobs.filter(({ id, name }) => found.get(id)?.name !== name));
    const due: Checked[] = [];
    for (const job of jobs) {
      const user = found.get(job.id);
      if (moved.has(job)) {
        outcomes[job.index] = { state: 'skipped', user: moved.get(job) };
      } else if (user?.name !== job.name) {
        outcomes[job.index] = { state: this.mayHaveRemoved(job) ? 'done' : 'gone' };
      } else if (fields && isEmpty(changedFields(user, fields))) {
        outcomes[job.index] = { state: 'done', user };
      } else if ((qualifies && !qualifies(user)) || (isMember(user) && fields?.disabled === undefined)) {
        outcomes[job.index] = { state: 'skipped', user };
      } else {
        outcomes[job.index] = { state: 'pending' };
        due.push({ ...job, user });
      }
    }
    return due;
  }

  private mayHaveRemoved({ index }: Job): boolean {
    return !this.fields && this.outcomes[index]?.state === 'unknown';
  }

  /** A name that lives on under another id is not gone. It may be a namesake, so it is left alone. */
  private async findMoved(missing: Job[]): Promise<Map<Job, HotspotUser | undefined>> {
    const jobs = missing.filter((job) => !this.mayHaveRemoved(job));
    const names = jobs.map(({ name }) => name);
    const found = names.length > 0 ? await findUsers(this.run, users, 'name', names) : [];
    const byName = new Map(found.map((user) => [user.name, user]));
    return new Map(jobs.filter(({ name }) => byName.has(name)).map((job) => [job, byName.get(job.name)]));
  }

  private report(latest: Job[]): void {
    this.options.onProgress?.((latest.at(-1)?.index ?? 0) + 1, this.outcomes.length);
  }
}
