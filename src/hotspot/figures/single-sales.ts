import { inSlices, pacer } from '@/lib/in-slices';
import { prepaidId } from '../comment/origin';
import { plainText, searchForm } from '../input/typed-text';
import type { Ledger } from '../sales/ledger';
import type { Total } from '../sales/sales-index';
import type { Span } from './periods';
import { LINE_KEY, type Split } from './splits';
import type { Taking, Takings } from './takings';

/** What stands behind one total: a whole span, or one of its lines. */
export interface Selection extends Span {
  line?: { by: Split; key: string };
}

/** `customer` is a code or a member. The books hold no codes, so a counter sale has none until its code logs in. */
export type SingleSale = Taking & { customer: string };

/** By the id of the counter sale that paid for each. */
async function prepaidCodes({ sales }: Ledger, { first }: Span): Promise<Map<string, string>> {
  const codes = new Map<string, string>();
  await inSlices(sales.sales({ first, last: Infinity }), ({ comment, user }) => {
    const id = prepaidId(comment);
    if (id !== undefined) codes.set(id, user);
  });
  return codes;
}

/** Newest first. */
export async function listSingleSales(takings: Takings, selection: Selection): Promise<SingleSale[]> {
  const { line, until = Infinity } = selection;
  const codes = await prepaidCodes(takings.ledger, selection);
  const customerOf = ({ sale, entry }: Taking): string =>
    (entry?.kind === 'member' ? entry.member : entry ? codes.get(entry.id) : sale.user) ?? '';
  const listed: SingleSale[] = [];
  await inSlices(takings.within(selection), (taking) => {
    if (taking.at > until || (line && String(LINE_KEY[line.by](taking)) !== line.key)) return;
    listed.push(Object.assign(taking, { customer: customerOf(taking) }));
  });
  return listed.reverse();
}

function textOf({ customer, plan, source, by = '', sale }: SingleSale): string {
  const recorded = sale ? `${sale.comment}\n${sale.address}\n${sale.macAddress}` : '';
  return searchForm(`${customer}\n${plan}\n${source.seller.name}\n${by}\n${recorded}`);
}

export interface Matches {
  found: SingleSale[];
  total: Total;
}

const SALES_PER_PAUSE = 64;

/** Those that hold every word typed. Undefined once `signal` aborts, so that each key pressed ends the search before it. */
export async function searchSingleSales(
  all: readonly SingleSale[],
  typed: string,
  signal?: AbortSignal,
): Promise<Matches | undefined> {
  const words = plainText(typed).split(/\s+/).filter(Boolean);
  const found: SingleSale[] = [];
  const pause = pacer();
  let [seen, amount] = [0, 0];
  for (const one of all) {
    if (++seen % SALES_PER_PAUSE === 0) await pause();
    if (signal?.aborted) return undefined;
    const text = words.length > 0 ? textOf(one) : '';
    if (!words.every((word) => text.includes(word))) continue;
    found.push(one);
    amount += one.amount;
  }
  return { found, total: { count: found.length, amount } };
}
