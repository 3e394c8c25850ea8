import type { Run } from '@/routeros/command';
import type { Batch } from '@/storage/tables/batches';
import { batchComment } from '../comment/origin';
import { addKeptTerms, keyFor, rowsOf } from '../expiry/kept-terms';
import { readPlanHeader, termsOf, type PlanTerms } from '../plan';
import { KEPT_TERMS } from '../scripts/first-login';
import { keptRowName, readKeptTerms, sameTerms, type KeptTerms } from '../voucher/own-terms';
import type { SavedPlan } from './snapshot';

type Rows = NonNullable<SavedPlan['keptTerms']>;

export function keptTermsOf(plan: Pick<SavedPlan, 'onLogin'>, all: KeptTerms): Rows | undefined {
  const key = termsOf(plan).kept?.key;
  return key === undefined
    ? undefined
    : [...rowsOf(key, all)].map(([name, { id, ...terms }]) => ({ name, ...terms }));
}

/** What the plan is made with. A batch that came after the backup and after an edit keeps what its cards say. */
export function termsToRestore(
  plan: SavedPlan,
  later: readonly Batch[],
): { terms: PlanTerms | undefined; rows: Rows } {
  const { keptTerms: rows = [] } = plan;
  const terms = readPlanHeader(plan.onLogin);
  const others = later.filter((batch) => terms && batch.profile === plan.name && !sameTerms(batch, terms));
  if (!terms || others.length === 0) return { terms, rows };
  const key = terms.kept?.key ?? keyFor(plan.name);
  const longest = Math.max(terms.kept?.longest ?? 0, ...others.map(({ validity }) => validity));
  const added = others.map(({ id, price, sellingPrice, validity }) => ({
    name: keptRowName(key, batchComment(id)),
    price,
    sellingPrice,
    validity,
  }));
  return { terms: { ...terms, kept: { key, longest } }, rows: [...rows, ...added] };
}

/** Comes before the plan is made, so that a restore that is cut off leaves no plan without them. */
export async function restoreKeptTerms(run: Run, rows: Rows): Promise<void> {
  const wanted = new Map(
    rows.filter(({ name }) => name.startsWith(KEPT_TERMS)).map((row) => [row.name, row]),
  );
  if (wanted.size > 0) await addKeptTerms(run, { present: await readKeptTerms(run), wanted });
}
