import { changedFields, isEmpty } from '@/lib/changed-fields';
import type { Run } from '@/routeros/command';
import { outcomeUnknown, RouterError } from '@/routeros/failure';
import type { Session } from '@/routeros/menus/sessions';
import type { UserDetail, UserFields } from '@/routeros/menus/users';
import { MINUTE } from '@/routeros/values/duration';
import { disconnect } from '../sessions/disconnect';
import { setKeepingNote } from '../users/foreign-bytes';
import { isPastDue } from '../voucher/ending';
import { alone } from './alone';
import { readUser, type Reading } from './lookup';

const MONITOR_MARGIN = 5 * MINUTE;

export type Obstacle =
  | 'nothing-to-extend'
  | 'no-clock'
  | 'unreadable'
  | 'plan-gone'
  | 'still-online'
  | 'limits-unknown'
  | 'claimed';

export interface FixResult {
  /** `overtaken` sent nothing, because an earlier try or another phone seems to have done it. */
  outcome: 'done' | 'overtaken' | Obstacle;
  /** The user as it is afterwards. */
  reading: Reading;
}

export interface Fix {
  /** For a fix that must never be applied twice: whether the user shows it already. */
  alreadyApplied?: (user: UserDetail) => boolean;
  /** After a lost reply: whether the user shows this very write. `alreadyApplied` when left out. */
  shows?: (user: UserDetail, sent: UserFields) => boolean;
  /** Does whatever must come first, and says what the user should have. */
  prepare(fresh: Reading): Promise<UserFields | Obstacle> | UserFields | Obstacle;
}

export async function readAfresh(run: Run, shown: UserDetail): Promise<Reading> {
  const reading = await readUser(run, shown);
  if (!reading) throw new RouterError({ kind: 'not-found' });
  return reading;
}

/** After any failure it may be called again with the same `shown`, the user as the operator saw it. */
export async function applyFix(run: Run, shown: UserDetail, fix: Fix): Promise<FixResult> {
  const fresh = await readAfresh(run, shown);
  if (fix.alreadyApplied?.(fresh.user)) return { outcome: 'overtaken', reading: fresh };
  const fields = await fix.prepare(fresh);
  if (typeof fields === 'string') return { outcome: fields, reading: fresh };
  const changes = changedFields(fresh.user, fields);
  // The monitor may mark it expired between our read and our write.
  if (fields.timeLimit !== undefined && isPastDue(fresh.user, (fresh.now ?? 0) + MONITOR_MARGIN)) {
    changes.timeLimit = fields.timeLimit;
  }
  try {
    await setKeepingNote(run, fresh.user, changes);
  } catch (error) {
    if (!outcomeUnknown(error)) throw error;
    const reading = await readAfresh(run, shown);
    // A login may have stamped or tied the user again since.
    const arrived =
      (fix.shows ?? fix.alreadyApplied)?.(reading.user, changes) ??
      isEmpty(changedFields(reading.user, changes));
    if (!arrived) throw error;
    return { outcome: 'done', reading };
  }
  return { outcome: 'done', reading: await readAfresh(run, shown) };
}

/** For a fix that builds on what it has read, which would otherwise overwrite the same fix from a second device. */
export async function applyFixAlone(run: Run, shown: UserDetail, fix: Fix): Promise<FixResult> {
  const result = await alone(run, shown.id, () => applyFix(run, shown, fix));
  return result ?? { outcome: 'claimed', reading: await readAfresh(run, shown) };
}

/** False when one of the devices is still online afterwards. */
export async function endSessions(run: Run, sessions: readonly Session[]): Promise<boolean> {
  let allEnded = true;
  for (const session of sessions) {
    if ((await disconnect(run, session)).outcome === 'still-online') allEnded = false;
  }
  return allEnded;
}
