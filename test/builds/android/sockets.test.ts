import { scratchFolder } from '@test/support/scratch-folder';
import { X509Certificate } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { createServer as createTlsServer } from 'node:tls';
import { certificate } from '@simulator/listeners';
import { closedPort, listen } from '@test/support/loopback-servers';
import { root, run } from '../project';

const LIBRARY = join(
  root,
  'node_modules/react-native-tcp-socket/android/src/main/java/com/asterinet/react/tcpsocket',
);
const folder = scratchFolder();
const hosts = join(folder, 'hosts');

function saveStandIns() {
  const [, ...sources] = readFileSync(join(__dirname, 'stand-ins.java'), 'utf8').split(/^(?=package )/m);
  return sources.map((source) => {
    const [, owner, name] = /^package ([\w.]+);.*? public (?:abstract )?\S+ (\w+)/.exec(source);
    mkdirSync(join(folder, owner), { recursive: true });
    writeFileSync(join(folder, owner, `${name}.java`), source);
    return join(folder, owner, `${name}.java`);
  });
}

beforeAll(async () => {
  // With this file, Java asks no name server.
  writeFileSync(hosts, '127.0.0.1 localhost\n');
  const library = readdirSync(LIBRARY).filter((file) => file !== 'TcpSocketPackage.java');
  const sources = [...saveStandIns(), ...library.map((file) => join(LIBRARY, file))];
  await run('javac', ['-d', folder, ...sources, join(__dirname, 'Phone.java')]);
});

/** Runs a method of Phone.java. The first of the networks is the one that Android prefers. */
async function onPhone(networks, method, host, port = 0) {
  const java = ['-cp', folder, `-Djdk.net.hosts.file=${hosts}`, 'com.asterinet.react.tcpsocket.Phone'];
  return (await run('java', [...java, networks, method, host, `${port}`])).stdout;
}

const echoServer = () => listen(createServer((socket) => socket.on('error', () => {}).pipe(socket)));

test.each([
  ['mobile wifi', '192.168.88.1', 'wifi'],
  ['mobile wifi', '10.5.50.1', 'wifi'],
  ['mobile wifi', 'fd00::1', 'wifi'],
  ['mobile wifi', '100.64.0.1', 'wifi'],
  ['mobile wifi cable', '192.168.1.1', 'cable'],
  ['mobile wifi', '203.0.113.7', 'none'],
  ['mobile wifi', '2001:db8::1', 'none'],
  ['vpn mobile wifi', '192.168.88.1', 'none'],
  ['mobile vpn', '192.168.88.1', 'none'],
  ['wifi mobile', '192.168.88.1', 'none'],
  ['mobile lost-wifi', '192.168.88.1', 'none'],
  ['mobile', '192.168.88.1', 'none'],
])('with %s, a socket for %s is bound to: %s', async (networks, address, network) => {
  expect(await onPhone(networks, 'route', address)).toBe(network);
});

test.each([
  ['Wi-Fi without internet', 'mobile loopback-wifi', '127.0.0.1', 'loopback-wifi'],
  ['a name that only the Wi-Fi knows', 'mobile loopback-wifi', 'router.lan', 'loopback-wifi'],
  ['no Wi-Fi', 'mobile', '127.0.0.1', 'none'],
  ['no network at all', 'nothing', '127.0.0.1', 'none'],
])('bytes go both ways with %s', async (_, networks, host, network) => {
  expect(await onPhone(networks, 'echo', host, await echoServer())).toBe(`aGk= bound to ${network}`);
});

test('a slow name lookup keeps no other socket waiting', async () => {
  const reply = await onPhone('mobile wifi', 'echoBehindSlowLookups', '127.0.0.1', await echoServer());
  expect(reply).toBe('aGk= bound to none');
});

test('200 closed sockets leave nothing behind', async () => {
  expect(await onPhone('wifi', 'leftAfter200', '127.0.0.1', await echoServer())).toBe('0 threads, 0 clients');
});

test('a closed port, an unknown name, a reset and a write after the close are error events, not crashes', async () => {
  const resets = await listen(createServer((socket) => socket.on('data', () => socket.resetAndDestroy())));
  expect(await onPhone('mobile', 'echo', '127.0.0.1', await closedPort())).toMatch(/^error: .*refused/);
  expect(await onPhone('mobile wifi', 'echo', 'misspelt.test', 1)).toMatch(/^error: Unable to resolve/);
  expect(await onPhone('wifi', 'echo', '127.0.0.1', resets)).toMatch(/^error: .*reset/);
  expect(await onPhone('wifi', 'useAfterClose', '127.0.0.1', await echoServer())).toMatch(/closed socket/);
});

test.each(['self-signed', 'ec'])('the key of a certificate is read: %s', async (kind) => {
  const { pem, keyPair } = await certificate(kind);
  const server = createTlsServer({ cert: pem, key: keyPair.privateKey }, (socket) =>
    socket.on('error', () => {}),
  );
  const key = new X509Certificate(pem).publicKey.export({ type: 'spki', format: 'der' });
  expect(await onPhone('wifi', 'peerKey', '127.0.0.1', await listen(server))).toBe(key.toString('base64'));
});
