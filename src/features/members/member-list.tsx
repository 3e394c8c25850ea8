import { useCallback, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCounterMode } from '@/connection/counter-mode';
import { useRouterQuery } from '@/connection/use-router-query';
import { UnsentNotice } from '@/connection/unsent-entries';
import type { KindName } from '@/hotspot/members/logins/login-kind';
import type { Member } from '@/hotspot/members/member';
import {
  inPayingOrder,
  isOnline,
  memberSearch,
  passes,
  readOnline,
  type MemberFilter,
  type Offer,
} from '@/hotspot/members/roster';
import { Chips } from '@/ui/controls/chips';
import { useFormat } from '@/ui/format/use-format';
import { useCurrent } from '@/ui/hooks/use-current';
import { usePullToRefresh } from '@/ui/hooks/use-pull-to-refresh';
import { Column } from '@/ui/layout';
import { ListTools, NothingMatches } from '@/ui/lists/list-tools';
import { LongList } from '@/ui/lists/long-list';
import { space } from '@/ui/theme';
import { ClockNotice } from '../expiry/clock-notice';
import { MemberRow } from './member-row';
import { MonthFigures } from './month-figures';
import { ONLINE_KEY, useOpenMember, useRefreshMembers, useToday } from './use-members';
import { WatchNotice } from './watch-notice';

const FILTERS: MemberFilter[] = ['all', 'due-soon', 'overdue', 'suspended', 'online'];
const NOBODY = {};

export function MemberList({
  members,
  offer,
}: {
  members: readonly Member[];
  offer: Offer | undefined;
}): ReactNode {
  const { t } = useTranslation('members');
  const { number } = useFormat();
  const today = useToday();
  const atCounter = useCounterMode() !== undefined;
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<MemberFilter>('all');
  const refreshControl = usePullToRefresh(useRefreshMembers());
  const open = useCurrent(useOpenMember());
  const onOpen = useCallback((kind: KindName, id: string) => open()(kind, id), [open]);
  const kinds = useMemo(() => [...new Set(members.map(({ kind }) => kind))], [members]);
  const { data: online = NOBODY } = useRouterQuery({
    key: [...ONLINE_KEY, kinds],
    read: (run) => readOnline(run, kinds),
    pollSeconds: 60,
  });

  const groups = useMemo(() => {
    const sorted = [...members].sort(inPayingOrder);
    return new Map(
      FILTERS.map((name) => [name, sorted.filter((member) => passes(member, name, today, online))]),
    );
  }, [members, today, online]);
  const wanted = useDeferredValue(search);
  const shown = useMemo(() => groups.get(filter)?.filter(memberSearch(wanted)), [groups, filter, wanted]);

  return (
    <>
      <ListTools search={search} onSearch={setSearch} placeholder={t('searchHint')}>
        <Chips
          label={t('show')}
          options={FILTERS.map((value) => ({
            value,
            label: `${t(`states.${value}`)} ${number(groups.get(value)?.length ?? 0)}`,
          }))}
          selected={[filter]}
          onPress={setFilter}
        />
      </ListTools>
      <LongList
        data={shown}
        extraData={online}
        keyExtractor={({ kind, login }) => kind + login.id}
        renderItem={({ item }) => (
          <MemberRow member={item} today={today} online={isOnline(item, online)} onOpen={onOpen} />
        )}
        ListHeaderComponent={
          <Column style={{ padding: space.md, display: wanted ? 'none' : 'flex' }}>
            <ClockNotice />
            {offer && <WatchNotice offer={offer} kinds={kinds} />}
            <UnsentNotice />
            {!atCounter && <MonthFigures members={members} offer={offer} today={today} />}
          </Column>
        }
        ListEmptyComponent={<NothingMatches onClear={() => (setSearch(''), setFilter('all'))} />}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
      />
    </>
  );
}
