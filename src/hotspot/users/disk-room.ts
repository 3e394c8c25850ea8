import { RouterError } from '@/routeros/failure';
import { hasDiskRoom, type Resource } from '@/routeros/menus/resource';

/** A guess. */
const BYTES_PER_USER = 128;

export function demandRoom(board: Resource, newUsers: number): void {
  if (!hasDiskRoom(board, newUsers * BYTES_PER_USER)) throw new RouterError({ kind: 'disk-full' });
}
