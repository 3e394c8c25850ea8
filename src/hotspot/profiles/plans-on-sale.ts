import type { Profile } from '@/routeros/menus/profiles';
import { readPlanHeader, cardPrice, type Plan } from '../plan';
import { REHEARSAL } from '../scripts/edition';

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
