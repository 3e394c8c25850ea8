import fc from 'fast-check';
import { draft, entry, figuresOf, heldBy, ledgerOf } from '@test/support/books';
import { wall } from '@test/support/sales';
import { memoryDatabase } from '@/platform/database/memory';
import { Storage } from '@/storage/storage';
import { voidDrafts } from '../books/cards';
import { undoDraft } from '../books/drafts';
import { deskChange, deskOf, recordEntries } from '../books/outbox';
import { listSellers, sellerAccount } from './seller-account';
import { Takings } from './takings';
import { closeTill, tillState } from './till';

/** At a price of 4,000 thousandths, as the entries' batches have. */
const login = (user, comment = 'vc:b1', fields = {}) => ({ user, comment, price: '4', ...fields });
const voided = (codes, why) => entry('void', voidDrafts('vc:b1', codes, why)[0]);

describe('takings', () => {
  const amounts = (...items) => [...new Takings(ledgerOf(...items)).within()].map(({ amount }) => amount);

  test("a counter sale counts when it is paid, at the customer's price, and its login adds nothing", () => {
    const paid = entry('counter', { id: 'paid_a', by: 'Sari', tender: 'transfer' });
    expect([...new Takings(ledgerOf(paid, login('a', 'vc:paid_a'))).within()]).toMatchObject([
      {
        at: paid.at,
        amount: 5000,
        plan: 'Day-1',
        tender: 'transfer',
        by: 'Sari',
        source: { kind: 'single' },
      },
    ]);
  });

  test('a prepaid login adds nothing even with no entry in sight', () => {
    expect(amounts(login('a', 'vc:paid_a'), login('b', 'vc-renewed-paid_b vc:b1'))).toEqual([]);
  });

  test("an older version's counter sales and renewals count at their login, and are no seller's", async () => {
    const older = ['vc:sold-x', 'vc-renewed-abcde vc:b1', 'vc-renewed-fghjk vc:paid_a'];
    const ledger = ledgerOf(entry('batch'), ...older.map((comment, index) => login(`u${index}`, comment)));
    expect(await figuresOf(ledger)).toMatchObject({ batches: { single: [3, 12_000] }, owes: { Kiosk: 0 } });
  });

  test("a free sale is counted with no money, a member's payment with its own, and a seller's not at all", () => {
    expect(amounts(entry('counter', { tender: 'free' }), entry('member'), entry('settlement'))).toEqual([
      0, 90_000,
    ]);
  });

  test("of two devices' payments under one id and in one second, the same counts whichever is read first", () => {
    const both = [1, 2].map((amount) => entry('member', { id: 'march', device: `d${amount}`, amount }));
    expect([amounts(...both), amounts(...both.reverse())]).toEqual([[1], [1]]);
  });

  test('equal lines of a report are in one order, whichever payment is read first', async () => {
    const both = ['Day', 'Week'].map((plan) => entry('counter', { id: `paid_${plan}`, plan }));
    for (const items of [both, [...both].reverse()]) {
      expect(Object.keys((await figuresOf(ledgerOf(...items))).plans)).toEqual(['Day', 'Week']);
    }
  });

  test('an undone payment leaves the takings, whichever entry is read first', () => {
    const sale = entry('counter');
    const undo = entry('undo', { of: sale.id });
    expect([amounts(sale, undo), amounts(undo, sale)]).toEqual([[], []]);
  });
});

