import { USERS } from '@simulator/core/paths';
import { phoneWith, putRouter, savedRouter } from '@test/support/backups';
import { simulate } from '@test/support/simulators';
import { loggedChanges } from '@/hotspot/backup/change-log';
import { users } from '@/routeros/menus/users';
import { Lock } from '../lock/lock';
import { savedHandle } from './saved-handle';

test('a change to a user is logged by name, also after a reconnect', async () => {
  const { router, ports, login } = await simulate({ site: 'empty' });
  router.add(USERS, { name: 'amina' });
  const saved = savedRouter({ port: ports.http, username: login.username });
  const storage = await phoneWith([putRouter(saved)]);
  const { run, hold, reconnect } = savedHandle(saved, login.password, new Lock('open'), storage);
  const release = hold();

  const [{ id }] = await users.list(run);
  await reconnect();
  await users.remove(run, id);
  release();
  expect(await loggedChanges(storage, saved.id)).toMatchObject([{ verb: 'remove', names: ['amina'] }]);
});
