import type { ConnectOptions } from '@/platform/socket/types';
import type { Endpoint } from '../endpoint';
import { hungUp, RouterError } from '../failure';
import { atEitherAddress } from '../wire/either-address';
import { openSocket, type RouterSocket } from '../wire/socket';
import { hashPeerKey } from './certificate';
import { readCertificate } from './read-certificate';

/** Opens the link that a login may travel on. With TLS, it is handed out only once the key has passed. */
export function openTrustedSocket(endpoint: Endpoint, options: ConnectOptions): Promise<RouterSocket> {
  return atEitherAddress(
    endpoint,
    (address) => openChecked(address, options),
    (socket) => socket.close(),
  );
}

async function openChecked(endpoint: Endpoint, options: ConnectOptions): Promise<RouterSocket> {
  const socket = await openSocket(endpoint, options).catch(async (error: unknown) => {
    // A failed handshake gives no usable reason; asking for the certificate does.
    if (hungUp(error)) await readCertificate(endpoint, options);
    throw error;
  });
  const cause = endpoint.tls && objection(endpoint, socket);
  if (!cause) return socket;
  socket.close();
  throw new RouterError({ kind: 'certificate', cause });
}

function objection(
  { pinnedKey, protocol }: Endpoint,
  socket: RouterSocket,
): 'untrusted' | 'changed' | undefined {
  // Android checks no host name on a socket, so the binary API is pinned everywhere.
  if (!pinnedKey) return protocol === 'rest' && socket.trusted ? undefined : 'untrusted';
  if (!socket.peerKey) return 'untrusted';
  return hashPeerKey(socket.peerKey) === pinnedKey ? undefined : 'changed';
}
