import { Buffer } from 'buffer';
import { GLYPH_HEIGHT, glyphOf, setArabic } from './arabic-line';

/** Rows of dots from the top, eight to a byte with the leftmost in the high bit. */
export interface Picture {
  rowBytes: number;
  height: number;
  dots: Uint8Array;
}

/** For ink that reaches past its letter. */
const MARGIN = 4;

export const arabicWidth = (text: string): number =>
  setArabic(text).reduce((width, letter) => width + glyphOf(letter).advance, 2 * MARGIN);

/** Breaks between words, and inside only a word that is wider than the paper. */
function wrap(text: string, room: number): string[] {
  const fits = (line: string): boolean => arabicWidth(line) <= room;
  const lines: string[] = [];
  let line = '';
  for (const word of text.split(' ')) {
    for (const [at, piece] of (fits(word) ? [word] : [...word]).entries()) {
      const longer = line + (at === 0 && line !== '' ? ' ' : '') + piece;
      if (!fits(longer)) lines.push(line);
      line = fits(longer) ? longer : piece;
    }
  }
  return [...lines, line];
}

function draw(line: string, scale: number): Picture {
  const rowBytes = Math.ceil((arabicWidth(line) * scale) / 8);
  const height = GLYPH_HEIGHT * scale;
  const dots = new Uint8Array(rowBytes * height);
  function ink(column: number, row: number): void {
    for (let y = row * scale; y < (row + 1) * scale; y++) {
      for (let x = column * scale; x < (column + 1) * scale; x++) {
        const at = y * rowBytes + (x >> 3);
        dots[at] = (dots[at] ?? 0) | (0x80 >> (x & 7));
      }
    }
  }
  let pen = MARGIN;
  for (const letter of setArabic(line)) {
    const { advance, offset, dots: columns } = glyphOf(letter);
    Buffer.from(columns, 'base64').forEach((byte, index) => {
      for (let bit = 0; byte > 0 && bit < 8; bit++) {
        const dot = index * 8 + bit;
        if (byte & (0x80 >> bit)) ink(pen + offset + Math.floor(dot / GLYPH_HEIGHT), dot % GLYPH_HEIGHT);
      }
    });
    pen += advance;
  }
  return { rowBytes, height, dots };
}

/** One picture for each printed line, none wider than `room` dots. */
export function drawArabic(text: string, scale: number, room: number): Picture[] {
  return wrap(text, room / scale).map((line) => draw(line, scale));
}
