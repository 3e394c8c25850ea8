import { RouterError } from '../failure';

/** Far above a site of 50,000 users and 130,000 sales, whose largest reply is about 40 MB. */
export const LIMITS = {
  replyBytes: 128 * 2 ** 20,
  replyRows: 1_000_000,
  /** One row, or one word of the binary API. The longest real value is a script of 64 kB. */
  rowBytes: 4 * 2 ** 20,
};

export function refuseOver(limit: number, size: number): void {
  if (size > limit) throw new RouterError({ kind: 'bad-reply', cause: 'too-large' });
}
