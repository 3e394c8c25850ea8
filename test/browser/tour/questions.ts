import { USERS } from '@simulator/core/paths';
import { fill, openTab, press } from '@test/support/journeys';
import { BUSY_SITE, pressFirst } from './steps';

/** What is asked once, and the fixes that another tool's plans and limits call for. */
export async function questions({ page, openSite, stop }) {
  const { router } = await openSite(BUSY_SITE);
  const card = {
    profile: '1-Hour',
    comment: 'vc-100-01.02.26-',
    'limit-uptime': '2h',
    'limit-bytes-out': '524288000',
  };
  for (const name of ['bare01', 'bare02']) router.add(USERS, { name, ...card });
  await openTab(page, 'Dashboard');
  await press(page, 'Sell');
  await stop('sell-undecided', 'Limits to choose');
  await pressFirst(page, /^Sell 1-Hour/);
  await pressFirst(page, /^2h online/);
  await stop('sell-ask-limits', /asked once/);
  await page.getByRole('dialog').getByRole('button', { name: 'Sell', exact: true }).click();
  await stop('sell-ask-password', 'Your cards have no password');
  await press(page, 'No password');
  await press(page, 'Sell another');
  await press(page, 'Voucher limits');
  await stop('sell-limits', 'Uptime limit');
  await press(page, 'Close');
  router.set(USERS, router.rows(USERS).at(-1).name, { disabled: 'true' });
  await pressFirst(page, /^1-Hour · /);
  await stop('ticket-ended', 'This code is disabled.');
  await press(page, 'Back');
  await press(page, 'Back');

  await press(page, 'Check a code');
  router.customers.login({ name: 'bare01', password: 'bare01' });
  await fill(page, { Code: 'bare01' });
  await stop('check-password', 'The last try had the wrong password.');
  const [{ name }] = router.rows(USERS, { uptime: '0s', profile: '1-Week' });
  router.customers.login(name);
  await fill(page, { Code: name });
  await press(page, 'Free from device');
  await stop('check-free', 'Take over the plan');
}
