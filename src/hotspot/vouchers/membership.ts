import type { HotspotUser } from '@/routeros/menus/users';
import type { Batch } from '@/storage/tables/batches';
import { batchComment, batchOrigin, hasVoucherComment } from '../voucher-origin';

/** Our batches by the names of their users, since a comment may not outlive the first login. */
export type Members = ReadonlyMap<string, Batch>;

type Named = Pick<HotspotUser, 'name' | 'comment'>;

export function batchMembers(all: readonly Batch[]): Members {
  const members = new Map<string, Batch>();
  for (const batch of all) {
    for (const { name, state } of batch.codes) if (state === 'confirmed') members.set(name, batch);
  }
  return members;
}

export function isVoucher({ name, comment }: Named, members: Members): boolean {
  return members.has(name) || hasVoucherComment(comment);
}

/** The comment that the user's batch was made with, whether by this app or by Mikhmon. */
export function batchKeyOf({ name, comment }: Named, members: Members): string | undefined {
  const batch = members.get(name);
  return batchOrigin(comment)?.key ?? (batch && batchComment(batch.id));
}
