import { SCRIPTS, USERS } from '@simulator/core/paths';
import {
  addEntry,
  draft,
  entry,
  entryRows,
  figuresOf,
  heldBy,
  newDevice,
  readFigures,
} from '@test/support/books';
import { HOSTILE_TEXTS } from '@test/support/hostile-text';
import { addRecord, addRecords, openSite, wall } from '@test/support/sales';
import { batchOf } from '@test/support/sample-records';
import { addDayPlan } from '@test/support/selling';
import { connect, TRANSPORTS } from '@test/support/simulators';
import { profiles } from '@/routeros/menus/profiles';
import { users } from '@/routeros/menus/users';
import { put } from '@/storage/table';
import { Storage } from '@/storage/storage';
import { batches } from '@/storage/tables/batches';
import { outbox } from '@/storage/tables/books';
import { sites } from '@/storage/tables/sites';
import { createBatches } from '../batches/create-batches';
import { deleteOnPurpose } from '../batches/deletions';
import { recordEntries } from '../books/outbox';
import { saveShop } from '../books/shop';
import { plansOnSale } from '../profiles/plans-on-sale';
import { readWaitingRows } from '../scripts/waiting-logins';
import { voidUnused } from '../stock/unused';
import { removeUsers } from '../users/change-users';
import { findVanished } from '../stock/vanished';
import { departureOf } from '../voucher/departed';
import { readEvidence } from '../voucher/evidence';
import { countPhoneOnlySales } from './phone-only';
import { recordIfFirst, sendEntries } from './send';
import { copySales } from './sync';

async function twoDevices(options) {
  const site = await openSite(options);
  return { ...site, owner: await newDevice(site), cashier: await newDevice(site) };
}

async function send(device, ...drafts) {
  await recordEntries(device, drafts);
  return sendEntries(device);
}

async function makeBatch(device, seller) {
  const shape = { prefix: '', length: 8, characters: 'mixed' };
  const order = {
    profile: 'Day',
    timeLimit: 0,
    dataLimit: 0,
    seller,
    shape,
    count: 3,
    batchCount: 1,
    password: 'code',
  };
  const [id] = (await createBatches(device, order)).batchIds;
  await sendEntries(device);
  return device.storage.get(batches, { routerId: device.routerId, id });
}

