import { useTranslation } from 'react-i18next';
import type { Tender } from '@/hotspot/books/entry';
import { dayOf } from '@/hotspot/days';
import type { Span } from '@/hotspot/figures/periods';
import type { Line, Report } from '@/hotspot/figures/report';
import type { SaleSource } from '@/hotspot/figures/sources';
import { LINE_KEY, type Split } from '@/hotspot/figures/splits';
import type { Taking } from '@/hotspot/figures/takings';
import type { Total } from '@/hotspot/sales/sales-index';
import { HOUR } from '@/routeros/values/duration';
import { useFormat } from '@/ui/format/use-format';

interface Words {
  name: string;
  detail?: string;
}

export type NamedTotal = Total & Words;

/** One way of splitting the takings. Lines are put into words only when shown, since there can be thousands. */
export interface Breakdown {
  by: Split;
  title: string;
  size: number;
  lines: (most: number) => (NamedTotal & { key: string })[];
}

export function useRangeText(): (span: Span) => string {
  const { t } = useTranslation('sales');
  const format = useFormat();
  return ({ until, ...range }) => {
    const [first, last] = [format.wallTime(range.first, 'date'), format.wallTime(range.last, 'date')];
    const days = first === last ? first : t('span', { first, last });
    return until === undefined ? days : t('upTo', { days, time: format.wallTime(until, 'minute') });
  };
}

interface Subjects {
  plan: string;
  seller: string;
  batch: SaleSource;
  day: number;
  hour: number;
  tender: Tender | undefined;
}

function useLineWords(): { [By in Split]: (subject: Subjects[By]) => Words } {
  const { t } = useTranslation('sales');
  const format = useFormat();
  const time = (at: number): string => format.wallTime(at, 'minute');
  return {
    plan: (plan) => ({ name: plan || t('noPlan') }),
    seller: (seller) => ({ name: seller || t('noSeller') }),
    day: (day) => ({ name: format.wallTime(day, 'date') }),
    hour: (hour) => ({ name: t('span', { first: time(hour), last: time(hour + HOUR) }) }),
    tender: (tender) => ({ name: t(tender ? `tender.${tender}` : 'noTender') }),
    batch(source) {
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
    },
  };
}

/** What the report calls the line that a taking is in. */
export function useLineName(): <By extends Split>(by: By, taking: Taking) => string {
  const words = useLineWords();
  return (by, taking) => {
    const { plan, source, tender, at } = taking;
    const when = { day: dayOf(at), hour: LINE_KEY.hour(taking) };
    const subjects: Subjects = { plan, tender, seller: source.seller.name, batch: source, ...when };
    return words[by](subjects[by]).name;
  };
}

export function useBreakdowns(): (report: Report) => Breakdown[] {
  const { t } = useTranslation('sales');
  const words = useLineWords();

  function breakdown<By extends Split>(by: By, all: readonly Line<Subjects[By]>[]): Breakdown {
    const split: Split = by;
    return {
      by,
      title: t(`by.${split}`),
      size: all.length,
      lines: (most) =>
        all
          .slice(0, most)
          .map(({ subject, key, ...total }) => ({ ...total, key: String(key), ...words[by](subject) })),
    };
  }

  // A split that could only repeat the total is left out.
  return ({ range, byPlan, bySeller, byBatch, byTender, byHour, byDay }) => [
    breakdown('plan', byPlan),
    breakdown('seller', bySeller),
    breakdown('batch', byBatch),
    ...(byTender.some(({ subject }) => subject) ? [breakdown('tender', byTender)] : []),
    breakdown('hour', byHour),
    ...(range.first < range.last ? [breakdown('day', [...byDay].reverse())] : []),
  ];
}
