import type { Picture } from './picture';

export const DOTS_PER_MILLIMETRE = 8;

/** Millimetres that are printed on, and of the paper. */
export const ROLLS = {
  roll58: { width: 48, paperWidth: 58 },
  roll80: { width: 72, paperWidth: 80 },
};

export type Roll = keyof typeof ROLLS;

/** A receipt is a list of these. Long texts wrap, and empty ones are left out. */
export type ReceiptLine =
  /** Centred, and large if it fits. */
  | { kind: 'title'; text: string }
  /** Like a title, but every letter and space is kept. */
  | { kind: 'code'; text: string }
  /** Centred. */
  | { kind: 'text'; text: string; bold?: boolean }
  /** The label at the start of the line, and the value at its end. */
  | { kind: 'row'; label: string; value: string; bold?: boolean }
  | { kind: 'rule' }
  | { kind: 'picture'; picture: Picture }
  | { kind: 'qr'; text: string };

/** A receipt that is not a voucher. The shop's logo and name go above its lines. */
export interface Slip {
  /** Names the screen and a shared file. */
  name: string;
  lines: readonly ReceiptLine[];
  /** For one that may be in another language than the app. */
  rightToLeft?: boolean;
}

export function withTexts(lines: readonly ReceiptLine[], change: (text: string) => string): ReceiptLine[] {
  return lines.map((line) => {
    if (line.kind === 'row') return { ...line, label: change(line.label), value: change(line.value) };
    return line.kind === 'title' || line.kind === 'text' ? { ...line, text: change(line.text) } : line;
  });
}
