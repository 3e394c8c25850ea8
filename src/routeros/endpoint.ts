/** Where a router listens and how far to trust it. */
export interface Endpoint {
  /** A name or an address; IPv6 without brackets. */
  host: string;
  port: number;
  protocol: 'rest' | 'api';
  tls: boolean;
  /** SHA-256, in hex, of the one public key that the operator approved. Without it the system decides. */
  pinnedKey?: string;
  /** Another way to the same service. It is used only under the pinned key. */
  away?: { host: string; port: number };
}

export interface Login {
  username: string;
  password: string;
}

export function defaultPort({ protocol, tls }: Pick<Endpoint, 'protocol' | 'tls'>): number {
  if (protocol === 'api') return tls ? 8729 : 8728;
  return tls ? 443 : 80;
}
