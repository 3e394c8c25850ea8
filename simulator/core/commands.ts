import { requirePolicy } from './accounts';
import type { Reply, Request } from './journal';
import type { Caller, Machine } from './machine';
import type { Menu } from './menu';
import { printToFile } from './menus/files';
import { checkPackage } from './menus/packages';
import { compileQuery } from './query';
import { addRow, menuAt, readRecord, removeRow, rowAt, setRow, viewer } from './rows';
import type { Row } from './table';
import { noSuchCommand, Trap } from './trap';

const PRINT_PARAMETERS = ['count-only', 'detail', 'without-paging', 'stats', 'follow', 'follow-only', 'file'];

export function verbsOf(menu: Menu): readonly string[] {
  if (menu.verbs || !menu.fields) return menu.verbs ?? [];
  if (menu.record) return ['set'];
  return ['add', 'set', 'remove', ...(menu.fields.disabled ? ['enable', 'disable'] : [])];
}

export function hasVerb(menu: Menu, verb: string): boolean {
  return verb === 'print' || verbsOf(menu).includes(verb) || Object.hasOwn(menu.commands ?? {}, verb);
}

function allowOnly(args: Readonly<Row>, parameters: readonly string[]): void {
  const unknown = Object.keys(args).find((name) => !parameters.includes(name));
  if (unknown !== undefined) throw new Trap(`unknown parameter ${unknown}`);
}

function print(machine: Machine, { menu, args = {}, query = [] }: Request, caller: Caller): Reply {
  requirePolicy(caller, 'read');
  allowOnly(args, PRINT_PARAMETERS);
  if (args.file !== undefined) {
    printToFile(machine, args.file, caller);
    return { rows: [] };
  }
  const record = readRecord(machine, menu);
  if (record) return { rows: [record] };
  const { candidates, matches } = compileQuery(query, machine.quirks.logIdComparison === 'numbers');
  const rows = candidates(machine.table(menu))
    .map(viewer(machine, menu, caller))
    .filter(matches);
  return 'count-only' in args ? { rows: [], ret: String(rows.length) } : { rows };
}

function add(machine: Machine, menu: string, args: Readonly<Row>, caller: Caller): Reply {
  const { 'place-before': place, ...values } = args;
  const next = place !== undefined && menuAt(machine, menu).ordered ? rowAt(machine, menu, place) : undefined;
  const row = addRow(machine, menu, next ? values : args, caller);
  if (next) machine.table(menu).moveBefore(row, next);
  return { rows: [], ret: row['.id'] };
}

function edit(machine: Machine, { menu, verb, args = {} }: Request, caller: Caller): Reply | undefined {
  requirePolicy(caller, 'write');
  requirePolicy(caller, menuAt(machine, menu).policy);
  if (verb === 'add') return add(machine, menu, args, caller);
  if (menuAt(machine, menu).record) return void setRow(machine, menu, machine.settings(menu), args, caller);

  const { '.id': id, numbers, ...values } = args;
  const ids = (id ?? numbers)?.split(',');
  if (!ids) throw new Trap('missing =.id=');
  if (verb !== 'set') allowOnly(values, []);
  if (verb === 'remove' && machine.quirks.removeWithBadId === 'none-go')
    for (const each of ids) rowAt(machine, menu, each);
  const changes = verb === 'set' ? values : { disabled: String(verb === 'disable') };
  for (const each of ids) {
    const row = rowAt(machine, menu, each);
    if (verb === 'remove') removeRow(machine, menu, row, caller);
    else setRow(machine, menu, row, changes, caller);
  }
}

export function project(row: Row, proplist: readonly string[] | undefined): Row {
  if (!proplist) return { ...row };
  const shown: Row = {};
  for (const field of proplist) if (Object.hasOwn(row, field)) shown[field] = row[field] as string;
  return shown;
}

function dispatch(machine: Machine, request: Request, caller: Caller): Reply | undefined {
  const { verb, args = {} } = request;
  const menu = menuAt(machine, request.menu);
  checkPackage(machine, request.menu);
  if (!hasVerb(menu, verb)) throw noSuchCommand();
  const command = menu.commands?.[verb];
  if (!command) return (verb === 'print' ? print : edit)(machine, request, caller);
  allowOnly(args, command.parameters);
  requirePolicy(caller, command.policy);
  return command.run(machine, { ...request, args }, caller);
}

/** Runs one command with the caller's rights, or throws a `Trap`. */
export function execute(machine: Machine, request: Request, caller: Caller): Reply {
  const reply = dispatch(machine, request, caller) ?? { rows: [] };
  const rows = reply.rows.map((row) => project(row, request.proplist));
  machine.journal.rowsPrinted += rows.length;
  for (const row of rows) machine.journal.fieldsPrinted += Object.keys(row).length;
  return { ...reply, rows };
}
