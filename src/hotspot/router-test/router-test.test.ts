import { OTHER_QUIRKS, QUIRKS, SAMPLE_LOGIN } from '@simulator/core';
import { memoryDatabase } from '@/platform/database/memory';
import { RouterError } from '@/routeros/failure';
import { Storage } from '@/storage/storage';
import { connect, TRANSPORTS } from '@test/support/simulators';
import { writeReport } from './report';
import { testRouter } from './test-router';
import { testRows } from './throwaways';

const LEAST_RIGHTS = ['read', 'write', 'api', 'rest-api'];
const ALWAYS_TOLD = `activeIds clockDurations countsCharacters duplicateUserText emptyRateLimit lenientGet
  logIdComparison logoutAccountTopic looseWhere malformedRateLimit profileInUse refusesEscapedQuestionMark
  removeWithBadId sameNameOnTwoServers schedulerBeforeStartDate secondLoggingRule strictPick unsetIsEmptyText
  userNameCase zeroLimit`.split(/\s+/);

async function site(protocol, options = {}) {
  const { router, run, simulator } = await connect(protocol, options);
  const target = { run, storage: await Storage.open(memoryDatabase()), routerId: 'cafe' };
  const account = { protocol, username: SAMPLE_LOGIN.username };
  const kept = [...router.machine.tables.keys()].filter((menu) => !/^\/(log|user\/active)$/.test(menu));
  const state = () =>
    kept.map((menu) => [
      menu,
      router.machine.menus.get(menu).record ? [] : router.rows(menu).map((row) => row['.id']),
    ]);
  const test = (through = run) => testRouter({ ...target, run: through }, account);
  return { router, run, faults: simulator.faults, target, state, test };
}

describe.each([
  ['rest', '7.24', ['fileOnTakenName', 'health', 'invalidUtf8', 'outputEndsWithLineBreak']],
  ['api', '7.24', ['fileOnTakenName', 'health', 'outputEndsWithLineBreak']],
  [
    'rest',
    '7.12',
    [
      'fileOnTakenName',
      'health',
      'invalidUtf8',
      'largeOldFile',
      'logTimes',
      'oldDeviceMode',
      'outputEndsWithLineBreak',
    ],
  ],
  ['api', '6.49', ['largeOldFile', 'oldDeviceMode', 'oldExecute', 'oldIpv6']],
])('over %s on %s', (protocol, version, alsoTold) => {
  describe.each([
    ['usual', {}],
    ['other', OTHER_QUIRKS],
  ])('with the %s quirks', (_, quirks) => {
    test('every check passes, each quirk is named rightly, and nothing is left', async () => {
      const { router, state, test } = await site(protocol, { version, quirks });
      const before = state();
      const result = await test();
      expect(result.checks.filter(([, verdict]) => verdict !== 'passed')).toEqual([]);
      expect(result.checks).toHaveLength(7);
      const told = [...ALWAYS_TOLD, ...alsoTold];
      expect(result.quirks).toEqual(Object.fromEntries(told.map((name) => [name, router.quirks[name]])));
      expect(state()).toEqual(before);
    });

    test('an account with few rights shows three more', async () => {
      const { router, state, test } = await site(protocol, { version, quirks, policies: LEAST_RIGHTS });
      const before = state();
      const result = await test();
      expect(router.quirks).toMatchObject(result.quirks);
      expect(Object.keys(result.quirks)).toEqual(
        expect.arrayContaining(['passwordMask', 'fileWithoutFtp', 'schedulerWithoutPolicyRight']),
      );
      expect(result.checks.filter(([, verdict]) => verdict === 'failed')).toEqual([]);
      expect(state()).toEqual(before);
    });
  });
});

test('the third value of a quirk is told too', async () => {
  const quirks = { passwordMask: 'absent', health: 'none', largeOldFile: 'stored' };
  const { test } = await site('api', { version: '6.49', quirks, policies: [...LEAST_RIGHTS, 'ftp'] });
  expect((await test()).quirks).toMatchObject(quirks);
});

