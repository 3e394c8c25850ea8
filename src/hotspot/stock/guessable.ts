import { guessableOdds, type CodeShape } from '../batches/codes';
import type { BatchStock } from './stock';

/** Worked out from the codes themselves, since only the phone that made a batch knows its shape. */
function shapeOf(names: readonly string[]): Omit<CodeShape, 'prefix'> {
  const [first = ''] = names;
  let prefix = 0;
  while (prefix < first.length && names.every((name) => name[prefix] === first[prefix])) prefix++;
  const drawn = names.map((name) => name.slice(prefix)).join('');
  const characters: CodeShape['characters'] = !/\D/.test(drawn)
    ? 'digits'
    : /\d/.test(drawn)
      ? 'mixed'
      : 'letters';
  return { length: first.length - prefix, characters };
}

/** With fewer, a shared first character is too likely to be chance. */
const FEWEST_TO_JUDGE = 5;

/** "One guess in so many would find one of its unused codes", when that is few enough to warn about. */
export function batchOdds({ key, ours, vouchers, counts }: BatchStock): number | undefined {
  if (counts.unused === 0) return undefined;
  if (ours) {
    const ownPasswords = new Set(ours.codes.map(({ password }) => password)).size > 1;
    return ownPasswords ? undefined : guessableOdds(ours.shape, counts.unused);
  }
  // Mikhmon gives each user of an `up` batch a random password.
  if (!key.startsWith('vc-') || vouchers.length < FEWEST_TO_JUDGE) return undefined;
  return guessableOdds(shapeOf(vouchers.map(({ name }) => name)), counts.unused);
}
