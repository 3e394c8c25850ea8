import { type } from 'arktype';
import type { Run } from '@/routeros/command';
import { defineMenu, ifAvailable } from '@/routeros/menus/menu';
import { readDuration } from '@/routeros/values/duration';

/** One of Mikhmon's Quick Print packages: a profile, and the limits that its vouchers get. */
export interface QuickPrint {
  id: string;
  label: string;
  profile: string;
  /** Undefined where its vouchers work on every hotspot server. */
  server: string | undefined;
  timeLimit: number;
  dataLimit: number;
}

/** Its copies of the validity, the prices and the lock go stale, so those are read from the profile. */
function readQuickPrint(id: string, source: string): QuickPrint | undefined {
  const [, label, server, , , , , profile, time, data] = source.split('#').map((field) => field.trim());
  const timeLimit = readDuration(time?.toLowerCase() || '0');
  if (!label || !profile || timeLimit === undefined || !/^\d*$/.test(data ?? 'missing')) return undefined;
  return {
    id,
    label,
    profile,
    server: server && server !== 'all' ? server : undefined,
    timeLimit,
    dataLimit: Number(data),
  };
}

const stored = defineMenu('/system/script', type({ '.id': 'string', 'source?': 'string' }), (row) =>
  readQuickPrint(row['.id'], row.source ?? ''),
);

export async function readQuickPrints(run: Run): Promise<QuickPrint[]> {
  // The router looks through all of its sales records to find them.
  const found = await ifAvailable(stored.list(run, { comment: 'QuickPrintMikhmon' }, { long: true }));
  return found?.filter((each) => each !== undefined) ?? [];
}
