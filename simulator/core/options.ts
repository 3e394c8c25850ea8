import type { Quirks } from './quirks';

export const CURRENT_VERSION = '7.24';
/** The default account. Its password is distinctive, so that tests can search for leaks. */
export const SAMPLE_LOGIN = { username: 'admin', password: 'sample-Pw-7391' } as const;

export interface AccountOptions {
  name: string;
  password: string;
  /** Such as `['read', 'api', 'rest-api']`. All of them when left out. */
  policies?: readonly string[];
  /** The only address or subnet that may use this account. */
  address?: string;
}

export interface MachineOptions {
  /** Such as `6.42`, `6.49`, `7.9` or `7.24`. */
  version?: string;
  identity?: string;
  /** In place of the default account. */
  accounts?: readonly AccountOptions[];
  /** The policies of the default account. */
  policies?: readonly string[];
  /** A minimal server: it has only plain REST on the basic menus, and ignores query strings. */
  bare?: boolean;
  deviceMode?: 'advanced' | 'home' | 'basic';
  /** It has found signs of a break-in, and takes no new scheduler entry. */
  flagged?: boolean;
  /** False for a board whose hotspot package is missing or switched off. */
  hotspotPackage?: boolean;
  /** A board that keeps only the files in its `flash` folder over a restart. */
  flash?: boolean;
  /** False for a RouterOS 6 board whose `ppp` package is switched off. */
  pppPackage?: boolean;
  /** The package that drives the radios of the `factory` site: `wifi` from 7.13, `wireless` before. */
  radio?: 'wifi' | 'wireless' | 'none';
  quirks?: Partial<Quirks>;
  seed?: number;
  /** The router's wall time at the start, such as `2027-01-07 14:05:09`. The computer's when left out. */
  now?: string;
  /** The router's zone, in seconds east of UTC. The computer's when left out. */
  gmtOffset?: number;
  /** Lets time pass by itself. Otherwise only `router.clock` moves it. */
  realTime?: boolean;
  /** Turn off for a router that runs for hours: the journal grows with every request. */
  journal?: boolean;
}
