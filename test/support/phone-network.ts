const STANDARD_PORTS = [80, 443, 8728, 8729, 9100];

/**
 * The network as the faked phone sees it. No test can reach beyond its own listeners: a name is never
 * looked up, only loopback is dialled, and the standard ports there count as closed.
 */
export const phoneNetwork = {
  /** Whose error texts, certificate shapes and quirks the socket has. */
  platform: 'ios' as 'ios' | 'android',
  /** Made-up hosts, each with its open ports and the loopback ports that serve them. */
  hosts: new Map<string, Record<number, number>>(),
  /** Certificates (PEM) that the system's HTTP stack trusts. */
  authorities: [] as string[],
  /** Every `host:port` that the app tried to reach. */
  dialled: [] as string[],

  reset() {
    this.platform = 'ios';
    this.hosts.clear();
    this.authorities = [];
    this.dialled = [];
  },
};

export type Route = { host: string; port: number } | 'name-not-found' | 'port-closed' | 'unreachable';

export function route(host: string, port: number): Route {
  phoneNetwork.dialled.push(`${host}:${port}`);
  const ports = phoneNetwork.hosts.get(host);
  if (ports) return ports[port] ? { host: '127.0.0.1', port: ports[port] } : 'port-closed';
  if (!/^(localhost|127\.0\.0\.1|::1)$/.test(host))
    return /^[\d.]+$|:/.test(host) ? 'unreachable' : 'name-not-found';
  if (STANDARD_PORTS.includes(port)) return 'port-closed';
  return { host: host === 'localhost' ? '127.0.0.1' : host, port };
}
