import { startBrowserApp } from '@test/support/browser';
import { addAndOpenRouter, fill, press } from '@test/support/journeys';
import { routerWithPlan, salesOf } from '@test/support/plans';
import { simulate } from '@test/support/simulators';

let app;
beforeAll(async () => {
  app = await startBrowserApp();
});
afterAll(() => app.close());

test('a misread code is found to have expired, is renewed, and works again', async () => {
  const router = routerWithPlan({ terms: { validity: 3600 } });
  router.customers.login('k7m3p2');
  router.clock.advance('62m');
  const { page, errors } = await app.open();
  await addAndOpenRouter(page, await simulate({ router }));
  await press(page, 'Check a code');
  await fill(page, { Code: 'K7M 3PZ' });
  await page.getByText('This code has expired.').waitFor();

  await press(page, 'Renew');
  await page.getByText(/counts in the takings now/).waitFor();
  await press(page, 'Renew');
  await page.getByText('This code is fine.').waitFor();
  expect(router.customers.login('k7m3p2').ok).toBe(true);
  expect(salesOf(router)).toHaveLength(2);
  expect(errors).toEqual([]);
});
