import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/ui/button';
import { useWideWindow } from '@/ui/layout';
import { ErrorNotice } from '@/ui/notice';
import { usePullToRefresh } from '@/ui/pull-to-refresh';
import { EmptyState } from '@/ui/states';
import { useGo } from '../connection/connection';
import { QueryView } from '../connection/query-view';
import { useProfiles } from '../connection/router-data';
import { RouterScreen } from '../connection/router-screen';
import { ProfileRow } from './profile-row';
import { useDeleteProfile } from './use-delete-profile';

export function ProfilesScreen(): ReactNode {
  const { t } = useTranslation(['profiles', 'common']);
  const go = useGo();
  const query = useProfiles();
  const remove = useDeleteProfile();
  const refreshControl = usePullToRefresh(query.refetch);
  const columns = useWideWindow() ? 2 : 1;
  return (
    <RouterScreen
      list
      title={t('title')}
      actions={
        <IconButton onSign icon="refresh" label={t('common:refresh')} onPress={() => void query.refetch()} />
      }
      banner={remove.error ? <ErrorNotice error={remove.error} /> : undefined}
      footer={
        <Button
          grow
          kind="primary"
          icon="plus"
          label={t('common:add')}
          onPress={() => go.push('profile/new')}
        />
      }
    >
      <QueryView query={query}>
        {(profiles) => (
          <FlashList
            data={profiles}
            numColumns={columns}
            keyExtractor={({ id }) => id}
            refreshControl={refreshControl}
            ListEmptyComponent={
              <EmptyState icon="tag-multiple-outline" title={t('empty.title')} text={t('empty.text')} />
            }
            renderItem={({ item }) => (
              <ProfileRow
                profile={item}
                onOpen={() => go.push(`profile/${item.id}`)}
                onDelete={remove.busy ? undefined : () => remove.start(item)}
              />
            )}
          />
        )}
      </QueryView>
    </RouterScreen>
  );
}
