import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '@/ui/action-menu';
import { Column, Grid } from '@/ui/layout';
import { ErrorNotice } from '@/ui/notice';
import { useSettings } from '@/ui/stored';
import { QueryView } from '../connection/query-view';
import { useResource } from '../connection/router-data';
import { RouterScreen } from '../connection/router-screen';
import { ReadOnlyNotice, useAccess } from '../connection/use-access';
import { useRefreshAll } from '../connection/use-router-query';
import { TakingsTile } from '../sales/takings-tile';
import { BoardTile } from './board-tile';
import { JobTiles } from './job-tiles';
import { LinkNote } from './link-note';
import { useOnlineCount } from './readings';
import { TrafficTile } from './traffic-tile';
import { useReboot } from './use-reboot';

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation(['dashboard', 'common', 'connection']);
  const resource = useResource(useSettings().dashboardPollSec);
  const reboot = useReboot();
  const { canWrite } = useAccess();
  const refresh = useRefreshAll();
  // Every other read waits for this one, so that nothing is ahead of it on a slow link.
  const online = useOnlineCount({ enabled: resource.data !== undefined });
  const close = { label: t('common:close'), onPress: reboot.dismissError };
  return (
    <RouterScreen
      inTabs
      wide
      title={t('connection:tabs.dashboard')}
      onRefresh={refresh}
      banner={reboot.error ? <ErrorNotice error={reboot.error} actions={[close]} /> : undefined}
      actions={
        <ActionMenu
          onSign
          label={t('common:moreActions')}
          actions={[
            {
              label: t('reboot.action'),
              icon: 'restart',
              kind: 'danger',
              disabled: !canWrite,
              onPress: reboot.start,
            },
          ]}
        />
      }
    >
      <LinkNote />
      <JobTiles online={online} />
      <QueryView query={resource}>
        {(values) => (
          <Grid cellWidth={320}>
            <Column style={{ flexGrow: 1 }}>
              <TakingsTile />
              <BoardTile resource={values} />
            </Column>
            <TrafficTile />
          </Grid>
        )}
      </QueryView>
      <ReadOnlyNotice />
    </RouterScreen>
  );
}
