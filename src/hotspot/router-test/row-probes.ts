import { randomId } from '@/platform/random';
import { failedWith } from '@/routeros/failure';
import { ifAvailable } from '@/routeros/menus/menu';
import { profiles } from '@/routeros/menus/profiles';
import { readServerNames } from '@/routeros/menus/servers';
import { newUserArgs, users } from '@/routeros/menus/users';
import { BATCH, NAME } from './throwaways';
import { accepts, rawRow, type Probes, type Trial } from './trial';

const NO_SUCH_ID = '*7FFFFFF0';

/** Disabled, and with a password that nobody knows. */
export function addUser({ run }: Pick<Trial, 'run'>, name: string, server?: string): Promise<string> {
  return users.add(run, newUserArgs({ name, server, profile: NAME, password: randomId(), disabled: true }));
}

export const ROW_PROBES: Probes = {
  async zeroLimit({ run, userId }) {
    for (const limit of ['1h', '0']) await users.set(run, userId, { 'limit-uptime': limit });
    return (await rawRow(run, users.path, userId, 'limit-uptime'))?.['limit-uptime'] ? 'shown' : 'absent';
  },
  clockDurations: async ({ run, userId }) =>
    (await accepts(users.set(run, userId, { 'limit-uptime': '1d 02:03:04' }))) ? 'accepted' : 'refused',
  async emptyRateLimit({ run, profileId }) {
    await profiles.set(run, profileId, { 'rate-limit': '1M/1M' });
    if (!(await accepts(profiles.set(run, profileId, { 'rate-limit': '' })))) return 'refused';
    return (await profiles.get(run, profileId))?.rateLimit === '' ? 'clears' : undefined;
  },
  malformedRateLimit: async ({ run, profileId }) =>
    (await accepts(profiles.set(run, profileId, { 'rate-limit': 'fast' }))) ? 'stored' : 'refused',
  async passwordMask({ run, userId, policies }) {
    if (!policies || policies.includes('sensitive')) return undefined;
    const { password = 'absent' } = (await rawRow(run, users.path, userId, 'password')) ?? {};
    return (['*****', '***', 'absent'] as const).find((mask) => mask === password);
  },
  duplicateUserText: (trial) =>
    addUser(trial, NAME).then(
      () => undefined,
      (error: unknown) => {
        if (!failedWith(error, 'refused')) throw error;
        const [, ending] = /already have user with this name(.*)/.exec(error.message) ?? [];
        return ending === '' ? 'plain' : ending === ' for this server' ? 'with-server' : undefined;
      },
    ),
  userNameCase: async (trial) =>
    (await accepts(addUser(trial, NAME.toUpperCase()))) ? 'sensitive' : 'ignored',
  async sameNameOnTwoServers(trial) {
    const [server] = (await readServerNames(trial.run)) ?? [];
    if (!server) return undefined;
    return (await accepts(addUser(trial, NAME, server))) ? 'allowed' : 'refused';
  },
  async removeWithBadId({ run }) {
    const [user] = await users.list(run, { name: BATCH }, { long: true });
    if (!user || (await users.get(run, NO_SUCH_ID))) return undefined;
    const removal = run({ menu: users.path, verb: 'remove', ids: [user.id, NO_SUCH_ID] });
    await removal.catch((error: unknown) => {
      if (!failedWith(error, 'not-found', 'refused')) throw error;
    });
    return (await ifAvailable(users.get(run, user.id))) ? 'none-go' : 'earlier-rows-go';
  },
  // Last, since it may take the profile away.
  profileInUse: async ({ run, profileId }) =>
    (await accepts(profiles.remove(run, profileId))) ? 'deleted' : 'refused',
};
