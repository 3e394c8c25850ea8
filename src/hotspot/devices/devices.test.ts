import { bindings, hosts, leases } from '@/routeros/menus/devices';
import { BINDINGS } from '@simulator/core/paths';
import { connect, TRANSPORTS } from '@test/support/simulators';
import { bind, readBindingTarget, unbind } from './bindings';
import { listGarden, openInGarden, readDestination } from './garden';
import { deviceNames, devicesOf } from './hosts';
import { deviceSearch } from './search';

const MAC = '02:00:5E:0A:00:01';
const ONLINE = '02:00:00:00:00:17';
const device = (macAddress) => ({ macAddress, address: '' });

test.each([
  MAC,
  ' 02:00:5e:0a:00:01\n',
  '02-00-5E-0A-00-01',
  '02–00–5E–0A–00–01',
  '02 00 5e 0a 00 01',
  '02: 00: 5E: 0A: 00: 01',
  '0200.5e0a.0001',
  '0200-5e0a-0001',
  '02005e-0a0001',
  '02005E0A0001',
  '2:0:5e:a:0:1',
  '\u200e٠٢:٠٠:٥E:٠A:٠٠:٠١',
])('%j is one MAC address', (typed) => expect(readBindingTarget(typed)).toEqual(device(MAC)));

test.each([
  [' 10.5.50.20 ', '10.5.50.20'],
  ['010.005.050.020', '10.5.50.20'],
  ['10,5,50,20', '10.5.50.20'],
  ['١٠.٥.٥٠.٢٠', '10.5.50.20'],
  ['10.5.50.20/32', '10.5.50.20'],
  ['10.5.50.20 / 24', '10.5.50.0/24'],
  ['10.5.50.0/255.255.255.0', '10.5.50.0/24'],
  ['10.5.50.9 - 10.5.50.20', '10.5.50.9-10.5.50.20'],
])('%j is %s', (typed, address) => expect(readBindingTarget(typed)).toEqual({ macAddress: '', address }));

test.each([
  '',
  '02:00:5E:0A:00',
  '02:00:5E:0A:00:0G',
  '02005E0A00011',
  '00:00:00:00:00:00',
  '10.5.50',
  '10.5.50.256',
  '0.0.0.0/0',
  '10.5.50.0/33',
  '10.5.50.20-10.5.50.9',
])('%j is refused as a device', (typed) => expect(readBindingTarget(typed)).toBeUndefined());

test.each([
  [' Pay.Example.com ', 'name', 'pay.example.com'],
  ['https://pay.example.com:8443/checkout?a=1', 'name', 'pay.example.com'],
  ['pay.example.com/checkout', 'name', 'pay.example.com'],
  ['*.example.com', 'pattern', '*.example.com'],
  ['http://203.0.113.5/', 'addresses', '203.0.113.5'],
  ['203.0.113.5/24', 'addresses', '203.0.113.0/24'],
])('%j is a destination', (typed, kind, value) => expect(readDestination(typed)).toEqual({ kind, value }));

test.each(['', '*', '*.com', 'two words.com', ':^.*$', '203.0.113.0/40', '0.0.0.0/0', 'a@example.com'])(
  '%j is refused as a destination',
  (typed) => expect(readDestination(typed)).toBeUndefined(),
);

test('search finds a name in any case, and a MAC address in any spelling', () => {
  const item = { macAddress: MAC, texts: ['Galaxy-A14', undefined, '10.5.50.2'] };
  const found = ['', 'GALAXY', '50.2', '5e-0a', '0200.5e0a.0001', 'iphone', '-x'].map((typed) =>
    deviceSearch(typed)(item),
  );
  expect(found).toEqual([true, true, true, true, true, false, false]);
});

describe.each(TRANSPORTS)('over %s', (protocol) => {
  test('hosts are online, waiting, bypassed or blocked, and named by their leases', async () => {
    const { run, router } = await connect(protocol);
    const [waiting, bypassed, blocked] = [1, 2, 3].map((last) => `02:00:5E:00:00:0${last}`);
    for (const mac of [waiting, bypassed, blocked]) router.customers.connect({ mac });
    await bind(run, device(bypassed), 'bypassed');
    await bind(run, device(blocked), 'blocked');
    const devices = devicesOf(await hosts.list(run), await bindings.list(run));
    expect(devices.map(({ macAddress, state }) => [macAddress, state])).toEqual([
      [waiting, 'waiting'],
      [ONLINE, 'online'],
      [bypassed, 'bypassed'],
      [blocked, 'blocked'],
    ]);
    expect(deviceNames(await leases.list(run)).get(ONLINE)).toBe('Galaxy-A14');
  });

  test('binding a device again changes its rule, and adds no second one', async () => {
    const { run, router } = await connect(protocol);
    router.add(BINDINGS, { 'mac-address': MAC, address: '10.5.50.9', comment: 'Till', disabled: 'yes' });
    await bind(run, device(MAC), 'blocked');
    await bind(run, device(MAC), 'bypassed');
    expect(await bindings.list(run)).toMatchObject([{ type: 'bypassed', comment: 'Till', disabled: false }]);
  });

  test('a binding repeated after a lost reply exists once', async () => {
    const { run, router, simulator } = await connect(protocol);
    const target = { macAddress: '', address: '10.5.50.0/28' };
    simulator.faults.add({ kind: 'lost-reply', match: { verb: 'add' } });
    await expect(bind(run, target, 'bypassed')).rejects.toThrow();
    await bind(run, target, 'bypassed');
    expect(router.rows(BINDINGS)).toHaveLength(1);
  });

  test('blocking a device ends its session and keeps it out', async () => {
    const { run, router } = await connect(protocol);
    await bind(run, device(ONLINE), 'blocked');
    expect(router.rows('/ip/hotspot/active')).toEqual([]);
    expect(router.customers.login({ name: 'B305518', mac: ONLINE }).ok).toBe(false);
  });

  test("removing a binding removes its duplicates, and no other device's", async () => {
    const { run, router } = await connect(protocol);
    for (const mac of [MAC, ONLINE, MAC]) router.add(BINDINGS, { 'mac-address': mac, type: 'blocked' });
    await unbind(run, device(MAC));
    expect(await bindings.list(run)).toMatchObject([{ macAddress: ONLINE }]);
  });

  test('each destination goes once into the walled garden that can match it', async () => {
    const { run } = await connect(protocol);
    const wishes = [
      ['pay.example.com', 'web'],
      ['PAY.example.com', 'web'],
      ['*.example.org', 'all'],
      ['app.example.com', 'all'],
      ['203.0.113.5', 'web'],
    ];
    for (const [typed, traffic] of wishes) await openInGarden(run, readDestination(typed), traffic);
    expect(
      (await listGarden(run)).map(({ destination, traffic, allows }) => [destination, traffic, allows]),
    ).toEqual([
      ['pay.example.com', 'web', true],
      ['*.example.org', 'web', true],
      ['app.example.com', 'all', true],
      ['203.0.113.5', 'all', true],
    ]);
  });
});
