import fc from 'fast-check';
import { HOSTILE_TEXTS } from '@test/support/hostile-text';
import { readAllUsers } from '@/hotspot/users/read-users';
import { bindings, cookies, hosts, leases } from '@/routeros/menus/devices';
import { interfaces } from '@/routeros/menus/interfaces';
import { log } from '@/routeros/menus/log';
import { profiles } from '@/routeros/menus/profiles';
import { listSalesRecords } from '@/routeros/menus/sales-records';
import { scheduler } from '@/routeros/menus/scheduler';
import { serverProfiles, servers } from '@/routeros/menus/servers';
import { sessions } from '@/routeros/menus/sessions';
import { storedScripts } from '@/routeros/menus/stored-scripts';
import { userDetails, userNames, users } from '@/routeros/menus/users';
import { walledGarden } from '@/routeros/menus/walled-garden';

const MENUS = {
  bindings,
  cookies,
  hosts,
  leases,
  interfaces,
  log,
  profiles,
  scheduler,
  serverProfiles,
  servers,
  sessions,
  storedScripts,
  userDetails,
  userNames,
  users,
  ...walledGarden,
};
const LISTS = [
  ...Object.entries(MENUS).map(([name, { list }]) => [name, list]),
  ['sales', listSalesRecords],
  ['all users', readAllUsers],
];

const GOOD = [
  { '.id': '*1', name: 'first' },
  { '.id': '*3', name: 'last' },
];
const oddValue = fc.option(
  fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('', '-1', 'none', '9'.repeat(400), ...HOSTILE_TEXTS),
  ),
  { nil: undefined, freq: 3 },
);

/** Puts a row between the good ones, with the given values in whichever fields were asked for. */
const serving =
  (values) =>
  async ({ fields }) => {
    const odd = fields
      .map((field, index) => [field, values[index]])
      .filter(([, value]) => value !== undefined);
    return [GOOD[0], Object.fromEntries(odd), GOOD[1]];
  };

test.each(LISTS)('in %s, an odd row hides no other', async (_, list) => {
  const good = await list(async () => GOOD);
  expect(good).toHaveLength(2);
  await fc.assert(
    fc.asyncProperty(fc.array(oddValue, { minLength: 14, maxLength: 14 }), async (values) => {
      const items = await list(serving(values));
      expect([items[0], items.at(-1)]).toMatchObject(good);
      expect(
        items.flatMap(Object.values).filter((value) => Number.isNaN(value) || value === Infinity),
      ).toEqual([]);
    }),
    { seed: 7, numRuns: 60 },
  );
});

test('a reply with no row of the menu is a failure, not an empty list', async () => {
  await expect(users.list(async () => [{ uptime: '5s' }])).rejects.toMatchObject({
    failure: { kind: 'bad-reply' },
  });
});
