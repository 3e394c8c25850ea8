import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '@/connection/connection';
import { ReadOnlyNotice, useAccess } from '@/connection/use-access';
import type { StockVoucher } from '@/hotspot/stock/stock';
import { Button } from '@/ui/controls/button';
import { ErrorNotice } from '@/ui/feedback/notice';
import { EmptyState } from '@/ui/feedback/states';
import { Column, Row, useWideWindow } from '@/ui/layout';
import { ListRow } from '@/ui/lists/list-row';
import { LongList } from '@/ui/lists/long-list';
import { ProgressSheet } from '@/ui/overlays/progress-sheet';
import { space } from '@/ui/theme';
import { BatchFacts, VoidResult } from './batch-facts';
import { idOfKey } from './key-id';
import { StandingBadge } from './standings';
import { SalesPending, StockScreen } from './stock-screen';
import { useBatchActions, type BatchActions } from './use-batch-actions';
import { useStock } from './use-stock';
import { useUnrecordedLogins } from './use-unrecorded-logins';
import { VoidCardsSheet } from './void-cards-sheet';

export function BatchScreen(): ReactNode {
  const { t } = useTranslation('batches');
  const { batchId } = useLocalSearchParams<{ batchId: string }>();
  const query = useStock();
  const actions = useBatchActions();
  const { canWrite } = useAccess();
  const columns = useWideWindow() ? 3 : 1;
  const all = query.data?.batches;
  const batch = useMemo(() => all?.find(({ key }) => idOfKey(key) === batchId), [all, batchId]);
  useUnrecordedLogins(batch);
  const job = (name: Parameters<BatchActions['start']>[0]): { busy: boolean; onPress: () => void } => ({
    busy: actions.busyWith === name,
    onPress: () => batch && actions.start(name, batch),
  });
  const [picking, setPicking] = useState(false);
  const batches = useMemo(() => (batch ? [batch] : []), [batch]);
  const unused = batch?.counts.unused ?? 0;
  return (
    <StockScreen
      title={t('batchTitle')}
      query={query}
      footer={
        unused > 0 && (
          <Button
            grow
            kind="primary"
            icon="printer"
            label={t('reprint', { count: unused })}
            {...job('print')}
          />
        )
      }
    >
      {() => (
        <>
          {actions.work && <ProgressSheet {...actions.work} />}
          {picking && (
            <VoidCardsSheet
              why="voided"
              title={t('pick.title')}
              batches={batches}
              onClose={() => setPicking(false)}
            />
          )}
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
            ListHeaderComponent={
              <Column style={{ padding: space.md }}>
                <ReadOnlyNotice />
                {batch ? (
                  <BatchFacts batch={batch}>
                    <Row wrap>
                      <Button
                        grow
                        label={t('pick.title')}
                        disabled={!canWrite || batch.left === 0}
                        onPress={() => setPicking(true)}
                      />
                      {unused > 0 && (
                        <Button grow icon="share-variant" label={t('shareUnused')} {...job('share')} />
                      )}
                    </Row>
                    {unused > 0 && (
                      <Button kind="quiet" label={t('void.start')} disabled={!canWrite} {...job('void')} />
                    )}
                  </BatchFacts>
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

function VoucherRow({ name, number, standing, user }: StockVoucher): ReactNode {
  const { t } = useTranslation('printing');
  const go = useGo();
  return (
    <ListRow
      inColumns={useWideWindow()}
      title={name}
      subtitle={number === undefined ? undefined : t('card.number', { number })}
      trailing={<StandingBadge standing={standing} />}
      onPress={user && (() => go.push('check', { userId: user.id }))}
    />
  );
}
