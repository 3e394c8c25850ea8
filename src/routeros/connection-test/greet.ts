import type { ConnectOptions } from '@/platform/socket/types';
import { QUIT, startsLikeReply } from '../api/sentences';
import type { Endpoint } from '../endpoint';
import { failedWith, RouterError } from '../failure';
import { createHttp } from '../rest/http';
import { VERSION_REQUEST } from '../rest/requests';
import { readCertificate } from '../tls/read-certificate';
import { openTrustedSocket } from '../tls/trusted-socket';
import { TIMING } from '../wire/deadline';
import { converse } from '../wire/socket';

/** Resolves if the endpoint's service is there. It has no login to send, so any certificate will do. */
export async function greet(endpoint: Endpoint, options: ConnectOptions): Promise<void> {
  const pinnedKey = endpoint.tls ? (await readCertificate(endpoint, options)).keyHash : undefined;
  await (endpoint.protocol === 'api' ? greetApi : greetRest)({ ...endpoint, pinnedKey }, options);
}

/** Whether this device trusts the HTTPS certificate by itself, as it does one from a public authority. */
export function isTrustedBySystem(endpoint: Endpoint, options: ConnectOptions): Promise<boolean> {
  if (endpoint.protocol === 'api') return Promise.resolve(false);
  return greetRest(endpoint, options).then(
    () => true,
    () => false,
  );
}

async function greetApi(endpoint: Endpoint, options: ConnectOptions): Promise<void> {
  const socket = await openTrustedSocket(endpoint, options);
  const answer = await converse(socket, QUIT, options.timeoutMs, (read) => read());
  if (!startsLikeReply(answer)) throw new RouterError({ kind: 'not-router', cause: 'other-protocol' });
}

async function greetRest(endpoint: Endpoint, { timeoutMs, signal }: ConnectOptions): Promise<void> {
  if (signal?.aborted) throw new RouterError({ kind: 'cancelled' });
  const http = createHttp(endpoint, undefined, { ...TIMING, replyMs: timeoutMs });
  signal?.addEventListener('abort', http.close);
  try {
    const reply = await http.request(VERSION_REQUEST, {});
    if ('missing' in reply) throw new RouterError({ kind: 'not-router', cause: 'no-rest' });
  } catch (error) {
    if (!failedWith(error, 'unauthorized')) throw error;
  } finally {
    signal?.removeEventListener('abort', http.close);
    http.close();
  }
}
