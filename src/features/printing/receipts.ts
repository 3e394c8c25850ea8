import type { ReadableCard } from '@/hotspot/printing/card';
import { encodeReceipt, layOutReceipt, type ReceiptLine, type Roll } from '@/hotspot/printing/receipt';
import { printableText, printsExactly, printsWhole } from '@/hotspot/printing/receipt-letters';
import type { BulkOptions } from '@/hotspot/users/outcome';
import { yieldToScreen } from '@/lib/in-slices';
import { openNetworkPrinter } from '@/platform/printer/network';
import type { PrinterLink } from '@/platform/printer/types';
import type { ReceiptPrinter } from '@/storage/tables/print-choices';
import { voucherWords, type Wording } from './wording';

export interface ReceiptRun {
  vouchers: readonly ReadableCard[];
  roll: Roll;
  wording: Wording;
}

export function fitsReceipt({ code, password }: ReadableCard): boolean {
  return printsExactly(code + password);
}

export function receiptLines({ vouchers, roll, wording: own }: ReceiptRun, index: number): ReceiptLine[] {
  const voucher = vouchers[index];
  if (!voucher) return [];
  const wording = { ...own, hotspotName: printableText(own.hotspotName) };
  const words = voucherWords(voucher, wording);
  // A currency sign that the printer lacks gives way to the currency's code.
  const price = printsWhole(words.price)
    ? words.price
    : `${wording.currency} ${wording.format.money(voucher.price, '')}`;
  return layOutReceipt({ ...words, price }, vouchers.length > 1 ? `#${index + 1}` : '', roll);
}

async function openPrinter(printer: ReceiptPrinter): Promise<PrinterLink> {
  if (printer.kind === 'network') return openNetworkPrinter(printer.host, printer.port);
  return (await import('@/platform/bluetooth')).bluetooth.open(printer.id);
}

export async function sendReceipts(
  run: ReceiptRun,
  printer: ReceiptPrinter,
  from: number,
  { onProgress, signal }: Required<BulkOptions>,
): Promise<void> {
  const link = await openPrinter(printer);
  try {
    for (let index = from; index < run.vouchers.length && !signal.aborted; index++) {
      await link.send(encodeReceipt(receiptLines(run, index), run.roll));
      onProgress(index + 1, run.vouchers.length);
      await yieldToScreen();
    }
  } finally {
    await link.close();
  }
}
