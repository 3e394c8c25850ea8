import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '@/connection/connection';
import { useAccess } from '@/connection/use-access';
import { findBatches } from '@/hotspot/stock/find-batches';
import type { Stock } from '@/hotspot/stock/stock';
import { Button } from '@/ui/controls/button';
import { Chips } from '@/ui/controls/chips';
import { EmptyState } from '@/ui/feedback/states';
import { usePullToRefresh } from '@/ui/hooks/use-pull-to-refresh';
import { Column, useWideWindow } from '@/ui/layout';
import { ListTools, NothingMatches } from '@/ui/lists/list-tools';
import { LongList } from '@/ui/lists/long-list';
import { space } from '@/ui/theme';
import { UnfinishedBatches } from '../batch-runs/unfinished-batches';
import { BatchRow } from './batch-row';
import { PlanStockTile } from './plan-stock';
import { SalesPending, StockScreen } from './stock-screen';
import { useStock } from './use-stock';
import { VanishedNotice } from './vanished-notice';

export function BatchesScreen(): ReactNode {
  const { t } = useTranslation('batches');
  const go = useGo();
  const query = useStock();
  const { canWrite } = useAccess();
  const makeBatch = (): void => go.push('user/new', { mode: 'batch' });
  return (
    <StockScreen
      title={t('title')}
      query={query}
      footer={
        <Button grow kind="primary" icon="plus" label={t('new')} disabled={!canWrite} onPress={makeBatch} />
      }
    >
      {(stock) => <BatchList stock={stock} onRefresh={query.refetch} />}
    </StockScreen>
  );
}

function BatchList({ stock, onRefresh }: { stock: Stock; onRefresh: () => Promise<unknown> }): ReactNode {
  const { t } = useTranslation('batches');
  const [search, setSearch] = useState('');
  const [inStock, setInStock] = useState(false);
  const shown = useMemo(() => findBatches(stock.batches, search, inStock), [stock, search, inStock]);
  const clear = (): void => {
    setSearch('');
    setInStock(false);
  };
  const options = [
    { value: false, label: t('filter.all') },
    { value: true, label: t('filter.inStock') },
  ];
  return (
    <>
      {stock.batches.length > 0 && (
        <ListTools search={search} onSearch={setSearch} placeholder={t('searchHint')}>
          <Chips label={t('filter.label')} options={options} selected={[inStock]} onPress={setInStock} />
        </ListTools>
      )}
      <LongList
        data={shown}
        numColumns={useWideWindow() ? 2 : 1}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => <BatchRow batch={item} />}
        keyboardShouldPersistTaps="handled"
        refreshControl={usePullToRefresh(onRefresh)}
        ListHeaderComponent={
          <Column style={{ padding: search === '' ? space.md : 0 }}>
            <UnfinishedBatches />
            <VanishedNotice vanished={stock.vanished} />
            {search === '' && <PlanStockTile plans={stock.plans} />}
            <SalesPending />
          </Column>
        }
        ListEmptyComponent={
          stock.batches.length > 0 ? (
            <NothingMatches onClear={clear} />
          ) : (
            <EmptyState icon="ticket-outline" title={t('empty.title')} text={t('empty.text')} />
          )
        }
      />
    </>
  );
}
