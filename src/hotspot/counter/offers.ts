import type { Profile } from '@/routeros/menus/profiles';
import { NO_TERMS, readPlanHeader, type Plan } from '../plan';
import { plansOnSale } from '../profiles/plans-on-sale';
import type { QuickPrint } from './quick-print';

/** One thing to sell. Several can share a plan, and differ in their limits. */
export interface Offer extends Plan {
  key: string;
  label: string;
  server?: string;
}

export const hasLimits = ({ terms }: Plan): boolean => terms.timeLimit > 0 || terms.dataLimit > 0;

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
export function offersOf(allProfiles: readonly Profile[], quickPrints: readonly QuickPrint[]): Offer[] {
  const onPlans = plansOnSale(allProfiles).flatMap((plan) => {
    const packages = hasLimits(plan) ? [] : packagesOf(plan, quickPrints);
    return packages.length > 0 ? packages : [{ ...plan, key: plan.id, label: plan.name }];
  });
  const onPlain = allProfiles
    .filter(({ onLogin }) => !readPlanHeader(onLogin))
    .flatMap((profile) => packagesOf({ ...profile, terms: NO_TERMS }, quickPrints));
  return [...onPlans, ...onPlain];
}