describe.each(TRANSPORTS)('over %s', (protocol) => {
  test("a payment is in the figures at once, by the router's clock, and then on every device", async () => {
    const { owner, cashier } = await twoDevices({ protocol });
    await recordEntries(cashier, [draft('counter')]);
    const figures = await figuresOf(await heldBy(cashier));
    expect(figures.days).toEqual({ [wall('2026-03-20')]: [1, 5000] });
    expect(await sendEntries(cashier)).toBe('sent');
    expect([await readFigures(owner), await readFigures(cashier)]).toEqual([figures, figures]);
    expect(cashier.storage.list(outbox)).toEqual([]);
  });

  test('names stay text, and running an entry does nothing', async () => {
    const { router, run, owner, cashier } = await twoDevices({
      protocol,
      quirks: { invalidUtf8: 'escaped' },
    });
    const names = [...HOSTILE_TEXTS, 'a-|-b', '\n/ip hotspot user add name=x\n', 'كشك', '\udce4\udcee'];
    await send(cashier, ...names.map((seller) => draft('settlement', { seller })));
    await copySales(owner);
    expect(
      (await heldBy(owner)).books
        .all('settlement')
        .map(({ seller }) => seller)
        .sort(),
    ).toEqual(names.sort());
    const before = router.rows(USERS);
    for (const row of entryRows(router)) await run({ menu: SCRIPTS, verb: 'run', ids: [row['.id']] });
    expect(router.rows(USERS)).toEqual(before);
  });

  test('an entry whose reply was lost is there once, after a restart too', async () => {
    const { simulator, router, cashier } = await twoDevices({ protocol });
    simulator.faults.add({ kind: 'lost-reply', match: { verb: 'add' } });
    await expect(send(cashier, draft('counter'))).rejects.toMatchObject({ name: 'RouterError' });
    const again = { ...cashier, storage: await Storage.open(cashier.database) };
    expect(await sendEntries(again)).toBe('sent');
    expect([entryRows(router).length, (await readFigures(again)).total.count]).toEqual([1, 1]);
  });

  test.each(['forgets', 'refuses'])('a full disk that %s is said, and loses nothing', async (mode) => {
    const { router, owner, cashier } = await twoDevices({ protocol });
    router.fillDisk(mode);
    expect([await send(cashier, draft('counter')), entryRows(router)]).toEqual(['disk-full', []]);
    router.freeDisk();
    await sendEntries(cashier);
    expect((await readFigures(owner)).total.amount).toBe(5000);
  });

  test('a read-only account is said, and loses nothing', async () => {
    const { router, cashier } = await twoDevices({ protocol });
    router.set('/user', router.rows('/user')[0]['.id'], { group: 'read' });
    const { run } = await connect(protocol, { router });
    expect(await send({ ...cashier, run }, draft('counter'))).toBe('read-only');
    expect(countPhoneOnlySales(cashier.storage, cashier.routerId)).toBe(1);
  });

  test('of two payments under one name the first stands, on both devices', async () => {
    const { owner, cashier } = await twoDevices({ protocol });
    expect(await recordIfFirst(owner, draft('member', { id: 'march', amount: 1 }))).toBe('recorded');
    expect(await recordIfFirst(cashier, draft('member', { id: 'march', amount: 2 }))).toBe('taken');
    for (const device of [owner, cashier])
      expect((await readFigures(device)).total).toEqual({ count: 1, amount: 1 });
  });

  test('with nothing new an update is two small requests, and otherwise reads only what is new', async () => {
    const { router, owner } = await twoDevices({ protocol });
    addRecords(router, 300);
    for (let count = 0; count < 300; count++) addEntry(router, entry('counter'));
    await copySales(owner);
    router.journal.clear();
    await copySales(owner);
    expect(router.journal.requests).toHaveLength(2);
    expect(router.journal.requests.flatMap(({ proplist = [] }) => proplist)).not.toContain('source');

    router.journal.clear();
    addEntry(router, entry('counter'));
    addRecords(router, 1);
    expect((await readFigures(owner)).total.count).toBe(602);
    await readWaitingRows(owner.run);
    expect([router.journal.requests.length, router.journal.rowsPrinted < 8]).toEqual([4, true]);
  });

  test("two devices' batches are under their sellers on both, and no row holds a code", async () => {
    const { router, owner, cashier } = await twoDevices({ protocol });
    addDayPlan(router);
    const made = [await makeBatch(owner, 'Kiosk'), await makeBatch(cashier, 'Market')];
    for (const { id, codes } of made)
      addRecord(router, { user: codes[0].name, comment: `vc:${id}`, price: '5000' });
    addRecord(router, { time: '15:00:00', comment: `vc-renewed-abcde vc:${made[0].id}`, price: '1' });
    const figures = await readFigures(owner);
    expect(figures).toMatchObject({
      sellers: { Kiosk: [1, 5_000_000], Market: [1, 5_000_000] },
      batches: { single: [1, 1000] },
      owes: { Kiosk: 5_000_000, Market: 5_000_000 },
    });
    expect(await readFigures(cashier)).toEqual(figures);

    const deleted = await users.list(owner.run, { name: made[0].codes[1].name });
    await deleteOnPurpose(owner, deleted, () => removeUsers(owner.run, deleted));
    await sendEntries(owner);
    expect(departureOf(made[0].codes[1].name, await readEvidence(cashier), 0)).toBe('voided');
    for (const { name } of made.flatMap(({ codes }) => codes))
      expect(JSON.stringify(entryRows(router))).not.toContain(name);
  });

  test('cards that another device voided, and a sale that it undid, are not offered to be put back', async () => {
    const { router, run, owner, cashier } = await twoDevices({ protocol });
    addDayPlan(router);
    const { id, codes } = await makeBatch(owner, 'Kiosk');
    const stolen = (await users.list(run, { profile: 'Day' })).slice(0, 2);
    await voidUnused(cashier, {
      key: `vc:${id}`,
      vouchers: stolen.map((user) => ({ user, standing: 'unused' })),
    });
    await sendEntries(cashier);
    const undone = batchOf(['slip'], { id: 'paid_a', routerId: 'cafe', counterSale: true });
    await owner.storage.save([
      put(batches, undone, { ...undone, codes: [{ ...undone.codes[0], handedOverAt: 1 }] }),
    ]);
    await send(cashier, draft('undo', { of: 'paid_a' }));
    const [plans, evidence] = [plansOnSale(await profiles.list(run)), await readEvidence(owner)];
    expect(await findVanished(new Set(), plans, owner.storage.list(batches), evidence)).toMatchObject([
      { name: codes[2].name },
    ]);
  });

  test("a second device gets the shop's details, even while it puts off a long list", async () => {
    const { router, owner, cashier } = await twoDevices({ protocol });
    const details = { currency: 'IDR', hotspotName: 'مقهى', loginAddress: 'http://wifi.example' };
    const siteOn = ({ storage, routerId }) => storage.get(sites, { routerId });
    addRecords(router, 30);
    await saveShop(owner, { ...details, logo: 'data:image/png;base64,AAAA' });
    await sendEntries(owner);
    expect((await copySales(cashier, { wholeReadLimit: 10 })).outcome.kind).toBe('put-off');
    expect(siteOn(cashier)).toEqual({ ...details, entryAt: expect.any(Number) });

    await saveShop(cashier, { loginAddress: '' });
    await sendEntries(cashier);
    await copySales(owner);
    expect(siteOn(owner)).toMatchObject({ ...details, loginAddress: '', logo: expect.any(String) });
  });
});

