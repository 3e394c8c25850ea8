import { addEntry, entry, ledgerOf, newDevice } from '@test/support/books';
import { addVoucher, DAY_PLAN, salesOf } from '@test/support/plans';
import { openSite } from '@test/support/sales';
import { TRANSPORTS } from '@test/support/simulators';
import { stockOf } from '../backup/summary';
import { takeSnapshot } from '../backup/take-snapshot';
import { sellerAccount } from '../figures/seller-account';
import { noteRouterClock } from '../router-now';
import { readSale } from '../sales/sale';
import { sendEntries } from '../sales/send';
import { copySales } from '../sales/sync';
import { savePlan } from './save-plan';

const FIRST = { price: 4000, sellingPrice: 5000 };
const DEARER = { price: 6000, sellingPrice: 8000 };

describe.each(TRANSPORTS)('over %s', (protocol) => {
  test.each([
    [true, { charged: 10_000, commission: 3000 }, 6000],
    [false, { charged: 8000, commission: 2000 }, 4000],
  ])(
    'a new price reaches debts and stock only with the unsold cards (%s)',
    async (reachesStock, money, left) => {
      const site = await openSite({ protocol });
      const { router } = site;
      await noteRouterClock(site.run, site.storage, site.routerId);
      const { id } = await savePlan(site, { fields: { name: 'Day' }, terms: { ...DAY_PLAN, ...FIRST } });
      addEntry(router, entry('batch', { plan: 'Day', count: 3, ...FIRST }));
      for (const name of ['before', 'after', 'left']) addVoucher(router, name);
      router.customers.login('before');
      await savePlan(site, { id, fields: {}, terms: { ...DAY_PLAN, ...DEARER }, reachesStock });
      router.customers.login('after');
      await sendEntries(site);

      const { salesCopy } = await copySales(await newDevice(site));
      expect(sellerAccount(salesCopy.ledger, 'Kiosk')).toMatchObject(money);
      expect(salesOf(router).reduce((sum, record) => sum + readSale(record).price, 0)).toBe(money.charged);
      const { users, plans } = await takeSnapshot(site);
      expect(await stockOf(users, plans)).toEqual({ count: 1, amount: left });
    },
  );
});

test('cards that a count found gone before the new price keep the old one, also once they log in', () => {
  const past = [
    entry('batch', { at: '2026-03-01', ...FIRST }),
    entry('count', { at: '2026-03-02', batch: 'vc:b1', gone: 2 }),
    entry('reprice', { at: '2026-03-03', batch: 'vc:b1', ...DEARER }),
  ];
  const login = { date: '2026-03-04', price: '6', comment: 'vc:b1' };
  const recount = entry('count', { at: '2026-03-05', batch: 'vc:b1', gone: 3 });
  const owes = (...more) => sellerAccount(ledgerOf(...past, ...more), 'Kiosk').owes;
  expect([owes(), owes(login), owes(login, recount)]).toEqual([8000, 8000, 14_000]);
});
