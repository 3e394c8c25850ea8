import type { Profile } from '@/routeros/menus/profiles';
import { cardPrice, readPlanHeader, type PlanTerms } from '../plan';

export interface Plan extends Profile {
  terms: PlanTerms;
}

/** The profiles that carry terms, cheapest first. */
export function plansOnSale(allProfiles: readonly Profile[]): Plan[] {
  return allProfiles
    .flatMap((profile) => {
      const terms = readPlanHeader(profile.onLogin);
      return terms ? [{ ...profile, terms }] : [];
    })
    .sort((a, b) => cardPrice(a.terms) - cardPrice(b.terms) || a.terms.validity - b.terms.validity);
}
