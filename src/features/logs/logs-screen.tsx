import { useQueryClient } from '@tanstack/react-query';
import { router as navigation } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/connection/connection';
import { QueryView } from '@/connection/query-view';
import { RouterScreen } from '@/connection/router-screen';
import { useRouterQuery } from '@/connection/use-router-query';
import { LOG_TOPICS, type LogTopic } from '@/hotspot/logs/alert-topics';
import { filterLog } from '@/hotspot/logs/filter';
import { followLog, type LogTail } from '@/hotspot/logs/tail';
import { Chip, Chips } from '@/ui/controls/chips';
import { ErrorNotice } from '@/ui/feedback/notice';
import { EmptyState } from '@/ui/feedback/states';
import { Toggle } from '@/ui/forms/toggle';
import { useSettings } from '@/ui/hooks/stored';
import { ListTools, NothingMatches } from '@/ui/lists/list-tools';
import { ActionMenu } from '@/ui/overlays/action-menu';
import { LogList } from './log-list';
import { useWatchSwitch } from './use-watch-switch';

const LOG_KEY = ['log'];

export function LogsScreen(): ReactNode {
  const { t } = useTranslation(['logs', 'common', 'connection']);
  const { username } = useConnection().router;
  const queries = useQueryClient();
  const query = useRouterQuery({
    key: LOG_KEY,
    read: (run) => followLog(run, queries.getQueryData<LogTail>(LOG_KEY)),
    pollSeconds: useSettings().dashboardPollSec,
    structuralSharing: false,
  });
  const entries = query.data?.entries;
  const watch = useWatchSwitch(query.isError ? undefined : entries);
  const [search, setSearch] = useState('');
  const [topics, setTopics] = useState<LogTopic[]>([]);
  const [ownLogins, setOwnLogins] = useState(true);
  const shown = useMemo(
    () => filterLog(entries ?? [], { topics, search, hideLoginsOf: ownLogins ? undefined : username }),
    [entries, topics, search, ownLogins, username],
  );

  const toggleTopic = (topic: LogTopic): void =>
    setTopics(topics.includes(topic) ? topics.filter((each) => each !== topic) : [...topics, topic]);
  const clearFilter = (): void => {
    setSearch('');
    setTopics([]);
    setOwnLogins(true);
  };
  const empty = entries?.length ? (
    <NothingMatches onClear={clearFilter} />
  ) : (
    <EmptyState icon="text-box-outline" title={t('empty.title')} text={t('empty.text')} />
  );
  return (
    <RouterScreen
      inTabs
      list
      title={t('connection:tabs.logs')}
      banner={watch.error ? <ErrorNotice error={watch.error} /> : undefined}
      actions={
        <>
          <Toggle onSign label={t('watch.label')} value={watch.on} onChange={watch.start} />
          <ActionMenu
            onSign
            label={t('common:moreActions')}
            actions={[
              { label: t('common:refresh'), icon: 'refresh', onPress: () => void query.refetch() },
              {
                label: t('watch.choose'),
                icon: 'bell-cog-outline',
                onPress: () => navigation.push('/settings'),
              },
            ]}
          />
        </>
      }
    >
      <ListTools search={search} onSearch={setSearch}>
        <Chips
          label={t('filter')}
          options={LOG_TOPICS.map((value) => ({ value, label: t(`topics.${value}`) }))}
          selected={topics}
          onPress={toggleTopic}
        >
          <Chip
            icon="eye-off-outline"
            label={t('hideOwnLogins')}
            selected={!ownLogins}
            onPress={() => setOwnLogins(!ownLogins)}
          />
        </Chips>
      </ListTools>
      <QueryView query={query}>
        {() => (
          // Another filter starts at the top again.
          <LogList
            key={[search, ownLogins, topics].join()}
            entries={shown}
            empty={empty}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </RouterScreen>
  );
}
