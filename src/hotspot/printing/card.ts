import type { UserDetail, UserFields } from '@/routeros/menus/users';
import type { Batch, BatchCode } from '@/storage/tables/batches';
import { cardNumber } from '../books/numbers';
import type { Money } from '../money';
import { cardPrice } from '../plan';
import { ownTimeLimit } from '../voucher/ending';
import { limitsOf, type Limits } from '../voucher/limits';
import type { OwnTerms } from '../voucher/own-terms';

/** What a customer is handed. Times are seconds, and 0 is unset. */
export interface Card extends Partial<Limits> {
  code: string;
  /** Undefined when the router hides it from this account. */
  password: string | undefined;
  plan: string;
  validity: number;
  price: Money;
  /** Its running number, the same on every print. */
  number?: number;
}

/** Only these may be printed or sent: a card without its password lets nobody in. */
export type ReadableCard = Card & { password: string };

export function isReadable(voucher: Card): voucher is ReadableCard {
  return voucher.password !== undefined;
}

export function userCard(user: UserFields & { name: string }, terms: OwnTerms): Card {
  const limits = limitsOf(user);
  return {
    code: user.name,
    password: user.password,
    plan: user.profile ?? '',
    validity: terms.validity,
    ...limits,
    timeLimit: ownTimeLimit({ comment: '', ...user, ...limits }),
    price: cardPrice(terms),
  };
}

/** A batch keeps its codes, and its plan's terms from when it was made. The router's `row` and `terms` show what was edited since. */
export function batchCard(
  batch: Batch,
  { name, password = name }: BatchCode,
  row?: UserDetail,
  terms: OwnTerms = batch,
): ReadableCard {
  return {
    code: name,
    password: row?.password ?? password,
    plan: row?.profile ?? batch.profile,
    validity: terms.validity,
    ...limitsOf(row ?? batch),
    number: cardNumber(name, batch),
    price: cardPrice(terms),
  };
}
