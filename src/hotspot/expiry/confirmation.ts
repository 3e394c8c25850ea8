import { groupBy } from '@/lib/group-by';
import { filterInSlices } from '@/lib/in-slices';
import type { Profile } from '@/routeros/menus/profiles';
import { resource } from '@/routeros/menus/resource';
import { users, type HotspotUser } from '@/routeros/menus/users';
import { put } from '@/storage/table';
import { watchedPlans } from '@/storage/tables/expiry';
import type { RouterTarget } from '../router-target';
import { readStamp } from '../stamp';
import { voucherStatus, type StatusContext } from '../voucher-status';
import { examineClock } from './clock';
import { usesOurMonitor } from './script-owner';

/** The self-test cannot fire the real hook, so only a customer's login confirms a plan. */
export type Confirmation = 'confirmed' | 'unconfirmed' | 'failing';

/** Mikhmon's stamps replace the comment, and ours keep it. */
function hasOurStamp({ comment }: HotspotUser): boolean {
  const stamp = readStamp(comment);
  return (
    typeof stamp === 'object' &&
    stamp.style === 'named' &&
    (/^(vc|up)/.test(stamp.note) || comment.endsWith(' '))
  );
}

/** The lists may have been read at different moments, so each suspect is read again. */
async function wasMissed(
  { run }: RouterTarget,
  suspects: HotspotUser[],
  context: StatusContext,
): Promise<boolean> {
  if (suspects.length === 0) return false;
  const { uptime } = await resource.only(run);
  if (!(await examineClock(run, uptime, Date.now()))?.trusted) return false;
  for (const { id } of suspects) {
    const user = await users.get(run, id);
    if (user && voucherStatus(user, context).problem === 'never-stamped') return true;
  }
  return false;
}

/** The state of each of our plans with a validity, by profile id. A confirmation outlives its voucher. */
export async function confirmPlans(
  target: RouterTarget,
  allProfiles: readonly Profile[],
  allUsers: readonly HotspotUser[],
  context: StatusContext,
): Promise<Map<string, Confirmation>> {
  const { storage, routerId } = target;
  const byProfile = groupBy(allUsers, ({ profile }) => profile);
  const states = new Map<string, Confirmation>();
  for (const { id, name } of allProfiles.filter(usesOurMonitor)) {
    const known = storage.get(watchedPlans, { routerId, id });
    const earlier = new Set(known?.earlierUsers);
    const members = (byProfile.get(name) ?? []).filter((user) => !earlier.has(user.id));
    const confirmed = known?.confirmed || members.some(hasOurStamp);
    if (confirmed && !known?.confirmed) {
      await storage.save([
        put(watchedPlans, { routerId, id }, { name, confirmed, earlierUsers: [...earlier] }),
      ]);
    }
    const suspects = await filterInSlices(members, (user) => {
      const { problem, stage } = voucherStatus(user, context);
      return problem === 'never-stamped' && stage === 'in-use' && !user.disabled;
    });
    const failing = await wasMissed(target, suspects, context);
    states.set(id, failing ? 'failing' : confirmed ? 'confirmed' : 'unconfirmed');
  }
  return states;
}