test('on a minimal server the books stay on the device', async () => {
  const { cashier } = await twoDevices({ bare: true });
  expect(await send(cashier, draft('counter'))).toBe('no-books');
  expect(
    (await readFigures({ ...cashier, storage: await Storage.open(cashier.database) })).total.amount,
  ).toBe(5000);
});

test('a damaged entry and a newer one are named and hide no other, until the damaged one has gone', async () => {
  const { router, owner } = await twoDevices();
  const damaged = addEntry(router, entry('counter', { id: 'a' }), { source: ':put 1' });
  addEntry(router, entry('counter', { id: 'b' }), { source: '# books v7 0000000 {}' });
  addEntry(router, entry('counter'));
  expect((await readFigures(owner)).total.count).toBe(1);
  const newer = { name: 'books-b', problem: 'newer' };
  expect((await heldBy(owner)).books.unreadable).toEqual([{ name: 'books-a', problem: 'damaged' }, newer]);
  router.remove(SCRIPTS, damaged);
  await copySales(owner);
  expect((await heldBy(owner)).books.unreadable).toEqual([newer]);
});

test('an entry that the router confirmed and then lost is noticed at the next update', async () => {
  const { router, owner } = await twoDevices();
  addRecords(router, 3);
  await copySales(owner);
  await send(owner, draft('counter'));
  router.remove(SCRIPTS, entryRows(router)[0]['.id']);
  expect((await copySales(owner)).salesCopy.phoneOnly).toBe(1);
});

test("the first version's monitor leaves entries alone", async () => {
  const { router, owner } = await twoDevices();
  await saveShop(owner, { currency: 'IDR' });
  await send(owner, draft('counter'));
  const [{ 'on-event': monitor }] = require('@test/fixtures/format-1/router.json')['/system/scheduler'];
  router.add(SCRIPTS, { name: 'left-over', comment: 'hotspot-monitor:nobody' });
  router.add('/system/scheduler', { name: 'monitor', interval: '1m', 'on-event': monitor });
  router.clock.advance('7h');
  expect(router.rows(SCRIPTS)).toEqual(entryRows(router));
  expect(entryRows(router)).toHaveLength(2);
});
