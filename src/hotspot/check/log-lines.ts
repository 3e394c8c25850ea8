import type { LogEntry } from '@/routeros/menus/log';
import { shapeOf } from './typed-code';

/** A logging rule may put a prefix, such as `->: `, before the name. */
const ABOUT_A_LOGIN = /^(?:\S+: )?(.+?) \(([\d.]+)\): /;

function subjectOf({ topics, message }: LogEntry): { code: string; address: string } | undefined {
  const [, code, address] = (topics.includes('hotspot') && ABOUT_A_LOGIN.exec(message)) || [];
  return code && address ? { code, address } : undefined;
}

/** Newest first. Tries with a misread code are among them, since they are often the answer. */
export function logLinesOf(name: string, entries: readonly LogEntry[]): LogEntry[] {
  const shape = shapeOf(name);
  return entries
    .filter((entry) => {
      const subject = subjectOf(entry);
      return subject && shapeOf(subject.code) === shape;
    })
    .reverse();
}

export function lastCodeTriedFrom(address: string, entries: readonly LogEntry[]): string | undefined {
  return entries.map(subjectOf).findLast((subject) => subject?.address === address)?.code;
}

export interface FailedLogin {
  /** Of its line in the log. */
  id: string;
  /** What the customer typed, which may only look like the code. */
  code: string;
  address: string;
  /** In the router's words. */
  reason: string;
}

/** The last try with a code, if the router refused it and the user has not been changed since. */
export function lastFailedLogin(name: string, entries: readonly LogEntry[]): FailedLogin | undefined {
  const last = logLinesOf(name, entries).find(({ message }) => !message.includes('): trying to log in'));
  const [subject, reason] = last ? [subjectOf(last), /\): login failed: (.*)/.exec(last.message)?.[1]] : [];
  if (!last || !subject || !reason) return undefined;
  const since = entries.slice(entries.indexOf(last));
  const changed = since.some(({ message }) => message.includes(`hotspot user ${name} changed`));
  return changed ? undefined : { id: last.id, ...subject, reason };
}
