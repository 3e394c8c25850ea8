import type { EntryRow } from '@/storage/tables/books';
import { asciiJson } from '../documents/ascii-json';
import { checksum } from './checksum';
import { checkEntry, type Entry, type Unreadable } from './entry';

const VERSION = 1;
const NAME_PREFIX = 'books-';
const HEAD = /^# books v(\d{1,6}) (\w{7}) /;

export const rowName = (id: string): string => NAME_PREFIX + id;

/** The source is one comment line in plain ASCII: running it does nothing, and no code page can change it. */
export function writeEntry({ id, ...facts }: Entry): EntryRow {
  if (typeof checkEntry({ id, ...facts }) === 'string') throw new RangeError(`Not a ${facts.kind} entry`);
  const name = rowName(id);
  const json = asciiJson(facts);
  return { name, source: `# books v${VERSION} ${checksum(name + json)} ${json}` };
}

export function readEntry({ name, source }: EntryRow): Entry | Unreadable {
  const [head, version, sum] = HEAD.exec(source) ?? [];
  if (head === undefined) return 'damaged';
  if (Number(version) > VERSION) return 'newer';
  // An editor may have added a line end.
  const json = source.slice(head.length).trimEnd();
  if (checksum(name + json) !== sum) return 'damaged';
  try {
    return checkEntry(Object.assign(JSON.parse(json), { id: name.slice(NAME_PREFIX.length) }));
  } catch {
    return 'damaged';
  }
}

/** A row as one text, to be kept on the device's pages among the sales records. None of those starts a line. */
export function entryRecord({ name, source }: EntryRow): string {
  return `\n${source}\n${name}`;
}

/** Undefined for a sales record. */
export function entryRowOf(record: string): EntryRow | undefined {
  if (!record.startsWith('\n')) return undefined;
  const end = record.lastIndexOf('\n');
  return { name: record.slice(end + 1), source: record.slice(1, end) };
}
