import { mapInSlices } from '@/lib/in-slices';
import type { Run } from '@/routeros/command';
import { failedWith } from '@/routeros/failure';
import { identified, ifAvailable, type Menu } from '@/routeros/menus/menu';
import type { WallTime } from '@/routeros/values/wall-time';
import type { Books } from '../books/books';
import { monthOf } from '../days';
import { amountPaid } from '../figures/takings';
import { plainText, searchForm } from '../input/typed-text';
import type { Money } from '../money';
import { KINDS } from './logins';
import { KIND_NAMES, type KindName, type Login, type MemberPlan } from './logins/login-kind';
import { memberOf, stateOf, type Member, type MemberState, type Rules } from './member';
import { readWatches, type Watches } from './suspension/watch';

/** Spares the vouchers' rows. Each test is negated, so a router that cannot order texts sends them all. */
const NEAR_THE_MARK = ['<comment=member', '#!', '>comment=membes', '#!'];

/** Every member of one kind, with as much of its login as `menu` reads. None where the router lacks the menu. */
export async function readMembersOf<Row extends Login>(
  run: Run,
  kind: KindName,
  menu: Menu<Row>,
): Promise<Member<Row>[]> {
  const print = {
    menu: menu.path,
    verb: 'print',
    fields: menu.fields,
    ...(menu === KINDS[kind].logins && KINDS[kind].listing),
  };
  const rows = await run({ ...print, narrow: NEAR_THE_MARK }, { long: true })
    .catch((error: unknown) => {
      if (!failedWith(error, 'refused')) throw error;
      return run(print, { long: true });
    })
    .catch((error: unknown) => {
      if (!failedWith(error, 'unsupported', 'not-found')) throw error;
      return [];
    });
  const logins = await mapInSlices(identified(rows), menu.parse);
  const members = await mapInSlices(logins.filter(menu.isListed), (login) => memberOf(kind, login));
  return members.filter((member) => member !== undefined);
}

/** It writes nothing. */
export async function readMembers(run: Run): Promise<Member[]> {
  return (await Promise.all(KIND_NAMES.map((kind) => readMembersOf(run, kind, KINDS[kind].logins)))).flat();
}

/** The names that are online, by kind. */
export type Online = Partial<Record<KindName, ReadonlySet<string>>>;

export async function readOnline(run: Run, kinds: readonly KindName[]): Promise<Online> {
  const read = async (kind: KindName): Promise<[KindName, Set<string>]> => [
    kind,
    new Set(await ifAvailable(KINDS[kind].readOnline(run))),
  ];
  return Object.fromEntries(await Promise.all(kinds.map(read)));
}

export const isOnline = ({ kind, login }: Member, online: Online): boolean =>
  online[kind]?.has(login.name) === true;

/** What a router offers its members. */
export interface Offer {
  /** Only for the kinds that it serves. */
  plans: Partial<Record<KindName, MemberPlan[]>>;
  rules: Rules;
  watches: Watches['states'];
}

export async function readOffer(run: Run): Promise<Offer> {
  const [{ rules, states }, ...plans] = await Promise.all([
    readWatches(run),
    ...KIND_NAMES.map((kind) => KINDS[kind].readPlans(run)),
  ]);
  return {
    plans: Object.fromEntries(KIND_NAMES.map((kind, index) => [kind, plans[index]])),
    rules,
    watches: states,
  };
}

export const kindsOf = ({ plans }: Offer): KindName[] => KIND_NAMES.filter((kind) => plans[kind]);

export const planOf = (
  { kind, plan }: Pick<Member, 'kind' | 'plan'>,
  { plans }: Offer,
): MemberPlan | undefined => plans[kind]?.find(({ name }) => name === plan);

export const priceOf = (member: Member, offer: Offer): Money =>
  member.price ?? planOf(member, offer)?.price ?? 0;

export interface MonthSoFar {
  received: Money;
  /** With what has been received. */
  expected: Money;
}

/** Those who were suspended for an earlier month, or by the operator, are not counted on. */
export function monthSoFar(
  members: readonly Member[],
  books: Books,
  offer: Offer,
  today: WallTime,
): MonthSoFar {
  const [start, end] = [monthOf(today), monthOf(today, 1)];
  let [received, owed] = [0, 0];
  for (const payment of books.all('member'))
    if (monthOf(payment.at) === start) received += amountPaid(payment);
  for (const member of members) {
    const { period, suspendedBy } = member;
    const hasLeft = suspendedBy === 'operator' || (suspendedBy === 'router' && period.due < start);
    if (period.due < end && !hasLeft) owed += priceOf(member, offer);
  }
  return { received, expected: received + owed };
}

export type MemberFilter = 'all' | Exclude<MemberState, 'paid'> | 'online';

export function passes(member: Member, filter: MemberFilter, today: WallTime, online: Online): boolean {
  if (filter === 'online') return isOnline(member, online);
  return filter === 'all' || stateOf(member, today) === filter;
}

const searchTexts = new WeakMap<Login, string>();
const digitsOf = (text: string): string => plainText(text).replace(/\D/g, '');

/** By any part of the name, login, plan, phone number or notes. */
export function memberSearch(search: string): (member: Member) => boolean {
  const wanted = plainText(search);
  const number = /^[\d +()-]+$/.test(wanted) ? digitsOf(wanted) : '';
  return ({ name, login, plan, phone, note, older }) => {
    if (wanted === '') return true;
    const text =
      searchTexts.get(login) ?? searchForm([name, login.name, plan, digitsOf(phone), note, older].join('\n'));
    searchTexts.set(login, text);
    return text.includes(wanted) || (number !== '' && text.includes(number));
  };
}

/** Whoever is to pay next comes first, and the suspended come last, the latest of them first. */
export function inPayingOrder(a: Member, b: Member): number {
  const [aIsOut, bIsOut] = [Number(a.suspendedBy !== undefined), Number(b.suspendedBy !== undefined)];
  return aIsOut - bIsOut || (a.period.due - b.period.due) * (aIsOut ? -1 : 1);
}
