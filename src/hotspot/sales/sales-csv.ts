import { inSlices } from '@/lib/in-slices';
import { writeWallTime } from '@/routeros/values/wall-time';
import { csvLines, writeCsv, type CsvRow } from '../documents/csv';
import { MONEY_UNIT } from '../money';
import type { Sale } from './sale';
import type { SourceFinder } from './sources';

export const SALES_COLUMNS = [
  'date',
  'time',
  'user',
  'plan',
  'price',
  'seller',
  'batch',
  'validity',
  'address',
  'device',
] as const;

const ROWS_PER_PART = 128;

/** Holds every field of each record, so that it can stand in for records cleared from the router. */
export async function salesCsv(
  sales: Iterable<Sale>,
  header: CsvRow,
  sourceOf: SourceFinder,
): Promise<string> {
  const parts = [writeCsv([header])];
  const rows: CsvRow[] = [];
  await inSlices(sales, ({ at, user, profile, price, comment, validity, address, macAddress }) => {
    const [date, time] = writeWallTime(at, 'iso').split(' ');
    const { seller } = sourceOf(comment);
    rows.push([
      date,
      time,
      user,
      profile,
      price / MONEY_UNIT,
      seller,
      comment,
      validity,
      address,
      macAddress,
    ]);
    if (rows.length === ROWS_PER_PART) parts.push(csvLines(rows.splice(0)));
  });
  return parts.join('') + csvLines(rows);
}
