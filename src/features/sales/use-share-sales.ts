import { useTranslation } from 'react-i18next';
import { useConnection } from '@/connection/connection';
import { CSV_TYPE } from '@/hotspot/documents/csv';
import { isoDay, type DayRange } from '@/hotspot/days';
import { SALES_COLUMNS, salesCsv } from '@/hotspot/figures/sales-csv';
import type { Takings } from '@/hotspot/figures/takings';
import { sharing } from '@/platform/share';
import type { ShareOutcome } from '@/platform/share/types';

export function salesFileName(routerName: string, { first, last }: DayRange): string {
  return `sales-${routerName}-${isoDay(first)}-${isoDay(last)}`;
}

/** Hands takings over as a CSV file. */
export function useShareSales(): (takings: Takings, range: DayRange) => Promise<ShareOutcome> {
  const { t } = useTranslation('sales');
  const { router } = useConnection();
  return async (takings, range) => {
    const header = SALES_COLUMNS.map((column) => t(`columns.${column}`));
    const content = await salesCsv(takings.within(range), header, (tender) => t(`tender.${tender}`));
    return sharing.file({ name: `${salesFileName(router.name, range)}.csv`, mimeType: CSV_TYPE, content });
  };
}
