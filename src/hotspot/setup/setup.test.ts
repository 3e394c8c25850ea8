import { OTHER_QUIRKS } from '@simulator/core';
import { memoryDatabase } from '@/platform/database/memory';
import { saveRouter } from '@/storage/saved-routers';
import { Storage } from '@/storage/storage';
import { routerChanges } from '@/storage/tables/router-changes';
import { sampleRouter } from '@test/support/sample-records';
import { FILTER, IPV6_FILTER, NTP, SPOIL } from '@test/support/setup-faults';
import { connect, TRANSPORTS } from '@test/support/simulators';
import { paste } from '@test/support/terminal';
import { readBackup } from '../backup/read-backup';
import { restoreBackup } from '../backup/restore';
import { writeBackup } from '../backup/write-backup';
import { applyChange, planChange, planRest, planUndo, scriptOf } from './change';
import { checkHotspot } from './check-hotspot';
import { checkLimits } from './check-limits';
import { checkNetwork } from './check-network';
import { applyGuarded } from './guarded-change';
import { readSharing } from './sharing';

const WAYS = [
  ['rest', '7.24', {}],
  ['api', '7.24', OTHER_QUIRKS],
  ['rest', '7.12', OTHER_QUIRKS],
  ['api', '6.49', OTHER_QUIRKS],
];

async function site(protocol, options = {}, ...troubles) {
  const { router, run, simulator } = await connect(protocol, options);
  for (const trouble of troubles) SPOIL[trouble](router);
  const database = memoryDatabase();
  const target = { run, storage: await Storage.open(database), routerId: 'cafe' };
  const check = async () => [...(await checkHotspot(run)), ...(await checkLimits(run))];
  const found = async () => (await check()).map(({ trouble }) => trouble);
  const kept = () => target.storage.list(routerChanges)[0];
  const shown = (row) => Object.entries(row).filter(([, value]) => value !== '');
  const state = () => [FILTER, IPV6_FILTER, NTP, '/ip/hotspot'].map((menu) => router.rows(menu).map(shown));
  return { router, run, faults: simulator.faults, database, target, check, found, kept, state };
}

describe.each(WAYS)('over %s on %s', (protocol, version, quirks) => {
  test.each(Object.keys(SPOIL))('%s is found, fixed once, and undone after a restart', async (trouble) => {
    const { router, run, database, target, check, found, state } = await site(protocol, { version, quirks });
    expect(await found()).toEqual([]);
    SPOIL[trouble](router);
    const before = state();
    const [finding, ...others] = await check();
    expect([finding.trouble, others, router.journal.writes]).toEqual([trouble, [], []]);

    expect(await applyChange(target, finding.change)).toEqual({ kind: 'done' });
    expect(await applyChange(target, finding.change)).toEqual({ kind: 'done' });
    expect(router.journal.writes).toHaveLength(1);
    expect(await found()).toEqual([]);

    const storage = await Storage.open(database);
    await applyChange({ ...target, storage }, await planUndo(run, storage.list(routerChanges)[0]));
    expect(state()).toEqual(before);
    expect(storage.list(routerChanges)).toEqual([]);
  });

  test.each(Object.keys(SPOIL))(
    "%s: the terminal's script does what the app does, both ways",
    async (trouble) => {
      const [byApp, byHand] = await Promise.all(
        [1, 2].map(() => site(protocol, { version, quirks }, trouble)),
      );
      const before = byHand.state();
      const [{ change, commands }] = await byApp.check();
      await applyChange(byApp.target, change);
      paste(byHand.router, [...commands, ...commands]);
      expect(byHand.state()).toEqual(byApp.state());
      paste(byHand.router, scriptOf(await planUndo(byApp.run, byApp.kept())));
      expect(byHand.state()).toEqual(before);
    },
  );
});

