import { readWallTime, writeWallTime, type WallTime } from '@/routeros/values/wall-time';
import { recordKey } from '@/storage/tables/sales';
import { readMoney, writeMoney, type Money } from '../money';

/** A first login, as the router recorded it. */
export interface Sale {
  /** The record's name on the router, which is its identity. */
  record: string;
  at: WallTime;
  user: string;
  price: Money;
  address: string;
  macAddress: string;
  /** As the plan had it typed, such as `1d`. */
  validity: string;
  /** Both are empty in the oldest records. */
  profile: string;
  /** The user's comment before that login. */
  comment: string;
}

export const FIELD_SEPARATOR = '-|-';
const MAC_FIELD = 5;
const MAC_ADDRESS = /^[\da-f]{2}(?::[\da-f]{2}){5}$/i;

/** Chromium's `split` files every piece in one table, which freezes the screen when it grows or is collected. */
function fieldsOf(record: string): string[] {
  const fields: string[] = [];
  let start = 0;
  for (let end; (end = record.indexOf(FIELD_SEPARATOR, start)) >= 0; start = end + FIELD_SEPARATOR.length) {
    fields.push(record.slice(start, end));
  }
  fields.push(record.slice(start));
  return fields;
}

/** Undefined for a record without a readable date, time or price. */
export function readSale(record: string): Sale | undefined {
  const fields = fieldsOf(record);
  // A user's name may hold the separator, which moves every later field.
  let mac = MAC_FIELD;
  while (mac < fields.length && !MAC_ADDRESS.test(fields[mac] ?? '')) mac++;
  if (mac >= fields.length) mac = MAC_FIELD;
  const at = readWallTime(fields[0] ?? '', fields[1] ?? '');
  const priceText = fields[mac - 2];
  const price = priceText === undefined ? undefined : readMoney(priceText || '0');
  if (at === undefined || price === undefined) return undefined;
  return {
    record,
    at,
    user: fields.slice(2, mac - 2).join(FIELD_SEPARATOR),
    price,
    address: fields[mac - 1] ?? '',
    macAddress: fields[mac] ?? '',
    validity: fields[mac + 1] ?? '',
    profile: fields[mac + 2] ?? '',
    comment: fields.slice(mac + 3).join(FIELD_SEPARATOR),
  };
}

/** The record that a router's own script would have written. */
export function writeSale(sale: Omit<Sale, 'record'>): string {
  const { at, user, price, address, macAddress, validity, profile, comment } = sale;
  const moment = writeWallTime(at, 'named').split(' ');
  return [...moment, user, writeMoney(price), address, macAddress, validity, profile, comment].join(
    FIELD_SEPARATOR,
  );
}

/** Whether two texts from records are the same, on whichever protocol each was read. */
export function readsAlike(one: string, other: string): boolean {
  return one === other || recordKey(one + FIELD_SEPARATOR) === recordKey(other + FIELD_SEPARATOR);
}

/** A summary leaves out the addresses, unless nothing else tells two sales apart. */
export function isSameSale(one: Omit<Sale, 'record'>, other: Omit<Sale, 'record'>): boolean {
  const agree = (field: 'address' | 'macAddress'): boolean =>
    !one[field] || !other[field] || one[field] === other[field];
  return (
    one.at === other.at &&
    one.price === other.price &&
    readsAlike(one.user, other.user) &&
    readsAlike(one.profile, other.profile) &&
    readsAlike(one.comment, other.comment) &&
    agree('address') &&
    agree('macAddress')
  );
}
