import { SocketError, type Connect, type ConnectOptions, type Socket, type SocketTarget } from './types';

/** How long an attempt may keep a person waiting before it must give up its turn. */
const TURN_MS = 1800;

interface Attempt {
  target: SocketTarget;
  options: ConnectOptions;
  resolve(socket: Socket): void;
  reject(error: unknown): void;
}

/** Lets one connection be opened at a time. One that is interrupted starts again after the actions. */
export function createTurns(dial: Connect): Connect {
  const actions: Attempt[] = [];
  const polls: Attempt[] = [];
  let running: { overdue: boolean; stop(): void } | undefined;

  function advance(): void {
    if (running) {
      if (running.overdue && actions.length > 0) running.stop();
      return;
    }
    const next = actions.shift() ?? polls.shift();
    if (next) void take(next);
  }

  async function take(attempt: Attempt): Promise<void> {
    const { target, options } = attempt;
    const controller = new AbortController();
    const turn = { overdue: false, stop: () => controller.abort() };
    const timer = setTimeout(() => {
      turn.overdue = true;
      advance();
    }, TURN_MS);
    running = turn;
    options.signal?.addEventListener('abort', turn.stop);
    try {
      attempt.resolve(await dial(target, { ...options, signal: controller.signal }));
    } catch (error) {
      const interrupted = controller.signal.aborted && !options.signal?.aborted;
      if (interrupted) polls.unshift(attempt);
      else attempt.reject(error);
    } finally {
      options.signal?.removeEventListener('abort', turn.stop);
      clearTimeout(timer);
      running = undefined;
      advance();
    }
  }

  return (target, options) => {
    const { signal, priority } = options;
    if (signal?.aborted) return Promise.reject(new SocketError('cancelled'));
    let leave: () => void;
    return new Promise<Socket>((resolve, reject) => {
      const attempt = { target, options, resolve, reject };
      leave = () => {
        for (const line of [actions, polls]) {
          if (!line.includes(attempt)) continue;
          line.splice(line.indexOf(attempt), 1);
          reject(new SocketError('cancelled'));
        }
      };
      signal?.addEventListener('abort', leave);
      (priority === 'poll' ? polls : actions).push(attempt);
      advance();
    }).finally(() => signal?.removeEventListener('abort', leave));
  };
}
