import { PROFILES, SCHEDULER, USERS } from '@simulator/core/paths';
import { filePicker } from '@test/device/expo-document-picker';
import { fileSystem } from '@test/device/expo-file-system';
import { shareSheet } from '@test/device/react-native-share';
import { fill, launchApp, press, saveRouterFor, screen, see, simulate, storedData } from '@test/support/app';
import {
  everythingIn,
  PASSPHRASE,
  phoneWith,
  putRouter,
  quickFile,
  savedRouter,
} from '@test/support/backups';
import { addVoucher, connectedSite, DAY_PLAN } from '@test/support/plans';
import { seal } from '@/hotspot/backup/envelope';
import { MAX_BACKUP_BYTES } from '@/hotspot/backup/header';
import { readBackup } from '@/hotspot/backup/read-backup';
import { takeSnapshot } from '@/hotspot/backup/take-snapshot';
import { savePlan } from '@/hotspot/expiry/save-plan';
import { onLoginScript } from '@/hotspot/scripts/on-login';
import { readPassword } from '@/storage/passwords';
import { routers } from '@/storage/tables/routers';

// The real key takes seconds under Babel. The browser journey derives it in full.
jest.mock('@/hotspot/backup/envelope', () => {
  const real = jest.requireActual('@/hotspot/backup/envelope');
  return {
    ...real,
    seal: (lines, passphrase, options) => real.seal(lines, passphrase, { ...options, cost: 1 }),
  };
});

async function saveBackup(again = PASSPHRASE) {
  await fill({ Passphrase: PASSPHRASE, 'Passphrase again': again });
  await press('Save backup');
}

const sharedBackup = () => readBackup(shareSheet.shared[0].content, PASSPHRASE);

