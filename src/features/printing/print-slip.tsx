import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSite } from '@/connection/use-site';
import type { ReceiptLine, Slip } from '@/hotspot/printing/receipt';
import { sharing } from '@/platform/share';
import { Button } from '@/ui/controls/button';
import { Chips } from '@/ui/controls/chips';
import { ErrorNotice } from '@/ui/feedback/notice';
import { FieldFrame } from '@/ui/forms/input';
import { useAction } from '@/ui/hooks/use-action';
import { Text } from '@/ui/text';
import { PrintOnRoll } from './print-on-roll';
import { receiptText } from './receipt-page';
import { useChoices } from './use-choices';

const ROLL_NAMES = ['roll58', 'roll80'] as const;

export function PrintSlip({ slip: { name, lines, rightToLeft } }: { slip: Slip }): ReactNode {
  const { t } = useTranslation('printing');
  const { hotspotName } = useSite();
  const choosing = useChoices();
  const { slipRoll, mediumForOne } = choosing.choices;
  const roll = slipRoll ?? (mediumForOne === 'roll80' ? 'roll80' : 'roll58');
  const receipts = useMemo(
    () => ({ count: 1, linesOf: (): ReceiptLine[] => [{ kind: 'title', text: hotspotName }, ...lines] }),
    [hotspotName, lines],
  );
  const send = useAction(() => sharing.text(receiptText(receipts.linesOf()), `${name}.txt`));
  return (
    <PrintOnRoll
      {...{ name, receipts, roll, choosing, rightToLeft }}
      below={
        <>
          <Button icon="message-text-outline" label={t('asText')} busy={send.busy} onPress={send.start} />
          <ErrorNotice error={send.error} />
        </>
      }
    >
      <Text kind="heading">{name}</Text>
      <FieldFrame label={t('paper.label')}>
        <Chips
          label={t('paper.label')}
          options={ROLL_NAMES.map((value) => ({ value, label: t(`paper.${value}`) }))}
          selected={[roll]}
          onPress={(chosen) => choosing.choose({ slipRoll: chosen })}
        />
      </FieldFrame>
    </PrintOnRoll>
  );
}
