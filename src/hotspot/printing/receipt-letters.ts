import font from './receipt-font.json';
import { oneLine } from './voucher-words';

// Makers number their code pages differently, cheap printers have few, and none joins Arabic alike.
// So only ASCII is left to the printer. Any other line is drawn in this font and sent as a picture.

/** Each letter's forms: alone, joined to the letter before, to the one after, and to both. */
const FORMS = new Map<string, readonly string[]>(Object.entries(font.glyphs));

export const GLYPH_HEIGHT = font.height;

export interface Glyph {
  advance: number;
  /** Where its ink starts, from the pen. */
  offset: number;
  /** Columns of `GLYPH_HEIGHT` dots from the top, in Base64. */
  dots: string;
}

export const formCount = (letter: string): number => FORMS.get(letter)?.length ?? 0;

/** A letter that the font lacks is blank, and wide enough for a page to show it in another font. */
export function glyphOf(letter: string, form: number): Glyph {
  const [advance = '27', offset = '0', dots = ''] = FORMS.get(letter)?.[form]?.split(' ') ?? [];
  return { advance: Number(advance), offset: Number(offset), dots };
}

export const isAscii = (text: string): boolean => /^[ -~]*$/.test(text);

/** Whether a receipt can show the text letter for letter, as a code needs. */
export const printsExactly = (text: string): boolean => [...text].every((letter) => FORMS.has(letter));

/** Without what cannot be seen: control bytes, direction marks and odd spaces. */
export function visibleText(text: string): string {
  return oneLine(text)
    .normalize('NFC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Letters lose the marks that the font lacks, and what is still missing is left out. */
export function printableText(text: string): string {
  const letters = [
    ...visibleText(text).replace(/[\ufb50-\ufefc]/g, (form) => form.normalize('NFKC')),
  ].flatMap((letter) => (FORMS.has(letter) ? letter : [...letter.normalize('NFKD')].filter(printsExactly)));
  return visibleText(letters.join(''));
}
