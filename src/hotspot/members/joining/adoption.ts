import type { Run } from '@/routeros/command';
import type { WallTime } from '@/routeros/values/wall-time';
import { isMember } from '../../comment/member';
import { readStamp } from '../../comment/stamp';
import { dayOf } from '../../days';
import type { DateOrder } from '../../sales/typed-date';
import { KINDS } from '../logins';
import type { KindName, Login } from '../logins/login-kind';
import { dueOn } from '../period';
import type { Newcomer } from './enrol';
import { readDueDate } from './due-date';

/** A login that is no member yet. */
export interface Candidate {
  kind: KindName;
  login: Login;
}

/** It writes nothing. */
export async function readCandidates(run: Run, kind: KindName): Promise<Candidate[]> {
  return (await KINDS[kind].readPeople(run))
    .filter((login) => !isMember(login))
    .map((login) => ({ kind, login }));
}

const DATES = new RegExp(
  [
    String.raw`\d{1,4}[-/.]\d{1,2}[-/.]\d{1,4}`,
    String.raw`\d{1,2}[-/ ][a-z]{3,9}[-/ ]\d{4}`,
    String.raw`[a-z]{3,9}[/ ]\d{1,2}(?:/|,? )\d{4}`,
  ]
    .map((form) => String.raw`(?:^|[^\d./])(${form})(?![\d/]|\.\d)`)
    .join('|'),
  'gi',
);

/** The one date in a comment, to be offered. Nothing says what it means, and of two dates neither is picked. */
export function dateInComment(comment: string, order?: DateOrder): WallTime | 'ambiguous' | undefined {
  const stamp = readStamp(comment);
  if (typeof stamp === 'object') return dayOf(stamp.expiresAt);
  const dates = Array.from(comment.matchAll(DATES), (match) =>
    readDueDate(match.slice(1).join(''), { order }),
  );
  const [only, ...others] = new Set(dates.filter((date) => date !== 'unreadable'));
  return others.length > 0 ? undefined : only;
}

export function adopted({ kind, login }: Candidate, due: WallTime): Newcomer {
  return { kind, login: login.name, existing: login, due: dueOn(due), name: '', phone: '', note: '' };
}
