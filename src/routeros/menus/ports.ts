import { type } from 'arktype';
import { readFlag } from '../values/scalars';
import { interfaces } from './interfaces';
import { defineMenu } from './menu';

export const ethernetPorts = defineMenu(
  interfaces.path,
  type({
    'name?': 'string',
    'default-name?': 'string',
    'type?': 'string',
    'running?': 'string',
    'disabled?': 'string',
  }),
  (row) => ({
    name: row.name ?? '',
    /** What is printed on the case. */
    socket: row['default-name'] ?? row.name ?? '',
    hasCable: readFlag(row.running),
    usable: row.type === 'ether' && !readFlag(row.disabled),
  }),
  ({ usable }) => usable,
);

export const bridgePorts = defineMenu(
  '/interface/bridge/port',
  type({ 'interface?': 'string', 'bridge?': 'string', 'comment?': 'string' }),
  (row) => ({ interfaceName: row.interface ?? '', bridge: row.bridge ?? '', comment: row.comment ?? '' }),
);

export const listMembers = defineMenu(
  '/interface/list/member',
  type({ 'list?': 'string', 'interface?': 'string', 'disabled?': 'string' }),
  (row) => ({ list: row.list ?? '', interfaceName: row.interface ?? '', disabled: readFlag(row.disabled) }),
  ({ disabled }) => !disabled,
);
