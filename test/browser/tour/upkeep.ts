import { readFile } from 'node:fs/promises';
import { addRouter, button, choose, fill, openTab, press, routerCard } from '@test/support/journeys';
import { BUSY_SITE, chooseCurrency, chooseFile, openFromMore, pressFirst } from './steps';

export async function plansAndTakings({ page, openSite, stop }) {
  const { router } = await openSite(BUSY_SITE);
  await chooseCurrency(page);
  await openFromMore(page, 'Profiles');
  await stop('profiles', 'Family-Month');
  await pressFirst(page, /^1-Day/);
  await stop('profile-edit', 'Sell it as a plan');
  await fill(page, { Validity: '1M' });
  await stop('profile-month-or-minute', /^Months or minutes/);
  await fill(page, { Validity: '2d' });
  await press(page, 'Save');
  await stop('profile-consent', 'Replace and save');
  await press(page, 'Close');
  await press(page, 'Back');
  await stop('discard', 'Discard your changes?');
  await press(page, 'Discard');
  await press(page, 'Back');

  await press(page, 'Sales');
  await stop('sales', 'By seller');
  await pressFirst(page, /^1-Day/);
  await stop('sales-single', /^[\d,]+ sales · /);
  await press(page, 'Back');
  await press(page, 'Other dates');
  await stop('sales-dates', 'Choose the dates');
  await press(page, 'Close');
  for (const row of router.rows('/system/script', { comment: 'mikhmon' }).slice(-7))
    router.remove('/system/script', row['.id']);
  await press(page, 'Refresh');
  await stop('sales-unshared', /only on this device/);
  await press(page, 'Review');
  await stop('sales-review', /strike it out first/);
  await press(page, 'Close');
  await press(page, 'More actions');
  await press(page, 'Clear old months');
  await stop('sales-clear', /records to remove/);
  await press(page, 'Back');
  await press(page, 'Back');

  router.fillDisk();
  await press(page, 'Shop details');
  await fill(page, { 'Hotspot name': 'Harbour' });
  await press(page, 'Save');
  await openTab(page, 'Dashboard');
  await button(page, 'Clear old months').scrollIntoViewIfNeeded();
  await stop('dashboard-disk-full', /has not reached the router/);
}

export async function severalRouters({ page, simulate, openSite, stop }) {
  const unplugged = await simulate({});
  unplugged.faults.linkDown();
  await addRouter(page, unplugged, { name: 'Night market' });
  await addRouter(page, await simulate({ ...BUSY_SITE, now: '2027-01-20 12:00:00' }), {
    name: 'Roof',
    via: 'https',
  });
  await addRouter(page, await simulate({ site: 'empty' }), { name: 'Station' });
  await openSite(BUSY_SITE);
  await chooseCurrency(page);
  await openFromMore(page, 'Profiles');
  await pressFirst(page, /^1-Day/);
  await press(page, 'Copy to other routers');
  for (const name of ['Night market', 'Roof', 'Station'])
    await page.getByRole('group', { name }).getByRole('button', { name: 'Copy' }).click();
  await stop('profile-copy', /^Copied$/);
  for (const name of ['Close', 'Back', 'Back', 'Routers']) await press(page, name);
  await routerCard(page, 'Roof').waitFor();
  await stop('routers-takings', '2 of 4 read today');
}

export async function upkeep({ page, openSite, stop }) {
  const { router } = await openSite(BUSY_SITE);
  await openFromMore(page, 'Devices');
  await stop('devices', /10\.5\.50/);
  await press(page, 'Bindings');
  await press(page, 'Add');
  await stop('binding-new', 'New binding');
  await press(page, 'Close');
  await press(page, 'Walled garden');
  await stop('walled-garden', 'menu.example');
  await press(page, 'Back');

  await press(page, 'Import users');
  await stop('import-start', 'Bring users in from a file');
  await chooseFile(page, 'Choose a file', 'codes.csv', 'Code,Uptime\nk7m3p2,3h\n');
  await stop('import-question', 'What does the Uptime column hold?');
  const rows = [
    'Username,Password,Profile,Time limit',
    'ana,pw1,1-Day,',
    'budi,pw2,Gold,',
    'cem,pw3,1-Day,soon',
  ];
  await chooseFile(page, 'Choose a file', 'users.csv', rows.join('\n') + '\n');
  await stop('import-preview', 'Ready to add');
  await pressFirst(page, /^Import \d/);
  await stop('import-done', /users? added/);
  await press(page, 'Back');

  router.add('/ip/hotspot/user', { name: 'missed', profile: '1-Day', uptime: '2h', comment: 'vc:b1' });
  await press(page, 'Is expiry working?');
  await stop('expiry', 'Expiry is not working');
  await press(page, 'Repair');
  await stop('expiry-repair', 'Repair now');
  await press(page, 'Leave some out');
  await stop('expiry-leave-out', /leave it out of the repair/);
  await press(page, 'Cancel');
  router.clock.jump(365 * 86_400);
  await press(page, 'Check again');
  await stop('expiry-clock', 'Which clock is right?');
  await page.getByRole('button', { name: /^1-Day/ }).click();
  await fill(page, { Validity: '3h' });
  await page.getByRole('switch', { name: 'Also change unsold cards' }).scrollIntoViewIfNeeded();
  await stop('profile-terms', 'Also change unsold cards');
}

export async function backup({ page, openSite, stop }) {
  const passphrase = 'mango roof ladder 7';
  const { router } = await openSite({ site: 'demo' });
  const cards = ['k7m3p2', 'w4x9ty'];
  for (const name of cards)
    router.add('/ip/hotspot/user', { name, password: name, profile: '1-Day', comment: 'vc:b1' });
  await openFromMore(page, 'Backup');
  await button(page, 'Read Harbour Café again').or(button(page, 'Read Harbour Café')).click();
  await button(page, 'Read Harbour Café again').waitFor();
  await fill(page, { Passphrase: passphrase, 'Passphrase again': passphrase });
  await stop('backup-make', 'Lock the file');
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Save backup')]);

  await press(page, 'Restore a backup');
  await stop('restore-start', 'New phone, or new router?');
  await chooseFile(
    page,
    'Choose a file',
    download.suggestedFilename(),
    await readFile(await download.path()),
  );
  await fill(page, { Passphrase: passphrase });
  await stop('restore-locked', 'Open backup');
  await press(page, 'Open backup');
  await stop('restore-preview', 'On this device');
  await choose(page, 'Put Harbour Café on a router', 'Harbour Café');
  await stop('restore-router', 'There is nothing to add');
  await press(page, 'Close');

  router.customers.login(cards[0]);
  for (const name of cards) router.remove('/ip/hotspot/user', name);
  await choose(page, 'Put Harbour Café on a router', 'Harbour Café');
  await stop('restore-left-out', '1 code that stays out may have time left');

  const other = await page.context().newPage();
  await other.goto(new URL('/', page.url()).href);
  await stop('other-tab', 'The app is open in another tab');
}
