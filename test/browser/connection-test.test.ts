import { startBrowserApp } from '@test/support/browser';
import { fillRouterForm, press } from '@test/support/journeys';
import { simulate } from '@test/support/simulators';

let app;
beforeAll(async () => void (app = await startBrowserApp()));
afterAll(() => app.close());

test.each(['https', 'apiTls'])('over %s a key is approved once, and no other gets the login', async (via) => {
  const simulator = await simulate({ tls: true });
  const { page, errors } = await app.open();
  await fillRouterForm(page, simulator, { via });
  await press(page, 'Test connection');
  await press(page, 'Trust');
  await page.getByText('Connected', { exact: true }).waitFor();

  for (const [kind, message] of [
    ['changed-key', "The router's certificate has changed"],
    ['none', 'The router has no certificate'],
  ]) {
    await simulator.setCertificate(kind);
    simulator.traffic.received.length = 0;
    await press(page, 'Test connection');
    await page.getByText(message).waitFor();
    expect(String(Buffer.concat(simulator.traffic.received))).not.toMatch(/Authorization|\/login/);
  }
  expect(errors).toEqual([]);
});
