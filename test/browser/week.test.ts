import { USERS } from '@simulator/core/paths';
import { startBrowserApp } from '@test/support/browser';
import { addAndOpenRouter, button, choose, fill, openTab, press } from '@test/support/journeys';
import { salesOf } from '@test/support/plans';
import { printedHtml } from '@test/support/printed-pages';
import { simulate } from '@test/support/simulators';
import { until } from '@test/support/until';

/*
 * The week by hand. A Day costs a customer 5,000 and a seller 4,000, and from February 6,000 and 4,500.
 * A Week costs 20,000 and 17,000. A card keeps the price that it was printed with.
 *
 * January   counter  3 x 5,000 + 20,000                 35,000    February  counter  6,000 + 6,000 (renewal)  12,000
 *           Kiosk    3 x 4,000 + 17,000                 29,000              Kiosk    2 x 4,000                 8,000
 *           Market   2 x 4,000                           8,000              Market   4,000 + 4,500             8,500
 *                                                       72,000                                                28,500
 *
 * Kiosk     10,000 from before + 5 x 4,000 + 17,000, less 40,000 and 3,000                                     4,000
 * Market    3 x 4,000 + 4,500, less 5,000 and 2,000 by transfer                                                9,500
 *
 * Tills     Sari, Sunday     3 x 5,000 + Market's 5,000 = 20,000, of which 19,000 is there and 2,000 stays
 *           Sari, Wednesday  2,000 + 6,000 + 6,000 + Kiosk's 3,000                                            17,000
 *           The owner        Kiosk's 40,000                                                                   40,000
 */
const BY_HAND = {
  january: { takings: '72,000', sales: '10 sales', Kiosk: '29,000', Market: '8,000', 'No seller': '35,000' },
  february: { takings: '28,500', sales: '6 sales', Kiosk: '8,000', Market: '8,500', 'No seller': '12,000' },
  sellers: ['Kiosk | Cards left: 1 | Owes | 4,000', 'Market | Cards left: 6 | Owes | 9,500'],
  tills: ['40,000 · No difference', '17,000 · No difference', '19,000 · 1,000 short'],
};

const PIN = '2580';

let app;
beforeAll(async () => void (app = await startBrowserApp()));
afterAll(() => app.close());

const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });
const see = (page, text) => shown(page, text).first().waitFor();
const linesOf = (text) => text.split('\n').filter((line) => /\w/.test(line));
const utc = (time) => Date.parse(`${time}Z`);

async function pressEach(page, ...names) {
  for (const name of names) await press(page, name);
}

/** One router, and devices whose clocks keep up with it. */
async function openShop(opensAt) {
  const simulator = await simulate({ site: 'empty', now: opensAt, gmtOffset: 0 });
  const { clock } = simulator.router;
  const visits = [];
  async function addDevice(via) {
    const visit = await app.open({ path: '/favicon.svg', timezoneId: 'UTC' });
    visits.push(visit);
    await visit.page.clock.setSystemTime(utc(clock.now()));
    await visit.page.goto(app.url);
    await addAndOpenRouter(visit.page, simulator, { via });
    await openTab(visit.page, 'More');
    return visit.page;
  }
  async function at(time) {
    clock.advance((utc(time) - utc(clock.now())) / 1000);
    for (const { page } of visits) await page.clock.setSystemTime(utc(time));
  }
  // Playwright offers its clock to every frame, and the one that prints rightly runs no script.
  const isOfTheApp = (error) => !error.startsWith("Blocked script execution in 'about:srcdoc'");
  const errors = () => visits.flatMap((visit) => visit.errors).filter(isOfTheApp);
  return { ...simulator, addDevice, at, errors };
}

/** What `work` added to the router's users. */
async function codesMadeBy(router, work) {
  const codes = () => router.rows(USERS).map(({ name }) => name);
  const before = codes();
  await work();
  return codes().filter((code) => !before.includes(code));
}

async function savePlan(page, values) {
  await fill(page, values);
  await pressEach(page, 'Keep it as expired', 'Save');
  await button(page, /Valid for/)
    .first()
    .waitFor();
}

/** From a seller's page. Gives each card's code by the number that is printed on it. */
async function restock(page, router, counts) {
  const codes = await codesMadeBy(router, async () => {
    await press(page, 'Restock');
    await fill(page, counts);
    await press(page, 'Create');
    await see(page, /^\d+ ok$/);
  });
  await press(page, 'Print');
  await page.getByRole('group', { name: 'Preview' }).waitFor();
  const printed = (await printedHtml(page)).matchAll(
    new RegExp(`>(${codes.join('|')})<.*?No\\. (\\d+)<`, 'gs'),
  );
  await pressEach(page, 'Back', 'Close');
  return Object.fromEntries([...printed].map(([, code, number]) => [number, code]));
}

