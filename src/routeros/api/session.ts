import type { Row } from '../command';
import { hungUp, malformedReply, RouterError, type Failure } from '../failure';
import { startDeadline, type Deadline, type Timing } from '../wire/deadline';
import { LIMITS, refuseOver } from '../wire/limits';
import { paced } from '../wire/paced';
import { refusal } from '../wire/refusal';
import type { RouterSocket } from '../wire/socket';
import type { Send, SendOptions } from '../wire/transport';
import { commandWords, parseReply, startsLikeReply } from './sentences';
import { createSentenceReader, encodeSentence } from './words';

interface Call extends SendOptions {
  rows: Row[];
  /** How many rows `onRows` has had. */
  reported: number;
  size: number;
  trap?: string;
  deadline: Deadline;
  resolve(rows: Row[]): void;
  reject(error: unknown): void;
}

export interface Session {
  send: Send;
  readonly usable: boolean;
  /** Takes no more commands, and hangs up when those in flight are done. */
  retire(): void;
}

const CLOSED: Failure = { kind: 'offline', cause: 'closed' };
const OTHER_PROTOCOL: Failure = { kind: 'not-router', cause: 'other-protocol' };

/** Tagged commands on one link, whose replies may interleave. */
export function createSession(socket: RouterSocket, timing: Timing): Session {
  const calls = new Map<string, Call>();
  let lastTag = 0;
  let lastHeard: number | undefined;
  let retired = false;

  function finish(tag: string, error?: unknown): void {
    const call = calls.get(tag);
    calls.delete(tag);
    call?.deadline.stop();
    if (error) call?.reject(error);
    else call?.resolve(call.rows);
    if (retired && calls.size === 0) socket.close();
  }

  function report(call: Call): void {
    if (call.rows.length > call.reported) call.onRows?.(call.rows.slice(call.reported));
    call.reported = call.rows.length;
  }

  const wantsBytes = (): boolean => [...calls.values()].some(({ asBytes }) => asBytes);
  const take = createSentenceReader((words, size) => {
    const { type, tag = '', row } = parseReply(words);
    if (type === '!fatal') throw new RouterError(CLOSED);
    if (type[0] !== '!') throw malformedReply();
    const call = calls.get(tag);
    if (!call) return;
    refuseOver(LIMITS.replyBytes, (call.size += size));
    if (type === '!re') refuseOver(LIMITS.replyRows, call.rows.push(row));
    if (type === '!trap') call.trap ??= row.message ?? '';
    if (type !== '!done') return;
    if (call.trap !== undefined) return finish(tag, new RouterError(refusal(call.trap)));
    report(call);
    if (row.ret !== undefined) call.rows = [{ ret: row.ret }];
    finish(tag);
  }, wantsBytes);

  async function listen(): Promise<never> {
    const read = paced(socket.read);
    for (let bytes = await read(); bytes; bytes = await read()) {
      if (lastHeard === undefined && !startsLikeReply(bytes)) throw new RouterError(OTHER_PROTOCOL);
      lastHeard = Date.now();
      take(bytes);
      calls.forEach(report);
      // Other replies may be stuck behind a long one on the wire.
      if ([...calls.values()].some(({ long, size }) => long && size > 0)) {
        for (const { long, size, deadline } of calls.values()) {
          deadline.extend(long && size === 0 ? timing.longStartMs : timing.longGapMs);
        }
      }
    }
    throw new RouterError(CLOSED);
  }

  listen().catch((error: unknown) => {
    retired = true;
    socket.close();
    const cutOff = new RouterError({ kind: 'bad-reply', cause: 'cut-off' });
    for (const [tag, { rows }] of calls) finish(tag, hungUp(error) && rows.length > 0 ? cutOff : error);
  });

  return {
    send: (command, options) =>
      new Promise((resolve, reject) => {
        if (retired) return reject(new RouterError(CLOSED));
        const tag = String(++lastTag);
        const sentence = encodeSentence(commandWords(command, tag));
        // A dead link just goes silent, so a timeout is the only sign of one.
        const deadline = startDeadline(timing, options.long, () => {
          retired = true;
          finish(tag, new RouterError({ kind: 'timeout' }));
        });
        calls.set(tag, { ...options, rows: [], reported: 0, size: 0, deadline, resolve, reject });
        socket.write(sentence);
      }),
    get usable() {
      return !retired && Date.now() - (lastHeard ?? Date.now()) < timing.idleMs;
    },
    retire() {
      retired = true;
      if (calls.size === 0) socket.close();
    },
  };
}
