import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { yieldToScreen, inSlices } from '@/lib/in-slices';
import type { UnitWords } from '../input/typed-duration';
import { findLayout, rowsBelow, type Layout, type TableRow } from './table';
import { readUserRow, type FileUser, type RowProblem } from './user-row';

export const MOST_FILE_BYTES = 25 * 1024 ** 2;
export const MOST_ROWS = 100_000;

export type Refusal =
  | 'too-large'
  | 'too-many-rows'
  | 'workbook'
  | 'not-text'
  | 'no-header'
  | 'repeated-column'
  | 'no-passwords'
  | 'uptime-unclear'
  | 'no-users';

export interface ReadOptions {
  /** The operator's language's words for hours and days, so that a limit reads as it does in a form. */
  unitWords?: UnitWords;
  /** The answer to `uptime-unclear`. */
  uptimeIs?: 'limit' | 'used';
}

export interface GoodRow {
  line: number;
  user: FileUser;
  mayBeCut?: boolean;
}

export type BadRow = { line: number; name: string } & (
  | RowProblem
  /** A `duplicate` repeats an earlier row. In a `conflict` the rows differ, and neither can be trusted. */
  | { cause: 'duplicate' | 'conflict'; otherLine: number }
);

export interface UserFile {
  rows: GoodRow[];
  bad: BadRow[];
  ignoredColumns: string[];
  /** A word with letters beyond ASCII from a file that does not say which alphabet it uses. */
  guessedWord: string | undefined;
}

/** How the files of Excel, old and new, and of LibreOffice and Numbers begin. */
const WORKBOOK = /^(504b0304|d0cf11e0)/;

/** Reads a CSV file of users. It knows nothing of any router. */
export async function readUserFile(
  bytes: Uint8Array,
  { unitWords = {}, uptimeIs }: ReadOptions = {},
): Promise<UserFile | { refused: Refusal }> {
  if (bytes.length > MOST_FILE_BYTES) return { refused: 'too-large' };
  if (WORKBOOK.test(bytesToHex(bytes.subarray(0, 4)))) return { refused: 'workbook' };
  // A byte order mark wins over either name. Excel's plain "CSV" has none, and no letter that is valid UTF-8.
  const unicode = legacyHookDecode(bytes, 'utf-8');
  const text = /[\u0080-\ufffc]/.test(unicode) ? unicode : legacyHookDecode(bytes, 'windows-1252');
  await yieldToScreen();

  const layout = findLayout(text);
  if (!layout) return { refused: text.includes('\0') ? 'not-text' : text.trim() ? 'no-header' : 'no-users' };
  const { header } = layout;
  if (header.repeated !== undefined) return { refused: 'repeated-column' };
  if (!header.places.has('password') && !header.holdsCodes) return { refused: 'no-passwords' };
  if (header.uptimeUnclear && !uptimeIs) return { refused: 'uptime-unclear' };
  if (header.uptimeUnclear && uptimeIs === 'limit') {
    header.places.set('timeLimit', header.places.get('timeUsed') ?? -1).delete('timeUsed');
  }

  const table = await filledRows(text, layout);
  if (table.length > MOST_ROWS) return { refused: 'too-many-rows' };
  if (table.length === 0) return { refused: 'no-users' };
  const guessedWord = text === unicode ? undefined : /[\u0080-\uffff][^\s,;"]{0,30}/.exec(text)?.[0];
  return { ...(await sortRows(table, layout, unitWords)), ignoredColumns: header.ignored, guessedWord };
}

/** Stops one row past the limit. Files that were joined end to end repeat their header. */
async function filledRows(text: string, layout: Layout): Promise<TableRow[]> {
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

async function sortRows(
  table: TableRow[],
  layout: Layout,
  words: UnitWords,
): Promise<Pick<UserFile, 'rows' | 'bad'>> {
  const firsts = new Map<string, GoodRow>();
  const disputed = new Set<GoodRow>();
  const bad: BadRow[] = [];
  await inSlices(table, (row) => {
    const { line, mayBeCut } = row;
    const read = readUserRow(row, layout, words);
    if (!('user' in read)) return void bad.push({ line, ...read });
    const { name } = read.user;
    const first = firsts.get(name);
    if (!first) return void firsts.set(name, { line, user: read.user, mayBeCut });
    const same = JSON.stringify(first.user) === JSON.stringify(read.user);
    bad.push({ line, name, cause: same ? 'duplicate' : 'conflict', otherLine: first.line });
    if (same || disputed.has(first)) return;
    disputed.add(first);
    bad.push({ line: first.line, name, cause: 'conflict', otherLine: line });
  });
  return {
    rows: [...firsts.values()].filter((row) => !disputed.has(row)),
    bad: bad.sort((a, b) => a.line - b.line),
  };
}
