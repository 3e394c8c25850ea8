import ipaddr from 'ipaddr.js';
import { readDuration } from '@/routeros/values/duration';
import { readTypedDuration, type UnitWords } from '../input/typed-duration';
import { readTypedSize } from '../input/typed-size';
import { plainText, type InputProblem } from '../input/typed-text';

const NO_LIMIT = /^(-|none|unlimited|no limit|0[.,]0+)$/;
const GROUPED = /^\d{1,3}([., '’])\d{3}(\1\d{3})+$/;

export function timeOf(text: string, words: UnitWords): number | InputProblem {
  return NO_LIMIT.test(plainText(text)) ? 0 : readTypedDuration(text, words);
}

/** A counter needs no unit, however small it is. */
export const timeUsedOf: typeof timeOf = (text, words) => readDuration(text) ?? timeOf(text, words);
export const sizeUsedOf: typeof sizeOf = (text) => (/^\d+$/.test(text) ? Number(text) : sizeOf(text));

/** Programs write plain bytes, which a spreadsheet may then group in thousands. */
export function sizeOf(text: string): number | InputProblem {
  const plain = plainText(text);
  if (NO_LIMIT.test(plain)) return 0;
  return readTypedSize(
    GROUPED.test(plain) ? plain.replace(/\D/g, '') : plain.replace(/^(\d+)[.,]00?$/, '$1'),
  );
}

/** Empty for none, and undefined for text that is no address. */
export function addressOf(text: string): string | undefined {
  if (text === '' || text === '0.0.0.0') return '';
  return ipaddr.IPv4.isValidFourPartDecimal(text) ? text : undefined;
}

export function flagOf(text: string): boolean | undefined {
  if (/^(yes|y|true|1|x|disabled|ya|s[ií]|sim|oui|oo|evet|نعم)$/i.test(text)) return true;
  return /^(|no|n|false|0|enabled|tidak|non|n[aã]o|hindi|hay[iı]r|لا)$/i.test(text) ? false : undefined;
}
