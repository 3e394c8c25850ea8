import { type } from 'arktype';
import type { Run } from '../command';
import { readFlag } from '../values/scalars';
import { defineMenu, ifAvailable } from './menu';
import { servers } from './servers';

export interface ServerState {
  name: string;
  interfaceName: string;
  /** `invalid` is switched on but cannot run, as when its interface is gone. */
  state: 'running' | 'disabled' | 'invalid';
}

export const serverStates = defineMenu(
  servers.path,
  type({ 'name?': 'string', 'interface?': 'string', 'disabled?': 'string', 'invalid?': 'string' }),
  (row): ServerState => ({
    name: row.name ?? '',
    interfaceName: row.interface ?? '',
    state: readFlag(row.disabled) ? 'disabled' : readFlag(row.invalid) ? 'invalid' : 'running',
  }),
);

/** The interfaces that customers are on. */
export async function runningInterfaces(run: Run): Promise<string[]> {
  const all = (await ifAvailable(serverStates.list(run))) ?? [];
  return all.filter(({ state }) => state === 'running').map(({ interfaceName }) => interfaceName);
}
