import type { Profile } from '@/routeros/menus/profiles';
import { DAY, MINUTE, readDuration, writeDuration } from '@/routeros/values/duration';
import { readCount } from '@/routeros/values/scalars';
import { readMoney, writeMoney, type Money } from './money';

/** What turns a profile into something to sell. Times are seconds, and 0 is unset. */
export interface PlanTerms {
  /** What the takings add up. */
  price: Money;
  /** What the card shows, when that differs. */
  sellingPrice: Money;
  /** Counted from the first login. */
  validity: number;
  onExpiry: 'remove' | 'keep';
  recordsSales: boolean;
  lockToDevice: boolean;
  /** The limits that its vouchers get. */
  timeLimit: number;
  dataLimit: number;
  /** Header fields that another tool added, kept for it. */
  otherFields: readonly string[];
  /** Set by an edit that left vouchers on earlier terms. `key` finds those, and `longest` is their longest validity. */
  kept?: { key: string; longest: number };
}

export interface Plan extends Profile {
  terms: PlanTerms;
}

export const NO_TERMS: PlanTerms = {
  price: 0,
  sellingPrice: 0,
  validity: 0,
  onExpiry: 'remove',
  recordsSales: true,
  lockToDevice: false,
  timeLimit: 0,
  dataLimit: 0,
  otherFields: [],
};

/** Past this, an end date would be none that a stamp or a calendar can hold. */
const LONGEST_VALIDITY = 36_500 * DAY;

const HEADER = /^\s*:put\s*\(?"(,[^"\\$]*)"/;
const OWN_FIELD = /^(time|data|sales|kept)=/;
export const KEPT_FIELD = 'kept=';
export const KEPT_KEY_LENGTH = 6;
const KEPT = new RegExp(`,${KEPT_FIELD}(\\w{${KEPT_KEY_LENGTH}})(\\d{8}),`);

/** Eight digits, for a script. Rounded up, so that a voucher never ends early. */
export const writeMinutes = (seconds: number): string => String(Math.ceil(seconds / MINUTE)).padStart(8, '0');

/** Reads the label at the start of an on-login script, in the layout that Mikhmon shares. */
export function readPlanHeader(onLogin: string): PlanTerms | undefined {
  const header = HEADER.exec(onLogin)?.[1];
  if (header === undefined) return undefined;
  const [, mode = '', price = '', validity = '', sellingPrice = '', , lock = '', ...rest] = header.split(',');
  const ownField = (name: string): number =>
    readCount(rest.find((field) => field.startsWith(`${name}=`))?.slice(name.length + 1));
  const expires = /^(rem|ntf)/.test(mode);
  const otherFields = rest.filter((field) => !OWN_FIELD.test(field));
  if (otherFields.at(-1) === '') otherFields.pop();
  const prices = { price: readMoney(price) ?? 0, sellingPrice: readMoney(sellingPrice) ?? 0 };
  const [, key, longest] = KEPT.exec(header) ?? [];
  return {
    ...prices,
    validity: expires ? Math.min(readDuration(validity.trim().toLowerCase()) ?? 0, LONGEST_VALIDITY) : 0,
    onExpiry: mode.startsWith('ntf') ? 'keep' : 'remove',
    recordsSales: expires ? mode.endsWith('c') : ownField('sales') > 0 || cardPrice(prices) === 0,
    lockToDevice: lock === 'Enable',
    timeLimit: ownField('time'),
    dataLimit: ownField('data'),
    otherFields,
    ...(key && { kept: { key, longest: Number(longest) * MINUTE } }),
  };
}

/** `NO_TERMS` for a plain profile, and for none. */
export function termsOf(profile: { onLogin: string } | undefined): PlanTerms {
  return readPlanHeader(profile?.onLogin ?? '') ?? NO_TERMS;
}

/** The header's statement. Our own fields go last, where Mikhmon does not look. */
export function writePlanHeader(terms: PlanTerms): string {
  const expires = terms.validity > 0;
  const mode = (terms.onExpiry === 'keep' ? 'ntf' : 'rem') + (terms.recordsSales ? 'c' : '');
  const fields = [
    expires ? mode : '',
    writeMoney(terms.price),
    expires ? writeDuration(terms.validity) : '',
    expires || terms.sellingPrice > 0 ? writeMoney(terms.sellingPrice) : '',
    expires ? '' : 'noexp',
    terms.lockToDevice ? 'Enable' : 'Disable',
    ...terms.otherFields,
    ...(terms.timeLimit > 0 ? [`time=${terms.timeLimit}`] : []),
    ...(terms.dataLimit > 0 ? [`data=${terms.dataLimit}`] : []),
    ...(countsWithoutValidity(terms) ? ['sales=1'] : []),
    ...(terms.kept ? [KEPT_FIELD + terms.kept.key + writeMinutes(terms.kept.longest)] : []),
  ];
  return `:put (",${fields.join(',')},")`;
}

/** Whether any of the plan's vouchers has an end, by its present terms or by earlier ones. */
export function endsVouchers({ validity, kept }: PlanTerms): boolean {
  return validity > 0 || (kept?.longest ?? 0) > 0;
}

/** Whether a first login goes into the takings. With neither a validity nor a price there is nothing to count. */
export function countsSales(terms: PlanTerms): boolean {
  return terms.recordsSales && (terms.validity > 0 || cardPrice(terms) > 0);
}

/** Mikhmon has no mode for this, so the header says it in a field of our own. */
export function countsWithoutValidity(terms: PlanTerms): boolean {
  return terms.validity === 0 && countsSales(terms);
}

/** What the customer pays. */
export function cardPrice(terms: Pick<PlanTerms, 'price' | 'sellingPrice'>): Money {
  return terms.sellingPrice || terms.price;
}
