import { OTHER_QUIRKS } from '@simulator/core';
import { routerChanges } from '@/storage/tables/router-changes';
import { ANSWERS, GUESTS, networkOf, OWN_PASSWORD, ownerOf } from '@test/support/new-hotspot';
import { http } from '@test/support/plain-clients';
import { scriptErrors } from '@test/support/plans';
import { FILTER, IPV6_FILTER } from '@test/support/setup-faults';
import { connect, TRANSPORTS } from '@test/support/simulators';
import { paste } from '@test/support/terminal';
import { until } from '@test/support/until';
import { planUndo, scriptOf } from '../setup/change';
import { checkHotspot } from '../setup/check-hotspot';
import { checkLimits } from '../setup/check-limits';
import { checkNetwork } from '../setup/check-network';
import { applyGuarded } from '../setup/guarded-change';
import { allowHotspot, installHotspot } from '../setup/unblock';
import { readReadiness } from './readiness';
import { planSetUp } from './set-up';
import { likelyPort, surveyRouter } from './survey';

const DONE = { kind: 'done', published: true, refused: [] };
const INTERNET = '203.0.113.5';
const OTHER = { ...OTHER_QUIRKS, cutOffConnection: 'survives' };

async function factory(protocol, options = {}) {
  const place = await connect(protocol, { site: 'factory', deviceMode: 'advanced', ...options });
  const owner = await ownerOf(place.router, place.run, () => place.simulator.faults.dropConnections());
  const kept = () => owner.target.storage.get(routerChanges, { routerId: 'cafe', id: 'hotspot' });
  return { ...place, owner, kept, before: networkOf(place.router) };
}
const troubles = async (run) =>
  (await Promise.all([checkHotspot, checkLimits, checkNetwork].map((check) => check(run))))
    .flat()
    .map(({ trouble }) => trouble);

describe.each([
  ['api', '6.49', 'wireless', {}],
  ['api', '6.49', 'none', OTHER],
  ['rest', '7.12', 'wifi', OTHER],
  ['rest', '7.24', 'wifi', {}],
  ['api', '7.24', 'wireless', OTHER],
  ['rest', '7.24', 'none', {}],
])('over %s on %s with radio %s', (protocol, version, radio, quirks) => {
  const options = { version, radio, quirks, flash: quirks === OTHER };

  test('customers get a login page and the internet, and nothing else; then all is undone', async () => {
    const { router, run, simulator, owner, kept, before } = await factory(protocol, options);
    expect(await owner.setUp()).toEqual(DONE);
    expect([await troubles(run), await readReadiness(owner.target), kept().state]).toEqual([
      [],
      null,
      'applied',
    ]);
    expect(await http(simulator, 'GET /login', { port: simulator.ports.hotspot })).toMatchObject({
      text: expect.stringContaining('name="connect"'),
    });

    const open = router.wifiNetworks().filter(({ key }) => key === undefined);
    expect(open.map(({ ssid }) => ssid)).toEqual(
      radio === 'none' ? [] : [ANSWERS.wifiName, ANSWERS.wifiName],
    );
    // Even where the factory's own rules are gone, ours hold.
    const setFactoryDrops = (action) => {
      for (const menu of [FILTER, IPV6_FILTER].filter((each) => router.machine.menus.has(each)))
        for (const rule of router.rows(menu, { 'in-interface-list': '!LAN' }))
          router.set(menu, rule['.id'], { action });
    };
    setFactoryDrops('accept');
    const from = open[0]?.name ?? 'ether5';
    const fate = (to, more) => router.trace({ from, to, authorized: true, ...more });
    expect([fate(INTERNET, { authorized: false }), fate(INTERNET)]).toEqual(['hotspot', 'delivered']);
    expect(fate(INTERNET, { state: 'established' })).toBe('delivered');
    for (const to of ['10.5.50.1', '192.168.88.1', '192.168.88.20', '192.168.1.1'])
      expect([to, fate(to, { port: 8291 })]).toEqual([to, 'dropped']);
    for (const to of [INTERNET, '10.5.50.1']) expect(fate(to, { ipv6: true })).not.toBe('delivered');
    expect(router.trace({ from: 'ether2', to: INTERNET })).toBe('delivered');
    setFactoryDrops('drop');

    expect(router.find('/ip/hotspot/user/profile', '1 day')['rate-limit']).toBe('2500k/5M');
    expect(router.rows('/ip/firewall/mangle')).toMatchObject([
      { 'new-ttl': 'set:1', 'out-interface': GUESTS },
    ]);
    expect(JSON.stringify([kept(), router.rows('/log')])).not.toContain('mango');

    const made = networkOf(router);
    router.clock.advance('1h');
    expect([networkOf(router), scriptErrors(router)]).toEqual([made, []]);
    expect(await applyGuarded(owner.target, await planUndo(run, kept()), owner.link)).toEqual({
      kind: 'done',
    });
    expect([networkOf(router), kept()]).toEqual([before, undefined]);
  });

  test("the preview's script makes the same network, and can be run twice", async () => {
    const [byApp, byHand] = await Promise.all([1, 2].map(() => factory(protocol, options)));
    await byApp.owner.setUp({ port: 'ether4' });
    const { network } = await planSetUp(byHand.run, { ...ANSWERS, port: 'ether4' });
    const lines = scriptOf(network).map((line) => line.replace('CHANGE', 'another-one'));
    paste(byHand.router, [...lines, ...lines]);
    const rows = ({ router }) =>
      networkOf(router).map((row) => row.replace(/(html-directory|shared-key)=.*/, ''));
    expect(rows(byHand)).toEqual(rows(byApp));
  });
});

