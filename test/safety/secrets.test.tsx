import { format } from 'node:util';
import { router as navigation } from 'expo-router';
import { unseal } from '@/hotspot/backup/envelope';
import { shownToasts } from '@test/device/burnt';
import { clipboard } from '@test/device/expo-clipboard';
import { fileSystem } from '@test/device/expo-file-system';
import { notifications } from '@test/device/expo-notifications';
import { printDialog } from '@test/device/expo-print';
import { secureStore } from '@test/device/expo-secure-store';
import { sqlite } from '@test/device/expo-sqlite';
import { shareSheet } from '@test/device/react-native-share';
import {
  choose,
  fill,
  launchApp,
  navigate,
  openTab,
  press,
  screen,
  see,
  simulate,
  storedData,
  toggle,
  waitFor,
} from '@test/support/app';
import { PASSPHRASE } from '@test/support/backups';
import { phoneNetwork } from '@test/support/phone-network';
import { addMikhmonPlan } from '@test/support/plans';
import { restServer } from '@test/support/scripted-servers';
import { codesOn } from '@test/support/selling';
import { routers } from '@/storage/tables/routers';

// The real key takes seconds under Babel.
jest.mock('@/hotspot/backup/envelope', () => {
  const real = jest.requireActual('@/hotspot/backup/envelope');
  return { ...real, seal: (lines, passphrase) => real.seal(lines, passphrase, { cost: 1 }) };
});

const PASSWORD = 'Zebra-Quartz-90417';
const OTHER_PASSWORD = 'Otter-Basalt-33052';

/** Plain, and in Base64 at each of the three places where it could start. */
function spellings(secret) {
  const encoded = [0, 1, 2].map((shift) =>
    Buffer.from('.'.repeat(shift) + secret)
      .toString('base64')
      .slice(4, -4),
  );
  return [secret, ...encoded];
}

const textOf = (content) => (typeof content === 'string' ? content : Buffer.from(content).toString('latin1'));
const wireOf = ({ traffic }) => textOf(Buffer.concat(traffic.received));
const placesWith = (secrets, places) =>
  Object.keys(places).filter((place) =>
    secrets.flatMap(spellings).some((form) => places[place].includes(form)),
  );

const textsIn = (node) =>
  typeof node === 'string'
    ? [node]
    : [node.props.value, node.props['aria-label'], ...node.children.flatMap(textsIn)];
const onScreen = () => textsIn(screen.container).join('\n');

function record(object, methods) {
  const spies = methods.map((method) => jest.spyOn(object, method));
  return () => spies.flatMap(({ mock }) => mock.calls.map((call) => format('%o', call))).join('\n');
}

afterEach(() => jest.restoreAllMocks());

async function addRouter(name, { host, ports, login }) {
  await press('Add');
  await fill({
    Name: name,
    Host: `http://${host}:${ports.http}`,
    Username: login.username,
    Password: login.password,
  });
  await press('Test connection');
  await see('Connected');
  await press('Save');
  await screen.findByRole('button', { name: `More actions for ${name}` });
}

