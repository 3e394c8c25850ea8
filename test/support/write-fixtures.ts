// Writes test/fixtures/format-<n>/, which every later version must open whole: npm run fixtures
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { PROFILES, SCHEDULER, SCRIPTS, SECRETS, USERS } from '@simulator/core/paths';
import { logChange, NAMES_PER_PAGE } from '@/hotspot/backup/change-log';
import { takeSnapshot } from '@/hotspot/backup/take-snapshot';
import { writeBackup } from '@/hotspot/backup/write-backup';
import { createBatches } from '@/hotspot/batches/create-batches';
import { deleteOnPurpose } from '@/hotspot/batches/deletions';
import { recordEntries } from '@/hotspot/books/outbox';
import { openRenewal } from '@/hotspot/check/open-renewals';
import { startCounterMode, leaveWithPin } from '@/hotspot/counter/counter-mode';
import { sellVoucher } from '@/hotspot/counter/sell';
import { checkExpiry } from '@/hotspot/expiry/check';
import { savePlan } from '@/hotspot/expiry/save-plan';
import { noteDay } from '@/hotspot/figures/day-note';
import { setWatch } from '@/hotspot/logs/watch-state';
import { Watcher } from '@/hotspot/logs/watcher';
import { readLogo } from '@/hotspot/printing/logo';
import { refusesDeleteInUse } from '@/hotspot/profiles/delete-check';
import { plansOnSale } from '@/hotspot/profiles/plans-on-sale';
import { noteRouterClock } from '@/hotspot/router-now';
import { findOldMonths, clearOldMonths, exportOldMonths } from '@/hotspot/sales/clear';
import { sendEntries } from '@/hotspot/sales/send';
import { copySales } from '@/hotspot/sales/sync';
import { limitsOf } from '@/hotspot/voucher/limits';
import { noteOnline } from '@/hotspot/voucher/sightings';
import { openDatabase } from '@/platform/database';
import { readClock } from '@/routeros/menus/clock';
import { profiles } from '@/routeros/menus/profiles';
import { sessions } from '@/routeros/menus/sessions';
import { users } from '@/routeros/menus/users';
import { changeSettings } from '@/storage/change-settings';
import { FORMAT_VERSION } from '@/storage/format';
import { saveRouter } from '@/storage/saved-routers';
import { tables } from '@/storage/schema';
import { Storage } from '@/storage/storage';
import { put } from '@/storage/table';
import { batches } from '@/storage/tables/batches';
import { charts } from '@/storage/tables/charts';
import { planLimits } from '@/storage/tables/plan-limits';
import { DEFAULT_PRINT_CHOICES, printChoices } from '@/storage/tables/print-choices';
import { routerChanges } from '@/storage/tables/router-changes';
import { routerTests } from '@/storage/tables/router-tests';
import { sites } from '@/storage/tables/sites';
import { unfinishedPayments } from '@/storage/tables/unfinished-payments';
import { sqlite } from '../device/expo-sqlite';
import { PASSPHRASE } from './backups';
import { draft } from './books';
import { newcomer, memberSite, pay, shownMember } from './members';
import { addMikhmonPlan, connectedSite, DAY_PLAN, phoneTimeOf } from './plans';
import { addRecord } from './sales';
import { sampleRouter } from './sample-records';
import { sampleLogo } from './sample-vouchers';

const routerId = 'cafe';

async function setUpPhone(storage) {
  const place = { routerId };
  const logo = readLogo(sampleLogo(8, 8)).url;
  const printer = { kind: 'network', host: 'printer.test', port: 9100 };
  await saveRouter(
    storage,
    sampleRouter({
      useHttps: true,
      port: 443,
      pinnedKey: 'ab'.repeat(32),
      away: { host: 'cafe.test', port: 8443 },
    }),
    'not-kept',
  );
  await changeSettings(storage, () => ({ theme: 'dark', activePollSec: 10, appLock: true }));
  await storage.save([
    put(sites, place, {
      currency: 'KES',
      hotspotName: 'Café قهوة',
      loginAddress: 'http://wifi.example',
      logo,
    }),
    put(printChoices, place, { ...DEFAULT_PRINT_CHOICES, mediumForOne: 'roll58', printer }),
    put(
      unfinishedPayments,
      { routerId, id: 'room4' },
      { kind: 'hotspot', login: { id: '*99', name: 'room4' }, wasMoved: false },
    ),
    put(charts, place, { interfaceName: 'ether2' }),
    put(
      planLimits,
      { routerId, id: 'default' },
      { profile: 'default', profileId: '*0', stock: [limitsOf({ timeLimit: 3600 })], running: [] },
    ),
    put(routerTests, { routerId }, { startedAt: 1_799_330_709_000 }),
    put(
      routerChanges,
      { routerId, id: 'time' },
      {
        job: 'time',
        state: 'applied',
        at: 1,
        steps: [
          {
            purpose: 'enable-ntp',
            subject: '',
            menu: '/system/ntp/client',
            key: {},
            before: { enabled: 'no' },
            after: { enabled: 'yes' },
          },
        ],
      },
    ),
  ]);
}

