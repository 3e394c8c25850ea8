import { fireEvent } from '@testing-library/react-native';
import { secureStore } from '@test/device/expo-secure-store';
import { sqlite } from '@test/device/expo-sqlite';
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
  waitFor,
  within,
} from '@test/support/app';
import { setAppState } from '@test/support/app-state';
import { phoneNetwork } from '@test/support/phone-network';
import { sampleRouter } from '@test/support/sample-records';
import { readPassword } from '@/storage/passwords';
import { saveRouter } from '@/storage/saved-routers';
import { put } from '@/storage/table';
import { routers } from '@/storage/tables/routers';
import { salesMarks } from '@/storage/tables/sales';

afterEach(() => phoneNetwork.reset());

const field = (label) => screen.getByLabelText(label);
const findCard = (name = 'Cafe') => screen.findByRole('button', { name: new RegExp(`^${name}`) });
const storedRouters = async () => (await storedData()).list(routers);
const saveSample = async (fields, password = 'secret') =>
  saveRouter(await storedData(), sampleRouter(fields), password);

async function savedAfterSave(name) {
  await press('Save');
  await findCard(name);
  const [router] = await storedRouters();
  return { ...router, password: await readPassword(router.passwordRef) };
}

async function fillFor({ host, ports, login }, via) {
  await launchApp('/routers/new');
  await fill({
    Name: 'Cafe',
    Host: host,
    Port: ports[via],
    Username: login.username,
    Password: login.password,
  });
}

describe('the Router list', () => {
  test('starts empty, with one Add button, the demo and a way to restore', async () => {
    await launchApp();
    await see('No routers yet');
    for (const name of ['Add', 'Try the demo router', 'Restore a backup', 'Settings']) {
      expect(screen.getByRole('button', { name })).toBeEnabled();
    }
    await press('Add');
    await see('New router');
  });

  test('shows each status, with figures only where it may log in, and opens a Dashboard', async () => {
    const simulator = await simulate({ tls: true });
    await saveRouterFor(simulator, { via: 'https', name: 'Secure' });
    await saveRouterFor(simulator, { via: 'https', name: 'Refused', password: 'wrong' });
    await saveRouterFor(simulator, { name: 'Plain' });
    await saveSample({ name: 'Gone', lastStatus: 'online', lastSeenAt: Date.UTC(2026, 5, 15) });
    await launchApp();

    const shows = async (name, text) =>
      waitFor(async () => expect(await findCard(name)).toHaveTextContent(text));
    await shows('Secure', /127\.0\.0\.1:\d+.*Online.*1 user.*CPU \d+%/);
    await shows('Refused', /Login refused/);
    await shows('Gone', /router\.test.*Offline.*Last seen Jun \d+, 2026/);
    await shows('Plain', /Online$/);
    await fireEvent.press(await findCard('Plain'));
    await screen.findByRole('tab', { name: 'Dashboard' });
  });

  test('probes only while it is in view, and again on Refresh', async () => {
    await saveSample();
    await launchApp('/settings');
    await see('Theme');
    expect(phoneNetwork.dialled).toEqual([]);

    await setAppState('background');
    await press('Back');
    expect(await findCard()).toHaveTextContent(/Unknown/);
    expect(phoneNetwork.dialled).toEqual([]);

    await setAppState('active');
    await see('Offline');
    phoneNetwork.hosts.set('router.test', { 80: (await simulate()).ports.http });
    await press('More actions');
    await press('Refresh');
    await see('Online');
  });

  test('with many routers, searches and picks out those that need attention', async () => {
    const simulator = await simulate();
    for (const number of [10, 2, 1, 3, 4]) await saveRouterFor(simulator, { name: `Shop ${number}` });
    await saveSample({ name: 'Roof' });
    await launchApp();
    const names = () => screen.queryAllByText(/^(Shop \d+|Roof)$/).map(({ children }) => children[0]);
    await waitFor(() => expect(names()).toEqual(['Roof', 'Shop 1', 'Shop 2', 'Shop 3', 'Shop 4', 'Shop 10']));

    await press('1 needs attention');
    await waitFor(() => expect(names()).toEqual(['Roof']));
    await fill({ Search: ' SHOP 1' });
    await press('Clear the filter');
    await fill({ Search: ' SHOP 1' });
    await waitFor(() => expect(names().sort()).toEqual(['Shop 1', 'Shop 10']));
  });

  test('deletes after a long press and a confirmation that warns of sales kept nowhere else', async () => {
    await saveSample({}, 'secret-cafe');
    await saveSample({ id: 'roof', name: 'Roof' });
    const mark = { revision: '1', kept: 1500, phoneOnly: 1200 };
    await (await storedData()).save([put(salesMarks, { routerId: 'cafe' }, mark)]);
    await launchApp();

    await fireEvent(await findCard(), 'longPress');
    await press('Delete');
    await see(/1,200 sales are kept only on this device/);
    await press('Cancel');
    expect(await storedRouters()).toHaveLength(2);

    await press('More actions for Cafe');
    await press('Delete');
    await see('Delete Cafe?');
    await press('Delete');
    await seeNo('Cafe');
    expect(await storedRouters()).toMatchObject([{ name: 'Roof' }]);
    await waitFor(() => expect(JSON.stringify([...secureStore.items])).not.toContain('secret-cafe'));
  });

  test('shows a failed delete, and keeps the router', async () => {
    await saveSample();
    await launchApp();
    await press('More actions for Cafe');
    await press('Delete');
    await see('Delete Cafe?');
    sqlite.failingWrites = true;
    await press('Delete');
    await see('Not saved');
    expect(await findCard()).toBeOnTheScreen();
  });
});

