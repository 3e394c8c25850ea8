import type { Command, Row, Run, RunOptions } from '../command';
import { failedWith, hungUp, RouterError } from '../failure';
import { isRead, type Send } from '../wire/transport';

interface Caller {
  onRows: RunOptions['onRows'];
  resolve(rows: Row[]): void;
  reject(error: unknown): void;
}

interface Job {
  command: Command;
  options: RunOptions;
  /** Set for a poll, which identical polls join while it waits. */
  key?: string;
  callers: Set<Caller>;
}

/** Actions go first, in order. Reads may overlap each other; a write runs alone. */
export function createQueue(send: Send, parallelReads: number): { run: Run; close(): void } {
  let waiting: Job[] = [];
  const running = new Set<Job>();
  let closed = false;

  function advance(): void {
    for (;;) {
      const next = waiting.find((job) => job.options.priority !== 'poll') ?? waiting[0];
      if (!next || !mayStart(next)) return;
      waiting.splice(waiting.indexOf(next), 1);
      void start(next);
    }
  }

  function mayStart(job: Job): boolean {
    if (running.size === 0) return true;
    return running.size < parallelReads && [job, ...running].every(mayOverlap);
  }

  async function start(job: Job): Promise<void> {
    const { command, options, callers } = job;
    running.add(job);
    try {
      const rows = await send(command, {
        priority: options.priority,
        long: options.long,
        asBytes: options.asBytes,
        onRows: (some) => callers.forEach((caller) => some.length > 0 && caller.onRows?.(some)),
      });
      callers.forEach((caller) => caller.resolve([...rows]));
    } catch (error) {
      callers.forEach((caller) => caller.reject(error));
      if (wouldRecur(error)) drop((other) => isRead(other.command), error);
    }
    running.delete(job);
    advance();
  }

  function drop(chosen: (job: Job) => boolean, error: unknown): void {
    for (const job of waiting.filter(chosen)) job.callers.forEach((caller) => caller.reject(error));
    waiting = waiting.filter((job) => !chosen(job));
  }

  function enqueue(command: Command, options: RunOptions): Job {
    const joinable = options.priority === 'poll' && isRead(command);
    const key = joinable ? JSON.stringify([command, options.long, options.asBytes]) : undefined;
    const same = key && waiting.find((job) => job.key === key);
    if (same) return same;
    const job = { command, options, key, callers: new Set<Caller>() };
    waiting.push(job);
    return job;
  }

  const run: Run = (command, options = {}) => {
    const { signal, onRows } = options;
    if (closed || signal?.aborted) return Promise.reject(new RouterError({ kind: 'cancelled' }));
    const job = enqueue(command, options);
    let leave: () => void;
    return new Promise<Row[]>((resolve, reject) => {
      const caller = { onRows, resolve, reject };
      leave = () => {
        if (!waiting.includes(job)) return;
        job.callers.delete(caller);
        reject(new RouterError({ kind: 'cancelled' }));
        waiting = waiting.filter(({ callers }) => callers.size > 0);
        advance();
      };
      job.callers.add(caller);
      signal?.addEventListener('abort', leave);
      advance();
    }).finally(() => signal?.removeEventListener('abort', leave));
  };

  return {
    run,
    close() {
      closed = true;
      drop(() => true, new RouterError({ kind: 'cancelled' }));
    },
  };
}

/** Replies that share a link are decoded alike. */
const mayOverlap = ({ command, options }: Job): boolean => isRead(command) && !options.asBytes;

/** Each waiting read would spend its own 8 s, or its own failed login, to learn the same. */
function wouldRecur(error: unknown): boolean {
  return !hungUp(error) && failedWith(error, 'offline', 'timeout', 'unauthorized', 'certificate');
}
