import { sessions } from '@/routeros/menus/sessions';
import { ACTIVE } from '@simulator/core/paths';
import { connect, TRANSPORTS } from '@test/support/simulators';
import { countSessions } from './count';
import { disconnect } from './disconnect';
import { arrange } from './order';
import { userOfSession } from './session-user';
import { withSpeeds } from './speeds';

const [PHONE, LAPTOP] = ['02:00:5E:00:00:01', '02:00:5E:00:00:02'];

async function family(protocol, options = {}) {
  const site = await connect(protocol, { site: 'empty', ...options });
  site.router.add('/ip/hotspot/user/profile', { name: 'Family', 'shared-users': '2' });
  site.router.add('/ip/hotspot/user', { name: 'family1', profile: 'Family' });
  for (const mac of [PHONE, LAPTOP]) site.router.customers.login({ name: 'family1', mac });
  const [phone, laptop] = await sessions.list(site.run);
  return { ...site, phone, laptop };
}

describe.each(TRANSPORTS)('over %s', (protocol) => {
  test('disconnecting one of two sessions sends only that id', async () => {
    const { run, router, phone, laptop } = await family(protocol);
    expect(await disconnect(run, phone)).toEqual({
      outcome: 'disconnected',
      othersEnded: 0,
      sessions: [laptop],
    });
    const removals = router.journal.requests.filter(({ menu, verb }) => menu === ACTIVE && verb === 'remove');
    expect(removals.map(({ args }) => args['.id'])).toEqual([phone.id]);
  });

  test('a cookie cannot log the device back in, and the other device keeps its own', async () => {
    const { run, router, phone } = await family(protocol);
    await disconnect(run, phone);
    expect(router.customers.returnByCookie(PHONE)).toEqual({ ok: false, reason: 'no cookie' });
    expect(router.rows('/ip/hotspot/cookie', { 'mac-address': LAPTOP })).not.toHaveLength(0);
  });

  test('a router that ends every session of the user is reported as it is', async () => {
    const { run, phone } = await family(protocol, { quirks: { disconnectEnds: 'all-of-user' } });
    expect(await disconnect(run, phone)).toEqual({ outcome: 'disconnected', othersEnded: 1, sessions: [] });
  });

  test.each(['family1', 'stranger'])(
    'an id that has passed to a device of %s is left alone',
    async (name) => {
      const { run, router, phone } = await family(protocol);
      router.add('/ip/hotspot/user', { name: 'stranger' });
      router.customers.logout(phone.id);
      const next = router.customers.login({ name, mac: '02:00:5E:00:00:09', address: phone.address });
      expect(next.id).toBe(phone.id);
      expect((await disconnect(run, phone)).outcome).toBe('already-gone');
      expect(router.journal.writes).toEqual([]);
    },
  );

  test.each([
    ['lost-reply', 'disconnected'],
    ['lost-request', 'still-online'],
  ])('after a %s the list says what happened', async (kind, outcome) => {
    const { run, simulator, phone } = await family(protocol);
    simulator.faults.add({ kind, match: { menu: ACTIVE, verb: 'remove' } });
    expect((await disconnect(run, phone)).outcome).toBe(outcome);
  });

  test('a read-only account is told so', async () => {
    const { run, phone } = await family(protocol, { policies: ['read', 'api', 'rest-api'] });
    await expect(disconnect(run, phone)).rejects.toMatchObject({ failure: { kind: 'forbidden' } });
  });

  test('sessions are counted without being listed', async () => {
    const { run, router } = await family(protocol);
    router.journal.clear();
    expect((await countSessions(run)).online).toBe(2);
    expect(router.journal.fieldsPrinted).toBe(0);
  });

  test("of two users with one name, a session's user is the one on its server", async () => {
    const { run, router, phone } = await family(protocol);
    const id = router.add('/ip/hotspot/user', { name: 'family1', server: router.rows(ACTIVE)[0].server });
    expect((await userOfSession(run, phone)).id).toBe(id);
    expect(await userOfSession(run, { ...phone, user: `T-${PHONE}` })).toBeUndefined();
  });
});

test('a minimal server, which has no cookies, still disconnects', async () => {
  const { run, phone, laptop } = await family('rest', { bare: true });
  expect(await disconnect(run, phone)).toMatchObject({ outcome: 'disconnected', sessions: [laptop] });
});

test('a server that cannot count is asked to only once', async () => {
  const { run, simulator } = await family('rest', { bare: true });
  const first = await countSessions(run);
  simulator.traffic.clear();
  expect((await countSessions(run, first)).online).toBe(2);
  expect(simulator.traffic.httpRequests).toEqual([expect.stringMatching(/^GET /)]);
});

const session = (user, fields = {}) => ({
  ...{ id: user, user, macAddress: PHONE, uptime: 60, uploaded: 0, downloaded: 0 },
  ...fields,
});

describe('live speed', () => {
  const first = withSpeeds([session('a', { uploaded: 1000, downloaded: 5000 })], 0);
  const speedAfter = (ms, fields) => withSpeeds([session('a', fields)], ms, first).sessions[0].speed;

  test('comes from two readings, in bits per second', () => {
    expect(first.sessions[0].speed).toBeUndefined();
    expect(speedAfter(5000, { uptime: 65, uploaded: 6000, downloaded: 630_000 })).toEqual({
      up: 8000,
      down: 1e6,
    });
  });

  test('is not inflated by a reply that came late', () => {
    expect(speedAfter(1000, { uptime: 66, uploaded: 6000, downloaded: 5000 }).up).toBe(8000);
  });

  test.each([
    ['after a new login', 5000, { uptime: 2, uploaded: 9000, downloaded: 9000 }],
    ['for another device on the same id', 5000, { macAddress: LAPTOP, uploaded: 9000, downloaded: 9000 }],
    ['after a long time away', 600_000, { uptime: 660, uploaded: 9000, downloaded: 9000 }],
    ['between readings a moment apart', 100, { uploaded: 9000, downloaded: 9000 }],
  ])('is unknown %s', (_, ms, fields) => expect(speedAfter(ms, fields)).toBeUndefined());
});

describe('order', () => {
  const live = (user, fields) => session(user, { key: user, ...fields });
  const all = [
    live('a', { uptime: 30, downloaded: 5, speed: { up: 0, down: 9 } }),
    live('b', { uptime: 20, uploaded: 9, timeLeft: 600 }),
    live('c', { uptime: 10, downloaded: 1, timeLeft: 60, speed: { up: 2, down: 0 } }),
  ];
  const names = (list) => list.map(({ user }) => user).join('');

  test.each([
    ['newest', 'cba'],
    ['data', 'bac'],
    ['speed', 'acb'],
    ['ending', 'cba'],
  ])('by %s', (order, expected) => expect(names(arrange(all, order))).toBe(expected));

  test('a poll moves no row, and adds newcomers at the end', () => {
    const polled = [live('d', { downloaded: 99 }), all[0], all[1], { ...all[2], downloaded: 50 }];
    expect(names(arrange(polled, 'data', arrange(all, 'data')))).toBe('bacd');
  });
});