describe.each(TRANSPORTS)('over %s', (protocol) => {
  async function threeSteps() {
    const place = await site(protocol, {}, 'ipv6-open', 'no-time', 'fasttrack');
    const wishes = (await place.check()).flatMap(({ change }) => change.steps);
    return { ...place, before: place.state(), change: await planChange(place.run, 'ipv6', wishes) };
  }
  const isWrite = ({ verb }) => ['add', 'set', 'remove'].includes(verb);
  const CUTS = ['lost-request', 'lost-reply'].flatMap((kind) => [1, 2, 3].map((nth) => [kind, nth]));

  test.each(CUTS)(
    'a %s at write %i leaves a change, and then its undoing, to be finished',
    async (kind, nth) => {
      const { router, run, faults, target, change, before, found, kept, state } = await threeSteps();
      faults.add({ kind, nth, match: isWrite });
      await expect(applyChange(target, change)).rejects.toThrow('offline');
      expect(kept().state).toBe('applying');
      await applyChange(target, await planRest(run, kept()));
      expect([kept().state, await found(), router.journal.writes.length]).toEqual(['applied', [], 3]);

      faults.add({ kind, nth, match: isWrite });
      await expect(applyChange(target, await planUndo(run, kept()))).rejects.toThrow('offline');
      await applyChange(target, await planRest(run, kept()));
      expect([kept(), state()]).toEqual([undefined, before]);
    },
  );

  test('half a change can be undone instead', async () => {
    const { run, faults, target, change, before, kept, state } = await threeSteps();
    faults.add({ kind: 'lost-reply', nth: 2, match: isWrite });
    await expect(applyChange(target, change)).rejects.toThrow('offline');
    const undo = await planUndo(run, kept());
    expect(undo.steps.map(({ purpose }) => purpose)).toEqual(['enable-ntp', 'reject-ipv6']);
    await applyChange(target, undo);
    expect(state()).toEqual(before);
  });

  test('a row that changed after the preview stops the work, and a later edit is not undone', async () => {
    const { router, run, target, change, kept } = await threeSteps();
    router.set(NTP, '', { servers: 'ntp.example' });
    const outcome = await applyChange(target, change);
    expect([outcome.kind, router.journal.writes, kept()]).toEqual(['changed', [], undefined]);
    await applyChange(target, outcome.change);
    router.set(NTP, '', { servers: 'other.example' });
    await applyChange(target, await planUndo(run, kept()));
    expect(router.rows(NTP)).toMatchObject([{ enabled: 'true', servers: 'other.example' }]);
  });

  test('a row without our mark is neither added nor removed', async () => {
    const { run } = await site(protocol, {}, 'fasttrack');
    const wish = { purpose: 'disable-fasttrack', subject: '', menu: FILTER };
    const { steps } = await planChange(run, 'fasttrack', [
      { ...wish, key: { comment: 'defconf: fasttrack' } },
      { ...wish, key: { comment: 'missing' }, after: { chain: 'forward' } },
    ]);
    expect(steps).toEqual([]);
  });

  test('a refused change leaves nothing to undo', async () => {
    const { target, check, kept } = await site(
      protocol,
      { policies: ['read', 'api', 'rest-api'] },
      'no-time',
    );
    await expect(applyChange(target, (await check())[0].change)).rejects.toThrow('forbidden');
    expect(kept()).toBeUndefined();
  });

  test('of rules that look alike, only the one that was on is switched off, and on again', async () => {
    const { router, run, target, check, kept, state } = await site(protocol);
    const rule = { chain: 'forward', action: 'fasttrack-connection' };
    router.add(FILTER, { ...rule, disabled: 'yes' });
    router.add(FILTER, { ...rule, 'src-address': '192.168.88.0/24' });
    const id = router.add(FILTER, rule);
    const before = state();
    const [{ change, commands }] = await check();
    expect(commands).toEqual([`/ip firewall filter set ${id} disabled=yes`]);
    await applyChange(target, change);
    await applyChange(target, await planUndo(run, kept()));
    expect([router.journal.writes.map((write) => write.id), state()]).toEqual([[id, id], before]);
  });

  test('our IPv6 rule goes on top, and stays ours to remove after a second fix', async () => {
    const { router, run, target, check, kept } = await site(protocol, {}, 'ipv6-open');
    await applyChange(target, (await check())[0].change);
    const [ours] = router.rows(IPV6_FILTER);
    expect(ours).toMatchObject({
      action: 'reject',
      'in-interface': 'bridge',
      comment: expect.stringMatching(/^Hotspot Monitor: /),
    });
    router.set(IPV6_FILTER, ours['.id'], { disabled: 'yes' });
    await applyChange(target, (await check())[0].change);
    await applyChange(target, await planUndo(run, kept()));
    expect(router.rows(IPV6_FILTER).map(({ action }) => action)).toEqual(['accept']);
  });

  test.each([
    ['IPv6 is off', (router) => router.set('/ipv6/settings', '', { 'disable-ipv6': 'yes' })],
    ['nothing is advertised', (router) => router.set('/ipv6/address', '*1', { advertise: 'no' })],
    ['it is on another interface', (router) => router.set('/ipv6/address', '*1', { interface: 'ether2' })],
    ['the owner drops it', (router) => router.set(IPV6_FILTER, '*1', { action: 'drop' })],
  ])('IPv6 is no leak where %s', async (_, arrange) => {
    const { router, found } = await site(protocol, {}, 'ipv6-open');
    arrange(router);
    expect(await found()).toEqual([]);
  });

  test("fasttrack is no fault without a speed limit, and the owner's time servers stay", async () => {
    const { router, check } = await site(protocol, { site: 'empty' }, 'fasttrack', 'no-time');
    router.set(NTP, '', { servers: 'ntp.example' });
    expect((await check()).flatMap(({ commands }) => commands)).toEqual([
      '/system ntp client set enabled=yes',
    ]);
  });

  describe.each([{}, OTHER_QUIRKS])('with quirks %#', (quirks) => {
    test.each(['home', 'basic'])(
      'one command and the button free a router in %s mode',
      async (deviceMode) => {
        const { router, check, found } = await site(protocol, { deviceMode, quirks });
        const [finding, ...others] = await check();
        expect([finding.trouble, others]).toEqual(['hotspot-blocked', []]);
        paste(router, finding.commands);
        expect(await found()).toEqual(['hotspot-blocked']);
        router.powerCut();
        for (const { commands } of await check()) paste(router, commands);
        expect(await found()).toEqual([]);
        expect(router.rows('/ip/hotspot')).toMatchObject([{ disabled: 'false', invalid: 'false' }]);
      },
    );

    test('a flagged router is told apart, and its own command clears it', async () => {
      const { router, check, found } = await site(protocol, { flagged: true, quirks });
      expect(await found()).toEqual(['flagged']);
      paste(router, (await check())[0].commands);
      router.powerCut();
      expect(await found()).toEqual([]);
    });

    test.each(protocol === 'api' ? ['7.20', '6.49'] : ['7.20'])(
      'the package is installed on %s',
      async (version) => {
        const { router, check, found } = await site(protocol, { version, hotspotPackage: false, quirks });
        expect(await found()).toEqual(['no-package']);
        paste(router, (await check())[0].commands);
        expect(await found()).toEqual([]);
      },
    );
  });

  test('the app never starts a hotspot on the network that it is reached from', async () => {
    const { router, check } = await site(protocol, {}, 'server-off');
    router.add('/ip/address', { address: '127.0.0.254/8', interface: 'bridge' });
    expect(await check()).toEqual([
      { trouble: 'server-off-here', commands: [expect.stringMatching(/disabled=no$/)] },
    ]);
  });

  test('a server that is invalid, or missing, is named; one of two running is enough', async () => {
    const { router, found } = await site(protocol);
    const second = router.add('/ip/hotspot', { name: 'roof', interface: 'ether2', invalid: 'true' });
    expect(await found()).toEqual([]);
    router.remove('/ip/hotspot', 'hotspot1');
    expect(await found()).toEqual(['server-invalid']);
    router.remove('/ip/hotspot', second);
    expect(await found()).toEqual(['no-server']);
  });
});

