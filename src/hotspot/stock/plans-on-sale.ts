import { ifAvailable } from '@/routeros/menus/menu';
import type { Profile } from '@/routeros/menus/profiles';
import { schedulerAllowed } from '@/routeros/menus/scheduler';
import { clockSettings } from '@/routeros/menus/time-source';
import { readSchedule } from '../expiry/monitor-entry';
import { planFault, type PlanTrouble } from '../expiry/plan-trouble';
import { usesOurMonitor } from '../expiry/script-owner';
import { proveScripts } from '../expiry/self-test';
import type { RouterTarget } from '../expiry/target';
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

/** Why each plan's vouchers might never expire, by its id. It costs the same few requests for any number of plans. */
export async function planTroubles(
  target: RouterTarget,
  plans: readonly Plan[],
): Promise<Map<string, PlanTrouble>> {
  const troubles = new Map<string, PlanTrouble>();
  const expiring = plans.filter(({ terms }) => terms.validity > 0);
  if (expiring.length === 0) return troubles;
  const [schedule, allowed, clock] = await Promise.all([
    readSchedule(target.run),
    ifAvailable(schedulerAllowed.only(target.run)),
    ifAvailable(clockSettings.only(target.run)),
  ]);
  for (const plan of expiring) {
    const fault =
      allowed === false ? 'scheduler-blocked' : planFault(target, plan, schedule, clock?.dateStyle);
    if (fault) troubles.set(plan.id, fault);
  }
  const ours = expiring.filter((plan) => usesOurMonitor(plan) && !troubles.has(plan.id));
  const failedTest = ours.length > 0 && (await proveScripts(target));
  if (failedTest) for (const { id } of ours) troubles.set(id, failedTest.reason);
  return troubles;
}
