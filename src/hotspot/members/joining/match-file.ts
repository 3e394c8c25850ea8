import { groupBy } from '@/lib/group-by';
import type { Run } from '@/routeros/command';
import { isMember } from '../../comment/member';
import { plainText } from '../../input/typed-text';
import { findUsers } from '../../users/find-users';
import { KINDS } from '../logins';
import type { KindName, Login } from '../logins/login-kind';
import { kindsOf, type Offer } from '../roster';
import type { Newcomer } from './enrol';
import type { BadMemberRow, FileMember, MemberFile } from './member-file';

export interface MatchedFile {
  newcomers: Newcomer[];
  bad: BadMemberRow[];
}

type Found = Map<KindName, ReadonlyMap<string, Login[]>>;

function match(row: FileMember, found: Found, offer: Offer): Newcomer | BadMemberRow['cause'] {
  const { line, kind: named, password, plan, suspended, older, ...person } = row;
  const kinds = kindsOf(offer).filter((kind) => kind === (named ?? kind));
  const [there, ...alsoThere] = kinds.flatMap(
    (kind) =>
      found
        .get(kind)
        ?.get(row.login)
        ?.map((existing) => ({ kind, existing })) ?? [],
  );
  if (alsoThere.length > 0) return 'kind-unclear';
  if (there) return isMember(there.existing) ? 'member-already' : { ...person, ...there };

  const plans = kinds.flatMap((kind) => offer.plans[kind]?.map(({ name }) => ({ kind, plan: name })) ?? []);
  const exact = plans.filter((each) => each.plan === plan);
  const [only, ...others] =
    exact.length > 0 ? exact : plans.filter((each) => plainText(each.plan) === plainText(plan));
  if (!only) return 'no-plan';
  if (others.length > 0) return 'kind-unclear';
  return password === '' ? 'no-password' : { ...person, ...only, password, suspended, older };
}

/** A login that the router has becomes a member as it is, and any other is made. It writes nothing. */
export async function matchFile(run: Run, file: MemberFile, offer: Offer): Promise<MatchedFile> {
  const names = file.rows.map(({ login }) => login);
  const found: Found = new Map();
  for (const kind of kindsOf(offer))
    found.set(
      kind,
      groupBy(await findUsers(run, KINDS[kind].logins, 'name', names), ({ name }) => name),
    );

  const matched = file.rows.map((row) => ({ row, result: match(row, found, offer) }));
  const keyOf = ({ result }: (typeof matched)[number]): string =>
    typeof result === 'string' ? '' : result.kind + result.login;
  const twins = groupBy(matched, keyOf);
  const [newcomers, bad]: [Newcomer[], BadMemberRow[]] = [[], [...file.bad]];
  for (const each of matched) {
    const { row, result } = each;
    const [first, ...later] = twins.get(keyOf(each)) ?? [];
    // Of two rows that differ, neither can be trusted.
    const isSure =
      first === each && later.every((twin) => JSON.stringify(twin.result) === JSON.stringify(result));
    if (typeof result === 'object' && isSure) newcomers.push(result);
    else
      bad.push({
        line: row.line,
        login: row.login,
        cause: typeof result === 'string' ? result : 'repeated',
        value: row.plan,
      });
  }
  return { newcomers, bad: bad.sort((a, b) => a.line - b.line) };
}
