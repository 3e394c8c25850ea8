import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHealth } from '@/connection/connection';
import { QueryView } from '@/connection/query-view';
import { useResource } from '@/connection/router-data';
import { RouterScreen } from '@/connection/router-screen';
import { ReadOnlyNotice } from '@/connection/use-access';
import { HoldReads, useRefreshAll } from '@/connection/use-router-query';
import type { Resource } from '@/routeros/menus/resource';
import { ErrorNotice } from '@/ui/feedback/notice';
import { useSettings } from '@/ui/hooks/stored';
import { Column, Grid } from '@/ui/layout';
import { MembersTile } from '../members/members-tile';
import { TakingsTile } from '../sales/takings-tile';
import { WorstFinding } from '../setup/worst-finding';
import { BoardTile } from './board-tile';
import { JobTiles } from './job-tiles';
import { LinkNote } from './link-note';
import { useOnlineCount } from './readings';
import { RebootMenu } from './reboot-menu';
import { TrafficTile } from './traffic-tile';
import { useReboot } from './use-reboot';

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation(['dashboard', 'common', 'connection']);
  const resource = useResource(useSettings().dashboardPollSec);
  const reboot = useReboot();
  const refresh = useRefreshAll();
  // Every other read waits until this one is drawn, so that nothing is ahead of it on a slow link or phone.
  const drawn = useDeferredValue(resource.data !== undefined);
  const count = useOnlineCount({ enabled: drawn });
  const linkDown = useHealth(({ failure }) => failure !== undefined);
  const close = { label: t('common:close'), onPress: reboot.dismissError };
  return (
    <RouterScreen
      inTabs
      wide
      title={t('connection:tabs.dashboard')}
      onRefresh={refresh}
      banner={reboot.error ? <ErrorNotice error={reboot.error} actions={[close]} /> : undefined}
      actions={<RebootMenu onReboot={reboot.start} />}
    >
      <LinkNote />
      <JobTiles online={count.data?.online} />
      <HoldReads value={!count.isFetched}>
        <WorstFinding />
      </HoldReads>
      {/* The takings need no router. */}
      {linkDown && !resource.data && <TakingsTile />}
      <QueryView<Resource | null> query={resource} placeholder={null}>
        {(values) => (
          <HoldReads value={!drawn}>
            <Grid cellWidth={320}>
              <Column style={{ flexGrow: 1 }}>
                <TakingsTile />
                <MembersTile />
                <BoardTile resource={values} />
              </Column>
              <TrafficTile />
            </Grid>
          </HoldReads>
        )}
      </QueryView>
      <ReadOnlyNotice />
    </RouterScreen>
  );
}
