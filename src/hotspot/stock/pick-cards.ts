import { hasNumber } from '../books/numbers';
import { plainText } from '../input/typed-text';
import type { BatchStock, StockVoucher } from './stock';

/** `unclear` could mean two cards. `spent` has been used, was set aside, or is off the router. */
export type PickProblem = 'unknown' | 'unclear' | 'spent';

export interface PickedCard extends StockVoucher {
  batch: BatchStock;
}

export interface Picked {
  cards: PickedCard[];
  /** As they were typed. Those within a range are given by their numbers. */
  leftOut: Record<PickProblem, string[]>;
  /** Batches of which more cards are named than the last count left. Some of those were sold. */
  overCount: BatchStock[];
}

const DASH = '[-\u2010-\u2015\u2212~]';
const SPACED_DASH = new RegExp(`(\\p{Nd})[ \\t]*${DASH}[ \\t]*(?=\\p{Nd})`, 'gu');
const RANGE = /^(\d{1,9})(?:-(\d{1,9}))?$/;
const NUMBER_LABEL = /^(no|n\.o|nr|blg)\.?$|^رقم$/;
const UNSEEN = /[\u200b\u200e\u200f\u061c\u202a-\u202e\u2066-\u2069\ufeff]/g;
/** The shortest password that a batch gets by itself. */
const LIKE_A_PASSWORD = /^\d{4,}$/;

/** Each item of a list, as its words. */
function itemsOf(text: string): string[][] {
  return text
    .replace(UNSEEN, '')
    .replace(SPACED_DASH, '$1-')
    .split(/[\r\n,;،؛，]+/)
    .map((item) => item.split(/[\s"]+/).filter((word) => word !== ''));
}

/** Gives the reader of a list of codes, running numbers and ranges such as `41-60`, among these batches. */
export function cardPicker(batches: readonly BatchStock[]): (text: string) => Picked {
  const all = batches.flatMap((batch) => batch.vouchers.map((voucher) => ({ ...voucher, batch })));
  const index = <Key>(keyOf: (card: PickedCard) => Key): ((key: Key) => PickedCard[]) => {
    const found = new Map<Key, PickedCard[]>();
    for (const card of all) found.set(keyOf(card), [...(found.get(keyOf(card)) ?? []), card]);
    return (key) => found.get(key) ?? [];
  };
  const [named, spelled] = [index(({ name }) => name), index(({ name }) => plainText(name))];
  const numbered = index(({ number, name }) => number ?? name);
  const holding = (number: number): number =>
    batches.filter(({ terms }) => terms && hasNumber(terms, number)).length;

  /** A slip of the finger such as 41-600 must not take all that lies between. */
  function numbersIn(plain: string): number[] {
    const [, from, to = from] = RANGE.exec(plain) ?? [];
    const [first, last] = [Number(from), Number(to)];
    if (!holding(first) || !holding(last) || last - first > all.length + 1000) return [];
    return Array.from({ length: Math.max(0, last - first + 1) }, (_, step) => first + step);
  }

  return (text) => {
    const cards = new Set<PickedCard>();
    const leftOut: Picked['leftOut'] = { unknown: [], unclear: [], spent: [] };
    function take(typed: string, [card, other]: PickedCard[]): void {
      if (other) leftOut.unclear.push(typed);
      else if (card?.standing === 'unused' || card?.standing === 'counted') cards.add(card);
      else leftOut.spent.push(typed);
    }
    for (const words of itemsOf(text)) {
      let afterCode = false;
      for (const word of words) {
        const plain = plainText(word);
        const byCode = named(word).length > 0 ? named(word) : spelled(plain);
        const numbers = numbersIn(plain);
        // A shared list has each password after its code.
        const isPassword = afterCode && LIKE_A_PASSWORD.test(plain);
        if (numbers.length > 0 && (byCode.length > 0 || isPassword)) leftOut.unclear.push(word);
        else if (byCode.length > 0) take(word, byCode);
        else if (numbers.length === 0 && !NUMBER_LABEL.test(plain)) leftOut.unknown.push(word);
        else {
          for (const number of numbers) {
            if (holding(number) === 1) take(String(number), numbered(number));
            else leftOut[holding(number) === 0 ? 'unknown' : 'unclear'].push(String(number));
          }
        }
        afterCode = byCode.length > 0;
      }
    }
    const picked = [...cards];
    const overCount = batches.filter(
      (batch) => picked.filter((card) => card.batch === batch).length > batch.left,
    );
    return { cards: picked, leftOut, overCount };
  };
}
