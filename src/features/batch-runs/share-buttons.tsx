import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmedCodes, confirmedUsers, vouchersText } from '@/hotspot/batches/batch';
import { CSV_TYPE } from '@/hotspot/documents/csv';
import { batchCard } from '@/hotspot/printing/card';
import { usersCsv } from '@/hotspot/users/users-csv';
import { sharing } from '@/platform/share';
import { Button } from '@/ui/controls/button';
import { ErrorNotice } from '@/ui/feedback/notice';
import { useAction } from '@/ui/hooks/use-action';
import { Column, Row } from '@/ui/layout';
import { usePrint } from '../printing/use-print';
import { useBatches } from './use-batch-run';

/** Prints or shares the confirmed codes of a run. */
export function ShareButtons({ batchIds }: { batchIds: readonly string[] }): ReactNode {
  const { t } = useTranslation(['vouchers', 'common', 'printing']);
  const made = useBatches(batchIds);
  const print = usePrint();
  const vouchers = made.flatMap(confirmedUsers);
  const name = `vouchers-${batchIds[0]}`;
  const share = useAction(async (form: 'text' | 'csv') =>
    form === 'text'
      ? sharing.text(vouchersText(vouchers), `${name}.txt`)
      : sharing.file({ name: `${name}.csv`, mimeType: CSV_TYPE, content: await usersCsv(vouchers) }),
  );
  const printCards = (): void =>
    print({
      vouchers: made.flatMap((batch) => confirmedCodes(batch).map((code) => batchCard(batch, code))),
    });
  const disabled = vouchers.length === 0;
  return (
    <Column grow gap="sm">
      <ErrorNotice error={share.error} />
      <Row wrap>
        <Button grow label={t('summary.csv')} disabled={disabled} onPress={() => share.start('csv')} />
        <Button grow icon="printer" label={t('printing:print')} disabled={disabled} onPress={printCards} />
        <Button
          grow
          kind="primary"
          icon="share-variant"
          label={t('common:share')}
          disabled={disabled}
          onPress={() => share.start('text')}
        />
      </Row>
    </Column>
  );
}
