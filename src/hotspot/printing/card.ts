import type { Profile } from '@/routeros/menus/profiles';
import type { UserFields } from '@/routeros/menus/users';
import type { Batch, BatchCode } from '@/storage/tables/batches';
import type { Money } from '../money';
import { cardPrice, termsOf } from '../plan';
import { EXPIRED_MARK } from '../voucher/ending';

/** What a customer is handed. Times are seconds, and 0 is unset. */
export interface Card {
  code: string;
  /** Undefined when the router hides it from this account. */
  password: string | undefined;
  plan: string;
  validity: number;
  timeLimit: number;
  dataLimit: number;
  price: Money;
}

/** Only these may be printed or sent: a card without its password lets nobody in. */
export type ReadableCard = Card & { password: string };

export function isReadable(voucher: Card): voucher is ReadableCard {
  return voucher.password !== undefined;
}

export function userCard(user: UserFields & { name: string }, profile: Profile | undefined): Card {
  const terms = termsOf(profile);
  return {
    code: user.name,
    password: user.password,
    plan: profile?.name ?? '',
    validity: terms.validity,
    timeLimit: user.timeLimit === EXPIRED_MARK ? 0 : (user.timeLimit ?? 0),
    dataLimit: user.dataLimit ?? 0,
    price: cardPrice(terms),
  };
}

/** Needs no router: a batch keeps its codes, and its plan's terms from when it was made. */
export function batchCard(batch: Batch, { name, password = name }: BatchCode): ReadableCard {
  const { profile: plan, validity, timeLimit, dataLimit } = batch;
  return { code: name, password, plan, validity, timeLimit, dataLimit, price: cardPrice(batch) };
}
