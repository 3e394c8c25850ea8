import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { QueryView } from '@/connection/query-view';
import { useAccess } from '@/connection/use-access';
import { deviceSearch } from '@/hotspot/devices/search';
import { Badge } from '@/ui/controls/badge';
import type { Action } from '@/ui/controls/button';
import { EmptyState } from '@/ui/feedback/states';
import { usePullToRefresh } from '@/ui/hooks/use-pull-to-refresh';
import { Row, useWideWindow } from '@/ui/layout';
import { Cells } from '@/ui/layout/columns';
import { ListRow } from '@/ui/lists/list-row';
import { NothingMatches } from '@/ui/lists/list-tools';
import { LongList } from '@/ui/lists/long-list';
import { ActionSheet } from '@/ui/overlays/action-menu';
import type { DeviceActions } from './use-device-actions';

/** A host, a lease, a cookie or a rule, as its row shows it. */
export interface Item {
  key: string;
  /** The first that is not empty is the title, and the others go below it. */
  texts: readonly (string | undefined)[];
  macAddress?: string;
  badge?: ComponentProps<typeof Badge>;
  actions: readonly Action[];
}

export interface SectionProps {
  search: string;
  onClearSearch: () => void;
  onRefresh: () => Promise<unknown>;
  actions: DeviceActions;
}

interface Props<Data> extends SectionProps {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'refetch'>;
  items: (data: Data) => Item[];
  empty: ComponentProps<typeof EmptyState>;
}

const linesOf = ({ texts }: Item): string[] => texts.filter((text): text is string => Boolean(text));

const COLUMNS = { second: 3, others: 3, badge: 2.5 };

/** Each text keeps to its own column, whichever of the others are missing. */
function ItemCells({ texts: [, second = '', ...others], badge }: Pick<Item, 'texts' | 'badge'>): ReactNode {
  const cells = { second, others: others.filter(Boolean).join(' · '), badge: badge && <Badge {...badge} /> };
  return (
    <Row style={{ width: '70%' }}>
      <Cells shares={COLUMNS} cells={cells} />
    </Row>
  );
}

export function ItemList<Data>({
  query,
  items,
  empty,
  search,
  onClearSearch,
  onRefresh,
}: Props<Data>): ReactNode {
  const { canWrite } = useAccess();
  const wide = useWideWindow();
  const [opened, setOpened] = useState<Item>();
  const refreshControl = usePullToRefresh(onRefresh);
  const row = (item: Item): ReactNode => {
    const [title = '', ...details] = linesOf(item);
    return (
      <ListRow
        title={title}
        subtitle={wide ? undefined : details.join(' · ')}
        trailing={
          wide ? <ItemCells texts={item.texts} badge={item.badge} /> : item.badge && <Badge {...item.badge} />
        }
        onPress={canWrite && item.actions.length > 0 ? () => setOpened(item) : undefined}
      />
    );
  };
  return (
    <>
      <QueryView query={query}>
        {(data) => (
          <LongList
            tabIndex={canWrite ? undefined : 0}
            data={items(data).filter(deviceSearch(search))}
            keyExtractor={({ key }) => key}
            renderItem={({ item }) => <>{row(item)}</>}
            ListEmptyComponent={
              search ? <NothingMatches onClear={onClearSearch} /> : <EmptyState {...empty} />
            }
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
          />
        )}
      </QueryView>
      {opened && (
        <ActionSheet
          title={linesOf(opened)[0] ?? ''}
          actions={opened.actions}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}
