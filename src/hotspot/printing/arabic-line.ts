import font from './receipt-font.json';

// Printers number their Arabic code pages differently, or have none, and none joins letters alike.
// So an Arabic line is set here, and printed as a picture.

/** Each letter's forms: alone, joined to the letter before, to the one after, and to both. */
const FORMS = new Map<string, readonly string[]>(Object.entries(font.glyphs));

/** `form` is an index into the letter's forms. */
export interface SetLetter {
  letter: string;
  form: number;
}

const NUMBER = '[\\u0660-\\u0669\\u06f0-\\u06f9]+';
const LATIN = '[\\w$€£¥*]+';
/** These keep their own left-to-right order, with the signs inside them. Lam and alef make one letter. */
const PIECE = new RegExp(
  `${NUMBER}(?:[.,:/\\u066b\\u066c]${NUMBER})*|${LATIN}(?:(?:[.,:/@+=?&#%'-]{1,4}| )${LATIN})*|ل[اآأإ]|.`,
  'g',
);
const MIRRORED = new Map(['()', ')(', '[]', '][', '{}', '}{', '<>', '><'].map(([from, to]) => [from, to]));

export const hasArabic = (text: string): boolean => /[\u0600-\u06ff\ufb50-\ufdff\ufe70-\ufefc]/.test(text);

export const canDraw = (letter: string): boolean => FORMS.has(letter);

const formCount = (piece: string | undefined): number => FORMS.get(piece ?? '')?.length ?? 1;
const joined = (first: string | undefined, second: string | undefined): boolean =>
  formCount(first) > 2 && formCount(second) > 1;

/** The letters of a right-to-left line, from the left, each in the form that its neighbours give it. */
export function setArabic(text: string): SetLetter[] {
  const pieces = text.match(PIECE) ?? [];
  const set = pieces.map((piece, at): SetLetter[] => {
    if (formCount(piece) === 1)
      return [...(MIRRORED.get(piece) ?? piece)].map((letter) => ({ letter, form: 0 }));
    const form = (joined(pieces[at - 1], piece) ? 1 : 0) + (joined(piece, pieces[at + 1]) ? 2 : 0);
    return [{ letter: piece, form }];
  });
  return set.reverse().flat();
}

export interface Glyph {
  advance: number;
  /** Where its ink starts, from the pen. */
  offset: number;
  /** Columns of `GLYPH_HEIGHT` dots from the top, in Base64. */
  dots: string;
}

export const GLYPH_HEIGHT = font.height;

export function glyphOf({ letter, form }: SetLetter): Glyph {
  const [advance = '0', offset = '0', dots = ''] = FORMS.get(letter)?.[form]?.split(' ') ?? [];
  return { advance: Number(advance), offset: Number(offset), dots };
}
