import { SAMPLE_LOGIN } from '@simulator/core';
import { startSimulator } from '@simulator/listeners';
import { startBrowserApp } from '@test/support/browser';
import { addAndOpenRouter, fill, openTab, press } from '@test/support/journeys';

let app, simulator;
beforeAll(
  async () =>
    void ([app, simulator] = await Promise.all([startBrowserApp(), startSimulator({ site: 'demo' })])),
);
afterAll(() => Promise.all([app.close(), simulator.close()]));

test('counter mode holds against Back and a reload, which a password manager can get past', async () => {
  const { page, errors } = await app.open({ viewport: { width: 1280, height: 800 } });
  const shown = (text) => page.getByText(text).filter({ visible: true });
  await addAndOpenRouter(page, simulator, { name: 'Harbour Café', via: 'http' });
  for (const tab of ['Users', 'More']) await openTab(page, tab);
  await press(page, 'Counter mode');
  await fill(page, { 'On duty': 'Sari', "Owner's PIN": '2580', 'Repeat the PIN': '2580' });
  await press(page, 'Start counter mode');
  await shown('Leave counter mode').waitFor();
  const counter = page.url();
  for (let back = 0; back < 2; back++) {
    await page.goBack();
    await shown(/^(Leave counter mode|Open the counter)$/).waitFor();
    expect([await page.getByRole('tab').count(), await page.getByText('Takings').count()]).toEqual([0, 0]);
  }

  await page.goto(counter.replace(/counter$/, 'users'));
  const form = page.locator('form');
  expect(await form.locator('[autocomplete=username]').inputValue()).toBe(
    `${SAMPLE_LOGIN.username}@127.0.0.1`,
  );
  const password = form.locator('[type=password][autocomplete=current-password]');
  await password.fill('mistyped');
  await press(page, 'Connect');
  await press(page, 'Sell');
  await press(page, 'Enter the password again');
  await password.fill(SAMPLE_LOGIN.password);
  await password.press('Enter');
  await shown('Leave counter mode').waitFor();
  await press(page, 'Sell');
  await page.getByRole('button', { name: /^Sell 1-Day/ }).waitFor();
  expect(errors).toEqual([]);
});
