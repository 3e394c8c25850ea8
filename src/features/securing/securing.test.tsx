import { secureStore } from '@test/device/expo-secure-store';
import {
  fill,
  launchApp,
  navigate,
  openRouter,
  openTab,
  press,
  saveRouterFor,
  screen,
  see,
  seeNo,
  simulate,
  storedData,
  waitFor,
} from '@test/support/app';
import { phoneNetwork } from '@test/support/phone-network';
import { routers } from '@/storage/tables/routers';

const TITLE = 'Secure this connection';
const PASSWORD = "Administrator's password";
const CLEAR_WARNING = /is not encrypted/;
const accounts = [
  { name: 'staff', password: 'staff-pw', policies: ['read', 'write', 'api'] },
  { name: 'admin', password: 'boss-Pw-5521' },
];

afterEach(() => phoneNetwork.reset());

const saved = async () => (await storedData()).list(routers)[0];

async function secure() {
  await press('Secure');
  await seeNo(CLEAR_WARNING);
  await see(/^RouterOS/);
}

test('a new router is secured in two taps, and that can be undone', async () => {
  const factory = { tls: 'factory', via: 'api', accounts: [{ name: 'admin', password: '' }] };
  const { router } = await openRouter('dashboard', factory);
  await press(TITLE);
  await see('admin has no password');
  expect(router.journal.writes).toEqual([]);
  await secure();
  expect(await saved()).toMatchObject({ useHttps: true, username: router.rows('/user')[1].name });

  await openTab('More');
  await press(new RegExp(`^${TITLE}`));
  await see(/this device has an account of its own/);
  await press('Undo');
  await press('Undo');
  await see(CLEAR_WARNING);
  await waitFor(async () => expect((await saved()).securing).toBeUndefined());
  expect([router.rows('/user').length, router.rows('/certificate')]).toEqual([1, []]);
});

test("a lesser account is asked for an administrator's login, which is stored nowhere", async () => {
  await openRouter('dashboard', { tls: 'factory', via: 'api', accounts });
  await press(TITLE);
  await press('Secure');
  await see('Wrong username or password');
  await fill({ "Administrator's username": 'staff', [PASSWORD]: 'staff-pw' });
  await press('Secure');
  await see(/staff is not an administrator/);
  await fill({ "Administrator's username": 'admin', [PASSWORD]: 'boss-Pw-5521' });
  await secure();
  expect(JSON.stringify([...secureStore.items, await saved()])).not.toMatch(/boss-Pw|staff-pw/);

  await screen.unmount();
  secureStore.items.clear();
  await launchApp(`/router/${(await saved()).id}/dashboard`);
  await fill({ [PASSWORD]: 'boss-Pw-5521' });
  await press('Connect');
  await see(/^RouterOS/);
  expect(JSON.stringify([...secureStore.items])).not.toContain('boss-Pw');
});

test('behind a tunnel no other port is dialled until it is typed', async () => {
  const simulator = await simulate({ tls: 'factory' });
  phoneNetwork.hosts.set('tunnel.test', { 2001: simulator.ports.api, 2002: simulator.ports.apiTls });
  const routerId = await saveRouterFor(simulator, { via: 'api', host: 'tunnel.test', port: 2001 });
  await launchApp(`/router/${routerId}/dashboard`);
  await press(TITLE);
  await press('Secure');
  await see(/Encrypted port: .*65,?535/);
  await fill({ 'Encrypted port': 2003 });
  await press('Secure');
  await see(/port 2003 does not answer/);
  await fill({ 'Encrypted port': 2002 });
  await secure();
  expect([...new Set(phoneNetwork.dialled)]).toEqual([2001, 2003, 2002].map((port) => `tunnel.test:${port}`));
});

test("a secured router can move to another address, where only its own key gets the app's password", async () => {
  const { simulator, routerId } = await openRouter('dashboard', { tls: 'factory', via: 'api' });
  await press(TITLE);
  await secure();
  const before = await saved();
  const stranger = await simulate({ tls: true });
  phoneNetwork.hosts.set('moved.test', { 8729: simulator.ports.apiTls, 9000: stranger.ports.apiTls });
  await navigate(`/routers/${routerId}`);
  await fill({ Host: 'moved.test:9000' });
  await press('Test connection');
  await see("The router's certificate has changed");
  expect(stranger.router.journal.logins).toEqual([]);
  await fill({ Port: 8729 });
  await press('Save');
  await see(/^RouterOS/);
  expect(await saved()).toMatchObject({
    ...before,
    host: 'moved.test',
    port: 8729,
    lastSeenAt: expect.any(Number),
  });
});
