import type { Run } from '@/routeros/command';
import { users } from '@/routeros/menus/users';
import { put } from '@/storage/table';
import { DEFAULT_SITE, sites } from '@/storage/tables/sites';
import { hasVoucherComment } from '../comment/origin';
import type { RouterTarget } from '../router-target';

/** A login page with one box may send an empty password, and then a code that has one cannot log in. */
export async function stockLacksPasswords(run: Run): Promise<boolean> {
  const rows = await run(
    {
      menu: users.path,
      verb: 'print',
      fields: ['comment', 'password'],
      where: { uptime: '0s' },
      // Absent or empty. Asking for an empty value matches nothing.
      narrow: ['>password=', '#!'],
    },
    { long: true },
  );
  return rows.some(({ comment = '', password }) => password === '' && hasVoucherComment(comment));
}

export function rememberNoPassword({ storage, routerId }: RouterTarget, noPassword: boolean): Promise<void> {
  const place = { routerId };
  return storage.save(() => [
    put(sites, place, { ...(storage.get(sites, place) ?? DEFAULT_SITE), noPassword }),
  ]);
}
