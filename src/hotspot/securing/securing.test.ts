import { OTHER_QUIRKS } from '@simulator/core';
import { secureStore } from '@test/device/expo-secure-store';
import { closedPort } from '@test/support/loopback-servers';
import { saveRouterFor, storedData } from '@test/support/saved-data';
import { simulate } from '@test/support/simulators';
import { endpointOf } from '@/connection/handles/endpoint-of';
import { createClient } from '@/routeros/client';
import { readPolicies } from '@/routeros/menus/access';
import { readPassword } from '@/storage/passwords';
import { saveRouter } from '@/storage/saved-routers';
import { routers } from '@/storage/tables/routers';
import { loggedIn, savedRouter } from './device';
import { moveToOwnAccount } from './own-account';
import { grantRights } from './rights';
import { planSecuring, secureConnection } from './secure-connection';
import { undoSecuring } from './undo-securing';

const DONE = { kind: 'done' };
const RIGHTS = ['read', 'write', 'sensitive', 'reboot', 'ftp', 'test', 'api'];
const ROUTERS = [
  ['http', '7.24'],
  ['api', '7.24'],
  ['api', '6.49'],
];

async function deviceFor(simulator, fields) {
  const routerId = await saveRouterFor(simulator, fields);
  const open = (router, password) =>
    createClient(endpointOf(router), { username: router.username, password });
  const device = { storage: await storedData(), routerId, open };
  const saved = () => savedRouter(device);
  /** With what a relaunch would find. */
  async function asSaved(work) {
    const password = await readPassword(saved().passwordRef);
    return loggedIn(device, {}, { username: saved().username, password }, work);
  }
  return {
    device,
    saved,
    asSaved,
    plan: () => asSaved((run) => planSecuring(run, saved())),
    rights: () => asSaved((run) => readPolicies(run, saved().username)),
    secure: (port?) => secureConnection(device, simulator.login, port),
    undo: () => undoSecuring(device, simulator.login),
  };
}

async function site(via = 'api', options = {}) {
  const simulator = await simulate({ tls: 'factory', site: 'empty', ...options });
  const { router } = simulator;
  const setUp = () =>
    ['/user', '/user/group', '/certificate', '/ip/service'].map((menu) => router.rows(menu));
  return { simulator, router, setUp, ...(await deviceFor(simulator, { via })) };
}

describe.each(ROUTERS)('from %s on %s', (via, version) => {
  test.each([
    ['usual', {}],
    ['other', OTHER_QUIRKS],
  ])('a new router is secured, and put back, with the %s quirks', async (_, quirks) => {
    const { simulator, router, setUp, saved, plan, rights, secure, undo } = await site(via, {
      version,
      quirks,
    });
    router.set('/user/settings', '', { 'minimum-password-length': '24', 'minimum-categories': '4' });
    router.set('/ip/service', 'api-ssl', { disabled: 'yes' });
    const [before, first] = [setUp(), saved()];
    expect(await plan()).toEqual({
      steps: ['certificate', 'service', 'trust', 'account'],
      isAdministrator: true,
    });
    expect(setUp()).toEqual(before);

    expect(await secure()).toEqual(DONE);
    expect(saved()).toMatchObject({ port: simulator.ports.apiTls, protocol: 'api', useHttps: true });
    expect(await rights()).toEqual(version === '6.49' ? RIGHTS : [...RIGHTS, 'rest-api']);
    expect(await plan()).toEqual({ steps: [], isAdministrator: false });
    expect(JSON.stringify([...secureStore.items, saved()])).not.toContain(simulator.login.password);

    expect(await undo()).toEqual(DONE);
    expect(setUp()).toEqual(before);
    expect({ ...saved(), passwordRef: '' }).toEqual({ ...first, passwordRef: '' });
    expect(await rights()).toContain('policy');
  });

  test.each(['lost-request', 'lost-reply'])(
    'a %s at any step loses nothing, and it can be finished',
    async (kind) => {
      let nth = 1;
      for (; ; nth++) {
        const { simulator, router, saved, rights, secure } = await site(via, { version });
        const first = saved();
        const fault = simulator.faults.add({ kind, match: () => true, nth, times: Infinity });
        const outcome = await secure().catch(() => undefined);
        if (fault.struck === 0) break;
        simulator.faults.clear();
        expect([outcome, { ...saved(), securing: undefined }]).toEqual([undefined, first]);
        expect(await rights()).toContain('policy');

        expect(await secure()).toEqual(DONE);
        expect(await rights()).not.toContain('policy');
        const counts = ['/user', '/user/group', '/certificate'].map((menu) => router.rows(menu).length);
        expect(counts).toEqual([2, 4, 1]);
      }
      expect(nth).toBeGreaterThan(15);
    },
  );
});

