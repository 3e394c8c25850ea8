import { sharing } from '@/platform/share';
import { removeOrphanPasswords } from './saved-routers';
import type { Storage } from './storage';
import { orFail } from './storage-error';

/** Runs at each launch too, which finishes a delete or a clearing that was cut off. */
export async function removeLeftovers(storage: Storage): Promise<void> {
  // Side by side, so that one failing does not keep the other from running.
  await Promise.all([removeOrphanPasswords(storage), orFail('write-failed', sharing.removeExports)]);
}

/** The records go in one step, and then whatever lay outside the database. */
export async function clearAllData(storage: Storage): Promise<void> {
  await storage.clear();
  await removeLeftovers(storage);
}
