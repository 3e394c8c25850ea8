import { mapInSlices } from '@/lib/in-slices';
import type { HotspotUser } from '@/routeros/menus/users';
import { plainText, searchForm } from '../input/typed-text';
import { voucherStatus, type StatusContext, type VoucherStatus } from '../voucher-status';
import { batchKeyOf, isVoucher, type Members } from '../vouchers/membership';

/** A user with everything that a filter asks about, so that a keystroke computes nothing. */
export interface ListedUser {
  user: HotspotUser;
  searchText: string;
  voucher: boolean;
  batchKey: string | undefined;
  /** Undefined until all that it depends on has been read. */
  status: VoucherStatus | undefined;
}

export interface UserFilter {
  search: string;
  kind: 'all' | 'vouchers' | 'unused' | 'expired';
  profile?: string;
  batchKey?: string;
}

export const NO_FILTER: UserFilter = { search: '', kind: 'all' };

function factsOf(user: HotspotUser, members: Members): Omit<ListedUser, 'user' | 'status'> {
  return {
    searchText: searchForm(`${user.name}\n${user.profile}\n${user.comment}`),
    voucher: isVoucher(user, members),
    batchKey: batchKeyOf(user, members),
  };
}

/** Makes a function that lists users a slice at a time, and redoes only the work whose inputs changed. */
export function createLister(
  members: Members,
): (all: readonly HotspotUser[], context: StatusContext | undefined) => Promise<ListedUser[]> {
  // By id, since a WeakMap of this size makes every garbage collection slow.
  const known = new Map<string, ListedUser & { context: StatusContext | undefined }>();
  return (all, context) =>
    mapInSlices(all, (user) => {
      const last = known.get(user.id);
      if (last?.user === user && last.context === context) return last;
      const { searchText, voucher, batchKey } = last?.user === user ? last : factsOf(user, members);
      const status = context && voucherStatus(user, context);
      const entry = { user, searchText, voucher, batchKey, status, context };
      known.set(user.id, entry);
      return entry;
    });
}

const KINDS: Record<UserFilter['kind'], (entry: ListedUser) => boolean> = {
  all: () => true,
  vouchers: ({ voucher }) => voucher,
  unused: ({ status }) => status?.stage === 'unused',
  expired: ({ status }) => status?.stage === 'finished',
};

export function filterUsers(
  entries: readonly ListedUser[],
  { search, kind, profile, batchKey }: UserFilter,
): ListedUser[] {
  const text = plainText(search);
  const ofKind = KINDS[kind];
  return entries.filter(
    (entry) =>
      (text === '' || entry.searchText.includes(text)) &&
      (profile === undefined || entry.user.profile === profile) &&
      (batchKey === undefined || entry.batchKey === batchKey) &&
      ofKind(entry),
  );
}

/** A router shows the id of a profile that no longer exists. */
export function isDeletedProfile(profile: string): boolean {
  return /^\*[0-9A-F]+$/.test(profile);
}
