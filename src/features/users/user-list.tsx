import { useCallback, useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NO_FILTER } from '@/hotspot/users/user-list';
import { ListTools } from '@/ui/list-tools';
import { UserFilters } from './user-filters';
import { UserResults, type ListProps } from './user-results';

export function UserList(props: ListProps): ReactNode {
  const { t } = useTranslation('users');
  const [filter, setFilter] = useState(NO_FILTER);
  const applied = useDeferredValue(filter);
  const clear = useCallback(() => setFilter(NO_FILTER), []);
  return (
    <>
      <ListTools
        search={filter.search}
        placeholder={t('searchHint')}
        onSearch={(search) => setFilter({ ...filter, search })}
      >
        <UserFilters entries={props.listing.entries} filter={filter} onChange={setFilter} />
      </ListTools>
      <UserResults {...props} filter={applied} onClearFilter={clear} />
    </>
  );
}
