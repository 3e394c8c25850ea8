import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StockBatch, StockVoucher } from '@/hotspot/stock/stock';
import { Button } from '@/ui/button';
import { Column, useWideWindow } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { LongList } from '@/ui/long-list';
import { ErrorNotice } from '@/ui/notice';
import { EmptyState } from '@/ui/states';
import { space } from '@/ui/theme';
import { useGo } from '../connection/connection';
import { ReadOnlyNotice, useAccess } from '../connection/use-access';
import { ProgressSheet } from '../users/progress-sheet';
import { BatchFacts, VoidResult } from './batch-facts';
import { batchIdOf } from './batch-id';
import { StandingBadge } from './standings';
import { SalesPending, StockScreen } from './stock-screen';
import { useBatchActions, type BatchActions } from './use-batch-actions';
import { useStock } from './use-stock';

export function BatchScreen(): ReactNode {
  const { t } = useTranslation('batches');
  const { batchId } = useLocalSearchParams<{ batchId: string }>();
  const query = useStock();
  const actions = useBatchActions();
  const columns = useWideWindow() ? 3 : 1;
  const all = query.data?.batches;
  const batch = useMemo(() => all?.find(({ key }) => batchIdOf(key) === batchId), [all, batchId]);
  const hasStock = batch !== undefined && batch.counts.unused > 0;
  return (
    <StockScreen
      title={t('batchTitle')}
      query={query}
      footer={hasStock && <UnusedButtons batch={batch} actions={actions} />}
    >
      {() => (
        <>
          {actions.work && <ProgressSheet {...actions.work} />}
          {(actions.result || actions.error !== undefined) && (
            <Column style={{ padding: space.md }}>
              {actions.result && <VoidResult {...actions.result} />}
              <ErrorNotice error={actions.error} />
            </Column>
          )}
          <LongList
            tabIndex={0}
            data={batch?.vouchers}
            numColumns={columns}
            keyExtractor={({ name, user }) => user?.id ?? name}
            renderItem={({ item }) => <VoucherRow {...item} />}
            maintainVisibleContentPosition={{ disabled: true }}
            ListHeaderComponent={
              <Column style={{ padding: space.md }}>
                <ReadOnlyNotice />
                {batch ? (
                  <BatchFacts batch={batch} />
                ) : (
                  <EmptyState icon="ticket-outline" title={t('gone')} />
                )}
                <SalesPending />
              </Column>
            }
          />
        </>
      )}
    </StockScreen>
  );
}

function UnusedButtons({ batch, actions }: { batch: StockBatch; actions: BatchActions }): ReactNode {
  const { t } = useTranslation(['batches', 'common']);
  const { canWrite } = useAccess();
  const job = (name: Parameters<BatchActions['start']>[0]): { busy: boolean; onPress: () => void } => ({
    busy: actions.busyWith === name,
    onPress: () => actions.start(name, batch),
  });
  return (
    <>
      <Button grow kind="danger" label={t('void.start')} disabled={!canWrite} {...job('void')} />
      <Button grow icon="share-variant" label={t('shareUnused')} {...job('share')} />
      <Button
        grow
        kind="primary"
        icon="printer"
        label={t('reprint', { count: batch.counts.unused })}
        {...job('print')}
      />
    </>
  );
}

function VoucherRow({ name, standing, user }: StockVoucher): ReactNode {
  const go = useGo();
  return (
    <ListRow
      title={name}
      trailing={<StandingBadge standing={standing} />}
      onPress={user && (() => go.push('check', { userId: user.id }))}
    />
  );
}
