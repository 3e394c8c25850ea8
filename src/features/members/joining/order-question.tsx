import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateOrder } from '@/hotspot/sales/typed-date';
import type { WallTime } from '@/routeros/values/wall-time';
import { Notice } from '@/ui/feedback/notice';
import { useFormat } from '@/ui/format/use-format';

const ORDERS: DateOrder[] = ['day-first', 'month-first'];

interface Props {
  example: string;
  /** What the example is in each order. */
  read: (order: DateOrder) => WallTime | string | undefined;
  onAnswer: (order: DateOrder) => void;
}

/** Asks which way round dates are written, by what one of them would mean. */
export function OrderQuestion({ example, read, onAnswer }: Props): ReactNode {
  const { t } = useTranslation('members');
  const format = useFormat();
  const actions = ORDERS.flatMap((order) => {
    const date = read(order);
    return typeof date === 'number'
      ? { label: format.wallTime(date, 'date'), onPress: () => onAnswer(order) }
      : [];
  });
  return (
    <Notice tone="warning" title={t('order.title', { example })} text={t('order.text')} actions={actions} />
  );
}