test('an undoing that is cut off at any step leaves a working login, and can be finished', async () => {
  let nth = 1;
  for (; ; nth++) {
    const { simulator, setUp, rights, secure, undo } = await site();
    const before = setUp();
    await secure();
    const fault = simulator.faults.add({ kind: 'lost-reply', match: () => true, nth, times: Infinity });
    await undo().catch(() => undefined);
    if (fault.struck === 0) break;
    simulator.faults.clear();
    expect(await rights()).toContain('write');
    await undo();
    expect(setUp()).toEqual(before);
  }
  expect(nth).toBeGreaterThan(10);
});

test('the new password travels only under encryption', async () => {
  const { device, simulator, secure } = await site();
  const { open } = device;
  const inClear = [];
  device.open = (router, password) => {
    const client = open(router, password);
    const run = (command, options) => {
      if (!router.useHttps) inClear.push(password, command);
      return client.run(command, options);
    };
    return { ...client, run };
  };
  await secure();
  const password = await readPassword(savedRouter(device).passwordRef);
  expect(JSON.stringify(inClear)).toContain(simulator.login.password);
  expect(JSON.stringify(inClear)).not.toContain(password);
});

test('signing that outlasts its request, or a run that was cut off, is waited for and done once', async () => {
  const { simulator, router, secure } = await site('http', { quirks: { signReply: 'at-once' } });
  simulator.faults.add({ kind: 'lost-reply', match: { verb: 'sign' } });
  await expect(secure()).rejects.toThrow();
  expect(await secure()).toEqual(DONE);
  expect(router.journal.writes.filter(({ verb }) => verb === 'sign')).toHaveLength(1);
});

test("the owner's certificate is used and stays, and an encrypted connection only gets an account", async () => {
  const { simulator, router, plan, secure, undo } = await site('api', { tls: true });
  const rows = () => [router.rows('/certificate'), router.rows('/ip/service')];
  router.add('/ip/service', { name: 'api', port: '51234', dynamic: 'true' });
  const before = rows();
  expect(await plan()).toEqual({ steps: ['trust', 'account'], isAdministrator: true });
  expect([await secure(), rows(), await undo(), rows()]).toEqual([DONE, before, DONE, before]);

  const other = await deviceFor(simulator, { via: 'https' });
  expect((await other.plan()).steps).toEqual(['account']);
  await other.secure();
  expect(other.saved()).toMatchObject({ port: simulator.ports.https, protocol: 'rest' });
  expect(await other.rights()).not.toContain('policy');
});

test('a second device locks the first out neither by securing nor by undoing', async () => {
  const first = await site();
  await first.secure();
  const second = await deviceFor(first.simulator, { via: 'api' });
  await second.secure();
  expect(await first.rights()).toContain('write');
  expect(second.saved().username).not.toBe(first.saved().username);
  // Both share this process's secure store, so the first must know of the second's password.
  first.device.storage = await storedData();
  await first.undo();
  expect(await second.rights()).toContain('write');
});

test("a port that is closed, or shows another's key, gets no login and moves nothing", async () => {
  const { saved, secure } = await site();
  const { port, username } = saved();
  const stranger = await simulate({ tls: true });
  const closed = await closedPort();
  expect(await secure(closed)).toEqual({ kind: 'unreachable', port: closed });
  expect(await secure(stranger.ports.apiTls)).toEqual({ kind: 'other-key', port: stranger.ports.apiTls });
  expect(stranger.traffic.received).toEqual([]);
  expect(saved()).toMatchObject({ port, username, useHttps: false });
});

test('an account that may not make accounts changes nothing, and a wrong password is tried once', async () => {
  const { device, router, setUp, secure } = await site('api', { policies: RIGHTS });
  const before = setUp();
  expect([await secure(), setUp()]).toEqual([{ kind: 'not-administrator' }, before]);
  await expect(secureConnection(device, { username: 'admin', password: 'no' })).rejects.toThrow(
    'unauthorized',
  );
  expect(router.journal.logins.filter(({ ok }) => !ok)).toHaveLength(1);
});

test('a lost password is made anew for the same account, and a restored phone gets its own', async () => {
  const { device, simulator, router, saved, rights, secure } = await site();
  await secure();
  const { username } = saved();
  secureStore.items.clear();
  await moveToOwnAccount(device, simulator.login);
  expect([saved().username, await rights()]).toEqual([username, expect.arrayContaining(RIGHTS)]);

  await saveRouter(device.storage, routers.forBackup(saved()), 'unknown');
  await moveToOwnAccount(device, simulator.login);
  expect(router.rows('/user').map(({ name }) => name)).toEqual(['admin', username, saved().username]);
});

test.each([
  ['hotspot-monitor', ['read', 'api', 'ftp']],
  ['staff', ['read', 'api']],
])('of the missing rights, the group %s ends up with %j', async (group, expected) => {
  const { router, asSaved } = await site();
  router.add('/user/group', { name: group, policy: 'read,api' });
  router.add('/user', { name: 'app', group, password: 'x' });
  await asSaved((run) => grantRights(run, 'app', ['ftp', 'policy']));
  expect(await asSaved((run) => readPolicies(run, 'app'))).toEqual(expected);
});
