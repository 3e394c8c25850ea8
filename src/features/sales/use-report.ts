import { useEffect, useState } from 'react';
import type { SalesBook } from '@/hotspot/sales/book';
import type { DayRange } from '@/hotspot/sales/days';
import { handedOverUnused } from '@/hotspot/sales/handed-over';
import type { Total } from '@/hotspot/sales/ledger';
import { buildReport, chartBars, type Bars, type Report } from '@/hotspot/sales/report';
import { batches } from '@/storage/tables/batches';
import { useRecords } from '@/ui/stored';
import { useConnection } from '../connection/connection';

export interface ShownReport extends Report {
  chart: Bars;
  handedOver: Total;
}

/** The last finished report stays on show, under its own range, while the next is added up. */
export function useReport(book: SalesBook | undefined, { first, last }: DayRange): ShownReport | undefined {
  const ownBatches = useRecords(batches, useConnection().router.id);
  const [shown, setShown] = useState<ShownReport>();
  const version = book?.version();
  useEffect(() => {
    if (!book) return;
    const { ledger } = book;
    let wanted = true;
    void Promise.all([
      buildReport(ledger, { first, last }, ownBatches),
      handedOverUnused(ledger, ownBatches),
    ]).then(
      ([report, handedOver]) =>
        wanted && setShown({ ...report, handedOver, chart: chartBars(ledger, report.range) }),
    );
    return () => void (wanted = false);
  }, [book, version, first, last, ownBatches]);
  return shown;
}
