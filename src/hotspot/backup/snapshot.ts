import { type } from 'arktype';

export const savedPlan = type({
  /** Its id on that router, by which a later batch finds it after a renaming. */
  'idThen?': 'string',
  name: 'string',
  rateLimit: 'string',
  sharedUsers: "number.integer >= 0 | 'unlimited'",
  sessionTimeout: 'number >= 0',
  onLogin: 'string',
  /** Every other setting that is not the factory's, in the router's own words. */
  settings: 'Record<string, string>',
  /** The earlier terms that some of its vouchers keep, each under the name of its row. */
  'keptTerms?': type({
    name: 'string',
    price: 'number >= 0',
    sellingPrice: 'number >= 0',
    validity: 'number >= 0',
  }).array(),
  /** Of a name that is not UTF-8. */
  'rawBytes?': 'string',
});

/** A `PortableUser`, without the fields that are empty. */
export const savedUser = type({
  name: 'string',
  /** Absent when the router masked it. */
  'password?': 'string',
  profile: 'string',
  comment: 'string',
  'disabled?': 'boolean',
  'macAddress?': 'string',
  'server?': 'string',
  'address?': 'string',
  'email?': 'string',
  'routes?': 'string',
  'timeLimit?': 'number >= 0',
  'dataLimit?': 'number >= 0',
  'uploadLimit?': 'number >= 0',
  'downloadLimit?': 'number >= 0',
  'timeUsed?': 'number >= 0',
  'dataUsed?': 'number >= 0',
  'uploaded?': 'number >= 0',
  'downloaded?': 'number >= 0',
  'wasUsed?': 'boolean',
  /** Its figures came in a form that we do not know. */
  'unreadable?': 'boolean',
  /** The router's time of the last sale under this name. */
  'lastSoldAt?': 'number',
  /** Of text that is not UTF-8. The fields above mean the same with or without it. */
  'rawBytes?': 'string',
});

const settings = type('Record<string, string>');

/** What members need beside their hotspot users. VPN accounts are no part of it. */
export const savedMembers = type({
  rules: { suspends: 'boolean', graceDays: 'number.integer >= 0', latePlan: 'string' },
  /** PPP profiles and secrets, as the arguments that make them. */
  speedPlans: settings.array(),
  secrets: settings.array(),
});

export type SavedMembers = typeof savedMembers.infer;
export type SavedPlan = typeof savedPlan.infer;
export type SavedUser = typeof savedUser.infer;

/** What one router held. */
export interface Snapshot {
  /** By the phone's clock, in milliseconds. */
  takenAt: number;
  /** Its place among the logged changes to users. */
  loggedAt: number;
  /** By the router's clock, where it told. */
  routerTime?: number;
  plans: SavedPlan[];
  users: SavedUser[];
  /** Absent for a router that has none. */
  members?: SavedMembers;
}

export function countMasked({ users, members }: Snapshot): number {
  return [...users, ...(members?.secrets ?? [])].filter(({ password }) => password === undefined).length;
}
