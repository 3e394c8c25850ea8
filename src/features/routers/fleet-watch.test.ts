import { secureStore } from '@test/device/expo-secure-store';
import { phoneNetwork } from '@test/support/phone-network';
import { sampleRouter } from '@test/support/sample-records';
import { clientFor, rawServer } from '@test/support/scripted-servers';
import { simulate } from '@test/support/simulators';
import { until } from '@test/support/until';
import { connectionKey } from '@/connection/handles/connection-key';
import { endpointOf } from '@/connection/handles/endpoint-of';
import { Lock } from '@/connection/lock/lock';
import { memoryDatabase } from '@/platform/database/memory';
import { resource } from '@/routeros/menus/resource';
import { readCertificate } from '@/routeros/tls/read-certificate';
import { saveRouter } from '@/storage/saved-routers';
import { Storage } from '@/storage/storage';
import { routers } from '@/storage/tables/routers';
import { FleetWatch } from './fleet-watch';
import { needsAttention } from './reading';

let storage;
let watch;
beforeEach(async () => {
  storage = await Storage.open(memoryDatabase());
  watch = new FleetWatch(storage, new Lock('open'), 10);
});
afterEach(() => watch.stop());

const saved = (routerId = 'cafe') => storage.get(routers, { routerId });
const reading = (routerId = 'cafe') => watch.current().get(connectionKey(saved(routerId)));

async function save(simulator, via, { password = simulator.login.password, ...fields } = {}) {
  const tls = via === 'https' || via === 'apiTls';
  const address = { host: simulator.host, port: simulator.ports[via] };
  const pinnedKey = tls ? (await readCertificate(address)).keyHash : undefined;
  const service = { protocol: via.startsWith('api') ? 'api' : 'rest', useHttps: tls, allowSelfSigned: tls };
  await saveRouter(storage, sampleRouter({ ...address, ...service, pinnedKey, ...fields }), password);
}

/** Every round dials a router that has no kept login. */
async function severalRounds() {
  await watch.start();
  const dialled = phoneNetwork.dialled.length;
  await until(() => phoneNetwork.dialled.length >= dialled + 3);
}

test.each([
  ['https', {}],
  ['https', { bare: true }],
  ['apiTls', { version: '6.49.10' }],
])('over %s %j it reads users and CPU, on one kept connection', async (via, options) => {
  const simulator = await simulate({ tls: true, ...options });
  await save(simulator, via);
  await watch.start();
  expect(saved().lastStatus).toBe('online');
  expect(reading()).toEqual({ users: 1, cpuLoad: expect.any(Number) });

  const { requests } = simulator.router.journal;
  const [dialled, asked] = [phoneNetwork.dialled.length, requests.length];
  await until(() => requests.length >= asked * 3);
  expect(phoneNetwork.dialled).toHaveLength(dialled);
  expect(simulator.router.journal.writes).toEqual([]);
});

test.each(['http', 'api'])(
  'a clear-text router (%s) is found online without being sent the login',
  async (via) => {
    const simulator = await simulate();
    await save(simulator, via);
    await severalRounds();
    expect([saved().lastStatus, reading()]).toEqual(['online', undefined]);
    expect(simulator.router.journal.logins).toEqual([]);
    expect(Buffer.concat(simulator.traffic.received).toString()).toMatch(/^(?!.*(authorization|admin)).+$/is);
  },
);

test('a refused login is not tried again until the operator asks or edits', async () => {
  const simulator = await simulate({ tls: true });
  const { logins } = simulator.router.journal;
  await save(simulator, 'https', { password: 'wrong' });
  await severalRounds();
  await watch.start();
  expect([saved().lastStatus, reading(), logins.length]).toEqual(['online', { trouble: 'login' }, 1]);

  watch.stop();
  watch.allowLogin(saved());
  await watch.start();
  expect(logins).toHaveLength(2);

  watch.stop();
  await save(simulator, 'https');
  await watch.start();
  expect(reading()).toMatchObject({ users: 1 });
});

test.each([
  ['another key', 'ab'.repeat(32)],
  ['no approved key', undefined],
])('a router with %s needs attention, and is sent no login', async (_, pinnedKey) => {
  const simulator = await simulate({ tls: true });
  await save(simulator, 'https', { pinnedKey });
  await watch.start();
  expect(reading()).toEqual({ trouble: 'certificate' });
  expect(simulator.router.journal.logins).toEqual([]);
});

test('without its password a router is only knocked at', async () => {
  const simulator = await simulate({ tls: true });
  await save(simulator, 'https');
  secureStore.items.clear();
  await watch.start();
  expect([saved().lastStatus, reading(), simulator.router.journal.logins]).toEqual(['online', undefined, []]);
});

test('a router that goes down loses its figures, and gets them back', async () => {
  const simulator = await simulate({ tls: true });
  await save(simulator, 'https');
  await watch.start();
  simulator.faults.linkDown();
  await until(() => saved().lastStatus === 'offline');
  expect([reading(), needsAttention(saved(), reading())]).toEqual([undefined, true]);
  simulator.faults.linkUp();
  await until(() => saved().lastStatus === 'online' && reading());
  expect(needsAttention(saved(), reading())).toBe(false);
});

test('a CPU at 90% or more needs attention', () => {
  const online = sampleRouter({ lastStatus: 'online' });
  expect([89, 90].map((cpuLoad) => needsAttention(online, { users: 0, cpuLoad }))).toEqual([false, true]);
});

describe('with 50 routers, half of them silent', () => {
  let silent;
  let simulator;
  const withStatus = (status) => storage.list(routers).filter(({ lastStatus }) => lastStatus === status);

  async function saveFleet(silentStatus) {
    silent = await rawServer(() => undefined);
    simulator = await simulate();
    for (let index = 0; index < 25; index++) {
      await save(simulator, 'http', { id: `up-${index}` });
      const { host, port } = silent.endpoint;
      await saveRouter(
        storage,
        sampleRouter({ id: `silent-${index}`, host, port, lastStatus: silentStatus }),
        '',
      );
    }
  }

  test('those that were silent last time do not hold up the others', async () => {
    await saveFleet('offline');
    void watch.start();
    await until(() => withStatus('online').length === 25);
    expect(silent.connections).toBeLessThanOrEqual(4);
  });

  test('a tap drops the waiting probes, hangs up on the running ones and marks nobody offline', async () => {
    await saveFleet('unknown');
    const round = watch.start();
    await until(() => silent.connections >= 4);
    watch.stop();
    const [dialled, offline] = [phoneNetwork.dialled.length, withStatus('offline').length];

    const tapped = clientFor(endpointOf(saved('up-0')), undefined, simulator.login);
    expect(await resource.only(tapped.run)).toHaveProperty('version');
    await round;
    await until(() => silent.sockets.every(({ destroyed }) => destroyed));
    expect(phoneNetwork.dialled.slice(dialled)).toEqual([`127.0.0.1:${simulator.ports.http}`]);
    expect(withStatus('offline')).toHaveLength(offline);
  });
});
