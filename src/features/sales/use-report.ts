import { useMemo } from 'react';
import type { DayRange } from '@/hotspot/days';
import { handedOverUnused } from '@/hotspot/figures/handed-over';
import { periodBefore, type Span } from '@/hotspot/figures/periods';
import { buildReport, chartBars, totalOfSpan, type Bars, type Report } from '@/hotspot/figures/report';
import type { Takings } from '@/hotspot/figures/takings';
import type { Total } from '@/hotspot/sales/sales-index';
import { yieldToScreen } from '@/lib/in-slices';
import { DAY, MINUTE } from '@/routeros/values/duration';
import type { WallTime } from '@/routeros/values/wall-time';
import { useLatest } from '@/ui/hooks/use-latest';

export interface ShownReport extends Report {
  chart: Bars;
  handedOver: Total;
  /** The period that it is compared with, unless nothing was taken then. */
  before?: Span & Total;
}

async function addUp(takings: Takings, range: DayRange, now: WallTime): Promise<ShownReport> {
  // Out of the drawing that asked for it.
  await yieldToScreen();
  const report = await buildReport(takings, range);
  const span = periodBefore(range, now);
  const earlier = span && { ...span, ...(await totalOfSpan(takings, span)) };
  const before = earlier?.amount ? earlier : undefined;
  return {
    ...report,
    before,
    handedOver: handedOverUnused(takings.ledger),
    chart: chartBars(takings, range),
  };
}

/** The last finished report stays on show, under its own range, while the next is added up. */
export function useReport(
  takings: Takings | undefined,
  { first, last }: DayRange,
  now: WallTime,
): ShownReport | undefined {
  // The end of this minute, so that it is not added up again at every drawing.
  const upTo = Math.min(now - (now % MINUTE) + MINUTE, last + DAY) - 1;
  return useLatest(
    useMemo(() => takings && addUp(takings, { first, last }, upTo), [takings, first, last, upTo]),
  );
}
