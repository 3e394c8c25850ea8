import { once } from 'node:events';
import { request } from 'node:http';
import { createServer } from 'node:net';
import { text } from 'node:stream/consumers';
import { listen, smallWebRoot } from '@test/support/loopback-servers';
import { WebSocket } from 'ws';
import { startServer } from './server';

const webRoot = smallWebRoot({ '_expo/entry-1.js': 'start()' });
let server, host, token;

async function get(path, headers = {}, port = new URL(server.url).port) {
  const [response] = await once(request({ host: '127.0.0.1', port, path, headers }).end(), 'response');
  return { status: response.statusCode, headers: response.headers, body: await text(response) };
}

const tokenOf = ({ body }) => /name="relay-token" content="(\w+)"/.exec(body)[1];

function openRelay({ offered = [token], ...headers } = {}) {
  headers = { origin: `http://${host}`, ...headers };
  if (!headers.origin) delete headers.origin;
  const link = new WebSocket(`ws://${host}/relay`, offered, { headers });
  return once(link, 'open').then(() => link);
}

async function relayTo(target) {
  const link = await openRelay();
  link.send(typeof target === 'string' ? target : JSON.stringify(target));
  const [answer] = await once(link, 'message');
  return { link, answer: JSON.parse(answer) };
}

beforeAll(async () => {
  server = await startServer({ webRoot, port: 0 });
  host = new URL(server.url).host;
  token = tokenOf(await get('/'));
});
afterAll(() => server.close());

describe('pages', () => {
  test.each(['/', '/index.html', '/routers/7/users?search=a.b', '/users/john.doe', '/%E0%A4%A'])(
    '%s gives the page with its token, never cached',
    async (path) => {
      const page = await get(path);
      expect(tokenOf(page)).toBe(token);
      expect(page.headers['cache-control']).toBe('no-store');
    },
  );

  test('a built file is served whole, and cached', async () => {
    expect(await get('/_expo/entry-1.js', { range: 'bytes=5-2' })).toMatchObject({
      status: 200,
      body: 'start()',
      headers: { 'content-type': 'text/javascript', 'cache-control': expect.stringContaining('immutable') },
    });
  });

  test('a missing built file is not answered with the page', async () => {
    expect((await get('/_expo/entry-2.js')).status).toBe(404);
  });

  test('no file outside the web build is served', async () => {
    const neighbour = smallWebRoot({ 'private.txt': 'private' }).split(/[\\/]/).pop();
    for (const up of ['..', '%2e%2e']) {
      expect((await get(`/${up}/${neighbour}/private.txt`)).body).not.toBe('private');
    }
  });

  test.each([{ host: 'other.test' }, { host: '127.0.0.1:1' }, { origin: 'http://other.test' }])(
    'a request with %j gets no token',
    async (headers) => {
      const { status, body } = await get('/', headers);
      expect(status).toBe(403);
      expect(body).not.toContain(token);
    },
  );

  test('each launch has its own token', async () => {
    const second = await startServer({ webRoot, port: 0 });
    expect(tokenOf(await get('/', {}, new URL(second.url).port))).not.toBe(token);
    await second.close();
  });

  test('a busy port is named, with what to do', async () => {
    const port = await listen(createServer());
    await expect(startServer({ webRoot, port })).rejects.toThrow(
      new RegExp(`Port ${port} is already in use.*--port N`),
    );
  });
});

describe('the relay', () => {
  test.each([
    ['another origin', () => ({ origin: 'http://other.test' })],
    ['another port of this computer as origin', () => ({ origin: 'http://127.0.0.1:1' })],
    ['a sandboxed frame', () => ({ origin: 'null' })],
    ['a missing origin', () => ({ origin: '' })],
    ['a wrong Host header', () => ({ host: 'other.test', origin: 'http://other.test' })],
    ['a missing token', () => ({ offered: [] })],
    ['a wrong token', () => ({ offered: ['0'.repeat(token.length)] })],
  ])('refuses %s', async (_, change) => {
    await expect(openRelay(change())).rejects.toThrow('403');
  });

  test.each(['{', 'null', '{"path":"x"}', '{"host":"","port":1}', '{"host":"127.0.0.1","port":70000}'])(
    'turns down the target %s',
    async (target) => {
      expect((await relayTo(target)).answer).toEqual({ fault: 'unreachable' });
    },
  );

  test('reports a name that is not found', async () => {
    const notFound = Object.assign(new Error(), { code: 'ENOTFOUND', syscall: 'getaddrinfo' });
    const lookup = jest
      .spyOn(require('node:dns'), 'lookup')
      .mockImplementation((_name, _options, done) => setImmediate(done, notFound));
    expect((await relayTo({ host: 'localhost', port: 1 })).answer).toEqual({ fault: 'name-not-found' });
    lookup.mockRestore();
  });

  test('hangs up on the router when the page goes away', async () => {
    const router = createServer();
    const accepted = once(router, 'connection');
    const { link } = await relayTo({ host: '127.0.0.1', port: await listen(router) });
    const [socket] = await accepted;
    link.terminate();
    await once(socket.resume(), 'end');
    expect(socket.bytesRead).toBe(0);
  });
});
