import { router as navigation, useLocalSearchParams } from 'expo-router';
import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection, useGo } from '@/connection/connection';
import { useCounterMode } from '@/connection/counter-mode';
import { RouterScreen } from '@/connection/router-screen';
import { useRouterQuery } from '@/connection/use-router-query';
import { useRouterTarget } from '@/connection/use-router-target';
import { useSalesCopy } from '@/connection/use-sales';
import { useSite } from '@/connection/use-site';
import { readTicketState, type TicketState } from '@/hotspot/counter/ticket';
import { batchCard, type ReadableCard } from '@/hotspot/printing/card';
import { sharing } from '@/platform/share';
import { batches, type Batch, type BatchCode } from '@/storage/tables/batches';
import { Button } from '@/ui/controls/button';
import { ErrorNotice, Notice } from '@/ui/feedback/notice';
import { EmptyState, Loading } from '@/ui/feedback/states';
import { useFormat } from '@/ui/format/use-format';
import { useRecord } from '@/ui/hooks/stored';
import { useAction } from '@/ui/hooks/use-action';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useSettled } from '../check/use-settled';
import { VerdictSign } from '../check/verdict-sign';
import { LoginNotice } from '../printing/use-login';
import { usePrint } from '../printing/use-print';
import { useVoucherMessage, useWording } from '../printing/use-wording';
import { voucherWords } from '../printing/wording';
import { Ticket } from './ticket';
import { UndoSale } from './undo-sale';

export function TicketScreen(): ReactNode {
  const { t } = useTranslation('sell');
  const { saleId } = useLocalSearchParams<{ saleId: string }>();
  const routerId = useConnection().router.id;
  const counterSale = useRecord(batches, { routerId, id: saleId });
  const code = counterSale?.codes[0];
  const sellAnother = (): void => navigation.dismissTo(`/router/${routerId}/sell`);
  return (
    <RouterScreen
      neverStale
      title={t('ticket.title')}
      footer={<Button grow kind="primary" icon="plus" label={t('ticket.another')} onPress={sellAnother} />}
    >
      {counterSale && code?.handedOverAt !== undefined ? (
        <SoldVoucher counterSale={counterSale} code={code} soldAt={code.handedOverAt} />
      ) : (
        <EmptyState icon="ticket-outline" title={t('ticket.missing')} />
      )}
    </RouterScreen>
  );
}

/** For so long a new voucher is taken as unused, so that no read keeps the next customer waiting. */
const JUST_SOLD_MS = 30_000;

function SoldVoucher({
  counterSale,
  code,
  soldAt,
}: {
  counterSale: Batch;
  code: BatchCode;
  soldAt: number;
}): ReactNode {
  const { t } = useTranslation(['sell', 'sales']);
  const format = useFormat();
  const target = useRouterTarget();
  const { justSold } = useLocalSearchParams<{ justSold?: string }>();
  const fresh = justSold !== undefined && Math.abs(Date.now() - soldAt) < JUST_SOLD_MS;
  const aged = useSettled(counterSale.id, JUST_SOLD_MS);
  const query = useRouterQuery({
    key: ['ticket', useId()],
    read: (run) => readTicketState({ ...target, run }, counterSale, code),
    pollSeconds: 60,
    enabled: !fresh || aged,
  });
  const gone = (code.voidedAt ?? code.deletedAt) !== undefined;
  const state: TicketState | undefined = query.data ?? (gone ? { kind: 'dead', why: 'removed' } : undefined);
  const books = useSalesCopy().data?.ledger.books;
  const entry = books?.get(counterSale.id);
  if (books?.isUndone(counterSale.id)) return <EmptyState icon="undo" title={t('undo.done')} />;
  if (!state && !query.error && justSold === undefined) return <Loading />;
  return (
    <>
      {state?.kind === 'in-use' && <Notice title={t('ticket.inUse')} />}
      {!state && query.error && <Notice tone="warning" title={t('ticket.unchecked')} />}
      {state?.kind === 'dead' ? (
        <DeadVoucher name={code.name} {...state} />
      ) : (
        <LiveVoucher voucher={state?.card ?? batchCard(counterSale, code)} />
      )}
      <Text kind="small" color="muted" centered>
        {t('ticket.soldAt', { time: format.phoneTime(soldAt) })}
        {counterSale.tender && ` · ${t(`sales:tender.${counterSale.tender}`)}`}
      </Text>
      {entry?.kind === 'counter' && <UndoSale entry={entry} />}
    </>
  );
}

function DeadVoucher({ name, why, userId }: TicketState & { kind: 'dead'; name: string }): ReactNode {
  const { t } = useTranslation(['sell', 'check', 'vouchers']);
  const go = useGo();
  const atCounter = useCounterMode() !== undefined;
  return (
    <>
      <VerdictSign
        name={name}
        tone="danger"
        title={t(`check:verdict.${why}.title`)}
        text={t('ticket.dead')}
      />
      {userId && !atCounter && (
        <Button label={t('vouchers:usage.check')} onPress={() => go.push('check', { userId })} />
      )}
    </>
  );
}

function LiveVoucher({ voucher }: { voucher: ReadableCard }): ReactNode {
  const { t } = useTranslation(['sell', 'printing']);
  const print = usePrint();
  const message = useVoucherMessage();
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
    </>
  );
}
