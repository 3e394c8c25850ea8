import type { ConnectOptions } from '@/platform/socket/types';
import type { Endpoint } from '../endpoint';
import { TIMING } from '../wire/deadline';
import { converse, openSocket } from '../wire/socket';
import { parseCertificate, type Certificate } from './certificate';
import { clientHello, readLeaf } from './hello';

/**
 * Fetches the certificate and hangs up, sending no login. It is read from the wire because iOS's
 * socket gives no fingerprint. Rejects with a `RouterError` that says why there is none.
 */
export async function readCertificate(
  { host, port }: Pick<Endpoint, 'host' | 'port'>,
  options: ConnectOptions = { timeoutMs: TIMING.replyMs },
): Promise<Certificate> {
  const socket = await openSocket({ host, port }, options);
  return parseCertificate(await converse(socket, clientHello(host), options.timeoutMs, readLeaf));
}
