import type { Run } from '@/routeros/command';
import { ifAvailable } from '@/routeros/menus/menu';
import { storedScripts } from '@/routeros/menus/stored-scripts';
import { LIVE } from './scripts/edition';

const NOT_A_SALE = [`comment=${LIVE.salesComment}`, '#!'];

/** Users whose first login the router has noted and not stamped yet. After a power cut they look unused. */
export async function readWaitingLogins(run: Run): Promise<Set<string>> {
  const print = { menu: storedScripts.path, verb: 'print', fields: ['comment'], narrow: NOT_A_SALE };
  const rows = (await ifAvailable(run(print, { long: true }))) ?? [];
  return new Set(
    [LIVE.tag, LIVE.countingTag].flatMap((tag) =>
      rows.flatMap(({ comment }) => (comment?.startsWith(tag) ? [comment.slice(tag.length)] : [])),
    ),
  );
}
