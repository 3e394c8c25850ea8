import { readDate, type WallTime } from '@/routeros/values/wall-time';
import { hasCountedMark, noteOf, readStamp, startsValidity } from './stamp';

/** `key` is the comment that the members of a batch share before their first login. */
export type BatchOrigin =
  | { maker: 'app'; key: string; batchId: string }
  | { maker: 'mikhmon'; key: string; madeOn: WallTime | undefined; seller: string };

const MIKHMON_BATCH = /^(?:vc|up)-\d{3}-(\d\d)\.(\d\d)\.(\d\d)(?:-(.*))?$/s;

export function batchComment(batchId: string): string {
  return `vc:${batchId}`;
}

/** The batch that a user's or a sale's comment names, before or after it was stamped. */
export function batchOrigin(comment: string): BatchOrigin | undefined {
  const note = noteOf(comment).replace(/^[XN] /, '');
  const batchId = /^vc:(\S+)/.exec(note)?.[1];
  if (batchId) return { maker: 'app', key: batchComment(batchId), batchId };
  const mikhmon = MIKHMON_BATCH.exec(note);
  if (!mikhmon) return undefined;
  const [, month, day, year, seller = ''] = mikhmon;
  return { maker: 'mikhmon', key: note, madeOn: readDate(`20${year}-${month}-${day}`), seller };
}

/** Members of our own batches are vouchers too, whatever their comment has become. */
export function hasVoucherComment(comment: string): boolean {
  return /^(vc:|vc-|up-)/.test(comment) || hasCountedMark(comment) || readStamp(comment) !== undefined;
}

const RENEWAL = /^vc-renewed-(\w+) ?/;

/** Starts a new validity at the next login. The tag tells this renewal's sale from every other. */
export function renewalComment(tag: string, note: string): string {
  return `vc-renewed-${tag} ${beforeRenewals(note)}`.trimEnd();
}

/** The tag of the renewal that a user's or a sale's comment names, before or after it was stamped. */
export function renewalTag(comment: string): string | undefined {
  return RENEWAL.exec(noteOf(comment))?.[1];
}

export function beforeRenewals(comment: string): string {
  return noteOf(comment).replace(RENEWAL, '');
}

/** Starts the id of a counter sale from before the books, which counts at its first login. */
const COUNTER_SALE_PREFIX = 'sold-';

/** Starts the id of a counter sale's batch, or a renewal's tag, when the money is in the books under that id. */
export const PREPAID_PREFIX = 'paid_';

export function isCounterSale(batchKey: string): boolean {
  return [COUNTER_SALE_PREFIX, PREPAID_PREFIX].some((prefix) => batchKey.startsWith(batchComment(prefix)));
}

/** A new note for a user. One that is paid for and awaits its login keeps the id, or that login would count again. */
export function keepingPrepaid(comment: string, note: string): string {
  const id = startsValidity(comment) ? prepaidId(comment) : undefined;
  return id === undefined || prepaidId(note) === id ? note : `${comment.split(' ', 1)[0]} ${note}`.trimEnd();
}

/** The id of the entry that paid for this comment's first login, whose own record then adds no money. */
export function prepaidId(comment: string): string | undefined {
  if (!comment.includes(PREPAID_PREFIX)) return undefined;
  const origin = batchOrigin(comment);
  const id = origin?.maker === 'app' ? origin.batchId : renewalTag(comment);
  return id?.startsWith(PREPAID_PREFIX) ? id : undefined;
}
