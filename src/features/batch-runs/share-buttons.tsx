import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmedUsers, vouchersText } from '@/hotspot/batches/batch';
import { CSV_TYPE } from '@/hotspot/documents/csv';
import { usersCsv } from '@/hotspot/users/users-csv';
import { limitsOf } from '@/hotspot/voucher/limits';
import { sharing } from '@/platform/share';
import { Button, type Action } from '@/ui/controls/button';
import { ErrorNotice } from '@/ui/feedback/notice';
import { useAction } from '@/ui/hooks/use-action';
import { Column, Row } from '@/ui/layout';
import { usePrint } from '../printing/use-print';
import { useBatches } from './use-batch-run';
import { useMadeCards } from './use-made-cards';

type Form = 'print' | 'text' | 'csv';

/** Prints or shares those codes of a run that are still stock. */
export function ShareButtons({ batchIds }: { batchIds: readonly string[] }): ReactNode {
  const { t } = useTranslation(['vouchers', 'common', 'printing']);
  const made = useBatches(batchIds);
  const print = usePrint();
  const { cards, readAfresh } = useMadeCards(made);
  const [form, setForm] = useState<Form>();
  const share = useAction(async (wanted: Form) => {
    setForm(wanted);
    const unused = await readAfresh();
    if (!unused) return;
    if (wanted === 'print') return print({ vouchers: unused });
    const byCode = new Map(unused.map((card) => [card.code, card]));
    const vouchers = made.flatMap(confirmedUsers).flatMap((user) => {
      const card = byCode.get(user.name);
      return card ? [{ ...user, ...limitsOf(card), password: card.password, profile: card.plan }] : [];
    });
    const name = `vouchers-${batchIds[0]}`;
    if (wanted === 'text') return sharing.text(vouchersText(vouchers), `${name}.txt`);
    return sharing.file({ name: `${name}.csv`, mimeType: CSV_TYPE, content: await usersCsv(vouchers) });
  });
  const button = (wanted: Form): Omit<Action, 'label'> & { busy: boolean } => ({
    disabled: cards.length === 0,
    busy: share.busy && form === wanted,
    onPress: () => share.start(wanted),
  });
  return (
    <Column grow gap="sm">
      <ErrorNotice error={share.error} />
      <Row wrap>
        <Button grow label={t('summary.csv')} {...button('csv')} />
        <Button grow icon="printer" label={t('printing:print')} {...button('print')} />
        <Button grow kind="primary" icon="share-variant" label={t('common:share')} {...button('text')} />
      </Row>
    </Column>
  );
}
