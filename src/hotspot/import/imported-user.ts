import type { WallTime } from '@/routeros/values/wall-time';
import type { Plan } from '../plan';
import { carryOver } from '../users/carry-over';
import type { NewUser } from '../users/new-user';
import { EXPIRED_MARK } from '../voucher/ending';
import { amountLeft } from '../voucher/usage';
import type { FileUser } from './user-row';

/** A limit that the file has no column for is the plan's. */
export function importedUser(
  user: FileUser,
  { name: profile, terms }: Plan,
  now: WallTime | undefined,
): NewUser {
  const { timeUsed, dataUsed, timeLimit = terms.timeLimit, dataLimit = terms.dataLimit, ...kept } = user;
  const remainder = {
    comment: user.comment,
    stage: timeLimit === EXPIRED_MARK ? 'finished' : timeUsed + dataUsed > 0 ? 'in-use' : 'unused',
    timeLeft: amountLeft(timeLimit, timeUsed),
    dataLeft: amountLeft(dataLimit, dataUsed),
  } as const;
  return { ...kept, profile, ...carryOver(remainder, now, 'imported', terms) };
}
