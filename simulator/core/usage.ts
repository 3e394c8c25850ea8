import type { Machine, Session } from './machine';
import { USERS } from './paths';
import type { Row } from './table';
import { formatDuration, parseDuration } from './time';

const BYTES_PER_PACKET = 1100;
const packets = (bytes: number): string => String(Math.ceil(bytes / BYTES_PER_PACKET));

export const counters = (upload: number, download: number): Row => ({
  'bytes-in': String(upload),
  'bytes-out': String(download),
  'packets-in': packets(upload),
  'packets-out': packets(download),
});

export function secondsLeft(user: Row): number {
  return (parseDuration(user['limit-uptime']) || Infinity) - (parseDuration(user.uptime) ?? 0);
}

/** What remains of each data limit that is set. */
export function bytesLeft(limits: Row, upload: number, download: number): [field: string, left: number][] {
  const used = {
    'limit-bytes-in': upload,
    'limit-bytes-out': download,
    'limit-bytes-total': upload + download,
  };
  return Object.entries(used)
    .filter(([field]) => Number(limits[field]) > 0)
    .map(([field, bytes]) => [field, Number(limits[field]) - bytes]);
}

export const userBytesLeft = (user: Row): [string, number][] =>
  bytesLeft(user, Number(user['bytes-in']), Number(user['bytes-out']));

/** Adds to the user's totals whatever the session has used since the last call. */
export function countUsage(machine: Machine, session: Session): void {
  const { user, counted, upload, download } = session;
  const seconds = machine.elapsed - session.startedAt;
  session.counted = { seconds, upload, download };
  if (machine.table(USERS).get(user['.id']) !== user) return;
  machine.table(USERS).update(user, {
    uptime: formatDuration((parseDuration(user.uptime) ?? 0) + seconds - counted.seconds),
    ...counters(
      Number(user['bytes-in']) + upload - counted.upload,
      Number(user['bytes-out']) + download - counted.download,
    ),
  });
}
