import fc from 'fast-check';
import { readHealth } from '@/routeros/menus/health';
import { interfaces, readRates } from '@/routeros/menus/interfaces';
import { connect, TRANSPORTS } from '@test/support/simulators';
import { reboot } from './reboot';
import { chartedInterface, sampleTraffic, scaleTop } from './traffic';
import { usedPercent } from './usage';

describe.each(TRANSPORTS)('over %s', (protocol) => {
  test('the chart keeps the last 60 samples, each asked for with `once`', async () => {
    const { run, router } = await connect(protocol);
    const full = Array.from({ length: 60 }, (_, at) => ({ at, receive: 0, transmit: 0 }));
    const samples = await sampleTraffic(run, 'ether1', full);
    expect(samples.slice(0, -1)).toEqual(full.slice(1));
    expect(samples.at(-1).receive).toBeGreaterThan(0);
    expect(router.journal.requests.at(-1).args).toEqual({ interface: 'ether1', once: '' });
  });

  test('the chosen interface is charted while it exists, or else the first with a link', async () => {
    const { run, router } = await connect(protocol);
    router.set('/interface', 'ether1', { running: 'false' });
    router.add('/interface', { name: 'spare', disabled: 'yes' });
    const all = await interfaces.list(run);
    expect(chartedInterface(all, 'ether1')).toBe('ether1');
    expect(chartedInterface(all, 'spare')).toBe(all.find(({ running }) => running).name);
  });

  test.each(['rows', 'flat'])('sensors are read from %s', async (health) => {
    const { run } = await connect(protocol, { quirks: { health } });
    expect(await readHealth(run)).toEqual({ celsius: expect.any(Number), volts: 23.8 });
  });

  test('a board without sensors has no readings', async () => {
    const { run } = await connect(protocol, { quirks: { health: 'none' } });
    expect(await readHealth(run)).toEqual({ celsius: undefined, volts: undefined });
  });

  test('a reboot whose reply is lost counts as taken, and is not sent again', async () => {
    const { run, router, simulator } = await connect(protocol);
    const { boots } = router.machine;
    simulator.faults.add({ kind: 'lost-reply', match: { verb: 'reboot' } });
    await reboot(run);
    expect(router.machine.boots).toBe(boots + 1);
  });

  test('a reboot fails on a dead link, and without the reboot policy', async () => {
    const { run, simulator } = await connect(protocol, { policies: ['read', 'write', 'api', 'rest-api'] });
    await expect(reboot(run)).rejects.toMatchObject({ failure: { kind: 'forbidden' } });
    simulator.faults.linkDown();
    await expect(reboot(run)).rejects.toMatchObject({ failure: { kind: 'offline' } });
  });
});

test('rates are taken from the row of the named interface', async () => {
  const row = (name, rate) => ({ name, 'rx-bits-per-second': rate, 'tx-bits-per-second': '1' });
  const run = async () => [row('ether1', '5'), row('wlan1', '7')];
  expect(await readRates(run, 'wlan1')).toEqual({ receive: 7, transmit: 1 });
});

test('a sensor that reports a word is passed over', async () => {
  const rows = [
    { name: 'psu1-voltage', value: 'no-input' },
    { name: 'psu2-voltage', value: '12.1' },
    { name: 'cpu-temperature', value: '-4' },
  ];
  expect(await readHealth(async () => rows)).toEqual({ celsius: -4, volts: 12.1 });
});

test('memory used is the part of the total that is not free', () => {
  expect(usedPercent(201_326_592, 268_435_456)).toBe(25);
  expect(usedPercent(0, 0)).toBe(0);
});

test('one scale holds both lines, and they fill at least half of it', () => {
  const rate = fc.integer({ min: 10_000, max: 2e9 });
  fc.assert(
    fc.property(rate, rate, (receive, transmit) => {
      const share = Math.max(receive, transmit) / scaleTop([{ receive, transmit }]);
      return share >= 0.5 && share <= 1;
    }),
    { seed: 1 },
  );
  expect(scaleTop([{ receive: 0, transmit: 0 }])).toBe(10_000);
});
