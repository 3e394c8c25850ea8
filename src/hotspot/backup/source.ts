import type { Backup } from './backup';
import type { Snapshot } from './snapshot';

/** The router in a backup whose plans and users are to be put on another. */
export interface Source {
  backup: Backup;
  routerId: string;
  snapshot: Snapshot;
}
