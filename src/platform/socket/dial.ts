import { Buffer } from 'buffer';
import TcpSocket from 'react-native-tcp-socket';
import { createInbox } from './inbox';
import { SocketError, type Connect, type Socket, type SocketFault } from './types';

type NativeSocket = InstanceType<typeof TcpSocket.Socket>;

/** Android crashes when told to destroy a socket that its connecting thread has not registered yet. */
const REGISTRATION_MS = 100;

// The library reports errors only as the system's text.
const FAULT_TEXTS: [RegExp, SocketFault][] = [
  [/resolve host|nodename nor servname|No address associated/i, 'name-not-found'],
  [/ECONNREFUSED|Connection refused/i, 'port-closed'],
  [/unreach|No route|(Host|Network) is down/i, 'unreachable'],
  [/timed out|after \d+ms/i, 'timeout'],
];

/** Opens one connection with react-native-tcp-socket. */
export const dial: Connect = ({ host, port, tls }, { timeoutMs, signal }) =>
  new Promise((resolve, reject) => {
    // iOS rounds the timeout down to whole seconds, and Android leaves the handshake out of it.
    const options = { host, port, connectTimeout: timeoutMs + 1000 };
    const native = tls
      ? TcpSocket.connectTLS({ ...options, rejectUnauthorized: false } as typeof options)
      : TcpSocket.createConnection(options, () => {});
    const registered = new Promise((done) => setTimeout(done, REGISTRATION_MS));
    const inbox = createInbox();
    let opening = true;

    const cancel = (): void => void registered.then(() => fail('cancelled'));
    const timer = setTimeout(() => fail('timeout'), timeoutMs);
    signal?.addEventListener('abort', cancel);

    function finishOpening(): boolean {
      const wasOpening = opening;
      opening = false;
      clearTimeout(timer);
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
      if (signal?.aborted) return fail('cancelled');
      if (!finishOpening()) return;
      native.setNoDelay(true);
      resolve({ peerKey, listen: inbox.listen, ...writer(native, inbox.mute) });
    }

    native.on('data', (bytes) => inbox.onData(bytes as Uint8Array));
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

/** Undefined where the library cannot read it, as with an EC key on Android. */
async function readPeerKey(
  native: InstanceType<typeof TcpSocket.TLSSocket>,
): Promise<Uint8Array | undefined> {
  try {
    const { pubkey } = await native.getPeerCertificate();
    return Buffer.from(pubkey, 'base64');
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
