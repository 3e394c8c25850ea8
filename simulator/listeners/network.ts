import { Lane, type Link } from './link';
import type { Wire } from './wire';

/** What crossed the network, on all ports together. */
export class Traffic {
  connections = 0;
  /** Bytes on the wire, TLS included. */
  bytesIn = 0;
  bytesOut = 0;
  /** What clients said, after TLS was taken off. */
  received: Buffer[] = [];
  /** Each HTTP request, as `GET /rest/log`. */
  httpRequests: string[] = [];
  /** The most requests that were ever waiting for their replies at once. */
  mostInFlight = 0;

  clear(): void {
    Object.assign(this, new Traffic());
  }
}

export class Network {
  readonly traffic = new Traffic();
  readonly inbound = new Lane();
  readonly outbound = new Lane();
  readonly wires = new Set<Wire>();
  link?: Link;
  down?: 'reset' | 'silent';
}
