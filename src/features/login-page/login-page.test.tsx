import { PROFILES } from '@simulator/core/paths';
import { navigate, openRouter, press, see, seeNo } from '@test/support/app';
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

test('an account that may not write files is told which right it lacks', async () => {
  await openRouter('login-page', { prepare, policies: ['read', 'write', 'api', 'rest-api'] });
  await see('5,000');
  await press('Publish');
  expect(await see(/Give its group the write and ftp policies/)).toBeOnTheScreen();
});
