import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '@/connection/connection';
import { useCounterMode } from '@/connection/counter-mode';
import { QueryView } from '@/connection/query-view';
import { useProfiles } from '@/connection/router-data';
import { RouterScreen } from '@/connection/router-screen';
import { TenderChips } from '@/connection/tender-chips';
import { UnsentNotice } from '@/connection/unsent-entries';
import { ReadOnlyNotice } from '@/connection/use-access';
import { useRouterBatches } from '@/connection/use-router-batches';
import { cutOffCounterSales, finishedCounterSales } from '@/hotspot/batches/counter-sales';
import type { Plan } from '@/hotspot/plan';
import { plansOnSale } from '@/hotspot/profiles/plans-on-sale';
import { ErrorNotice, Notice } from '@/ui/feedback/notice';
import { EmptyState } from '@/ui/feedback/states';
import { Text } from '@/ui/text';
import { LowStockNotice } from '../batches/plan-stock';
import { useLowStock } from '../batches/use-low-stock';
import { ClockNotice } from '../expiry/clock-notice';
import { UpdateNotice } from '../expiry/update-notice';
import { LoginNotice } from '../printing/use-login';
import { StoppageNotice } from '../setup/use-stoppage';
import { PlanTiles, type PlanTilesProps } from './plan-tiles';
import { CutOffSale, RecentSales } from './sale-lists';
import { useOffers } from './use-offers';
import { usePlanTroubles, type TroublesQuery } from './use-plan-troubles';
import { useSelling } from './use-selling';

export function SellScreen(): ReactNode {
  const { t } = useTranslation('sell');
  const query = useProfiles();
  const plans = useMemo(() => plansOnSale(query.data ?? []), [query.data]);
  const offers = useOffers(query.data);
  const troubles = usePlanTroubles(plans);
  const selling = useSelling(troubles);
  const atCounter = useCounterMode() !== undefined;
  const all = useRouterBatches();
  const [cutOff, finished] = useMemo(() => [cutOffCounterSales(all), finishedCounterSales(all)], [all]);
  // A sale that is under way is saved as unfinished too.
  const sellingPlan = offers.data?.find(({ key }) => key === selling.busyWith)?.name;
  return (
    <RouterScreen
      wide
      title={t('title')}
      banner={selling.error ? <ErrorNotice error={selling.error} /> : undefined}
      onRefresh={() => Promise.all([query.refetch(), offers.refetch()])}
    >
      <ReadOnlyNotice />
      {cutOff.map(
        (counterSale) =>
          counterSale.profile !== sellingPlan && (
            <CutOffSale key={counterSale.id} counterSale={counterSale} selling={selling} />
          ),
      )}
      <QueryView query={query}>
        {() => (
          <QueryView query={offers}>
            {(onSale) =>
              onSale.length > 0 ? (
                <Plans
                  plans={plans}
                  offers={onSale}
                  remember={offers.remember}
                  troubles={troubles}
                  selling={selling}
                />
              ) : (
                <NoPlans />
              )
            }
          </QueryView>
        )}
      </QueryView>
      {!atCounter && <StoppageNotice />}
      <UnsentNotice />
      <RecentSales sales={finished} />
    </RouterScreen>
  );
}

function NoPlans(): ReactNode {
  const { t } = useTranslation(['sell', 'profiles']);
  const go = useGo();
  return (
    <EmptyState
      icon="tag-multiple-outline"
      title={t('empty.title')}
      text={t('empty.text')}
      actions={[{ kind: 'primary', label: t('profiles:title'), onPress: () => go.push('profiles') }]}
    />
  );
}

/** Notices arrive later than the tiles, so they go below: a tile must never move under a finger. */
function Plans({ plans, ...tiles }: PlanTilesProps & { plans: readonly Plan[] }): ReactNode {
  const { troubles, selling } = tiles;
  const { t } = useTranslation('sell');
  const atCounter = useCounterMode() !== undefined;
  return (
    <>
      <Text color="muted">{t('hint')}</Text>
      <TenderChips value={selling.tender} onChange={selling.setTender} />
      <PlanTiles {...tiles} />
      {!atCounter && <OwnerNotices plans={plans} troubles={troubles} />}
    </>
  );
}

function OwnerNotices({ plans, troubles }: { plans: readonly Plan[]; troubles: TroublesQuery }): ReactNode {
  const { t } = useTranslation(['sell', 'expiry']);
  const go = useGo();
  const lowStock = useLowStock(plans, troubles.isFetched);
  const [trouble] = troubles.data?.values() ?? [];
  return (
    <>
      {trouble && (
        <Notice
          tone="warning"
          title={t('troubled', { count: troubles.data?.size ?? 1 })}
          text={t(`expiry:trouble.${trouble}`)}
          actions={[{ label: t('expiry:open'), onPress: () => go.push('expiry') }]}
        />
      )}
      <LoginNotice />
      <ClockNotice />
      <UpdateNotice />
      {lowStock.map((stock) => (
        <LowStockNotice key={stock.plan.id} {...stock} />
      ))}
    </>
  );
}
