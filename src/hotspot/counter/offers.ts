import type { Profile } from '@/routeros/menus/profiles';
import { NO_TERMS, readPlanHeader, type Plan, type PlanTerms } from '../plan';
import { plansOnSale } from '../profiles/plans-on-sale';
import { hasOwnLimits, type SoldLimits } from '../stock/sold-limits';
import type { Limits } from '../voucher/limits';
import type { QuickPrint } from './quick-print';

/** One thing to sell. Several can share a plan, and differ in their limits. */
export interface Offer extends Plan {
  key: string;
  label: string;
  terms: PlanTerms & Partial<Limits>;
  server?: string;
  /** Where its limits come from its cards or from the operator. With `ask`, it cannot be sold yet. */
  sold?: SoldLimits;
}

export function withLimits(offer: Offer, limits: Limits): Offer {
  return { ...offer, terms: { ...offer.terms, ...limits } };
}

function packagesOf(plan: Plan, quickPrints: readonly QuickPrint[]): Offer[] {
  return quickPrints
    .filter(({ profile }) => profile === plan.name)
    .map(({ id, label, server, timeLimit, dataLimit }) => ({
      ...plan,
      key: plan.id + id,
      label,
      server,
      terms: { ...plan.terms, timeLimit, dataLimit },
    }));
}

/**
 * A plan with no limits of its own is sold as its Quick Print packages, where it has any. Those on plain
 * profiles go last, so that no tile moves when they arrive.
 */
export function offersOf(
  allProfiles: readonly Profile[],
  quickPrints: readonly QuickPrint[],
  soldWith: (plan: Plan) => SoldLimits | undefined,
): Offer[] {
  const onPlans = plansOnSale(allProfiles).flatMap((plan): Offer[] => {
    const offer = { ...plan, key: plan.id, label: plan.name };
    if (hasOwnLimits(plan)) return [offer];
    const packages = packagesOf(plan, quickPrints);
    if (packages.length > 0) return packages;
    const sold = soldWith(plan);
    return sold ? [{ ...(sold.ask ? offer : withLimits(offer, sold.limits)), sold }] : [];
  });
  const onPlain = allProfiles
    .filter(({ onLogin }) => !readPlanHeader(onLogin))
    .flatMap((profile) => packagesOf({ ...profile, terms: NO_TERMS }, quickPrints));
  return [...onPlans, ...onPlain];
}
