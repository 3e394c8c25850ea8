import { DAY } from '@/routeros/values/duration';
import type { WallTime } from '@/routeros/values/wall-time';
import { dayOfMonth, isoDay, monthOf } from '../days';
import { asciiJson } from '../documents/ascii-json';
import type { Money } from '../money';

// member:2027-02-28 late(Home 10M); {"name":"Budi","day":31,"after":"…"} whatever the comment said before
//
// It starts with neither `vc`, `up` nor a date, so no voucher script of ours or Mikhmon's stamps, sells or deletes the
// login. All but the older text is ASCII, which no code page changes.

export const MEMBER_MARK = 'member:';
/** For the router too. Days past a month's end are its last. */
export const DUE_PATTERN = '20[0-9][0-9]-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])';
export const LATE = { open: ' late(', close: ');' };

/** What has been paid for. */
export interface Period {
  /** The last day of it. */
  due: WallTime;
  /** Of the month, on which it falls due where the month is long enough. */
  day: number;
  /** The entry that gave this date, or a random id if the operator did. The next payment is named after it. */
  after: string;
}

export interface Particulars {
  name: string;
  phone: string;
  note: string;
  /** For a month, in place of the plan's. */
  price?: Money;
}

export interface MemberComment extends Particulars {
  period: Period;
  /** Present once the router has suspended it: the plan that it was moved from, or empty if it was disabled. */
  late?: string;
  older: string;
}

const HEAD = new RegExp(`^${MEMBER_MARK}(${DUE_PATTERN})(?= |$)`);
const BODY = /^(?: late\((.*?)\);)?(?: (\{"(?:[^"\\]|\\.)*"(?:[^"{}]|"(?:[^"\\]|\\.)*")*\}))? ?(.*)$/s;

export const isMember = ({ comment }: { comment: string }): boolean => HEAD.test(comment);

function readFields(json: string): Record<string, unknown> | undefined {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

const textOf = (value: unknown): string => (typeof value === 'string' ? value : '');
const isWhole = (value: unknown, most: number): value is number =>
  Number.isInteger(value) && Number(value) >= 0 && Number(value) <= most;

/** Someone may have edited it in WinBox, so only the mark and the date must be whole. */
export function readMemberComment(comment: string): MemberComment | undefined {
  const [head, date = ''] = HEAD.exec(comment) ?? [];
  if (!head) return undefined;
  const [, late, json = '', rest = ''] = BODY.exec(comment.slice(head.length)) ?? [];
  const fields = readFields(json || '{}');
  const [year = 0, month = 0, written = 0] = date.split('-').map(Number);
  const first = Date.UTC(year, month - 1) / 1000;
  const due = dayOfMonth(first, written);
  const endsMonth = due + DAY === monthOf(due, 1);
  const day = endsMonth && isWhole(fields?.day, 31) ? Math.max(fields.day, written) : written;
  return {
    period: { due, day, after: textOf(fields?.after) },
    late,
    name: textOf(fields?.name),
    phone: textOf(fields?.phone),
    note: textOf(fields?.note),
    price: isWhole(fields?.price, 1e14) ? fields.price : undefined,
    older: fields ? rest : `${json} ${rest}`.trimEnd(),
  };
}

export function writeMemberComment({ period, late, name, phone, note, price, older }: MemberComment): string {
  const { due, day, after } = period;
  const fields = {
    after,
    day: day === new Date(due * 1000).getUTCDate() ? undefined : day,
    price,
    name: name || undefined,
    phone: phone || undefined,
    note: note || undefined,
  };
  const mark = late === undefined ? '' : LATE.open + late + LATE.close;
  return `${MEMBER_MARK}${isoDay(due)}${mark} ${asciiJson(fields)}${older && ` ${older}`}`;
}
