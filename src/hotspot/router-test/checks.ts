import { randomId } from '@/platform/random';
import type { Run } from '@/routeros/command';
import { clockSettings, readClock } from '@/routeros/menus/clock';
import { log } from '@/routeros/menus/log';
import { profileChanges, profiles } from '@/routeros/menus/profiles';
import { userChanges, userDetails, users } from '@/routeros/menus/users';
import { DAY, HOUR, MINUTE } from '@/routeros/values/duration';
import { drop } from '@/storage/table';
import { selfTests } from '@/storage/tables/expiry';
import { proveScripts } from '../expiry/prove-scripts';
import { isOwnActivity } from '../logs/own-activity';
import { scriptsAreQuicker } from '../users/add-script';
import { addUsers } from '../users/add-users';
import { keepsFile } from './files';
import { BATCH, NAME } from './throwaways';
import type { Trial } from './trial';

const GIB = 2 ** 30;
/** Past what 32 bits hold. */
const LIMITS = {
  timeLimit: 8 * DAY + 3 * MINUTE,
  dataLimit: 9 * GIB,
  uploadLimit: GIB,
  downloadLimit: 5 * GIB,
};
const NO_LIMITS = { timeLimit: 0, dataLimit: 0, uploadLimit: 0, downloadLimit: 0 };
const PLAN = { rateLimit: '512k/2M', sharedUsers: 'unlimited', sessionTimeout: 2 * HOUR } as const;
const AWKWARD_TEXT = 'a "$b" \\ [c]; é? كرت';

const holds = (row: object | undefined, wanted: object): boolean =>
  Object.entries(wanted).every(([field, value]) => row && Reflect.get(row, field) === value);

/** What the app relies on. Each says whether this router does so, or undefined where it will not show. */
export const CHECKS = {
  async limits({ run, userId, profileId }) {
    for (const limits of [LIMITS, NO_LIMITS]) {
      await users.set(run, userId, userChanges(limits));
      if (!holds(await users.get(run, userId), limits)) return false;
    }
    await profiles.set(run, profileId, profileChanges(PLAN));
    return holds(await profiles.get(run, profileId), PLAN);
  },
  async batches({ run, version }) {
    let plainAdds = 0;
    const counting: Run = (command, options) => {
      if (command.verb === 'add') plainAdds++;
      return run(command, options);
    };
    const terms = { profile: NAME, comment: AWKWARD_TEXT, disabled: true, ...LIMITS };
    const { stoppedBy } = await addUsers(
      counting,
      BATCH.map((name) => ({ name, password: randomId(), ...terms })),
    );
    if (stoppedBy) throw stoppedBy;
    const made = await userDetails.list(run, { name: BATCH }, { long: true });
    // Plain adds make up for a script that failed, and would hide it.
    const byScript = plainAdds === 0 || !scriptsAreQuicker(version, BATCH.length);
    return byScript && made.length === BATCH.length && made.every((user) => holds(user, terms));
  },
  async scripts(trial) {
    await trial.storage.save([drop(selfTests, { routerId: trial.routerId })]);
    return (await proveScripts(trial)) === undefined;
  },
  async log({ run, username }) {
    const line = (await log.list(run, undefined, { long: true })).findLast(
      ({ topics, message }) => topics.includes('system') && message.includes(NAME),
    );
    return line && isOwnActivity(line, { username, addresses: [] });
  },
  async clock({ run }) {
    const [{ zoneOffset }, now] = await Promise.all([clockSettings.only(run), readClock(run)]);
    if (now === undefined || zoneOffset === undefined) return false;
    return Math.abs(now - zoneOffset - Date.now() / 1000) < 10 * MINUTE;
  },
  files: keepsFile,
} satisfies Record<string, (trial: Trial) => Promise<boolean | undefined>>;
