import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '@/connection/use-site';
import type { Span } from '@/hotspot/figures/periods';
import type { Money } from '@/hotspot/money';
import type { Total } from '@/hotspot/sales/sales-index';
import { useFormat } from '@/ui/format/use-format';
import { ListRow } from '@/ui/lists/list-row';
import { useOpenSales } from './selection-link';
import { useRangeText } from './use-breakdowns';

const ICONS = { more: 'trending-up', less: 'trending-down', same: 'trending-neutral' } as const;

export function ComparisonRow({ amount, before }: { amount: Money; before: Span & Total }): ReactNode {
  const { t } = useTranslation('sales');
  const format = useFormat();
  const money = useMoney();
  const rangeText = useRangeText();
  const open = useOpenSales();
  const percent = Math.round((100 * Math.abs(amount - before.amount)) / before.amount);
  const change = percent === 0 ? 'same' : amount > before.amount ? 'more' : 'less';
  return (
    <ListRow
      icon={ICONS[change]}
      title={t(`compared.${change}`, { percent: format.percent(percent), amount: money(before.amount) })}
      subtitle={rangeText(before)}
      onPress={() => open(before)}
    />
  );
}
