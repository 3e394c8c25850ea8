import { useTranslation } from 'react-i18next';
import type { DayRange } from '@/hotspot/days';
import type { Line, Report } from '@/hotspot/figures/report';
import type { Total } from '@/hotspot/sales/sales-index';
import type { SaleSource } from '@/hotspot/figures/sources';
import { useFormat } from '@/ui/format/use-format';

export interface NamedTotal extends Total {
  name: string;
  detail?: string;
}

/** One way of splitting the takings. Lines are put into words only when shown, since there can be thousands. */
export interface Breakdown {
  title: string;
  size: number;
  lines: (most: number) => NamedTotal[];
}

export function useRangeText(): (range: DayRange) => string {
  const { t } = useTranslation('sales');
  const format = useFormat();
  return (range) => {
    const [first, last] = [format.wallTime(range.first, 'date'), format.wallTime(range.last, 'date')];
    return first === last ? first : t('span', { first, last });
  };
}

export function useBreakdowns(): (report: Report) => Breakdown[] {
  const { t } = useTranslation('sales');
  const format = useFormat();

  function batchWords(source: SaleSource): Omit<NamedTotal, keyof Total> {
    switch (source.kind) {
      case 'ours':
        return {
          name: `${source.terms.plan} · ${format.wallTime(source.terms.at)}`,
          detail: source.seller.name,
        };
      case 'elsewhere':
        return { name: t('batch.elsewhere', { id: source.batchId }) };
      case 'mikhmon':
        return { name: source.key };
      case 'single':
      case 'members':
      case 'none':
        return { name: t(`batch.${source.kind}`) };
    }
  }

  function breakdown<Subject>(
    by: 'plan' | 'seller' | 'batch' | 'day',
    all: readonly Line<Subject>[],
    words: (subject: Subject) => Omit<NamedTotal, keyof Total>,
  ): Breakdown {
    return {
      title: t(`by.${by}`),
      size: all.length,
      lines: (most) => all.slice(0, most).map(({ subject, ...total }) => ({ ...total, ...words(subject) })),
    };
  }

  return (report) => [
    breakdown('plan', report.byPlan, (plan) => ({ name: plan || t('noPlan') })),
    breakdown('seller', report.bySeller, (seller) => ({ name: seller || t('noSeller') })),
    breakdown('batch', report.byBatch, batchWords),
    breakdown('day', [...report.byDay].reverse(), (day) => ({ name: format.wallTime(day, 'date') })),
  ];
}
