import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton } from '@/connection/add-button';
import { QueryView } from '@/connection/query-view';
import { RouterScreen } from '@/connection/router-screen';
import { useAccess } from '@/connection/use-access';
import { useRouterQuery } from '@/connection/use-router-query';
import { useMoney } from '@/connection/use-site';
import { modelPlan, readSpeedPlans, type SpeedPlan } from '@/hotspot/members/logins/speed-plans';
import { readRateLimit } from '@/hotspot/profiles/speed';
import { EmptyState } from '@/ui/feedback/states';
import { useFormat } from '@/ui/format/use-format';
import { ListRow } from '@/ui/lists/list-row';
import { LongList } from '@/ui/lists/long-list';
import { OFFER_KEY } from '../use-members';
import { SpeedPlanSheet } from './speed-plan-sheet';

export function SpeedPlansScreen(): ReactNode {
  const { t } = useTranslation(['members', 'common']);
  const format = useFormat();
  const money = useMoney();
  const { canWrite } = useAccess();
  const query = useRouterQuery({
    key: [...OFFER_KEY, 'speed-plans'],
    read: async (run) => (await readSpeedPlans(run)) ?? [],
  });
  const [opened, setOpened] = useState<{ plan?: SpeedPlan }>();

  function details({ rateLimit, price }: SpeedPlan): string {
    const { download = 0, upload = 0 } = readRateLimit(rateLimit) ?? {};
    const [down, up] = [download, upload].map((bits) =>
      bits > 0 ? format.bitRate(bits) : t('common:noLimit'),
    );
    return [price > 0 && money(price), `${t('plans.download')} ${down} · ${t('plans.upload')} ${up}`]
      .filter(Boolean)
      .join('\n');
  }
  return (
    <RouterScreen
      list
      title={t('plans.title')}
      onRefresh={query.refetch}
      footer={query.data && <AddButton onPress={() => setOpened({})} />}
    >
      <QueryView query={query}>
        {(plans) => (
          <>
            <LongList
              tabIndex={canWrite ? undefined : 0}
              data={plans.filter(({ offered }) => offered)}
              keyExtractor={({ id }) => id}
              renderItem={({ item: plan }) => (
                <ListRow
                  title={plan.name}
                  subtitle={details(plan)}
                  onPress={canWrite ? () => setOpened({ plan }) : undefined}
                />
              )}
              ListEmptyComponent={<EmptyState icon="speedometer" title={t('plans.none')} />}
            />
            {opened && (
              <SpeedPlanSheet {...opened} model={modelPlan(plans)} onClose={() => setOpened(undefined)} />
            )}
          </>
        )}
      </QueryView>
    </RouterScreen>
  );
}