/** Two plans, a batch of five with one in use, a counter sale, and a login that still waits for its stamp. */
async function trade(router, target) {
  const { run, storage } = target;
  const takeOver = { id: addMikhmonPlan(router).id, fields: {}, terms: { ...DAY_PLAN, timeLimit: 10_800 } };
  await savePlan(target, takeOver, await savePlan(target, takeOver));
  const hour = { ...DAY_PLAN, price: 250, validity: 3600, onExpiry: 'remove', lockToDevice: true };
  await savePlan(target, { fields: { name: 'Hour', rateLimit: '512k/2M' }, terms: hour });

  const shape = { prefix: 'D', length: 6, characters: 'mixed' };
  const order = { profile: 'Day', timeLimit: 10_800, dataLimit: 0, seller: 'Kiosk', shape };
  const { batchIds } = await createBatches(target, { ...order, count: 5, batchCount: 1, password: 'random' });
  await sellVoucher(target, plansOnSale(await profiles.list(run))[0]);

  const [used, waiting] = storage.get(batches, { routerId, id: batchIds[0] }).codes;
  router.customers.login(used.name);
  router.clock.advance('1h');
  await noteOnline(storage, routerId, await sessions.list(run));
  await checkExpiry(target, phoneTimeOf(router));
  await noteRouterClock(run, storage, routerId);
  await noteDay((await copySales(target)).salesCopy);
  await setWatch(storage, routerId, true);
  await new Watcher(storage, { id: routerId, username: 'admin' }, () => {}).poll(run, ['error']);

  router.reboot({ clock: '1970' });
  router.customers.login(waiting.name);
}

/** A router with a cleared month, a seller's account, a counter sale, and a member of each kind. */
async function shopRouter() {
  const home = newcomer('pppoe', '2027-01-20', { login: 'home1' });
  const { router, target } = await memberSite({}, newcomer('hotspot'), home);
  await pay(target, await shownMember(target));
  const at = '2026-12-10 10:00:00';
  await recordEntries(target, [
    draft('batch', { at, price: 4_000_000, sellingPrice: 5_000_000 }),
    draft('settlement', { at, amount: 3_000_000 }),
    draft('counter', { at, amount: 5_000_000 }),
    draft('counter', { amount: 2_000_000, tender: 'transfer' }),
  ]);
  await sendEntries(target);
  for (const user of ['a1', 'a2'])
    addRecord(router, { date: '2026-12-11', user, price: '4000', comment: 'vc:b1' });
  const { salesCopy } = await copySales(target);
  const months = await findOldMonths(target.run, salesCopy, await readClock(target.run));
  await clearOldMonths(target.run, salesCopy, await exportOldMonths(months, async () => true));
  router.clock.advance('5m');
  return router;
}

function rowsOf(router, menus) {
  const rows = menus.map((menu) => [menu, router.rows(menu).filter((row) => row.default !== 'true')]);
  return `${JSON.stringify(Object.fromEntries(rows), null, 2)}\n`;
}

test(`write the fixtures of format ${FORMAT_VERSION}`, async () => {
  const folder = join(__dirname, `../fixtures/format-${FORMAT_VERSION}`);
  if (existsSync(folder))
    throw new Error(`${folder} is frozen. A change of shape needs a new format version.`);

  const { simulator, router, target: connection } = await connectedSite();
  const storage = await Storage.open(await openDatabase());
  const target = { run: connection.run, storage, routerId };
  await setUpPhone(storage);
  await trade(router, target);
  const names = Array.from({ length: NAMES_PER_PAGE }, (_, index) => `old${index}`);
  await logChange(storage, routerId, { verb: 'remove', names, values: {} });
  const snapshot = await takeSnapshot(target);
  const unused = (await users.list(target.run, { profile: 'Day', uptime: '0s' })).slice(2, 3);
  await expect(deleteOnPurpose(target, unused, () => Promise.reject(new Error('killed')))).rejects.toThrow();
  await startCounterMode(target, 'Cashier', '2580');
  await leaveWithPin(target, '2580');
  await openRenewal(target, { user: 'gone', before: '', plan: 'Day', amount: 250, tender: 'cash' });
  await recordEntries(target, [
    { kind: 'shop', currency: 'KES', hotspotName: 'Café قهوة', loginAddress: 'http://wifi.example' },
  ]);
  // A profile delete that the link cut off leaves its reminder.
  simulator.faults.linkDown();
  await expect(refusesDeleteInUse(target)).rejects.toThrow();

  const empty = [];
  for (const table of tables) if ((await storage.dump(table)).length === 0) empty.push(table.name);
  expect(empty).toEqual([]);

  const backup = await writeBackup(storage, new Map([[routerId, snapshot]]), PASSPHRASE);
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, 'phone.sqlite'), sqlite.file.export());
  writeFileSync(join(folder, 'backup.hsbackup'), backup);
  writeFileSync(join(folder, 'router.json'), rowsOf(router, [PROFILES, USERS, SCRIPTS, SCHEDULER]));
  writeFileSync(join(folder, 'shop.json'), rowsOf(await shopRouter(), [USERS, SECRETS, SCRIPTS, SCHEDULER]));
});
