import { PROFILES } from '@simulator/core/paths';
import { secureStore } from '@test/device/expo-secure-store';
import { fill, launchApp, navigate, openRouter, press, screen, see, seeNo } from '@test/support/app';
import { addDayPlan, SHOP_PLAN } from '@test/support/selling';
import { onLoginScript } from '@/hotspot/scripts/on-login';

const prepare = ({ router }) => addDayPlan(router);

test('a price that changes after publishing leads to publishing again', async () => {
  const { router, routerId } = await openRouter('login-page', { prepare });
  await see('5,000');
  await press('Publish');
  await see('Customers see this page');

  router.set(PROFILES, 'Day', { 'on-login': onLoginScript({ ...SHOP_PLAN, price: 7_000_000 }) });
  await navigate(`/router/${routerId}/profiles`);
  await press('Refresh');
  await press('Publish again');
  await see('7,000');
  await press('Publish');
  await see('Customers see this page');
  expect(router.rows('/file').filter(({ contents }) => contents?.includes('7,000'))).toHaveLength(1);
  await press('Bring back the old page');
  await see('Customers do not see this page yet');
  await seeNo('Bring back the old page');
});

describe('an account that may not write files', () => {
  const PASSWORD = "Administrator's password";
  const accounts = [
    { name: 'app', password: 'app-pw', policies: ['read', 'write', 'api', 'rest-api'] },
    { name: 'admin', password: 'boss-Pw-5521' },
  ];

  test.each(['http', 'api'])(
    "publishes over %s with an administrator's login, which is not kept",
    async (via) => {
      const { router } = await openRouter('login-page', { via, prepare, accounts });
      const groups = router.rows('/user/group');
      await see('5,000');
      await press('Publish');
      await see('An administrator is needed');
      await press('Close');
      await see(/Give its group the write and ftp policies/);

      await press('Publish');
      await press('Continue');
      await see('Wrong username or password');
      await fill({ [PASSWORD]: 'boss-Pw-5521' });
      await press('Continue');
      await see('Customers see this page');
      await press('Bring back the old page');
      await see('Customers do not see this page yet');
      expect(JSON.stringify([...secureStore.items])).not.toContain('boss-Pw');
      expect(router.rows('/user/group')).toEqual(groups);
      expect(router.journal.logins.filter(({ ok }) => !ok)).toHaveLength(1);
    },
  );

  test('is asked only once if its group was made for the app', async () => {
    const { router, routerId } = await openRouter('login-page', { via: 'api', prepare, accounts });
    router.add('/user/group', { name: 'hotspot-monitor', policy: 'read,write,api' });
    router.set('/user', 'app', { group: 'hotspot-monitor' });
    await see('5,000');
    await press('Publish');
    await fill({ [PASSWORD]: 'boss-Pw-5521' });
    await press('Continue');
    await see('Customers see this page');

    await screen.unmount();
    await launchApp(`/router/${routerId}/login-page`);
    await press('Bring back the old page');
    expect(await see('Customers do not see this page yet')).toBeOnTheScreen();
  });
});
