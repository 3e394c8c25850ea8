import type { Run } from '@/routeros/command';
import type { RouterError } from '@/routeros/failure';
import { readChoices } from '@/routeros/menus/choices';
import { ifAvailable } from '@/routeros/menus/menu';
import { pppProfiles, secretDetails, secrets } from '@/routeros/menus/ppp';
import { writeFlag } from '@/routeros/values/scalars';
import { isMember } from '../comment/member';
import { booksOf } from '../members/change-member';
import { readSpeedPlans } from '../members/logins/speed-plans';
import { finishPayments } from '../members/payments';
import { settled } from '../members/period';
import { readMembers, readMembersOf } from '../members/roster';
import { keepWatch, readWatches } from '../members/suspension/watch';
import type { RouterTarget } from '../router-target';
import { readableText } from '../users/foreign-bytes';
import { isRefusal } from '../users/outcome';
import type { SavedMembers } from './snapshot';

type Args = Record<string, string>;

const filled = (args: Record<string, string | undefined>): Args =>
  Object.fromEntries(Object.entries(args).flatMap(([name, value]) => (value ? [[name, value]] : [])));

/** Members on the hotspot are among `users` already. */
export async function saveMembers(
  run: Run,
  users: readonly { comment: string }[],
): Promise<SavedMembers | undefined> {
  const homes = await readMembersOf(run, 'pppoe', secretDetails);
  if (homes.length === 0 && !users.some(isMember)) return undefined;
  const [{ rules }, plans = []] = await Promise.all([readWatches(run), readSpeedPlans(run)]);
  const used = new Set([rules.latePlan, ...homes.flatMap(({ plan, login }) => [plan, login.profile])]);
  return {
    rules,
    speedPlans: plans
      .filter(({ name, price }) => used.has(name) || price > 0)
      .map(({ name, rateLimit, addressPool, comment, settings }) =>
        filled({
          ...settings,
          name,
          comment: readableText(comment),
          'rate-limit': rateLimit,
          'remote-address': addressPool,
        }),
      ),
    secrets: homes.map(({ login: { name, password, profile, service, comment, disabled, settings } }) => ({
      ...settings,
      ...{ name, profile, service, comment: readableText(comment), disabled: writeFlag(disabled) },
      ...(password !== undefined && { password }),
    })),
  };
}

export interface MissingPppoe extends Pick<SavedMembers, 'speedPlans' | 'secrets'> {
  /** A reason for each secret that is not to be added. */
  leftOut: ('there' | 'no-password' | 'no-pppoe')[];
  present: ReadonlySet<string>;
}

/** The app makes no PPPoE server or pool, so a member whose plan needs one that is missing waits for it. */
export async function missingPppoe(run: Run, saved: SavedMembers | undefined): Promise<MissingPppoe> {
  const missing: MissingPppoe = { speedPlans: [], secrets: [], leftOut: [], present: new Set() };
  if (!saved?.secrets.length) return missing;
  const [plans, there = [], pools] = await Promise.all([
    readSpeedPlans(run),
    ifAvailable(secrets.list(run, undefined, { long: true })),
    readChoices(run, 'addressPool'),
  ]);
  const isKnown = (address = ''): boolean => /^[\d.]*$/.test(address) || pools.includes(address);
  const names = new Set<string | undefined>(plans?.map(({ name }) => name));
  if (plans)
    missing.speedPlans = saved.speedPlans.filter(
      (plan) => !names.has(plan.name) && isKnown(plan['remote-address']) && isKnown(plan['local-address']),
    );
  for (const { name } of missing.speedPlans) names.add(name);
  missing.present = new Set(there.map(({ name }) => name));
  for (const secret of saved.secrets) {
    if (missing.present.has(secret.name ?? '')) missing.leftOut.push('there');
    else if (secret.password === undefined) missing.leftOut.push('no-password');
    else if (!names.has(secret.profile)) missing.leftOut.push('no-pppoe');
    else missing.secrets.push(secret);
  }
  return missing;
}

/** After the books have been carried over, so that nobody who has paid since the backup is suspended. */
export async function putMembers(
  target: RouterTarget,
  saved: SavedMembers | undefined,
  missing: MissingPppoe,
  onAdded: (name: string) => void,
  signal?: AbortSignal,
): Promise<void> {
  if (!saved) return;
  const { run } = target;
  let refusal: RouterError | undefined;
  const goOn = (error: unknown): void => {
    if (!isRefusal(error)) throw error;
    refusal ??= error;
  };
  for (const plan of missing.speedPlans) await pppProfiles.add(run, plan).catch(goOn);
  for (const secret of missing.secrets) {
    if (signal?.aborted) return;
    await secrets.add(run, secret).then(() => onAdded(secret.name ?? ''), goOn);
  }
  const [members, books, { entries }] = await Promise.all([
    readMembers(run),
    booksOf(target),
    readWatches(run),
  ]);
  await finishPayments(
    target,
    members.filter((member) => settled(member, books) !== member),
  );
  const hasOwnRules = Object.values(entries).some(Boolean);
  await keepWatch(run, [...new Set(members.map(({ kind }) => kind))], hasOwnRules ? undefined : saved.rules);
  if (refusal) throw refusal;
}
