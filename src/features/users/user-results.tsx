import { memo, useCallback, useEffect, useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ReadOnlyNotice } from '@/connection/use-access';
import type { Listing } from '@/connection/use-listed-users';
import { filterUsers, type ListedUser, type UserFilter } from '@/hotspot/users/user-list';
import { Button } from '@/ui/controls/button';
import { EmptyState, Loading } from '@/ui/feedback/states';
import { usePullToRefresh } from '@/ui/hooks/use-pull-to-refresh';
import { Column, Row, useWideWindow } from '@/ui/layout';
import { NothingMatches } from '@/ui/lists/list-tools';
import { LongList, type LongListRef } from '@/ui/lists/long-list';
import { Text } from '@/ui/text';
import { space, TARGET } from '@/ui/theme';
import { UnfinishedBatches } from '../batch-runs/unfinished-batches';
import { useRowWords } from './use-row-words';
import type { Selection } from './use-selection';
import { UserRow, type RowActions } from './user-row';
import { UserTitles } from './user-row-content';

export interface ListProps {
  selection: Selection;
  actions: RowActions;
  onRefresh: () => Promise<unknown>;
}

interface Props extends ListProps {
  listing: Listing;
  filter: UserFilter;
  onClearFilter: () => void;
}

const keyOf = ({ user }: ListedUser): string => user.id;
/** One element, so that React passes over it at each search key. */
const NOTICES = (
  <>
    <ReadOnlyNotice />
    <UnfinishedBatches />
  </>
);

export const UserResults = memo(function UserResults(props: Props): ReactNode {
  const { listing, filter, selection, actions, onRefresh, onClearFilter } = props;
  const { t } = useTranslation('users');
  const wide = useWideWindow();
  const refreshControl = usePullToRefresh(onRefresh);
  const { entries } = listing;
  const shown = useMemo(() => filterUsers(entries, filter), [entries, filter]);
  const settled =
    listing.whole && (listing.hasStatuses || filter.kind === 'all' || filter.kind === 'vouchers');
  const { chosen } = selection;
  const words = useRowWords();

  const list = useRef<LongListRef>(null);
  useEffect(() => list.current?.scrollToTop(), [filter]);
  const renderItem = useCallback(
    ({ item }: { item: ListedUser }) => (
      <UserRow
        entry={item}
        wide={wide}
        selected={chosen && chosen.get(item.user.id) === item.user.name}
        actions={actions}
        words={words}
      />
    ),
    [wide, chosen, actions, words],
  );

  const soFar = entries.length > 0 && t('stillReading', { count: entries.length });
  const header = (
    <>
      <Column gap="xs" style={styles.header}>
        <Row wrap style={styles.countRow}>
          <Text kind="label" color="muted" style={styles.count}>
            {settled ? t('count', { count: shown.length }) : soFar}
          </Text>
          <SelectButton
            selection={selection}
            all={chosen && shown}
            disabled={!settled || shown.length === 0}
          />
        </Row>
        {NOTICES}
      </Column>
      {wide && shown.length > 0 && <UserTitles />}
    </>
  );
  const nothing =
    entries.length === 0 ? (
      <EmptyState icon="ticket-confirmation-outline" title={t('empty.title')} text={t('empty.text')} />
    ) : (
      <NothingMatches onClear={onClearFilter} />
    );

  return (
    <LongList
      ref={list}
      data={shown}
      keyExtractor={keyOf}
      renderItem={renderItem}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      ListHeaderComponent={header}
      ListEmptyComponent={settled ? nothing : <Loading />}
    />
  );
});

interface SelectProps {
  selection: Selection;
  /** What "Select all" takes. Undefined until users are being selected. */
  all: readonly ListedUser[] | undefined;
  disabled: boolean;
}

const SelectButton = memo(function SelectButton({ selection, all, disabled }: SelectProps): ReactNode {
  const { t } = useTranslation('users');
  return (
    <Button
      kind="quiet"
      label={t(all ? 'selection.all' : 'selection.start')}
      disabled={disabled}
      onPress={() => selection.choose(all?.map(({ user }) => user) ?? [])}
    />
  );
});

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.md, paddingBottom: space.xs },
  countRow: { minHeight: TARGET, justifyContent: 'space-between' },
  count: { flexShrink: 1, paddingStart: space.xs },
});
