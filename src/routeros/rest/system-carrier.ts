import type { AxiosAdapter } from 'axios';
import type { ConnectOptions } from '@/platform/socket/types';
import type { Endpoint } from '../endpoint';
import { RouterError } from '../failure';
import { readCertificate } from '../tls/read-certificate';
import { authority, type HttpCarrier, type ReadBody } from './carrier';

/** HTTPS on the phone's own stack, the only one there that checks a public certificate and its name. */
export function systemCarrier(
  endpoint: Endpoint,
  systemFetch: typeof fetch,
  options: ConnectOptions,
): HttpCarrier {
  const controller = new AbortController();
  const { signal } = controller;
  let answered = false;

  // The system's errors are translated text, so the cause is found by asking for the certificate.
  async function explain(error: unknown, isRead: boolean): Promise<never> {
    await readCertificate(endpoint, { ...options, signal }).catch((cause: unknown) => {
      if (isRead) throw cause;
    });
    const rejected = (isRead && !answered) || /certificate|CertPath|not verified/i.test(String(error));
    throw new RouterError(
      rejected ? { kind: 'certificate', cause: 'untrusted' } : { kind: 'offline', cause: 'closed' },
    );
  }

  const adapter: AxiosAdapter = async (config) => {
    const method = config.method?.toUpperCase();
    const response = await systemFetch(`https://${authority(endpoint)}${config.url}`, {
      method,
      // A reply can hold voucher passwords, which must not reach the system's cache on disk.
      headers: { ...(config.headers.toJSON(true) as Record<string, string>), 'Cache-Control': 'no-store' },
      body: config.data,
      redirect: 'manual',
      credentials: 'omit',
      signal,
    }).catch((error: unknown) => explain(error, method === 'GET'));
    answered = true;
    const reader = response.body?.getReader();
    const data: ReadBody = async () => {
      try {
        return (await reader?.read())?.value;
      } catch {
        throw new RouterError({ kind: 'bad-reply', cause: 'cut-off' });
      }
    };
    return { status: response.status, statusText: '', headers: {}, config, data };
  };

  return {
    adapter,
    get reusable() {
      return !signal.aborted;
    },
    close: () => controller.abort(),
  };
}