describe('a seller', () => {
  const account = (...items) => sellerAccount(ledgerOf(...items), 'kiosk');

  test("owes an opening balance, plus cards sold at their batch's price, less payments", () => {
    const opening = entry('opening', { seller: 'Kiosk', amount: 700 });
    const cards = [
      login('a'),
      login('b', 'vc:b1', { price: '9' }),
      login('a', 'vc:b1', { date: '2026-03-15' }),
    ];
    const gone = [voided(['x', 'y'], 'returned'), voided(['z'])];
    expect(account(entry('batch'), opening, entry('settlement'), ...cards, ...gone)).toMatchObject({
      batches: [{ given: 10, used: 2, sold: 2, returned: 2, voided: 1, left: 5 }],
      charged: 8000,
      commission: 2000,
      paid: 1000,
      owes: 7700,
    });
  });

  test('is charged once for a card that a count finds gone and that logs in later', () => {
    const counted = [entry('batch'), login('a'), entry('count', { batch: 'vc:b1', gone: 3 })];
    expect(account(...counted)).toMatchObject({ owes: 12_000, batches: [{ used: 1, left: 7 }] });
    expect(account(...counted, login('b'), login('c')).owes).toBe(12_000);
    expect(account(...counted, login('b'), login('c'), login('d')).owes).toBe(16_000);
    expect(account(...counted, entry('count', { batch: 'vc:b1', gone: 2, at: '2026-03-11' })).owes).toBe(
      8000,
    );
  });

  test('who is carried over, or comes from Mikhmon, owes only for cards sold since the account was opened', () => {
    const note = 'vc-417-03.01.26-kiosk';
    const later = { date: '2026-03-16' };
    const past = [
      entry('batch', { carried: true }),
      login('a'),
      login('b', note),
      login('c', 'vc:b1', later),
      login('d', note, later),
    ];
    expect(account(...past)).toMatchObject({ owes: 0, batches: [{ used: 2 }, { used: 2 }] });
    expect(account(...past, entry('opening', { seller: 'Kiosk', amount: 0, at: '2026-03-15' })).owes).toBe(
      8000,
    );
  });

  test('is one under two spellings, even when two devices merged them in opposite directions', () => {
    const both = [
      entry('batch'),
      entry('batch', { batch: 'vc:b2', seller: 'Kios' }),
      login('a'),
      login('b', 'vc:b2'),
    ];
    const merges = [
      entry('merge', { seller: 'kios', into: 'Kiosk' }),
      entry('merge', { seller: 'Kiosk', into: 'Kios', at: '2026-03-11' }),
    ];
    expect(listSellers(ledgerOf(...both))).toHaveLength(2);
    expect(listSellers(ledgerOf(...both, ...merges))).toEqual([{ key: 'kiosk', name: 'Kiosk' }]);
    expect(account(...both, ...merges).owes).toBe(8000);
  });

  test('takes over a batch through a later entry', () => {
    const given = entry('batch', { seller: 'Market', at: '2026-03-01' });
    expect(account(given, entry('batch', { count: 0 }), login('a'))).toMatchObject({
      owes: 4000,
      batches: [{ given: 10 }],
    });
  });
});

test('a till holds the cash of one device between two closings', async () => {
  const place = { storage: await Storage.open(memoryDatabase()), routerId: 'r' };
  await place.storage.save([deskChange(place, { ...deskOf(place), person: 'Sari' })]);
  const books = async () => (await heldBy(place)).books;
  const undo = async (id) => recordEntries(place, [undoDraft(await books(), (await books()).get(id))]);
  const first = deskOf(place);
  await recordEntries(place, [
    ...['kept', 'slip', 'later'].map((id) => draft('counter', { id })),
    draft('counter', { tender: 'transfer' }),
    draft('settlement'),
  ]);
  (await books()).add(entry('counter', { device: 'another' }));
  await undo('slip');
  await closeTill(place, await books(), { counted: 10_500, float: 6000 });
  expect((await books()).all('till')).toMatchObject([{ expected: 11_000, counted: 10_500, by: 'Sari' }]);

  await undo('later');
  await recordEntries(place, [draft('member')]);
  expect(tillState(await books(), deskOf(place))).toMatchObject({
    float: 6000,
    refunds: 5000,
    expected: 91_000,
  });
  expect(tillState(await books(), first).expected).toBe(11_000);
});

test('the order in which a device hears of things changes no figure', async () => {
  const sale = entry('counter');
  const items = [
    ...[sale, entry('undo', { of: sale.id }), entry('counter'), entry('member'), entry('settlement')],
    ...[entry('batch', { count: 4 }), entry('batch'), entry('batch', { batch: 'vc:b2', seller: 'Kios' })],
    ...[
      entry('merge', { seller: 'Kios', into: 'Kiosk' }),
      entry('count', { batch: 'vc:b1', gone: 6 }),
      voided(['x']),
    ],
    ...[login('a'), login('b', 'vc:b2'), login('c', 'vc:b2')],
    entry('strike', { soldAt: wall('2026-03-14 14:05:19'), user: 'c', amount: 4000 }),
  ];
  const expected = await figuresOf(ledgerOf(...items));
  expect(expected).toMatchObject({ total: { count: 4, amount: 103_000 }, owes: { Kiosk: 27_000 } });
  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(items, { minLength: items.length }), async (shuffled) => {
      expect(await figuresOf(ledgerOf(...shuffled, ...shuffled.slice(5)))).toEqual(expected);
    }),
    { seed: 4, numRuns: 50 },
  );
});
