import { focusManager } from '@tanstack/react-query';
import { secureStore } from '@test/device/expo-secure-store';
import {
  fill,
  launchApp,
  openRouter,
  openTab,
  press,
  saveRouterFor,
  saveSettings,
  screen,
  see,
  seeNo,
  simulate,
  waitFor,
} from '@test/support/app';

const quickPolls = () => saveSettings({ dashboardPollSec: 2 });
const resourceReads = (router) =>
  router.journal.requests.filter(({ menu }) => menu === '/system/resource').length;
const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

afterEach(() => focusManager.setFocused(undefined));

test('three failed polls in a row offer Reconnect, and the banner goes once the router answers', async () => {
  const { simulator } = await openRouter('dashboard', { prepare: quickPolls });
  await see(/hAP/);
  simulator.faults.linkDown();
  await see('Router offline');
  expect(screen.queryByRole('button', { name: 'Reconnect' })).toBeNull();
  await screen.findByRole('button', { name: 'Reconnect' });
  simulator.faults.linkUp();
  await press('Reconnect');
  await seeNo('Router offline');
});

test('a wrong password is not tried again until the operator asks', async () => {
  const simulator = await simulate();
  await quickPolls();
  await launchApp(`/router/${await saveRouterFor(simulator, { password: 'wrong' })}/dashboard`);
  await see('Wrong username or password');
  await pause(500);
  const attempts = simulator.router.journal.logins.length;
  await pause(2500);
  expect(simulator.router.journal.logins).toHaveLength(attempts);
  await press('Reconnect');
  await waitFor(() => expect(simulator.router.journal.logins.length).toBeGreaterThan(attempts));
});

test('polling stops while the screen is out of view or the app is in the background', async () => {
  const { router } = await openRouter('dashboard', { prepare: quickPolls });
  await see(/hAP/);
  for (const leave of [() => openTab('More'), () => focusManager.setFocused(false)]) {
    await openTab('Dashboard');
    await leave();
    await pause(300);
    const reads = resourceReads(router);
    await pause(2300);
    expect(resourceReads(router)).toBe(reads);
  }
});

test('an untrusted certificate is explained, with a link to edit the router', async () => {
  const simulator = await simulate({ tls: true });
  await launchApp(
    `/router/${await saveRouterFor(simulator, { via: 'https', allowSelfSigned: false })}/dashboard`,
  );
  await see("The router's certificate is not trusted");
  expect(simulator.router.journal.logins).toEqual([]);
  await press('Edit router');
  await screen.findByRole('switch', { name: 'Accept self-signed certificate' });
});

test('a password that the secure store no longer has is asked for again', async () => {
  const { simulator } = await openRouter('dashboard', { prepare: () => secureStore.items.clear() });
  await see('Password needed');
  expect(simulator.router.journal.logins).toEqual([]);
  await fill({ Password: simulator.login.password });
  await press('Connect');
  await see(/hAP/);
});

test('a link to a deleted router says so', async () => {
  await launchApp('/router/gone/dashboard');
  await see('This router is no longer saved');
});
