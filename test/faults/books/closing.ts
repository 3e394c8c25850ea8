import { isDeepStrictEqual } from 'node:util';
import { deskOf } from '@/hotspot/books/outbox';
import { buildReport } from '@/hotspot/figures/report';
import { sellerAccount } from '@/hotspot/figures/seller-account';
import { Takings } from '@/hotspot/figures/takings';
import { tillState } from '@/hotspot/figures/till';
import { countUnshared, shareAll } from '@/hotspot/sales/share';
import { copySales } from '@/hotspot/sales/sync';
import { demand } from '../violation';
import { USERS } from '../vouchers';
import { listMembers } from './members';
import { finishIssuing, tidyUp } from './operations';
import { SELLERS } from './shop';

/** Takes up all that the app offers after a launch. */
export async function catchUp(scene) {
  await finishIssuing(scene, scene.world.serial);
  await tidyUp(scene);
  const { salesCopy } = await copySales(scene.app);
  if (countUnshared(salesCopy) > 0) await shareAll(scene.app);
  await listMembers(scene);
}

function countedIn(ledger) {
  const takings = [...new Takings(ledger).within()].map(({ sale, entry, amount, tender }) => ({
    key: sale?.user ?? (entry.kind === 'counter' ? entry.id : entry.amount),
    amount,
    tender,
  }));
  const settlements = ledger.books.all('settlement');
  const all = [...takings, ...settlements.map(({ amount, tender }) => ({ key: amount, amount, tender }))];
  return all.sort((a, b) => `${a.key}`.localeCompare(b.key));
}

/** What a device shows after an ordinary update. */
export async function readBooks({ app }, desks) {
  const { ledger } = (await copySales(app)).salesCopy;
  const { books } = ledger;
  const open = desks.map((desk) => tillState(books, desk));
  const closed = books.all('till').map((till) => ({ ...tillState(books, till), expected: till.expected }));
  const tills = [...open, ...closed].map(({ float, expected }) => expected - float);
  const report = await buildReport(new Takings(ledger), { first: 0, last: Infinity });
  const accounts = SELLERS.map((seller) => sellerAccount(ledger, seller));
  return { counted: countedIn(ledger), accounts, tills, report };
}

export const deskIn = ({ app }) => deskOf(app);

export function judgeBooks({ model, router }, [first, ...others]) {
  for (const other of others) {
    for (const [name, figure] of Object.entries(first)) {
      const both = JSON.stringify([figure, other[name]]);
      demand(
        'same-figures',
        isDeepStrictEqual(...JSON.parse(both)),
        `two devices differ on ${name}: ${both}`,
      );
    }
  }
  model.checkCounted(first.counted);
  SELLERS.forEach((seller, index) => model.checkOwes(seller, first.accounts[index].owes));

  for (const [tag, { mustStop }] of model.payments) {
    const works = mustStop && router.rows(USERS).some(({ comment }) => comment === `vc:${tag}`);
    demand('paid-once', !works, `${tag} was undone, and its code still works`);
  }
  // One that gave way may have been in a till that was closed meanwhile.
  const gaveWay = [...model.payments.values()].some((payment) => model.gaveWay(payment));
  if (!model.tillsAreOwn || gaveWay) return;
  const cash = first.counted.reduce((sum, { amount, tender }) => sum + (tender === 'cash' ? amount : 0), 0);
  const inTills = first.tills.reduce((sum, each) => sum + each, 0);
  demand('paid-once', inTills === cash, `the tills expect ${inTills} of ${cash} in cash`);
}
