import { type } from 'arktype';
import { tender } from '@/storage/tables/counter';
import { voidReason } from '@/storage/tables/deletions';
import { shopLook } from '@/storage/tables/sites';

// The format is described in docs/books-format.md. Amounts are `Money`, times `WallTime`, and lengths seconds.

const dayOfMonth = type('1 <= number.integer <= 31');
const count = type('0 <= number.integer <= 1000000000');
const amount = type('0 <= number.integer <= 100000000000000');
const time = type('0 <= number.integer <= 253402300799');

const author = type({
  /** Short enough for a row's name. Two entries with one id are one entry. */
  id: /^[\w-]{1,80}$/,
  /** By the router's clock. */
  at: time,
  device: 'string',
  shift: count,
  /** The person on duty, or empty. */
  by: 'string',
});

/** `batch` is always the comment that its vouchers were made with. */
const KINDS = {
  /** A later one for the same batch changes its seller or terms. `count` is the cards made so far. */
  batch: type({
    batch: 'string',
    seller: 'string',
    plan: 'string',
    count,
    price: amount,
    sellingPrice: amount,
    validity: count,
    timeLimit: 'number >= 0',
    dataLimit: 'number >= 0',
    /** See `numbers.ts`. */
    'firstNumber?': count,
    'lastNumber?': count,
    /** Made before the books were kept, so it starts no debt. */
    'carried?': 'true',
    /** A counter sale that was not prepaid, and counts at its first login. */
    'single?': 'true',
  }),
  /** A batch's unsold cards got new prices. See `cardPrices`. */
  reprice: type({ batch: 'string', price: amount, sellingPrice: amount }),
  /** Cards that were taken off the router with no sale. `spent` ones had been used. See `voidDrafts`. */
  void: type({ batch: 'string', marks: 'string[]', why: voidReason }),
  /** Cards of these batches are about to be deleted. It is undone once their voids are recorded. */
  deleting: type({ batches: 'string[]' }),
  /** Its id is the one in the code's comment: see `prepaidId`. */
  counter: type({ plan: 'string', amount, tender, 'renewal?': 'true' }),
  /** `from` and `until` are the due dates before and after. The rest links a member's payments: see `members/period.ts`. */
  member: type({
    member: 'string',
    plan: 'string',
    amount,
    tender,
    from: time,
    until: time,
    'login?': 'string',
    'after?': 'string',
    'fromDay?': dayOfMonth,
    'day?': dayOfMonth,
  }),
  /** What a seller owed, or was owed, apart from the cards in the books. */
  opening: type({ seller: 'string', amount: '-100000000000000 <= number.integer <= 100000000000000' }),
  /** A seller's payment. */
  settlement: type({ seller: 'string', amount, tender }),
  /**
   * How many of a batch's cards the seller no longer had, leaving out voided and returned ones.
   * `unused` of those had not logged in.
   */
  count: type({ batch: 'string', gone: count, 'unused?': count }),
  /** Two spellings of one seller. */
  merge: type({ seller: 'string', into: 'string' }),
  /** Closes its author's shift. `float` stays in the drawer for the next. */
  till: type({ expected: 'number.integer', counted: amount, float: amount }),
  shop: shopLook.merge({ currency: /^([A-Za-z]{3})?$/, hotspotName: 'string', loginAddress: 'string' }),
  /** Reverses the entry `of`. `refund` is cash paid back after that entry's till was closed. */
  undo: type({ of: 'string', 'refund?': amount }),
  /** Takes a sale whose record left the router out of the figures. */
  strike: type({ soldAt: time, user: 'string', amount }),
  /** Stands for rows that the router no longer holds. See `summary.ts`. */
  summary: type({ sales: 'unknown[]', entries: 'unknown[]' }),
};

export type Kind = keyof typeof KINDS;
export type Author = typeof author.infer;
export type Tender = typeof tender.infer;

type Facts<Of extends Kind> = { [Each in Of]: { kind: Each } & (typeof KINDS)[Each]['infer'] }[Of];

export type Entry<Of extends Kind = Kind> = Extract<Facts<Kind>, { kind: Of }> & Author;

/** An entry before it is signed. With no `id` it gets a random one, and with no `at` the present. */
export type Draft<Of extends Kind = Kind> = Facts<Of> & Partial<Pick<Author, 'id' | 'at'>>;

export type Unreadable = 'damaged' | 'newer';

/** A kind that this version does not know is from a newer one. */
export function checkEntry(value: unknown): Entry | Unreadable {
  if (!author.allows(value) || !('kind' in value) || typeof value.kind !== 'string') return 'damaged';
  if (!Object.hasOwn(KINDS, value.kind)) return 'newer';
  return KINDS[value.kind as Kind].allows(value) ? (value as Entry) : 'damaged';
}

/** The same order on every device, whichever entry each heard of first. */
export function oldestFirst(a: Author, b: Author): number {
  return a.at - b.at || (a.id < b.id ? -1 : Number(a.id > b.id));
}
