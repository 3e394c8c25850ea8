/** The widest letter of each kind, as a share of the font size. */
const WIDTHS: [letters: RegExp, width: number][] = [
  [/[\s.,:'ijl]/, 0.33],
  [/[mwMW@%€]/, 0.94],
  [/[a-z]/, 0.68],
  [/\d/, 0.72],
];
const OTHER = 0.77;

/** No less than a text's width in the heavy face, in multiples of the font size. */
export function heavyWidth(text: string): number {
  const widthOf = (letter: string): number => WIDTHS.find(([letters]) => letters.test(letter))?.[1] ?? OTHER;
  return [...text].reduce((sum, letter) => sum + widthOf(letter), 0);
}
