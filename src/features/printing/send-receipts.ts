import { withTexts, type ReceiptLine } from '@/hotspot/printing/receipt';
import { FINISH_PICTURE, receiptBytes } from '@/hotspot/printing/receipt-bytes';
import {
  layOutReceipt,
  millimetresOf,
  type ReceiptStyle,
  type Strip,
} from '@/hotspot/printing/receipt-layout';
import { printableText } from '@/hotspot/printing/receipt-letters';
import type { BulkOptions } from '@/hotspot/users/outcome';
import { openNetworkPrinter } from '@/platform/printer/network';
import { startSession } from '@/platform/printer/session';
import { PrinterError, type PrinterLink, type PrinterListener } from '@/platform/printer/types';
import type { DirectPrinter } from '@/storage/tables/print-choices';
import type { Receipts } from './receipts';

/** Printers whose last job broke off, by their addresses. */
const cutOff = new Set<string>();

const addressOf = (printer: DirectPrinter): string =>
  printer.kind === 'network' ? `${printer.host} ${printer.port}` : printer.id;

/** Without the letters that neither a printer nor the app's font has. */
export function printerStrips(lines: readonly ReceiptLine[], style: ReceiptStyle): Strip[] {
  return layOutReceipt(withTexts(lines, printableText), style);
}

async function openLink(printer: DirectPrinter, listener: PrinterListener): Promise<PrinterLink> {
  const link = await (printer.kind === 'network'
    ? openNetworkPrinter(printer.host, printer.port, listener)
    : (await import('@/platform/bluetooth')).bluetooth.open(printer.id, listener));
  // If this fails too, so does the next write.
  if (cutOff.delete(addressOf(printer))) await link.send(FINISH_PICTURE).catch(() => undefined);
  return link;
}

interface Run {
  printer: DirectPrinter;
  style: ReceiptStyle;
  from: number;
  /** Told how many receipts the printer has vouched for. A run may go on from there, and from no later one. */
  onConfirmed: (count: number) => void;
}

/** One at a time. Resolves with whether the printer vouched for them. */
export async function sendReceipts(
  { count, linesOf }: Receipts,
  { printer, style, from, onConfirmed }: Run,
  { onProgress, signal }: Required<BulkOptions>,
): Promise<boolean> {
  const session = await startSession((listener) => openLink(printer, listener));
  let confirmed = true;
  try {
    for (let index = from; index < count && !signal.aborted; index++) {
      const strips = printerStrips(linesOf(index), style);
      const job = { bytes: receiptBytes(strips, style.roll), millimetres: millimetresOf(strips) };
      confirmed = await session.print(job);
      if (confirmed) onConfirmed(index + 1);
      else if (!printer.silent) throw new PrinterError('silent');
      onProgress(index + 1, count);
    }
    return confirmed;
  } catch (error) {
    if (error instanceof PrinterError && error.fault === 'interrupted') cutOff.add(addressOf(printer));
    throw error;
  } finally {
    await session.close();
  }
}