describe('making a backup', () => {
  async function openWith(fields, options) {
    const simulator = await simulate(options);
    const routerId = await saveRouterFor(simulator, fields);
    await launchApp('/backup');
    return { simulator, routerId };
  }

  test('Read and Save backup share one file with the plans and users', async () => {
    const { routerId } = await openWith();
    await press('Read Cafe');
    await see('Read Cafe again');
    await saveBackup();
    await see('Backup made');
    expect(shareSheet.shared).toMatchObject([{ name: expect.stringMatching(/^hotspot-[\d-]+\.hsbackup$/) }]);
    expect((await sharedBackup()).snapshots.get(routerId).users).toHaveLength(4);
  });

  test('a clear-text router is not logged in to without a tap, and the gap is said first', async () => {
    const { simulator } = await openWith();
    await saveBackup();
    await see('Cafe was not read, so its plans and users will be missing.');
    await press('Cancel');
    expect(shareSheet.shared).toEqual([]);
    await press('Save backup');
    await press('Save anyway');
    await see('Backup made');
    expect(simulator.router.journal.requests).toEqual([]);
    expect((await sharedBackup()).snapshots.size).toBe(0);
  });

  test('an encrypted router is read by Save backup itself', async () => {
    await openWith({ via: 'https' }, { tls: true });
    await saveBackup();
    await see('Backup made');
    expect((await sharedBackup()).snapshots.size).toBe(1);
  });

  test('on Android, which reports a share as cancelled, the operator says whether the file was saved', async () => {
    await openWith({ via: 'https' }, { tls: true });
    shareSheet.platform = 'android';
    await saveBackup();
    await press('Yes, it is saved');
    await see('Backup made');
  });

  test('an unreachable router, a wrong password and hidden voucher passwords are each said', async () => {
    const { simulator } = await openWith({ username: 'clerk' });
    simulator.router.setAccount({ name: 'clerk', password: 'right', policies: ['read', 'api', 'rest-api'] });
    simulator.faults.linkDown();
    await press('Read Cafe');
    await see('Router offline');
    simulator.faults.linkUp();
    await press('Read Cafe');
    await see('Wrong username or password');
    await fill({ Password: 'right' });
    await press('Connect');
    await see(/passwords are hidden$/);
    await saveBackup();
    await see(/^Cafe hides its users' passwords/);
    expect(shareSheet.shared).toEqual([]);
  });

  test('a short or mistyped passphrase, a closed share sheet and a full phone make no backup', async () => {
    await openWith();
    await press('Read Cafe');
    await see('Read Cafe again');
    await fill({ Passphrase: 'short' });
    await press('Save backup');
    await see('Use at least 12 characters.');
    await saveBackup('mango roof ladder 8');
    await see('The two passphrases differ.');
    shareSheet.dismissed = true;
    await saveBackup();
    await see('The backup was not saved');
    fileSystem.full = true;
    await saveBackup();
    await see('Not saved');
    expect(shareSheet.shared).toEqual([]);
  });
});

describe('restoring', () => {
  /** A backup of a site with two cards, and the router wiped since. */
  async function lostSite() {
    const { simulator, router, target } = await connectedSite();
    const { host, ports, login } = simulator;
    await target.storage.save([putRouter(savedRouter({ host, port: ports.http, username: login.username }))]);
    await savePlan(target, { fields: { name: 'Day' }, terms: DAY_PLAN });
    for (const name of ['aaa', 'bbb']) addVoucher(router, name, { password: name });
    addVoucher(router, 'old', { password: 'old', 'limit-uptime': '1s' });
    router.add(PROFILES, { name: 'Odd', 'on-login': ':log info hello' });
    const content = await quickFile(target.storage, { r: await takeSnapshot(target) });
    router.wipe();
    return { simulator, router, content };
  }

  async function choose(content, button = 'Choose a file') {
    filePicker.file = { name: 'cafe.hsbackup', content };
    await press(button);
  }

  async function open(passphrase = PASSPHRASE) {
    await fill({ Passphrase: passphrase });
    await press('Open backup');
  }

  async function previewOnSavedRouter({ prepare, ...options } = {}) {
    const site = await lostSite();
    prepare?.(site);
    await saveRouterFor(site.simulator, { name: 'Spare', ...options });
    await launchApp('/backup');
    await press('Restore a backup');
    await choose(site.content);
    await open();
    await press('Put Cafe on a router');
    await press('Spare', 'menuitem');
    return site;
  }

  test('each kind of bad file is named and changes nothing', async () => {
    const good = await quickFile(await phoneWith([putRouter(savedRouter())]));
    await launchApp('/backup');
    await choose('name,password');
    await see('This file is not a backup');
    await choose(new Uint8Array(MAX_BACKUP_BYTES + 1));
    await see('Too large for a backup');
    await choose(good.slice(0, -1));
    await open('another passphrase');
    await see('Wrong passphrase');
    await open();
    await see('This backup is damaged');
    await choose(await seal(['{"format":99}'], PASSPHRASE), 'Choose another file');
    await open();
    await see('This backup is from a newer version of the app');
    await press('Make a backup');
    await see('Nothing to back up yet');
    expect(await everythingIn(await storedData())).toEqual([]);
  });

  test('a new phone previews, restores, is asked for the password and refills the router', async () => {
    const { simulator, router, content } = await lostSite();
    await launchApp('/backup');
    await choose(content);
    await open();
    for (const text of ['Age of the backup', 'New to this device', '2, worth 10,000', /restore first\.$/])
      await see(text);
    expect(await everythingIn(await storedData())).toEqual([]);
    await press('Restore on this device');
    await see('Restored');

    await press('Put Cafe on a router');
    await press('Cafe', 'menuitem');
    await fill({ Password: simulator.login.password });
    await press('Connect');
    for (const text of ['Expired or used up', 'Login scripts that will not be installed: Odd'])
      await see(text);
    expect(router.find(PROFILES, 'Day')).toBeUndefined();
    await press('Put on the router');
    await see('2 users were put on Cafe');
    expect(router.customers.login({ name: 'aaa', password: 'aaa' }).ok).toBe(true);
    await press('Done');

    await press('Put Cafe on a router');
    await press('Cafe', 'menuitem');
    await see('There is nothing to add');
    await press('Close');
    await press('Go to routers');
    await screen.findByRole('button', { name: /^Cafe/ });
    expect(await readPassword((await storedData()).list(routers)[0].passwordRef)).toBe(
      simulator.login.password,
    );
  });

  test('a phone that has it all is told so', async () => {
    await saveRouterFor(await simulate());
    const content = await quickFile(await storedData());
    await launchApp('/backup');
    await press('Restore a backup');
    await choose(content);
    await open();
    await see('This backup does not hold its plans and users.');
    await press('Restore on this device');
    await see('This device already has everything in the backup');
    await press('Back');
    await see('New phone, or new router?');
  });

  test('a refused plan and a dropped link are shown, and Continue finishes the work', async () => {
    const { simulator, router } = await previewOnSavedRouter();
    const { faults } = simulator;
    await see('Put the backup of Cafe on Spare?');
    const addsDay = ({ verb, args }) => verb === 'add' && args?.name === 'Day';
    faults.add({ kind: 'refused', message: 'failure: no room', match: addsDay });
    await press('Put on the router');
    await see('The plan Day was not made');
    await see('2 users are still missing.');

    faults.add({ kind: 'lost-request', match: ({ args }) => args?.name === 'bbb' });
    await press('Continue');
    await see('1 user is still missing.');
    await press('Continue');
    await see('Finished');
    expect(router.rows(USERS, { profile: 'Day' }).map(({ name }) => name)).toEqual(['aaa', 'bbb']);
  });

  test('Cancel during the work stops before any user is added, and Continue finishes it', async () => {
    const { simulator, router } = await previewOnSavedRouter();
    await see('Put the backup of Cafe on Spare?');
    await screen.findByRole('button', { name: 'Put on the router' });
    let answer;
    const until = new Promise((resolve) => (answer = resolve));
    simulator.faults.add({ kind: 'late-reply', until, match: { menu: USERS, verb: 'print' } });
    await press('Put on the router');
    await screen.findByRole('progressbar');
    await press('Cancel');
    answer();
    await see('2 users are still missing.');
    expect(router.rows(USERS, { profile: 'Day' })).toEqual([]);
    await press('Continue');
    await see('Finished');
    expect(router.rows(USERS, { profile: 'Day' })).toHaveLength(2);
  });

  test("a plan whose monitor would end the router's own overdue vouchers is not made, with the reason", async () => {
    const prepare = ({ router }) => {
      router.add(PROFILES, { name: 'Week', 'on-login': onLoginScript(DAY_PLAN) });
      addVoucher(router, 'late', { profile: 'Week', comment: 'jan/01/2020 09:00:00' });
    };
    const { router } = await previewOnSavedRouter({ prepare });
    await press('Put on the router');
    await see(/would end overdue vouchers on this router/);
    expect([router.find(PROFILES, 'Day'), router.rows(SCHEDULER)]).toEqual([undefined, []]);
  });

  test('Cancel at the preview writes nothing, and an offline router offers Retry and its form', async () => {
    const { simulator, router } = await previewOnSavedRouter();
    await press('Cancel');
    simulator.faults.linkDown();
    await press('Put Cafe on a router');
    await press('Spare', 'menuitem');
    await press('Retry');
    await press('Edit router');
    await screen.findByLabelText('Host');
    expect(router.find(PROFILES, 'Day')).toBeUndefined();
  });
});