describe.each(TRANSPORTS)('over %s', (protocol) => {
  test.each([
    ['its own port is given to customers', { radio: 'none' }, { port: 'ether2' }],
    ['it never learns the new Wi-Fi password', { radio: 'wireless' }, {}],
  ])('a phone is let back in when %s', async (_, options, answers) => {
    const { router, owner, kept, before } = await factory(protocol, options);
    owner.rejoins = false;
    expect(await owner.setUp(answers)).toEqual({ kind: 'timed-out' });
    expect([networkOf(router), kept(), router.phone.reaches(8728)]).toEqual([before, undefined, true]);
  });

  test('a refusal halfway is undone at once', async () => {
    const { router, simulator, owner, kept, before } = await factory(protocol);
    simulator.faults.add({
      kind: 'refused',
      message: 'failure: no',
      match: { menu: '/ip/hotspot', verb: 'add' },
    });
    await expect(owner.setUp()).rejects.toThrow('failure: no');
    expect([networkOf(router), kept()]).toEqual([before, undefined]);
  });

  test('a country that the router does not list is reported, and stops nothing', async () => {
    const { owner } = await factory(protocol);
    expect(await owner.setUp({ country: 'Tuvalu' })).toMatchObject({
      ...DONE,
      refused: [{ subject: 'Tuvalu' }],
    });
  });

  test("an open radio of the wifi package gets the owner's password too", async () => {
    const { router, owner } = await factory(protocol);
    for (const name of ['wifi1', 'wifi2'])
      router.set('/interface/wifi', name, {
        'security.authentication-types': undefined,
        'security.passphrase': undefined,
      });
    expect(await owner.setUp()).toEqual(DONE);
    expect(router.wifiNetworks().map(({ key }) => key)).toEqual([
      OWN_PASSWORD,
      OWN_PASSWORD,
      undefined,
      undefined,
    ]);
  });

  test("with no internet and no clock it still sets up, away from the modem's addresses", async () => {
    const { router, run, owner } = await factory(protocol, { gmtOffset: 5.75 * 3600 });
    router.add('/ip/address', { address: '10.5.0.7/16', interface: 'ether1' });
    router.set('/interface', 'ether1', { running: 'false' });
    router.powerCut({ clock: '1970' });
    const { findings, blockers } = await readReadiness(owner.target);
    expect([findings.map(({ trouble }) => trouble), blockers]).toEqual([
      ['no-server', 'no-internet', 'no-time'],
      [],
    ]);
    expect(await owner.setUp()).toEqual(DONE);
    expect(router.rows('/ip/address', { interface: GUESTS })).toMatchObject([{ address: '172.21.50.1/23' }]);
    expect(router.machine.gmtOffset + 60 * new Date().getTimezoneOffset()).toBe(0);
    expect(Math.abs(router.machine.clockError)).toBeLessThan(60);
    expect(await run({ menu: '/system/ntp/client', verb: 'print' })).toMatchObject([{ enabled: 'true' }]);
  });

  test('the uplink is never offered to customers, and an empty port is preferred', async () => {
    const survey = await surveyRouter((await factory(protocol, { radio: 'none' })).run);
    expect(survey.ports.map(({ name }) => name)).toEqual(['ether2', 'ether3', 'ether4', 'ether5']);
    expect(likelyPort(survey)).toBe('ether5');
  });

  test.each([{}, OTHER])('the button and the package clear the way, with quirks %#', async (quirks) => {
    const { router, run, owner } = await factory(protocol, {
      deviceMode: 'home',
      hotspotPackage: false,
      quirks,
    });
    const blockers = async () => (await readReadiness(owner.target)).blockers.map(({ trouble }) => trouble);
    expect(await blockers()).toEqual(['no-package', 'hotspot-blocked']);
    const ask = async (then) => {
      const earlier = router.machine.modeChoices.pending;
      const outcome = allowHotspot(run);
      await until(() => router.machine.modeChoices.pending !== earlier);
      then();
      return outcome;
    };
    expect(await ask(() => router.clock.advance('1m'))).toBe('not-confirmed');
    expect(await ask(() => router.powerCut())).toBe('restarting');
    expect(await installHotspot(run)).toBe('restarting');
    await until(() =>
      blockers().then(
        ({ length }) => length === 0,
        () => false,
      ),
    );
    expect(await owner.setUp()).toEqual(DONE);
  });
});

test('RouterOS 6 switches its hotspot package on', async () => {
  const { router, run } = await factory('api', { version: '6.49', hotspotPackage: false });
  expect(await installHotspot(run)).toBe('restarting');
  expect(router.find('/system/package', 'hotspot').disabled).toBe('false');
});

test('a router that has a hotspot is not set up again', async () => {
  expect(await readReadiness((await factory('api', { site: 'small' })).owner.target)).toBeNull();
});
