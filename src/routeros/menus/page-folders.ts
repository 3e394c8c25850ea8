import { type } from 'arktype';
import type { Run } from '../command';
import { defineMenu } from './menu';
import { serverProfiles, servers } from './servers';

/** Where each server profile takes its pages from. The override wins while its folder exists. */
export const pageFolders = defineMenu(
  serverProfiles.path,
  type({
    '.id': 'string',
    'name?': 'string',
    'html-directory?': 'string',
    'html-directory-override?': 'string',
    'login-by?': 'string',
  }),
  (row) => ({
    id: row['.id'],
    name: row.name ?? '',
    folder: row['html-directory'] ?? '',
    override: row['html-directory-override'] ?? '',
    loginBy: row['login-by'] ?? '',
  }),
);

export const pageServers = defineMenu(
  servers.path,
  type({ '.id': 'string', 'name?': 'string', 'interface?': 'string', 'profile?': 'string' }),
  (row) => ({
    id: row['.id'],
    name: row.name ?? '',
    interfaceName: row.interface ?? '',
    profile: row.profile ?? '',
  }),
);

/** Overwrites the folder of this server's profile with MikroTik's pages, and makes it if need be. */
export async function resetPages(run: Run, serverId: string): Promise<void> {
  await run({ menu: servers.path, verb: 'reset-html', args: { numbers: serverId } });
}
