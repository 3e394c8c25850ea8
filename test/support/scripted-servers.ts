import http from 'node:http';
import https from 'node:https';
import net from 'node:net';
import tls from 'node:tls';
import { createSentenceReader, encodeSentence } from '@/routeros/api/words';
import { createClient } from '@/routeros/client';
import type { Endpoint } from '@/routeros/endpoint';
import type { Timing } from '@/routeros/wire/deadline';
import { listen } from './loopback-servers';
import { phoneNetwork } from './phone-network';

// Servers that say exactly what a test tells them to, for replies that the simulator would never give.

export const LOGIN = { username: 'admin', password: 'pä55-w0rd=distinct' };

const clients: { close(): void }[] = [];
afterEach(() => {
  clients.splice(0).forEach((client) => client.close());
  phoneNetwork.reset();
});

/** A client that is closed after the test. */
export function clientFor(endpoint: Endpoint, timing?: Partial<Timing>, login = LOGIN) {
  const client = createClient(endpoint, login, timing);
  clients.push(client);
  return client;
}

/** The failure of a command that must fail. */
export function failureOf(outcome: Promise<unknown>) {
  return outcome.then(
    (rows) => ({ succeededWith: rows }),
    (error) => error.failure,
  );
}

async function serve(server: net.Server, protocol: Endpoint['protocol']) {
  const secure = server instanceof tls.Server;
  const seen = { connections: 0, sockets: [] as net.Socket[], received: '' };
  server.on('connection', () => seen.connections++);
  server.on(secure ? 'secureConnection' : 'connection', (socket) => {
    seen.sockets.push(socket.on('error', () => {}));
    socket.on('data', (bytes) => (seen.received += bytes));
  });
  const endpoint: Endpoint = { host: '127.0.0.1', port: await listen(server), protocol, tls: secure };
  return Object.assign(seen, { endpoint });
}

export function rawServer(onData: (socket: net.Socket) => unknown, protocol: Endpoint['protocol'] = 'rest') {
  return serve(
    net.createServer({ noDelay: true }, (socket) => socket.on('data', () => onData(socket))),
    protocol,
  );
}

type RestAnswer = [status: number, body?: unknown, headers?: Record<string, string>];

/** `answer` gets the request as `GET /rest/…`. A body that is not text or bytes is sent as JSON. */
export async function restServer(
  answer: (line: string, response: http.ServerResponse) => RestAnswer | void,
  secure?: tls.TlsOptions,
) {
  const requests: { line: string; body?: unknown; authorization?: string }[] = [];
  const onRequest = async (request: http.IncomingMessage, response: http.ServerResponse) => {
    const text = Buffer.concat(await request.toArray()).toString();
    const line = `${request.method} ${request.url}`;
    requests.push({
      line,
      body: text ? JSON.parse(text) : undefined,
      authorization: request.headers.authorization,
    });
    const [status, body = '', headers] = answer(line, response) ?? [];
    if (!status) return;
    response
      .writeHead(status, headers)
      .end(typeof body === 'string' || Buffer.isBuffer(body) ? body : JSON.stringify(body));
  };
  const server = secure ? https.createServer(secure, onRequest) : http.createServer(onRequest);
  const lines = () => requests.map(({ line }) => line);
  return Object.assign(await serve(server, 'rest'), { requests, lines });
}

export interface ApiCall {
  words: string[];
  socket: net.Socket;
  /** Sends sentences with the call's tag. */
  reply(...sentences: string[][]): void;
}

export async function apiServer(
  onCommand: (call: ApiCall) => unknown,
  {
    secure,
    onLogin = (call) => call.reply(['!done']),
  }: { secure?: tls.TlsOptions; onLogin?: (call: ApiCall) => unknown } = {},
) {
  const calls: ApiCall[] = [];
  const onConnection = (socket: net.Socket) => {
    const take = createSentenceReader((sentence) => {
      const tag = sentence.filter((word) => word.startsWith('.tag='));
      const call = {
        words: sentence.filter((word) => !tag.includes(word)),
        socket,
        reply: (...sentences) =>
          void socket.write(Buffer.concat(sentences.map((words) => encodeSentence([...words, ...tag])))),
      };
      if (sentence[0] === '/login') return void onLogin(call);
      if (sentence[0] === '/quit')
        return void socket.end(encodeSentence(['!fatal', 'session terminated on request']));
      calls.push(call);
      onCommand(call);
    });
    socket.setNoDelay().on('data', take);
  };
  const server = secure ? tls.createServer(secure, onConnection) : net.createServer(onConnection);
  return Object.assign(await serve(server, 'api'), { calls });
}
