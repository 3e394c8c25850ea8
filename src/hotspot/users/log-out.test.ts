import { ACTIVE, PROFILES, USERS } from '@simulator/core/paths';
import { connect, TRANSPORTS } from '@test/support/simulators';
import { RouterError } from '@/routeros/failure';
import { EXPIRED_MARK } from '../voucher/ending';
import { removeUsers, setUsers } from './change-users';

const COOKIES = '/ip/hotspot/cookie';
const mac = (n) => `02:00:5E:00:${(n + 256).toString(16).slice(1).toUpperCase()}:`;

/** Each user is online on two devices. The last one is a bystander. */
async function online(protocol, count, options) {
  const quirks = { sessionOfRemovedUser: 'stays', ...options?.quirks };
  const { router, run } = await connect(protocol, { site: 'empty', ...options, quirks });
  router.add(PROFILES, { name: 'Family', 'shared-users': '2' });
  const all = Array.from({ length: count + 1 }, (_, n) => {
    const name = n < count ? `u${n}` : 'bystander';
    const id = router.add(USERS, { name, profile: 'Family' });
    for (const device of ['01', '02']) router.customers.login({ name, mac: mac(n) + device });
    return { id, name };
  });
  expect(router.rows(ACTIVE)).toHaveLength(all.length * 2);
  const holders = () =>
    [ACTIVE, COOKIES].map((menu) => [...new Set(router.rows(menu).map(({ user }) => user))]);
  return { router, run, targets: all.slice(0, count), holders };
}

const ONLY_BYSTANDER = [['bystander'], ['bystander']];

describe.each(TRANSPORTS)('over %s', (protocol) => {
  test.each([
    ['deleting', (run, targets) => removeUsers(run, targets)],
    ['disabling', (run, targets) => setUsers(run, targets, { disabled: true })],
    ['ending', (run, targets) => setUsers(run, targets, { timeLimit: EXPIRED_MARK })],
  ])('%s users ends all of their sessions and cookies, in a few requests', async (_, shutOut) => {
    const { router, run, targets, holders } = await online(protocol, 40);
    const { stoppedBy } = await shutOut(run, targets);
    expect(stoppedBy).toBeUndefined();
    expect(holders()).toEqual(ONLY_BYSTANDER);
    expect(router.journal.requests.length).toBeLessThanOrEqual(10);
  });

  test('other changes leave them online', async () => {
    const { router, run, targets } = await online(protocol, 1);
    await setUsers(run, targets, { profile: 'default' });
    expect(router.rows(ACTIVE)).toHaveLength(4);
  });

  test('when the link breaks before the sessions end, that is said, and a second try ends them', async () => {
    const { run, targets, holders } = await online(protocol, 2);
    const breaking = (command, options) =>
      command.menu === ACTIVE ? Promise.reject(new RouterError({ kind: 'timeout' })) : run(command, options);
    const { outcomes, stoppedBy } = await removeUsers(breaking, targets);
    expect(stoppedBy.failure.kind).toBe('timeout');
    expect(outcomes).toMatchObject(targets.map(() => ({ state: 'done', mayBeOnline: true })));
    await removeUsers(run, targets);
    expect(holders()).toEqual(ONLY_BYSTANDER);
  });

  test("a namesake on another server keeps that server's session", async () => {
    const { router, run } = await connect(protocol, {
      site: 'empty',
      quirks: { sameNameOnTwoServers: 'allowed' },
    });
    router.add('/ip/hotspot', { name: 'hotspot2', interface: 'ether1' });
    router.add(USERS, { name: 'twin', server: 'hotspot1' });
    router.customers.login({ name: 'twin', mac: `${mac(0)}01` });
    const id = router.add(USERS, { name: 'twin', server: 'hotspot2' });
    await removeUsers(run, [{ id, name: 'twin' }]);
    expect(router.rows(ACTIVE)).toMatchObject([{ user: 'twin', server: 'hotspot1' }]);
  });
});

test('a minimal server has its sessions ended one by one', async () => {
  const { router, run, targets } = await online('rest', 2, { bare: true });
  await removeUsers(run, targets);
  expect(router.rows(ACTIVE).map(({ user }) => user)).toEqual(['bystander', 'bystander']);
});
