import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PROFILES, SCHEDULER, SCRIPTS, USERS } from '@simulator/core/paths';
import { everythingIn, PASSPHRASE, phoneWith } from '@test/support/backups';
import { newDevice, readFigures } from '@test/support/books';
import { commentOf, connectedSite, DAY_PLAN, phoneTimeOf, salesOf, scriptErrors } from '@test/support/plans';
import { putBack } from '@/hotspot/backup/put-back';
import { readBackup } from '@/hotspot/backup/read-backup';
import { restoreBackup } from '@/hotspot/backup/restore';
import { summarise } from '@/hotspot/backup/summary';
import { checkExpiry } from '@/hotspot/expiry/check';
import { planTrouble } from '@/hotspot/expiry/plan-trouble';
import { planRepair } from '@/hotspot/expiry/repair-plan';
import { savePlan } from '@/hotspot/expiry/save-plan';
import { expiryVerdict } from '@/hotspot/expiry/verdict';
import { readPlanHeader } from '@/hotspot/plan';
import { savedLogo } from '@/hotspot/printing/logo';
import { deleteProfile } from '@/hotspot/profiles/delete-profile';
import { openSalesCopy } from '@/hotspot/sales/copy';
import { shareAll } from '@/hotspot/sales/share';
import { syncSales } from '@/hotspot/sales/sync';
import { monitorScript } from '@/hotspot/scripts/monitor';
import { scriptOwner } from '@/hotspot/scripts/script-owner';
import { SCRIPTS_VERSION, seal } from '@/hotspot/scripts/seal';
import { openDatabase } from '@/platform/database';
import { profiles } from '@/routeros/menus/profiles';
import { idNumber } from '@/routeros/values/scalars';
import { FORMAT_VERSION } from '@/storage/format';
import { tables } from '@/storage/schema';
import { Storage } from '@/storage/storage';
import { batches } from '@/storage/tables/batches';
import { routers } from '@/storage/tables/routers';
import { sites } from '@/storage/tables/sites';
import { loadDatabaseFile, sqlite } from '../device/expo-sqlite';
import { memberSite, shownMember, dueOf, getsOnline } from '../support/members';

const FIXTURES = join(__dirname, '../fixtures');
const FORMATS = readdirSync(FIXTURES).flatMap(
  (folder) => /^format-(\d+)$/.exec(folder)?.slice(1).map(Number) ?? [],
);
const fixture = (format, name) => readFileSync(join(FIXTURES, `format-${format}`, name));
const routerId = 'cafe';

async function oldPhone(format) {
  await loadDatabaseFile(fixture(format, 'phone.sqlite'));
  return Storage.open(await openDatabase());
}

function addFrozenRows(router, file) {
  for (const [menu, rows] of Object.entries(JSON.parse(file.toString()))) {
    for (const { '.id': id, ...row } of rows) {
      router.machine.table(menu).nextId = idNumber(id);
      router.add(menu, row);
    }
  }
}

/** The frozen rows under their own ids, an hour after the first login, with the phone that made them. */
async function oldSite(format, options) {
  const { router, target } = await connectedSite({ now: '2027-01-07 15:05:09', ...options });
  addFrozenRows(router, fixture(format, 'router.json'));
  const storage = await oldPhone(format);
  const codesOf = (plan) => storage.list(batches).find(({ profile }) => profile === plan).codes;
  return { router, target: { run: target.run, storage, routerId }, codesOf };
}

async function expectShop(storage) {
  expect(storage.list(routers)).toMatchObject([
    { id: routerId, name: 'Cafe', port: 443, pinnedKey: 'ab'.repeat(32) },
  ]);
  const site = storage.get(sites, { routerId });
  expect(site).toMatchObject({ currency: 'KES', hotspotName: 'Café قهوة' });
  expect(savedLogo(site.logo).aspect).toBe(1);

  const [batch, sale] = [...storage.list(batches, routerId)].sort((a, b) => b.price - a.price);
  expect(batch).toMatchObject({ profile: 'Day', price: 5_000_000, timeLimit: 10_800, seller: 'Kiosk' });
  expect(batch.codes).toMatchObject(
    Array(5).fill({
      name: expect.stringMatching(/^D\w{6}$/),
      password: expect.stringMatching(/^\d{6}$/),
      state: 'confirmed',
    }),
  );
  expect(sale).toMatchObject({ profile: 'Hour', price: 250, codes: [{ handedOverAt: expect.any(Number) }] });
  expect([...(await openSalesCopy(storage, routerId)).index.sales()]).toMatchObject([
    { user: batch.codes[0].name, price: 5_000_000, at: Date.UTC(2027, 0, 7, 14, 5, 9) / 1000 },
  ]);
}

test('every earlier format has its fixtures', () => {
  for (let format = 1; format < FORMAT_VERSION; format++) expect(FORMATS).toContain(format);
});

