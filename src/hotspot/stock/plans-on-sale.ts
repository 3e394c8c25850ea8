import type { Profile } from '@/routeros/menus/profiles';
import { REHEARSAL } from '../expiry/scripts/edition';
import { cardPrice, readPlanHeader, type Plan } from '../plan';
import type { QuickPrint } from './quick-print';

/** The profiles that carry terms, cheapest first. */
export function plansOnSale(allProfiles: readonly Profile[]): Plan[] {
  return allProfiles
    .flatMap((profile) => {
      const terms = readPlanHeader(profile.onLogin);
      // A self-test that was cut off leaves its plan behind, and the next one deletes it.
      return terms && !profile.onLogin.includes(REHEARSAL.tag) ? [{ ...profile, terms }] : [];
    })
    .sort((a, b) => cardPrice(a.terms) - cardPrice(b.terms) || a.terms.validity - b.terms.validity);
}

/** One thing to sell. Several can share a plan, and differ in their limits. */
export interface Offer extends Plan {
  key: string;
  label: string;
}

export const hasLimits = ({ terms }: Plan): boolean => terms.timeLimit > 0 || terms.dataLimit > 0;

/** A plan with no limits of its own is sold as its Quick Print packages, where it has any. */
export function offersOf(plans: readonly Plan[], quickPrints: readonly QuickPrint[]): Offer[] {
  return plans.flatMap((plan) => {
    const packages = hasLimits(plan) ? [] : quickPrints.filter(({ profile }) => profile === plan.name);
    if (packages.length === 0) return [{ ...plan, key: plan.id, label: plan.name }];
    return packages.map(({ id, label, timeLimit, dataLimit }) => ({
      ...plan,
      key: plan.id + id,
      label,
      terms: { ...plan.terms, timeLimit, dataLimit },
    }));
  });
}
