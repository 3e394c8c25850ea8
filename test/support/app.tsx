import { usesTls } from '@simulator/listeners';
import { getMockContext } from 'expo-router/testing-library';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot, router } from 'expo-router';
import { openDatabase } from '@/platform/database';
import { randomId } from '@/platform/random';
import { readCertificate } from '@/routeros/tls/read-certificate';
import { saveRouter } from '@/storage/saved-routers';
import { Storage } from '@/storage/storage';
import { put } from '@/storage/table';
import { DEFAULT_SETTINGS, settings } from '@/storage/tables/settings';
import './quiet-console';
import { simulate } from './simulators';

export { screen, waitFor, within } from '@testing-library/react-native';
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

/** What the app has stored, read afresh. Write through it only while the app is not running. */
export const storedData = async () => Storage.open(await openDatabase());

export async function saveSettings(changes) {
  await (await storedData()).save([put(settings, {}, { ...DEFAULT_SETTINGS, ...changes })]);
}

/** Saves a router for the simulator before the app starts, and returns its id. `via` names one of its ports. */
export async function saveRouterFor(
  simulator,
  { via = 'http', password = simulator.login.password, ...fields } = {},
) {
  const tls = usesTls(via);
  const endpoint = {
    host: simulator.host,
    port: simulator.ports[via],
    protocol: via.startsWith('api') ? 'api' : 'rest',
  };
  const saved = {
    id: randomId(),
    name: 'Cafe',
    ...endpoint,
    useHttps: tls,
    allowSelfSigned: tls,
    pinnedKey: tls ? (await readCertificate({ ...endpoint, tls })).keyHash : undefined,
    username: simulator.login.username,
    lastStatus: 'unknown',
    createdAt: Date.now(),
    ...fields,
  };
  await saveRouter(await storedData(), saved, password);
  return saved.id;
}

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
