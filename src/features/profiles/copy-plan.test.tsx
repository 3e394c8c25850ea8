import { fireEvent } from '@testing-library/react-native';
import { PROFILES } from '@simulator/core/paths';
import { put } from '@/storage/table';
import { routers } from '@/storage/tables/routers';
import {
  openRouter,
  press,
  saveRouterFor,
  screen,
  see,
  simulate,
  storedData,
  waitFor,
} from '@test/support/app';
import { addMikhmonPlan } from '@test/support/plans';

test('each router says what stands in the way of a copy, and a taken name is replaced with consent', async () => {
  const [offline, unknown, taken] = await Promise.all([1, 2, 3].map(() => simulate({ site: 'empty' })));
  offline.faults.linkDown();
  addMikhmonPlan(taken.router);
  await openRouter('profiles', {
    site: 'empty',
    async prepare({ router }) {
      addMikhmonPlan(router, 'Day', ',ntfc,5000,1d,0,,Disable,');
      await saveRouterFor(offline, { name: 'Market' });
      const routerId = await saveRouterFor(unknown, { name: 'Roof' });
      await saveRouterFor(taken, { name: 'Station' });
      const storage = await storedData();
      const restored = { ...storage.get(routers, { routerId }), passwordRef: 'password.none' };
      await storage.save([put(routers, { routerId }, restored)]);
    },
  });
  await press(/^Day/);
  await press('Copy to other routers');
  for (const said of ['Router offline', /does not have its password/, /a different profile with this name/]) {
    const next = () => screen.getAllByRole('button', { name: 'Copy' })[0];
    await waitFor(() => expect(next()).toBeEnabled());
    await fireEvent.press(next());
    await see(said);
  }
  await press('Replace');
  await see(/Mikhmon.*Station|Station.*Mikhmon/);
  expect(taken.router.journal.writes).toEqual([]);
  await press('Replace and save');
  await see('Copied');
  expect(taken.router.rows(PROFILES, { name: 'Day' })[0]['on-login']).toContain(',ntfc,5000,1d,');
  expect(unknown.router.journal.requests).toEqual([]);
});
