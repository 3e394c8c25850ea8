import type { Row, Run } from '../command';
import { readPolicies } from '../menus/access';
import { ifAvailable } from '../menus/menu';
import { isCustomer, users } from '../menus/users';

const lacksPassword = ({ name = '', password }: Row): boolean =>
  password === undefined && isCustomer({ name });

/**
 * A router leaves out an empty password, and may also leave out one that the account is not allowed to read.
 * Only the account's policies tell the two apart.
 */
export function withEmptyPasswords(run: Run, username: string): Run {
  return async (command, options) => {
    const rows = await run(command, options);
    const asked = command.fields?.includes('password') && command.menu === users.path;
    if (!asked || !rows.some(lacksPassword)) return rows;
    const policies = await ifAvailable(readPolicies(run, username));
    return policies?.includes('sensitive') ? rows.map((row) => ({ password: '', ...row })) : rows;
  };
}
