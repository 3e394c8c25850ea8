import { type } from 'arktype';
import type { Run } from '@/routeros/command';
import { defineMenu, ifAvailable } from '@/routeros/menus/menu';
import { storedScripts } from '@/routeros/menus/stored-scripts';
import type { HotspotUser } from '@/routeros/menus/users';
import { readDuration } from '@/routeros/values/duration';
import { noteOf } from '../comment/stamp';
import { readMoney, writeMoney } from '../money';
import { NO_TERMS, termsOf, type PlanTerms } from '../plan';
import { FIELD_SEPARATOR } from '../sales/sale';
import { KEPT_TERMS, ORDER_HEAD_LENGTH, writeTerms } from '../scripts/first-login';

// An edit of a plan leaves the earlier terms in rows of `/system script`, where the router's scripts look first.

/** What a voucher keeps when its plan is edited. */
export type OwnTerms = Pick<PlanTerms, 'price' | 'sellingPrice' | 'validity'>;

/** By the row's name. */
export type KeptTerms = ReadonlyMap<string, OwnTerms & { id: string }>;
export const NONE_KEPT: KeptTerms = new Map();

export function sameTerms(one: OwnTerms, other: OwnTerms): boolean {
  return (
    one.price === other.price && one.sellingPrice === other.sellingPrice && one.validity === other.validity
  );
}

/** With no `user`, the row stands for all who have that comment. */
export function keptRowName(key: string, comment: string, user = ''): string {
  return [KEPT_TERMS + key, user, comment].join(FIELD_SEPARATOR);
}

export function keptRow(name: string, terms: OwnTerms): Record<'name' | 'comment' | 'source', string> {
  return { name, comment: KEPT_TERMS, source: writeTerms(terms, true) + writeMoney(terms.sellingPrice) };
}

const keptRows = defineMenu(
  storedScripts.path,
  type({ '.id': 'string', 'name?': 'string', 'source?': 'string' }),
  ({ '.id': id, name = '', source = '' }) => {
    const [price = '', , , validity = '', last = ''] = source.slice(ORDER_HEAD_LENGTH).split(FIELD_SEPARATOR);
    const prices = { price: readMoney(price) ?? 0, sellingPrice: readMoney(last.slice(2)) ?? 0 };
    return { id, name, ...prices, validity: readDuration(validity) ?? 0 };
  },
);

export const anyKeepsTerms = (plans: readonly { onLogin: string }[]): boolean =>
  plans.some((plan) => termsOf(plan).kept);

export async function readKeptTerms(run: Run): Promise<KeptTerms> {
  const rows = (await ifAvailable(keptRows.list(run, { comment: KEPT_TERMS }, { long: true }))) ?? [];
  return new Map(rows.map(({ name, ...terms }) => [name, terms]));
}

/** The terms on which the router sells and ends this voucher: its plan's, but for the price and validity that it kept. */
export function ownTermsOf(
  { name, profile, comment }: Pick<HotspotUser, 'name' | 'profile' | 'comment'>,
  { terms, kept }: { terms: ReadonlyMap<string, PlanTerms>; kept: ReadonlyMap<string, OwnTerms> },
): PlanTerms {
  const plan = terms.get(profile) ?? NO_TERMS;
  if (!plan.kept) return plan;
  const note = noteOf(comment);
  const own = kept.get(keptRowName(plan.kept.key, note, name)) ?? kept.get(keptRowName(plan.kept.key, note));
  return own ? { ...plan, price: own.price, sellingPrice: own.sellingPrice, validity: own.validity } : plan;
}