async function sell(page, router, plan) {
  const [code] = await codesMadeBy(router, async () => {
    await press(page, new RegExp(`^Sell ${plan}`));
    await button(page, 'Undo this sale').waitFor();
  });
  return code;
}

async function takePayment(page, seller, amount) {
  await press(page, "Seller's payment");
  await choose(page, 'Seller', seller);
  await fill(page, { 'Amount paid': amount });
  await press(page, 'Save');
  await see(page, `${seller} paid ${amount}`);
  await press(page, 'Done');
}

async function closeTill(page, { expected, counted = expected, left = '' }) {
  await press(page, 'Till');
  await shown(page, 'Expected cash').locator('../..').getByText(expected).first().waitFor();
  await press(page, 'Close the till');
  await fill(page, { 'Counted cash': counted, 'Left in the drawer': left });
  await press(page, 'Close and show the slip');
  await button(page, 'Send as text').waitFor();
  await pressEach(page, 'Back', 'Back');
}

/** A device draws what it holds first and the router's news after, so it gets a while to come right. */
async function expectSoon(read, expected) {
  // On giving up, the line after says what differs.
  await until(async () => JSON.stringify(await read()) === JSON.stringify(expected)).catch(() => undefined);
  expect(await read()).toEqual(expected);
}

const rowsOf = async (page, name) => (await button(page, name).allInnerTexts()).map(linesOf);

async function readMonth(page) {
  const takings = shown(page, /^\w+ 1, 2027 – /)
    .first()
    .locator('..');
  const bySeller = await rowsOf(page, /^(Kiosk|Market|No seller) /);
  return {
    takings: linesOf(await takings.innerText())[1],
    sales: (await rowsOf(page, /^\W*\d+ sales\W*$/)).join(),
    ...Object.fromEntries(bySeller.map((lines) => [lines[0], lines.at(-1)]).sort()),
  };
}

async function expectTheSumByHand(page) {
  await press(page, 'Sales');
  await expectSoon(() => readMonth(page), BY_HAND.february);
  await press(page, 'Last month');
  await expectSoon(() => readMonth(page), BY_HAND.january);
  expect(await page.getByText(/only on this device|not reached|unlikely date|damaged/).count()).toBe(0);
  await pressEach(page, 'Back', 'Sellers');
  const sellers = async () => (await rowsOf(page, /^(Kiosk|Market) /)).map((lines) => lines.join(' | '));
  await expectSoon(sellers, BY_HAND.sellers);
  await pressEach(page, 'Back', 'Till');
  await expectSoon(() => shown(page, /^[\d,]+ · /).allInnerTexts(), BY_HAND.tills);
}

