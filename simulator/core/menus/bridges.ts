import * as field from '../fields';
import { listedAsInterface } from '../interfaces';
import type { Menu } from '../menu';
import { BRIDGE_PORTS, BRIDGES, INTERFACES, LIST_MEMBERS } from '../paths';
import { Trap } from '../trap';

const onInterface = field.reference(INTERFACES);

export const bridgeMenus: Record<string, Menu> = {
  [BRIDGES]: {
    noun: 'device',
    duplicate: 'failure: already have interface with such name',
    fields: { name: field.requiredText, ...field.common },
    defaults: { disabled: 'false' },
    ...listedAsInterface('bridge'),
  },
  [BRIDGE_PORTS]: {
    noun: 'bridge port',
    key: 'interface',
    fields: {
      interface: onInterface,
      bridge: field.reference(BRIDGES),
      horizon: field.or('none', field.wholeNumber),
      ...field.common,
    },
    readOnly: ['dynamic'],
    defaults: { horizon: 'none', dynamic: 'false', disabled: 'false' },
    beforeSave(machine, changes, row) {
      const taken = machine.table(BRIDGE_PORTS).named(changes.interface ?? '');
      if (taken.some((port) => port !== row)) throw new Trap('failure: device already added as bridge port');
    },
  },
  '/interface/list': {
    noun: 'interface list',
    fields: { name: field.requiredText, comment: field.optionalText },
  },
  [LIST_MEMBERS]: {
    noun: 'interface list member',
    fields: { list: field.reference('/interface/list'), interface: onInterface, ...field.common },
    defaults: { disabled: 'false' },
  },
};
