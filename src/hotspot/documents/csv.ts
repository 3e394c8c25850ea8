import Papa from 'papaparse';
import { mayBeRewritten } from './rewritten-cells';

export const CSV_TYPE = 'text/csv';

/** `exact` is for text that must come back as it is even where it looks like a date or a number, such as a code. */
type CsvCell = string | number | undefined | { exact: string | undefined };
export type CsvRow = readonly CsvCell[];

/** Without it Excel reads the file in a local code page. */
const BYTE_ORDER_MARK = '\ufeff';

const FORMULA = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;
/** Even between quotes, a spreadsheet turns `0123` into 123, and `2e5` or twelve digits into a power of ten. */
const SPOILED_AS_NUMBER = /^(0\d+|\d{12,}|\d+e\d+)$/i;

function needsGuard(text: string, exact: boolean): boolean {
  // Text that already starts with an apostrophe has to come back with it.
  const bare = text.replace(/^'+/, '');
  if (FORMULA.test(bare) || SPOILED_AS_NUMBER.test(bare)) return true;
  return (exact || bare !== text) && (bare !== bare.trim() || mayBeRewritten(bare));
}

function guarded(cell: CsvCell = ''): string | number {
  if (typeof cell === 'number') return cell;
  const text = typeof cell === 'string' ? cell : (cell.exact ?? '');
  return needsGuard(text, typeof cell !== 'string') ? `'${text}` : text;
}

/** A file with every cell quoted. Text that a spreadsheet would run or alter gets an apostrophe in front. */
export function writeCsv(rows: readonly CsvRow[]): string {
  return BYTE_ORDER_MARK + csvLines(rows);
}

/** Further lines for a file that `writeCsv` began, so that a long one can be written in parts. */
export function csvLines(rows: readonly CsvRow[]): string {
  const cells = rows.map((row) => row.map(guarded));
  return rows.length > 0 ? `${Papa.unparse(cells, { quotes: true })}\r\n` : '';
}

/** The value that `writeCsv` was given for a cell. Any other text comes back as it is. */
export function unguardCell(cell: string): string {
  return cell.startsWith("'") && needsGuard(cell, true) ? cell.slice(1) : cell;
}
