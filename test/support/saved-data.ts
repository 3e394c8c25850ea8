import { usesTls } from '@simulator/listeners';
import { openDatabase } from '@/platform/database';
import { randomId } from '@/platform/random';
import { readCertificate } from '@/routeros/tls/read-certificate';
import { saveRouter } from '@/storage/saved-routers';
import { Storage } from '@/storage/storage';
import { put } from '@/storage/table';
import { DEFAULT_SETTINGS, settings } from '@/storage/tables/settings';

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
