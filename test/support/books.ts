import { SCRIPTS } from '@simulator/core/paths';
import { entryRecord, writeEntry } from '@/hotspot/books/entry-row';
import { buildReport } from '@/hotspot/figures/report';
import { listSellers, sellerAccount } from '@/hotspot/figures/seller-account';
import { Takings } from '@/hotspot/figures/takings';
import { noteRouterClock } from '@/hotspot/router-now';
import { openSalesCopy } from '@/hotspot/sales/copy';
import { RecordLedger } from '@/hotspot/sales/ledger';
import { copySales } from '@/hotspot/sales/sync';
import { memoryDatabase } from '@/platform/database/memory';
import { Storage } from '@/storage/storage';
import { record, wall } from './sales';

const TERMS = { price: 4000, sellingPrice: 5000, validity: 86_400, timeLimit: 0, dataLimit: 0 };

const USUAL = {
  batch: { batch: 'vc:b1', seller: 'Kiosk', plan: 'Day-1', count: 10, ...TERMS },
  counter: { plan: 'Day-1', amount: 5000, tender: 'cash' },
  member: { member: 'Room 4', plan: 'Home', amount: 90_000, tender: 'cash', from: 0, until: 1 },
  settlement: { seller: 'Kiosk', amount: 1000, tender: 'cash' },
};

let made = 0;

/** A draft with whichever facts a test cares about. `at` may be text. */
export const draft = (kind, { at, ...facts } = {}) => ({
  kind,
  ...USUAL[kind],
  ...facts,
  ...(at !== undefined && { at: typeof at === 'string' ? wall(at) : at }),
});

export const entry = (kind, facts = {}) => ({
  id: `e${++made}`,
  device: 'd1',
  shift: 0,
  by: '',
  ...draft(kind, { at: '2026-03-10 10:00:00', ...facts }),
});

export const addEntry = (router, one, row = {}) =>
  router.add(SCRIPTS, { ...writeEntry(one), comment: 'hotspot-books', ...row });

export const entryRows = (router) => router.rows(SCRIPTS).filter(({ name }) => name.startsWith('books-'));

/** Of entries, and of the fields of sales records. */
export function ledgerOf(...items) {
  const ledger = new RecordLedger();
  for (const item of items) ledger.add(item.kind ? entryRecord(writeEntry(item)) : record(item));
  return ledger;
}

/** A new device on the site's router, which knows its clock. */
export async function newDevice({ run }) {
  const database = memoryDatabase();
  const device = { run, database, storage: await Storage.open(database), routerId: 'cafe' };
  await noteRouterClock(run, device.storage, device.routerId);
  return device;
}

export const heldBy = async ({ storage, routerId }) => (await openSalesCopy(storage, routerId)).ledger;

/** Every figure that devices must agree on. */
export async function figuresOf(ledger) {
  const report = await buildReport(new Takings(ledger), { first: 0, last: Infinity });
  const lines = (all, name = (subject) => subject) =>
    Object.fromEntries(all.map(({ subject, count, amount }) => [name(subject), [count, amount]]));
  return {
    total: report.total,
    days: lines(report.byDay),
    plans: lines(report.byPlan),
    sellers: lines(report.bySeller),
    batches: lines(report.byBatch, ({ key }) => key),
    owes: Object.fromEntries(listSellers(ledger).map(({ name }) => [name, sellerAccount(ledger, name).owes])),
  };
}

export async function readFigures(device, options) {
  return figuresOf((await copySales(device, options)).salesCopy.ledger);
}
