import { OTHER_QUIRKS } from '@simulator/core';
import { memoryDatabase } from '@/platform/database/memory';
import { sessions } from '@/routeros/menus/sessions';
import { users } from '@/routeros/menus/users';
import { Storage } from '@/storage/storage';
import { watches } from '@/storage/tables/watches';
import { connect, TRANSPORTS } from '@test/support/simulators';
import { reboot } from '../monitor/reboot';
import { disconnect } from '../sessions/disconnect';
import { ALERT_TOPICS } from './alert-topics';
import { noteRebootOrder, setWatch } from './watch-state';
import { Watcher } from './watcher';

/** Watch is on and has had its first look. `poll` gives the alerts of one poll, entries by their text. */
async function watching(protocol, topics, options = {}) {
  const site = await connect(protocol, options);
  const storage = await Storage.open(memoryDatabase());
  await setWatch(storage, 'r', true);
  const raised = [];
  const launch = () => new Watcher(storage, { id: 'r', username: 'admin' }, (alert) => raised.push(alert));
  let watcher = launch();
  const poll = async () => {
    await watcher.poll(site.run, topics).catch((error) => expect(error.failure.kind).toBe('offline'));
    return raised.splice(0).map(({ kind, text, count }) => text ?? (count ? `${count} more` : kind));
  };
  const first = await poll();
  return { ...site, storage, poll, first, relaunch: () => void (watcher = launch()) };
}

const errors = (router, count) => {
  for (let number = 1; number <= count; number++) router.log('script,error', `fault ${number}`);
};

describe.each([
  ['over REST', 'rest', {}],
  ['over the binary API, with every quirk the other way', 'api', { quirks: OTHER_QUIRKS }],
  ['on a minimal server', 'rest', { bare: true }],
])('%s', (_, protocol, options) => {
  test('the backlog raises nothing, and a new entry of a chosen topic raises one alert', async () => {
    const { router, poll, first } = await watching(protocol, ['error'], options);
    expect(first).toEqual([]);
    router.log('dhcp,warning', 'pool is nearly empty');
    router.log('system,error,critical', 'disk is full');
    expect(await poll()).toEqual(['disk is full']);
    expect(await poll()).toEqual([]);
  });

  test('a poll raises at most five alerts, with the older entries as one', async () => {
    const { router, poll } = await watching(protocol, ['error'], options);
    errors(router, 5);
    expect(await poll()).toHaveLength(5);
    errors(router, 40);
    expect(await poll()).toEqual(['36 more', 'fault 37', 'fault 38', 'fault 39', 'fault 40']);
  });

  test('a log that wrapped past the last entry seen loses none that it still holds', async () => {
    const { router, poll } = await watching(protocol, ['error'], options);
    for (let line = 0; line < 1200; line++)
      router.log(line === 600 ? 'script,error' : 'dhcp,info', `line ${line}`);
    expect(await poll()).toEqual(['line 600']);
  });

  test.each([0, 3, 30])('a power cut alerts once, as do the %i errors after it', async (count) => {
    const { router, poll } = await watching(protocol, ['error', 'restart'], options);
    router.powerCut();
    errors(router, count);
    const alerts = [...(await poll()), ...(await poll())];
    expect(alerts.slice(0, 2)).toEqual([
      'restart',
      count > 4 ? '27 more' : expect.stringMatching(/without proper/),
    ]);
    expect(alerts).toHaveLength(1 + Math.min(count + 1, 5));
  });
});

describe.each(TRANSPORTS)('over %s', (protocol) => {
  test('a poll of a full log reads only what is new', async () => {
    const { router, simulator, poll } = await watching(protocol, ['error']);
    for (let line = 0; line < 1100; line++) router.log('dhcp,info', `line ${line}`);
    await poll();
    simulator.traffic.clear();
    errors(router, 1);
    expect(await poll()).toEqual(['fault 1']);
    expect(simulator.traffic.bytesOut).toBeLessThan(1500);
  });

  test.each(['6.49', '7.9', '7.24'])("on %s the app's own activity raises nothing", async (version) => {
    const via = version === '6.49' ? 'api' : protocol;
    const { run, router, simulator, poll } = await watching(via, ALERT_TOPICS, { version });
    await users.remove(run, await users.add(run, { name: 'k7m3p2' }));
    await run({ menu: '', verb: 'execute', args: { script: '/ip hotspot user add name=k7m3p3' } });
    await disconnect(run, (await sessions.list(run))[0]);
    simulator.faults.dropConnections();
    router.log('system,error,critical', 'login failure for user admin from 127.0.0.1 via api');
    errors(router, 1);
    expect([...(await poll()), ...(await poll())]).toEqual(['fault 1']);
  });

  test('a reboot ordered in the app raises nothing, but the next one does', async () => {
    const { run, router, simulator, storage, poll } = await watching(protocol, ALERT_TOPICS);
    await reboot(run);
    await noteRebootOrder(storage, 'r');
    simulator.faults.linkDown();
    for (let miss = 0; miss < 4; miss++) expect(await poll()).toEqual([]);
    simulator.faults.linkUp();
    expect(await poll()).toEqual([]);
    router.clock.advance(90);
    router.reboot();
    expect([...(await poll()), ...(await poll())]).toEqual(['restart', 'router rebooted']);
  });

  test('going offline alerts once, at the third missed poll', async () => {
    const { simulator, poll } = await watching(protocol, ['offline']);
    for (let outage = 0; outage < 2; outage++) {
      simulator.faults.linkDown();
      expect([await poll(), await poll(), await poll(), await poll()]).toEqual([[], [], ['offline'], []]);
      simulator.faults.linkUp();
      expect(await poll()).toEqual([]);
    }
  });
});

test('failed hotspot logins alert by their text, without the code', async () => {
  const { router, poll } = await watching('rest', ['login-failed']);
  router.customers.login({ name: 'B305518', password: 'wrong', address: '10.5.50.9' });
  router.customers.login('staff');
  expect(await poll()).toEqual(['(10.5.50.9): login failed: invalid username or password']);
});

test("someone else's guess at the app's account does alert", async () => {
  const { router, poll } = await watching('rest', ['error']);
  router.log('system,error,critical', 'login failure for user admin from 203.0.113.7 via api');
  expect(await poll()).toEqual(['login failure for user ••• from 203.0.113.7 via api']);
});

test('after a relaunch Watch goes on from the stored place, which holds no text', async () => {
  const { router, storage, poll, relaunch } = await watching('rest', ['error']);
  router.log('script,error', 'B305518 has no plan');
  await poll();
  expect(JSON.stringify(storage.list(watches))).not.toContain('B305518');
  errors(router, 1);
  relaunch();
  expect(await poll()).toEqual(['fault 1']);
});

test('what was logged while Watch was off raises nothing', async () => {
  const { router, storage, poll, relaunch } = await watching('rest', ['error']);
  await setWatch(storage, 'r', false);
  errors(router, 1);
  expect(await poll()).toEqual([]);
  await setWatch(storage, 'r', true);
  relaunch();
  expect(await poll()).toEqual([]);
});

test('a failed save repeats no alert', async () => {
  const { router, storage, poll } = await watching('rest', ['error']);
  jest.spyOn(storage, 'save').mockRejectedValue(new Error('full'));
  errors(router, 1);
  expect([await poll(), await poll()]).toEqual([['fault 1'], []]);
});

test('midnight, which rewrites short times, repeats no alert', async () => {
  const { router, poll } = await watching('rest', ['error'], { version: '7.9', now: '2027-01-07 23:59:00' });
  router.clock.advance(120);
  expect(await poll()).toEqual([]);
});
