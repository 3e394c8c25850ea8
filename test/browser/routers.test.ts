import { startBrowserApp } from '@test/support/browser';
import { addRouter, field, fill, press, routerCard } from '@test/support/journeys';
import { simulate } from '@test/support/simulators';

let app;
beforeAll(async () => {
  app = await startBrowserApp();
});
afterAll(() => app.close());

const everythingStored = (page) =>
  page.evaluate(async () => {
    const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open('hotspot-monitor'));
    const records = await result(database.transaction('records').objectStore('records').getAll());
    return JSON.stringify([
      records,
      { ...localStorage },
      { ...sessionStorage },
      document.cookie,
      location.href,
    ]);
  });

test('a router is added, trusted, renamed, kept over a reload without its password, and cleared', async () => {
  const simulator = await simulate({ tls: true });
  const { page, errors, foreignRequests } = await app.open();
  await addRouter(page, simulator, { via: 'https' });
  await routerCard(page).getByText('1 user').waitFor();

  await press(page, 'More actions for Cafe');
  await press(page, 'Edit');
  expect(await field(page, 'Password').inputValue()).toBe('');
  await fill(page, { Name: 'Roof' });
  await press(page, 'Save');
  await routerCard(page, 'Roof').waitFor();
  expect(await everythingStored(page)).toContain('Roof');
  expect(await everythingStored(page)).not.toContain(simulator.login.password);

  await page.reload();
  await routerCard(page, 'Roof').click();
  await page.getByText('Password needed').waitFor();
  await press(page, 'Back');

  await press(page, 'Settings');
  await page.getByText(/Only in the phone app/).waitFor();
  await press(page, 'Clear all data');
  await press(page, 'Clear everything');
  await page.getByText('No routers yet').waitFor();
  expect(await everythingStored(page)).not.toContain('Roof');
  expect([errors, foreignRequests]).toEqual([[], []]);
});
