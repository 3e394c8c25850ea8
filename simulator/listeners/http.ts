import { STATUS_CODES } from 'node:http';
import { HTTPParser } from 'http-parser-js';
import type { Connection } from './service';

export interface HttpRequest {
  method: string;
  url: string;
  /** Names are in lower case. */
  headers: Record<string, string>;
  body: Buffer;
}

export function httpHead(status: number, headers: Record<string, string | number>): Buffer {
  const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
  return Buffer.from(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\n${lines.join('')}\r\n`);
}

export function httpReply(
  status: number,
  type: string,
  body: Uint8Array | string,
  headers: Record<string, string> = {},
): Buffer {
  const bytes = typeof body === 'string' ? Buffer.from(body) : body;
  return Buffer.concat([
    httpHead(status, { 'Content-Type': type, 'Content-Length': bytes.length, ...headers }),
    bytes,
  ]);
}

export function htmlReply(
  status: number,
  title = `Error ${status}: ${STATUS_CODES[status]}`,
  content = '',
  headers: Record<string, string> = {},
): Buffer {
  const page = `<!doctype html>\n<html><head><title>${title}</title></head><body><h1>${title}</h1>${content}</body></html>\n`;
  return httpReply(status, 'text/html', page, headers);
}

/** Replies are written as bytes, not through Node's server, so that a fault can cut one anywhere. */
export function serveHttp({ stream }: Connection, handle: (request: HttpRequest) => Promise<void>): void {
  const parser = new HTTPParser(HTTPParser.REQUEST);
  let head: Omit<HttpRequest, 'body'>;
  let chunks: Buffer[] = [];
  let started = false;

  parser[HTTPParser.kOnHeadersComplete] = ({ method, url, headers: pairs }) => {
    const headers: Record<string, string> = {};
    for (let index = 0; index < pairs.length; index += 2)
      headers[String(pairs[index]).toLowerCase()] = pairs[index + 1] ?? '';
    head = { method: HTTPParser.methods[method] ?? '', url, headers };
    chunks = [];
  };
  parser[HTTPParser.kOnBody] = (chunk, offset, length) =>
    void chunks.push(chunk.subarray(offset, offset + length));
  parser[HTTPParser.kOnMessageComplete] = () => {
    const request = { ...head, body: Buffer.concat(chunks) };
    void handle(request).then(() => request.headers.connection?.toLowerCase() === 'close' && stream.end());
  };
  stream.on('data', (chunk: Buffer) => {
    const notHttp = !started && !/[A-Z]/.test(chunk.toString('latin1', 0, 1));
    started = true;
    if (stream.writable && (notHttp || typeof parser.execute(chunk) !== 'number')) stream.end(htmlReply(400));
  });
}
