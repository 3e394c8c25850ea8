import { useCallback, useDeferredValue, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { filterUsers, NO_FILTER, type ListedUser } from '@/hotspot/users/user-list';
import { Button } from '@/ui/button';
import { Column, Row, useWideWindow } from '@/ui/layout';
import { ListTools, NothingMatches } from '@/ui/list-tools';
import { LongList } from '@/ui/long-list';
import { usePullToRefresh } from '@/ui/pull-to-refresh';
import { EmptyState, Loading } from '@/ui/states';
import { Text } from '@/ui/text';
import { space, TARGET } from '@/ui/theme';
import { ReadOnlyNotice } from '../connection/use-access';
import { UnfinishedBatches } from '../vouchers/unfinished-batches';
import type { Listing } from './use-listed-users';
import type { Selection } from './use-selection';
import { UserFilters } from './user-filters';
import { UserTitles, UserRow, type RowActions } from './user-row';

interface Props {
  listing: Listing;
  selection: Selection;
  actions: RowActions;
  onRefresh: () => Promise<unknown>;
}

const keyOf = ({ user }: ListedUser): string => user.id;
/** The list would otherwise hold its old first row in place, and hide a new user above it. */
const FROM_THE_TOP = { disabled: true };

export function UserList({ listing, selection, actions, onRefresh }: Props): ReactNode {
  const { t } = useTranslation('users');
  const wide = useWideWindow();
  const refreshControl = usePullToRefresh(onRefresh);
  const [filter, setFilter] = useState(NO_FILTER);
  const applied = useDeferredValue(filter);
  const { entries } = listing;
  const shown = useMemo(() => filterUsers(entries, applied), [entries, applied]);
  const settled =
    listing.whole && (listing.hasStatuses || applied.kind === 'all' || applied.kind === 'vouchers');
  const { chosen } = selection;

  const list = useRef<{ scrollToTop(): void }>(null);
  useEffect(() => list.current?.scrollToTop(), [applied]);
  const renderItem = useCallback(
    ({ item }: { item: ListedUser }) => (
      <UserRow
        entry={item}
        wide={wide}
        selected={chosen && chosen.get(item.user.id) === item.user.name}
        actions={actions}
      />
    ),
    [wide, chosen, actions],
  );

  const header = (
    <>
      <Column gap="xs" style={{ paddingHorizontal: space.md }}>
        <Row wrap style={{ minHeight: TARGET, justifyContent: 'space-between' }}>
          <Text kind="label" color="muted" style={{ flexShrink: 1, paddingStart: space.xs }}>
            {settled ? t('count', { count: shown.length }) : t('stillReading', { count: entries.length })}
          </Text>
          <Button
            kind="quiet"
            label={t(chosen ? 'selection.all' : 'selection.start')}
            disabled={!settled || shown.length === 0}
            onPress={() => selection.choose(chosen ? shown.map(({ user }) => user) : [])}
          />
        </Row>
        <ReadOnlyNotice />
        <UnfinishedBatches />
      </Column>
      {wide && shown.length > 0 && <UserTitles />}
    </>
  );
  const nothing =
    entries.length === 0 ? (
      <EmptyState icon="ticket-confirmation-outline" title={t('empty.title')} text={t('empty.text')} />
    ) : (
      <NothingMatches onClear={() => setFilter(NO_FILTER)} />
    );

  return (
    <>
      <ListTools
        search={filter.search}
        placeholder={t('searchHint')}
        onSearch={(search) => setFilter({ ...filter, search })}
      >
        <UserFilters entries={entries} filter={filter} onChange={setFilter} />
      </ListTools>

      <LongList
        ref={list}
        data={shown}
        keyExtractor={keyOf}
        renderItem={renderItem}
        maintainVisibleContentPosition={FROM_THE_TOP}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        ListHeaderComponent={header}
        ListEmptyComponent={settled ? nothing : <Loading />}
      />
    </>
  );
}
