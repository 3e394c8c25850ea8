import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';
import { Buffer } from 'buffer';
import { HTTPParser } from 'http-parser-js';
import type { Endpoint } from '../endpoint';
import { malformedReply, RouterError } from '../failure';
import { LIMITS, refuseOver } from '../wire/limits';
import type { RouterSocket } from '../wire/socket';
import { authority, type HttpCarrier, type ReadBody } from './carrier';

/** HTTP/1.1 on a link of our own, kept alive between requests. */
export function socketCarrier(endpoint: Endpoint, socket: RouterSocket): HttpCarrier {
  let between = true;

  const adapter: AxiosAdapter = async (config) => {
    const parser = new HTTPParser(HTTPParser.RESPONSE);
    const body: Uint8Array[] = [];
    let head: { statusCode?: number; shouldKeepAlive: boolean } | undefined;
    let complete = false;
    let received = 0;

    parser[HTTPParser.kOnHeadersComplete] = (info) => {
      if (!head && Number(info.statusCode) >= 200) head = info;
    };
    parser[HTTPParser.kOnBody] = (chunk) => {
      if (!complete) body.push(chunk);
    };
    parser[HTTPParser.kOnMessageComplete] = () => {
      complete = head !== undefined;
    };

    async function receive(): Promise<void> {
      const bytes = await socket.read();
      if (!bytes) {
        parser.finish();
        if (complete) return;
        if (head) throw new RouterError({ kind: 'bad-reply', cause: 'cut-off' });
        throw new RouterError({ kind: 'offline', cause: 'closed' });
      }
      if (received === 0 && bytes[0] !== 'H'.charCodeAt(0)) throw otherProtocol();
      refuseOver(LIMITS.replyBytes, (received += bytes.length));
      const parsed = parser.execute(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length));
      if (typeof parsed === 'number') return;
      throw head ? malformedReply() : otherProtocol();
    }

    const data: ReadBody = async () => {
      while (body.length === 0 && !complete) await receive();
      if (body.length === 0) between = head?.shouldKeepAlive === true;
      return body.length > 1 ? Buffer.concat(body.splice(0)) : body.pop();
    };

    between = false;
    socket.write(requestBytes(endpoint, config));
    while (!head) await receive();
    return { status: Number(head.statusCode), statusText: '', headers: {}, config, data };
  };

  return {
    adapter,
    get reusable() {
      return between && socket.quiet;
    },
    close: socket.close,
  };
}

function otherProtocol(): RouterError {
  return new RouterError({ kind: 'not-router', cause: 'other-protocol' });
}

function requestBytes(endpoint: Endpoint, config: InternalAxiosRequestConfig<string>): Uint8Array {
  const body = config.data ?? '';
  const lines = [
    `${config.method?.toUpperCase()} ${config.url} HTTP/1.1`,
    `Host: ${authority(endpoint)}`,
    ...Object.entries(config.headers.toJSON(true)).map(([name, value]) => `${name}: ${value}`),
    ...(body ? [`Content-Length: ${Buffer.byteLength(body)}`] : []),
  ];
  return new TextEncoder().encode(`${lines.join('\r\n')}\r\n\r\n${body}`);
}
