import { type } from 'arktype';
import { defineTable, put, type Table } from '../table';

const change = type({
  /** The phone's time in milliseconds, but never going back, so that it gives the order under any clock. */
  at: 'number',
  verb: "'add' | 'set' | 'reset-counters' | 'remove'",
  names: 'string[]',
  /** As they were sent to the router. */
  values: 'Record<string, string>',
});

/** One write that this device made to a router's users. A backup from before it is corrected by it. */
export type UserChange = typeof change.infer;

const latest = type({
  /** The highest `at` given out. */
  at: 'number',
  /** The `at` of the last few times that this device read the router for a backup. */
  snapshots: 'number[]',
  changes: change.array(),
  /** The page that these go to when they are enough. */
  nextPage: 'number',
});

export type LatestChanges = typeof latest.infer;

export const latestChanges = defineTable<LatestChanges>('latestChanges', latest);

const page = type({ id: 'string', changes: change.array() });

type ChangePage = typeof page.infer;

/** A fixed number of pages, used again in turn. */
export const changePages: Table<ChangePage> = defineTable('changePages', page, {
  onDemand: true,
  isSound: ({ id }, place) => id === place.id,
  // Each device counts its own pages, so only one that has none takes them over.
  async mergeAll({ routerId, stored, backedUp }) {
    if ((await stored(latestChanges)).length > 0) return [];
    return backedUp(changePages).map((value) => put(changePages, { routerId, id: value.id }, value));
  },
});
