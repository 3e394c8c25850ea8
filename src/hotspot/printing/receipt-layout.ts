import { enlarged, type Picture } from './picture';
import { qrPicture } from './qr';
import { DOTS_PER_MILLIMETRE, ROLLS, withTexts, type ReceiptLine, type Roll } from './receipt';
import { GLYPH_HEIGHT, glyphOf, isAscii, visibleText } from './receipt-letters';
import { readsFromTheRight, setLine } from './set-line';

// All sizes are printer dots.

export interface ReceiptStyle {
  roll: Roll;
  rightToLeft: boolean;
}

export interface Words {
  text: string;
  align: 'left' | 'center' | 'right';
  rightToLeft: boolean;
}

export interface TextStrip {
  kind: 'text';
  height: number;
  /** One, or a label and its value. */
  words: Words[];
  bold: boolean;
  scale: 1 | 2;
  /** In the app's font, since the printer's lacks a letter. */
  drawn: boolean;
}

/** A strip of paper. The printer, the page and the preview all draw a receipt from these. */
export type Strip = TextStrip | { kind: 'picture'; height: number; picture: Picture };

/** A letter of the printer's own font, with the space between lines. */
export const CELL = { width: 12, height: 30 };
/** On each side of drawn words, for ink that reaches past its letter. */
export const INK_MARGIN = 4;
/** Dots to a module of a QR code. With fewer than the least, heat runs them together. */
const QR_DOTS = { usual: 5, least: 3 };

export const dotsAcross = (roll: Roll): number => ROLLS[roll].width * DOTS_PER_MILLIMETRE;

export const millimetresOf = (strips: readonly Strip[]): number =>
  strips.reduce((sum, { height }) => sum + height, 0) / DOTS_PER_MILLIMETRE;

export function widthOf(text: string, drawn: boolean): number {
  if (!drawn) return text.length * CELL.width;
  const advances = setLine(text, false).map(({ letter, form }) => glyphOf(letter, form).advance);
  return advances.reduce((sum, advance) => sum + advance, 2 * INK_MARGIN);
}

/** Breaks between words, and inside only a word that is wider than the paper. */
function wrap(words: string[], fits: (line: string) => boolean): string[] {
  const lines: string[] = [];
  let line = '';
  for (const word of words) {
    for (const [at, piece] of (fits(word) ? [word] : [...word]).entries()) {
      const longer = line + (at === 0 && line !== '' ? ' ' : '') + piece;
      if (!fits(longer)) lines.push(line);
      line = fits(longer) ? longer : piece;
    }
  }
  return [...lines, line].filter(Boolean);
}

function textStrips(
  line: ReceiptLine & { kind: 'title' | 'code' | 'text' | 'row' },
  style: ReceiptStyle,
): Strip[] {
  const room = dotsAcross(style.roll);
  const drawn = !isAscii(line.kind === 'row' ? line.label + line.value : line.text);
  const large = line.kind === 'title' || line.kind === 'code';
  const scale = large && 2 * widthOf(line.text, drawn) <= room ? 2 : 1;
  const height = (drawn ? GLYPH_HEIGHT : CELL.height) * scale;
  const bold = large || (line.bold ?? false);
  const strip = (...words: Words[]): Strip => ({ kind: 'text', height, words, bold, scale, drawn });
  const fits = (text: string): boolean => widthOf(text, drawn) * scale <= room;
  function wrapped(whole: string, align: Words['align']): Words[] {
    const rightToLeft = readsFromTheRight(whole, style.rightToLeft);
    const texts = wrap(line.kind === 'code' ? [whole] : whole.split(' '), fits);
    return texts.map((text) => ({ text, align, rightToLeft }));
  }
  if (line.kind !== 'row') return wrapped(line.text, 'center').map((words) => strip(words));

  const labels = wrapped(line.label, style.rightToLeft ? 'right' : 'left');
  const values = wrapped(line.value, style.rightToLeft ? 'left' : 'right');
  const [label, value] = [labels.at(-1), values[0]];
  if (label && value && widthOf(`${label.text} `, drawn) + widthOf(line.value, drawn) <= room)
    return [...labels.slice(0, -1).map((words) => strip(words)), strip(label, value)];
  return [...labels, ...values].map((words) => strip(words));
}

const pictureStrip = (picture: Picture): Strip => ({ kind: 'picture', height: picture.height, picture });

function stripsOf(line: ReceiptLine, style: ReceiptStyle): Strip[] {
  const room = dotsAcross(style.roll);
  if (line.kind === 'rule') return textStrips({ kind: 'text', text: '-'.repeat(room / CELL.width) }, style);
  if (line.kind === 'picture') return [pictureStrip(line.picture)];
  if (line.kind !== 'qr') return textStrips(line, style);
  // Cheap printers ignore the command for a QR code, or print its text.
  const modules = qrPicture(line.text);
  const times = Math.min(QR_DOTS.usual, Math.floor(room / modules.width));
  return times < QR_DOTS.least ? [] : [pictureStrip(enlarged(modules, times))];
}

export function layOutReceipt(lines: readonly ReceiptLine[], style: ReceiptStyle): Strip[] {
  return withTexts(lines, visibleText).flatMap((line) => stripsOf(line, style));
}
