import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/connection/query-view';
import { RouterScreen } from '@/connection/router-screen';
import { ReadOnlyNotice, useAccess } from '@/connection/use-access';
import { useRouterQuery } from '@/connection/use-router-query';
import { useRouterTarget } from '@/connection/use-router-target';
import { checkExpiry } from '@/hotspot/expiry/check';
import { planRepair, type RepairChoices } from '@/hotspot/expiry/repair-plan';
import { Button } from '@/ui/controls/button';
import { Column, Grid } from '@/ui/layout';
import { ClockFindings } from './clock-findings';
import { Findings } from './findings';
import { PlanList } from './plan-list';
import { RepairSheet } from './repair-sheet';
import { SavedScripts } from './saved-scripts';
import { Verdict } from './verdict';

export function ExpiryScreen(): ReactNode {
  const { t } = useTranslation('expiry');
  const target = useRouterTarget();
  const { canWrite } = useAccess();
  const [choices, setChoices] = useState<RepairChoices>();
  // By how many milliseconds this device is behind, once the operator has said that the router is right.
  const [phoneError, setPhoneError] = useState(0);
  const query = useRouterQuery({
    key: ['expiry', phoneError],
    read: (run) => checkExpiry({ ...target, run }, Date.now() + phoneError),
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
                onPress={() => setChoices({})}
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
              <ClockFindings
                check={check}
                phoneIsWrong={phoneError !== 0}
                onPhoneRight={() => setChoices({ phoneIsRight: true })}
                onRouterRight={(seconds) => setPhoneError(phoneError + seconds * 1000)}
              />
              <Findings check={check} onRepair={setChoices} />
            </Column>
            <PlanList check={check} />
          </Grid>
        )}
      </QueryView>
      <SavedScripts />
      {choices && query.data && (
        <RepairSheet
          check={query.data}
          choices={choices}
          phoneError={phoneError}
          onClose={() => setChoices(undefined)}
        />
      )}
    </RouterScreen>
  );
}
