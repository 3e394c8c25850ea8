import { OTHER_QUIRKS } from '@simulator/core';
import { PROFILES, SCHEDULER, USERS } from '@simulator/core/paths';
import { cutAfter, phoneFollows } from '@test/support/backup-sites';
import { evidenceOn, targetOn } from '@test/support/evidence';
import { addMikhmonPlan, addVoucher, DAY_PLAN } from '@test/support/plans';
import { connect } from '@test/support/simulators';
import { userDetails, users } from '@/routeros/menus/users';
import { onLoginScript } from '../scripts/on-login';
import { addUsers } from '../users/add-users';
import { usersCsv } from '../users/users-csv';
import { voucherStatus } from '../voucher/status';
import { previewImport } from './preview';
import { readUserFile } from './read-user-file';
import { sendImport } from './send';
import { surveyRouter } from './survey';

const HEADER = 'Username,Password,Profile,Time Limit,Data Limit,Comment';
const csv = (...lines) => `${lines.join('\n')}\n`;
const causes = ({ leftOut }) => leftOut.map(({ name, cause }) => [name, cause]);

async function setUp({ via = 'rest', ...options } = {}) {
  const { router, run } = await connect(via, { site: 'empty', now: '2027-01-07 12:00:00', ...options });
  router.add(PROFILES, { name: 'Day', 'on-login': onLoginScript({ ...DAY_PLAN, timeLimit: 7200 }) });
  const target = await targetOn(run);
  async function preview(content, choices = {}) {
    const file = await readUserFile(Buffer.from(content));
    return previewImport(file, await surveyRouter(target, file), new Map(Object.entries(choices)));
  }
  async function importFile(content, choices = {}) {
    const previewed = await preview(content, choices);
    await addUsers(
      run,
      previewed.ready.map(({ user }) => user),
    );
    return previewed;
  }
  async function statuses() {
    const evidence = await evidenceOn(run);
    return Object.fromEntries(
      (await users.list(run)).map((user) => [user.name, voucherStatus(user, evidence)]),
    );
  }
  return { router, run, preview, importFile, statuses };
}

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['REST', {}],
  ['the binary API', { via: 'api' }],
  ['the other side of every unconfirmed behaviour', { quirks: OTHER_QUIRKS }],
])('over %s', (_, options) => {
  test('an export puts the same users on another router, once', async () => {
    const [from, to] = await Promise.all([setUp(options), setUp(options)]);
    for (const text of ['0123', '=1+1', 'a,"b"', ' 5-Mar', '$[/system reboot]', 'مرحبا 😀']) {
      const limits = { 'limit-uptime': '3h', 'limit-bytes-total': '107374182400' };
      from.router.add(USERS, {
        name: text,
        password: text,
        comment: `vc ${text}`,
        profile: 'Day',
        ...limits,
      });
    }
    from.router.add(USERS, {
      name: 'tv',
      password: 'x',
      disabled: 'yes',
      'mac-address': '02:00:5E:00:00:01',
    });
    const listed = async ({ run }) => (await userDetails.list(run)).map((user) => ({ ...user, id: '' }));
    const exported = await usersCsv(await listed(from));

    expect(causes(await to.importFile(exported))).toEqual([]);
    const again = await to.importFile(exported);
    expect(again.ready).toEqual([]);
    expect(new Set(again.leftOut.map(({ cause }) => cause))).toEqual(new Set(['exists']));
    expect(await listed(to)).toEqual(await listed(from));
  });

  test('the preview names what the router cannot take, and writes nothing', async () => {
    const { router, preview } = await setUp(options);
    router.add(USERS, { name: 'there' });
    router.add(SCHEDULER, { name: 'nightly' });
    const before = router.rows(USERS);
    const previewed = await preview(
      csv(
        'user,pass,profile,server',
        'there,p,Day,',
        'Day,p,Day,',
        'nightly,p,Day,',
        'a,p,Week,',
        'b,p,,',
        'c,p,Day,roof',
        'd,p,DAY,all',
      ),
    );
    expect(causes(previewed)).toEqual([
      ['there', 'exists'],
      ['Day', 'reserved'],
      ['nightly', 'reserved'],
      ['a', 'unknown-profile'],
      ['b', 'no-profile'],
      ['c', 'unknown-server'],
    ]);
    expect(previewed.ready).toMatchObject([{ line: 8, user: { name: 'd', profile: 'Day' } }]);
    expect(router.rows(USERS)).toEqual(before);
  });

  test('no used or expired user comes back as stock', async () => {
    const { router, importFile, statuses } = await setUp(options);
    phoneFollows(router);
    await importFile(
      csv(
        `${HEADER},Time Used,Data Used`,
        'fresh,p,Day,3h,,vc:b1,,',
        'running,p,Day,3h,,2027-01-08 09:00:00 vc:b1,1h,',
        'past,p,Day,3h,,jan/06/2027 09:00:00,,',
        'marked,p,Day,1s,,vc:b1,,',
        'spent,p,default,3h,,vc:b1,3h,',
        'drained,p,default,,1 GB,vc:b1,1m,1073741824',
        'half,p,default,3h,1 GB,vc:b1,1h,536870912',
      ),
    );
    expect(await statuses()).toMatchObject({
      fresh: { stage: 'unused' },
      running: { stage: 'in-use', timeLeft: 7200 },
      past: { stage: 'finished', problem: undefined },
      marked: { stage: 'finished' },
      spent: { stage: 'finished' },
      drained: { stage: 'finished' },
      half: { stage: 'in-use', timeLeft: 7200, dataLeft: 536_870_912 },
    });
    expect(router.rows(USERS, { name: 'past' })[0]['limit-uptime']).toMatch(/^(1s|00:00:01)$/);
  });

  test('users whose adding got no answer are not confirmed, and the next try gives the total', async () => {
    const { router, run } = await setUp(options);
    router.add(USERS, { name: 'theirs' });
    const wanted = ['a', 'b', 'c', 'd', 'theirs'].map((name) => ({ name, profile: 'Day', comment: 'vc:b1' }));
    const states = ({ outcomes }) => outcomes.map(({ state }) => state);

    const first = await sendImport(
      cutAfter(run, ({ verb }) => verb !== 'print'),
      wanted,
    );
    expect(states(first)).toEqual([...Array(4).fill('unknown'), 'exists']);
    const stillDown = await sendImport(
      cutAfter(run, () => true),
      wanted,
      first.outcomes,
    );
    expect(states(stillDown)).toEqual(states(first));
    expect(states(await sendImport(run, wanted, first.outcomes))).toEqual([
      ...Array(4).fill('added'),
      'exists',
    ]);
  });

  test('an old file does not bring back a voucher that was sold and removed since', async () => {
    const { router, run, importFile, preview } = await setUp(options);
    const content = csv(HEADER, 'k7m3p2,k7m3p2,Day,,,vc:b1');
    await importFile(content);
    router.customers.login('k7m3p2');
    await users.remove(run, (await users.list(run))[0].id);
    expect(causes(await preview(content))).toEqual([['k7m3p2', 'sold']]);
    expect((await preview(content.replace('b1', 'b2'))).ready).toHaveLength(1);
  });
});

