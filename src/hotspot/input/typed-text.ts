const ZERO_ARABIC = 0x660;
const ZERO_PERSIAN = 0x6f0;

/** Typed text in plain form: ASCII digits and separators, lower case, no direction marks or outer spaces. */
export function plainText(text: string): string {
  return (
    text
      .normalize('NFKC')
      .replace(/[\u0660-\u0669]/g, (digit) => String(digit.charCodeAt(0) - ZERO_ARABIC))
      .replace(/[\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) - ZERO_PERSIAN))
      .replace(/\u066b/g, '.')
      .replace(/\u066c/g, ' ')
      .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '')
      .trim()
      .toLowerCase()
      // Turkish pairs İ with i and I with ı, so all four count as one letter.
      .replace(/i\u0307|\u0131/g, 'i')
  );
}

/** Text to look for `plainText` in. Most is ASCII, which takes the quick way. */
export function searchForm(text: string): string {
  return /^[ -~\n]*$/.test(text) ? text.toLowerCase() : plainText(text);
}

export function readTypedInteger(text: string): number | undefined {
  const plain = plainText(text);
  return /^\d{1,15}$/.test(plain) ? Number(plain) : undefined;
}

/** `1.5` or `1,5`. `1,500` is `ambiguous`: it is 1.5 to some people and 1500 to others. */
export function readDecimal(text: string): number | 'ambiguous' {
  return /^[1-9]\d{0,2}[.,]\d{3}$/.test(text) ? 'ambiguous' : Number(text.replace(',', '.'));
}

/** Why typed text gave no value. */
export type InputProblem = 'unreadable' | 'needs-unit' | 'ambiguous' | 'too-large';
