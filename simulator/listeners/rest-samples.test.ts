import { http } from '@test/support/plain-clients';
import { simulate } from '@test/support/simulators';
import { until } from '@test/support/until';
import { writeLog } from '../core/log';
import {
  ACTIVE,
  BINDINGS,
  COOKIES,
  HOSTS,
  LOG,
  PROFILES,
  SCHEDULER,
  SCRIPTS,
  SERVER_PROFILES,
  SERVERS,
  USERS,
} from '../core/paths';
import { toWall } from '../core/time';
import { putOnline } from '../sites/online';
import fixture from '../testing/routeros-samples.json';

const samples = fixture.samples.filter(({ transport }) => transport === 'rest');
const bodyOf = (id) => samples.find((sample) => sample.id === id).response.body;
const pick = (row, fields) => Object.fromEntries(fields.split(' ').map((field) => [field, row[field]]));
const voucher = {
  '.id': '*2',
  name: 'A482913',
  password: 'A482913',
  profile: '1h',
  'limit-uptime': '1h',
  comment: 'vc:b1',
};
const READ_ONLY = ['read', 'api', 'rest-api'];
const COUNTERS = ['bytes-in', 'bytes-out', 'packets-in', 'packets-out'];

const plan = (router) =>
  router.add(PROFILES, {
    name: '1h',
    'rate-limit': '512k/2M',
    'session-timeout': '01:00:00',
    'shared-users': 'unlimited',
  });

function vouchers(router) {
  plan(router);
  router.add(USERS, voucher);
  router.add(USERS, bodyOf('user-list')[2]);
  router.machine.table(USERS).nextId = 0x11;
}

function added(router) {
  vouchers(router);
  router.execute({
    menu: USERS,
    verb: 'add',
    args: samples.find(({ id }) => id === 'user-add').request.body,
  });
}

function orphan(router) {
  router.add(PROFILES, { '.id': '*4', name: 'gone' });
  router.add(USERS, { '.id': '*10', name: 'orphan', password: 'orphan', profile: 'gone' });
}

function online(router) {
  vouchers(router);
  router.machine.table(HOSTS).nextId = 7;
  router.machine.table(COOKIES).nextId = 3;
  const device = { mac: '02:00:00:00:00:17', address: '10.5.50.23' };
  putOnline(router, 'A482913', { ...device, seconds: 0, upload: 1048576, download: 20971520 });
  router.clock.advance('12m30s');
}

function logged(router, rows, times) {
  router.machine.table(LOG).clear();
  router.machine.table(LOG).nextId = parseInt(rows[0]['.id'].slice(1), 16);
  rows.forEach((row, index) =>
    writeLog(router.machine, row.topics, row.message, toWall(times?.[index] ?? row.time)),
  );
}

const board = (router, sample) =>
  router.set(
    '/system/resource',
    '',
    pick(
      sample,
      'architecture-name board-name cpu cpu-count cpu-frequency total-hdd-space total-memory write-sect-since-reboot write-sect-total',
    ),
  );
const MOVING = ['build-time', 'cpu-load', 'free-hdd-space', 'free-memory', 'uptime'];

