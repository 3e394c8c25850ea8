import { inSlices } from '@/lib/in-slices';
import type { UnitWords } from '../input/typed-duration';
import { readHeader } from './columns';
import { readTable, type TableRefusal } from './read-table';
import type { Layout, TableRow } from './table';
import { readUserRow, type FileUser, type RowProblem } from './user-row';

export type Refusal = TableRefusal | 'no-passwords' | 'uptime-unclear';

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

/** Reads a CSV file of users. It knows nothing of any router. */
export async function readUserFile(
  bytes: Uint8Array,
  { unitWords = {}, uptimeIs }: ReadOptions = {},
): Promise<UserFile | { refused: Refusal }> {
  const table = await readTable(bytes, readHeader);
  if ('refused' in table) return table;
  const { layout, rows, guessedWord } = table;
  const { header } = layout;
  if (!header.places.has('password') && !header.holdsCodes) return { refused: 'no-passwords' };
  if (header.uptimeUnclear && !uptimeIs) return { refused: 'uptime-unclear' };
  if (header.uptimeUnclear && uptimeIs === 'limit') {
    header.places.set('timeLimit', header.places.get('timeUsed') ?? -1).delete('timeUsed');
  }
  return { ...(await sortRows(rows, layout, unitWords)), ignoredColumns: header.ignored, guessedWord };
}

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
