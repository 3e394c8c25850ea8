import { useCallback, useMemo, useLayoutEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/connection/query-view';
import type { Listing } from '@/connection/use-listed-users';
import { NO_FILTER, type UserFilter } from '@/hotspot/users/user-list';
import { ListTools } from '@/ui/lists/list-tools';
import { UserFilters } from './user-filters';
import { UserResults, type ListProps } from './user-results';

interface Props extends ListProps {
  listing: Listing | undefined;
  /** Told of the filter while users are being selected. */
  onFilter: (filter: UserFilter) => void;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

const NOTHING_YET: Listing = { entries: [], whole: false, hasStatuses: false };

export function UserList({ listing, onFilter, error, refetch, ...list }: Props): ReactNode {
  const { t } = useTranslation('users');
  const [filter, setFilter] = useState(NO_FILTER);
  const selecting = list.selection.chosen !== undefined;
  // Only while selecting, so that a search key does not draw the whole screen.
  useLayoutEffect(() => {
    if (selecting) onFilter(filter);
  }, [selecting, filter, onFilter]);
  const clear = useCallback(() => setFilter(NO_FILTER), []);
  const change = useCallback(
    (part: Partial<UserFilter>) => setFilter((before) => ({ ...before, ...part })),
    [],
  );
  const search = useCallback((text: string) => change({ search: text }), [change]);
  const { kind, profile, batchKey } = filter;
  const { entries } = listing ?? NOTHING_YET;
  const chips = useMemo(
    () => <UserFilters {...{ entries, kind, profile, batchKey }} onChange={change} />,
    [entries, kind, profile, batchKey, change],
  );
  return (
    <>
      <ListTools search={filter.search} placeholder={t('searchHint')} onSearch={search}>
        {chips}
      </ListTools>
      <QueryView query={{ data: listing, error, refetch }} placeholder={NOTHING_YET}>
        {(shown) => <UserResults {...list} listing={shown} filter={filter} onClearFilter={clear} />}
      </QueryView>
    </>
  );
}
