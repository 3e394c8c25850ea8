import { plainText } from '../input/typed-text';
import type { BatchStock } from './stock';

const searchTexts = new WeakMap<BatchStock, string>();

/** A code must match whole, or any short word would find every batch. */
function searchText(batch: BatchStock): string {
  let text = searchTexts.get(batch);
  if (text === undefined) {
    const codes = batch.vouchers.map(({ name }) => name).join('\n');
    text = `${plainText(`${batch.plan} ${batch.seller.name} ${batch.key}`)}\n${codes.toLowerCase()}\n`;
    searchTexts.set(batch, text);
  }
  return text;
}

/** By words of the plan, the seller or the comment, or by one of the codes. */
export function findBatches(all: readonly BatchStock[], search: string, onlyInStock: boolean): BatchStock[] {
  const wanted = plainText(search);
  const words = wanted.split(/\s+/);
  return all.filter((batch) => {
    if (onlyInStock && batch.left === 0) return false;
    if (wanted === '') return true;
    const text = searchText(batch);
    const about = text.slice(0, text.indexOf('\n'));
    return words.every((word) => about.includes(word)) || text.includes(`\n${wanted}\n`);
  });
}
