import { type } from 'arktype';
import { defineTable } from '../table';

export const tender = type("'cash' | 'transfer' | 'free'");

const renewal = type({
  /** Its tag in the user's comment, and the id of its entry. */
  id: 'string',
  user: 'string',
  /** The user's comment before it. */
  before: 'string',
  plan: 'string',
  amount: 'number.integer >= 0',
  tender,
  /** By the router's clock. */
  at: 'number.integer >= 0',
  /** The phone's time, in milliseconds. */
  sentAt: 'number',
});

/** A renewal that was sent, and is not known to have arrived. */
export type OpenRenewal = typeof renewal.infer;

export const openRenewals = defineTable<OpenRenewal>('openRenewals', renewal, { inBackups: false });

const counter = type({
  routerId: 'string',
  on: 'boolean',
  /** In hex. */
  pin: { salt: 'string', hash: 'string' },
  /** Since the last right one. */
  wrongPins: 'number.integer >= 0',
});

/** The owner's PIN for one router, and whether this device is held to that router's counter. */
export type Counter = typeof counter.infer;

/** A restore must not lock the device that it is made on. */
export const counters = defineTable<Counter>('counters', counter, { inBackups: false });
