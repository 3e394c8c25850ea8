import type { Run } from '@/routeros/command';
import { RouterError } from '@/routeros/failure';
import { DAY } from '@/routeros/values/duration';
import type { WallTime } from '@/routeros/values/wall-time';
import { readMemberComment, type MemberComment } from '../comment/member';
import { KINDS } from './logins';
import type { KindName, Login, LoginDetail } from './logins/login-kind';

export interface Member<Row extends Login = Login> extends MemberComment {
  kind: KindName;
  login: Row;
  /** The one that is paid for, also while the login is on another. */
  plan: string;
  /** The router lifts only its own suspension. */
  suspendedBy: 'router' | 'operator' | undefined;
}

/** After a restore an id may be another's, so the name must match too. */
export interface MemberRef {
  kind: KindName;
  login: Pick<Login, 'id' | 'name'>;
}

/** How the router treats those who have not paid. */
export interface Rules {
  suspends: boolean;
  graceDays: number;
  /** The PPP profile that they are moved to. Empty disables them. */
  latePlan: string;
}

export interface Outlook {
  today: WallTime;
  rules: Rules;
}

/** So many days ahead, a member is due soon. */
const SOON = 7;

function suspenderOf({ disabled, profile }: Login, late: string | undefined): Member['suspendedBy'] {
  if (disabled) return late === '' ? 'router' : 'operator';
  return late && late !== profile ? 'router' : undefined;
}

export function memberOf<Row extends Login>(kind: KindName, login: Row): Member<Row> | undefined {
  const read = readMemberComment(login.comment);
  return (
    read && {
      ...read,
      kind,
      login,
      plan: read.late || login.profile,
      suspendedBy: suspenderOf(login, read.late),
    }
  );
}

export const nameOf = ({ name, login }: Member): string => name || login.name;

/** As the router has it now, in one round trip unless its id has changed. */
export async function readMember(run: Run, { kind, login }: MemberRef): Promise<Member<LoginDetail>> {
  const { details } = KINDS[kind];
  const byId = (await details.list(run, { '.id': login.id })).filter(({ name }) => name === login.name);
  const rows = byId.length > 0 ? byId : await details.list(run, { name: login.name });
  const [member] = rows.flatMap((row) => memberOf(kind, row) ?? []);
  if (!member) throw new RouterError({ kind: 'not-found' });
  return member;
}

/** Negative once the due date has passed. */
const daysLeft = (due: WallTime, today: WallTime): number => (due - today) / DAY;

/** The script's own rule: the due date and the days of grace are over. */
export const isPastGrace = (due: WallTime, { today, rules }: Outlook): boolean =>
  rules.suspends && daysLeft(due, today) < -rules.graceDays;

export type MemberState = 'suspended' | 'overdue' | 'due-soon' | 'paid';

export function stateOf({ suspendedBy, period }: Member, today: WallTime): MemberState {
  if (suspendedBy) return 'suspended';
  const left = daysLeft(period.due, today);
  if (left < 0) return 'overdue';
  return left <= SOON ? 'due-soon' : 'paid';
}
