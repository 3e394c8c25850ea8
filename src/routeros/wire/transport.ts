import type { Command, Row, RunOptions } from '../command';

export type SendOptions = Omit<RunOptions, 'signal'>;
export type Send = (command: Command, options: SendOptions) => Promise<Row[]>;

/** One protocol's way to carry a command. It connects when needed, and leaves order to the queue. */
export interface Transport {
  /** How many reads may be in flight together. */
  parallelReads: number;
  send: Send;
  close(): void;
}

const READ_VERBS = new Set(['print', 'get', 'monitor-traffic']);

/** Any other verb may change the router, so it runs alone and is never sent again. */
export function isRead({ verb }: Command): boolean {
  return READ_VERBS.has(verb);
}
