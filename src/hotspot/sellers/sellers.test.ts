import { SCRIPTS, USERS } from '@simulator/core/paths';
import { entry, entryRows, ledgerOf, newDevice } from '@test/support/books';
import { openSite } from '@test/support/sales';
import { addCards, addDayPlan, codesOn, SHOP_PLAN } from '@test/support/selling';
import { TRANSPORTS } from '@test/support/simulators';
import { profiles } from '@/routeros/menus/profiles';
import { users } from '@/routeros/menus/users';
import { RouterError } from '@/routeros/failure';
import { batches } from '@/storage/tables/batches';
import { deletions } from '@/storage/tables/deletions';
import { createBatches } from '../batches/create-batches';
import { deleteOnPurpose, finishDeletions } from '../batches/deletions';
import { resumeBatches } from '../batches/resume-batches';
import { undoDraft } from '../books/drafts';
import { booksNow, recordEntries } from '../books/outbox';
import { sellerAccount } from '../figures/seller-account';
import { readChosenCards } from '../printing/chosen-cards';
import { plansOnSale } from '../profiles/plans-on-sale';
import { sendEntries } from '../sales/send';
import { readMadeCards } from '../stock/made-cards';
import { cardPicker } from '../stock/pick-cards';
import { putBackVanished, writeOffVanished } from '../stock/settle-vanished';
import { takeStock } from '../stock/stock';
import { readUnusedCards, voidCards, voidUnused } from '../stock/unused';
import { removeUsers } from '../users/change-users';
import { readAllUsers } from '../users/read-users';
import { readEvidence } from '../voucher/evidence';
import { voucherStatus } from '../voucher/status';
import { mergesInto, openingDraft } from './account-drafts';
import { sellerLines } from './directory';
import { holdingsOf, sumCards } from './holdings';
import { restockOrders } from './restock';
import { countDrafts } from './settle';

const PRICE = 4_000_000;

/** What a device shows once it has sent its entries and read the router. */
async function look(device, seller = 'Kiosk') {
  await sendEntries(device);
  const ledger = await readEvidence(device);
  const judged = (await readAllUsers(device.run)).map((user) => ({
    user,
    status: voucherStatus(user, ledger),
  }));
  const stock = await takeStock(
    judged,
    plansOnSale(ledger.allProfiles),
    device.storage.list(batches),
    ledger,
  );
  const account = sellerAccount(ledger, seller);
  const holdings = holdingsOf(ledger, account, stock.batches);
  return { ledger, stock, account, holdings, cards: sumCards(holdings), pick: cardPicker(stock.batches) };
}

async function restock(device, ...counts) {
  const [offer] = plansOnSale(await profiles.list(device.run));
  const wanted = counts.map((count) => ({ offer, count }));
  const { batchIds } = await createBatches(
    device,
    restockOrders('Kiosk', wanted, { made: [], noPassword: false }),
  );
  await sendEntries(device);
  const made = batchIds.map((id) => device.storage.get(batches, { routerId: device.routerId, id }));
  return { made, codes: made.flatMap(({ codes }) => codes.map(({ name }) => name)) };
}

async function count(device, cards, seller) {
  const { ledger, account, holdings } = await look(device, seller);
  const inHand = new Map([[holdings[0].key, cards]]);
  await recordEntries(device, countDrafts(ledger, account, holdings, inHand, booksNow(device)));
  await sendEntries(device);
}

const numbered = (cards) => cards.map(({ number, code }) => [number, code]);

