import type { Run } from '@/routeros/command';
import { ifAvailable } from '@/routeros/menus/menu';
import { readCount } from '@/routeros/values/scalars';

/** Undefined from a server that can only send the rows themselves. */
export async function countRows(run: Run, menu: string): Promise<number | undefined> {
  const reply = await ifAvailable(run({ menu, verb: 'print', args: { 'count-only': '' } }));
  return reply && readCount(reply[0]?.ret);
}
