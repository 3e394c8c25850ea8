import { formCount } from './receipt-letters';

/** `form` is an index into the letter's forms. */
export interface SetLetter {
  letter: string;
  form: number;
}

const ARABIC = '[\\u0600-\\u06ff]';
const NUMBER = '[\\u0660-\\u0669\\u06f0-\\u06f9]+';
const LATIN_LETTERS = 'A-Za-z\\u00c0-\\u052f\\u1e00-\\u1eff';
const LATIN = `[${LATIN_LETTERS}\\d_*#$£¥\\u0e3f\\u20a0-\\u20bf]+`;
/** These keep their own left-to-right order, with the signs inside them. Lam and alef make one letter. */
const PIECE = new RegExp(
  `${NUMBER}(?:[.,:/\\u066b\\u066c]${NUMBER})*|${LATIN}(?:(?:[.,:/@+=?&#%'’-]{1,4}| )${LATIN})*|ل[اآأإ]|.`,
  'g',
);
/** Arabic within another language: up to its last letter before a Latin one, and a number that follows. */
const ARABIC_RUN = new RegExp(`(${ARABIC}(?:[^${LATIN_LETTERS}]*${ARABIC})?(?: \\d+(?:[.,:]\\d+)*\\b)?)`);
const STARTS_IN_ARABIC = new RegExp(`^[^${LATIN_LETTERS}]*${ARABIC}`);
const MIRRORED = new Map(
  ['()', ')(', '[]', '][', '{}', '}{', '<>', '><', '«»', '»«'].map(([from, to]) => [from, to]),
);

/** In an Arabic receipt any Arabic turns a line round. In another, the line's first letter decides. */
export function readsFromTheRight(text: string, inArabic: boolean): boolean {
  return inArabic ? ARABIC_RUN.test(text) : STARTS_IN_ARABIC.test(text);
}

const apart = (text: string): SetLetter[] => [...text].map((letter) => ({ letter, form: 0 }));
const joined = (first = '', second = ''): boolean => formCount(first) > 2 && formCount(second) > 1;

function setFromTheRight(text: string): SetLetter[] {
  const pieces = text.match(PIECE) ?? [];
  const set = pieces.map((piece, at): SetLetter[] => {
    if (formCount(piece) <= 1) return apart(MIRRORED.get(piece) ?? piece);
    const form = (joined(pieces[at - 1], piece) ? 1 : 0) + (joined(piece, pieces[at + 1]) ? 2 : 0);
    return [{ letter: piece, form }];
  });
  return set.reverse().flat();
}

/** The letters of a line, from the left, each in the form that its neighbours give it. */
export function setLine(text: string, rightToLeft: boolean): SetLetter[] {
  if (rightToLeft) return setFromTheRight(text);
  return text.split(ARABIC_RUN).flatMap((part, at) => (at % 2 === 0 ? apart(part) : setFromTheRight(part)));
}
