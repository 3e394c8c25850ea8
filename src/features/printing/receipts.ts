import type { ReadableCard } from '@/hotspot/printing/card';
import type { ReceiptLine } from '@/hotspot/printing/receipt';
import { printsExactly, visibleText } from '@/hotspot/printing/receipt-letters';
import { voucherWords, type Wording } from './wording';

/** What one press of Print sends. Each is made when its turn comes, since there may be thousands. */
export interface Receipts {
  count: number;
  linesOf: (index: number) => readonly ReceiptLine[];
}

export function fitsReceipt({ code, password }: ReadableCard): boolean {
  return printsExactly(code + password);
}

function voucherLines(voucher: ReadableCard, wording: Wording): ReceiptLine[] {
  const { title, login, plan, terms, price, number, link, where, network, ownLine } = voucherWords(
    voucher,
    wording,
  );
  // A currency sign that the font lacks gives way to the currency's code.
  const amount = printsExactly(visibleText(price))
    ? price
    : `${wording.currency} ${wording.format.money(voucher.price, '')}`;
  return [
    { kind: 'title', text: title },
    { kind: 'rule' },
    ...login.flatMap(({ label, value }): ReceiptLine[] => [
      { kind: 'text', text: label },
      { kind: 'code', text: value },
    ]),
    { kind: 'rule' },
    { kind: 'text', text: plan, bold: true },
    { kind: 'text', text: number },
    ...terms.map((text): ReceiptLine => ({ kind: 'text', text })),
    { kind: 'title', text: amount },
    ...(link ? [{ kind: 'qr', text: link } as const] : []),
    { kind: 'text', text: network, bold: true },
    { kind: 'text', text: where },
    { kind: 'text', text: ownLine },
  ];
}

/** Several are numbered, so that a run can go on after the last one that came out. */
export function voucherReceipts(vouchers: readonly ReadableCard[], wording: Wording): Receipts {
  const count = vouchers.length;
  return {
    count,
    linesOf(index) {
      const voucher = vouchers[index];
      const serial = count > 1 ? `#${index + 1}` : '';
      return voucher ? [...voucherLines(voucher, wording), { kind: 'text', text: serial }] : [];
    },
  };
}
