import { DAY } from '@/routeros/values/duration';
import type { WallTime } from '@/routeros/values/wall-time';
import { readTypedDate, type DateOrder } from '../../sales/typed-date';

/** Outside these years it is a slip of the finger, or a date that was read from the wrong end. */
const [EARLIEST, LATEST] = [Date.UTC(2020, 0) / 1000, Date.UTC(2090, 0) / 1000];
const TIME_OF_DAY = /,?[ t]\d{1,2}:\d\d(:\d\d(\.\d+)?)? ?([ap]m|z|[+-]\d\d:?\d\d)?$/i;
/** A spreadsheet that has lost a cell's format saves the days since this one. */
const SPREADSHEET_DAY_0 = Date.UTC(1899, 11, 30) / 1000;

export interface DateReading {
  /** In the operator's language. */
  monthNames?: readonly string[];
  /** The answer to `ambiguous`. */
  order?: DateOrder;
}

export function readDueDate(
  text: string,
  { monthNames, order }: DateReading = {},
): WallTime | 'ambiguous' | 'unreadable' {
  const serial = /^(\d{5})([.,]\d+)?$/.exec(text.trim())?.[1];
  const date = serial
    ? SPREADSHEET_DAY_0 + Number(serial) * DAY
    : readTypedDate(text.trim().replace(TIME_OF_DAY, ''), monthNames, order);
  return typeof date === 'number' && (date < EARLIEST || date >= LATEST) ? 'unreadable' : date;
}
