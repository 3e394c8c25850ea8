import { timingSafeEqual } from 'node:crypto';
import type { IncomingMessage } from 'node:http';

/** A site that points its own name at 127.0.0.1 still sends that name as the Host. */
export function isForOwnHost({ headers, socket }: IncomingMessage): boolean {
  const ownHosts = ['127.0.0.1', 'localhost'].map(
    (name) => new URL(`http://${name}:${socket.localPort}`).host,
  );
  return ownHosts.includes(headers.host ?? '');
}

/** Any site may open a WebSocket to loopback; only the Origin and the token tell our page from the rest. */
export function isFromOwnPage(request: IncomingMessage, token: string): boolean {
  const offered = Buffer.from(request.headers['sec-websocket-protocol'] ?? '');
  const expected = Buffer.from(token);
  return (
    isForOwnHost(request) &&
    request.headers.origin === `http://${request.headers.host}` &&
    offered.length === expected.length &&
    timingSafeEqual(offered, expected)
  );
}