test('after a week of an owner, a cashier and two sellers, every device shows the sum made by hand', async () => {
  const { router, faults, addDevice, at, errors } = await openShop('2027-01-28 08:00:00');
  const logIn = (...codes) => codes.map((code) => router.customers.login(code).ok);
  const [owner, cashier] = await Promise.all([addDevice('http'), addDevice('api')]);

  // Thursday: the plans, the sellers and their cards.
  await pressEach(owner, 'Profiles', 'Add');
  await savePlan(owner, { Name: 'Day', 'Selling price': 5000, Price: 4000, Validity: '1d' });
  await press(owner, 'Add');
  await savePlan(owner, { Name: 'Week', 'Selling price': 20_000, Price: 17_000, Validity: '7d' });
  await pressEach(owner, 'Back', 'Sellers', 'Add seller');
  await fill(owner, { Name: 'Kiosk', 'Opening balance': 10_000 });
  await press(owner, 'Save');
  const card = await restock(owner, router, { Day: 10, Week: 2 });
  await pressEach(owner, 'Back', 'Add seller');
  await fill(owner, { Name: 'Market' });
  await press(owner, 'Save');
  Object.assign(card, await restock(owner, router, { Day: 6 }));
  await press(owner, 'Back');

  await at('2027-01-28 10:00:00');
  await press(cashier, 'Counter mode');
  await fill(cashier, { 'On duty': 'Sari', "Owner's PIN": PIN, 'Repeat the PIN': PIN });
  await pressEach(cashier, 'Start counter mode', 'Sell');
  const regular = await sell(cashier, router, 'Day, 5,000');
  await press(cashier, 'Sell another');
  await sell(cashier, router, 'Day, 5,000');
  await pressEach(cashier, 'Sell another', 'Transfer');
  const byTransfer = await sell(cashier, router, 'Week, 20,000');
  await press(cashier, 'Sell another');
  expect(logIn(regular, byTransfer)).toEqual([true, true]);

  // Friday: the sellers' customers log in, and a tap on the wrong plan is undone.
  await at('2027-01-29 12:00:00');
  expect(logIn(card[1], card[2], card[3], card[11], card[13], card[14])).not.toContain(false);
  const mistake = await sell(cashier, router, 'Week, 20,000');
  await pressEach(cashier, 'Undo this sale', 'Undo the sale');
  await see(cashier, 'This sale was undone');
  expect(logIn(mistake)).toEqual([false]);
  await press(cashier, 'Sell another');
  await sell(cashier, router, 'Day, 5,000');
  await pressEach(cashier, 'Sell another', 'Back');

  // Saturday: Kiosk has also sold cards 4 and 5, which have not logged in yet.
  await at('2027-01-30 17:00:00');
  await pressEach(owner, /^Kiosk/, 'Settle');
  await fill(owner, { 'Day · No. 1-10': 5, 'Week · No. 11-12': 1, 'Amount paid': 40_000 });
  await see(owner, 'Owes 7,000');
  await press(owner, 'Save');
  await button(owner, 'Send as text').waitFor();
  await pressEach(owner, 'Back', 'Back', 'Back');

  // Sunday: the month's last till.
  await at('2027-01-31 20:00:00');
  await takePayment(cashier, 'Market', '5,000');
  await closeTill(cashier, { expected: '20,000', counted: '19,000', left: '2,000' });

  // Monday: a Day costs more, and Market sells cards of both prices.
  await at('2027-02-01 08:00:00');
  await pressEach(owner, 'Profiles', /^Day/);
  await savePlan(owner, { 'Selling price': 6000, Price: 4500 });
  await pressEach(owner, 'Back', 'Sellers', /^Market/);
  Object.assign(card, await restock(owner, router, { Day: 4 }));
  await at('2027-02-01 11:00:00');
  expect(logIn(card[4], card[15], card[19])).toEqual([true, true, true]);
  await press(cashier, 'Sell');
  await sell(cashier, router, 'Day, 6,000');
  await pressEach(cashier, 'Sell another', 'Back', 'Check a code');
  await fill(cashier, { Code: regular });
  await see(cashier, 'This code has expired.');
  await press(cashier, 'Renew');
  await see(cashier, '6,000');
  await press(cashier, 'Renew');
  await see(cashier, 'This code is fine.');
  expect(logIn(regular)).toEqual([true]);
  await press(cashier, 'Back');

  // Tuesday: each device takes a payment while the link is down. Then Kiosk brings its Days back.
  await at('2027-02-02 09:00:00');
  faults.linkDown();
  await takePayment(cashier, 'Kiosk', '3,000');
  await press(owner, 'Take payment');
  await fill(owner, { 'Amount paid': 2000 });
  await pressEach(owner, 'Transfer', 'Save', 'Done');
  const unsent = [owner, cashier].map((page) => shown(page, /not reached the router$/));
  for (const notice of unsent) await notice.first().waitFor();
  faults.linkUp();
  // To the next try, which nobody has to ask for.
  for (const page of [owner, cashier]) await page.clock.fastForward(30_000);
  for (const notice of unsent) await notice.first().waitFor({ state: 'hidden', timeout: 60_000 });

  await at('2027-02-02 16:00:00');
  await pressEach(owner, 'Back', /^Kiosk/, 'Return cards');
  await fill(owner, { 'Codes or numbers': '6-10' });
  await press(owner, 'Void');
  await see(owner, '5 vouchers voided');
  await pressEach(owner, 'Done', 'Back', 'Back');
  expect(logIn(card[5], card[6], card[10])).toEqual([true, false, false]);

  // Wednesday: both tills are closed, and January leaves the router.
  await at('2027-02-03 19:00:00');
  await closeTill(cashier, { expected: '17,000' });
  await at('2027-02-03 20:00:00');
  await closeTill(owner, { expected: '40,000' });
  await press(owner, 'Clear old months');
  await see(owner, '10 sales · 72,000');
  await Promise.all([owner.waitForEvent('download'), press(owner, 'Export CSV')]);
  await pressEach(owner, 'Clear from router', 'Remove');
  await see(owner, /^Removed \d+ records$/);
  expect(new Set(salesOf(router).map((name) => name.slice(0, 3)))).toEqual(new Set(['feb']));

  await press(cashier, 'Leave counter mode');
  await fill(cashier, { "Owner's PIN": PIN });
  await press(cashier, 'Unlock');
  await openTab(cashier, 'More');
  // A third device has only the router to go by, and so only January's summary.
  const third = await addDevice('http');
  await Promise.all([owner, cashier, third].map(expectTheSumByHand));
  expect(errors()).toEqual([]);
}, 300_000);
