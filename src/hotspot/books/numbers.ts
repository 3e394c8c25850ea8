import { checksum } from './checksum';

// A card's running number is worked out from its code, since codes are drawn until each falls on a place of its own.
// So every device knows the number, on every reprint, and the books need hold nothing of any code.

/** A batch's running numbers. Batches that Mikhmon or format 1 made have none. */
export interface Numbered {
  firstNumber?: number;
  lastNumber?: number;
}

/** How many numbers it has. */
export function spanOf({ firstNumber = 0, lastNumber = 0 }: Numbered): number {
  return lastNumber - firstNumber + 1;
}

/** From 0. */
export function placeOf(code: string, span: number): number {
  // A checksum's lowest bits depend only on the lowest bits of the text.
  return Math.floor(parseInt(checksum(code), 36) / 256) % span;
}

export function cardNumber(code: string, batch: Numbered | undefined): number | undefined {
  return batch?.firstNumber === undefined ? undefined : batch.firstNumber + placeOf(code, spanOf(batch));
}

export function hasNumber({ firstNumber = 1, lastNumber = 0 }: Numbered, number: number): boolean {
  return number >= firstNumber && number <= lastNumber;
}

/** Numbers run on through all of a router's batches, so that a card's number alone tells it from the rest. */
export function nextNumber(batches: readonly Numbered[]): number {
  return batches.reduce((last, { lastNumber = 0 }) => Math.max(last, lastNumber), 0) + 1;
}
