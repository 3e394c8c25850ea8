import { sampleRouter } from '@test/support/sample-records';
import { simulate } from '@test/support/simulators';
import { until } from '@test/support/until';
import { addUsers } from '@/hotspot/users/add-users';
import { resource } from '@/routeros/menus/resource';
import { Lock } from '../lock/lock';
import { USERS_KEY } from '../user-table';
import { savedHandle, visitRouter } from './saved-handle';

async function saved(phase) {
  const simulator = await simulate({ site: 'empty' });
  const { host, ports, login } = simulator;
  const router = sampleRouter({
    host,
    port: ports.api,
    protocol: 'api',
    useHttps: false,
    username: login.username,
  });
  return { journal: simulator.router.journal, access: [router, login.password, new Lock(phase)] };
}

test("a visit shares the open router's login and feeds its table, and leaving ends only the visit", async () => {
  const { journal, access } = await saved('open');
  const handle = savedHandle(...access);
  const release = handle.hold();
  await handle.queries.fetchQuery({ queryKey: USERS_KEY, queryFn: () => handle.userTable.read(handle.run) });

  const visit = visitRouter(...access);
  await addUsers(visit.run, [{ name: 'restored' }]);
  visit.close();
  await until(() => handle.queries.getQueryData(USERS_KEY).length > 0);
  expect(handle.queries.getQueryData(USERS_KEY)).toMatchObject([{ name: 'restored' }]);
  await expect(resource.only(visit.run)).rejects.toThrow('cancelled');
  await resource.only(handle.run);
  expect(journal.logins).toHaveLength(1);

  release();
  await expect(resource.only(handle.run)).rejects.toThrow('cancelled');
  expect(savedHandle(...access)).not.toBe(handle);
});

test('a visit sends nothing while the app is locked', async () => {
  const { journal, access } = await saved('locked');
  const visit = visitRouter(...access);
  const reading = resource.only(visit.run);
  await new Promise((resolve) => setTimeout(resolve, 100));
  expect(journal.logins).toEqual([]);
  access[2].open();
  expect(await reading).toHaveProperty('version');
  visit.close();
});
