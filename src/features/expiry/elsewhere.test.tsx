import { PROFILES } from '@simulator/core/paths';
import { fill, openRouter, press, screen, see, toggle, waitFor } from '@test/support/app';
import { addVoucher, DAY_PLAN, salesOf } from '@test/support/plans';
import { fireEvent } from '@testing-library/react-native';
import { onLoginScript } from '@/hotspot/scripts/on-login';
import { seal } from '@/hotspot/scripts/seal';

function withPlan(router, onLogin = onLoginScript(DAY_PLAN)) {
  router.add(PROFILES, { name: 'Day', 'on-login': onLogin });
  addVoucher(router, 'k7m3p2');
}

test.each(['sales', 'check', 'sell'])('a clock of 1970 is named in %s', async (route) => {
  const prepare = ({ router }) => {
    withPlan(router);
    router.reboot({ clock: '1970' });
  };
  await openRouter(route, { site: 'empty', prepare });
  if (route === 'check') {
    await fill({ Code: 'k7m3p2' });
    await fireEvent(screen.getByLabelText('Code'), 'submitEditing');
  }
  await see("The router's clock is wrong");
  await press('Check the clock');
  expect(await see('Is expiry working?')).toBeOnTheScreen();
});

test("an earlier version's plan leads from Profiles to the update", async () => {
  const older = seal(onLoginScript(DAY_PLAN).replace(/;:local Seal.*/, ''), 1);
  await openRouter('profiles', { site: 'empty', prepare: ({ router }) => withPlan(router, older) });
  expect(await see("The router's scripts can be updated")).toBeOnTheScreen();
});

test.each([
  [false, '5000'],
  [true, '8000'],
])('a new price reaches stock only when that is switched on (%s)', async (chosen, booked) => {
  const { router } = await openRouter('profiles', {
    site: 'empty',
    prepare: (site) => withPlan(site.router),
  });
  await press(/^Day/);
  await fill({ 'Selling price': '8000' });
  if (chosen) await toggle('Also change unsold cards');
  await press('Save');
  await waitFor(() => expect(router.find(PROFILES, 'Day')['on-login']).toContain(',8000,'));
  router.customers.login('k7m3p2');
  expect(salesOf(router)).toEqual([expect.stringContaining(`-|-${booked}-|-`)]);
});
