import { inSlices } from '@/lib/in-slices';
import type { HotspotUser } from '@/routeros/menus/users';
import type { Batch, BatchCode } from '@/storage/tables/batches';
import type { Sighting } from '@/storage/tables/sightings';
import type { Ledger } from '../sales/ledger';
import type { Sale } from '../sales/sale';
import { seenOnline } from '../sessions/sightings';
import { batchComment, batchOrigin, hasVoucherComment } from '../voucher-origin';
import type { VoucherStatus } from '../voucher-status';
import { isCounterSale } from './counter-sales';

/** What the phone knows of vouchers beyond the router's user table. Batches go by their comment, the `key`. */
export interface History {
  ours: readonly Batch[];
  /** Our confirmed codes by name. */
  issued: ReadonlyMap<string, { key: string; code: BatchCode }>;
  /** Each batch's sales, oldest day first. */
  sales: ReadonlyMap<string, readonly Sale[]>;
  /** The batch of each name's latest sale. Mikhmon's short codes come round again. */
  soldFrom: ReadonlyMap<string, string>;
  /** A power cut can make a used voucher look new. */
  wasSeenOnline: ReturnType<typeof seenOnline>;
}

/**
 * Only `unused` is stock. `held` has not been used either, but belongs to someone or was set aside: it was
 * handed over, renewed or disabled. `removed` left the router with no sale recorded.
 */
export type Standing = 'unused' | 'held' | 'in-use' | 'finished' | 'removed';

export async function readHistory(
  ours: readonly Batch[],
  ledger: Ledger,
  seen: readonly Sighting[] = [],
): Promise<History> {
  const issued = new Map<string, { key: string; code: BatchCode }>();
  await inSlices(ours, ({ id, codes }) => {
    const key = batchComment(id);
    for (const code of codes) if (code.state === 'confirmed') issued.set(code.name, { key, code });
  });

  const sales = new Map<string, Sale[]>();
  const soldFrom = new Map<string, string>();
  const keys = new Map<string, string | undefined>();
  await inSlices(ledger.sales(), (sale) => {
    if (!keys.has(sale.comment)) keys.set(sale.comment, batchOrigin(sale.comment)?.key);
    // A renewal may have emptied the comment.
    const key = keys.get(sale.comment) ?? issued.get(sale.user)?.key;
    if (key === undefined) return;
    if (!sales.has(key)) sales.set(key, []);
    sales.get(key)?.push(sale);
    soldFrom.set(sale.user, key);
  });
  return { ours, issued, sales, soldFrom, wasSeenOnline: seenOnline(seen) };
}

export interface Placed {
  /** Undefined for a user of no batch. */
  key: string | undefined;
  standing: Standing;
}

export function placeUser(user: HotspotUser, status: VoucherStatus, history: History): Placed {
  const { name, comment } = user;
  const named = batchOrigin(comment)?.key;
  const issued = history.issued.get(name);
  const soldFrom = history.soldFrom.get(name);
  const key = named ?? issued?.key ?? (comment === '' || hasVoucherComment(comment) ? soldFrom : undefined);
  if (status.stage !== 'unused') return { key, standing: status.stage };

  // A renewal makes a voucher look new. Only its changed comment or its earlier sale gives it away.
  const isStock =
    named !== undefined &&
    named === comment &&
    named !== soldFrom &&
    !history.wasSeenOnline(user) &&
    !user.disabled &&
    !isCounterSale(named) &&
    issued?.code.handedOverAt === undefined;
  return { key, standing: isStock ? 'unused' : 'held' };
}
