import { join } from 'node:path';
import type { BrowserContextOptions, Page } from 'playwright-core';
import { startServer } from '../../desktop/server';
import { launchChromium } from '../../tools/chromium.mjs';

export interface Visit {
  page: Page;
  /** Console errors and uncaught exceptions so far. */
  errors: string[];
  /** Every address that the page asked for outside its own server. */
  foreignRequests: string[];
}

export interface BrowserApp {
  url: string;
  /** Opens the app with empty storage, on a small phone in English unless the options say otherwise. */
  open(options?: BrowserContextOptions & { path?: string }): Promise<Visit>;
  close(): Promise<void>;
}

function watch(page: Page, appUrl: string): Visit {
  const visit: Visit = { page, errors: [], foreignRequests: [] };
  const noteRequest = (address: string): void => {
    const { host } = new URL(address);
    // data: and blob: addresses have no host.
    if (host && host !== new URL(appUrl).host) visit.foreignRequests.push(address);
  };
  page.context().on('request', (request) => noteRequest(request.url()));
  page.on('websocket', (socket) => noteRequest(socket.url()));
  page.on('pageerror', (error) => visit.errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') visit.errors.push(message.text());
  });
  return visit;
}

/** Starts the server of `npm start` on a free port, and a Chromium to visit it. It builds nothing. */
export async function startBrowserApp(webRoot = join(__dirname, '../../dist/web')): Promise<BrowserApp> {
  const browser = await launchChromium();
  const server = await startServer({ webRoot, port: 0 });

  return {
    url: server.url,
    async open({ path = '/', ...options } = {}) {
      const context = await browser.newContext({
        viewport: { width: 360, height: 740 },
        colorScheme: 'light',
        locale: 'en-US',
        ...options,
      });
      const page = await context.newPage();
      page.on('close', () => void context.close().catch(() => undefined));
      const visit = watch(page, server.url);
      await page.goto(new URL(path, server.url).href);
      return visit;
    },
    async close() {
      await browser.close();
      await server.close();
    },
  };
}
