import type { Profile } from '@/routeros/menus/profiles';
import { readPlanHeader, cardPrice, type Plan } from '../plan';
import { isRehearsalPlan } from '../scripts/edition';

/** The profiles that carry terms, cheapest first. */
export function plansOnSale(allProfiles: readonly Profile[]): Plan[] {
  return allProfiles
    .flatMap((profile) => {
      const terms = readPlanHeader(profile.onLogin);
      return terms && !isRehearsalPlan(profile) ? [{ ...profile, terms }] : [];
    })
    .sort((a, b) => cardPrice(a.terms) - cardPrice(b.terms) || a.terms.validity - b.terms.validity);
}
