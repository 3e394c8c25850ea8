import { OTHER_QUIRKS } from '@simulator/core';
import { USERS } from '@simulator/core/paths';
import { targetOn } from '@test/support/evidence';
import { connect } from '@test/support/simulators';
import { users } from '@/routeros/menus/users';
import { addUsers } from './add-users';
import { removeUsers, setUsers } from './change-users';
import { removeFinishedVouchers } from './finished-vouchers';
import { readChosenUsers, usersCsv } from './users-csv';

async function setUp(count, { via = 'rest', fields = {}, ...options } = {}) {
  const { simulator, run } = await connect(via, { site: 'empty', ...options });
  const { router } = simulator;
  const targets = Array.from({ length: count }, (_, n) => ({
    name: `u${n}`,
    id: router.add(USERS, { name: `u${n}`, ...fields }),
  }));
  return {
    ...simulator,
    targets,
    run,
    names: () => router.rows(USERS, { profile: 'default' }).map(({ name }) => name),
  };
}

const states = ({ outcomes }) => outcomes.map(({ state }) => state);
const SERVERS = [
  ['REST', {}],
  ['the binary API', { via: 'api' }],
  ['the other side of every unconfirmed behaviour', { quirks: OTHER_QUIRKS }],
  ['a bare server', { bare: true }],
];

describe.each(SERVERS)('over %s', (_, options) => {
  test('hostile text stays text in new users, and adding twice adds nothing', async () => {
    const { run, router } = await setUp(0, options);
    const texts = [
      '0123',
      '5m',
      'a"; /system reboot; "',
      '$[/user remove admin]',
      'b\\c?',
      'x\ny',
      'مرحبا 😀',
    ];
    const wanted = texts.map((text) => ({ name: text, password: text, comment: text, profile: 'default' }));
    expect(states(await addUsers(run, [...wanted, wanted[0]]))).toEqual([
      ...texts.map(() => 'added'),
      'exists',
    ]);
    expect(router.rows(USERS, { profile: 'default' })).toMatchObject(wanted);
    if (!options.bare) expect(router.journal.requests.filter(({ verb }) => verb === 'add')).toEqual([]);
    expect(new Set(states(await addUsers(run, wanted)))).toEqual(new Set(['exists']));
  });

  test('only the chosen users are removed, though one has gone and another id has changed hands', async () => {
    const { run, router, targets, names } = await setUp(5, options);
    router.remove(USERS, 'u1');
    router.set(USERS, 'u2', { name: 'stranger' });
    expect(states(await removeUsers(run, targets.slice(0, 4)))).toEqual(['done', 'gone', 'gone', 'done']);
    expect(names()).toEqual(['stranger', 'u4']);
  });

  test('a user that vanishes during a change does not stop the others', async () => {
    const { run, router, faults, targets } = await setUp(4, options);
    faults.add({ kind: 'meanwhile', run: () => router.remove(USERS, 'u1'), match: { verb: 'set' } });
    const result = await setUsers(run, targets, { disabled: true });
    expect(states(result)).toEqual(['done', 'gone', 'done', 'done']);
    expect(result.outcomes.flatMap(({ user }) => user ?? [])).toEqual(await users.list(run));
    expect(router.rows(USERS, { disabled: 'true' })).toHaveLength(3);
  });

  test('a removal whose reply is lost is looked up', async () => {
    const { run, faults, targets, names } = await setUp(3, options);
    faults.add({ kind: 'lost-reply', match: { verb: 'remove' } });
    expect(states(await removeUsers(run, targets))).toEqual(['done', 'done', 'done']);
    expect(names()).toEqual([]);
  });
});

test('200 removals take five requests, two of them to look for sessions and cookies', async () => {
  const { run, router, targets, names } = await setUp(201);
  await removeUsers(run, targets.slice(1));
  expect(names()).toEqual(['u0']);
  expect(router.journal.requests).toHaveLength(5);
});

test('each refused user gets the reason', async () => {
  const { run, targets } = await setUp(2);
  const { outcomes } = await setUsers(run, targets, { profile: 'nothing' });
  expect(outcomes.map(({ error }) => error.failure.detail)).toEqual(
    Array(2).fill('input does not match any value of profile'),
  );
});

test('cancelling leaves the rest untouched', async () => {
  const { run, targets, names } = await setUp(250);
  const stop = new AbortController();
  const result = await removeUsers(run, targets, { signal: stop.signal, onProgress: () => stop.abort() });
  expect(states(result).indexOf('pending')).toBe(200);
  expect(names()).toHaveLength(50);
});

test('when the link dies, what was sent is unknown and the rest is pending', async () => {
  const { run, faults, targets, names } = await setUp(201);
  faults.add({ kind: 'lost-reply', match: { verb: 'remove' } });
  faults.add({ kind: 'lost-request', match: () => names().length === 1, times: Infinity });
  const result = await removeUsers(run, targets);
  expect(states(result)).toEqual([...Array(200).fill('unknown'), 'pending']);
  expect(result.stoppedBy.failure.kind).toBe('offline');
});

test('a finished voucher stays if it was renewed, came online or is no voucher', async () => {
  const spent = { comment: 'vc:b1', 'limit-uptime': '1h', uptime: '1h' };
  const { run, router, targets, names } = await setUp(4, { fields: spent });
  router.set(USERS, 'u1', { 'limit-uptime': '2h' });
  router.set(USERS, 'u2', { comment: 'jan/01/2020 10:00:00 vc:b1', 'limit-uptime': '2h' });
  expect(router.customers.login('u2').ok).toBe(true);
  router.set(USERS, 'u3', { comment: 'Front desk' });
  expect(states(await removeFinishedVouchers(await targetOn(run), targets))).toEqual([
    'done',
    'skipped',
    'skipped',
    'skipped',
  ]);
  expect(names()).toEqual(['u1', 'u2', 'u3']);
});

test.each([
  [['read', 'api', 'rest-api', 'sensitive'], "'=pw"],
  [['read', 'api', 'rest-api'], '*****'],
])(
  'an export holds only the chosen users, and marks a password that it may not read',
  async (policies, password) => {
    const fields = { password: '=pw', 'limit-uptime': '3h', comment: 'a,b' };
    const { run, targets } = await setUp(3, { policies, fields });
    const [, ...lines] = (await usersCsv(await readChosenUsers(await targetOn(run), [targets[1]])))
      .trim()
      .split('\r\n');
    expect(lines).toEqual([
      `"u1","${password}","default","3h","","a,b","no","","","","","no"${',""'.repeat(7)}`,
    ]);
  },
);

test('a user that has another id by now is reported as kept, not as gone', async () => {
  const { run, router, targets, names } = await setUp(1);
  router.remove(USERS, 'u0');
  const id = router.add(USERS, { name: 'u0' });
  expect((await removeUsers(run, targets)).outcomes).toMatchObject([{ state: 'skipped', user: { id } }]);
  expect(names()).toEqual(['u0']);
});
