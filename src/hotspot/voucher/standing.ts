import type { HotspotUser } from '@/routeros/menus/users';
import { lastCount } from '../books/cards';
import { batchOrigin, isCounterSale } from '../comment/origin';
import type { DeviceRecords } from './evidence';
import { confirmedCode } from './issued';
import type { VoucherStatus } from './status';

/**
 * Only `unused` is stock. `held` has not been used either, but belongs to someone or was set aside: it was
 * handed over, reset, given another comment or disabled. `removed` left the router with no sale recorded.
 * `counted` is of a batch in which a seller's count found cards sold that had not logged in. Nothing tells which.
 */
export type Standing = 'unused' | 'counted' | 'held' | 'in-use' | 'finished' | 'removed';

/** A user's place in its batch. */
export function standingOf(
  user: HotspotUser,
  { stage }: VoucherStatus,
  { issued, books }: DeviceRecords,
): Standing {
  if (stage !== 'unused') return stage;
  const { name, comment, disabled } = user;
  const isStock =
    batchOrigin(comment)?.key === comment &&
    !disabled &&
    !isCounterSale(comment) &&
    confirmedCode(name, issued)?.code.handedOverAt === undefined;
  if (!isStock) return 'held';
  return lastCount(books, comment)?.unused ? 'counted' : 'unused';
}
