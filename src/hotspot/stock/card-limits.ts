import { groupBy } from '@/lib/group-by';
import { mapInSlices } from '@/lib/in-slices';
import type { Command, Run } from '@/routeros/command';
import type { Profile } from '@/routeros/menus/profiles';
import { userChanges, users, type HotspotUser } from '@/routeros/menus/users';
import { batches, type Batch } from '@/storage/tables/batches';
import { planLimits, type KnownLimits } from '@/storage/tables/plan-limits';
import { batchComment, batchOrigin, hasVoucherComment, isCounterSale } from '../comment/origin';
import type { RouterTarget } from '../router-target';
import { EXPIRED_MARK, isEnded } from '../voucher/ending';
import { hasLimits, LIMITS, limitsOf, sameLimits, type Limits } from '../voucher/limits';
import {
  changeKnownLimits,
  hasOwnLimits,
  knownLimitsOf,
  soldLimits,
  type Renewed,
  type SoldLimits,
} from './sold-limits';

type Card = Pick<HotspotUser, 'profile' | 'comment'> & Limits;

const NO_LIMITS = limitsOf({});
const LIMIT_FIELDS = Object.keys(userChanges(NO_LIMITS));
/** More would be no choice that anyone could read. */
const MOST_KINDS = 6;
/** A router cannot send just a few rows. But codes are random, so those that start with one character are a sample. */
const SAMPLE = ['mn', 'MN', '56'].flatMap(([from, to], place) => [
  `>name=${from}`,
  `<name=${to}`,
  '#&',
  ...(place > 0 ? ['#|'] : []),
]);

/** Query words that keep out the users of a plan that have exactly these limits. */
function without(profile: string, limits: Limits): string[] {
  const tests = Object.entries(userChanges(limits)).flatMap(([field, value]) =>
    /^0s?$/.test(value) ? [`-${field}`, `${field}=${value}`, '#|', '#&'] : [`${field}=${value}`, '#&'],
  );
  return [`profile=${profile}`, ...tests, '#!'];
}

async function readCards(run: Run, where: Command['where'], narrow: string[]): Promise<Card[]> {
  const fields = ['profile', 'comment', ...LIMIT_FIELDS];
  const rows = await run({ menu: users.path, verb: 'print', fields, where, narrow }, { long: true });
  return (await mapInSlices(rows, (row) => users.parse({ ...row, '.id': '' }))).filter(
    (user) => !isEnded(user),
  );
}

/** Printed cards that nobody has used, by plan. Those made here count as they were made. */
async function readStock(
  run: Run,
  plans: Profile[],
  made: Batch[],
  narrow: string[] = [],
): Promise<Map<string, Card[]>> {
  const ours = new Map(made.map((batch) => [batchComment(batch.id), batch]));
  const found = await readCards(run, { profile: plans.map(({ name }) => name), uptime: '0s' }, narrow);
  const cards = [...groupBy(found, ({ comment }) => comment)].flatMap(([comment, some]) => {
    if (batchOrigin(comment)?.key !== comment || isCounterSale(comment)) return [];
    const batch = ours.get(comment);
    return some.map((card) => (batch?.profile === card.profile ? { ...card, ...limitsOf(batch) } : card));
  });
  return groupBy(cards, ({ profile }) => profile);
}

/** The commonest first. A card unlike all the others of its batch was topped up or edited, and is no kind. */
function kindsOf(cards: readonly Card[] = []): Limits[] {
  const batchSizes = groupBy(cards, ({ comment }) => comment);
  const kinds = [...groupBy(cards, (card) => LIMITS.map((limit) => card[limit]).join()).values()];
  return kinds
    .filter(([card, other]) => other ?? (batchSizes.get(card?.comment ?? '')?.length ?? 0) < 3)
    .sort((a, b) => b.length - a.length)
    .slice(0, MOST_KINDS)
    .map(([card = NO_LIMITS]) => limitsOf(card));
}

/**
 * Brings up to date what this device knows of the cards of these plans, for `soldLimits`. It asks the router only
 * for cards unlike those that it knows, at first from a sample, so it is usually one request with an empty reply.
 */
export async function learnCardLimits(
  target: RouterTarget,
  wanted: readonly Profile[],
  allProfiles: readonly Profile[],
): Promise<void> {
  const { run, storage, routerId } = target;
  const knownOf = (plan: Profile): Partial<KnownLimits> =>
    knownLimitsOf(plan, storage.list(planLimits, routerId), allProfiles) ?? {};
  const plans = wanted.filter((plan) => !hasOwnLimits(plan) && !knownOf(plan).answer);
  const made = storage.list(batches, routerId).filter(({ counterSale }) => !counterSale);
  made.sort((a, b) => b.createdAt - a.createdAt);

  const sample = await readStock(
    run,
    plans.filter((plan) => !knownOf(plan).stock),
    made,
    SAMPLE,
  );
  function stockOf(plan: Profile): Limits[] {
    const sampled = sample.get(plan.name) ?? [];
    const alike = sampled.length > 1 && sampled.every((card) => sameLimits(card, sampled[0] ?? {}));
    return knownOf(plan).stock ?? (alike ? kindsOf(sampled) : []);
  }
  const familiar = plans.flatMap((plan) => stockOf(plan).flatMap((kind) => without(plan.name, kind)));
  const fresh = await readStock(run, plans, made, familiar);
  const isNew = (plan: Profile): boolean =>
    fresh.get(plan.name)?.some((card) => !stockOf(plan).some((kind) => sameLimits(kind, card))) ?? false;
  // The kinds that it knew may have sold out since.
  const whole = await readStock(
    run,
    plans.filter((plan) => stockOf(plan).length > 0 && isNew(plan)),
    made,
  );

  for (const plan of plans) {
    let stock = stockOf(plan);
    const cards = whole.get(plan.name) ?? [];
    // A last card alone may have been topped up.
    if (cards.length > 1) stock = kindsOf(cards);
    if (stock.length === 0) stock = kindsOf(fresh.get(plan.name));
    const lastMade = made.find(({ profile }) => profile === plan.name);
    if (stock.length === 0 && lastMade) stock = [limitsOf(lastMade)];
    const unknown = stock.length === 0 && !knownOf(plan).running?.length;
    const change = unknown ? { running: await readRunningKinds(run, plan) } : { stock };
    await changeKnownLimits(target, plan, allProfiles, change);
  }
}

async function readRunningKinds(run: Run, { name }: Profile): Promise<Limits[]> {
  const narrow = [...without(name, NO_LIMITS), `limit-uptime=${EXPIRED_MARK}s`, '#!'];
  const found = await readCards(run, { profile: name }, narrow);
  return kindsOf(
    found.filter((card) => hasLimits(card) && (!card.comment || hasVoucherComment(card.comment))),
  );
}

export async function readSoldLimits(
  target: RouterTarget,
  plan: Profile,
  allProfiles: readonly Profile[],
  renewed?: Renewed,
): Promise<SoldLimits> {
  await learnCardLimits(target, [plan], allProfiles);
  const known = knownLimitsOf(plan, target.storage.list(planLimits, target.routerId), allProfiles);
  return soldLimits(plan, known, renewed);
}
