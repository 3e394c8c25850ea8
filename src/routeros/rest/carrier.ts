import type { AxiosAdapter } from 'axios';
import type { Endpoint } from '../endpoint';

/** What our adapters give axios as a response's data: the body's next bytes, or undefined at its end. */
export type ReadBody = () => Promise<Uint8Array | undefined>;

/** Carries one request at a time to one router. */
export interface HttpCarrier {
  /** Resolves at the end of the headers, and follows no redirect. */
  adapter: AxiosAdapter;
  readonly reusable: boolean;
  close(): void;
}

export function authority({ host, port }: Endpoint): string {
  return host.includes(':') ? `[${host}]:${port}` : `${encodeURIComponent(host)}:${port}`;
}