describe.each(FORMATS)('format %i', (format) => {
  // From format 2 the counter sale counts at once, the copy holds entries too, and one card's deletion was begun after the router was read.
  const held =
    format === 1
      ? { takings: { count: 1, amount: 5_000_000 }, records: 1, added: 6 }
      : { takings: { count: 2, amount: 5_000_250 }, records: 4, added: 5 };

  test('a phone opens with every record of every table', async () => {
    await loadDatabaseFile(fixture(format, 'phone.sqlite'));
    const [{ values }] = sqlite.file.exec(
      "SELECT tableName, routerId, id FROM records WHERE tableName != 'format'",
    );
    const storage = await Storage.open(await openDatabase());
    await expectShop(storage);
    const places = (await everythingIn(storage)).map(({ table, routerId, id }) => [table, routerId, id]);
    expect(places).toEqual(expect.arrayContaining(values));
    expect(await (await openDatabase()).read('format')).toMatchObject([{ json: String(FORMAT_VERSION) }]);

    const read = await Promise.all(
      tables.map(async (table) => [
        table.name,
        table.onDemand ? await storage.read(table, routerId) : storage.list(table),
      ]),
    );
    expect(Object.fromEntries(read)).toMatchObject({
      settings: [{ theme: 'dark', activePollSec: 10, appLock: true }],
      printChoices: [{ mediumForOne: 'roll58', printer: { host: 'printer.test', port: 9100 } }],
      charts: [{ interfaceName: 'ether2' }],
      watches: [{ enabled: true, lastLog: { id: expect.stringMatching(/^\*/) } }],
      sightings: [[{ online: 3600 }]],
      deleteChecks: [{ startedAt: expect.any(Number) }],
      salesMarks: [{ kept: held.records, phoneOnly: 0, seen: { count: 1 } }],
      clockOffsets: [{ seconds: expect.any(Number) }],
      'watched-plans': [
        { name: 'Day', confirmed: true },
        { name: 'Hour', confirmed: false },
      ],
      'self-tests': [{ version: '7.24 (stable)' }],
      'script-copies': [{ onLogin: expect.stringContaining('ntfc,0.25'), monitor: { interval: '2m30s' } }],
    });
  });

  test('a backup restores a new phone, and stocks a replacement router', async () => {
    const backup = await readBackup(fixture(format, 'backup.hsbackup'), PASSPHRASE);
    expect(await summarise(backup)).toMatchObject([{ currency: 'KES', batches: 2, sales: held.takings }]);
    const storage = await phoneWith();
    await restoreBackup(storage, backup);
    await expectShop(storage);

    const { router, target } = await connectedSite({ now: '2027-01-07 16:00:00' });
    const source = { backup, routerId, snapshot: backup.snapshots.get(routerId) };
    expect(await putBack({ run: target.run, storage, routerId }, source)).toMatchObject({
      added: held.added,
      missing: 0,
    });
    const [used, , unused] = storage.list(batches).find(({ profile }) => profile === 'Day').codes;
    expect(router.find(USERS, used.name)['limit-uptime']).toBe('2h');
    expect(router.customers.login(unused).ok).toBe(true);
    expect(commentOf(router, unused.name)).toMatch(/^jan\/08\/2027 16:00:00 vc:/);
  });

  test("a router's scripts are known as ours, and its sales are not counted again", async () => {
    const { router, target } = await oldSite(format);
    const plans = (await profiles.list(target.run)).filter(({ isDefault }) => !isDefault);
    expect(plans.map(({ onLogin }) => readPlanHeader(onLogin))).toMatchObject([
      { price: 5_000_000, validity: 86_400, onExpiry: 'keep', timeLimit: 10_800 },
      { price: 250, validity: 3600, onExpiry: 'remove', lockToDevice: true },
    ]);
    for (const plan of plans) expect(['ours', 'outdated']).toContain(scriptOwner(plan));

    const salesCopy = await openSalesCopy(target.storage, routerId);
    await syncSales(target.run, salesCopy, { whole: true });
    expect([...salesCopy.index.sales()].map(({ record }) => record)).toEqual(salesOf(router));
  });

  test("a phone's sellers and shop details reach a second device, and no total changes", async () => {
    const { target } = await oldSite(format);
    const before = await readFigures(target);
    expect(before.sellers.Kiosk).toEqual([1, 5_000_000]);
    await shareAll(target);
    const second = await newDevice(target);
    expect([await readFigures(target), await readFigures(second)]).toEqual([before, before]);
    expect(second.storage.get(sites, { routerId })).toMatchObject({
      currency: 'KES',
      hotspotName: 'Café قهوة',
    });
  });

  test('a script whose text has changed since has a higher version', async () => {
    const { router, target } = await oldSite(format);
    const plans = (await profiles.list(target.run)).filter(({ isDefault }) => !isDefault);
    const unchanged =
      plans.every((plan) => scriptOwner(plan) === 'ours') &&
      router.rows(SCHEDULER)[0]['on-event'] === monitorScript();
    expect(unchanged).toBe(plans[0].onLogin.includes(`Seal "${SCRIPTS_VERSION}-`));
  });

  test.each(['6.49', '7.24'])(
    "a router's scripts still stamp, sell and end vouchers on %s",
    async (version) => {
      const { router, codesOf } = await oldSite(format, { version });
      const [[used, waiting, unused], [sold]] = [codesOf('Day'), codesOf('Hour')];
      expect(router.customers.login(sold).ok).toBe(true);
      router.clock.advance('2h');
      expect(router.find(USERS, sold.name)).toBeUndefined();
      expect(commentOf(router, waiting.name)).toMatch(/^jan\/08\/2027 15:0\d:\d\d vc:/);

      router.clock.advance('23h');
      expect([used, waiting, unused].map(({ name }) => router.find(USERS, name)['limit-uptime'])).toEqual([
        '1s',
        '1s',
        '3h',
      ]);
      expect(router.customers.login(unused).ok).toBe(true);
      expect(salesOf(router)).toHaveLength(4);
      expect(scriptErrors(router)).toEqual([]);
    },
  );
});

