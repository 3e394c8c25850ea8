import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { WebSocketServer } from 'ws';
import { relayPath } from '../src/platform/socket/relay-protocol';
import { isFromOwnPage } from './guard';
import { servePages } from './pages';
import { relay } from './relay';

export interface AppServer {
  url: string;
  close(): Promise<void>;
}

function explainListenError(error: NodeJS.ErrnoException, port: number): Error {
  const advice = 'choose another with --port N. The browser keeps the data of each port apart.';
  if (error.code === 'EACCES') return new Error(`This account may not listen on port ${port}; ${advice}`);
  if (error.code !== 'EADDRINUSE') return error;
  return new Error(
    `Port ${port} is already in use. If Hotspot Monitor is running, open http://127.0.0.1:${port}/. Otherwise ${advice}`,
  );
}

/** Serves the web build and its relay, to this computer only. */
export async function startServer({ webRoot, port }: { webRoot: string; port: number }): Promise<AppServer> {
  const token = randomBytes(32).toString('hex');
  const server = createServer(servePages(webRoot, token));
  const pages = new WebSocketServer({ noServer: true, path: relayPath });

  server.on('upgrade', (request, socket, head) => {
    if (isFromOwnPage(request, token)) return pages.handleUpgrade(request, socket, head, relay);
    socket.on('error', () => socket.destroy());
    socket.end('HTTP/1.1 403 Forbidden\r\nConnection: close\r\n\r\n', () => socket.destroy());
  });

  await once(server.listen(port, '127.0.0.1'), 'listening').catch((error: NodeJS.ErrnoException) => {
    throw explainListenError(error, port);
  });

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
    async close() {
      for (const page of pages.clients) page.terminate();
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
