import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo, useState } from 'react';
import { useGo } from '@/connection/connection';
import { useRouterClock } from '@/connection/router-data';
import { useReadAhead, useRouterQuery } from '@/connection/use-router-query';
import { useRouterNow, useSalesCopy } from '@/connection/use-sales';
import { dayOf } from '@/hotspot/days';
import type { KindName } from '@/hotspot/members/logins/login-kind';
import type { Member, MemberRef, Outlook } from '@/hotspot/members/member';
import { settled } from '@/hotspot/members/period';
import { readMembers, readOffer, type Offer } from '@/hotspot/members/roster';
import { routerNow } from '@/hotspot/router-now';
import type { WallTime } from '@/routeros/values/wall-time';

/** Every read about members starts with this. */
export const MEMBERS_KEY = ['members'];
export const OFFER_KEY = [...MEMBERS_KEY, 'offer'];
export const ONLINE_KEY = [...MEMBERS_KEY, 'online'];
export const PAGE_KEY = [...MEMBERS_KEY, 'one'];

const ROWS = { key: [...MEMBERS_KEY, 'all'], read: readMembers, freshSeconds: 60, structuralSharing: false };

export const useReadMembersAhead = (): (() => void) => useReadAhead(ROWS);

export interface Members {
  /** As the router's rows have them. */
  query: UseQueryResult<Member[]>;
  /** With the payments in the books, which a row may be behind. */
  members: Member[] | undefined;
}

export function useMembers(enabled = true): Members {
  const query = useRouterQuery({ ...ROWS, enabled });
  const latest = useSalesCopy().data?.ledger;
  // Behind a member's page, a long list must not be worked out again while a customer waits for a receipt.
  const [ledger, setLedger] = useState(latest);
  if (useIsFocused() && ledger !== latest) setLedger(latest);
  const { data } = query;
  const members = useMemo(
    () => (ledger ? data?.map((member) => settled(member, ledger.books)) : data),
    [data, ledger],
  );
  return { query, members };
}

export function useOffer(enabled = true): UseQueryResult<Offer> {
  return useRouterQuery({ key: OFFER_KEY, read: readOffer, freshSeconds: 30, enabled });
}

/** By the router's clock, or by this device's while that is in doubt. */
export function useToday(): WallTime {
  const { data: clock } = useRouterClock();
  const lastKnown = useRouterNow();
  return dayOf(clock ? (clock.now ?? routerNow(undefined)) : lastKnown);
}

/** What a new due date is worked out from. Undefined until the router has given both parts. */
export function useOutlook(): Outlook | undefined {
  const clockIsRead = useRouterClock().data !== undefined;
  const today = useToday();
  const rules = useOffer().data?.rules;
  return rules && clockIsRead ? { today, rules } : undefined;
}

const isSame = (one: MemberRef, other: MemberRef): boolean =>
  one.kind === other.kind && one.login.id === other.login.id;

/** Puts a change into the list without reading all of it again. With no `member`, it has left. */
export function useShowChange(): (ref: MemberRef, member: Member | undefined) => void {
  const queries = useQueryClient();
  return (ref, member) => {
    queries.setQueryData<Member[]>(ROWS.key, (all) =>
      all?.flatMap((each) => (isSame(each, ref) ? (member ?? []) : each)),
    );
    void queries.invalidateQueries({ queryKey: ONLINE_KEY });
    void queries.invalidateQueries({ queryKey: PAGE_KEY, refetchType: member ? 'active' : 'none' });
  };
}

export function useRefreshMembers(): () => Promise<void> {
  const queries = useQueryClient();
  return () => queries.invalidateQueries({ queryKey: MEMBERS_KEY });
}

export function useOpenMember(how: 'push' | 'replace' = 'push'): (kind: KindName, id: string) => void {
  const go = useGo();
  return (kind, id) => go[how]('member', { kind, id });
}