describe.each(TRANSPORTS)('over %s', (protocol) => {
  const refusing =
    (match) =>
    ({ faults }) =>
      faults.add({ kind: 'refused', message: 'failure: no', match, times: Infinity });
  test.each([
    ['scheduler', { deviceMode: 'home' }, () => undefined],
    ['clock', { now: '2020-01-01 00:00:00' }, () => undefined],
    ['batches', {}, refusing({ verb: 'execute' })],
    ['scripts', {}, refusing({ verb: 'run' })],
    ['files', {}, refusing({ menu: '/file', verb: 'set' })],
    ['limits', {}, refusing(({ verb, args }) => verb === 'set' && args['limit-bytes-in'] === '0')],
  ])('a router that breaks %s fails that check alone', async (check, options, spoil) => {
    const place = await site(protocol, options);
    spoil(place);
    const { checks, quirks } = await place.test();
    expect(checks.filter(([, verdict]) => verdict === 'failed')).toEqual([[check, 'failed']]);
    expect(place.router.quirks).toMatchObject(quirks);
  });

  test('cut off after any write, the phone or the router itself removes what is left', async () => {
    const { router, run, target, state, test } = await site(protocol, { site: 'empty' });
    const before = state();
    let cuts = 0;
    for (let ended = false; !ended; cuts++) {
      let writes = 0;
      const breaking = async (command, options) => {
        if (writes <= cuts) {
          const rows = await run(command, options);
          if (command.verb === 'print' || ++writes <= cuts) return rows;
        }
        throw new RouterError({ kind: 'offline', cause: 'closed' });
      };
      ended = await test(breaking).then(Boolean, () => false);
      if ((cuts + TRANSPORTS.indexOf(protocol)) % 2) await testRows.finish(target);
      else router.clock.advance('16m');
      expect(state()).toEqual(before);
    }
    expect(cuts).toBeGreaterThan(50);
  });
});

test('a minimal server is tested as far as it goes', async () => {
  const { router, state, test } = await site('rest', { bare: true });
  const before = state();
  const { checks, quirks } = await test();
  expect(Object.fromEntries(checks)).toMatchObject({
    limits: 'passed',
    scheduler: 'skipped',
    files: 'skipped',
  });
  expect(router.quirks).toMatchObject(quirks);
  expect(state()).toEqual(before);
});

test('the report names every quirk once, and nothing of the site', async () => {
  const { router, run } = await connect('api', { site: 'demo', quirks: { zeroLimit: 'shown' } });
  router.log(
    'hotspot,info,debug',
    'trial (10.5.50.9): login failed: user trial is not allowed, ask Budi on 0812-555',
  );
  const target = { run, storage: await Storage.open(memoryDatabase()), routerId: 'cafe' };
  const report = await writeReport(await testRouter(target, { protocol: 'api', username: 'admin' }));

  for (const name of Object.keys(QUIRKS))
    expect(report.match(new RegExp(`^  ${name}\\b`, 'gm'))).toHaveLength(1);
  expect(report).toContain("unlike the simulator's default\n  zeroLimit=shown\n\n");
  expect(report).toMatch(/could not tell\n( {2}\w+\n)* {2}hookRights\n/);
  expect(report).toContain('hotspot,info,debug: login failed user _ is not allowed _\n');
  const rows = ['/ip/hotspot/user', '/ip/hotspot/host', '/ip/hotspot', '/user', '/system/identity'].flatMap(
    (menu) => router.rows(menu),
  );
  const secrets = rows
    .flatMap((row) => [row.name, row.password, row.address, row['mac-address']])
    .filter(Boolean);
  expect(secrets.length).toBeGreaterThan(400);
  expect([...secrets, SAMPLE_LOGIN.password, 'Budi'].filter((secret) => report.includes(secret))).toEqual([]);
});
