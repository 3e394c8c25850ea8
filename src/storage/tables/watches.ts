import { type } from 'arktype';
import { defineTable } from '../table';

const watch = type({
  enabled: 'boolean',
  /** The newest entry seen, or null for an empty log. Absent until the first look, which raises no alert. */
  'lastLog?': type({ id: 'string', clock: 'string', digest: 'string' }).or('null'),
  /** Where the router has seen this app's account log in from. */
  'ownAddresses?': 'string[]',
  /** When this app last ordered a reboot, by the phone's clock. */
  'rebootOrderedAt?': 'number',
});

export type WatchState = typeof watch.infer;

/** Watch needs each phone's own permission, and an old place in the log would raise old alerts. */
export const watches = defineTable<WatchState>('watches', watch, { inBackups: false });
