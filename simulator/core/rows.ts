import { writeLog } from './log';
import type { Caller, Machine } from './machine';
import type { Menu } from './menu';
import type { Changes, Row, StoredRow } from './table';
import { noSuchItem, Trap } from './trap';

const SECRETS = ['password', 'otp-secret', 'wpa2-pre-shared-key', 'security.passphrase'];

export function menuAt(machine: Machine, path: string): Menu {
  const menu = machine.menus.get(path);
  if (menu) return menu;
  const known = [...machine.menus.keys()];
  const parts = path.split('/');
  const unknown = parts.find((_, depth) => {
    const start = `${parts.slice(0, depth + 1).join('/')}/`;
    return !known.some((other) => `${other}/`.startsWith(start));
  });
  throw new Trap(unknown ? `no such command or directory (${unknown})` : 'no such command', 'unknown');
}

export function rowAt(machine: Machine, path: string, idOrName: string): StoredRow {
  const row = machine.table(path).find(idOrName);
  if (!row) throw noSuchItem();
  return row;
}

/** A row as this caller is shown it. It may be the stored row itself, so copy it before keeping it. */
export function viewer(machine: Machine, path: string, caller: Caller): (row: Row) => Row {
  const { view } = menuAt(machine, path);
  const table = machine.table(path);
  const secrets = caller.policies.has('sensitive') ? [] : SECRETS;
  return (stored) => {
    let row = view ? view(machine, table.current(stored)) : table.current(stored);
    for (const secret of secrets) {
      if (row[secret] === undefined) continue;
      row = { ...row, [secret]: machine.quirks.passwordMask };
      if (row[secret] === 'absent') delete row[secret];
    }
    return row;
  };
}

export function readRecord(machine: Machine, path: string): Row | undefined {
  const { record } = menuAt(machine, path);
  if (!record) return undefined;
  const stored: Row = { ...machine.settings(path) };
  delete stored['.id'];
  return record(machine, stored);
}

function parseValues(machine: Machine, path: string, values: Readonly<Row>): Changes {
  const { fields = {} } = menuAt(machine, path);
  const changes: Changes = {};
  for (const [name, value] of Object.entries(values)) {
    if (!Object.hasOwn(fields, name)) throw new Trap(`unknown parameter ${name}`);
    changes[name] = fields[name]?.(value, name, machine);
  }
  return changes;
}

export function checkSave(
  machine: Machine,
  path: string,
  changes: Changes,
  row: StoredRow | undefined,
  caller: Caller,
): void {
  const menu = menuAt(machine, path);
  menu.beforeSave?.(machine, changes, row, caller);
  const namesakes = changes.name === undefined ? [] : machine.table(path).named(changes.name);
  if (menu.duplicate && namesakes.some((other) => other !== row)) throw new Trap(menu.duplicate);
}

export function journalWrite(
  machine: Machine,
  menu: string,
  verb: string,
  row: StoredRow,
  { name: user, via }: Caller,
): void {
  machine.journal.rowsWritten++;
  machine.recording?.writes.push({ menu, verb, id: row['.id'], name: row.name, user, via });
}

const PAST = { add: 'added', set: 'changed', remove: 'removed' };

function noteWrite(
  machine: Machine,
  path: string,
  verb: keyof typeof PAST,
  row: StoredRow,
  caller: Caller,
  values: Readonly<Row> = {},
): void {
  journalWrite(machine, path, verb, row, caller);
  const { name: user, via } = caller;
  const { noun } = menuAt(machine, path);
  if (!noun) return;
  let message = [noun, row.name, PAST[verb], 'by'].filter(Boolean).join(' ');
  if (machine.atLeast(7, 12)) {
    const shown = Object.entries(values).filter(([name]) => !SECRETS.includes(name));
    const command = [
      path.replaceAll('/', ' ').replace(' ', '/'),
      verb,
      ...shown.map((pair) => pair.join('=')),
    ];
    message += ` ${via === 'rest-api' ? 'api' : via}:${user} (${row['.id']} = ${command.join(' ')})`;
  } else message += ` ${user}`;
  writeLog(machine, 'system,info', message);
}

export function addRow(machine: Machine, path: string, values: Readonly<Row>, caller: Caller): StoredRow {
  const menu = menuAt(machine, path);
  const changes = { ...menu.defaults, ...parseValues(machine, path, values) };
  if (menu.fields?.name && !changes.name) throw new Trap('missing =name=');
  checkSave(machine, path, changes, undefined, caller);
  if (machine.fullDisk?.refuses) throw new Trap('failure: not enough disk space');
  const table = machine.table(path);
  const row = table.add(changes);
  machine.fullDisk?.unsaved.push([table, row]);
  noteWrite(machine, path, 'add', row, caller, values);
  menu.afterSave?.(machine, row, undefined);
  return row;
}

export function setRow(
  machine: Machine,
  path: string,
  row: StoredRow,
  values: Readonly<Row>,
  caller: Caller,
): void {
  const changes = parseValues(machine, path, values);
  checkSave(machine, path, changes, row, caller);
  const before = { ...row };
  machine.table(path).update(row, changes);
  noteWrite(machine, path, 'set', row, caller, values);
  menuAt(machine, path).afterSave?.(machine, row, before);
}

export function removeRow(machine: Machine, path: string, row: StoredRow, caller: Caller): void {
  if (row.default === 'true' && machine.quirks.builtInRows === 'protected')
    throw new Trap('failure: cannot remove default entry');
  menuAt(machine, path).beforeRemove?.(machine, row);
  machine.table(path).remove(row);
  noteWrite(machine, path, 'remove', row, caller);
}
