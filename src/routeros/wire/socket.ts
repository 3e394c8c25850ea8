import { timeLimit } from '@/lib/foreground';
import { connect } from '@/platform/socket';
import {
  SocketError,
  type ConnectOptions,
  type SocketFault,
  type SocketTarget,
} from '@/platform/socket/types';
import { RouterError, type Failure } from '../failure';
import { LIMITS } from './limits';

/** A socket that is read in turn, chunk by chunk. */
export interface RouterSocket {
  peerKey?: Uint8Array;
  trusted?: boolean;
  /** Open, with nothing unread. */
  readonly quiet: boolean;
  /** Undefined once either side has hung up. */
  read(): Promise<Uint8Array | undefined>;
  write(bytes: Uint8Array): void;
  close(): void;
}

const FAILURES: Record<SocketFault, Failure> = {
  'name-not-found': { kind: 'offline', cause: 'name-not-found' },
  'port-closed': { kind: 'offline', cause: 'port-closed' },
  unreachable: { kind: 'offline', cause: 'unreachable' },
  timeout: { kind: 'offline', cause: 'unreachable' },
  handshake: { kind: 'offline', cause: 'closed' },
  cancelled: { kind: 'cancelled' },
};

/** Checks no certificate. A login travels only on a link from `openTrustedSocket`. */
export async function openSocket(
  { host, port, tls }: SocketTarget,
  options: ConnectOptions,
): Promise<RouterSocket> {
  const socket = await connect({ host, port, tls }, options).catch((error: unknown) => {
    throw new RouterError(FAILURES[error instanceof SocketError ? error.fault : 'unreachable']);
  });
  const unread: Uint8Array[] = [];
  let unreadBytes = 0;
  let ended = false;
  let wake: (() => void) | undefined;

  function end(): void {
    ended = true;
    options.signal?.removeEventListener('abort', close);
    socket.close();
    wake?.();
  }

  function close(): void {
    unread.length = 0;
    end();
  }

  options.signal?.addEventListener('abort', close);
  if (options.signal?.aborted) close();
  socket.listen({
    onData(bytes) {
      unread.push(bytes);
      unreadBytes += bytes.length;
      if (unreadBytes > LIMITS.replyBytes) close();
      wake?.();
    },
    onClose: end,
  });

  return {
    peerKey: socket.peerKey,
    trusted: socket.trusted,
    get quiet() {
      return !ended && unread.length === 0;
    },
    async read() {
      if (!ended && unread.length === 0) await new Promise<void>((resolve) => (wake = resolve));
      const bytes = unread.shift();
      unreadBytes -= bytes?.length ?? 0;
      return bytes;
    },
    write(bytes) {
      if (!ended) socket.write(bytes);
    },
    close,
  };
}

/** Sends one message on a link of its own, and gives `listen` a limited time for the answer. */
export async function converse<T>(
  link: RouterSocket,
  message: Uint8Array,
  timeoutMs: number,
  listen: (read: () => Promise<Uint8Array>) => Promise<T>,
): Promise<T> {
  let silence: Failure = { kind: 'offline', cause: 'closed' };
  const liftLimit = timeLimit(timeoutMs, () => {
    silence = { kind: 'timeout' };
    link.close();
  });
  try {
    link.write(message);
    return await listen(async () => (await link.read()) ?? Promise.reject(new RouterError(silence)));
  } finally {
    liftLimit();
    link.close();
  }
}
