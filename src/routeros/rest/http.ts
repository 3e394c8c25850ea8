import axios from 'axios';
import { Buffer } from 'buffer';
import { systemFetch } from '@/platform/http';
import type { Endpoint, Login } from '../endpoint';
import { failedWith, outcomeUnknown, RouterError } from '../failure';
import { openTrustedSocket } from '../tls/trusted-socket';
import { startDeadline, type Timing } from '../wire/deadline';
import type { SendOptions } from '../wire/transport';
import type { HttpCarrier, ReadBody } from './carrier';
import { readReply, type Reply } from './reply';
import type { RestRequest } from './requests';
import { socketCarrier } from './socket-carrier';
import { systemCarrier } from './system-carrier';

export interface Http {
  /** One at a time. */
  request(request: RestRequest, options: SendOptions): Promise<Reply>;
  close(): void;
}

/** The kept connection to one router's web server. */
export function createHttp(endpoint: Endpoint, login: Login | undefined, timing: Timing): Http {
  const client = axios.create({
    headers: { Accept: 'application/json', Authorization: login && basicAuth(login) },
    transformResponse: [],
  });
  const lifetime = new AbortController();
  let kept: HttpCarrier | undefined;
  let lastUsed = 0;

  async function open(): Promise<HttpCarrier> {
    const options = { timeoutMs: timing.replyMs, signal: lifetime.signal };
    if (options.signal.aborted) throw new RouterError({ kind: 'cancelled' });
    if (kept?.reusable && Date.now() - lastUsed < timing.idleMs) return kept;
    kept?.close();
    // The system may repeat a request whose connection broke, so it carries only what our socket cannot.
    if (systemFetch && endpoint.tls && !endpoint.pinnedKey)
      return systemCarrier(endpoint, systemFetch, options);
    return socketCarrier(endpoint, await openTrustedSocket(endpoint, options));
  }

  return {
    async request(request, options) {
      const carrier = (kept = await open());
      const deadline = startDeadline(timing, options.long, carrier.close);
      try {
        const { status, data } = await client.request<ReadBody>({ ...request, adapter: carrier.adapter });
        const read: ReadBody = async () => {
          const bytes = await data();
          if (deadline.expired) throw new RouterError({ kind: 'timeout' });
          if (options.long) deadline.extend();
          return bytes;
        };
        return await readReply(status, read, options);
      } catch (error) {
        if (outcomeUnknown(error) || failedWith(error, 'unauthorized', 'certificate')) carrier.close();
        throw deadline.expired ? new RouterError({ kind: 'timeout' }) : error;
      } finally {
        deadline.stop();
        lastUsed = Date.now();
      }
    },
    close() {
      lifetime.abort();
      kept?.close();
    },
  };
}

function basicAuth({ username, password }: Login): string {
  return `Basic ${Buffer.from(`${username}:${password}`).toString('base64')}`;
}
