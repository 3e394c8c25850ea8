import { createEncoder, printableText } from './receipt-letters';
import type { VoucherWords } from './voucher-words';

/** Letters to a line, and millimetres that are printed on. */
export const ROLLS = {
  roll58: { columns: 32, width: 48, paperWidth: 58 },
  roll80: { columns: 48, width: 72, paperWidth: 80 },
};

export type Roll = keyof typeof ROLLS;

/** The printer and the preview both draw a receipt from these. All are centred. */
export type ReceiptLine =
  | { kind: 'text'; text: string; bold: boolean; scale: 1 | 2 }
  | { kind: 'qr'; text: string }
  | { kind: 'rule' };

/** Dots to a module of the QR code. */
const QR_DOTS = 6;
/** A longer link would make a QR code wider than a narrow roll. */
const LONGEST_LINK = 250;

export function layOutReceipt(words: VoucherWords, serial: string, roll: Roll): ReceiptLine[] {
  const plain = (text: string, bold = false): ReceiptLine => ({
    kind: 'text',
    text: printableText(text),
    bold,
    scale: 1,
  });
  const large = (text: string): ReceiptLine => {
    const scale = text.length * 2 <= ROLLS[roll].columns ? 2 : 1;
    return { kind: 'text', text, bold: true, scale };
  };
  const lines: ReceiptLine[] = [
    large(printableText(words.title)),
    { kind: 'rule' },
    ...words.login.flatMap(({ label, value }) => [plain(label), large(value)]),
    { kind: 'rule' },
    plain(words.plan, true),
    ...words.terms.map((term) => plain(term)),
    large(printableText(words.price)),
    ...(words.link && words.link.length <= LONGEST_LINK ? [{ kind: 'qr', text: words.link } as const] : []),
    plain(words.where),
    plain(serial),
  ];
  return lines.filter((line) => line.kind !== 'text' || line.text !== '');
}

export function encodeReceipt(lines: readonly ReceiptLine[], roll: Roll): Uint8Array {
  const { columns } = ROLLS[roll];
  const encoder = createEncoder(columns).initialize().codepage('auto').align('center');
  for (const line of lines) {
    if (line.kind === 'rule') encoder.line('-'.repeat(columns));
    else if (line.kind === 'qr')
      encoder.newline().qrcode(line.text, { model: 2, size: QR_DOTS, errorlevel: 'm' }).newline();
    else
      encoder.bold(line.bold).size(line.scale, line.scale).text(line.text).size(1, 1).bold(false).newline();
  }
  return encoder.cut('partial').encode();
}
