import { OTHER_QUIRKS } from '@simulator/core';
import { newDevice, readFigures } from '@test/support/books';
import { startBrowserApp } from '@test/support/browser';
import { addAndOpenRouter, choose, fill, openTab, press } from '@test/support/journeys';
import { addMemberPlans, getsOnline, hasService, PRICE } from '@test/support/members';
import { connect } from '@test/support/simulators';
import { DAY } from '@/routeros/values/duration';

let app;
beforeAll(async () => void (app = await startBrowserApp()));
afterAll(() => app.close());

const MEMBERS = [
  { kind: 'hotspot', chip: 'Hotspot', name: 'Room 4', login: 'room4' },
  { kind: 'pppoe', chip: 'PPPoE', name: 'Blue house', login: 'blue' },
];

async function openMembers(simulator, via) {
  const visit = await app.open();
  await addAndOpenRouter(visit.page, simulator, { via });
  await openTab(visit.page, 'More');
  await press(visit.page, 'Members');
  return visit;
}

const shows = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor();

test.each([
  { version: '6.49', protocol: 'api', via: 'api', quirks: OTHER_QUIRKS },
  { version: '7.24', protocol: 'rest', via: 'http' },
])(
  'on $version the router suspends both kinds by itself, and a second device brings them back',
  async ({ protocol, via, ...options }) => {
    const { simulator, router, run } = await connect(protocol, { site: 'empty', ...options });
    addMemberPlans(router);
    const each = (ask) => MEMBERS.map(({ kind, login }) => ask(router, kind, login));

    const owner = await openMembers(simulator, via);
    const due = new Date((router.machine.wall + 3 * DAY) * 1000).toISOString().slice(0, 10);
    for (const { chip, name, login } of MEMBERS) {
      await press(owner.page, 'Add');
      await press(owner.page, chip);
      await fill(owner.page, { Name: name, Login: login, 'Due date': due });
      await choose(owner.page, 'Plan', 'Home');
      await press(owner.page, 'Save');
      await shows(owner.page, 'Remind');
      await press(owner.page, 'Back');
    }
    await shows(owner.page, 'Due soon 2');
    await owner.page.close();
    expect(each(getsOnline)).toEqual([true, true]);

    router.clock.advance('4d2m');
    expect([...each(hasService), ...each(getsOnline)]).toEqual([false, false, false, false]);

    const { page, errors } = await openMembers(simulator, via);
    await shows(page, 'Suspended 2');
    for (const { name } of MEMBERS) {
      await press(page, new RegExp(`^${name}`));
      await shows(page, 'Suspended for not paying');
      await press(page, 'Paid');
      await page.getByRole('button', { name: 'Take the payment' }).dblclick();
      await shows(page, 'Receipt');
      await press(page, 'Done');
      await shows(page, 'Paid up');
      await press(page, 'Back');
    }
    expect(each(getsOnline)).toEqual([true, true]);
    router.clock.advance('1h');
    await press(page, 'Refresh');
    await shows(page, 'Online 2');
    await shows(page, '300,000');
    expect((await readFigures(await newDevice({ run }))).total).toEqual({ count: 2, amount: 2 * PRICE });
    expect([...owner.errors, ...errors]).toEqual([]);
  },
);
