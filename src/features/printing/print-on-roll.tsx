import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Roll } from '@/hotspot/printing/receipt';
import { PrinterError } from '@/platform/printer/types';
import { FieldFrame, Input } from '@/ui/forms/input';
import { PrintLayout } from './print-layout';
import { PrinterRow, PrinterSheet } from './printer-sheet';
import { ReceiptPreview } from './receipt-preview';
import type { Receipts } from './receipts';
import { printerStrips } from './send-receipts';
import type { Choosing } from './use-choices';
import { useWithLogo } from './use-with-logo';
import { useReceiptRun } from './use-receipt-run';

interface Props {
  /** Names a shared file. */
  name: string;
  receipts: Receipts;
  roll: Roll;
  choosing: Choosing;
  /** By default, as the app's language. */
  rightToLeft?: boolean;
  /** The receipts still lack something. */
  pending?: boolean;
  /** Above the printer, and below it. */
  children: ReactNode;
  below: ReactNode;
}

/** The Print screen for anything that goes on a roll. */
export function PrintOnRoll({ name, roll, choosing, children, below, ...props }: Props): ReactNode {
  const { t, i18n } = useTranslation('printing');
  const { printer } = choosing.choices;
  const [picking, setPicking] = useState(false);
  const { receipts, pending: logoPending } = useWithLogo(props.receipts);
  const { count } = receipts;
  const { rightToLeft = i18n.dir() === 'rtl' } = props;
  const style = useMemo(() => ({ roll, rightToLeft }), [roll, rightToLeft]);
  const strips = useMemo(() => printerStrips(receipts.linesOf(0), style), [receipts, style]);
  const run = useReceiptRun(receipts, name, style);
  const { next = 0 } = run;
  const pending = props.pending || logoPending;

  const print = (from: number): void => (printer ? run.start(printer, from) : setPicking(true));
  function cameOut(): void {
    if (!printer || printer.kind === 'system') return;
    const trusted = { ...printer, silent: true };
    choosing.choose({ printer: trusted });
    if (next + 1 < count) return run.start(trusted, next + 1);
    run.setTyped('1');
    run.dismissError();
  }
  const unanswered = run.error instanceof PrinterError && run.error.fault === 'silent';
  const other =
    next > 0
      ? { grow: true, label: t('restart'), onPress: () => print(0) }
      : { label: t('pdf'), disabled: pending || count === 0, onPress: () => run.start({ kind: 'pdf' }, 0) };

  return (
    <PrintLayout
      preview={count > 0 && <ReceiptPreview strips={strips} roll={roll} />}
      error={run.error ?? choosing.error}
      errorActions={unanswered ? [{ label: t('cameOut'), onPress: cameOut }] : undefined}
      progress={run.progress}
      other={other}
      main={{
        label: next > 0 ? t('resume', { number: next + 1 }) : t('print'),
        busy: pending,
        disabled: run.next === undefined,
        onPress: () => print(next),
      }}
    >
      {count > 1 && run.typed !== undefined && !run.busy && (
        <FieldFrame
          label={t('next.label')}
          hint={t('next.hint')}
          error={run.next === undefined ? t('next.error', { last: count }) : undefined}
        >
          <Input
            label={t('next.label')}
            inputMode="numeric"
            value={run.typed}
            invalid={run.next === undefined}
            onChangeText={run.setTyped}
          />
        </FieldFrame>
      )}
      {children}
      <PrinterRow printer={printer} onPress={() => setPicking(true)} />
      {below}
      {picking && (
        <PrinterSheet
          printer={printer}
          onClose={() => setPicking(false)}
          onChoose={(chosen) => {
            setPicking(false);
            run.dismissError();
            choosing.choose({ printer: chosen });
          }}
        />
      )}
    </PrintLayout>
  );
}
