import type { Endpoint, Login } from '../endpoint';
import { openTrustedSocket } from '../tls/trusted-socket';
import type { Timing } from '../wire/deadline';
import type { Transport } from '../wire/transport';
import { logIn } from './login';
import { createSession, type Session } from './session';

/** Keeps one login for as long as it works, since each new one writes to the router's log. */
export function createApiTransport(endpoint: Endpoint, login: Login, timing: Timing): Transport {
  const lifetime = new AbortController();
  let session: Session | undefined;
  let opening: Promise<Session> | undefined;

  async function open(): Promise<Session> {
    session?.retire();
    const socket = await openTrustedSocket(endpoint, {
      timeoutMs: timing.replyMs,
      signal: lifetime.signal,
    });
    const fresh = createSession(socket, timing);
    await logIn(fresh.send, login).catch((error: unknown) => {
      socket.close();
      throw error;
    });
    return (session = fresh);
  }

  return {
    parallelReads: 8,
    async send(command, options) {
      if (session?.usable) return session.send(command, options);
      opening ??= open().finally(() => (opening = undefined));
      return (await opening).send(command, options);
    },
    close: () => lifetime.abort(),
  };
}
