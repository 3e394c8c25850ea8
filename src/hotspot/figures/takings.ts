import type { WallTime } from '@/routeros/values/wall-time';
import type { Payment } from '../books/books';
import type { Tender } from '../books/entry';
import { prepaidId } from '../comment/origin';
import { isUnlikelyDay, type DayRange } from '../days';
import type { Money } from '../money';
import type { Ledger } from '../sales/ledger';
import type { Sale } from '../sales/sale';
import type { Total } from '../sales/sales-index';
import { strikeFinder } from '../sales/strikes';
import { COUNTER, MEMBERS, sourceOf, type SaleSource } from './sources';

/** One time that money changed hands. Every total is a sum of these. */
export type Taking = { at: WallTime; amount: Money; plan: string; source: SaleSource } & (
  | /** A first login that nobody had paid the shop for, at its record's price. */
    { sale: Sale; entry?: undefined; tender?: undefined; by?: undefined }
    /** A counter sale, a renewal or a member's payment, at what was paid. */
  | { entry: Payment; sale?: undefined; tender: Tender; by: string }
);

export const amountPaid = ({ tender, amount }: Payment): Money => (tender === 'free' ? 0 : amount);

/** A view of one ledger, which remembers what it has worked out. */
export class Takings {
  /** As it was when this view was made, and so never halfway through a reading. */
  readonly isEmpty: boolean;
  private readonly totals = new Map<WallTime, Total>();
  private readonly sources = new Map<string, SaleSource>();
  private readonly isStruck: (sale: Sale) => boolean;

  constructor(readonly ledger: Ledger) {
    this.isEmpty = this.days().length === 0;
    this.isStruck = strikeFinder(ledger.books);
  }

  /** The days that may have takings, oldest first. */
  days(range: DayRange = { first: 0, last: Infinity }): WallTime[] {
    const { sales, books } = this.ledger;
    const paid = [...books.paymentDays()].filter((day) => day >= range.first && day <= range.last);
    return [...new Set([...sales.days(range), ...paid])].sort((a, b) => a - b);
  }

  private salesOn(day: WallTime): Sale[] {
    return this.ledger.sales.on(day).filter((sale) => !prepaidId(sale.comment) && !this.isStruck(sale));
  }

  private sourceOf(comment: string): SaleSource {
    const source = this.sources.get(comment) ?? sourceOf(this.ledger.books, comment);
    this.sources.set(comment, source);
    return source;
  }

  /** Oldest first. */
  on(day: WallTime): Taking[] {
    const logins = this.salesOn(day).map((sale): Taking => {
      return {
        at: sale.at,
        amount: sale.price,
        plan: sale.profile,
        source: this.sourceOf(sale.comment),
        sale,
      };
    });
    const payments = this.ledger.books.paymentsOn(day).map((entry): Taking => {
      const { at, plan, tender, by, kind } = entry;
      const source = kind === 'member' ? MEMBERS : COUNTER;
      return { at, amount: amountPaid(entry), plan, source, entry, tender, by };
    });
    return logins.concat(payments).sort((a, b) => a.at - b.at);
  }

  /** Oldest first. There can be 100,000, so go through them in slices. */
  *within(range?: DayRange): Generator<Taking> {
    for (const day of this.days(range)) yield* this.on(day);
  }

  /** They count under the date that they have, where nobody would look. */
  misdated(now: WallTime): Taking[] {
    return this.days()
      .filter((day) => isUnlikelyDay(day, now))
      .flatMap((day) => this.on(day));
  }

  totalOn(day: WallTime): Total {
    const known = this.totals.get(day);
    if (known) return known;
    const [sales, payments] = [this.salesOn(day), this.ledger.books.paymentsOn(day)];
    const total = { count: sales.length + payments.length, amount: 0 };
    for (const { price } of sales) total.amount += price;
    for (const payment of payments) total.amount += amountPaid(payment);
    this.totals.set(day, total);
    return total;
  }

  total(range?: DayRange): Total {
    const total = { count: 0, amount: 0 };
    for (const { count, amount } of this.days(range).map((day) => this.totalOn(day))) {
      total.count += count;
      total.amount += amount;
    }
    return total;
  }
}
