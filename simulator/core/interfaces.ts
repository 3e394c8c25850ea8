import type { Machine } from './machine';
import type { Menu } from './menu';
import { ADDRESSES, BRIDGE_PORTS, INTERFACES, LIST_MEMBERS } from './paths';
import type { Row } from './table';

const REFERENCES = ['interface', 'in-interface', 'out-interface', 'bridge', 'master-interface'];

const isOn = (row: Row | undefined): row is Row => row !== undefined && row.disabled !== 'true';

export const rowsOn = (machine: Machine, menu: string): Row[] =>
  machine.tables.get(menu)?.all().filter(isOn) ?? [];

/** Where a frame from this interface reaches the router: at its bridge, if it is a port of one. */
export function routedInterface(machine: Machine, name: string): string | undefined {
  const bridge = rowsOn(machine, BRIDGE_PORTS).find((port) => port.interface === name)?.bridge ?? name;
  return [name, bridge].every((each) => isOn(machine.table(INTERFACES).named(each)[0])) ? bridge : undefined;
}

export const addressesOn = (machine: Machine, name: string | undefined): string[] =>
  rowsOn(machine, ADDRESSES).flatMap((row) => (row.interface === name && row.address) || []);

export const isInList = (machine: Machine, name: string | undefined, list: string): boolean =>
  list === 'all' || rowsOn(machine, LIST_MEMBERS).some((row) => row.list === list && row.interface === name);

function repoint(machine: Machine, from: string | undefined, to: string | undefined): void {
  for (const [path, { fields = {} }] of machine.menus)
    for (const field of REFERENCES.filter((name) => name in fields))
      for (const row of machine.table(path).all())
        if (row[field] === from) machine.table(path).update(row, { [field]: to });
}

/** For a menu whose rows are interfaces too. Whatever names a removed one is left with its id. */
export function listedAsInterface(type: string): Required<Pick<Menu, 'afterSave' | 'beforeRemove'>> {
  return {
    afterSave(machine, { name, disabled, comment }, before) {
      const interfaces = machine.table(INTERFACES);
      const [listed] = interfaces.named(before?.name ?? name ?? '');
      const values = { name, disabled, comment, running: String(disabled !== 'true') };
      if (listed) interfaces.update(listed, values);
      else interfaces.add({ ...values, type, mtu: '1500', 'mac-address': machine.random.mac() });
      if (before && before.name !== name) repoint(machine, before.name, name);
    },
    beforeRemove(machine, { name = '' }) {
      for (const listed of machine.table(INTERFACES).named(name)) {
        machine.table(INTERFACES).remove(listed);
        repoint(machine, name, listed['.id']);
      }
    },
  };
}
