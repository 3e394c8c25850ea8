import { useTranslation } from 'react-i18next';
import { useConnection } from '@/connection/connection';
import { useMoney, useSite } from '@/connection/use-site';
import { useFormat } from '@/ui/format/use-format';
import { useAction, type ActionState } from '@/ui/hooks/use-action';
import { inReadingOrder } from '@/ui/translations/reading-order';
import { useBreakdowns, useRangeText, type Breakdown, type NamedTotal } from './use-breakdowns';
import type { ShownReport } from './use-report';
import { salesFileName } from './use-share-sales';

/** About ten pages. The rest of a longer table is one line, and the CSV has every sale. */
const MOST_LINES = 400;

export function useExportPdf(unreadable: number): ActionState<[ShownReport]> {
  const { t, i18n } = useTranslation('sales');
  const format = useFormat();
  const money = useMoney();
  const rangeText = useRangeText();
  const breakdowns = useBreakdowns();
  const { router } = useConnection();
  const name = useSite().hotspotName || router.name;

  function table({ title, size, lines }: Breakdown, { total }: ShownReport): string[][] {
    const shown: NamedTotal[] = lines(MOST_LINES);
    if (size > MOST_LINES) {
      const rest = (key: 'count' | 'amount'): number =>
        shown.reduce((left, line) => left - line[key], total[key]);
      shown.push({ name: t('pdf.others'), count: rest('count'), amount: rest('amount') });
    }
    const rows = shown.map((line) => [
      [line.name, line.detail].filter(Boolean).join(' · '),
      format.number(line.count),
      money(line.amount),
    ]);
    return [[title, t('pdf.sales'), t('pdf.amount')], ...rows].map((row) => row.map(inReadingOrder));
  }

  return useAction(async (report: ShownReport) => {
    const { range, total, handedOver } = report;
    const notes = [t('count', { count: total.count })];
    if (handedOver.count > 0) notes.push(t('pdf.handedOver', { amount: money(handedOver.amount) }));
    if (unreadable > 0) notes.push(t('unreadable.title', { count: unreadable }));
    const { reportPage } = await import('@/hotspot/figures/report-page');
    const html = reportPage({
      title: inReadingOrder(t('pdf.title', { name })),
      language: i18n.language,
      direction: i18n.dir(),
      period: inReadingOrder(rangeText(range)),
      total: inReadingOrder(money(total.amount)),
      notes: notes.map(inReadingOrder),
      tables: breakdowns(report).map((breakdown) => table(breakdown, report)),
    });
    const { printing } = await import('@/platform/print');
    await printing.toPdf({ html, paper: 'a4' }, `${salesFileName(router.name, range)}.pdf`);
  });
}
