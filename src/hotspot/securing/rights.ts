import type { Run } from '@/routeros/command';
import { APP_NAME, appPolicies, readGroupOf, readPolicies } from '@/routeros/menus/access';

/** Only such an account may change accounts. One that the router does not list is left for the router to judge. */
export async function isAdministrator(run: Run, username: string): Promise<boolean> {
  const policies = await readPolicies(run, username);
  return !policies || ['write', 'policy'].every((policy) => policies.includes(policy));
}

/**
 * Gives an account's group those of the rights that the app needs from day to day, if the group was made for
 * the app. Any other group may have members who are not meant to gain them. Resolves with whether it changed.
 */
export async function grantRights(
  administrator: Run,
  username: string,
  rights: readonly string[],
): Promise<boolean> {
  const group = await readGroupOf(administrator, username);
  if (!group?.name.startsWith(APP_NAME)) return false;
  const gained = appPolicies('').filter((each) => rights.includes(each) && !group.policies.includes(each));
  if (gained.length === 0) return false;
  const policy = [...group.policies, ...gained].join(',');
  await administrator({ menu: '/user/group', verb: 'set', ids: [group.id], args: { policy } });
  return true;
}
