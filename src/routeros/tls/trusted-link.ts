import type { ConnectOptions } from '@/platform/socket/types';
import type { Endpoint } from '../endpoint';
import { hungUp, RouterError } from '../failure';
import { openLink, type Link } from '../link';
import { hashPeerKey } from './certificate';
import { readCertificate } from './read-certificate';

/** Opens the link that a login may travel on. With TLS, it is handed out only once the key has passed. */
export async function openTrustedLink(endpoint: Endpoint, options: ConnectOptions): Promise<Link> {
  const link = await openLink(endpoint, options).catch(async (error: unknown) => {
    // A failed handshake gives no usable reason; asking for the certificate does.
    if (hungUp(error)) await readCertificate(endpoint, options);
    throw error;
  });
  const cause = endpoint.tls && objection(endpoint, link);
  if (!cause) return link;
  link.close();
  throw new RouterError({ kind: 'certificate', cause });
}

function objection({ pinnedKey, protocol }: Endpoint, link: Link): 'untrusted' | 'changed' | undefined {
  // Android checks no host name on a socket, so the binary API is pinned everywhere.
  if (!pinnedKey) return protocol === 'rest' && link.trusted ? undefined : 'untrusted';
  if (!link.peerKey) return 'untrusted';
  return hashPeerKey(link.peerKey) === pinnedKey ? undefined : 'changed';
}
