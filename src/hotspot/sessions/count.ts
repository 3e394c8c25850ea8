import type { Run } from '@/routeros/command';
import { ifAvailable } from '@/routeros/menus/menu';
import { sessions } from '@/routeros/menus/sessions';
import { readCount } from '@/routeros/values/scalars';

export interface SessionCount {
  online: number;
  /** Whether the router can count them itself, which spares sending the list. */
  routerCounts: boolean;
}

/** Pass the previous count, so that a router which cannot count is not asked again. */
export async function countSessions(run: Run, previous?: SessionCount): Promise<SessionCount> {
  const print = { menu: sessions.path, verb: 'print' };
  if (previous?.routerCounts !== false) {
    const reply = await ifAvailable(run({ ...print, args: { 'count-only': '' } }));
    if (reply) return { online: readCount(reply[0]?.ret), routerCounts: true };
  }
  return { online: (await run({ ...print, fields: ['.id'] })).length, routerCounts: false };
}
