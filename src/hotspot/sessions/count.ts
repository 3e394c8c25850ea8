import type { Run } from '@/routeros/command';
import { countRows } from '@/routeros/menus/count-rows';
import { sessions } from '@/routeros/menus/sessions';

export interface SessionCount {
  online: number;
  /** Whether the router can count them itself, which spares sending the list. */
  routerCounts: boolean;
}

/** Pass the previous count, so that a router which cannot count is not asked again. */
export async function countSessions(run: Run, previous?: SessionCount): Promise<SessionCount> {
  const counted = previous?.routerCounts === false ? undefined : await countRows(run, sessions.path);
  if (counted !== undefined) return { online: counted, routerCounts: true };
  const rows = await run({ menu: sessions.path, verb: 'print', fields: ['.id'] });
  return { online: rows.length, routerCounts: false };
}
