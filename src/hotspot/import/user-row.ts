import { readDuration } from '@/routeros/values/duration';
import { readStamp } from '../comment/stamp';
import { unguardCell } from '../documents/csv';
import { wasRewritten } from '../documents/rewritten-cells';
import { readTypedMac } from '../input/typed-mac';
import type { InputProblem } from '../input/typed-text';
import { readableText } from '../users/foreign-bytes';
import { restoreBytes } from '../users/raw-bytes';
import { flagOf, sizeOf, timeOf } from './cell-values';
import type { Column } from './columns';
import type { Layout, TableRow } from './table';

/** Times are seconds and sizes are bytes. A limit of 0 is none, and it is undefined without its column. */
export interface FileUser {
  name: string;
  password: string;
  profile: string;
  timeLimit: number | undefined;
  dataLimit: number | undefined;
  comment: string;
  disabled: boolean;
  macAddress: string;
  server: string;
  timeUsed: number;
  dataUsed: number;
}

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
): { user: FileUser } | ({ name: string } & RowProblem) {
  const { places } = layout.header;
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
    const value = read(typed);
    if (typeof value === 'number') return value;
    fail(/\de\+\d/i.test(typed) ? 'damaged' : value, column);
    return undefined;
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
  const rewritten = !stamp && !isGuarded(raw('comment') ?? '') && wasRewritten(comment);
  // Without its stamp a finished voucher would work again, and for ever.
  if (stamp === 'damaged' || rewritten) fail('damaged-stamp', 'comment');

  const disabled = flagOf(text('disabled'));
  if (disabled === undefined) fail('unreadable', 'disabled');
  const macAddress = checked('macAddress') && readTypedMac(checked('macAddress'));
  if (macAddress === undefined) fail('unreadable', 'macAddress');

  const user = {
    name,
    password,
    profile,
    timeLimit: amount('timeLimit', timeOf),
    dataLimit: amount('dataLimit', sizeOf),
    comment,
    disabled: disabled ?? false,
    macAddress: macAddress ?? '',
    server: checked('server').replace(/^all$/, ''),
    timeUsed: amount('timeUsed', (used) => readDuration(used) ?? timeOf(used)) ?? 0,
    dataUsed: amount('dataUsed', (used) => (/^\d+$/.test(used) ? Number(used) : sizeOf(used))) ?? 0,
  };
  return problem ? { name: name.slice(0, LONGEST_SHOWN), ...problem } : { user };
}
