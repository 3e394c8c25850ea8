import { useMemo } from 'react';
import type { SalesBook } from '@/hotspot/sales/book';
import type { DayRange } from '@/hotspot/sales/days';
import { handedOverUnused } from '@/hotspot/sales/handed-over';
import type { Ledger, Total } from '@/hotspot/sales/ledger';
import { buildReport, chartBars, type Bars, type Report } from '@/hotspot/sales/report';
import { breathe } from '@/lib/in-slices';
import type { Batch } from '@/storage/tables/batches';
import { useLatest } from '@/ui/hooks/use-latest';
import { useRouterBatches } from '../connection/use-router-batches';

export interface ShownReport extends Report {
  chart: Bars;
  handedOver: Total;
}

async function addUp(ledger: Ledger, range: DayRange, ownBatches: readonly Batch[]): Promise<ShownReport> {
  // Out of the drawing that asked for it.
  await breathe();
  const [report, handedOver] = await Promise.all([
    buildReport(ledger, range, ownBatches),
    handedOverUnused(ledger, ownBatches),
  ]);
  return { ...report, handedOver, chart: chartBars(ledger, range) };
}

/** The last finished report stays on show, under its own range, while the next is added up. */
export function useReport(book: SalesBook | undefined, { first, last }: DayRange): ShownReport | undefined {
  const ownBatches = useRouterBatches();
  const version = book?.version();
  return useLatest(
    useMemo(
      () => (book && version !== undefined ? addUp(book.ledger, { first, last }, ownBatches) : undefined),
      [book, version, first, last, ownBatches],
    ),
  );
}