// The state that each sample assumes. `varies` lists fields that must be there but whose values move.
const GIVEN = {
  resource: { setUp: (router) => board(router, bodyOf('resource')), varies: MOVING },
  'resource-as-array': { setUp: (router) => board(router, bodyOf('resource-as-array')[0]), varies: MOVING },
  identity: { options: { identity: 'cafe-gateway' } },
  clock: { options: { now: '2026-09-18 10:06:20', gmtOffset: 0 } },
  interfaces: {
    setUp(router) {
      router.set('/interface', 'ether1', { running: 'false' });
      router.remove('/interface', 'ether2');
      router.add('/interface', { name: 'ether2', type: 'ether' });
    },
  },
  'traffic-once': { varies: ['rx-bits-per-second', 'tx-bits-per-second'] },
  'user-all-fields': {
    setUp(router) {
      const fields =
        'name password address email mac-address routes limit-uptime limit-bytes-in limit-bytes-out limit-bytes-total';
      router.execute({
        menu: USERS,
        verb: 'add',
        args: { ...pick(bodyOf('user-all-fields'), fields), server: 'all' },
      });
    },
  },
  'user-list': {
    setUp(router) {
      vouchers(router);
      router.add(PROFILES, { name: '1day' });
      router.add(USERS, bodyOf('user-list')[3]);
      orphan(router);
      router.remove(PROFILES, 'gone');
    },
  },
  'user-masked-password': { options: { policies: READ_ONLY }, setUp: vouchers },
  'user-add': { setUp: vouchers },
  'user-add-duplicate': { setUp: added },
  'user-patch': { setUp: added },
  'patch-without-write': { options: { policies: READ_ONLY }, setUp: added },
  'set-many': {
    setUp: vouchers,
    check: (router) => expect(router.rows(USERS, { disabled: 'true' })).toHaveLength(2),
  },
  'remove-many': {
    setUp: vouchers,
    check: (router) => expect(router.rows(USERS, { profile: '1h' })).toEqual([]),
  },
  delete: { setUp: added, check: (router) => expect(router.find(USERS, 't100')).toBeUndefined() },
  'count-by-profile': { setUp: vouchers },
  'query-or': { setUp: added },
  'profile-list': { setUp: plan },
  'profile-duplicate': { setUp: plan },
  'profile-delete-in-use': { setUp: orphan },
  'active-list': { setUp: online, varies: ['idle-time', 'packets-in', 'packets-out'] },
  'host-list': { setUp: online, varies: ['uptime', ...COUNTERS] },
  'cookie-list': { setUp: online, check: (router) => expect(router.rows(ACTIVE)).toHaveLength(1) },
  'ip-binding': {
    setUp: (router) =>
      router.add(BINDINGS, {
        ...pick(bodyOf('ip-binding'), 'address comment mac-address to-address'),
        type: 'regular',
      }),
  },
  'server-list': {
    setUp(router) {
      router.remove(SERVERS, 'hotspot1');
      router.add('/interface', { name: 'ether4' });
      router.add(SERVERS, {
        '.id': '*5',
        name: 'hotspot1',
        interface: 'ether4',
        'addresses-per-mac': 'unlimited',
      });
    },
  },
  'server-profile': {
    setUp: (router) =>
      router.add(
        SERVER_PROFILES,
        pick(bodyOf('server-profile'), 'name hotspot-address login-by ssl-certificate'),
      ),
  },
  log: { setUp: (router) => logged(router, bodyOf('log')) },
  'log-short-times': {
    options: { now: '2026-09-18 02:00:00' },
    setUp: (router) =>
      logged(router, bodyOf('log-short-times'), [
        '1970-01-02 02:00:09',
        '2026-09-15 09:54:33',
        '2026-09-18 01:01:58',
      ]),
  },
  'log-write-error': {
    check: (router) =>
      expect(router.rows(LOG).at(-1)).toMatchObject({ topics: 'script,error', message: 'test alert' }),
  },
  unauthorized: { options: { policies: ['read', 'api'] } },
  'no-api-policy': { options: { policies: ['read', 'rest-api'] } },
  'no-write-policy': { options: { policies: READ_ONLY }, setUp: vouchers },
  'hotspot-captures-port': { options: { front: 'login-302' } },
  'execute-as-string': { options: { quirks: { outputEndsWithLineBreak: true } } },
  'execute-error-is-200': { options: { policies: READ_ONLY } },
  'script-list': {
    setUp: (router) =>
      router.execute(
        { menu: SCRIPTS, verb: 'add', args: pick(bodyOf('script-list')[0], 'name comment policy source') },
        'app',
      ),
  },
  'scheduler-list': {
    setUp(router) {
      router.machine.table(SCHEDULER).nextId = 0;
      const args = pick(
        bodyOf('scheduler-list')[0],
        'name comment disabled interval on-event start-date start-time',
      );
      router.execute({ menu: SCHEDULER, verb: 'add', args }, 'app');
    },
  },
  'scheduler-blocked': { options: { deviceMode: 'home' } },
};

function loosened(body, varies = []) {
  if (Array.isArray(body)) return body.map((row) => loosened(row, varies));
  return body && { ...body, ...Object.fromEntries(varies.map((field) => [field, expect.any(String)])) };
}

afterEach(() => jest.useRealTimers());

test.each(samples.filter(({ id }) => id !== 'traffic-without-once'))(
  'replays $id',
  async ({ id, version, request, response }) => {
    const { options = {}, setUp, varies, check } = GIVEN[id] ?? {};
    const simulator = await simulate({
      ...options,
      site: 'empty',
      tls: 'ec',
      version: version === '7.x' ? undefined : version.replace('+', ''),
      accounts: [{ name: 'app', password: 'sample', policies: options.policies }],
    });
    const port = simulator.ports.https;
    // Logs in first, so that the login's own log lines come before the sample's state.
    await http(simulator, 'GET /rest/system/identity', { port });
    setUp?.(simulator.router);

    const reply = await http(simulator, `${request.method} ${request.path}`, {
      port,
      body: request.body,
      headers: { Host: '192.168.88.1' },
    });

    expect({ status: reply.status, body: reply.json }).toEqual({
      status: response.status,
      body: loosened(response.body, varies),
    });
    for (const [name, value] of Object.entries(response.headers ?? {}))
      expect(reply.headers[name.toLowerCase()]).toBe(value);
    check?.(simulator.router);
  },
);

test('replays traffic-without-once, which also fails the request queued behind it', async () => {
  const { request, response } = samples.find(({ id }) => id === 'traffic-without-once');
  const simulator = await simulate();
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'performance', 'queueMicrotask'] });
  const endless = http(simulator, `POST ${request.path}`, { body: request.body });
  await until(() => simulator.traffic.httpRequests.length === 1);
  const queued = http(simulator, 'GET /rest/log');
  await until(() => simulator.traffic.httpRequests.length === 2);
  jest.advanceTimersByTime(60_000);

  for (const reply of await Promise.all([endless, queued]))
    expect(reply).toMatchObject({ status: 400, json: response.body });
  expect((await http(simulator, 'GET /rest/log')).status).toBe(200);
});
