import { inSlices } from '@/lib/in-slices';
import type { HotspotUser } from '@/routeros/menus/users';
import type { WallTime } from '@/routeros/values/wall-time';
import type { Batch } from '@/storage/tables/batches';
import { aboutBatch } from '../books/about-batch';
import type { BatchTerms } from '../books/cards';
import { cardNumber } from '../books/numbers';
import type { Seller } from '../books/sellers';
import { batchComment, batchOrigin, isCounterSale } from '../comment/origin';
import { batchAccount } from '../figures/seller-account';
import type { Money } from '../money';
import type { Plan } from '../plan';
import type { Sale } from '../sales/sale';
import type { DeviceRecords } from '../voucher/evidence';
import { batchKeyNamed, batchKeyOf } from '../voucher/membership';
import type { OwnTerms } from '../voucher/own-terms';
import { standingOf, type Standing } from '../voucher/standing';
import type { VoucherStatus } from '../voucher/status';
import { findVanished } from './vanished';

export interface StockVoucher {
  name: string;
  /** Its running number. */
  number?: number;
  standing: Standing;
  /** Absent once it has left the router. */
  user?: HotspotUser;
}

export interface BatchStock {
  key: string;
  /** Present when it was made on this phone. */
  ours: Batch | undefined;
  /** 0 when it is not known. */
  madeAt: WallTime;
  seller: Seller;
  terms: BatchTerms | undefined;
  /** Those of a card that is still for sale. */
  cardTerms?: OwnTerms;
  plan: string;
  vouchers: StockVoucher[];
  counts: Record<Standing, number>;
  /** Cards that are still for sale: the unused ones, or as many as the seller's last count left. */
  left: number;
  /** What those would add to the takings. */
  unusedValue: Money;
  takings: Money;
}

export interface PlanStock {
  plan: Plan;
  unused: number;
  unusedValue: Money;
  /** Never for a plan that is only sold at the counter. */
  low: boolean;
}

export interface Stock {
  /** Those with unused vouchers first, then the newest. Counter sales are left out. */
  batches: BatchStock[];
  plans: PlanStock[];
  /** Names of our codes that the router seems to have lost, counter sales included. */
  vanished: string[];
}

export interface JudgedUser {
  user: HotspotUser;
  status: VoucherStatus | undefined;
}

const LOW_STOCK_BELOW = 10;

function emptyBatch(key: string, ours: Batch | undefined, { books }: DeviceRecords): BatchStock {
  const { seller, madeAt = 0, terms } = aboutBatch(books, key);
  return {
    ...{ key, ours, seller, madeAt, terms },
    plan: ours?.profile ?? '',
    vouchers: [],
    counts: { unused: 0, counted: 0, held: 0, 'in-use': 0, finished: 0, removed: 0 },
    left: 0,
    unusedValue: 0,
    takings: 0,
  };
}

function add(batch: BatchStock, voucher: StockVoucher): void {
  batch.vouchers.push({ ...voucher, number: cardNumber(voucher.name, batch.terms) });
  batch.counts[voucher.standing]++;
}

/** Adds the vouchers that have left the router, known from their sales or from our own record. */
function addDeparted(batch: BatchStock, sales: readonly Sale[] = []): void {
  const listed = new Set(batch.vouchers.map(({ name }) => name));
  for (const { user: name, price, profile } of sales) {
    batch.takings += price;
    batch.plan ||= profile;
    if (!listed.has(name)) add(batch, { name, standing: 'finished' });
    listed.add(name);
  }
  for (const { name, state } of batch.ours?.codes ?? []) {
    if (state === 'confirmed' && !listed.has(name)) add(batch, { name, standing: 'removed' });
  }
}

/** Mikhmon's quick print makes a batch for each customer. */
function isSingleSale({ ours, terms, vouchers, counts }: BatchStock): boolean {
  return !ours && !terms && vouchers.length === 1 && counts.unused === 0;
}

/** Each batch's sales, oldest day first. */
async function salesByBatch(records: DeviceRecords): Promise<Map<string, Sale[]>> {
  const byKey = new Map<string, Sale[]>();
  // Thousands of sales share a comment.
  const named = new Map<string, string | undefined>();
  await inSlices(records.sales.sales(), (sale) => {
    if (!named.has(sale.comment)) named.set(sale.comment, batchOrigin(sale.comment)?.key);
    const key = named.get(sale.comment) ?? batchKeyNamed(sale.user, '', records);
    if (key === undefined) return;
    if (!byKey.has(key)) byKey.set(key, []);
    byKey.get(key)?.push(sale);
  });
  return byKey;
}

export async function takeStock(
  judged: readonly JudgedUser[],
  plans: readonly Plan[],
  made: readonly Batch[],
  records: DeviceRecords,
): Promise<Stock> {
  const sales = await salesByBatch(records);
  const byKey = new Map<string, BatchStock>();
  function batchFor(key: string, ours?: Batch): BatchStock {
    const batch = byKey.get(key) ?? emptyBatch(key, ours, records);
    byKey.set(key, batch);
    return batch;
  }
  await inSlices(made, (batch) => batch.counterSale || batchFor(batchComment(batch.id), batch));
  await inSlices(sales.keys(), (key) => isCounterSale(key) || batchFor(key));

  const unusedByPlan = new Map<string, { unused: number; unusedValue: Money }>();
  const onRouter = new Set<string>();
  const counts = new Map<string, number>();
  function leftByCount(key: string): number {
    const left = counts.get(key) ?? batchAccount(records, key).left ?? 0;
    counts.set(key, left);
    return left;
  }
  await inSlices(judged, ({ user, status }) => {
    onRouter.add(user.name);
    const key = batchKeyOf(user, records);
    if (!status || key === undefined || isCounterSale(key)) return;
    const batch = batchFor(key);
    const standing = standingOf(user, status, records);
    batch.plan ||= user.profile;
    add(batch, { name: user.name, standing, user });
    if (standing !== 'unused' && standing !== 'counted') return;
    if (standing === 'counted' && batch.left >= leftByCount(key)) return;
    batch.left++;
    batch.cardTerms ??= status.terms;
    const { price } = status.terms;
    const { unused = 0, unusedValue = 0 } = unusedByPlan.get(user.profile) ?? {};
    batch.unusedValue += price;
    unusedByPlan.set(user.profile, { unused: unused + 1, unusedValue: unusedValue + price });
  });

  const batches: BatchStock[] = [];
  await inSlices(byKey.values(), (batch) => {
    addDeparted(batch, sales.get(batch.key));
    batch.vouchers.sort((a, b) => (a.number ?? 0) - (b.number ?? 0));
    if (batch.vouchers.length > 0 && !isSingleSale(batch)) batches.push(batch);
  });
  const printed = new Set(batches.map(({ plan }) => plan));
  return {
    vanished: (await findVanished(onRouter, plans, made, records)).map(({ name }) => name),
    batches: batches.sort(
      (a, b) =>
        Math.sign(b.left) - Math.sign(a.left) ||
        b.madeAt - a.madeAt ||
        (b.terms?.firstNumber ?? 0) - (a.terms?.firstNumber ?? 0),
    ),
    plans: plans.map((plan) => {
      const { unused = 0, unusedValue = 0 } = unusedByPlan.get(plan.name) ?? {};
      return { plan, unused, unusedValue, low: printed.has(plan.name) && unused < LOW_STOCK_BELOW };
    }),
  };
}
