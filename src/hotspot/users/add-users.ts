import { groupBy } from '@/lib/group-by';
import type { Run } from '@/routeros/command';
import { failedWith, outcomeUnknown, RouterError, type Failure } from '@/routeros/failure';
import { ifAvailable } from '@/routeros/menus/menu';
import { resource, type Resource } from '@/routeros/menus/resource';
import { newUserArgs, users, type HotspotUser } from '@/routeros/menus/users';
import { asRead } from '@/routeros/values/raw-text';
import { addScripts, scriptsAreQuicker } from './add-script';
import { demandRoom } from './disk-room';
import { findUsers } from './find-users';
import { readableText, runOnce } from './foreign-bytes';
import { asAdded, isOwnUser, type NewUser } from './new-user';
import { isRefusal, untilStopped, type BulkOptions, type BulkResult, type Unsettled } from './outcome';
import { asListed, needsScript } from './raw-bytes';

/** `exists` means that another user had the name. It was left as it was. */
export type AddOutcome = { state: 'added'; user: HotspotUser } | { state: 'exists' } | Unsettled;

export interface AddOptions extends BulkOptions {
  /** The caller has just seen that no user has any of these names, which saves a request. */
  namesAreFree?: boolean;
  /** The caller has just read this, which saves another. */
  board?: Resource;
}

/**
 * Creates users, with one request in flight. `added` always rests on the router's own word: its reply to
 * a plain add, or a read after a script or a lost reply. No user is sent again without such a read.
 */
export function addUsers(
  run: Run,
  wanted: readonly NewUser[],
  options: AddOptions = {},
): Promise<BulkResult<AddOutcome>> {
  const adder = new Adder(run, wanted, options);
  return untilStopped(adder.outcomes, () => adder.addAll());
}

const NO_RAW_BYTES: Failure = { kind: 'unsupported', detail: 'text that is not UTF-8' };

interface Job {
  index: number;
  user: NewUser;
}

class Adder {
  readonly outcomes: AddOutcome[];
  private readonly jobs: Job[];

  constructor(
    private readonly run: Run,
    wanted: readonly NewUser[],
    private readonly options: AddOptions,
  ) {
    this.jobs = wanted.map((user, index) => ({ index, user }));
    this.outcomes = wanted.map(() => ({ state: 'pending' }));
  }

  async addAll(): Promise<void> {
    await this.skipTakenNames();
    const free = this.pending();
    if (free.length === 0) return;
    const board = this.options.board ?? (await resource.only(this.run));
    demandRoom(board, free.length);
    if (scriptsAreQuicker(board.version, free.length)) await this.addByScripts(free);
    await this.addRawBytes(this.pending().filter(({ user }) => needsScript(user)));
    const missing = this.pending();
    for (const [done, job] of missing.entries()) {
      if (this.options.signal?.aborted) return;
      await this.addPlainly(job);
      this.report(missing.length - done - 1);
    }
  }

  private async skipTakenNames(): Promise<void> {
    const taken = new Set(this.options.namesAreFree ? [] : (await this.look(this.jobs)).keys());
    for (const { index, user } of this.jobs) {
      if (taken.has(user.name)) this.outcomes[index] = { state: 'exists' };
      taken.add(user.name);
    }
  }

  private async addByScripts(jobs: Job[]): Promise<void> {
    let sent = 0;
    for (const { script, count } of addScripts(jobs.map(({ user }) => user))) {
      if (this.options.signal?.aborted) break;
      for (const { index } of jobs.slice(sent, (sent += count))) this.outcomes[index] = { state: 'unknown' };
      const ran = await this.run(
        { menu: '', verb: 'execute', args: { script, 'as-string': '' } },
        { long: true },
      ).then(
        // A script's errors come back as its output.
        ([reply]) => !reply?.ret?.trim(),
        () => false,
      );
      if (!ran) break;
      this.report(jobs.length - sent);
    }
    await this.settle(jobs.slice(0, sent), { state: 'pending' });
  }

  /** Where no script adds such a user, its comment gives way. Another name or password would be another user. */
  private async addRawBytes(jobs: Job[]): Promise<void> {
    let sent = 0;
    for (const { script, count } of addScripts(jobs.map(({ user }) => user))) {
      if (this.options.signal?.aborted) return;
      const group = jobs.slice(sent, (sent += count));
      for (const { index } of group) this.outcomes[index] = { state: 'unknown' };
      const settled = async (): Promise<boolean> => {
        await this.settle(group, { state: 'pending' });
        return group.every(({ index }) => this.outcomes[index]?.state !== 'pending');
      };
      if ((await ifAvailable(runOnce(this.run, script, settled))) === undefined) await settled();
    }
    for (const job of jobs.filter(({ index }) => this.outcomes[index]?.state === 'pending')) {
      job.user = { ...job.user, comment: readableText(asRead(job.user.comment ?? '')) };
      if (needsScript(job.user))
        this.outcomes[job.index] = { state: 'failed', error: new RouterError(NO_RAW_BYTES) };
    }
  }

  private async addPlainly(job: Job): Promise<void> {
    const { index, user } = job;
    try {
      this.outcomes[index] = {
        state: 'added',
        user: asAdded(await users.add(this.run, newUserArgs(user)), user),
      };
    } catch (error) {
      // A request that timed out earlier may have made the duplicate itself.
      const duplicate = failedWith(error, 'refused') && /already (have|exist)/.test(error.message);
      if (duplicate || outcomeUnknown(error)) {
        this.outcomes[index] = { state: 'unknown' };
        await this.settle(
          [job],
          duplicate ? { state: 'exists' } : { state: 'failed', error: error as RouterError },
        );
      } else if (isRefusal(error)) {
        this.outcomes[index] = { state: 'failed', error };
      } else {
        throw error;
      }
    }
  }

  private async settle(jobs: Job[], whenAbsent: AddOutcome): Promise<void> {
    const found = await this.look(jobs);
    for (const { index, user } of jobs) {
      const namesakes = found.get(user.name);
      const own = namesakes?.find((other) => isOwnUser(asListed(user), other));
      this.outcomes[index] = own
        ? { state: 'added', user: asListed(own) }
        : namesakes
          ? { state: 'exists' }
          : whenAbsent;
    }
  }

  private async look(jobs: Job[]): Promise<Map<string, HotspotUser[]>> {
    const names = jobs.map(({ user }) => user.name);
    return groupBy(await findUsers(this.run, users, 'name', names), ({ name }) => name);
  }

  private pending(): Job[] {
    return this.jobs.filter(({ index }) => this.outcomes[index]?.state === 'pending');
  }

  private report(left: number): void {
    this.options.onProgress?.(this.jobs.length - left, this.jobs.length);
  }
}
