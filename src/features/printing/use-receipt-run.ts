import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readTypedInteger } from '@/hotspot/input/typed-text';
import type { ReceiptStyle } from '@/hotspot/printing/receipt-layout';
import { printing } from '@/platform/print';
import type { ReceiptPrinter } from '@/storage/tables/print-choices';
import { showToast } from '@/ui/feedback/toast';
import { useAction, type ActionState } from '@/ui/hooks/use-action';
import { useTrackedWork, type Work } from '@/ui/overlays/progress-sheet';
import { receiptPages } from './receipt-page';
import type { Receipts } from './receipts';
import { sendReceipts } from './send-receipts';

interface ReceiptRun extends ActionState<[to: ReceiptPrinter | { kind: 'pdf' }, from: number]> {
  progress: (Work & { label: string }) | undefined;
  /** The number to go on from, as typed. Undefined until a printer has been tried. */
  typed: string | undefined;
  setTyped: (typed: string) => void;
  /** The index that `typed` stands for, if there is such a receipt. */
  next: number | undefined;
}

/** Takes receipts to a printer, the print dialog or a PDF, and keeps the place where a printer stopped. */
export function useReceiptRun(receipts: Receipts, name: string, style: ReceiptStyle): ReceiptRun {
  const { t } = useTranslation('printing');
  const { count, linesOf } = receipts;
  const [work, track] = useTrackedWork();
  const [typed, setTyped] = useState<string>();
  const [stage, setStage] = useState<'preparing' | 'sending'>('sending');
  const goOnFrom = (index: number): void => setTyped(String((index % count) + 1));

  const action = useAction((to: ReceiptPrinter | { kind: 'pdf' }, from: number) =>
    track(t('title'), count, async (options) => {
      if (to.kind === 'pdf' || to.kind === 'system') {
        setStage('preparing');
        const rest = { count: count - from, linesOf: (index: number) => linesOf(from + index) };
        const pages = await receiptPages(rest, { name, style }, options);
        if (pages)
          await (to.kind === 'pdf' ? printing.toPdf(pages, `${name}.pdf`) : printing.toPrinter(pages));
        return;
      }
      setStage('sending');
      goOnFrom(from);
      options.onProgress(from, count);
      const confirmed = await sendReceipts(
        receipts,
        { printer: to, style, from, onConfirmed: goOnFrom },
        options,
      );
      if (options.signal.aborted) return;
      goOnFrom(0);
      showToast(t(confirmed ? 'sent' : 'sentUnconfirmed'));
    }),
  );

  const number = readTypedInteger(typed ?? '1') ?? 0;
  const next = number >= 1 && number <= count ? number - 1 : undefined;
  const progress = work && { ...work, label: t(stage, { done: work.done, total: work.total }) };
  return { ...action, progress, typed, setTyped, next };
}
