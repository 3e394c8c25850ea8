import { requirePolicy } from '../accounts';
import * as field from '../fields';
import type { Caller, Machine } from '../machine';
import type { Field, Menu } from '../menu';
import { FILES } from '../paths';
import { addRow } from '../rows';
import { makeFolders } from '../stock-pages';
import { fromBytes, toBytes } from '../text';
import { Trap } from '../trap';

const OLD_LIMIT = 4095;
const LIMIT = 61_439;

const contents: Field = (value, _, machine) => {
  const bytes = toBytes(value);
  const oversized = machine.atLeast(7, 14) ? 'refused' : machine.quirks.largeOldFile;
  if (bytes.length <= (machine.atLeast(7, 14) ? LIMIT : OLD_LIMIT) || oversized === 'stored') return value;
  if (oversized === 'refused') throw new Trap('failure: contents too long');
  return fromBytes(bytes.subarray(0, OLD_LIMIT));
};

/** What `print file=NAME` leaves: the only way to make a file before 7.9. */
export function printToFile(machine: Machine, name: string, caller: Caller): void {
  requirePolicy(caller, 'write');
  const folder = name.slice(0, Math.max(0, name.lastIndexOf('/')));
  if (folder && !machine.table(FILES).find(folder)) throw new Trap('failure: cannot open file');
  if (!machine.table(FILES).find(`${name}.txt`))
    addRow(machine, FILES, { name: `${name}.txt`, contents: `# by RouterOS ${machine.version}` }, caller);
}

export function fileMenus(machine: Machine): Record<string, Menu> {
  const files: Menu = {
    verbs: ['set', 'remove', ...(machine.atLeast(7, 9) ? ['add'] : [])],
    duplicate: 'failure: file already exists',
    fields: { name: field.requiredText, contents },
    readOnly: ['size', 'type'],
    defaults: { contents: '' },
    view(_, { contents: text = '', ...row }) {
      if (row.type) return row;
      const size = toBytes(text).length;
      const readable = size <= (machine.atLeast(7, 14) ? LIMIT : OLD_LIMIT);
      return { ...row, size: String(size), ...(readable && { contents: text }) };
    },
    beforeSave({ quirks }, { name }, row, caller) {
      if (quirks.fileWithoutFtp === 'refused') requirePolicy(caller, 'ftp');
      if (row && name !== undefined && !machine.atLeast(7, 15)) throw new Trap('unknown parameter name');
      const old = !row && quirks.fileOnTakenName === 'overwrites' && machine.table(FILES).find(name ?? '');
      if (old) machine.table(FILES).remove(old);
    },
    afterSave: (_, { name = '' }) => makeFolders(machine, name),
    beforeRemove(_, { name }) {
      const table = machine.table(FILES);
      for (const inside of table.all()) if (inside.name?.startsWith(`${name}/`)) table.remove(inside);
    },
  };
  return { [FILES]: files };
}
