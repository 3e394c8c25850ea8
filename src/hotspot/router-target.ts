import type { Run } from '@/routeros/command';
import type { Storage } from '@/storage/storage';

/** A router, and where the phone keeps what it knows about it. */
export interface RouterTarget {
  run: Run;
  storage: Storage;
  routerId: string;
}
