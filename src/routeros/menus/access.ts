import type { Run } from '../command';
import { RouterError } from '../failure';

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
  const options = { priority: 'poll' } as const;
  const [user] = await run({ menu: '/user', verb: 'print', where: { name }, fields: ['group'] }, options);
  if (!user?.group) return undefined;
  const where = { name: user.group };
  const [group] = await run({ menu: '/user/group', verb: 'print', where, fields: ['policy'] }, options);
  return group?.policy?.split(',');
}
