import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { inSlices, yieldToScreen } from '@/lib/in-slices';
import { findLayout, rowsBelow, type AnyHeader, type Layout, type TableRow } from './table';

export const MOST_FILE_BYTES = 25 * 1024 ** 2;
export const MOST_ROWS = 100_000;

export type TableRefusal =
  'too-large' | 'too-many-rows' | 'workbook' | 'not-text' | 'no-header' | 'repeated-column' | 'no-users';

export interface Table<Header> {
  layout: Layout<Header>;
  rows: TableRow[];
  /** A word with letters beyond ASCII from a file that does not say which alphabet it uses. */
  guessedWord: string | undefined;
}

/** How the files of Excel, old and new, and of LibreOffice and Numbers begin. */
const WORKBOOK = /^(504b0304|d0cf11e0)/;

/** The rows of a CSV file, below the first line that `readHeader` knows. */
export async function readTable<Header extends AnyHeader>(
  bytes: Uint8Array,
  readHeader: (cells: readonly string[]) => Header | undefined,
): Promise<Table<Header> | { refused: TableRefusal }> {
  if (bytes.length > MOST_FILE_BYTES) return { refused: 'too-large' };
  if (WORKBOOK.test(bytesToHex(bytes.subarray(0, 4)))) return { refused: 'workbook' };
  // A byte order mark wins over either name. Excel's plain "CSV" has none, and no letter that is valid UTF-8.
  const unicode = legacyHookDecode(bytes, 'utf-8');
  const text = /[\u0080-\ufffc]/.test(unicode) ? unicode : legacyHookDecode(bytes, 'windows-1252');
  await yieldToScreen();

  const layout = findLayout(text, readHeader);
  if (!layout) return { refused: text.includes('\0') ? 'not-text' : text.trim() ? 'no-header' : 'no-users' };
  if (layout.header.repeated !== undefined) return { refused: 'repeated-column' };
  const rows = await filledRows(text, layout);
  if (rows.length > MOST_ROWS) return { refused: 'too-many-rows' };
  if (rows.length === 0) return { refused: 'no-users' };
  const guessedWord = text === unicode ? undefined : /[\u0080-\uffff][^\s,;"]{0,30}/.exec(text)?.[0];
  return { layout, rows, guessedWord };
}

/** Stops one row past the limit. Files that were joined end to end repeat their header. */
async function filledRows(text: string, layout: Layout<AnyHeader>): Promise<TableRow[]> {
  const table: TableRow[] = [];
  function* untilFull(): Generator<TableRow> {
    for (const row of rowsBelow(text, layout)) {
      if (table.length > MOST_ROWS) return;
      yield row;
    }
  }
  const isHeader = (cells: string[]): boolean =>
    [...layout.header.places.values()].every((place) => bare(cells[place]) === bare(layout.headings[place]));
  await inSlices(untilFull(), (row) => {
    if (row.flaw === 'long-line' || (row.cells.some((cell) => cell.trim() !== '') && !isHeader(row.cells)))
      table.push(row);
  });
  return table;
}

/** A joined file's byte order mark hides the quotes of its first cell from the parser. */
const bare = (cell = ''): string => cell.trim().replaceAll('"', '');
