import { type } from 'arktype';
import { defineTable } from '../table';
import { tender } from './counter';

const code = type({
  name: 'string',
  /** Absent when the code is its own password, and empty when it has none. */
  'password?': 'string',
  /** `pending` was never sent. `unknown` may have been, with no word from the router since. */
  state: "'pending' | 'unknown' | 'confirmed' | 'failed'",
  /** The router's own words for a refusal. */
  'error?': 'string',
  /** Another user has this name, so a retry draws a new one. */
  'taken?': 'boolean',
  /** These are the phone's time, in milliseconds. */
  'handedOverAt?': 'number',
  'voidedAt?': 'number',
  /** Saved before the request, so after a crash the router may still have the code. */
  'deletedAt?': 'number',
});

const batch = type({
  /** Short, since it is part of each user's comment and of each sale's name. */
  id: 'string',
  routerId: 'string',
  /** The phone's time, in milliseconds. */
  createdAt: 'number',
  profile: 'string',
  /** By which a renamed plan is found again. */
  'profileId?': 'string',
  timeLimit: 'number',
  dataLimit: 'number',
  'uploadLimit?': 'number',
  'downloadLimit?': 'number',
  /** The plan's terms when the batch was made. */
  price: 'number',
  sellingPrice: 'number',
  validity: 'number',
  countsSales: 'boolean',
  /** The one hotspot server that its vouchers work on. */
  'server?': 'string',
  seller: 'string',
  /** One voucher, made for a customer who was waiting. */
  'counterSale?': 'boolean',
  /** How that customer pays. */
  'tender?': tender,
  shape: { prefix: 'string', length: 'number', characters: "'digits' | 'letters' | 'mixed'" },
  /** The running numbers of its cards. */
  'firstNumber?': 'number.integer >= 1',
  'lastNumber?': 'number.integer >= 1',
  codes: code.array(),
  /** Codes that were given up before anyone saw them. They are never sent again. */
  retired: 'string[]',
});

export type BatchCode = typeof code.infer;
export type Batch = typeof batch.infer;

function mergeCode(here: BatchCode, other: BatchCode | undefined): BatchCode {
  if (!other) return here;
  return {
    ...(here.state !== 'confirmed' && other.state === 'confirmed' ? other : here),
    handedOverAt: here.handedOverAt ?? other.handedOverAt,
    voidedAt: here.voidedAt ?? other.voidedAt,
    deletedAt: here.deletedAt ?? other.deletedAt,
  };
}

/** Whatever either copy knows of a code stays known: that it was made, handed over, voided or given up. */
export function mergeBatch(here: Batch | undefined, other: Batch): Batch {
  // The other phone may have sent them after it made the backup.
  const incoming = other.codes.map((code): BatchCode =>
    code.state === 'pending' ? { ...code, state: 'unknown' } : code,
  );
  if (!here) return { ...other, codes: incoming };

  const others = new Map(incoming.map((code) => [code.name, code]));
  const names = new Set(here.codes.map(({ name }) => name));
  const retired = new Set([...here.retired, ...other.retired]);
  const codes = [
    ...here.codes.map((code) => mergeCode(code, others.get(code.name))),
    ...incoming.filter(({ name }) => !names.has(name)),
  ].filter(({ name, state }) => state === 'confirmed' || !retired.has(name));
  return { ...here, codes, retired: [...retired] };
}

/** Each is kept under its router and its id. */
export const batches = defineTable<Batch>('batches', batch, {
  isSound: ({ id, routerId }, place) => id === place.id && routerId === place.routerId,
  merge: (here, backedUp, { routerId }) => mergeBatch(here, { ...backedUp, routerId }),
});
