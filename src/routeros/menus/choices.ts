import { type } from 'arktype';
import type { Run } from '../command';
import { defineMenu, ifAvailable } from './menu';
import { servers } from './servers';

const named = type({ 'name?': 'string' });
const PATHS = { server: servers.path, addressPool: '/ip/pool', parentQueue: '/queue/simple' };

export type Choice = keyof typeof PATHS;

/** The names that a field of a user or a profile can take. Empty where the router will not list them. */
export async function readChoices(run: Run, choice: Choice): Promise<string[]> {
  const menu = defineMenu(PATHS[choice], named, ({ name = '' }) => name, Boolean);
  // The hotspot makes a passing queue for each customer who is online.
  const lasting = choice === 'parentQueue' ? { dynamic: 'false' } : undefined;
  return (await ifAvailable(menu.list(run, lasting))) ?? [];
}
