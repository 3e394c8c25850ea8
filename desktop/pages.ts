import { readFileSync } from 'node:fs';
import type { RequestListener } from 'node:http';
import { join } from 'node:path';
import sirv from 'sirv';
import { tokenMetaName } from '../src/platform/socket/relay-protocol';
import { isForOwnHost } from './guard';

const contentPolicy = [
  "default-src 'self'",
  // arktype compiles its validators.
  "script-src 'self' 'unsafe-eval'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  "font-src 'self' data:",
  "connect-src 'self' data: blob:",
  // The print preview.
  "frame-src 'self' blob:",
  "frame-ancestors 'self'",
  "form-action 'none'",
  "base-uri 'none'",
  "object-src 'none'",
].join('; ');

const safetyHeaders = new Map([
  ['Content-Security-Policy', contentPolicy],
  ['Cross-Origin-Opener-Policy', 'same-origin'],
  ['Cross-Origin-Resource-Policy', 'same-origin'],
  ['Referrer-Policy', 'no-referrer'],
  ['X-Content-Type-Options', 'nosniff'],
  ['X-DNS-Prefetch-Control', 'off'],
]);

/** The names of these files hold a hash of their contents. */
const builtFile = /^\/(_expo|assets)\//;

/** Serves the web build. Any path that is no file is one of the app's routes, and gets the page. */
export function servePages(webRoot: string, token: string): RequestListener {
  const page = readFileSync(join(webRoot, 'index.html'), 'utf8').replace(
    '</head>',
    `<meta name="${tokenMetaName}" content="${token}"></head>`,
  );
  const serveFile = sirv(webRoot, {
    // Look at the disk each time: a rebuild may remove files while this server runs.
    dev: true,
    extensions: [],
    setHeaders(response, path) {
      if (builtFile.test(path)) response.setHeader('Cache-Control', 'max-age=31536000, immutable');
    },
  });

  return (request, response) => {
    const refuse = (status: number, reason: string): void =>
      void response.writeHead(status, { 'Content-Type': 'text/plain' }).end(reason);
    const sendPage = (): void =>
      void response
        .writeHead(200, { 'Content-Type': 'text/html; charset=utf-8', 'Cache-Control': 'no-store' })
        .end(page);

    response.setHeaders(safetyHeaders);
    const { origin, host } = request.headers;
    if (!isForOwnHost(request) || (origin && origin !== `http://${host}`)) {
      return refuse(403, 'Open the address that hotspot-monitor printed.');
    }
    if (request.method !== 'GET' && request.method !== 'HEAD') return refuse(405, 'Method not allowed');

    const path = request.url ?? '/';
    if (path.startsWith('/index.html')) return sendPage();
    // Nothing here is read in parts, and sirv throws on a range that runs backwards.
    delete request.headers.range;
    serveFile(request, response, () => (builtFile.test(path) ? refuse(404, 'Not found') : sendPage()));
  };
}
