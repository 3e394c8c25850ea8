import { Platform } from 'react-native';
import { certificate } from '@simulator/listeners';
import { clipboard } from '@test/device/expo-clipboard';
import {
  fill,
  launchApp,
  press,
  saveRouterFor,
  screen,
  see,
  seeNo,
  simulate,
  toggle,
} from '@test/support/app';
import { setAppState } from '@test/support/app-state';
import { phoneNetwork } from '@test/support/phone-network';
import { rawServer } from '@test/support/scripted-servers';
import { TIMING } from '@/routeros/wire/deadline';

const STANDARD = { http: 80, https: 443, api: 8728, apiTls: 8729 };

/** Fills in the Router form for `router.test`, whose `open` services are on their standard ports. */
async function fillForm({ open = Object.keys(STANDARD), switches = [], fields = {}, ...options } = {}) {
  const simulator = await simulate({ tls: true, ...options });
  phoneNetwork.hosts.set(
    'router.test',
    Object.fromEntries(open.map((name) => [STANDARD[name], simulator.ports[name]])),
  );
  await launchApp('/routers/new');
  for (const name of switches) await toggle(name);
  const { username, password } = simulator.login;
  await fill({ Name: 'Cafe', Host: 'router.test', Username: username, Password: password, ...fields });
  return simulator;
}

async function testConnection(options?) {
  const simulator = await fillForm(options);
  await press('Test connection');
  return simulator;
}

const PLAIN = { switches: ['HTTPS'] };
const ON_443 = { fields: { Port: 443 } };
const SELF_SIGNED = { switches: ['Accept self-signed certificate'] };
const loginWasSent = ({ traffic }) => /Authorization|\/login/.test(String(Buffer.concat(traffic.received)));
const seeFingerprint = async (kind) => see((await certificate(kind)).fingerprint.match(/.{4}/g).join(' '));

test.each([
  ['The name ruoter.test was not found', { fields: { Host: 'ruoter.test' } }],
  ['Cannot reach 192.0.2.1', { fields: { Host: '192.0.2.1' } }],
  ['Cannot connect: port 443 is closed', { open: [] }],
  ['Port 80 does not use encryption', { fields: { Port: 80 } }],
  ['Port 443 expects encryption', { ...PLAIN, fields: { Port: 443 } }],
  ['Another service answers on port 80', { switches: ['Binary API', 'HTTPS'], fields: { Port: 80 } }],
  ['The router has no certificate', { tls: 'none', ...ON_443 }],
  ["The router's certificate is not trusted", ON_443],
  ["The hotspot's login page answered", { ...PLAIN, front: 'login-302' }],
  ['This router offers no REST here', { ...PLAIN, version: '7.8' }],
  ['REST is switched off on the router', { ...PLAIN, front: 'rest-off' }],
  ["This device's address may not be allowed", { ...PLAIN, front: 'address-refused' }],
  ['Wrong username or password', { ...PLAIN, fields: { Password: 'wrong' } }],
  ['This account lacks a policy', { ...PLAIN, policies: ['read', 'write', 'rest-api'] }],
  ['This account is read-only', { ...PLAIN, policies: ['read', 'api', 'rest-api', 'sensitive'] }],
  ['This account cannot see passwords', { ...PLAIN, policies: ['read', 'write', 'api', 'rest-api'] }],
])('says: %s', async (message, options) => {
  await testConnection(options);
  expect(await see(message)).toBeOnTheScreen();
});

describe('a router that cannot be reached', () => {
  /** Only the first test fails, as on iOS before the local network is allowed. */
  async function testWhileRefused() {
    const simulator = await testConnection({ ...PLAIN, fields: { Host: '192.0.2.1' } });
    await see('Cannot reach 192.0.2.1');
    phoneNetwork.hosts.set('192.0.2.1', { 80: simulator.ports.http });
  }

  test('is tried again once iOS’s question about the local network is answered', async () => {
    await testWhileRefused();
    await see(/Privacy & Security, then Local Network/);
    for (const state of ['inactive', 'active']) await setAppState(state);
    expect(await see('Connected')).toBeOnTheScreen();
  });

  test('is sent no login on a return from another app', async () => {
    await testWhileRefused();
    const dialled = phoneNetwork.dialled.length;
    for (const state of ['inactive', 'background', 'active', 'inactive', 'active']) await setAppState(state);
    expect(screen.getByText('Cannot reach 192.0.2.1')).toBeOnTheScreen();
    expect(phoneNetwork.dialled).toHaveLength(dialled);
  });

  test('is blamed on mobile data too, on Android', async () => {
    await fillForm({ fields: { Host: '192.0.2.1' } });
    const system = jest.replaceProperty(Platform, 'OS', 'android');
    await press('Test connection');
    expect(await see(/turn off mobile data/).finally(() => system.restore())).toBeOnTheScreen();
  });
});

