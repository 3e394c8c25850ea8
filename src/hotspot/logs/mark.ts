import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { LogEntry } from '@/routeros/menus/log';

/** A place in the log. Ids start again after a reboot, so an id alone could be another entry's. */
export interface LogMark {
  id: string;
  clock: string;
  /** Stands for the text, which may hold a voucher code and is not to be stored. */
  digest: string;
}

/** Minutes and seconds: the rest of a printed time changes at midnight, or with the time zone. */
const clockOf = ({ time }: LogEntry): string => time.slice(-5);

const digestOf = ({ topics, message }: LogEntry): string =>
  bytesToHex(sha256(utf8ToBytes(`${topics.join()} ${message}`))).slice(0, 16);

/** Null for the start of an empty log. */
export function markOf(entry: LogEntry | undefined): LogMark | null {
  return entry ? { id: entry.id, clock: clockOf(entry), digest: digestOf(entry) } : null;
}

export function readsLike(entry: LogEntry, mark: LogMark): boolean {
  return clockOf(entry) === mark.clock && digestOf(entry) === mark.digest;
}

export function saysRebooted({ topics, message }: LogEntry): boolean {
  return topics.includes('system') && /\brouter (was )?rebooted\b/.test(message);
}

/** All of them once the marked entry is gone, as it is from a log that has wrapped or started again. */
export function entriesAfter(entries: readonly LogEntry[], mark: LogMark | null): LogEntry[] {
  if (!mark) return [...entries];
  const place = entries.findIndex((entry) => entry.id === mark.id && readsLike(entry, mark));
  if (place >= 0) return entries.slice(place + 1);
  // A log that is kept on disk comes back from a reboot under other ids.
  const kept = entries.slice(0, Math.max(0, entries.findLastIndex(saysRebooted)));
  return entries.slice(kept.findLastIndex((entry) => readsLike(entry, mark)) + 1);
}
