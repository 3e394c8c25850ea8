import { inSlices } from '@/lib/in-slices';
import type { Row, Run } from '@/routeros/command';
import { identified } from '@/routeros/menus/menu';
import { isCustomer, users, type HotspotUser } from '@/routeros/menus/users';

/** An unset limit costs nothing, since the router leaves it out. */
const LIMITS = ['limit-uptime', 'limit-bytes-total', 'limit-bytes-in', 'limit-bytes-out'];
const FIELDS = ['.id', 'name', 'profile', 'comment', 'uptime', ...LIMITS];

const HAS_DATA_LIMIT = ['limit-bytes-total', 'limit-bytes-in', '#|', 'limit-bytes-out', '#|'];
const MOVED_DATA = ['bytes-in=0', 'bytes-out=0', '#&', '#!'];
/** Those whose status the data counters can change, and those that are disabled. */
const NEEDING_REST = [...HAS_DATA_LIMIT, 'uptime=0s', '#|', ...MOVED_DATA, '#&', 'disabled=true', '#|'];

type Rest = Map<string | undefined, Partial<HotspotUser>>;

/** The fields that every row has but few rows need. Asking for them apart saves a third of the reply. */
async function readRest(run: Run): Promise<Rest> {
  const fields = ['.id', 'disabled', 'bytes-in', 'bytes-out'];
  const rows = await run({ menu: users.path, verb: 'print', fields, narrow: NEEDING_REST }, { long: true });
  const rest: Rest = new Map();
  await inSlices(identified(rows), (row) => {
    const { id, disabled, uploaded, downloaded } = users.parse(row);
    rest.set(id, { disabled, uploaded, downloaded });
  });
  return rest;
}

/**
 * Every user, with all that a status needs: the data counters may be 0 for one without a data limit.
 * `onArriving` gets the users so far, whose `disabled` and data counters are not known yet.
 */
export async function readAllUsers(
  run: Run,
  onArriving?: (soFar: () => HotspotUser[], last: boolean) => void,
): Promise<HotspotUser[]> {
  const arrived = new Map<string | undefined, HotspotUser>();
  const soFar = (): HotspotUser[] => [...arrived.values()];
  let rest: Promise<Rest> | undefined;

  function askForRest(first: Row | undefined): Promise<Rest> {
    // A minimal server sends every field anyway, and would send the whole table once more.
    const complete = !first || 'disabled' in first || 'bytes-in' in first || 'password' in first;
    rest ??= complete ? Promise.resolve<Rest>(new Map()) : readRest(run);
    return rest;
  }

  function onRows(some: readonly Row[]): void {
    for (const row of some) {
      const user = row['.id'] && users.parse(row);
      if (user && isCustomer(user)) arrived.set(user.id, user);
    }
    // A failure is reported where the same promise is awaited, after the rows.
    if (!rest) askForRest(some[0]).catch(() => undefined);
    onArriving?.(soFar, false);
  }

  const rows = await run({ menu: users.path, verb: 'print', fields: FIELDS }, { long: true, onRows });
  if (arrived.size > 0) onArriving?.(soFar, true);
  const extra = await askForRest(rows[0]);
  const all: HotspotUser[] = [];
  await inSlices(identified(rows), (row) => {
    const user = arrived.get(row['.id']) ?? users.parse(row);
    if (isCustomer(user)) all.push(extra.has(user.id) ? { ...user, ...extra.get(user.id) } : user);
  });
  return all;
}
