import TcpSocket from 'react-native-tcp-socket';
import { fromBase64 } from '@/lib/base64';
import { timeLimit } from '@/lib/foreground';
import { createInbox } from './inbox';
import { SocketError, type Connect, type Socket, type SocketFault } from './types';

type NativeSocket = InstanceType<typeof TcpSocket.Socket>;

// The library reports errors only as the system's text.
const FAULT_TEXTS: [RegExp, SocketFault][] = [
  [/resolve host|nodename nor servname|No address associated/i, 'name-not-found'],
  [/ECONNREFUSED|Connection refused/i, 'port-closed'],
  [/unreach|No route|(Host|Network) is down/i, 'unreachable'],
  [/timed out|after \d+ms/i, 'timeout'],
];

/** Relies on patches/react-native-tcp-socket.patch. */
export const connect: Connect = ({ host, port, tls }, { timeoutMs, signal }) =>
  new Promise((resolve, reject) => {
    if (signal?.aborted) return reject(new SocketError('cancelled'));
    // iOS rounds the timeout down to whole seconds, and Android leaves the handshake out of it.
    const options = { host, port, connectTimeout: timeoutMs + 1000 };
    const native = tls
      ? TcpSocket.connectTLS({ ...options, rejectUnauthorized: false } as typeof options)
      : TcpSocket.createConnection(options, () => {});
    const inbox = createInbox();
    let opening = true;

    const cancel = (): void => fail('cancelled');
    const liftLimit = timeLimit(timeoutMs, () => fail('timeout'));
    signal?.addEventListener('abort', cancel);

    function finishOpening(): boolean {
      const wasOpening = opening;
      opening = false;
      liftLimit();
      signal?.removeEventListener('abort', cancel);
      return wasOpening;
    }

    function fail(fault: SocketFault): void {
      if (!finishOpening()) return;
      release(native);
      reject(new SocketError(fault));
    }

    function onBroken(reason?: unknown): void {
      const known = FAULT_TEXTS.find(([text]) => text.test(String(reason)));
      fail(known?.[1] ?? (tls ? 'handshake' : 'unreachable'));
      release(native);
      inbox.onClose();
    }

    function onOpen(peerKey?: Uint8Array): void {
      if (!finishOpening()) return;
      native.setNoDelay(true);
      resolve({ peerKey, listen: inbox.listen, ...writer(native, inbox.mute) });
    }

    native.setEncoding('base64').on('data', (text) => inbox.onData(fromBase64(text as string)));
    native.on('error', onBroken);
    native.on('close', onBroken);
    if (native instanceof TcpSocket.TLSSocket) {
      native.on('secureConnect', () => {
        unsubscribe(innerSocket(native));
        void readPeerKey(native).then(onOpen);
      });
    } else {
      native.on('connect', () => onOpen());
    }
  });

function writer(native: NativeSocket, mute: () => void): Pick<Socket, 'write' | 'end' | 'close'> {
  let flushed = Promise.resolve();
  return {
    write(bytes) {
      if (native.destroyed) return;
      flushed = new Promise((done) => native.write(bytes, undefined, () => done()));
    },
    // On Android the library's own `end` drops what is still being written.
    end: () => void flushed.then(() => native.end()),
    close() {
      mute();
      release(native);
    },
  };
}

/** Undefined if the link has broken meanwhile. */
async function readPeerKey(
  native: InstanceType<typeof TcpSocket.TLSSocket>,
): Promise<Uint8Array | undefined> {
  try {
    const { pubkey } = await native.getPeerCertificate();
    return fromBase64(pubkey);
  } catch {
    return undefined;
  }
}

function release(native: NativeSocket): void {
  native.destroy();
  unsubscribe(native);
  unsubscribe(innerSocket(native));
}

// Two private members of the library. The plain socket inside a TLS one would decode every chunk a
// second time, and a socket that failed to open would keep its listeners for ever.
function innerSocket(native: NativeSocket): NativeSocket | undefined {
  return (native as { _socket?: NativeSocket })._socket;
}

function unsubscribe(native: unknown): void {
  (native as { _unregisterEvents(): void } | undefined)?._unregisterEvents();
}
