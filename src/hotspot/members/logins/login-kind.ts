import type { Command, Run } from '@/routeros/command';
import type { Menu } from '@/routeros/menus/menu';
import type { WallTime } from '@/routeros/values/wall-time';
import type { Money } from '../../money';

export const KIND_NAMES = ['hotspot', 'pppoe'] as const;

export type KindName = (typeof KIND_NAMES)[number];

/** A row that lets someone in. Every kind's menu has these fields, and a password, under the same names. */
export interface Login {
  id: string;
  name: string;
  profile: string;
  comment: string;
  disabled: boolean;
}

export interface LoginDetail extends Login {
  /** Undefined when the account may not read passwords. */
  password: string | undefined;
  /** Of its last connection, where the router keeps that. */
  lastLoggedOut?: WallTime;
  lastReason?: string;
}

export interface Link {
  address: string;
  uptime: number;
  uploaded: number;
  downloaded: number;
}

export interface MemberPlan {
  name: string;
  /** For a month. */
  price: Money;
  /** False for one that VPN accounts use. */
  offered: boolean;
}

/** All that differs between one kind of login and another. */
export interface LoginKind {
  logins: Menu<Login>;
  details: Menu<LoginDetail>;
  /** Leaves the router to pick this kind's rows from a long list, so that each has a field less. */
  listing?: Pick<Command, 'where' | 'fields' | 'routerFilters'>;
  /** Beside the name, password, profile and comment: for a new row, and for one that becomes a member. */
  newArgs: Record<string, string>;
  joiningArgs: Record<string, string>;
  /** Its customers reconnect by themselves, and only then get a new plan. */
  redials: boolean;
  /** Undefined on a router that does not serve this kind. */
  readPlans(run: Run): Promise<MemberPlan[] | undefined>;
  /** Those that could be somebody's monthly login. */
  readPeople(run: Run): Promise<Login[]>;
  readOnline(run: Run): Promise<string[]>;
  readLinks(run: Run, name: string): Promise<Link[]>;
  disconnect(run: Run, name: string): Promise<void>;
  /** Pieces of the router's script, about `$Login`, whose name is `$Who`. */
  script: {
    /** Further conditions of a `find`. */
    only: string;
    /** Whether moving it to another plan would shut it out. Absent where that is not offered. */
    canMove?: string;
    disconnect: string;
  };
}
