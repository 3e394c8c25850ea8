import { readTypedDuration } from '../input/typed-duration';
import { readTypedSize } from '../input/typed-size';
import { plainText, type InputProblem } from '../input/typed-text';

const NO_LIMIT = /^(-|none|unlimited|no limit|0[.,]0+)$/;
const GROUPED = /^\d{1,3}([., '’])\d{3}(\1\d{3})+$/;

export function timeOf(text: string): number | InputProblem {
  return NO_LIMIT.test(plainText(text)) ? 0 : readTypedDuration(text);
}

/** Programs write plain bytes, which a spreadsheet may then group in thousands. */
export function sizeOf(text: string): number | InputProblem {
  const plain = plainText(text);
  if (NO_LIMIT.test(plain)) return 0;
  return readTypedSize(
    GROUPED.test(plain) ? plain.replace(/\D/g, '') : plain.replace(/^(\d+)[.,]00?$/, '$1'),
  );
}

export function flagOf(text: string): boolean | undefined {
  if (/^(yes|y|true|1|x|disabled)$/i.test(text)) return true;
  return /^(|no|n|false|0|enabled)$/i.test(text) ? false : undefined;
}
