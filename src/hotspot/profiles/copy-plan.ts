import { ifAvailable } from '@/routeros/menus/menu';
import { profiles, type Profile } from '@/routeros/menus/profiles';
import { listEntryRows } from '@/routeros/menus/sales-records';
import { sites } from '@/storage/tables/sites';
import { savePlan, type ConsentRequest, type SaveOutcome } from '../expiry/save-plan';
import { cardPrice, termsOf, writePlanHeader, type PlanTerms } from '../plan';
import type { RouterTarget } from '../router-target';
import { RecordLedger, recordOf } from '../sales/ledger';
import { NO_RATE_LIMIT } from './speed';

/** What the operator has said yes to so far. */
export interface Agreed {
  currency?: boolean;
  replacing?: boolean;
  consent?: ConsentRequest;
}

export type CopyOutcome =
  | SaveOutcome
  | { kind: 'already-there' }
  | { kind: 'name-taken' }
  | { kind: 'other-currency'; currency: string };

/** Earlier terms, and another tool's fields, belong to the router that has them. */
const ownTerms = (profile: Profile): PlanTerms => ({ ...termsOf(profile), kept: undefined, otherFields: [] });

function whatIsCopied(profile: Profile): string {
  const { rateLimit, sharedUsers, sessionTimeout } = profile;
  return JSON.stringify([
    rateLimit || NO_RATE_LIMIT,
    sharedUsers,
    sessionTimeout,
    writePlanHeader(ownTerms(profile)),
  ]);
}

/** Asks the router too, since this device may never have opened it. */
async function currencyOf({ run, storage, routerId }: RouterTarget): Promise<string> {
  const rows = (await ifAvailable(listEntryRows(run, { which: 'shop' }))) ?? [];
  const shop = (await RecordLedger.of(rows.map(recordOf))).books.all('shop').at(-1);
  const site = storage.get(sites, { routerId });
  const latest = (site?.entryAt ?? 0) > (shop?.at ?? 0) ? site : shop;
  return (latest?.currency || site?.currency || '').toUpperCase();
}

/**
 * Saves another router's profile here, as the form would. Its address pool, parent queue and anyone else's script
 * are left behind, since they name things of that router. Nothing is written until every question is answered.
 */
export async function copyPlan(
  target: RouterTarget,
  { profile, currency }: { profile: Profile; currency: string },
  agreed: Agreed = {},
): Promise<CopyOutcome> {
  const { name, sharedUsers, sessionTimeout } = profile;
  const terms = ownTerms(profile);
  const there = (await profiles.list(target.run)).find((other) => other.name === name);
  if (there && whatIsCopied(there) === whatIsCopied(profile)) return { kind: 'already-there' };
  if (!agreed.currency && currency !== '' && cardPrice(terms) > 0) {
    const theirs = await currencyOf(target);
    if (theirs !== '' && theirs !== currency.toUpperCase())
      return { kind: 'other-currency', currency: theirs };
  }
  if (there && !agreed.replacing) return { kind: 'name-taken' };

  const rateLimit = profile.rateLimit || (there?.rateLimit ? NO_RATE_LIMIT : undefined);
  const fields = { rateLimit, sharedUsers, sessionTimeout, ...(!there && { name }) };
  const { otherFields } = termsOf(there);
  return savePlan(target, { id: there?.id, fields, terms: { ...terms, otherFields } }, agreed.consent);
}
