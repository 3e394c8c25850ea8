import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReadableCard } from '@/hotspot/printing/card';
import type { Roll } from '@/hotspot/printing/receipt';
import type { ReceiptPrinter } from '@/storage/tables/print-choices';
import { Button } from '@/ui/controls/button';
import { Notice } from '@/ui/feedback/notice';
import { showToast } from '@/ui/feedback/toast';
import { useAction } from '@/ui/hooks/use-action';
import { Tile } from '@/ui/layout/tile';
import { ListRow } from '@/ui/lists/list-row';
import { useTrackedWork } from '@/ui/overlays/progress-sheet';
import { PrintLayout } from './print-layout';
import { printerName, PrinterSheet } from './printer-sheet';
import { ReceiptPreview } from './receipt-preview';
import { fitsReceipt, receiptLines, sendReceipts } from './receipts';
import type { Choosing } from './use-choices';
import { LoginNotice, useLogin } from './use-login';
import { useWording } from './use-wording';

interface Props {
  vouchers: readonly ReadableCard[];
  roll: Roll;
  choosing: Choosing;
  children: ReactNode;
}

export function PrintReceipts({ vouchers: all, roll, choosing, children }: Props): ReactNode {
  const { t } = useTranslation('printing');
  const { printer } = choosing.choices;
  const [picking, setPicking] = useState(false);
  const wording = useWording();
  const { pending } = useLogin();
  const vouchers = useMemo(() => all.filter(fitsReceipt), [all]);
  const run = { vouchers, roll, wording };
  const total = vouchers.length;

  const [work, track] = useTrackedWork();
  // It outlasts the work, so that printing can go on from there.
  const [done, setDone] = useState(0);
  const send = useAction((to: ReceiptPrinter, from: number) =>
    track(t('title'), total, async ({ signal }) => {
      setDone(from);
      await sendReceipts(run, to, from, { signal, onProgress: setDone });
      if (!signal.aborted) showToast(t('sent'));
    }),
  );
  const print = (from: number): void => (printer ? send.start(printer, from) : setPicking(true));
  const unfinished = done > 0 && done < total;
  const unprintable = all.length - total;

  return (
    <PrintLayout
      preview={total > 0 && <ReceiptPreview lines={receiptLines(run, 0)} roll={roll} />}
      error={send.error ?? choosing.error}
      progress={work && { ...work, done, label: t('sending', { done, total }) }}
      buttons={
        <>
          {unfinished && <Button grow label={t('restart')} onPress={() => print(0)} />}
          <Button
            grow
            kind="primary"
            icon="printer"
            label={unfinished ? t('resume', { number: done + 1 }) : t('print')}
            busy={pending}
            disabled={total === 0}
            onPress={() => print(unfinished ? done : 0)}
          />
        </>
      }
    >
      {children}
      <Tile flush>
        <ListRow
          icon="printer-pos-outline"
          title={t('printer.label')}
          subtitle={printer ? printerName(printer) : t('printer.none')}
          onPress={() => setPicking(true)}
        />
      </Tile>
      {unprintable > 0 && (
        <Notice
          tone="warning"
          title={t('unprintable.title', { count: unprintable })}
          text={t('unprintable.text')}
        />
      )}
      <LoginNotice />
      {picking && (
        <PrinterSheet
          printer={printer}
          onClose={() => setPicking(false)}
          onChoose={(chosen) => {
            setPicking(false);
            choosing.choose({ printer: chosen });
          }}
        />
      )}
    </PrintLayout>
  );
}
