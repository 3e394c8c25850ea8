import { type } from 'arktype';

export const savedPlan = type({
  name: 'string',
  rateLimit: 'string',
  sharedUsers: "number.integer >= 0 | 'unlimited'",
  sessionTimeout: 'number >= 0',
  onLogin: 'string',
});

export const savedUser = type({
  name: 'string',
  /** Absent when the router masked it. */
  'password?': 'string',
  profile: 'string',
  comment: 'string',
  disabled: 'boolean',
  macAddress: 'string',
  server: 'string',
  stage: "'unused' | 'in-use' | 'finished' | 'unreadable'",
  /** Absent without a limit, so 0 means that nothing is left. */
  'timeLeft?': 'number >= 0',
  'dataLeft?': 'number >= 0',
  /** Of text that is not UTF-8. The fields above mean the same with or without it. */
  'rawBytes?': 'string',
});

export type SavedPlan = typeof savedPlan.infer;
export type SavedUser = typeof savedUser.infer;

/** What one router held. */
export interface Snapshot {
  /** By the phone's clock, in milliseconds. */
  takenAt: number;
  /** By the router's clock, where it told. */
  routerTime?: number;
  plans: SavedPlan[];
  users: SavedUser[];
}

export function countMasked({ users }: Snapshot): number {
  return users.filter(({ password }) => password === undefined).length;
}
