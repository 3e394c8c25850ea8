import type { Profile } from '@/routeros/menus/profiles';
import type { HotspotUser } from '@/routeros/menus/users';
import { put } from '@/storage/table';
import type { Batch } from '@/storage/tables/batches';
import { planLimits, type KnownLimits } from '@/storage/tables/plan-limits';
import { hasVoucherComment } from '../comment/origin';
import { readPlanHeader, termsOf } from '../plan';
import type { RouterTarget } from '../router-target';
import { scriptOwner } from '../scripts/script-owner';
import { ownTimeLimit } from '../voucher/ending';
import { hasLimits, limitsOf, type Limits } from '../voucher/limits';

export interface SoldLimits {
  /** When `ask` is true, only the likeliest. */
  limits: Limits;
  /** Its cards differ or it has none, and the operator has not said. */
  ask: boolean;
  /** The kinds that its cards have. */
  choices: Limits[];
}

/** A voucher that is being renewed, with its batch if this device made it. */
export interface Renewed {
  user: HotspotUser;
  batch: Batch | undefined;
}

export const hasOwnLimits = (profile: Profile): boolean => hasLimits(termsOf(profile));

/** A user on a plain profile that is no voucher was never sold, and need have nothing in common with the others. */
export function keepsOwnLimits({ comment }: HotspotUser, profile: Profile): boolean {
  return !readPlanHeader(profile.onLogin) && !hasVoucherComment(comment);
}

/** A record under a name that the router no longer has is this plan's from before it was renamed. */
export function knownLimitsOf(
  { id, name }: Profile,
  allKnown: readonly KnownLimits[],
  allProfiles: readonly Profile[],
): KnownLimits | undefined {
  const inUse = (known: KnownLimits): boolean => allProfiles.some((each) => each.name === known.profile);
  return (
    allKnown.find(({ profile }) => profile === name) ??
    allKnown.find((known) => known.profileId === id && !inUse(known))
  );
}

/**
 * The limits that a plan is sold with. Sell, Renew, Change plan and the form for new vouchers all ask this.
 * They are the plan's own, or else the operator's answer, or else those that all of its cards have.
 */
export function soldLimits(plan: Profile, known: KnownLimits | undefined, renewed?: Renewed): SoldLimits {
  const { stock = [], running = [], answer } = known ?? {};
  const choices = stock.length > 0 ? stock : running;
  const settled = (source: Partial<Limits>): SoldLimits => ({
    limits: limitsOf(source),
    ask: false,
    choices,
  });
  if (hasOwnLimits(plan)) return settled(termsOf(plan));

  const { user, batch } = renewed?.user.profile === plan.name ? renewed : ({} as Partial<Renewed>);
  const present = user ? { ...user, timeLimit: ownTimeLimit(user) ?? 0 } : {};
  if (user && keepsOwnLimits(user, plan)) return settled(present);
  // Where one profile is sold in several sizes, a card keeps its own. A counter sale may have had none by mistake.
  const ownSize = batch?.profile === plan.name && (!batch.counterSale || hasLimits(batch));
  if (ownSize && stock.length !== 1) return settled(batch);
  const agreed = answer ?? (stock.length === 1 ? stock[0] : undefined);
  if (agreed) return settled(agreed);

  // This app's form has fields for limits, so an operator who left them empty has answered. Mikhmon's has none.
  const ask = choices.length > 0 || hasLimits(present) || scriptOwner(plan) === 'mikhmon';
  return { ...settled(choices[0] ?? {}), ask };
}

export function changeKnownLimits(
  { storage, routerId }: RouterTarget,
  plan: Profile,
  allProfiles: readonly Profile[],
  change: Partial<Pick<KnownLimits, 'stock' | 'running' | 'answer'>>,
): Promise<void> {
  return storage.save(() => {
    const known = knownLimitsOf(plan, storage.list(planLimits, routerId), allProfiles);
    const next = { stock: [], running: [], ...known, ...change, profile: plan.name, profileId: plan.id };
    const same = JSON.stringify(next) === JSON.stringify(known);
    return same ? [] : [put(planLimits, { routerId, id: plan.name }, next)];
  });
}