describe('the Router form', () => {
  test('lets the port follow the switches until one is typed, and warns of clear text', async () => {
    await launchApp('/routers/new');
    expect(await screen.findByLabelText('Port')).toHaveDisplayValue('443');
    for (const [name, port, warnings] of [
      ['HTTPS', '80', 1],
      ['Binary API', '8728', 1],
      ['HTTPS', '8729', 0],
    ]) {
      await toggle(name);
      expect(field('Port')).toHaveDisplayValue(port);
      expect(screen.queryAllByText('Not encrypted')).toHaveLength(warnings);
    }
    await fill({ Port: '8729' });
    await toggle('Binary API');
    expect(field('Port')).toHaveDisplayValue('8729');
  });

  test('splits a pasted link, and saves without a test or a password', async () => {
    await launchApp('/routers/new');
    await toggle('HTTPS');
    await fill({ Name: ' Cafe ', Host: ' HTTPS://Router.Test:8443/ ', Username: 'admin' });
    await fireEvent(field('Host'), 'blur');
    expect(field('Host')).toHaveDisplayValue('router.test');
    expect(screen.getByRole('switch', { name: 'HTTPS' })).toBeChecked();
    expect(await savedAfterSave()).toMatchObject({
      name: 'Cafe',
      host: 'router.test',
      port: 8443,
      protocol: 'rest',
      useHttps: true,
      password: '',
    });
  });

  test('explains each bad field beside it, keeps the text and sends nothing', async () => {
    await launchApp('/routers/new');
    await fill({ Name: 'x'.repeat(41), Host: 'my router', Port: '70000' });
    await press('Test connection');
    await press('Save');
    for (const message of [
      /at most 40/,
      /Enter an IP address or a host name/,
      /from 1 to 65535/,
      'Fill this in.',
    ]) {
      await see(message);
    }
    expect(field('Host')).toHaveDisplayValue('my router');
    expect([phoneNetwork.dialled, await storedRouters()]).toEqual([[], []]);
  });

  test('a passed test is saved as a sighting, so the card needs no probe to know of it', async () => {
    const simulator = await simulate({ bare: true });
    await fillFor(simulator, 'http');
    await toggle('HTTPS');
    await press('Test connection');
    await see(/.+, RouterOS 7\./);
    simulator.faults.linkDown();
    await press('Save');
    expect(await within(await findCard()).findByText(/^Last seen/)).toBeOnTheScreen();
  });

  test('takes the service that a failed test offers', async () => {
    const simulator = await simulate({ version: '6.49.10' });
    phoneNetwork.hosts.set('router.test', { 8728: simulator.ports.api });
    await fillFor({ ...simulator, host: 'router.test', ports: { https: 443 } }, 'https');
    await press('Test connection');
    await press(/8728/);
    await see(/RouterOS 6\.49/);
    expect(await savedAfterSave()).toMatchObject({ protocol: 'api', port: 8728, useHttps: false });
  });

  test.each([
    ['https', 'Accept self-signed certificate'],
    ['apiTls', 'Binary API'],
  ])('Save over %s asks to trust the certificate before any login', async (via, option) => {
    const simulator = await simulate({ tls: true });
    await fillFor(simulator, via);
    await toggle(option);
    await press('Save');
    await press('Cancel');
    expect([await storedRouters(), simulator.router.journal.logins]).toEqual([[], []]);

    await press('Save');
    await press('Trust');
    await see('1 user');
    expect(await storedRouters()).toMatchObject([{ pinnedKey: expect.stringMatching(/^[\da-f]{64}$/) }]);
  });

  test('a certificate trusted in a test turns the switch on, and is not asked about again', async () => {
    await fillFor(await simulate({ tls: true }), 'https');
    await press('Test connection');
    await press('Trust');
    await see('Connected');
    expect(await savedAfterSave()).toMatchObject({ allowSelfSigned: true, pinnedKey: expect.any(String) });
  });

  test('shows a failed save, keeps what was typed, and asks before discarding it', async () => {
    await launchApp();
    await press('Add');
    await fill({ Name: 'Cafe', Host: 'router.test', Username: 'admin', Password: 'secret' });
    sqlite.failingWrites = true;
    await press('Save');
    await see('Not saved');
    expect(field('Password')).toHaveDisplayValue('secret');
    await press('Back');
    await press('Discard');
    await see('No routers yet');
  });
});

