import { inSlices } from '@/lib/in-slices';
import { writeWallTime } from '@/routeros/values/wall-time';
import type { Tender } from '../books/entry';
import { csvLines, writeCsv, type CsvRow } from '../documents/csv';
import { MONEY_UNIT } from '../money';
import type { Taking } from './takings';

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
  'tender',
  'by',
] as const;

const ROWS_PER_PART = 128;

/** A line for each taking, so that its prices add up to the report's total. */
export async function salesCsv(
  takings: Iterable<Taking>,
  header: CsvRow,
  tenderText: (tender: Tender) => string,
): Promise<string> {
  const parts = [writeCsv([header])];
  const rows: CsvRow[] = [];
  await inSlices(takings, ({ at, plan, amount, source, sale, entry, tender, by }) => {
    const [date, time] = writeWallTime(at, 'iso').split(' ');
    rows.push([
      date,
      time,
      entry?.kind === 'member' ? entry.member : sale?.user,
      plan,
      amount / MONEY_UNIT,
      source.seller.name,
      sale?.comment,
      sale?.validity,
      sale?.address,
      sale?.macAddress,
      tender && tenderText(tender),
      by,
    ]);
    if (rows.length === ROWS_PER_PART) parts.push(csvLines(rows.splice(0)));
  });
  return parts.join('') + csvLines(rows);
}
