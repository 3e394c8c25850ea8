import { usesTls } from '@simulator/listeners';
import { getMockContext } from 'expo-router/testing-library';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot, router } from 'expo-router';
import './quiet-console';
import { saveRouterFor } from './saved-data';
import { simulate } from './simulators';

export { screen, waitFor, within } from '@testing-library/react-native';
export { saveRouterFor, saveSettings, storedData } from './saved-data';
export { simulate };

configure({ asyncUtilTimeout: 20_000 });
process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';

// Loaded before any test, since the fakes register hooks and a cold load of the screens is slow.
const devices = join(__dirname, '../device');
readdirSync(devices).forEach((file) => require(join(devices, file)));
const routes = getMockContext('./src/app');
routes.keys().forEach((route) => routes(route));

// Real sockets and polls update the screens at any time, not only inside act().
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));
// A frame that is still due would run after Jest has taken the globals away.
afterAll(() => new Promise(requestAnimationFrame));

/** Starts the real app. After `screen.unmount()`, another call is a relaunch with the same storage. */
export async function launchApp(path = '/') {
  await render(<ExpoRoot context={routes} location={path} />);
}

/**
 * Starts a simulator and opens one of its screens, such as `users` or `user/new`. Beside the simulator's
 * own options: `via` as above, and `prepare(simulator, routerId)` to seed either side first.
 */
export async function openRouter(page, { via = 'http', prepare, ...options } = {}) {
  const simulator = await simulate({ tls: usesTls(via), ...options });
  const routerId = await saveRouterFor(simulator, { via });
  await prepare?.(simulator, routerId);
  await launchApp(`/router/${routerId}/${page}`);
  return { simulator, router: simulator.router, routerId };
}

/** For `via`: REST and the binary API. */
export const VIAS = ['http', 'api'];

export const navigate = (path) => act(() => router.push(path));

/** Waits until the control is there and enabled. Of several, it takes the last: the one in an open sheet. */
async function control(role, name) {
  return waitFor(() => {
    const found = screen.getAllByRole(role, { name }).at(-1);
    expect(found).toBeEnabled();
    return found;
  });
}

export const press = async (name, role = 'button') => fireEvent.press(await control(role, name));
export const openTab = (name) => press(name, 'tab');
export const toggle = (name) => press(name, 'switch');

export async function choose(field, option) {
  await press(field);
  await press(option, 'menuitem');
}

/** Types into fields by their labels: `fill({ Name: 't100' })`. */
export async function fill(values) {
  for (const [label, text] of Object.entries(values)) {
    await fireEvent.changeText(await screen.findByLabelText(label), String(text));
  }
}

export const see = async (text) => (await screen.findAllByText(text))[0];
export const seeNo = (text) => waitFor(() => expect(screen.queryAllByText(text)).toHaveLength(0));
