import { mapInSlices } from '@/lib/in-slices';
import type { HotspotUser } from '@/routeros/menus/users';
import { isMember } from '../comment/member';
import { plainText, searchForm } from '../input/typed-text';
import type { DeviceRecords, Evidence } from '../voucher/evidence';
import { batchKeyOf, isVoucher } from '../voucher/membership';
import { voucherStatus, type VoucherStatus } from '../voucher/status';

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

const searchTextOf = ({ name, profile, comment }: HotspotUser): string =>
  searchForm(`${name}\n${profile}\n${comment}`);

type Lister = (
  all: readonly HotspotUser[],
  records: DeviceRecords,
  evidence: Evidence | undefined,
  /** Users whose rows are older than their logins, and are being read again. */
  outdated?: ReadonlySet<string>,
) => Promise<ListedUser[]>;

/** Makes a function that lists users a slice at a time, and redoes only the work whose inputs changed. */
export function createLister(): Lister {
  // By id, since a WeakMap of this size makes every garbage collection slow.
  const known = new Map<string, ListedUser & { records: DeviceRecords; evidence: Evidence | undefined }>();
  return (all, records, evidence, outdated) =>
    mapInSlices(all, (user) => {
      const last = known.get(user.id);
      const same = last?.user === user && last.records === records;
      const isOutdated = outdated?.has(user.name) === true;
      if (same && last.evidence === evidence && !isOutdated) return last;
      const searchText = last?.user === user ? last.searchText : searchTextOf(user);
      const voucher = same ? last.voucher : isVoucher(user, records);
      const batchKey = same ? last.batchKey : batchKeyOf(user, records);
      const status = evidence && voucherStatus(user, evidence);
      const entry = { user, searchText, voucher, batchKey, status, records, evidence };
      if (!isOutdated) known.set(user.id, entry);
      // Its stamp may be on the way.
      else if (status?.problem === 'never-stamped') status.problem = undefined;
      return entry;
    });
}

const KINDS: Record<UserFilter['kind'], (entry: ListedUser) => boolean> = {
  all: () => true,
  vouchers: ({ voucher }) => voucher,
  unused: ({ user, status }) => status?.stage === 'unused' && !isMember(user),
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
