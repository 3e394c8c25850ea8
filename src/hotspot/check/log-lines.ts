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