describe.each(TRANSPORTS)('over %s', (protocol) => {
  async function openShop(terms = {}) {
    const site = await openSite({ protocol });
    addDayPlan(site.router, { price: PRICE, sellingPrice: 5_000_000, ...terms });
    return { ...site, owner: await newDevice(site), other: await newDevice(site) };
  }

  test("a card has one number on every print and device, and a batch's seller and terms show on both", async () => {
    const { router, owner, other } = await openShop();
    const { made, codes } = await restock(owner, 5, 0, 3);
    const printed = codes.map((code, index) => [index + 1, code]);
    expect(numbered(await readMadeCards(owner, made))).toEqual(printed);

    router.customers.login(codes[0]);
    router.remove(USERS, codes[2]);
    const [, first] = (await look(other)).stock.batches;
    expect(first).toMatchObject({
      seller: { name: 'Kiosk' },
      terms: { price: PRICE, timeLimit: SHOP_PLAN.timeLimit },
    });
    expect(numbered(await readUnusedCards(other, first))).toEqual([printed[1], printed[3], printed[4]]);
    const chosen = await users.list(other.run, { name: codes[6] });
    expect(numbered(await readChosenCards(other, chosen))).toEqual([printed[6]]);
    expect((await restock(other, 2)).made).toMatchObject([{ firstNumber: 9, lastNumber: 10 }]);
    for (const code of codes) expect(JSON.stringify(entryRows(router))).not.toContain(code);
  });

  test('a code that a retry draws afresh takes the number of the one that it replaces', async () => {
    const { simulator, router, owner } = await openShop();
    const taken = () => router.add(USERS, { name: owner.storage.list(batches)[0].codes[2].name });
    simulator.faults.add({ kind: 'meanwhile', match: { menu: USERS, verb: 'add' }, run: taken });
    const { made } = await restock(owner, 3);
    expect(made[0].codes[2].taken).toBe(true);
    await resumeBatches(owner, [made[0].id]);
    const cards = await readMadeCards(owner, owner.storage.list(batches));
    expect(cards.map(({ number }) => number)).toEqual([1, 2, 3]);
  });

  test('cards returned by number stop, and one that a customer has bought keeps working', async () => {
    const { router, owner, other } = await openShop();
    const { codes } = await restock(owner, 10);
    router.customers.login(codes[0]);
    const { cards } = (await look(other)).pick('٧-١٠');
    router.customers.login(codes[9]);
    const { outcomes } = await voidCards(other, cards, 'returned');
    expect(outcomes.map(({ state }) => state)).toEqual(['done', 'done', 'done', 'skipped']);
    expect(codesOn(router)).toEqual([...codes.slice(0, 6), codes[9]]);
    for (const device of [other, owner]) {
      expect(await look(device)).toMatchObject({
        cards: { given: 10, used: 2, returned: 3, voided: 0, left: 5 },
        account: { owes: 2 * PRICE, commission: 2_000_000 },
        stock: { vanished: [] },
      });
    }
  });

  test('a count charges nothing for cards that another device took back and has not booked yet', async () => {
    const { simulator, owner, other } = await openShop();
    await restock(owner, 10);
    const { cards } = (await look(other)).pick('9-10');
    simulator.faults.add({ kind: 'lost-reply', match: { menu: USERS, verb: 'remove' } });
    await voidCards(other, cards, 'returned');
    await count(owner, 7);
    await finishDeletions(other);
    expect(await look(other)).toMatchObject({ cards: { returned: 2, left: 7 }, account: { owes: PRICE } });
  });

  test('cards that a count found gone are charged once, and are no stock to reprint or void', async () => {
    const { router, owner, other } = await openShop();
    const { made, codes } = await restock(owner, 10);
    router.customers.login(codes[0]);
    const [before] = (await look(owner)).stock.batches;
    await count(other, 6);
    await voidUnused(owner, before);
    expect(codesOn(router)).toEqual(codes);
    expect([await readUnusedCards(owner, before), await readMadeCards(owner, made)]).toEqual([[], []]);

    router.customers.login(codes[1]);
    const { pick, ...shown } = await look(owner);
    expect(shown).toMatchObject({
      account: { owes: 4 * PRICE },
      cards: { used: 2, sold: 2, left: 6 },
      stock: { plans: [{ unused: 6, unusedValue: 6 * PRICE }] },
    });
    expect(pick('4-10').overCount).toHaveLength(1);
    await voidCards(owner, pick('5-10').cards, 'returned');
    expect(await look(owner)).toMatchObject({
      account: { owes: 4 * PRICE },
      cards: { returned: 6, left: 0 },
    });
    expect(codesOn(router)).toEqual(codes.slice(0, 4));
  });

  test('a second count in the same second corrects the first, and none may exceed the cards out', async () => {
    const { owner } = await openShop();
    await restock(owner, 10);
    for (const cards of [2, 5, 3, 10]) {
      await count(owner, cards);
      expect((await look(owner)).account.owes).toBe((10 - cards) * PRICE);
    }
    expect((await look(owner)).stock.batches[0].counts.unused).toBe(10);
    await expect(count(owner, 11)).rejects.toThrow('at most 10');
  });

  test("a note on Mikhmon's cards is a seller, whose first count opens the account", async () => {
    const { router, owner, other } = await openShop();
    const seller = 'kiosk 2/b%';
    const codes = addCards(router, 6);
    const { ledger, stock } = await look(owner);
    expect(await sellerLines(ledger, stock.batches)).toMatchObject([
      { seller: { name: seller }, isOpen: false, owes: 0, cards: { given: 6, left: 6 } },
    ]);
    await count(owner, 4, seller);
    router.customers.login(codes[0]);
    expect(await look(other, seller)).toMatchObject({
      account: { isOpen: true, owes: 2 * PRICE, commission: 2_000_000 },
      cards: { given: 6, used: 1, sold: 1, left: 4 },
    });
  });

  test('an opening balance that two devices set counts once, and can be corrected', async () => {
    const { owner, other } = await openShop();
    const seen = [await look(owner), await look(other)];
    for (const [index, device] of [owner, other].entries()) {
      await recordEntries(device, [openingDraft(seen[index].ledger.books, seen[index].account, 700)]);
      await sendEntries(device);
    }
    const { ledger, account } = await look(other);
    expect(account.owes).toBe(700);
    await recordEntries(other, [openingDraft(ledger.books, account, -200)]);
    await sendEntries(other);
    expect((await look(owner)).account.owes).toBe(-200);
  });

  describe("another device's deletion is never put back", () => {
    async function withCards(terms) {
      const shop = await openShop(terms);
      const { codes } = await restock(shop.owner, 3);
      const remove = async (wrap = (removal) => removal, run = shop.run) => {
        const targets = await users.list(shop.run, { name: codes[0] });
        return deleteOnPurpose(shop.other, targets, () => wrap(removeUsers(run, targets)));
      };
      async function afterPutBack() {
        await putBackVanished(shop.owner, codes);
        return codesOn(shop.router).sort();
      }
      return { ...shop, codes, remove, afterPutBack, others: codes.slice(1).sort() };
    }

    test('after a plain delete, while a card that was lost still is', async () => {
      const { router, other, codes, others, remove, afterPutBack } = await withCards();
      await remove();
      await sendEntries(other);
      router.remove(USERS, codes[1]);
      expect(await afterPutBack()).toEqual(others);
      expect((await look(other)).cards).toMatchObject({ voided: 1, left: 2 });
    });

    test('of a used card on a plan that records no sales', async () => {
      const { router, other, codes, others, remove, afterPutBack } = await withCards({
        validity: 0,
        recordsSales: false,
      });
      router.customers.login(codes[0]);
      router.customers.use(codes[0], { time: '5m' });
      router.customers.logout(codes[0]);
      await remove();
      expect((await look(other)).cards.voided).toBe(0);
      expect(await afterPutBack()).toEqual(others);
    });

    test('after a crash, both before and after that device is opened again', async () => {
      const { router, other, codes, others, remove, afterPutBack } = await withCards();
      await expect(
        remove((removal) => removal.then(() => Promise.reject(new Error('killed')))),
      ).rejects.toThrow();
      expect(await afterPutBack()).toEqual(others);
      await finishDeletions(other);
      await sendEntries(other);
      router.remove(USERS, codes[1]);
      expect(await afterPutBack()).toEqual(others);
      expect(other.storage.list(deletions)).toEqual([]);
    });

    test('after a lost reply, and no mark is written for a card that may still work', async () => {
      const { router, owner, other, codes, remove } = await withCards();
      let down = false;
      await remove(undefined, (command, options) => {
        down ||= command.verb === 'remove';
        return down ? Promise.reject(new RouterError({ kind: 'timeout' })) : other.run(command, options);
      });
      await finishDeletions(other);
      expect((await look(other)).ledger.books.all('void')).toEqual([]);
      router.remove(USERS, codes[0]);
      await finishDeletions(other);
      await sendEntries(other);
      expect(await look(owner)).toMatchObject({ cards: { voided: 1 }, stock: { vanished: [] } });
    });

    test('and goes ahead on a router that refuses its entry', async () => {
      const { simulator, router, others, remove } = await withCards();
      simulator.faults.add({
        kind: 'refused',
        message: 'no',
        match: { menu: SCRIPTS, verb: 'add' },
        times: Infinity,
      });
      await remove();
      expect(codesOn(router).sort()).toEqual(others);
    });

    test('once it is written off', async () => {
      const { router, owner, other, codes } = await withCards();
      router.remove(USERS, codes[0]);
      await writeOffVanished(owner, codes);
      await sendEntries(owner);
      expect((await look(other)).cards).toMatchObject({ voided: 1, left: 2 });
    });
  });
});

