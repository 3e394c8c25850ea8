import net from 'node:net';
import tls from 'node:tls';
import type { RelayAnswer } from '../src/platform/socket/relay-protocol';
import type { SocketFault, SocketTarget } from '../src/platform/socket/types';

/** Takes only these three fields, since Node's own options could also name a file or a pipe. */
export function parseTarget(json: string): SocketTarget | undefined {
  try {
    const { host, port, tls } = JSON.parse(json) as SocketTarget;
    const valid =
      typeof host === 'string' && host !== '' && Number.isInteger(port) && port > 0 && port < 65536;
    return valid ? { host, port, tls: tls === true } : undefined;
  } catch {
    return undefined;
  }
}

function faultOf(error: NodeJS.ErrnoException): SocketFault {
  // A name with several addresses fails once for each.
  const attempts: NodeJS.ErrnoException[] = error instanceof AggregateError ? error.errors : [error];
  if (attempts.some(({ syscall }) => syscall === 'getaddrinfo')) return 'name-not-found';
  return attempts.some(({ code }) => code === 'ECONNREFUSED') ? 'port-closed' : 'unreachable';
}

function describePeer(socket: net.Socket): RelayAnswer {
  if (!(socket instanceof tls.TLSSocket)) return {};
  const key = socket.getPeerX509Certificate()?.publicKey.export({ type: 'spki', format: 'der' });
  return key ? { peerKey: key.toString('base64'), trusted: socket.authorized } : { fault: 'handshake' };
}

/** Connects, and answers once. Any certificate is let through: the app judges its key before writing. */
export function dial(target: SocketTarget, answer: (answer: RelayAnswer) => void): net.Socket {
  const { host, port } = target;
  const socket = target.tls
    ? tls.connect({ host, port, servername: net.isIP(host) ? undefined : host, rejectUnauthorized: false })
    : net.connect({ host, port });

  let stage: 'connecting' | 'handshake' | 'answered' = 'connecting';
  socket.setNoDelay();
  socket.once('connect', () => (stage = 'handshake'));
  socket.once(target.tls ? 'secureConnect' : 'connect', () => {
    stage = 'answered';
    answer(describePeer(socket));
  });
  socket.on('error', (error) => {
    if (stage !== 'answered') answer({ fault: stage === 'handshake' ? 'handshake' : faultOf(error) });
    stage = 'answered';
  });
  return socket;
}
