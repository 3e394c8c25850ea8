import { groupBy } from '@/lib/group-by';
import { pacer } from '@/lib/in-slices';
import { randomBytes } from '@/platform/random';
import type { Batch } from '@/storage/tables/batches';
import { placeOf } from '../books/numbers';

/** `length` does not count the prefix. */
export type CodeShape = Batch['shape'];

// One case, and nothing that a customer could read as 0, 1 or 9.
const LETTERS = 'abcdefghjkmnprstuvwxyz';

export const ALPHABETS: Record<CodeShape['characters'], string> = {
  digits: '0123456789',
  letters: LETTERS,
  mixed: `23456789${LETTERS}`,
};

const TRIES_PER_CODE = 5;

/** Every character is equally likely: a byte that would favour the alphabet's start is thrown away. */
export function randomText(alphabet: string, length: number): string {
  const fair = 256 - (256 % alphabet.length);
  let text = '';
  while (text.length < length) {
    for (const byte of randomBytes(length - text.length)) {
      if (byte < fair) text += alphabet[byte % alphabet.length];
    }
  }
  return text;
}

/** A router's script may read a name of digits as a number, and lose a zero at its start. */
function randomCode(alphabet: string, length: number): string {
  const code = randomText(alphabet, length);
  return code.startsWith('0') ? randomCode(alphabet, length) : code;
}

/** Where each code must fall among a batch's `span` running numbers. */
export interface Places {
  span: number;
  placeAt: (index: number) => number;
}

const ANYWHERE: Places = { span: 1, placeAt: () => 0 };
/** So many that a place stays empty only where no code of that shape falls on it. */
const DRAWS_PER_PLACE = 30;

/**
 * Codes that differ from each other, from `avoid`, and from the names that `findTaken` reports for each
 * round of candidates. Undefined when some code still clashes after its last try.
 */
export async function drawCodes(
  { prefix, length, characters }: CodeShape,
  count: number,
  avoid: ReadonlySet<string>,
  findTaken: (candidates: string[]) => Promise<string[]>,
  { span, placeAt }: Places = ANYWHERE,
): Promise<string[] | undefined> {
  const indexOf = new Map<string, number>();
  const pause = pacer();
  for (let tries = 0; tries < TRIES_PER_CODE && indexOf.size < count; tries++) {
    const filled = new Set(indexOf.values());
    const lacking = Array.from({ length: count }, (_, index) => index).filter((index) => !filled.has(index));
    const open = groupBy(lacking, placeAt);
    const candidates: string[] = [];
    let draws = DRAWS_PER_PLACE * (span + lacking.length);
    for (let left = lacking.length; left > 0 && draws > 0; draws--) {
      if (draws % 64 === 0) await pause();
      const code = prefix + randomCode(ALPHABETS[characters], length);
      const index = open.get(placeOf(code, span))?.shift();
      if (index === undefined) continue;
      left--;
      if (avoid.has(code) || indexOf.has(code)) continue;
      indexOf.set(code, index);
      candidates.push(code);
    }
    for (const name of await findTaken(candidates)) indexOf.delete(name);
  }
  return indexOf.size === count
    ? [...indexOf].sort(([, a], [, b]) => a - b).map(([code]) => code)
    : undefined;
}

/** At one guess a second, odds better than this find a code within three hours. */
const GUESSABLE_BELOW = 10_000;

/** "One guess in so many would work", when that is few enough to warn about. */
export function guessableOdds(
  { length, characters }: Omit<CodeShape, 'prefix'>,
  count: number,
): number | undefined {
  const alphabet = ALPHABETS[characters];
  const guesses = (alphabet.replace('0', '').length * alphabet.length ** (length - 1)) / count;
  return guesses < GUESSABLE_BELOW ? Math.max(1, Math.round(guesses)) : undefined;
}
