import { connect, TRANSPORTS } from '@test/support/simulators';
import { readDeviceMode } from './device-mode';
import { users } from './users';

test.each(TRANSPORTS)('a record that has none of the wanted fields is read over %s', async (protocol) => {
  const { run } = await connect(protocol, { version: '7.9', quirks: { oldDeviceMode: 'some-features' } });
  expect(await readDeviceMode(run)).toEqual({ hotspot: true, scheduler: true, flagged: false });
});

test("a login page's 404 does not pass for a row that is gone", async () => {
  const { run, router, simulator } = await connect('rest');
  const id = router.add(users.path, { name: 'k7m3p2' });
  simulator.faults.add({ kind: 'login-page', status: 404, match: { verb: 'remove' } });
  await users.remove(run, id);
  expect(router.find(users.path, 'k7m3p2')).toBeUndefined();
});
