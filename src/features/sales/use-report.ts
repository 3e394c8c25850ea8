import { useMemo } from 'react';
import type { DayRange } from '@/hotspot/days';
import { handedOverUnused } from '@/hotspot/figures/handed-over';
import { buildReport, chartBars, type Bars, type Report } from '@/hotspot/figures/report';
import type { Takings } from '@/hotspot/figures/takings';
import type { Total } from '@/hotspot/sales/sales-index';
import { yieldToScreen } from '@/lib/in-slices';
import { useLatest } from '@/ui/hooks/use-latest';

export interface ShownReport extends Report {
  chart: Bars;
  handedOver: Total;
}

async function addUp(takings: Takings, range: DayRange): Promise<ShownReport> {
  // Out of the drawing that asked for it.
  await yieldToScreen();
  const report = await buildReport(takings, range);
  return { ...report, handedOver: handedOverUnused(takings.ledger), chart: chartBars(takings, range) };
}

/** The last finished report stays on show, under its own range, while the next is added up. */
export function useReport(takings: Takings | undefined, { first, last }: DayRange): ShownReport | undefined {
  return useLatest(useMemo(() => takings && addUp(takings, { first, last }), [takings, first, last]));
}
