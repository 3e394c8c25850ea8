import { QUIT } from '../api/sentences';
import type { Endpoint } from '../endpoint';
import { authority } from '../rest/carrier';
import { clientHello } from '../tls/hello';
import { atEitherAddress } from '../wire/either-address';
import { converse, openSocket } from '../wire/socket';

const PROBE_MS = 2000;

/** Whether anything answers there. It attempts no login, so it leaks none and leaves no failure in the log. */
export function probeReachable(endpoint: Endpoint, signal?: AbortSignal): Promise<boolean> {
  async function answer(address: Endpoint): Promise<boolean> {
    const { host, port } = address;
    const socket = await openSocket({ host, port }, { timeoutMs: PROBE_MS, signal });
    await converse(socket, knock(address), PROBE_MS, (read) => read());
    return true;
  }
  return atEitherAddress(endpoint, answer).catch(() => false);
}

// A tunnel accepts connections even when the router behind it is down, so an open port is not enough.
function knock(endpoint: Endpoint): Uint8Array {
  if (endpoint.tls) return clientHello(endpoint.host);
  if (endpoint.protocol === 'api') return QUIT;
  return new TextEncoder().encode(`OPTIONS / HTTP/1.1\r\nHost: ${authority(endpoint)}\r\n\r\n`);
}
