import { SCRIPTS, USERS } from '@simulator/core/paths';
import { addMikhmonPlan, connectedSite } from '@test/support/plans';
import { profiles } from '@/routeros/menus/profiles';
import { userDetails } from '@/routeros/menus/users';
import { soldLimits } from '../stock/sold-limits';
import { offersOf } from './offers';
import { readQuickPrints } from './quick-print';
import { sellVoucher } from './sell';

async function siteWith(
  packages,
  { header = ',ntfc,4000,1d,5000,,Disable,', server = 'all', ...options } = {},
) {
  const { router, target } = await connectedSite(options);
  addMikhmonPlan(router, 'Day', header);
  for (const [label, rest] of Object.entries(packages)) {
    const source = `#${label}#${server}#vc#6#D#mix#${rest}`;
    router.add(SCRIPTS, { name: `Quick_Print_${label}`, comment: 'QuickPrintMikhmon', source });
  }
  return {
    router,
    target,
    offers: offersOf(await profiles.list(target.run), await readQuickPrints(target.run), soldLimits),
  };
}

test.each(['7.24', '6.49'])(
  "on %s each package is sold with its limits, at its profile's price",
  async (version) => {
    const { router, target, offers } = await siteWith(
      { Short: 'Day#3H#1073741824#a#b#7d#1_2#Enable', Long: 'Day#0###1d#4000_5000#Disable' },
      { version },
    );
    const terms = { price: 4_000_000, sellingPrice: 5_000_000, validity: 86_400 };
    expect(offers).toMatchObject([
      { label: 'Short', terms: { ...terms, timeLimit: 10_800, dataLimit: 2 ** 30 } },
      { label: 'Long', terms: { ...terms, timeLimit: 0, dataLimit: 0 } },
    ]);
    expect(router.journal.writes).toEqual([]);
    await sellVoucher(target, offers[0]);
    expect(router.rows(USERS, { profile: 'Day' })).toMatchObject([
      { 'limit-uptime': '3h', 'limit-bytes-total': '1073741824' },
    ]);
  },
);

test.each([
  ['its profile is gone', 'Week#3h#0#', {}],
  ['its time cannot be read', 'Day#soon#0#', {}],
  ['its data cannot be read', 'Day#3h#1GB#', {}],
  ['it is cut short', 'Day#3h', {}],
  ['the plan has limits of its own', 'Day#3h#0#', { header: ',ntfc,4000,1d,5000,,Disable,time=60,' }],
  ['the router has no scripts menu', 'Day#3h#0#', { bare: true }],
])('a package is not offered when %s', async (_, rest, options) => {
  const { offers } = await siteWith({ Short: rest }, options);
  expect(offers.map(({ label }) => label)).toEqual(['Day']);
});

test('a package on a plain profile is sold with its limits, and the profile stays plain', async () => {
  const { router, target, offers } = await siteWith({ Guest: 'default#2h#0#' });
  expect(offers.map(({ label }) => label)).toEqual(['Day', 'Guest']);
  expect(await sellVoucher(target, offers[1])).toMatchObject({ kind: 'sold' });
  expect(router.rows(USERS, { 'limit-uptime': '2h' })).toMatchObject([{ profile: 'default' }]);
  expect(router.journal.writes.map(({ menu }) => menu)).toEqual([USERS]);
});

test.each([
  ['hotspot1', 'hotspot1'],
  ['all', ''],
  ['', ''],
])("a package's server “%s” goes to its voucher", async (server, expected) => {
  const { target, offers } = await siteWith({ Short: 'Day#3h#0#' }, { server });
  await sellVoucher(target, offers[0]);
  expect(await userDetails.list(target.run, { profile: 'Day' })).toMatchObject([{ server: expected }]);
});

test('a package whose server is gone makes no voucher', async () => {
  const { router, target, offers } = await siteWith({ Short: 'Day#3h#0#' }, { server: 'gone' });
  expect(await sellVoucher(target, offers[0])).toMatchObject({
    kind: 'cut-off',
    stoppedBy: { message: expect.stringContaining('server') },
  });
  expect(router.rows(USERS, { profile: 'Day' })).toEqual([]);
});