test('an EC certificate can be trusted on Android', async () => {
  phoneNetwork.platform = 'android';
  await testConnection({ tls: 'ec' });
  await press(/^Trust/);
  expect(await see('Connected')).toBeOnTheScreen();
});

test('says that the reply could not be read', async () => {
  const { endpoint } = await rawServer((socket) => socket.end('HTTP/1.0 200 OK\r\n\r\n{}'));
  await testConnection({ ...PLAIN, fields: { Host: endpoint.host, Port: endpoint.port } });
  expect(await see('The reply could not be read')).toBeOnTheScreen();
});

test('says that a silent router did not answer', async () => {
  const { faults } = await fillForm(PLAIN);
  const hurried = jest.replaceProperty(TIMING, 'replyMs', 500);
  faults.linkDown('silent');
  await press('Test connection');
  hurried.restore();
  expect(await see('The router did not answer in time')).toBeOnTheScreen();
});

test('shows the board and version, until the form is edited', async () => {
  const { router } = await testConnection(PLAIN);
  const [resource] = router.execute({ menu: '/system/resource', verb: 'print' }).rows;
  expect(await see(`${resource['board-name']}, RouterOS ${resource.version}`)).toBeOnTheScreen();
  await fill({ Host: 'other.test' });
  await seeNo('Connected');
});

test('a self-signed certificate is shown first, and the login waits for Trust', async () => {
  const simulator = await testConnection(SELF_SIGNED);
  await seeFingerprint('self-signed');
  await press('Cancel');
  await see('The certificate needs your approval');
  expect(loginWasSent(simulator)).toBe(false);
  await press('Review certificate');
  await press('Trust');
  await see('Connected');
  expect(loginWasSent(simulator)).toBe(true);
});

test('a changed key is explained, and replaces the old one only after a review', async () => {
  const simulator = await simulate({ tls: true });
  const routerId = await saveRouterFor(simulator, { via: 'https' });
  await simulator.setCertificate('changed-key');
  await launchApp(`/routers/${routerId}`);
  await press('Test connection');
  await see("The router's certificate has changed");
  expect(screen.queryByRole('button', { name: 'Trust' })).toBeNull();
  await press('Review certificate');
  await seeFingerprint('changed-key');
  expect(loginWasSent(simulator)).toBe(false);
  await press('Trust');
  await see('Connected');
});

test('RouterOS 6 is reached with one tap, and gets no clear-text login before it', async () => {
  const simulator = await testConnection({ ...ON_443, version: '6.49', open: ['http', 'api'] });
  await see(/others on the network could then read your password/);
  expect(loginWasSent(simulator)).toBe(false);
  await press('Use the plain API on port 8728');
  await see(/RouterOS 6\.49/);
  expect(screen.getByLabelText('Port')).toHaveDisplayValue('8728');
  expect(screen.getByRole('switch', { name: 'Binary API' })).toBeChecked();
});

test('a switch to the encrypted API goes on to its certificate', async () => {
  await testConnection({ ...ON_443, open: ['api', 'apiTls'] });
  await press('Use the encrypted API on port 8729');
  await press('Trust');
  expect(await see('Connected')).toBeOnTheScreen();
});

test('a switch back to a port whose key is approved asks nothing', async () => {
  const simulator = await simulate({ tls: true });
  await launchApp(`/routers/${await saveRouterFor(simulator, { via: 'https' })}`);
  await toggle('HTTPS');
  await press('Test connection');
  await press(`Use HTTPS on port ${simulator.ports.https}`);
  expect(await see('Connected')).toBeOnTheScreen();
});

test('the commands for a certificate can be copied, and a refused copy says so', async () => {
  await testConnection({ ...ON_443, tls: 'none' });
  await press('Show router commands');
  clipboard.refuses = true;
  await press('Copy commands');
  await see(/Could not copy/);
  clipboard.refuses = false;
  await press('Copy commands');
  await see('Copied');
  expect(clipboard.text).toMatch(
    /^\/certificate add .*\n\/certificate sign .*\n\/ip service set www-ssl .*disabled=no$/,
  );
});

test("the commands for an account carry a new password that stays the same, never the operator's", async () => {
  await testConnection({ ...PLAIN, fields: { Password: 'typed-secret' } });
  await press('Show router commands');
  await press('Copy commands');
  expect(clipboard.text).toMatch(
    /policy=read,write,sensitive,reboot,ftp,test,api,rest-api\n.* password="?[0-9a-f]{20}"?$/,
  );
  await press('Close');
  await press('Show router commands');
  expect(await see(clipboard.text.split('\n')[1])).toBeOnTheScreen();
});