describe('editing a router', () => {
  test('never shows the saved password, but tests with it and keeps it', async () => {
    const simulator = await simulate({ tls: true });
    await saveRouterFor(simulator, { via: 'https' });
    const [before] = await storedRouters();
    await launchApp();
    await press('More actions for Cafe');
    await press('Edit');
    await fill({ Name: 'Roof' });
    await press('Test connection');
    await see('Connected');
    expect(field('Password').props).toMatchObject({ value: '', secureTextEntry: true, autoCorrect: false });
    expect(await savedAfterSave('Roof')).toMatchObject({
      id: before.id,
      pinnedKey: before.pinnedKey,
      password: simulator.login.password,
    });
  });

  test('sends the saved password to no other host, and drops the key there', async () => {
    await saveSample({ useHttps: true, allowSelfSigned: true, pinnedKey: 'ab'.repeat(32) });
    await launchApp('/routers/cafe');
    await fill({ Host: 'other.test' });
    for (const action of ['Test connection', 'Save']) {
      await press(action);
      expect(await screen.findByRole('alert')).toHaveTextContent(/type the password again/);
    }
    expect(phoneNetwork.dialled).toEqual([]);
    expect(await storedRouters()).toMatchObject([{ host: 'router.test' }]);

    await fill({ Password: ' typed again ' });
    const after = await savedAfterSave();
    expect([after.host, after.password, after.pinnedKey]).toEqual(['other.test', ' typed again ', undefined]);
  });

  test('drops the key with a changed port, and can empty the password', async () => {
    await saveSample({ useHttps: true, allowSelfSigned: true, pinnedKey: 'ab'.repeat(32) });
    await launchApp('/routers/cafe');
    await fill({ Port: 8443 });
    await press(/^Log in without/);
    const after = await savedAfterSave();
    expect([after.port, after.password, after.pinnedKey]).toEqual([8443, '', undefined]);
  });

  test('replaces a changed key only after a review, with no login sent before it', async () => {
    const simulator = await simulate({ tls: true });
    const routerId = await saveRouterFor(simulator, { via: 'https', pinnedKey: 'ab'.repeat(32) });
    await launchApp(`/routers/${routerId}`);
    await fill({ Password: simulator.login.password });
    await press('Test connection');
    await see("The router's certificate has changed");
    expect(simulator.router.journal.logins).toEqual([]);
    await press('Review certificate');
    await press('Trust');
    await press('Save');
    await see('1 user');
  });

  test('asks for a password that the secure store has lost before it tests', async () => {
    await saveSample();
    secureStore.items.clear();
    await launchApp('/routers/cafe');
    await press('Test connection');
    await see('Type the password to test the connection.');
    expect(phoneNetwork.dialled).toEqual([]);
  });

  test('says so when the router is gone', async () => {
    await launchApp('/routers/gone');
    expect(await see('This router is no longer saved')).toBeOnTheScreen();
  });
});
