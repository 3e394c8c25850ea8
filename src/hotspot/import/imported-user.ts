import type { WallTime } from '@/routeros/values/wall-time';
import type { Plan } from '../plan';
import { carryOver } from '../users/carry-over';
import type { NewUser } from '../users/new-user';
import { limitsOf, type Limits } from '../voucher/limits';
import type { FileUser } from './user-row';

/** A file that says nothing of time or of data leaves that to the plan. */
export const lacksLimits = ({ timeLimit, dataLimit }: FileUser): boolean =>
  timeLimit === undefined || dataLimit === undefined;

/** `sold` is what the plan's cards have, and stands in for a column that the file lacks. */
export function importedUser(
  user: FileUser,
  { name: profile, terms }: Plan,
  sold: Limits,
  sureTime: WallTime | undefined,
): NewUser {
  const namesData = [user.dataLimit, user.uploadLimit, user.downloadLimit].some(
    (limit) => limit !== undefined,
  );
  const limits = { ...limitsOf(namesData ? user : sold), timeLimit: user.timeLimit ?? sold.timeLimit };
  return carryOver({ ...user, ...limits, profile }, sureTime, 'imported', terms);
}
