import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSalesCopy } from '@/connection/use-sales';
import { useMoney } from '@/connection/use-site';
import { amountPaid } from '@/hotspot/figures/takings';
import type { Member } from '@/hotspot/members/member';
import { paymentsOf, type MemberPayment } from '@/hotspot/members/period';
import { useFormat } from '@/ui/format/use-format';
import { Tile } from '@/ui/layout/tile';
import { ListRow } from '@/ui/lists/list-row';

/** Earlier ones are under Sales. */
const MOST_SHOWN = 12;

export function PaymentsTile({
  member,
  onOpen,
}: {
  member: Member;
  onOpen: (payment: MemberPayment) => void;
}): ReactNode {
  const { t } = useTranslation(['members', 'sales']);
  const format = useFormat();
  const money = useMoney();
  const books = useSalesCopy().data?.ledger.books;
  const payments = books ? paymentsOf(member, books).slice(-MOST_SHOWN).reverse() : [];
  if (payments.length === 0) return null;
  return (
    <Tile flush title={t('payments')} style={{ flexGrow: 0 }}>
      {payments.map((payment) => (
        <ListRow
          key={payment.id}
          title={money(amountPaid(payment))}
          subtitle={[format.wallTime(payment.at, 'date'), t(`sales:tender.${payment.tender}`), payment.by]
            .filter(Boolean)
            .join(' · ')}
          onPress={() => onOpen(payment)}
        />
      ))}
    </Tile>
  );
}
