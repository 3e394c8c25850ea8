import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/connection/query-view';
import { RouterScreen } from '@/connection/router-screen';
import { useSalesSync } from '@/connection/use-sales';
import type { Stock } from '@/hotspot/stock/stock';
import { Notice } from '@/ui/feedback/notice';
import type { StockQuery } from './use-stock';

interface Props {
  title: string;
  query: StockQuery;
  footer?: ReactNode;
  children: (stock: Stock) => ReactNode;
}

/** The frame that the list of batches and a batch's own screen share. */
export function StockScreen({ title, query, footer, children }: Props): ReactNode {
  return (
    <RouterScreen list title={title} onRefresh={query.refetch} footer={footer}>
      <QueryView query={query}>{children}</QueryView>
    </RouterScreen>
  );
}

/** Reads the sales, which complete the counts. Show it only once the stock is in, since that matters more. */
export function SalesPending(): ReactNode {
  const { t } = useTranslation('batches');
  const sync = useSalesSync('report', {});
  if (sync.data !== undefined) return null;
  return (
    <Notice icon="sync" title={t(sync.error ? 'sales.failed' : 'sales.reading')} text={t('sales.text')} />
  );
}