test("a merged spelling's cards are a debt from the merge on, and an undo parts them again", () => {
  const note = 'vc-417-03.01.26-kios';
  const merge = entry('merge', { seller: 'kios', into: 'Kiosk', at: '2026-03-15' });
  const items = [
    entry('batch'),
    { user: 'a', comment: note, price: '4', date: '2026-03-14' },
    { user: 'b', comment: note, price: '4', date: '2026-03-16' },
    merge,
  ];
  const merged = ledgerOf(...items);
  const { owes, seller } = sellerAccount(merged, 'kios');
  expect([owes, mergesInto(merged.books, seller)]).toEqual([4000, [merge]]);
  const parted = ledgerOf(...items, entry('undo', undoDraft(merged.books, merge)));
  expect(['kios', 'Kiosk'].map((name) => sellerAccount(parted, name))).toMatchObject([
    { owes: 0, isOpen: false },
    { owes: 0, isOpen: true },
  ]);
});

test("a restock follows the shop's latest codes, made long enough not to be guessed", () => {
  const offer = { name: 'Day', terms: SHOP_PLAN };
  const made = [{ createdAt: 1, shape: { prefix: 'K', length: 4, characters: 'digits' } }];
  expect(restockOrders('Kiosk', [{ offer, count: 100 }], { made, noPassword: true })).toMatchObject([
    {
      shape: { prefix: 'K', length: 7, characters: 'digits' },
      password: 'none',
      dataLimit: SHOP_PLAN.dataLimit,
    },
  ]);
});
