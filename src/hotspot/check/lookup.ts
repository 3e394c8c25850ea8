import type { Run } from '@/routeros/command';
import { sessions, type Session } from '@/routeros/menus/sessions';
import { userDetails, type UserDetail } from '@/routeros/menus/users';
import type { WallTime } from '@/routeros/values/wall-time';
import { glanceAtRouterTime } from '../clock/reading';
import { userOfSession } from '../sessions/session-user';
import type { Evidence } from '../voucher/evidence';
import { voucherStatus, type VoucherStatus } from '../voucher/status';
import { findDevice, type AskingDevice } from './device';
import { spellingsOf, type TypedCode } from './typed-code';

/** One user as the router had it a moment ago. */
export interface Reading {
  user: UserDetail;
  sessions: Session[];
  now: WallTime | undefined;
}

export interface Lookup {
  readings: Reading[];
  /** When the text named a device. */
  device?: AskingDevice;
}

/** A reading is newer than the rest of the evidence, and knows which of two namesakes a session belongs to. */
export function statusOf({ user, sessions: online, now }: Reading, evidence: Evidence): VoucherStatus {
  return voucherStatus(user, { ...evidence, now, sessionsByUser: new Map([[user.name, online]]) });
}

async function readingsOf(run: Run, found: readonly UserDetail[]): Promise<Reading[]> {
  if (found.length === 0) return [];
  const names = [...new Set(found.map(({ name }) => name))];
  const [online, { now }] = await Promise.all([sessions.list(run, { user: names }), glanceAtRouterTime(run)]);
  const readings = found.map((user): Reading => ({ user, sessions: [], now }));
  for (const session of online) {
    const named = found.filter(({ name }) => name === session.user);
    const owner = named.length > 1 ? await userOfSession(run, session) : named[0];
    readings.find(({ user }) => user.id === owner?.id)?.sessions.push(session);
  }
  return readings;
}

/** After a restore an id may be another user's, so a name that is known must match too. */
export async function readUser(
  run: Run,
  target: { id: string; name?: string },
): Promise<Reading | undefined> {
  const name = target.name ?? (await userDetails.get(run, target.id))?.name;
  if (name === undefined) return undefined;
  return (await readingsOf(run, await userDetails.list(run, { name }))).find(
    ({ user }) => user.id === target.id,
  );
}

/** A code costs no read of a whole table. `onFound` gets its users after the first round trip. */
export async function lookUp(
  run: Run,
  typed: TypedCode,
  onFound?: (users: UserDetail[]) => void,
): Promise<Lookup> {
  const named = await userDetails.list(run, { name: spellingsOf(typed.code) });
  if (named.length === 0 && (typed.macAddress ?? typed.address)) {
    const device = await findDevice(run, typed);
    return { device, readings: await readingsOf(run, await userDetails.list(run, { name: device.codes })) };
  }
  const exact = named.filter(({ name }) => name === typed.code);
  const found = exact.length > 0 ? exact : named;
  onFound?.(found);
  return { readings: await readingsOf(run, found) };
}
