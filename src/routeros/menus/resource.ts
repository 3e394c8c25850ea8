import { type } from 'arktype';
import { readDuration } from '../values/duration';
import { readCount } from '../values/scalars';
import { defineMenu } from './menu';

export interface Resource {
  cpuLoad: number;
  freeMemory: number;
  totalMemory: number;
  /** Both are 0 when the router does not report its disk. */
  freeDisk: number;
  totalDisk: number;
  uptime: number;
  version: string;
  boardName: string;
}

export const resource = defineMenu(
  '/system/resource',
  type({
    version: 'string',
    'board-name?': 'string',
    'cpu-load?': 'string',
    'free-memory?': 'string',
    'total-memory?': 'string',
    'free-hdd-space?': 'string',
    'total-hdd-space?': 'string',
    'uptime?': 'string',
  }),
  (row): Resource => ({
    cpuLoad: readCount(row['cpu-load']),
    freeMemory: readCount(row['free-memory']),
    totalMemory: readCount(row['total-memory']),
    freeDisk: readCount(row['free-hdd-space']),
    totalDisk: readCount(row['total-hdd-space']),
    uptime: readDuration(row.uptime ?? '0') ?? 0,
    version: row.version,
    boardName: row['board-name'] ?? '',
  }),
);

/** A guess, kept low because boards with 16 MB of flash work for years on a few hundred kB. */
const SPARE_BYTES = 64 * 1024;

/** A router with a full disk confirms new rows, and has forgotten them after its next reboot. */
export function hasDiskRoom({ freeDisk, totalDisk }: Resource, bytes: number, spare = SPARE_BYTES): boolean {
  return totalDisk === 0 || freeDisk >= spare + bytes;
}
