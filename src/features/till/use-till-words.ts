import { useTranslation } from 'react-i18next';
import { useMoney } from '@/connection/use-site';
import type { Entry } from '@/hotspot/books/entry';
import type { TillReport } from '@/hotspot/counter/till-report';
import type { Money } from '@/hotspot/money';
import type { ReceiptLine, Slip } from '@/hotspot/printing/receipt';
import type { Total } from '@/hotspot/sales/sales-index';
import { useFormat } from '@/ui/format/use-format';
import type { Fact } from '@/ui/layout/facts';

interface TillWords {
  /** What adds up to the expected cash. */
  cash: (report: TillReport) => Fact[];
  /** What never was in the drawer. */
  other: (report: TillReport) => Fact[];
  /** Of the counted cash less the expected. */
  difference: (amount: Money) => string;
  slip: (closing: Entry<'till'>, report: TillReport) => Slip;
}

const rows = (facts: readonly Fact[], bold?: boolean): ReceiptLine[] =>
  facts.flatMap(([label, value]) => (value ? [{ kind: 'row', label, value, bold } as const] : []));

/** The screen and the slip say the same. */
export function useTillWords(): TillWords {
  const { t } = useTranslation(['till', 'sales']);
  const format = useFormat();
  const money = useMoney();
  const counted = (label: string, { count, amount }: Total, always = false): Fact => [
    `${label} (${format.number(count)})`,
    always || count > 0 ? money(amount) : undefined,
  ];
  const cash = ({ float, byTender, refunds }: TillReport): Fact[] => [
    [t('float'), money(float)],
    counted(t('sales:tender.cash'), byTender.cash, true),
    [t('refunds'), refunds > 0 ? money(refunds) : undefined],
  ];
  const other = ({ byTender, undone }: TillReport): Fact[] => [
    counted(t('sales:tender.transfer'), byTender.transfer),
    counted(t('sales:tender.free'), byTender.free),
    counted(t('undone'), undone),
  ];
  const difference = (amount: Money): string =>
    amount === 0 ? t('exact') : t(amount < 0 ? 'short' : 'over', { amount: money(Math.abs(amount)) });

  function slip(closing: Entry<'till'>, report: TillReport): Slip {
    const notCash = rows(other(report));
    const lines: ReceiptLine[] = [
      { kind: 'title', text: t('closed') },
      { kind: 'text', text: format.wallTime(closing.at) },
      { kind: 'text', text: [...new Set([...report.people, closing.by])].filter(Boolean).join(', ') },
      { kind: 'rule' },
      ...rows(cash(report)),
      { kind: 'rule' },
      ...rows(
        [
          [t('expected'), money(closing.expected)],
          [t('counted'), money(closing.counted)],
        ],
        true,
      ),
      { kind: 'text', bold: true, text: difference(closing.counted - closing.expected) },
      { kind: 'rule' },
      ...rows([
        [t('left'), money(closing.float)],
        [t('takenOut'), money(closing.counted - closing.float)],
      ]),
    ];
    if (notCash.length > 0) lines.push({ kind: 'rule' }, { kind: 'text', text: t('notCash') }, ...notCash);
    return { name: t('closed'), lines };
  }
  return { cash, other, difference, slip };
}
