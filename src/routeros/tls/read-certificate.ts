import type { ConnectOptions } from '@/platform/socket/types';
import { TIMING } from '../deadline';
import type { Endpoint } from '../endpoint';
import { converse, openLink } from '../link';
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
  const link = await openLink({ host, port }, options);
  return parseCertificate(await converse(link, clientHello(host), options.timeoutMs, readLeaf));
}
