import { SAMPLE_LOGIN } from '@simulator/core';
import { fill, launchApp, navigate, openRouter, press, screen, see, seeNo, waitFor } from '@test/support/app';
import { entryRows } from '@test/support/books';
import { addCards, addDayPlan, codesOn } from '@test/support/selling';

const TILE = /^Sell Day/;
const entriesOn = (router) =>
  entryRows(router).map(({ source }) => JSON.parse(source.slice(source.indexOf('{'))));

async function startCounter() {
  const prepare = ({ router }) => addDayPlan(router, { validity: 0 });
  const site = await openRouter('counter', { site: 'empty', via: 'api', prepare });
  await fill({ 'On duty': 'Sari', "Owner's PIN": '2580', 'Repeat the PIN': '2581' });
  await press('Start counter mode');
  await see('The two PINs differ.');
  await fill({ 'Repeat the PIN': '٢٥٨٠' });
  await press('Start counter mode');
  await see('Leave counter mode');
  return site;
}

test('no link or restart opens an owner’s screen, until the PIN is given', async () => {
  const { routerId } = await startCounter();
  for (const page of ['users', 'sales', 'profile/new']) {
    await screen.unmount();
    await launchApp(`/router/${routerId}/${page}`);
    await see('Leave counter mode');
    expect(screen.queryByRole('tab')).toBeNull();
  }
  for (const path of ['/', '/settings', '/backup', `/routers/${routerId}`, '/router/demo/users']) {
    await screen.unmount();
    await launchApp(path);
    await see('Open the counter');
  }
  await press('Open the counter');
  await press('Leave counter mode');
  await fill({ "Owner's PIN": '1111' });
  await press('Unlock');
  await see('That is not the PIN.');
  await fill({ "Owner's PIN": '2580' });
  await press('Unlock');
  await screen.findByRole('tab', { name: 'Users' });
});

test("a forgotten PIN gives way to the router's password, and to no other", async () => {
  const { routerId } = await startCounter();
  await press('Leave counter mode');
  await press('I forgot the PIN');
  await fill({ "Router's password": 'a guess' });
  await press('Unlock');
  await see('The router refused that password.');
  await fill({ "Router's password": SAMPLE_LOGIN.password });
  await press('Unlock');
  await screen.findByRole('tab', { name: 'Users' });
  await navigate(`/router/${routerId}/counter`);
  await see('Repeat the PIN');
});

test('Check a code shows a cashier no other code, and no fix that gives time away', async () => {
  const { router } = await startCounter();
  addCards(router, 2, { 'limit-uptime': '1h' });
  await press(/Check a code/);
  await fill({ Code: 'card0' });
  await see('Sell a new code');
  await seeNo(/card01/);
  router.customers.login('card01');
  await fill({ Code: 'card01' });
  await see('Renew');
  for (const fix of ['Add time', 'Change plan', 'Disable']) await seeNo(fix);
});

test("a shift's sales carry the cashier's name, and closing the till shows the difference on a slip", async () => {
  const { router } = await startCounter();
  await press('Sell');
  await press('Transfer');
  await press(TILE);
  await press('Sell another');
  await press(TILE);
  await press('Undo this sale');
  await press('Undo the sale');
  await see('This sale was undone');
  expect(codesOn(router)).toHaveLength(1);
  await press('Sell another');
  await press(TILE);
  await see('Undo this sale');
  router.customers.login(codesOn(router).at(-1));
  await press('Undo this sale');
  await press('Undo the sale');
  await see(/only the owner can undo/);
  await press('Sell another');
  await press('Back');

  await press(/Till/);
  for (const line of ['Cash (1)', 'Transfer (1)', 'Undone (1)']) await see(line);
  await press('Close the till');
  await fill({ 'Counted cash': '4500', 'Left in the drawer': '9000' });
  await see('500 short');
  await press('Close and show the slip');
  await see('That is more than was counted.');
  await fill({ 'Left in the drawer': '1000' });
  await press('Close and show the slip');
  await screen.findByLabelText('Preview');
  await waitFor(() =>
    expect(entriesOn(router).at(-1)).toMatchObject({ kind: 'till', expected: 5_000_000, counted: 4_500_000 }),
  );
  expect([...new Set(entriesOn(router).map(({ by }) => by))]).toEqual(['Sari']);
  await press('Back');
  await see('4,500 · 500 short');
});
