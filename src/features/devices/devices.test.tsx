import { BINDINGS } from '@simulator/core/paths';
import { fill, openRouter, press, screen, see, seeNo, waitFor } from '@test/support/app';

const TILL = '02:00:5E:0A:00:01';

/** Taps a row, chooses an action and confirms it. */
async function actOn(row, action) {
  await press(row);
  await press(action);
  await see(/Cafe.*\./);
  await press(action);
}

test.each(['http', 'api'])('over %s a waiting device is bypassed, blocked and set free', async (via) => {
  const prepare = ({ router }) => router.customers.connect({ mac: TILL, hostName: 'Till' });
  const { router } = await openRouter('devices', { via, prepare });
  await see('At login page');
  await actOn(/^Till/, 'Bypass');
  await screen.findByRole('button', { name: /^Till.*Bypassed/ });
  await press('Bindings');
  await actOn(/^Till.*Bypassed/, 'Block');
  await screen.findByRole('button', { name: /^Till.*Blocked/ });
  expect(router.rows(BINDINGS)).toMatchObject([{ 'mac-address': TILL, type: 'blocked', comment: 'Till' }]);
  await actOn(/^Till/, 'Remove binding');
  await see('No bindings');
});

test('a typed binding is checked, survives a refusal and is saved', async () => {
  const { router, simulator } = await openRouter('devices');
  await press('Bindings');
  await press('Add');
  await fill({ 'MAC or IP address': '02-00-5e' });
  await press('Save');
  await see(/^Write it like 02:00/);
  await fill({ 'MAC or IP address': '02-00-5e-0a-00-01', Comment: 'Camera' });
  simulator.faults.add({ kind: 'refused', message: 'failure: disk full', match: { verb: 'add' } });
  await press('Save');
  await see('failure: disk full');
  await press('Save');
  await see('Camera');
  expect(router.rows(BINDINGS)).toMatchObject([{ 'mac-address': TILL, type: 'bypassed' }]);
});

test('a pasted link opens its site in the walled garden, until the rule is removed', async () => {
  const { router } = await openRouter('devices');
  await press('Walled garden');
  await press('Add');
  await fill({ 'Site or IP address': 'https://Pay.example.com/checkout' });
  await press('Close');
  await press('Cancel');
  await press('All traffic');
  await press('Save');
  await see('pay.example.com');
  expect(router.rows('/ip/hotspot/walled-garden/ip')).toMatchObject([{ 'dst-host': 'pay.example.com' }]);
  await actOn(/^pay\.example\.com/, 'Remove rule');
  await see('The walled garden is empty');
});

test('a cookie is removed, and leases are searched by MAC address', async () => {
  const prepare = ({ router }) => router.customers.connect({ mac: TILL, hostName: 'Till' });
  const { router } = await openRouter('devices', { prepare });
  await press('Cookies');
  await actOn(/^B482913/, 'Remove cookie');
  await waitFor(() => expect(router.rows('/ip/hotspot/cookie')).toEqual([]));
  await press('DHCP leases');
  await see('In use');
  await fill({ Search: '5e-0a' });
  await seeNo('Galaxy-A14');
  await see('Till');
});
