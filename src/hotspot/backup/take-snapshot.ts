import { mapInSlices } from '@/lib/in-slices';
import { identified } from '@/routeros/menus/menu';
import { isCustomer, userDetails } from '@/routeros/menus/users';
import type { RouterTarget } from '../router-target';
import { portableUser } from '../users/portable-user';
import { readRawBytes } from '../users/raw-bytes';
import { readEvidence } from '../voucher/evidence';
import { logSnapshot } from './change-log';
import { saveMembers } from './members';
import { readPlans } from './read-plans';
import { keptTermsOf } from './saved-terms';
import type { SavedUser, Snapshot } from './snapshot';

/** Most fields of most users are empty, and a site may have 50,000. */
function withoutEmpty(user: SavedUser): SavedUser {
  const { name, password, profile, comment } = user;
  const filled = Object.fromEntries(Object.entries(user).filter(([, value]) => value));
  return { name, password, profile, comment, ...filled };
}

/** Reads the plans and users, and brings the phone's sales up to date. It writes nothing to the router. */
export async function takeSnapshot(target: RouterTarget): Promise<Snapshot> {
  const { run, storage, routerId } = target;
  const takenAt = Date.now();
  const loggedAt = await logSnapshot(storage, routerId);

  const print = { menu: userDetails.path, verb: 'print', fields: userDetails.fields };
  const rows = identified(await run(print, { long: true }));
  // After the users: a session that ends in between must not be counted in both.
  const evidence = await readEvidence(target);
  // A router that shows other passwords leaves out only an empty one.
  const showsPasswords = rows.some(({ password = '' }) => /[^*]/.test(password));
  const listed = await mapInSlices(rows, (row) =>
    userDetails.parse(showsPasswords ? { password: '', ...row } : row),
  );
  const customers = listed.filter(isCustomer);
  const raw = await readRawBytes(run, customers);

  const users = await mapInSlices(customers, (user) =>
    withoutEmpty({
      ...portableUser(user, evidence),
      unreadable: user.unreadable,
      lastSoldAt: evidence.sales.salesOf(user.name).at(-1)?.at,
      rawBytes: raw.get(user.id),
    }),
  );
  const plans = (await readPlans(run)).map(
    ({ id, name, rateLimit, sharedUsers, sessionTimeout, onLogin, settings, rawBytes }) => ({
      idThen: id,
      name,
      rateLimit,
      sharedUsers,
      sessionTimeout,
      onLogin,
      settings,
      keptTerms: keptTermsOf({ onLogin }, evidence.kept),
      rawBytes,
    }),
  );
  return {
    takenAt,
    loggedAt,
    routerTime: evidence.now,
    plans,
    users,
    members: await saveMembers(run, users),
  };
}
