/** Where a router listens and how far to trust it. */
export interface Endpoint {
  /** A name or an address; IPv6 without brackets. */
  host: string;
  port: number;
  protocol: 'rest' | 'api';
  tls: boolean;
  /** SHA-256, in hex, of the one public key that the operator approved. Without it the system decides. */
  pinnedKey?: string;
}

export interface Login {
  username: string;
  password: string;
}

export function defaultPort({ protocol, tls }: Pick<Endpoint, 'protocol' | 'tls'>): number {
  if (protocol === 'api') return tls ? 8729 : 8728;
  return tls ? 443 : 80;
}
