import { certificate } from '@simulator/listeners';
import {
  fill,
  launchApp,
  press,
  saveRouterFor,
  screen,
  see,
  seeNo,
  simulate,
  storedData,
  toggle,
} from '@test/support/app';
import { phoneNetwork } from '@test/support/phone-network';
import { routers } from '@/storage/tables/routers';

const STANDARD = { http: 80, https: 443, api: 8728, apiTls: 8729 };
const CLEAR_QUESTION = 'Connect without encryption?';

afterEach(() => phoneNetwork.reset());

const loginWasSent = ({ traffic }) => /Authorization|\/login/.test(String(Buffer.concat(traffic.received)));
const storedRouters = async () => (await storedData()).list(routers);
const findCard = (name = 'router.test') => screen.findByRole('button', { name: new RegExp(`^${name}`) });

function serve(host, simulator, open) {
  phoneNetwork.hosts.set(
    host,
    Object.fromEntries(open.map((name) => [STANDARD[name], simulator.ports[name]])),
  );
}

/** Types an address and a login, and nothing else. */
async function typeLogin(open, options = {}, fields = {}) {
  const simulator = await simulate({ tls: true, ...options });
  serve('router.test', simulator, open);
  await launchApp('/routers/new');
  const { username, password } = simulator.login;
  await fill({ Host: 'router.test', Username: username, Password: password, ...fields });
  return simulator;
}

test('a new router is saved after one question, and gets no login before the answer', async () => {
  const accounts = [{ name: 'admin', password: '' }];
  const simulator = await typeLogin(Object.keys(STANDARD), { tls: 'none', accounts });
  expect(phoneNetwork.dialled).toEqual([]);
  await press('Save');
  await see(CLEAR_QUESTION);
  await press('Cancel');
  expect([await storedRouters(), loginWasSent(simulator)]).toEqual([[], false]);
  expect(screen.getByRole('switch', { name: 'HTTPS' })).toBeChecked();

  await press('Save');
  await press('Connect');
  await findCard();
  expect(await storedRouters()).toMatchObject([{ name: 'router.test', protocol: 'api', port: 8728 }]);
  await press(/^router\.test/);
  await see(/^RouterOS/);
  expect(phoneNetwork.dialled.filter((address) => !address.startsWith('router.test:'))).toEqual([]);
});

test('a test asks about the key first, tries a wrong password once, and Save asks no more', async () => {
  const simulator = await typeLogin(['http', 'api', 'apiTls'], {}, { Password: 'wrong' });
  await press('Test connection');
  await see('Is this your router?');
  expect(loginWasSent(simulator)).toBe(false);
  await press('Trust');
  await see('Wrong username or password');
  expect(simulator.router.journal.logins).toEqual([{ user: 'admin', via: 'api', ok: false }]);

  await fill({ Password: simulator.login.password });
  await press('Save');
  await see('1 user');
  expect(await storedRouters()).toMatchObject([{ port: 8729, pinnedKey: expect.any(String) }]);
});

test('a certificate that the phone trusts is neither asked about nor pinned', async () => {
  phoneNetwork.authorities = [(await certificate('self-signed')).pem];
  const simulator = await simulate({ tls: true });
  await launchApp('/routers/new');
  await fill({ Host: `127.0.0.1:${simulator.ports.https}`, Username: 'admin' });
  await press('Save');
  await findCard('127');
  const [{ useHttps, pinnedKey }] = await storedRouters();
  expect([useHttps, pinnedKey]).toEqual([true, undefined]);
});

test('a port in the address is the only one tried', async () => {
  await typeLogin(Object.keys(STANDARD), {}, { Host: 'router.test:8728' });
  await press('Test connection');
  await press('Connect');
  await see('Connected');
  expect(new Set(phoneNetwork.dialled)).toEqual(new Set(['router.test:8728']));
});

test('a switch that was set is obeyed, though something safer is on offer', async () => {
  await typeLogin(Object.keys(STANDARD));
  await toggle('HTTPS');
  await press('Test connection');
  await see('Connected');
  expect(new Set(phoneNetwork.dialled)).toEqual(new Set(['router.test:80']));
});

test('leave to use clear text does not pass to another host', async () => {
  await typeLogin(['api']);
  await press('Test connection');
  await press('Connect');
  await see('Connected');
  const other = await simulate();
  serve('other.test', other, ['api']);
  await fill({ Host: 'other.test' });
  await press('Test connection');
  await see(CLEAR_QUESTION);
  await press('Cancel');
  expect(loginWasSent(other)).toBe(false);

  await fill({ Host: 'silent.test' });
  await press('Save');
  await findCard('silent');
  expect(await storedRouters()).toMatchObject([{ useHttps: true, port: 443 }]);
});

test('a router that was saved out of reach is looked for when it is edited', async () => {
  const simulator = await typeLogin([]);
  await press('Save');
  await press('More actions for router.test');
  serve('router.test', simulator, ['api']);
  await press('Edit');
  await press('Test connection');
  await press('Connect');
  expect(await see('Connected')).toBeOnTheScreen();
});

test('an address for when away is tested, saved, and used once the usual one is gone', async () => {
  const simulator = await simulate({ tls: true });
  const routerId = await saveRouterFor(simulator, { via: 'apiTls', host: 'router.test', port: 8729 });
  serve('router.test', simulator, ['apiTls']);
  serve('vpn.test', simulator, ['apiTls']);
  serve('stranger.test', await simulate({ tls: 'changed-key' }), ['apiTls']);
  await launchApp(`/routers/${routerId}`);
  for (const [address, verdict] of [
    ['my vpn', /Enter an IP address/],
    ['vpn.test:1', /does not answer from here/],
    ['stranger.test', /shows another certificate/],
    ['vpn.test', /leads to this router/],
  ]) {
    await fill({ 'Address when away': address });
    await press('Test connection');
    await see(verdict);
  }
  phoneNetwork.hosts.delete('router.test');
  await press('Save');
  await see('1 user');
  expect(await storedRouters()).toMatchObject([{ away: { host: 'vpn.test', port: 8729 } }]);
});

test('a password mended from the Dashboard leads back to the Dashboard', async () => {
  const simulator = await simulate();
  await saveRouterFor(simulator, { password: 'wrong' });
  await launchApp();
  await press(/^Cafe/);
  await press('Edit router');
  await fill({ Password: simulator.login.password });
  await press('Save');
  await seeNo('Edit router');
  await see(/^RouterOS/);
  expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected();
});
