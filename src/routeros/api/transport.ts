import type { Timing } from '../deadline';
import type { Endpoint, Login } from '../endpoint';
import { openTrustedLink } from '../tls/trusted-link';
import type { SendOptions, Transport } from '../transport';
import { logIn } from './login';
import { createSession, type Session } from './session';

/** Keeps one login for as long as it works, since each new one writes to the router's log. */
export function createApiTransport(endpoint: Endpoint, login: Login, timing: Timing): Transport {
  const lifetime = new AbortController();
  let session: Session | undefined;
  let opening: Promise<Session> | undefined;

  async function open({ priority }: SendOptions): Promise<Session> {
    session?.retire();
    const link = await openTrustedLink(endpoint, {
      timeoutMs: timing.replyMs,
      priority,
      signal: lifetime.signal,
    });
    const fresh = createSession(link, timing);
    await logIn(fresh.send, login).catch((error: unknown) => {
      link.close();
      throw error;
    });
    return (session = fresh);
  }

  return {
    parallelReads: 8,
    async send(command, options) {
      if (session?.usable) return session.send(command, options);
      opening ??= open(options).finally(() => (opening = undefined));
      return (await opening).send(command, options);
    },
    close: () => lifetime.abort(),
  };
}