describe.each(FORMATS.filter((format) => format >= 2))("format %i's books and members", (format) => {
  async function oldShop(options) {
    const site = await memberSite({ now: '2027-01-07 14:10:09', ...options });
    addFrozenRows(site.router, fixture(format, 'shop.json'));
    return site;
  }

  test('give a new device the same money, the cleared month included', async () => {
    expect(await readFigures((await oldShop()).target)).toMatchObject({
      total: { count: 5, amount: (2 * 4000 + 5000 + 2000 + 150_000) * 1000 },
      owes: { Kiosk: (2 * 4000 - 3000) * 1000 },
    });
  });

  test.each(['6.49', '7.24'])(
    'keep their due dates, and are suspended after them, on %s',
    async (version) => {
      const { router, target } = await oldShop({ version });
      const members = [await shownMember(target), await shownMember(target, 'home1')];
      expect(members.map(dueOf)).toEqual(['2027-02-28', '2027-01-20']);
      router.clock.set('2027-01-21 08:00:00');
      router.clock.advance('10m');
      expect([getsOnline(router, 'hotspot'), getsOnline(router, 'pppoe', 'home1')]).toEqual([true, false]);
      expect(scriptErrors(router)).toEqual([]);
    },
  );
});

describe('from a newer version', () => {
  test('a phone store is refused, and keeps every byte', async () => {
    await oldPhone(1);
    sqlite.file.run("UPDATE records SET json = ? WHERE tableName = 'format'", [String(FORMAT_VERSION + 1)]);
    const before = Buffer.from(sqlite.file.export());
    await expect(Storage.open(await openDatabase())).rejects.toMatchObject({ problem: 'newer-format' });
    expect(before.equals(sqlite.file.export())).toBe(true);
  });

  const newer = (script) => seal(`${script};:put ""`, SCRIPTS_VERSION + 1);
  const upgradeMonitor = (router) => {
    const [{ '.id': id, 'on-event': script }] = router.rows(SCHEDULER);
    router.set(SCHEDULER, id, { 'on-event': newer(script) });
  };
  const upgradePlan = (router) =>
    router.set(PROFILES, 'Day', { 'on-login': newer(router.find(PROFILES, 'Day')['on-login']) });

  test.each([
    ['the monitor', upgradeMonitor],
    ["a plan's script", upgradePlan],
  ])('%s is named as newer, and no repair or saved plan touches the router', async (_, upgrade) => {
    const { router, target } = await oldSite(1);
    upgrade(router);
    const everything = () => [PROFILES, USERS, SCRIPTS, SCHEDULER].map((menu) => router.rows(menu));
    const before = everything();

    const check = await checkExpiry(target, phoneTimeOf(router));
    expect([expiryVerdict(check), planRepair(check)]).toEqual(['newer', undefined]);
    const [day] = await profiles.list(target.run, { name: 'Day' });
    expect(await planTrouble(target, day)).toBe('newer-scripts');
    for (const draft of [{ id: day.id, fields: {} }, { fields: { name: 'Week' } }]) {
      expect(await savePlan(target, { ...draft, terms: { ...DAY_PLAN, price: 1 } })).toMatchObject({
        reason: 'newer-scripts',
      });
    }
    expect(everything()).toEqual(before);
  });

  test('a monitor stays when the last plan that this version knows is deleted', async () => {
    const { router, target } = await connectedSite();
    await savePlan(target, { fields: { name: 'Day' }, terms: DAY_PLAN });
    upgradeMonitor(router);
    const [day] = await profiles.list(target.run, { name: 'Day' });
    expect(await deleteProfile(target, day)).toEqual({ kind: 'deleted' });
    expect(router.rows(SCHEDULER)).toHaveLength(1);
  });
});
