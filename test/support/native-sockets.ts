import { EventEmitter } from 'node:events';
import net from 'node:net';
import tls from 'node:tls';
import { phoneNetwork, route } from './phone-network';

const ERROR_TEXTS = {
  ios: {
    'name-not-found': 'nodename nor servname provided, or not known',
    'port-closed': 'Connection refused',
    unreachable: 'No route to host',
    other: 'The operation couldn’t be completed. (kCFStreamErrorDomainSSL error -9806.)',
  },
  android: {
    'name-not-found': 'Unable to resolve host "router": No address associated with hostname',
    'port-closed':
      'failed to connect to /router (port 1) from /:: (port 2) after 9000ms: isConnected failed: ECONNREFUSED (Connection refused)',
    unreachable:
      'failed to connect to /router (port 1) from /:: (port 2) after 9000ms: isConnected failed: EHOSTUNREACH (No route to host)',
    other: 'Handshake failed',
  },
};

export const nativeEvents = new EventEmitter().setMaxListeners(0);
const sockets = new Map<number, net.Socket>();
const wantsTls = new Set<number>();
const onAndroid = () => phoneNetwork.platform === 'android';

function fail(id: number, fault: keyof typeof ERROR_TEXTS.ios) {
  nativeEvents.emit('error', { id, error: ERROR_TEXTS[phoneNetwork.platform][fault] });
}
nativeEvents.on('error', () => {});

/** The native half of react-native-tcp-socket, as its patched Java and Objective-C sources behave, on Node's sockets. */
export const TcpSockets = {
  startTLS: (id: number) => void wantsTls.add(id),

  connect(id: number, host: string, port: number) {
    const secure = wantsTls.delete(id);
    const target = route(host, port);
    if (typeof target === 'string') return void Promise.resolve().then(() => fail(id, target));

    const socket = secure ? tls.connect({ ...target, rejectUnauthorized: false }) : net.connect(target);
    let open = false;
    sockets.set(id, socket);
    socket.on(secure ? 'secureConnect' : 'connect', () => {
      open = true;
      nativeEvents.emit('connect', { id, connection: {} });
    });
    socket.on('data', (bytes) => nativeEvents.emit('data', { id, data: bytes.toString('base64') }));
    socket.on('end', () => open && nativeEvents.emit('end', { id }));
    socket.on('error', (error: NodeJS.ErrnoException) =>
      fail(id, error.code === 'ECONNREFUSED' ? 'port-closed' : 'other'),
    );
    socket.on('close', () => {
      sockets.delete(id);
      nativeEvents.emit('close', { id });
    });
  },

  write(id: number, base64: string, msgId: number) {
    sockets.get(id)?.write(Buffer.from(base64, 'base64'), () => nativeEvents.emit('written', { id, msgId }));
  },

  end(id: number) {
    const socket = sockets.get(id);
    if (onAndroid()) socket?.destroy();
    else socket?.end(() => socket.destroy());
  },

  destroy: (id: number) => void sockets.get(id)?.destroy(),
  setNoDelay: (id: number, noDelay: boolean) => void sockets.get(id)?.setNoDelay(noDelay),

  async getPeerCertificate(id: number) {
    const key = (sockets.get(id) as tls.TLSSocket).getPeerX509Certificate()!.publicKey;
    if (onAndroid()) return { pubkey: key.export({ type: 'spki', format: 'der' }).toString('base64') };
    if (key.asymmetricKeyType === 'rsa')
      return { pubkey: key.export({ type: 'pkcs1', format: 'der' }).toString('base64') };
    const { x, y } = key.export({ format: 'jwk' });
    const point = Buffer.concat([Buffer.of(4), Buffer.from(x!, 'base64url'), Buffer.from(y!, 'base64url')]);
    return { pubkey: point.toString('base64') };
  },
};
