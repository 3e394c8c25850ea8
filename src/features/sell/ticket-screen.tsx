import { router as navigation, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection } from '@/connection/connection';
import { RouterScreen } from '@/connection/router-screen';
import { useSite } from '@/connection/use-site';
import { batchCard } from '@/hotspot/printing/card';
import { sharing } from '@/platform/share';
import { batches, type Batch, type BatchCode } from '@/storage/tables/batches';
import { Button } from '@/ui/controls/button';
import { ErrorNotice } from '@/ui/feedback/notice';
import { EmptyState } from '@/ui/feedback/states';
import { useFormat } from '@/ui/format/use-format';
import { useRecord } from '@/ui/hooks/stored';
import { useAction } from '@/ui/hooks/use-action';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { LoginNotice } from '../printing/use-login';
import { usePrint } from '../printing/use-print';
import { useVoucherMessage, useWording } from '../printing/use-wording';
import { voucherWords } from '../printing/wording';
import { Ticket } from './ticket';

export function TicketScreen(): ReactNode {
  const { t } = useTranslation('sell');
  const { saleId } = useLocalSearchParams<{ saleId: string }>();
  const routerId = useConnection().router.id;
  const sale = useRecord(batches, { routerId, id: saleId });
  const code = sale?.codes[0];
  const sellAnother = (): void => navigation.dismissTo(`/router/${routerId}/sell`);
  return (
    <RouterScreen
      neverStale
      title={t('ticket.title')}
      footer={<Button grow kind="primary" icon="plus" label={t('ticket.another')} onPress={sellAnother} />}
    >
      {sale && code?.handedOverAt !== undefined ? (
        <SoldVoucher sale={sale} code={code} soldAt={code.handedOverAt} />
      ) : (
        <EmptyState icon="ticket-outline" title={t('ticket.missing')} />
      )}
    </RouterScreen>
  );
}

function SoldVoucher({ sale, code, soldAt }: { sale: Batch; code: BatchCode; soldAt: number }): ReactNode {
  const { t } = useTranslation(['sell', 'printing']);
  const format = useFormat();
  const print = usePrint();
  const message = useVoucherMessage();
  const voucher = batchCard(sale, code);
  const words = voucherWords(voucher, useWording());
  const send = useAction(() => sharing.text(message(voucher), 'voucher.txt'));
  return (
    <>
      <Ticket words={words} logo={useSite().logo} />
      <Row wrap style={{ width: '100%', maxWidth: 420, alignSelf: 'center' }}>
        <Button
          grow
          icon="printer"
          label={t('printing:print')}
          onPress={() => print({ vouchers: [voucher] })}
        />
        <Button
          grow
          icon="message-text-outline"
          label={t('ticket.send')}
          busy={send.busy}
          onPress={send.start}
        />
      </Row>
      <ErrorNotice error={send.error} />
      <LoginNotice />
      <Text kind="small" color="muted" centered>
        {t('ticket.soldAt', { time: format.phoneTime(soldAt) })}
      </Text>
    </>
  );
}
