import { useMemo } from 'react';
import { useRouterBatches } from '@/connection/use-router-batches';
import type { SalesCopy } from '@/hotspot/sales/copy';
import type { DayRange } from '@/hotspot/sales/days';
import { handedOverUnused } from '@/hotspot/sales/handed-over';
import { buildReport, chartBars, type Bars, type Report } from '@/hotspot/sales/report';
import type { SalesIndex, Total } from '@/hotspot/sales/sales-index';
import { yieldToScreen } from '@/lib/in-slices';
import type { Batch } from '@/storage/tables/batches';
import { useLatest } from '@/ui/hooks/use-latest';

export interface ShownReport extends Report {
  chart: Bars;
  handedOver: Total;
}

async function addUp(
  salesIndex: SalesIndex,
  range: DayRange,
  ownBatches: readonly Batch[],
): Promise<ShownReport> {
  // Out of the drawing that asked for it.
  await yieldToScreen();
  const [report, handedOver] = await Promise.all([
    buildReport(salesIndex, range, ownBatches),
    handedOverUnused(salesIndex, ownBatches),
  ]);
  return { ...report, handedOver, chart: chartBars(salesIndex, range) };
}

/** The last finished report stays on show, under its own range, while the next is added up. */
export function useReport(
  salesCopy: SalesCopy | undefined,
  { first, last }: DayRange,
): ShownReport | undefined {
  const ownBatches = useRouterBatches();
  const version = salesCopy?.version();
  return useLatest(
    useMemo(
      () =>
        salesCopy && version !== undefined ? addUp(salesCopy.index, { first, last }, ownBatches) : undefined,
      [salesCopy, version, first, last, ownBatches],
    ),
  );
}
