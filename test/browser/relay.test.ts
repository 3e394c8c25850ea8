import { randomBytes, X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { createServer as createTlsServer } from 'node:tls';
import { startBrowserApp } from '@test/support/browser';
import { closedPort, listen, smallWebRoot } from '@test/support/loopback-servers';
import { buildSync } from 'esbuild';
import { generate } from 'selfsigned';
import { startServer } from '../../desktop/server';

const webRoot = smallWebRoot({
  'sockets.js': buildSync({
    entryPoints: ['src/platform/socket/index.web.ts'],
    bundle: true,
    globalName: 'sockets',
    write: false,
  }).outputFiles[0].text,
});
let app, page;

beforeAll(async () => {
  app = await startBrowserApp(webRoot);
  ({ page } = await app.open());
  await page.addScriptTag({ url: '/sockets.js' });
});
afterAll(() => app.close());

/** In the page: connects, writes and ends if there is something to send, and reads until the close. */
const exchange = (target, { send = '', timeoutMs = 30_000 } = {}) =>
  page.evaluate(
    async ([target, send, timeoutMs]) => {
      try {
        const socket = await sockets.connect({ host: '127.0.0.1', ...target }, { timeoutMs });
        for (let at = 0; at < send.length; at += 50_000) {
          socket.write(new TextEncoder().encode(send.slice(at, at + 50_000)));
        }
        if (send) socket.end();
        const chunks = [];
        await new Promise((onClose) => socket.listen({ onData: (bytes) => chunks.push(bytes), onClose }));
        const peerKey = socket.peerKey && [...socket.peerKey];
        return { received: await new Blob(chunks).text(), peerKey, trusted: socket.trusted };
      } catch (error) {
        return { fault: error.fault };
      }
    },
    [target, send, timeoutMs],
  );

const greeter = () => createServer((socket) => socket.end('hello'));

test('a large reply arrives whole and in order before the close', async () => {
  const reply = randomBytes(3_000_000).toString('hex');
  const { received } = await exchange({ port: await listen(createServer((socket) => socket.end(reply))) });
  expect(received === reply).toBe(true);
});

test('all that was written is sent before the end', async () => {
  const job = randomBytes(1_500_000).toString('hex');
  const printer = createServer();
  const printed = once(printer, 'connection').then(([socket]) => buffer(socket));
  await exchange({ port: await listen(printer) }, { send: job });
  expect((await printed).toString() === job).toBe(true);
});

test('TLS gives the key of a self-signed certificate, and does not call it trusted', async () => {
  const { cert, private: key } = await generate([{ name: 'commonName', value: 'router' }], { keySize: 2048 });
  const port = await listen(createTlsServer({ cert, key }, (socket) => socket.end('hello')));
  expect(await exchange({ port, tls: true })).toEqual({
    received: 'hello',
    peerKey: [...new X509Certificate(cert).publicKey.export({ type: 'spki', format: 'der' })],
    trusted: false,
  });
});

test.each([false, true])('a closed port is told as such (TLS %s)', async (tls) => {
  expect(await exchange({ port: await closedPort(), tls })).toEqual({ fault: 'port-closed' });
});

test.each([
  ['answers in plain text', (socket) => socket.end('HTTP/1.1 400 Bad Request\r\n\r\n')],
  ['hangs up', (socket) => socket.destroy()],
])('TLS to a port that %s is a failed handshake', async (_, behave) => {
  expect(await exchange({ port: await listen(createServer(behave)), tls: true })).toEqual({
    fault: 'handshake',
  });
});

test('a silent handshake times out', async () => {
  const port = await listen(createServer());
  expect(await exchange({ port, tls: true }, { timeoutMs: 200 })).toEqual({ fault: 'timeout' });
});

test('cancelling a connection frees its socket', async () => {
  const silent = createServer();
  const accepted = once(silent, 'connection');
  const outcome = page.evaluate(
    (port) => {
      globalThis.attempt = new AbortController();
      const options = { timeoutMs: 30_000, signal: globalThis.attempt.signal };
      return sockets.connect({ host: '127.0.0.1', port, tls: true }, options).catch((error) => error.fault);
    },
    await listen(silent),
  );
  const [socket] = await accepted;
  const freed = new Promise((resolve) => socket.resume().on('close', resolve));
  await page.evaluate(() => globalThis.attempt.abort());
  expect(await outcome).toBe('cancelled');
  await freed;
});

test('an open page carries on after the command is restarted', async () => {
  const port = await listen(greeter());
  const first = await startServer({ webRoot, port: 0 });
  await page.goto(first.url);
  await page.addScriptTag({ url: '/sockets.js' });
  await first.close();
  expect(await exchange({ port })).toEqual({ fault: 'unreachable' });

  const second = await startServer({ webRoot, port: Number(new URL(first.url).port) });
  expect(await exchange({ port })).toMatchObject({ received: 'hello' });
  await second.close();
});
