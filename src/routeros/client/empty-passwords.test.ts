import { USERS } from '@simulator/core/paths';
import { connectedSite } from '@test/support/plans';
import { userDetails } from '../menus/users';

const NOT_SENSITIVE = ['read', 'write', 'api', 'rest-api'];

test.each([
  ['empty over REST', {}, ''],
  ['empty over the binary API', { version: '6.49' }, ''],
  ['unknown to an account that may not read it', { policies: NOT_SENSITIVE }, undefined],
  ['unknown where the policies cannot be read', { bare: true }, undefined],
])('a password that the router leaves out is %s', async (_, options, password) => {
  const { router, target } = await connectedSite({ quirks: { passwordMask: 'absent' }, ...options });
  const id = router.add(USERS, { name: 'lobby' });
  expect(await userDetails.get(target.run, id)).toMatchObject({ name: 'lobby', password });
});

test('the policies are not asked for when every customer has a password', async () => {
  const { router, target } = await connectedSite({ site: 'small' });
  await userDetails.list(target.run);
  expect(router.journal.requests.map(({ menu }) => menu)).toEqual([USERS]);
});
