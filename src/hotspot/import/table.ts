import Papa from 'papaparse';
import type { Header as UsersHeader, Headings } from './columns';

const SEPARATORS = [',', ';', '\t', '|'];
/** Titles and a `sep=` line may stand above the header. */
const MOST_LINES_TO_HEADER = 100;
/** The parser's memory grows with every stray quote and empty cell in a row. */
const LONGEST_ROW = 20_000;
const MOST_LINES_IN_A_ROW = 30;

interface Line {
  number: number;
  text: string;
  /** Empty for a last line without one. */
  ending: string;
  next: number;
}

export type AnyHeader = Headings<string> & { isMikhmon?: boolean };

export interface Layout<Header = UsersHeader> {
  header: Header;
  headings: string[];
  separator: string;
  line: Line;
}

export interface TableRow {
  line: number;
  cells: string[];
  flaw?: 'quotes' | 'long-line';
  /** The file ends in it, before its last cell. People type such rows too. */
  mayBeCut?: boolean;
}

const LINE = /([^\r\n]*)(\r\n|\r|\n|$)/y;

function lineAfter(file: string, previous?: Line): Line | undefined {
  LINE.lastIndex = previous?.next ?? 0;
  const [whole, text = '', ending = ''] = LINE.exec(file) ?? [];
  return whole ? { number: (previous?.number ?? 0) + 1, text, ending, next: LINE.lastIndex } : undefined;
}

function split(text: string, delimiter: string): { cells: string[]; quotes: 'fine' | 'open' | 'stray' } {
  // Outside quotes the text holds no line break, so it is one row.
  const parser = new Papa.Parser({ delimiter, newline: '\n' });
  const { data, errors } = parser.parse(text, 0, false) as Papa.ParseResult<string[]>;
  const stray = data.length > 1 || errors.some(({ code }) => code === 'InvalidQuotes');
  return { cells: data[0] ?? [], quotes: stray ? 'stray' : errors.length > 0 ? 'open' : 'fine' };
}

/** The first line that names two columns, or else the first that names one. */
export function findLayout<Header extends AnyHeader>(
  file: string,
  readHeader: (cells: readonly string[]) => Header | undefined,
): Layout<Header> | undefined {
  let single: Layout<Header> | undefined;
  for (
    let line = lineAfter(file);
    line && line.number <= MOST_LINES_TO_HEADER;
    line = lineAfter(file, line)
  ) {
    if (line.text.length > LONGEST_ROW) continue;
    let best: Layout<Header> | undefined;
    for (const separator of SEPARATORS) {
      const headings = split(line.text, separator).cells;
      const header = readHeader(headings);
      if (header && header.places.size > (best?.header.places.size ?? 0)) {
        best = { header, headings, separator, line };
      }
    }
    if (best && best.header.places.size > 1) return best;
    single ??= best;
  }
  return single;
}

/** Rows are split one at a time, so that a stray quote spoils its own row and swallows no others. */
export function* rowsBelow(file: string, layout: Layout<AnyHeader>): Generator<TableRow> {
  const { header, separator } = layout;
  for (let line = lineAfter(file, layout.line); line; line = lineAfter(file, line)) {
    if (line.text.length > LONGEST_ROW) {
      yield { line: line.number, cells: line.text.slice(0, LONGEST_ROW).split(separator), flaw: 'long-line' };
      continue;
    }
    const first = line;
    let { text } = line;
    let row = split(text, separator);
    while (row.quotes === 'open' && line.number - first.number < MOST_LINES_IN_A_ROW) {
      const more = lineAfter(file, line);
      const inBareComment = header.isMikhmon && row.cells.length >= header.width;
      if (!more || text.length + more.text.length > LONGEST_ROW) break;
      if (inBareComment && more.text.split(separator).length >= header.width) break;
      text += line.ending + more.text;
      line = more;
      row = split(text, separator);
    }
    if (row.quotes === 'fine') {
      const mayBeCut = line.ending === '' && row.cells.length < header.width;
      yield { line: first.number, cells: row.cells, mayBeCut };
    } else {
      line = first;
      const unquoted = header.isMikhmon && !first.text.startsWith('"');
      yield { line: first.number, cells: first.text.split(separator), flaw: unquoted ? undefined : 'quotes' };
    }
  }
}
