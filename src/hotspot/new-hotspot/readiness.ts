import { profiles } from '@/routeros/menus/profiles';
import { ifAvailable } from '@/routeros/menus/menu';
import { routerChanges } from '@/storage/tables/router-changes';
import { plansOnSale } from '../profiles/plans-on-sale';
import type { RouterTarget } from '../router-target';
import { checkHotspot } from '../setup/check-hotspot';
import { checkInternet } from '../setup/check-network';
import { checkTime } from '../setup/check-time';
import { needsSetUp, type Finding, type Trouble } from '../setup/finding';
import { surveyRouter, type Survey } from './survey';

/** Set-up cannot start until someone has dealt with these. */
const BLOCKERS: Trouble[] = ['no-package', 'hotspot-blocked', 'scheduler-blocked', 'flagged'];

export interface Readiness {
  findings: Finding[];
  blockers: Finding[];
  survey: Survey;
  /** Of the plans that the router sells already, in seconds. */
  validities: number[];
}

/** Null for a router that has a hotspot, where set-up has no business. */
export async function readReadiness({ run, storage, routerId }: RouterTarget): Promise<Readiness | null> {
  const hotspot = await checkHotspot(run);
  const wasCutOff = storage.get(routerChanges, { routerId, id: 'hotspot' })?.state === 'applying';
  if (!wasCutOff && !hotspot.some(needsSetUp)) return null;
  const [internet, time, survey, all = []] = await Promise.all([
    checkInternet(run),
    checkTime(run),
    surveyRouter(run),
    ifAvailable(profiles.list(run)),
  ]);
  return {
    findings: [...hotspot, ...internet, ...time],
    blockers: hotspot.filter(({ trouble }) => BLOCKERS.includes(trouble)),
    survey,
    validities: plansOnSale(all).map(({ terms }) => terms.validity),
  };
}
