import { clipboard } from '@test/device/expo-clipboard';
import {
  fill,
  launchApp,
  navigate,
  openRouter,
  press,
  saveRouterFor,
  screen,
  see,
  seeNo,
  simulate,
  waitFor,
} from '@test/support/app';
import { FILTER, NTP, SPOIL } from '@test/support/setup-faults';

const spoilt = (...troubles) => ({
  prepare: ({ router }) => troubles.forEach((each) => SPOIL[each](router)),
});
const asked = (router, menu) => router.journal.requests.filter((request) => request.menu === menu);

test('the connection test names a blocked hotspot, and gives its command', async () => {
  await launchApp(`/routers/${await saveRouterFor(await simulate({ deviceMode: 'home' }))}`);
  await press('Test connection');
  await see('The router blocks its hotspot');
  await press('How to fix it');
  await press('Copy commands');
  await waitFor(() => expect(clipboard.text).toBe('/system device-mode update hotspot=yes scheduler=yes'));
});

test('the Dashboard names a missing package', async () => {
  await openRouter('dashboard', { hotspotPackage: false, via: 'api' });
  expect(await see('The hotspot is not installed')).toBeOnTheScreen();
});

test('the Dashboard leads to each fix, and a fix can be undone after a restart', async () => {
  const { router, routerId } = await openRouter('dashboard', spoilt('server-off', 'fasttrack'));
  await see('The hotspot is switched off');
  await press('Fix');
  await see('hotspot1');
  await press('Start the hotspot');
  await see('Speed limits do not work');
  await press('Fix');
  await press('Show router commands');
  await see(/^\/ip firewall filter set .*defconf: fasttrack.* disabled=yes$/);
  await press('Enforce speeds');
  await seeNo('Speed limits do not work');
  expect(router.rows(FILTER, { disabled: 'true' })).toHaveLength(1);

  await screen.unmount();
  await launchApp(`/router/${routerId}/setup`);
  await see('Speed limits apply');
  await press('Undo');
  await see(/^Switch off your hotspot server/);
  await press('Undo');
  await see('The hotspot is switched off');
});

test('a sale asks first while no hotspot runs', async () => {
  const { router } = await openRouter('sell', { site: 'demo', ...spoilt('server-off') });
  await see('The hotspot is switched off');
  await press(/^Sell 1-Day/);
  await screen.findByRole('button', { name: 'Sell anyway' });
  await press('Cancel');
  expect(router.journal.writes.filter(({ via }) => via !== 'script')).toEqual([]);
});

test('a sound router is checked once, after the first values, and a sale does not ask again', async () => {
  const { router } = await openRouter('dashboard', { site: 'demo' });
  await waitFor(() => expect(asked(router, FILTER)).toHaveLength(1));
  const menus = router.journal.requests.map(({ menu }) => menu);
  expect(menus.indexOf('/ip/hotspot')).toBeGreaterThan(menus.indexOf('/ip/hotspot/active'));
  await press('Sell');
  await screen.findByRole('button', { name: /^Sell 1-Day/ });
  await press(/^Sell 1-Day/);
  await screen.findByRole('button', { name: 'Print' });
  const states = asked(router, '/ip/hotspot').filter(({ proplist }) => proplist.includes('invalid'));
  expect(states).toHaveLength(1);
});

test('saving a plan on a router with no time service offers one, in one tap', async () => {
  const { router, routerId } = await openRouter('profiles', spoilt('no-time'));
  await navigate(`/router/${routerId}/profile/new`);
  await fill({ Name: 'Day', Validity: '1d', 'Selling price': '5000' });
  await press('Save');
  await see("Nothing sets the router's clock");
  await press('Turn time on');
  await seeNo("Nothing sets the router's clock");
  expect(router.rows(NTP)).toMatchObject([{ enabled: 'true', status: 'synchronized' }]);
  expect(router.find('/ip/hotspot/user/profile', 'Day')).toBeDefined();
});

test('a minimal server is not said to have passed checks that it cannot answer', async () => {
  await openRouter('setup', { bare: true });
  await see('No problem found');
  expect(screen.queryByText('Speed limits apply')).toBeNull();
});
