import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGo } from '@/connection/connection';
import { QueryView } from '@/connection/query-view';
import { RouterScreen } from '@/connection/router-screen';
import { deviceSearch } from '@/hotspot/devices/search';
import { SESSION_ORDERS } from '@/hotspot/sessions/order';
import type { LiveSession } from '@/hotspot/sessions/speeds';
import { Chips } from '@/ui/controls/chips';
import { EmptyState, Loading } from '@/ui/feedback/states';
import { useHeld } from '@/ui/hooks/use-held';
import { usePullToRefresh } from '@/ui/hooks/use-pull-to-refresh';
import { ListTools, NothingMatches } from '@/ui/lists/list-tools';
import { LongList } from '@/ui/lists/long-list';
import { useDeviceNames } from '../devices/device-data';
import { SessionRow, SessionTitles } from './session-row';
import { SessionSheet } from './session-sheet';
import { useLiveSessions } from './use-live-sessions';
import { useSessionTable } from './use-session-table';

export function ActiveScreen(): ReactNode {
  const { t } = useTranslation(['active', 'connection']);
  const go = useGo();
  const wide = useSessionTable();
  const { query, sessions, order, sortBy } = useLiveSessions();
  const names = useDeviceNames({ enabled: query.isSuccess && !query.isFetching });
  const [search, setSearch] = useState('');
  const [opened, setOpened] = useState<LiveSession>();
  const current = opened && sessions.find(({ key }) => key === opened.key);

  const matches = deviceSearch(search);
  const [shown, touchProps] = useHeld(
    sessions.filter(({ user, address, macAddress }) =>
      matches({ macAddress, texts: [user, address, names.get(macAddress)] }),
    ),
  );
  const refresh = (): Promise<void> => query.refetch().then(() => sortBy(order));
  const refreshControl = usePullToRefresh(refresh);
  const empty = sessions.length ? (
    <NothingMatches onClear={() => setSearch('')} />
  ) : (
    <EmptyState
      icon="wifi-strength-outline"
      title={t('empty.title')}
      text={t('empty.text')}
      actions={[{ label: t('empty.devices'), onPress: () => go.push('devices') }]}
    />
  );
  return (
    <RouterScreen
      inTabs
      list
      title={t('connection:tabs.active')}
      onRefresh={refresh}
      note={query.data && t('online', { count: sessions.length })}
    >
      <ListTools search={search} onSearch={setSearch} placeholder={t('searchHint')}>
        <Chips
          label={t('sortBy')}
          options={SESSION_ORDERS.map((value) => ({ value, label: t(`orders.${value}`) }))}
          selected={[order]}
          onPress={sortBy}
        />
      </ListTools>
      <QueryView query={query} placeholder={[]}>
        {() => (
          <View style={{ flex: 1 }} {...touchProps}>
            {wide && shown.length > 0 && <SessionTitles />}
            <LongList
              // Another order starts at the top again.
              key={order}
              data={shown}
              extraData={names}
              keyExtractor={({ key }) => key}
              renderItem={({ item }) => (
                <SessionRow session={item} deviceName={names.get(item.macAddress)} onOpen={setOpened} />
              )}
              ListEmptyComponent={query.data ? empty : <Loading />}
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
            />
          </View>
        )}
      </QueryView>
      {opened && (
        <SessionSheet
          session={current ?? opened}
          deviceName={names.get(opened.macAddress)}
          ended={!current}
          onClose={() => setOpened(undefined)}
        />
      )}
    </RouterScreen>
  );
}
