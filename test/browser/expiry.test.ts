import { USERS } from '@simulator/core/paths';
import { startBrowserApp } from '@test/support/browser';
import { addAndOpenRouter, openTab, press } from '@test/support/journeys';
import { addMikhmonPlan, addVoucher } from '@test/support/plans';
import { simulate } from '@test/support/simulators';

let app;
beforeAll(async () => {
  app = await startBrowserApp();
});
afterAll(() => app.close());

test('a router whose vouchers outlive their validity is repaired', async () => {
  const simulator = await simulate({ site: 'empty' });
  addMikhmonPlan(simulator.router);
  addVoucher(simulator.router, 'late', { comment: '2025-11-13 09:00:00' });
  const { page, errors } = await app.open();
  await addAndOpenRouter(page, simulator);
  await openTab(page, 'More');
  await page.getByRole('button', { name: /^Is expiry working/ }).click();

  await page.getByText('1 expired voucher can still log in').waitFor();
  await press(page, 'Repair');
  await page.getByText('1 voucher will be cut off').waitFor();
  await press(page, 'Repair now');
  await page.getByText('No fault found').waitFor();
  expect(simulator.router.find(USERS, 'late')['limit-uptime']).toBe('1s');
  expect(errors).toEqual([]);
});
