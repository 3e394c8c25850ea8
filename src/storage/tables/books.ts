import { type } from 'arktype';
import { defineTable } from '../table';

const row = type({ name: 'string', source: 'string' });

/** An entry of the books as a router holds it. */
export type EntryRow = typeof row.infer;

/** Entries that the router does not have yet, each under its name. Those that it has are on the pages of sales. */
export const outbox = defineTable<EntryRow>('outbox', row, { isSound: ({ name }, { id }) => name === id });

const desk = type({
  device: 'string',
  /** Goes up each time that the till is closed. */
  shift: 'number.integer >= 0',
  /** Whoever is on duty, or empty. */
  person: 'string',
});

/** Who makes this device's entries in one router's books. */
export type Desk = typeof desk.infer;

/** A device that restored another's would share its till. */
export const desks = defineTable<Desk>('desks', desk, { inBackups: false });
