import { createRouter } from '.';
import { BRIDGE_PORTS, FILTER, SERVERS } from './paths';
import { connect, TRANSPORTS } from '@test/support/simulators';
import { until } from '@test/support/until';

const FACTORY = { site: 'factory', deviceMode: 'advanced' };
const [ROUTER, INTERNET] = ['192.168.88.1', '203.0.113.5'];
const READ = { menu: '/system/identity', verb: 'print' };

test.each([
  ['6.49', undefined, ['wlan1', 'wlan2'], '/interface/wireless'],
  ['7.12', 'wifi', ['wifi1', 'wifi2'], '/interface/wifiwave2'],
  ['7.24', undefined, ['wifi1', 'wifi2'], '/interface/wifi'],
  ['7.24', 'wireless', ['wlan1', 'wlan2'], '/interface/wireless'],
  ['7.24', 'none', [], '/interface/wifi'],
])(
  'a factory router of %s with radio %s has no hotspot, and serves its own network',
  (version, radio, names, menu) => {
    const router = createRouter({ site: 'factory', version, radio });
    expect(router.rows(menu).map(({ name }) => name)).toEqual(names);
    expect([router.rows(SERVERS), router.rows('/file'), router.phone.reaches(8728)]).toEqual([[], [], true]);
    expect(router.trace({ from: 'ether2', to: INTERNET })).toBe('delivered');
    expect(router.trace({ from: 'ether2', to: INTERNET, state: 'established' })).toBe('fasttracked');
    expect(router.trace({ from: 'ether1', to: ROUTER })).toBe('dropped');
    router.set('/interface', 'ether1', { running: 'false' });
    expect(router.trace({ from: 'ether2', to: INTERNET })).toBe('no-route');
  },
);

test('a hotspot comes ahead of the firewall, and does not guard IPv6', () => {
  const router = createRouter(FACTORY);
  router.add(SERVERS, { name: 'here', interface: 'bridge' });
  const fates = [
    { to: INTERNET },
    { to: ROUTER, port: 8728 },
    { to: ROUTER, port: 80, authorized: true },
    { to: ROUTER, port: 8728, authorized: true },
    { to: INTERNET, ipv6: true },
  ].map((packet) => router.trace({ from: 'wifi1', ...packet }));
  expect(fates).toEqual(['hotspot', 'rejected', 'hotspot', 'delivered', 'delivered']);
});

describe.each(TRANSPORTS)('over %s', (protocol) => {
  const set = (menu, id, args) => ({ menu, verb: 'set', ids: [id], args });
  test.each([
    ['a hotspot on its bridge', { menu: SERVERS, verb: 'add', args: { name: 'here', interface: 'bridge' } }],
    ['a new Wi-Fi password', set('/interface/wifi', '*1', { 'security.passphrase': 'another one' })],
    ['its radio leaving the bridge', set(BRIDGE_PORTS, '*5', { disabled: 'yes' })],
    ['its bridge leaving the LAN list', set('/interface/list/member', '*2', { disabled: 'yes' })],
    ['another address', set('/ip/address', '*1', { address: '192.168.99.1/24' })],
    ['a drop rule', { menu: FILTER, verb: 'add', args: { chain: 'input', action: 'drop' } }],
  ])('the app is locked out by %s', async (_, command) => {
    const { run, simulator } = await connect(protocol, FACTORY);
    await run(READ);
    // An open connection may outlive the change.
    await run(command).catch(() => undefined);
    simulator.faults.dropConnections();
    await expect(run(READ)).rejects.toThrow('offline');
  });

  test('a change to its radio drops the app, which comes back', async () => {
    const { run, router } = await connect(protocol, FACTORY);
    const country = { 'configuration.country': 'Kenya' };
    await run(set('/interface/wifi', '*2', country));
    await expect(run(set('/interface/wifi', '*1', country))).rejects.toThrow('offline');
    expect(await run(READ)).toHaveLength(1);
    expect(router.rows('/interface/wifi', country)).toHaveLength(2);
  });

  test('an update of the device mode waits for the button, and lapses without it', async () => {
    const { run, router } = await connect(protocol, { site: 'factory' });
    const args = { hotspot: 'yes', 'activation-timeout': '30s' };
    const update = async (then) => {
      const earlier = router.machine.modeChoices.pending;
      const reply = run({ menu: '/system/device-mode', verb: 'update', args }).catch(
        ({ message }) => message,
      );
      await until(() => router.machine.modeChoices.pending !== earlier);
      then();
      return [await reply, router.rows('/system/device-mode')[0].hotspot];
    };
    expect(await update(() => router.clock.advance('31s'))).toEqual(['refused: update canceled', 'false']);
    expect(await update(() => router.powerCut())).toEqual(['offline', 'true']);
  });
});
