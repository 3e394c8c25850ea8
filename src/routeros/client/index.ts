import { createApiTransport } from '../api/transport';
import type { Run } from '../command';
import type { Endpoint, Login } from '../endpoint';
import { failedWith, hungUp, malformedReply, RouterError } from '../failure';
import { createRestTransport } from '../rest/transport';
import { TIMING, type Timing } from '../wire/deadline';
import { withFilter } from '../wire/filter';
import { isRead, type Send } from '../wire/transport';
import { withEmptyPasswords } from './empty-passwords';
import { createQueue } from './queue';

export interface RouterClient {
  run: Run;
  /** Hangs up for good. Waiting and later commands fail as `cancelled`. */
  close(): void;
}

/** One connection and one queue for one router. Nothing is sent before the first command. */
export function createClient(endpoint: Endpoint, login: Login, timing?: Partial<Timing>): RouterClient {
  const createTransport = endpoint.protocol === 'api' ? createApiTransport : createRestTransport;
  const transport = createTransport(endpoint, login, { ...TIMING, ...timing });
  const queue = createQueue(
    withOwnErrors(withFilter(withSecondTry(transport.send))),
    transport.parallelReads,
  );
  return {
    run: withEmptyPasswords(queue.run, login.username),
    close() {
      queue.close();
      transport.close();
    },
  };
}

/**
 * A router that answered last time may have closed the kept connection since, or refuse a good login
 * once. Only what cannot have changed anything is tried again: a read, or a refused login.
 */
function withSecondTry(send: Send): Send {
  let working = false;
  const attempt: Send = async (command, options) => {
    const rows = await send(command, options);
    working = true;
    return rows;
  };
  return (command, options) => {
    const wasWorking = working;
    return attempt(command, options).catch((error: unknown) => {
      const harmless = failedWith(error, 'unauthorized') || (hungUp(error) && isRead(command));
      if (!harmless || !wasWorking) throw error;
      working = false;
      return attempt(command, options);
    });
  };
}

/** A library's error may hold the request, and with it the login, so none gets out. */
function withOwnErrors(send: Send): Send {
  return (command, options) =>
    send(command, options).catch((error: unknown) => {
      throw error instanceof RouterError ? error : malformedReply();
    });
}
