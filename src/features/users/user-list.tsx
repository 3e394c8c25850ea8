import { useCallback, useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NO_FILTER, type UserFilter } from '@/hotspot/users/user-list';
import { ListTools } from '@/ui/list-tools';
import { UserFilters } from './user-filters';
import { UserResults, type ListProps } from './user-results';

export function UserList(props: ListProps): ReactNode {
  const { t } = useTranslation('users');
  const [filter, setFilter] = useState(NO_FILTER);
  const clear = useCallback(() => setFilter(NO_FILTER), []);
  const change = useCallback(
    (part: Partial<UserFilter>) => setFilter((before) => ({ ...before, ...part })),
    [],
  );
  const { search, kind, profile, batchKey } = filter;
  const applied = useDeferredValue(filter);
  return (
    <>
      <ListTools search={search} placeholder={t('searchHint')} onSearch={(text) => change({ search: text })}>
        <UserFilters entries={props.listing.entries} {...{ kind, profile, batchKey }} onChange={change} />
      </ListTools>
      <UserResults {...props} filter={applied} onClearFilter={clear} />
    </>
  );
}
