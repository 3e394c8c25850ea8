import type { ConnectOptions } from '@/platform/socket/types';
import { defaultPort, type Endpoint } from '../endpoint';
import type { Certificate } from '../tls/certificate';
import { readCertificate } from '../tls/read-certificate';
import { greet, isTrustedBySystem } from './greet';
import { SERVICES } from './survey';

export interface FoundService {
  endpoint: Endpoint;
  /** Set where the operator has to approve it. */
  certificate?: Certificate;
}

/** Long enough for a handshake over a bad link, which must not pass for a router without encryption. */
const PATIENCE_MS = 5000;

async function examine(endpoint: Endpoint, options: ConnectOptions): Promise<FoundService> {
  await greet(endpoint, options);
  if (!endpoint.tls || (await isTrustedBySystem(endpoint, options))) return { endpoint };
  return { endpoint, certificate: await readCertificate(endpoint, options) };
}

/** The safest service that answers on this one host: on its standard ports, or on the one given. None is sent a login. */
export async function findService(
  { host, port }: { host: string; port?: number },
  signal?: AbortSignal,
): Promise<FoundService | undefined> {
  const search = new AbortController();
  const stop = (): void => search.abort();
  signal?.addEventListener('abort', stop);
  const options = { timeoutMs: PATIENCE_MS, signal: search.signal };
  const answers = SERVICES.map((service) =>
    examine({ host, port: port ?? defaultPort(service), ...service }, options).catch(() => undefined),
  );
  let found: FoundService | undefined;
  for (const answer of answers) found ??= await answer;
  stop();
  return found;
}