test('a minimal server, and RouterOS 6 without IPv6, have nothing to find', async () => {
  expect(await (await site('rest', { bare: true })).found()).toEqual([]);
  expect(await (await site('api', { version: '6.49' })).found()).toEqual([]);
});

test('a new phone can undo a change from a backup', async () => {
  const { run, target, check, state } = await site('api', {}, 'fasttrack');
  const before = state();
  await saveRouter(target.storage, sampleRouter(), 'secret');
  await applyChange(target, (await check())[0].change);
  const file = await writeBackup(target.storage, new Map(), 'mango roof ladder');
  const storage = await Storage.open(memoryDatabase());
  await restoreBackup(storage, await readBackup(file, 'mango roof ladder'));
  await applyChange({ ...target, storage }, await planUndo(run, storage.list(routerChanges, 'cafe')[0]));
  expect(state()).toEqual(before);
});

describe.each(TRANSPORTS)('on a router in use, over %s', (protocol) => {
  const FROM_GUESTS = { from: 'bridge', authorized: true, port: 8291 };
  const linkTo = ({ router, run, faults }) => ({
    pause: async (seconds) => router.clock.advance(seconds),
    logInAfresh: () => (faults.dropConnections(), run({ menu: '/system/identity', verb: 'print' })),
  });

  test("customers are kept off the router and the modem, below the hotspot's marker, and nothing else changes", async () => {
    const place = await site(protocol);
    const { router, run, target } = place;
    router.add(FILTER, { chain: 'unused-hs-chain', action: 'passthrough', disabled: 'yes' });
    router.add(FILTER, { chain: 'input', action: 'accept' });
    const fates = () => ['10.5.50.1', '192.168.1.1'].map((to) => router.trace({ ...FROM_GUESTS, to }));
    expect(fates()).toEqual(['delivered', 'delivered']);
    const findings = await checkNetwork(run);
    expect(findings.map(({ trouble }) => trouble)).toEqual(['router-open', 'network-open']);
    await applyGuarded(target, findings[0].change, linkTo(place));
    await applyChange(target, findings[1].change);
    expect([fates(), await checkNetwork(run)]).toEqual([['dropped', 'dropped'], []]);
    expect(router.rows(FILTER)[0].chain).toBe('unused-hs-chain');
    const written = new Set(router.journal.writes.map(({ menu }) => menu));
    expect([...written]).toEqual(['/system/scheduler', FILTER, IPV6_FILTER]);
  });

  test('a rule that only refuses new logins is undone, although the open connection lives on', async () => {
    const place = await site(protocol, { quirks: { cutOffConnection: 'survives' } });
    const { router, run, target, state } = place;
    const before = state();
    router.add('/ip/address', { address: '192.168.88.1/24', interface: 'bridge' });
    router.add('/ip/hotspot/ip-binding', { 'mac-address': router.phone.mac, type: 'bypassed' });
    router.phone.on = 'ether2';
    const [{ change }] = await checkNetwork(run);
    expect(await applyGuarded(target, change, linkTo(place))).toEqual({ kind: 'timed-out' });
    expect(state()).toEqual(before);
  });

  test("no such rule is offered on the phone's own network, and the owner's rules count", async () => {
    const { router, run } = await site(protocol);
    const found = async () => (await checkNetwork(run)).map(({ trouble }) => trouble);
    router.add('/ip/address', { address: '127.0.0.254/8', interface: 'bridge' });
    expect(await found()).toEqual(['router-open-here', 'network-open']);
    router.add(FILTER, { chain: 'input', action: 'drop', 'in-interface-list': '!LAN' });
    router.add(FILTER, {
      chain: 'forward',
      action: 'drop',
      'src-address': '10.5.0.0/16',
      'dst-address': '192.168.0.0/16',
    });
    router.set('/interface', 'ether1', { running: 'false' });
    expect(await found()).toEqual(['no-internet']);
  });

  test('sharing is blocked and allowed again', async () => {
    const { router, run, target, kept } = await site(protocol);
    const flip = async () => {
      await applyChange(target, (await readSharing(run)).flip);
      return [(await readSharing(run)).isBlocked, router.rows('/ip/firewall/mangle').length, kept()?.job];
    };
    expect(await flip()).toEqual([true, 1, 'sharing']);
    expect(await flip()).toEqual([false, 0, undefined]);
  });
});