test('a server with only the basic paths takes an import', async () => {
  const { importFile, statuses } = await setUp({ bare: true });
  await importFile(csv('user,pass,profile,server', 'a,p,Day,all', 'b,p,Day,'));
  expect(Object.keys(await statuses())).toEqual(['a', 'b']);
});

test("a chosen profile stands in for a missing one, with the plan's limits where the file has no such column", async () => {
  const { preview } = await setUp();
  const previewed = await preview(csv('Code,Plan', 'a,', 'b,Week', 'c,Week', 'd,Month'), {
    '': 'Day',
    Week: 'default',
  });
  expect(previewed.ready.map(({ user }) => [user.name, user.profile, user.timeLimit])).toEqual([
    ['a', 'Day', 7200],
    ['b', 'default', 0],
    ['c', 'default', 0],
  ]);
  expect(Object.fromEntries(previewed.missingProfiles)).toEqual({ '': 1, Week: 2, Month: 1 });
});

test('users that would never expire, or need no password, get a warning', async () => {
  const { preview } = await setUp();
  const { ready } = await preview(
    csv(HEADER, 'a,p,Day,,,room 5', 'b,p,default,,,2027-02-01 09:00:00', 'c,,Day,,,', 'd,p,default,,,room 5'),
  );
  expect(ready.map(({ warning }) => warning)).toEqual([
    'never-expires',
    'stamp-ignored',
    'no-password',
    undefined,
  ]);
});

test('a short last row with no line end is taken, with a warning', async () => {
  const { preview } = await setUp();
  expect((await preview(`${HEADER}\nu,p,Day`)).ready).toMatchObject([
    { user: { name: 'u' }, warning: 'cut-short' },
  ]);
});

test('our own export with a damaged stamp is taken as it was, with a warning', async () => {
  const { preview } = await setUp();
  const user = { name: 'u', password: 'p', profile: 'Day', comment: 'jan/99/2027 09:00:00 vc:b1' };
  expect((await preview(await usersCsv([user]))).ready).toMatchObject([{ user, warning: 'never-expires' }]);
});

test("a list of codes for Mikhmon's plan gets the limits of its cards, or a warning where it has none", async () => {
  const { router, preview } = await setUp();
  for (const plan of ['Stocked', 'Empty']) addMikhmonPlan(router, plan);
  const limits = { 'limit-uptime': '3h', 'limit-bytes-total': '1000000' };
  addVoucher(router, 'card', { profile: 'Stocked', comment: 'vc-417-03.14.26-', ...limits });
  expect((await preview(csv('Code,Plan', 'a,Stocked', 'b,Empty'))).ready).toMatchObject([
    { user: { timeLimit: 10_800, dataLimit: 1_000_000 }, warning: undefined },
    { user: { timeLimit: 0, dataLimit: 0 }, warning: 'limits-unsure' },
  ]);
});
