import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useRouterQuery } from '@/connection/use-router-query';
import { useSalesCopy } from '@/connection/use-sales';
import { KINDS } from '@/hotspot/members/logins';
import { KIND_NAMES, type KindName, type LoginDetail } from '@/hotspot/members/logins/login-kind';
import { memberOf, type Member } from '@/hotspot/members/member';
import { settled } from '@/hotspot/members/period';
import type { Run } from '@/routeros/command';
import { RouterError } from '@/routeros/failure';
import { PAGE_KEY } from './use-members';

export interface MemberPlace {
  kind: KindName;
  id: string;
}

/** From the screen's address. The id is empty where that names nobody. */
export function useMemberPlace(): MemberPlace {
  const { kind, id = '' } = useLocalSearchParams<{ kind?: string; id?: string }>();
  return { kind: KIND_NAMES.find((name) => name === kind) ?? 'hotspot', id };
}

interface OneMember {
  query: UseQueryResult<Member<LoginDetail>>;
  /** With the payments in the books. */
  member: Member<LoginDetail> | undefined;
}

/** `visit` keeps a form from starting with an earlier reading. Without one it is polled. */
export function useMember({ kind, id }: MemberPlace, visit?: string): OneMember {
  async function read(run: Run): Promise<Member<LoginDetail>> {
    const [login] = await KINDS[kind].details.list(run, { '.id': id });
    const member = login && memberOf(kind, login);
    if (!member) throw new RouterError({ kind: 'not-found' });
    return member;
  }
  const query = useRouterQuery({
    key: [...PAGE_KEY, kind, id, visit],
    read,
    pollSeconds: visit ? undefined : 30,
  });
  const books = useSalesCopy().data?.ledger.books;
  return { query, member: query.data && books && settled(query.data, books) };
}
