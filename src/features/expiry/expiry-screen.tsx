import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/connection/query-view';
import { RouterScreen } from '@/connection/router-screen';
import { ReadOnlyNotice, useAccess } from '@/connection/use-access';
import { useRouterQuery } from '@/connection/use-router-query';
import { useRouterTarget } from '@/connection/use-router-target';
import { checkExpiry } from '@/hotspot/expiry/check';
import { planRepair } from '@/hotspot/expiry/repair-plan';
import { Button } from '@/ui/controls/button';
import { Column, Grid } from '@/ui/layout';
import { Findings } from './findings';
import { PlanList } from './plan-list';
import { RepairSheet } from './repair-sheet';
import { SavedScripts } from './saved-scripts';
import { Verdict } from './verdict';

export function ExpiryScreen(): ReactNode {
  const { t } = useTranslation('expiry');
  const target = useRouterTarget();
  const { canWrite } = useAccess();
  const [previewing, setPreviewing] = useState(false);
  const query = useRouterQuery({
    key: ['expiry'],
    read: (run) => checkExpiry({ ...target, run }),
    structuralSharing: false,
  });
  const repair = useMemo(() => query.data && planRepair(query.data), [query.data]);
  return (
    <RouterScreen
      wide
      title={t('title')}
      footer={
        query.data && (
          <>
            <Button
              grow
              label={t('checkAgain')}
              busy={query.isFetching}
              onPress={() => void query.refetch()}
            />
            {repair && (
              <Button
                grow
                kind="primary"
                icon="wrench"
                label={t('repair.open')}
                disabled={!canWrite}
                onPress={() => setPreviewing(true)}
              />
            )}
          </>
        )
      }
    >
      <QueryView query={query}>
        {(check) => (
          <Grid cellWidth={440}>
            <Column>
              <Verdict check={check} />
              {repair && <ReadOnlyNotice />}
              <Findings check={check} />
            </Column>
            <PlanList check={check} />
          </Grid>
        )}
      </QueryView>
      <SavedScripts />
      {previewing && repair && <RepairSheet repair={repair} onClose={() => setPreviewing(false)} />}
    </RouterScreen>
  );
}
