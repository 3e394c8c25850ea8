import type { HotspotUser } from '@/routeros/menus/users';
import { batchOrigin, isCounterSale } from '../comment/origin';
import type { DeviceRecords } from './evidence';
import { confirmedCode } from './issued';
import type { VoucherStatus } from './status';

/**
 * Only `unused` is stock. `held` has not been used either, but belongs to someone or was set aside: it was
 * handed over, reset, given another comment or disabled. `removed` left the router with no sale recorded.
 */
export type Standing = 'unused' | 'held' | 'in-use' | 'finished' | 'removed';

/** A user's place in its batch. */
export function standingOf(user: HotspotUser, { stage }: VoucherStatus, { issued }: DeviceRecords): Standing {
  if (stage !== 'unused') return stage;
  const { name, comment, disabled } = user;
  const isStock =
    batchOrigin(comment)?.key === comment &&
    !disabled &&
    !isCounterSale(comment) &&
    confirmedCode(name, issued)?.code.handedOverAt === undefined;
  return isStock ? 'unused' : 'held';
}
