import { type } from 'arktype';
import { defineTable } from '../table';

const shape = type({
  kind: "'hotspot' | 'pppoe'",
  login: { id: 'string', name: 'string' },
  /** The router had moved it to the plan for those who have not paid. */
  wasMoved: 'boolean',
});

/** Present from just before a member's payment is booked or undone until the router has the new date. */
export const unfinishedPayments = defineTable<typeof shape.infer>('unfinishedPayments', shape);
