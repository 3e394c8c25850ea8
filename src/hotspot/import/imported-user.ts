import type { WallTime } from '@/routeros/values/wall-time';
import type { Plan } from '../plan';
import { carryOver } from '../users/carry-over';
import type { NewUser } from '../users/new-user';
import type { FileUser } from './user-row';

/** A limit that the file has no column for is the plan's. */
export function importedUser(
  user: FileUser,
  { name: profile, terms }: Plan,
  sureTime: WallTime | undefined,
): NewUser {
  const { timeLimit = terms.timeLimit, dataLimit = terms.dataLimit } = user;
  return carryOver({ ...user, profile, timeLimit, dataLimit }, sureTime, 'imported', terms);
}