test('after a whole day of use, a router password is only in the secure store and on the wire to its router', async () => {
  phoneNetwork.reset();
  const logged = record(console, ['log', 'info', 'warn', 'error', 'debug']);
  const cafe = await simulate({
    site: 'empty',
    version: '7.9',
    accounts: [{ name: 'app', password: PASSWORD }],
  });
  const roof = await simulate({ accounts: [{ name: 'app', password: OTHER_PASSWORD }] });
  addMikhmonPlan(cafe.router, 'Day', ',ntfc,4000,24h,5000,,Disable,');
  const shown = [];
  const shares = async (name, role) => {
    const before = shareSheet.shared.length;
    await press(name, role);
    await waitFor(() => expect(shareSheet.shared).toHaveLength(before + 1));
  };

  await launchApp();
  const visited = record(navigation, ['push', 'replace', 'navigate', 'dismissTo', 'setParams']);
  await addRouter('Cafe', cafe);
  await addRouter('Roof', roof);
  await press('More actions for Cafe');
  await press('Edit');
  await fill({ Name: 'Harbour' });
  shown.push(onScreen());
  await press('Save');
  await press(/^Harbour/);
  await see(/^RouterOS/);

  await openTab('Logs');
  await toggle('Watch');
  await screen.findByRole('switch', { name: 'Watch', checked: true });
  await openTab('Users');
  await press('Add');
  await press('Batch');
  await fill({ Count: 4, 'Code length': 12 });
  await choose('Profile', 'Day');
  await press('Create');
  await see('4 ok');
  await shares('Share');
  await press('Print');
  await screen.findByLabelText('Preview');
  await press('Print');
  await waitFor(() => expect(printDialog.printed).toHaveLength(1));
  await shares('Save as PDF');

  const { id } = (await storedData()).list(routers).find(({ name }) => name === 'Harbour');
  await navigate(`/router/${id}/sell`);
  await press(/^Sell Day/);
  await shares('Send');
  const codes = codesOn(cafe.router);
  cafe.router.log('system,error', `backup of ${codes[0]} failed, password=${PASSWORD}`);
  await waitFor(() => expect(notifications.shown).toHaveLength(1));

  await navigate(`/router/${id}/users`);
  await press('Select');
  await press('Select all');
  await press('More actions');
  await shares('Export CSV');

  cafe.faults.add({ kind: 'unauthorized', times: Infinity });
  await see('Wrong username or password');
  shown.push(onScreen());
  cafe.faults.clear();

  await navigate('/backup');
  await press('Read Harbour');
  await see('Read Harbour again');
  await press('Read Roof');
  await see('Read Roof again');
  await fill({ Passphrase: PASSPHRASE, 'Passphrase again': PASSPHRASE });
  await shares('Save backup');
  const backup = [];
  await unseal(shareSheet.shared.at(-1).content, PASSPHRASE, (line) => backup.push(line));

  const places = {
    secureStore: JSON.stringify([...secureStore.items]),
    ownWire: wireOf(cafe),
    otherWire: wireOf(roof),
    urls: [cafe, roof].flatMap(({ traffic }) => traffic.httpRequests).join('\n'),
    database: textOf(sqlite.file.export()),
    files: [...fileSystem.files].flat().map(textOf).join('\n'),
    shared: shareSheet.shared.flatMap(Object.values).map(textOf).join('\n'),
    backup: backup.join('\n'),
    printed: JSON.stringify(printDialog.printed),
    screens: shown.join('\n'),
    alerts: JSON.stringify([shownToasts, notifications.shown]),
    clipboard: clipboard.text,
    console: logged(),
    routes: visited(),
  };
  expect(placesWith([PASSWORD], places)).toEqual(['secureStore', 'ownWire']);
  expect(placesWith([OTHER_PASSWORD], places)).toEqual(['secureStore', 'otherWire']);
  // The same search finds the codes where they belong, so it would find a leak.
  expect(placesWith(codes.slice(0, 4), places)).toEqual([
    'ownWire',
    'database',
    'files',
    'shared',
    'backup',
    'printed',
    'screens',
  ]);
  expect(places.routes).toContain('/print');
  expect(new Set(phoneNetwork.dialled)).toEqual(
    new Set([cafe, roof].map(({ host, ports }) => `${host}:${ports.http}`)),
  );
}, 180_000);

test('a redirect in answer to a login is named as a login page, and its target is never dialled', async () => {
  const elsewhere = await restServer(() => [200, { version: '7.24' }]);
  const portal = await restServer(() => [
    307,
    '',
    { Location: `http://127.0.0.1:${elsewhere.endpoint.port}/rest/system/resource` },
  ]);
  await launchApp('/routers/new');
  await fill({
    Name: 'Cafe',
    Host: `http://127.0.0.1:${portal.endpoint.port}`,
    Username: 'app',
    Password: PASSWORD,
  });
  await press('Test connection');
  await see(/login page/);
  expect([portal.requests.length > 0, elsewhere.connections]).toEqual([true, 0]);
});
