import { Buffer } from 'buffer';
import { hasArabic } from './arabic-line';
import { arabicWidth, drawArabic, type Picture } from './line-picture';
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

const DOTS_PER_MILLIMETRE = 8;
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
    const { columns, width } = ROLLS[roll];
    const share = hasArabic(text) ? arabicWidth(text) / (width * DOTS_PER_MILLIMETRE) : text.length / columns;
    const scale = share <= 1 / 2 ? 2 : 1;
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

/** `GS v 0`, centred by the printer. The encoder's own pictures need a browser's `ImageData`, which a phone lacks. */
function rasterCommand({ rowBytes, height, dots }: Picture): Uint8Array {
  const [centred, fromTheLeft] = [Uint8Array.of(0x1b, 0x61, 1), Uint8Array.of(0x1b, 0x61, 0)];
  return Buffer.concat([
    centred,
    Uint8Array.of(0x1d, 0x76, 0x30, 0, rowBytes, 0, height, 0),
    dots,
    fromTheLeft,
  ]);
}

export function encodeReceipt(lines: readonly ReceiptLine[], roll: Roll): Uint8Array {
  const { columns, width } = ROLLS[roll];
  const parts = [createEncoder(columns).initialize().encode()];
  const begin = (): ReturnType<typeof createEncoder> =>
    createEncoder(columns).codepage('auto').align('center');
  let encoder = begin();
  for (const line of lines) {
    if (line.kind === 'rule') encoder.line('-'.repeat(columns));
    else if (line.kind === 'qr')
      encoder.newline().qrcode(line.text, { model: 2, size: QR_DOTS, errorlevel: 'm' }).newline();
    else if (hasArabic(line.text)) {
      // A printer takes a picture only at the start of a line, and the encoder would put spaces before it.
      const pictures = drawArabic(line.text, line.scale, width * DOTS_PER_MILLIMETRE);
      parts.push(encoder.encode(), ...pictures.map(rasterCommand));
      encoder = begin();
    } else
      encoder.bold(line.bold).size(line.scale, line.scale).text(line.text).size(1, 1).bold(false).newline();
  }
  return Buffer.concat([...parts, encoder.cut('partial').encode()]);
}
