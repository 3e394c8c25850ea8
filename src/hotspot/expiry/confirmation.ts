import { groupBy } from '@/lib/group-by';
import { filterInSlices } from '@/lib/in-slices';
import { users, type HotspotUser } from '@/routeros/menus/users';
import { put } from '@/storage/table';
import { watchedPlans } from '@/storage/tables/expiry';
import { examineClock } from '../clock/reading';
import { readStamp } from '../comment/stamp';
import type { RouterTarget } from '../router-target';
import { usesOurMonitor } from '../scripts/script-owner';
import type { Evidence } from '../voucher/evidence';
import { voucherStatus } from '../voucher/status';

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

/** One whose counters are clean lost its stamp to a power cut, which says nothing about the script. */
function ranUnstamped(user: HotspotUser, evidence: Evidence): boolean {
  const { problem, stage, online, timeUsed, dataUsed } = voucherStatus(user, evidence);
  return (
    problem === 'never-stamped' && stage === 'in-use' && !user.disabled && (online || timeUsed + dataUsed > 0)
  );
}

/** The lists may have been read at different moments, so each suspect is read again. */
async function wasMissed(
  { run }: RouterTarget,
  suspects: HotspotUser[],
  evidence: Evidence,
): Promise<boolean> {
  if (suspects.length === 0) return false;
  if (!(await examineClock(run))?.trusted) return false;
  for (const { id } of suspects) {
    const user = await users.get(run, id);
    if (user && ranUnstamped(user, evidence)) return true;
  }
  return false;
}

/** The state of each of our plans with a validity, by profile id. A confirmation outlives its voucher. */
export async function confirmPlans(
  target: RouterTarget,

  allUsers: readonly HotspotUser[],
  evidence: Evidence,
): Promise<Map<string, Confirmation>> {
  const { storage, routerId } = target;
  const byProfile = groupBy(allUsers, ({ profile }) => profile);
  const states = new Map<string, Confirmation>();
  for (const { id, name } of evidence.allProfiles.filter(usesOurMonitor)) {
    const known = storage.get(watchedPlans, { routerId, id });
    const earlier = new Set(known?.earlierUsers);
    const members = (byProfile.get(name) ?? []).filter((user) => !earlier.has(user.id));
    const confirmed = known?.confirmed || members.some(hasOurStamp);
    if (confirmed && !known?.confirmed) {
      await storage.save([
        put(watchedPlans, { routerId, id }, { name, confirmed, earlierUsers: [...earlier] }),
      ]);
    }
    const suspects = await filterInSlices(members, (user) => ranUnstamped(user, evidence));
    const failing = await wasMissed(target, suspects, evidence);
    states.set(id, failing ? 'failing' : confirmed ? 'confirmed' : 'unconfirmed');
  }
  return states;
}
