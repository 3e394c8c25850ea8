import { USERS } from '@simulator/core/paths';
import { backupOf, putBatch, putRouter, savedRouter } from '@test/support/backups';
import { draft, entryRows, newDevice, readFigures } from '@test/support/books';
import { addRecords, openSite } from '@test/support/sales';
import { batchOf } from '@test/support/sample-records';
import { addCards, addDayPlan } from '@test/support/selling';
import { TRANSPORTS } from '@test/support/simulators';
import { outbox } from '@/storage/tables/books';
import { voidDrafts } from '../books/cards';
import { deskOf, recordEntries } from '../books/outbox';
import { sendEntries } from '../sales/send';
import { copySales } from '../sales/sync';
import { putBack } from './put-back';
import { restoreBackup } from './restore';
import { takeSnapshot } from './take-snapshot';

/** With a batch from before the books, and one entry that is still to be sent. */
async function backedUpShop(protocol) {
  const site = await openSite({ protocol });
  const owner = { ...(await newDevice(site)), routerId: 'r' };
  await owner.storage.save([putRouter(savedRouter()), putBatch(batchOf(['gone'], { seller: 'Kiosk' }))]);
  addDayPlan(site.router);
  addCards(site.router, 2, { comment: 'vc:b2' });
  addRecords(site.router, 3, { comment: 'vc:b1' });
  await recordEntries(owner, [draft('counter'), draft('settlement', { seller: 'Market' })]);
  await sendEntries(owner);
  await recordEntries(owner, [draft('member')]);
  const backup = await backupOf(owner.storage, { r: await takeSnapshot(owner) });
  const source = { backup, routerId: 'r', snapshot: backup.snapshots.get('r') };
  return { site, owner, source, figures: await readFigures(owner) };
}

test("a restored phone has the books and the unsent entries, and not the old phone's till", async () => {
  const { site, owner, source, figures } = await backedUpShop('rest');
  const phone = { ...(await newDevice(site)), routerId: 'r' };
  await restoreBackup(phone.storage, source.backup);
  expect([phone.storage.list(outbox).length, deskOf(phone).device === deskOf(owner).device]).toEqual([
    1,
    false,
  ]);
  for (const device of [phone, owner]) await sendEntries(device);
  expect([entryRows(site.router).length, await readFigures(phone)]).toEqual([3, figures]);
});

describe.each(TRANSPORTS)('over %s', (protocol) => {
  test('a replacement router carries every figure, from the file alone, and a second run adds nothing', async () => {
    const { source, figures } = await backedUpShop(protocol);
    expect(figures).toMatchObject({
      total: { count: 5 },
      sellers: { Kiosk: [3, 12_000_000] },
      owes: { Market: -1000 },
    });
    const replacement = await openSite({ protocol });
    expect(await putBack(replacement, source)).toMatchObject({ added: 2, error: undefined });
    const rows = entryRows(replacement.router);
    await putBack(replacement, source);
    expect(entryRows(replacement.router)).toEqual(rows);
    expect(await readFigures(await newDevice(replacement))).toEqual(figures);
  });

  test('a card that another device voided after the backup stays off the replacement', async () => {
    const { site, owner, source } = await backedUpShop(protocol);
    await recordEntries(site, voidDrafts('vc:b2', ['card01']));
    await sendEntries(site);
    await copySales(owner);
    const { run, router } = await openSite({ protocol });
    await putBack({ ...owner, run }, source);
    expect(router.rows(USERS, { profile: 'Day' }).map(({ name }) => name)).toEqual(['card02']);
  });
});

test("another shop's router takes the stock, and keeps its own takings", async () => {
  const { source } = await backedUpShop('rest');
  const other = await openSite();
  addRecords(other.router, 1, { date: '2026-03-01' });
  expect((await putBack(other, source)).added).toBe(2);
  expect([(await readFigures(other)).total.count, entryRows(other.router)]).toEqual([1, []]);
});
