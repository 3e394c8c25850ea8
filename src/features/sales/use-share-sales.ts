import { useTranslation } from 'react-i18next';
import { useConnection } from '@/connection/connection';
import { CSV_TYPE } from '@/hotspot/documents/csv';
import { isoDay, type DayRange } from '@/hotspot/sales/days';
import type { Sale } from '@/hotspot/sales/sale';
import { SALES_COLUMNS, salesCsv } from '@/hotspot/sales/sales-csv';
import { sourceFinder } from '@/hotspot/sales/sources';
import { sharing } from '@/platform/share';
import type { ShareOutcome } from '@/platform/share/types';
import { batches } from '@/storage/tables/batches';
import { useStorage } from '@/ui/hooks/stored';

export function salesFileName(routerName: string, { first, last }: DayRange): string {
  return `sales-${routerName}-${isoDay(first)}-${isoDay(last)}`;
}

/** Hands sales over as a CSV file. */
export function useShareSales(): (sales: Iterable<Sale>, range: DayRange) => Promise<ShareOutcome> {
  const { t } = useTranslation('sales');
  const { router } = useConnection();
  const storage = useStorage();
  return async (sales, range) => {
    const header = SALES_COLUMNS.map((column) => t(`columns.${column}`));
    const content = await salesCsv(sales, header, sourceFinder(storage.list(batches, router.id)));
    return sharing.file({ name: `${salesFileName(router.name, range)}.csv`, mimeType: CSV_TYPE, content });
  };
}
