/** In English, Spanish, Portuguese, French and Indonesian. */
const MONTH =
  '(?:jan|ene|feb|fev|mar|apr|abr|avr|may|mai|mei|jun|jul|aug|ago|agu|sep|set|oct|okt|out|nov|dec|des|dez|dic)';
const DATE = [
  String.raw`\d{1,2}[-/]\d{1,2}[-/]\d{2}`,
  String.raw`\d{1,2}[-/.]\d{1,2}[-/.]\d{4}`,
  String.raw`\d{4}[-/.]\d{1,2}[-/.]\d{1,2}`,
  String.raw`\d{2}\.\d{2}\.\d{2}`,
  String.raw`\d{1,2}-${MONTH}(?:-\d{2,4})?`,
  String.raw`${MONTH}-\d{2}`,
  String.raw`\d{1,2} ${MONTH}[a-z]* \d{4}`,
  String.raw`${MONTH}[a-z]* \d{1,2}, \d{4}`,
  // Days since 1900, with the time as a fraction.
  String.raw`[45]\d{4}[.,]\d{2,}`,
].join('|');
const TIME = String.raw`,?[ t]\d{1,2}:\d\d(?::\d\d)?(?: ?[ap]m)?`;
const REWRITTEN = new RegExp(
  String.raw`^(?:\d(?:[.,]\d+)?e[+-]\d+|(?:${DATE})(?:${TIME})?|#(?:name\?|value!|ref!|n/a)|#{3,})$`,
  'i',
);

/** The words that a spreadsheet reads as part of a date, a time or a number. */
const NUMBER_WORD = new RegExp(
  `^(?:${MONTH}(?:uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)?|[ap]m|[et]|rp)$`,
  'i',
);

/** What a spreadsheet saves in place of a code that it took for a number or a date: `1.23E+11`, `5-Mar`. */
export function wasRewritten(text: string): boolean {
  return REWRITTEN.test(text);
}

/** Whether a spreadsheet might take the text for a number, a date or a truth value, and save it in another form. */
export function mayBeRewritten(text: string): boolean {
  if (wasRewritten(text) || /^(true|false)$/i.test(text)) return true;
  if (/^\d{1,11}$/.test(text) || !/\d/.test(text)) return false;
  return (text.match(/[a-z]+/gi) ?? []).every((word) => NUMBER_WORD.test(word));
}
