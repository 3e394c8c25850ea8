import type { Row, Run } from '../command';
import { RouterError } from '../failure';
import { versionAtLeast } from '../values/scalars';

/** What the app's accounts, groups and certificate are called on a router, or start with. */
export const APP_NAME = 'hotspot-monitor';

/** The least that the app needs: `ftp` is for the login page's files, and `test` for pings. RouterOS 6 knows no `rest-api`. */
export function appPolicies(version: string, overRest = false): string[] {
  const rest = overRest || versionAtLeast(version, 7, 1) ? ['rest-api'] : [];
  return ['read', 'write', 'sensitive', 'reboot', 'ftp', 'test', 'api', ...rest];
}

export interface Access {
  canWrite: boolean;
  /** Without the `sensitive` policy, voucher passwords arrive masked. */
  canReadPasswords: boolean;
}

/** Reads the account's group. Where that cannot be read the account is assumed able, and the router decides. */
export async function readAccess(run: Run, username: string): Promise<Access> {
  const policies = await readPolicies(run, username).catch((error: unknown) => {
    if (error instanceof RouterError) return undefined;
    throw error;
  });
  return {
    canWrite: policies?.includes('write') ?? true,
    canReadPasswords: policies?.includes('sensitive') ?? true,
  };
}

export async function readPolicies(run: Run, name: string): Promise<string[] | undefined> {
  return (await readGroupOf(run, name))?.policies;
}

export interface Group {
  id: string;
  name: string;
  /** Those that it grants. */
  policies: string[];
}

export async function readGroupOf(run: Run, username: string): Promise<Group | undefined> {
  const read = async (menu: string, name: string, fields: string[]): Promise<Row | undefined> =>
    (await run({ menu, verb: 'print', where: { name }, fields }, { priority: 'poll' }))[0];
  const name = (await read('/user', username, ['group']))?.group;
  if (!name) return undefined;
  const { '.id': id = '', policy } = (await read('/user/group', name, ['.id', 'policy'])) ?? {};
  if (policy === undefined) return undefined;
  return { id, name, policies: policy.split(',').filter((each) => !each.startsWith('!')) };
}
