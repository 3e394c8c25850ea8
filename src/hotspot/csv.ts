import Papa from 'papaparse';

export const CSV_TYPE = 'text/csv';

export type CsvRow = readonly (string | number | undefined)[];

/** Without it Excel reads the file in a local code page. */
const BYTE_ORDER_MARK = '\ufeff';

const FORMULA = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;
/** Even between quotes, a spreadsheet turns `0123` into 123, and `2e5` or twelve digits into a power of ten. */
const SPOILED_AS_NUMBER = /^(0\d+|\d{12,}|\d+e\d+)$/i;

/** Looks past apostrophes, so that text which already starts with one comes back with it. */
function needsGuard(text: string): boolean {
  const bare = text.replace(/^'+/, '');
  return FORMULA.test(bare) || SPOILED_AS_NUMBER.test(bare);
}

/** A file with every cell quoted. Text that a spreadsheet would run or alter gets an apostrophe in front. */
export function writeCsv(rows: readonly CsvRow[]): string {
  return BYTE_ORDER_MARK + csvLines(rows);
}

/** Further lines for a file that `writeCsv` began, so that a long one can be written in parts. */
export function csvLines(rows: readonly CsvRow[]): string {
  const guarded = rows.map((row) =>
    row.map((cell = '') => (typeof cell === 'string' && needsGuard(cell) ? `'${cell}` : cell)),
  );
  return rows.length > 0 ? `${Papa.unparse(guarded, { quotes: true })}\r\n` : '';
}

/** The value that `writeCsv` was given for a cell. Any other text comes back as it is. */
export function unguardCell(cell: string): string {
  return cell.startsWith("'") && needsGuard(cell) ? cell.slice(1) : cell;
}
