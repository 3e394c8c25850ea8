import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { connectionKey } from '@/connection/handles/connection-key';
import { plainText } from '@/hotspot/input/typed-text';
import type { SavedRouter } from '@/storage/tables/routers';
import { Chip } from '@/ui/controls/chips';
import { usePullToRefresh } from '@/ui/hooks/use-pull-to-refresh';
import { useWideWindow } from '@/ui/layout';
import { ListTools, NothingMatches } from '@/ui/lists/list-tools';
import { LongList } from '@/ui/lists/long-list';
import { space } from '@/ui/theme';
import type { FleetWatch } from './fleet-watch';
import { needsAttention } from './reading';
import { RouterCard } from './router-card';
import { FleetTakings } from './router-takings';
import { useRouterDays } from './use-router-days';

/** Up to this many fit on a screen, and need no search. */
const FEW = 5;
const byName = new Intl.Collator(undefined, { numeric: true }).compare;

interface Props {
  saved: readonly SavedRouter[];
  watch: FleetWatch;
  onOpen: (router: SavedRouter) => void;
  onMenu: (router: SavedRouter) => void;
  onRefresh: () => Promise<void>;
}

/** Always by name, so that no probe moves a card from under a finger. */
export function RouterCards({ saved, watch, onOpen, onMenu, onRefresh }: Props): ReactNode {
  const { t } = useTranslation('routers');
  const readings = useSyncExternalStore(watch.subscribe, watch.current);
  const days = useRouterDays(watch.takings);
  const refreshControl = usePullToRefresh(onRefresh);
  const columns = useWideWindow() ? 3 : 1;
  const [search, setSearch] = useState('');
  const [troubledOnly, setTroubledOnly] = useState(false);

  const all = saved
    .map((router) => ({ router, reading: readings.get(connectionKey(router)), day: days.get(router.id) }))
    .sort((a, b) => byName(a.router.name, b.router.name) || a.router.createdAt - b.router.createdAt);
  const troubled = all.filter(({ router, reading }) => needsAttention(router, reading));
  const many = saved.length > FEW;
  const wanted = plainText(search);
  const shown = many
    ? (troubledOnly ? troubled : all).filter(({ router }) =>
        plainText(`${router.name} ${router.host}`).includes(wanted),
      )
    : all;
  const clearFilter = (): void => {
    setSearch('');
    setTroubledOnly(false);
  };

  return (
    <>
      {many && (
        <ListTools search={search} onSearch={setSearch}>
          <Chip
            icon={troubled.length > 0 ? 'alert' : 'check'}
            label={t('needAttention', { count: troubled.length })}
            selected={troubledOnly}
            onPress={() => setTroubledOnly(!troubledOnly)}
          />
        </ListTools>
      )}
      <LongList
        // Cards keep the heights that they had side by side.
        key={columns}
        data={shown}
        numColumns={columns}
        keyExtractor={({ router }) => router.id}
        renderItem={({ item }) => <RouterCard {...item} onOpen={onOpen} onMenu={onMenu} />}
        contentContainerStyle={{ padding: space.md / 2 }}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        ListHeaderComponent={
          saved.length > 1 && days.size > 0 ? (
            <FleetTakings days={all.flatMap(({ day }) => day ?? [])} saved={saved.length} />
          ) : null
        }
        ListEmptyComponent={<NothingMatches onClear={clearFilter} />}
      />
    </>
  );
}
