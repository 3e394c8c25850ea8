import { readStamp } from '../comment/stamp';
import { unguardCell } from '../documents/csv';
import { wasRewritten } from '../documents/rewritten-cells';
import type { UnitWords } from '../input/typed-duration';
import { readTypedMac } from '../input/typed-mac';
import type { InputProblem } from '../input/typed-text';
import { readableText } from '../users/foreign-bytes';
import type { PortableUser } from '../users/portable-user';
import { restoreBytes } from '../users/raw-bytes';
import { addressOf, flagOf, sizeOf, sizeUsedOf, timeOf, timeUsedOf } from './cell-values';
import type { Column } from './columns';
import type { Layout, TableRow } from './table';

/** Times are seconds and sizes are bytes. A limit of 0 is none, and it is undefined without its column. */
export type FileUser = PortableUser & { password: string };

export type RowCause =
  | InputProblem
  | NonNullable<TableRow['flaw']>
  | 'extra-cells'
  | 'missing-cells'
  | 'total'
  | 'no-name'
  | 'too-long'
  | 'damaged'
  | 'damaged-stamp'
  | 'masked';

export interface RowProblem {
  cause: RowCause;
  column?: Column;
  value?: string;
}

const LONGEST_NAME = 255;
const LONGEST_COMMENT = 4096;
const LONGEST_SHOWN = 60;
const TOTAL = /^((grand |sub-?)?totals?|jumlah)\b/i;

/** Puts a comment that ran on back together. Undefined when the extra cells cannot be explained so. */
function fitted(cells: string[], { header, separator }: Layout): string[] | undefined {
  const used = cells.findLastIndex((cell) => cell.trim() !== '') + 1;
  if (used <= header.width) return cells;
  const last = header.width - 1;
  // A comma in an earlier value would have pushed the data limit into the comment's place.
  if (!header.isMikhmon || /^(\d{6,})?$/.test(cells[last] ?? '')) return undefined;
  return [...cells.slice(0, last), cells.slice(last, used).join(separator)];
}

/** `name` is there even for a bad row, as far as it can be told. */
export function readUserRow(
  row: TableRow,
  layout: Layout,
  words: UnitWords,
): { user: FileUser } | ({ name: string } & RowProblem) {
  const { places, isOwn } = layout.header;
  const cells = fitted(row.cells, layout);
  const raw = (column: Column): string | undefined => (cells ?? row.cells)[places.get(column) ?? -1];
  const isGuarded = (cell: string): boolean => unguardCell(cell) !== cell;
  const text = (column: Column): string => {
    const cell = raw(column) ?? '';
    const rawBytes = row.cells[places.get('rawBytes') ?? -1];
    return restoreBytes(isGuarded(cell) ? unguardCell(cell) : cell.trim(), column, rawBytes);
  };

  let problem: RowProblem | undefined;
  const fail = (cause: RowCause, column?: Column): void => {
    problem ??= column ? { cause, column, value: text(column).slice(0, LONGEST_SHOWN) } : { cause };
  };
  const checked = (column: Column, longest = LONGEST_NAME): string => {
    if (text(column).length > longest) fail('too-long', column);
    return text(column).slice(0, longest);
  };
  const code = (column: Column): string => {
    const value = checked(column);
    if (!isGuarded(raw(column) ?? '') && wasRewritten(value)) fail('damaged', column);
    if (value.includes('\ufffd')) fail('unreadable', column);
    return value;
  };
  const amount = (column: Column, read: typeof timeOf): number | undefined => {
    if (!places.has(column)) return undefined;
    const typed = checked(column);
    const value = read(typed, words);
    if (typeof value === 'number') return value;
    fail(/\de\+\d/i.test(typed) ? 'damaged' : value, column);
    return undefined;
  };
  const parsed = <Value>(column: Column, read: (typed: string) => Value | undefined): Value | undefined => {
    const value = read(checked(column));
    if (value === undefined) fail('unreadable', column);
    return value;
  };

  if (row.flaw) fail(row.flaw);
  if (!cells) fail('extra-cells');
  const name = code('name');
  if (name === '') fail('no-name');
  const password = places.has('password') ? code('password') : name;
  const profile = checked('profile');
  if (!profile && TOTAL.test(name)) fail('total');
  // Only a row that is otherwise whole is taken for a user who needs no password.
  if (!password && (!profile || raw('password') === undefined)) fail('missing-cells');
  if (/^[*•●]+$/.test(password)) fail('masked');

  const comment = readableText(checked('comment', LONGEST_COMMENT));
  const stamp = readStamp(comment);
  const rewritten = typeof stamp !== 'object' && !isGuarded(raw('comment') ?? '') && wasRewritten(comment);
  // Without its stamp a finished voucher would work again, and for ever.
  if ((stamp === 'damaged' && !isOwn) || rewritten) fail('damaged-stamp', 'comment');

  const user = {
    name,
    password,
    profile,
    timeLimit: amount('timeLimit', timeOf),
    dataLimit: amount('dataLimit', sizeOf),
    uploadLimit: amount('uploadLimit', sizeOf),
    downloadLimit: amount('downloadLimit', sizeOf),
    comment,
    disabled: parsed('disabled', flagOf),
    macAddress: parsed('macAddress', (typed) => typed && readTypedMac(typed)),
    address: parsed('address', addressOf),
    server: checked('server').replace(/^all$/, ''),
    email: checked('email'),
    routes: checked('routes'),
    timeUsed: amount('timeUsed', timeUsedOf) ?? 0,
    dataUsed: amount('dataUsed', sizeUsedOf) ?? 0,
    uploaded: amount('uploaded', sizeUsedOf) ?? 0,
    downloaded: amount('downloaded', sizeUsedOf) ?? 0,
    wasUsed: parsed('wasUsed', flagOf),
  };
  return problem ? { name: name.slice(0, LONGEST_SHOWN), ...problem } : { user };
}
