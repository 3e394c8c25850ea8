import type { Plan } from '../foreign-plans';

export interface MikhmonSize {
  users: number;
  sessions: number;
  /** Sales records, the unreadable ones among them. */
  records: number;
  unreadableRecords: number;
  logLines: number;
  /** How far back the records go. */
  salesSpan: 'year' | 'this-month';
}

type Tally = Record<string, { count: number; total: number }>;

/** What the site really holds, counted while it was made. */
export interface MikhmonTruth {
  /** Every user is in exactly one of these. `online` and `resting` are still valid; `overdue` can log in but should not. */
  users: Record<'unused' | 'online' | 'resting' | 'expired' | 'overdue' | 'unstamped' | 'damaged', number>;
  unusedByProfile: Record<string, number>;
  unusedByBatch: Record<string, number>;
  /** Totals are in whole currency units. Records that name no profile are under `""`. */
  sales: { count: number; total: number; unreadable: number; byDay: Tally; byMonth: Tally; byProfile: Tally };
}

export const PLANS: Plan[] = [
  { name: 'Hour-3', mode: 'remc', price: 2000, validity: '12h', timeLimit: '3h', rateLimit: '512k/2M' },
  {
    name: 'Day-1',
    mode: 'remc',
    price: 4000,
    sellingPrice: 5000,
    validity: '1d',
    rateLimit: '1M/3M',
    lock: true,
  },
  {
    name: 'Week-1',
    mode: 'ntfc',
    price: 20_000,
    sellingPrice: 22_000,
    validity: '7d',
    dataLimit: 10_737_418_240,
    rateLimit: '1M/4M',
  },
  { name: 'Month-30', mode: 'ntfc', price: 75_000, validity: '30d', rateLimit: '2M/6M', devices: 2 },
];
export const NOTES = ['kiosk-2', 'market', 'counter', ''];
