export interface SocketTarget {
  /** A name or an address; IPv6 without brackets. */
  host: string;
  port: number;
  /** Encrypts the link and accepts any certificate. The caller must check `peerKey` before it writes. */
  tls?: boolean;
}

export interface ConnectOptions {
  /** For the name lookup, the connection and the handshake together. */
  timeoutMs: number;
  signal?: AbortSignal;
}

export interface SocketListener {
  onData(bytes: Uint8Array): void;
  /** The peer hung up or the link broke. Called once, after all data, and never after `close()`. */
  onClose(): void;
}

export interface Socket {
  /** With TLS, the peer's public key: a DER SubjectPublicKeyInfo, or only the key bits inside it. */
  readonly peerKey?: Uint8Array;
  /** With TLS, whether the system trusts the certificate for this host. Only the computer can tell. */
  readonly trusted?: boolean;
  /** Call once. Whatever happened before the call is delivered then, in order. */
  listen(listener: SocketListener): void;
  /** Never throws: a broken link shows as `onClose`. */
  write(bytes: Uint8Array): void;
  /** Sends what was written and then hangs up, as a printer needs. `onClose` follows. */
  end(): void;
  /** Hangs up at once. Safe to call twice. */
  close(): void;
}

export type SocketFault =
  | 'name-not-found'
  | 'port-closed'
  | 'unreachable'
  | 'timeout'
  /** The port opened, but TLS could not be set up on it, for whatever reason. */
  | 'handshake'
  | 'cancelled';

export class SocketError extends Error {
  constructor(readonly fault: SocketFault) {
    super(fault);
    this.name = 'SocketError';
  }
}

/** Rejects only with a `SocketError`. */
export type Connect = (target: SocketTarget, options: ConnectOptions) => Promise<Socket>;
