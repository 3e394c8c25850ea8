import { useEffect, useEffectEvent, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { plainText } from '@/hotspot/input/typed-text';
import type { Member } from '@/hotspot/members/member';
import { memberSearch } from '@/hotspot/members/roster';
import { Tile } from '@/ui/layout/tile';
import { MemberRow } from './member-row';
import { useMembers, useOpenMember, useToday } from './use-members';

const MOST_SHOWN = 8;

interface Found {
  members: Member[];
  /** One of them has just this login. */
  exact: boolean;
  isLoading: boolean;
}

/** For Check a code: members of either kind, by their login, name or phone number. */
export function useFoundMembers(text: string, enabled: boolean): Found {
  const { query, members: all } = useMembers(enabled);
  const found = useMemo(() => {
    const exact = all?.filter(({ login }) => plainText(login.name) === plainText(text)) ?? [];
    return {
      exact: exact.length > 0,
      members: exact.length > 0 ? exact : (all?.filter(memberSearch(text)) ?? []),
    };
  }, [all, text]);
  return { ...found, isLoading: query.isLoading };
}

export function FoundMembers({ members }: { members: readonly Member[] }): ReactNode {
  const { t } = useTranslation('members');
  const today = useToday();
  const open = useOpenMember();
  if (members.length === 0) return null;
  return (
    <Tile flush title={t('title')} style={{ flexGrow: 0 }}>
      {members.slice(0, MOST_SHOWN).map((member) => (
        <MemberRow key={member.kind + member.login.id} member={member} today={today} onOpen={open} />
      ))}
    </Tile>
  );
}

/** For a voucher's screen that was opened on a member. */
export function ToMember({ id }: { id: string }): ReactNode {
  const replace = useOpenMember('replace');
  const open = useEffectEvent(() => replace('hotspot', id));
  useEffect(() => open(), []);
  return null;
}
