import { once } from 'node:events';
import {
  request as httpRequest,
  type Agent,
  type IncomingHttpHeaders,
  type IncomingMessage,
} from 'node:http';
import { request as httpsRequest } from 'node:https';
import { connect, type Socket } from 'node:net';
import { buffer } from 'node:stream/consumers';
import type { Simulator } from '@simulator/listeners';
import { encodeSentences, SentenceReader } from '@simulator/listeners/api-words';
import { until } from './until';

// Clients that share no code with the app's, for the simulator's own tests.

interface HttpOptions {
  body?: unknown;
  port?: number;
  login?: Simulator['login'];
  headers?: Record<string, string>;
  agent?: Agent;
}

export interface HttpResult {
  status?: number;
  headers: IncomingHttpHeaders;
  bytes: Buffer;
  text: string;
  json?: unknown;
}

/** `line` is such as `GET /rest/log`. A body that is text is sent as it is. */
export async function http(
  simulator: Simulator,
  line: string,
  options: HttpOptions = {},
): Promise<HttpResult> {
  const { body, port = simulator.ports.http, login = simulator.login, headers, agent = false } = options;
  const [method, path] = line.split(' ');
  const request = (port === simulator.ports.https ? httpsRequest : httpRequest)({
    ...{ host: simulator.host, port, method, path, agent, rejectUnauthorized: false, servername: '' },
    auth: `${login.username}:${login.password}`,
    headers: { ...(body !== undefined && { 'Content-Type': 'application/json' }), ...headers },
  });
  request.end(typeof body === 'string' ? body : JSON.stringify(body));
  const [response] = (await once(request, 'response')) as [IncomingMessage];
  const bytes = await buffer(response);
  const text = bytes.toString();
  const json: unknown =
    response.headers['content-type'] === 'application/json' ? JSON.parse(text) : undefined;
  return { status: response.statusCode, headers: response.headers, bytes, text, json };
}

export class ApiClient {
  readonly socket: Socket;
  readonly chunks: Buffer[] = [];
  private readonly sentences: string[][] = [];

  constructor({ host, ports }: Simulator) {
    const reader = new SentenceReader();
    this.socket = connect({ host, port: ports.api, noDelay: true });
    this.socket.on('error', () => this.socket.destroy());
    this.socket.on('data', (chunk: Buffer) => {
      this.chunks.push(chunk);
      this.sentences.push(...(reader.read(chunk) ?? []));
    });
  }

  static async loggedIn(simulator: Simulator): Promise<ApiClient> {
    const client = new ApiClient(simulator);
    await client.ask('/login', `=name=${simulator.login.username}`, `=password=${simulator.login.password}`);
    return client;
  }

  send(...words: string[]): void {
    this.socket.write(encodeSentences([words]));
  }

  async next(): Promise<string[]> {
    await until(() => this.sentences.length || this.socket.destroyed);
    const sentence = this.sentences.shift();
    if (!sentence) throw new Error('connection closed');
    return sentence;
  }

  async ask(...words: string[]): Promise<string[][]> {
    this.send(...words);
    const reply = [await this.next()];
    while (!['!done', '!fatal'].includes(reply.at(-1)?.[0] ?? '')) reply.push(await this.next());
    return reply;
  }
}
