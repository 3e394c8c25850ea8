import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton } from '@/connection/add-button';
import { useGo } from '@/connection/connection';
import { QueryView } from '@/connection/query-view';
import { useProfiles } from '@/connection/router-data';
import { RouterScreen } from '@/connection/router-screen';
import { ReadOnlyNotice, useAccess } from '@/connection/use-access';
import { useRefreshAll } from '@/connection/use-router-query';
import { usesOurMonitor } from '@/hotspot/scripts/script-owner';
import { ErrorNotice } from '@/ui/feedback/notice';
import { EmptyState } from '@/ui/feedback/states';
import { usePullToRefresh } from '@/ui/hooks/use-pull-to-refresh';
import { LongList } from '@/ui/lists/long-list';
import { UpdateNotice } from '../expiry/update-notice';
import { OldPricesNotice } from '../login-page/old-prices-notice';
import { FailingPlanAlert, PlanBadge } from './plan-states';
import { ProfileRow } from './profile-row';
import { useDeleteProfile } from './use-delete-profile';

export function ProfilesScreen(): ReactNode {
  const { t } = useTranslation('profiles');
  const go = useGo();
  const query = useProfiles();
  const remove = useDeleteProfile();
  const { canWrite } = useAccess();
  const refresh = useRefreshAll();
  const refreshControl = usePullToRefresh(refresh);
  return (
    <RouterScreen
      list
      title={t('title')}
      onRefresh={refresh}
      banner={remove.error ? <ErrorNotice error={remove.error} /> : !canWrite && <ReadOnlyNotice />}
      footer={<AddButton onPress={() => go.push('profile/new')} />}
    >
      {query.data && <OldPricesNotice profiles={query.data} />}
      <QueryView query={query}>
        {(profiles) => (
          <LongList
            data={profiles}
            keyExtractor={({ id }) => id}
            refreshControl={refreshControl}
            ListHeaderComponent={
              <>
                <UpdateNotice inList />
                {profiles.filter(usesOurMonitor).map((plan) => (
                  <FailingPlanAlert key={plan.id} profile={plan} />
                ))}
              </>
            }
            ListEmptyComponent={
              <EmptyState icon="tag-multiple-outline" title={t('empty.title')} text={t('empty.text')} />
            }
            renderItem={({ item }) => (
              <ProfileRow
                profile={item}
                onOpen={() => go.push(`profile/${item.id}`)}
                onDelete={remove.busy || !canWrite ? undefined : () => remove.start(item)}
              >
                {usesOurMonitor(item) && <PlanBadge profile={item} />}
              </ProfileRow>
            )}
          />
        )}
      </QueryView>
    </RouterScreen>
  );
}
