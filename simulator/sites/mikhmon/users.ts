import { USERS } from '../../core/paths';
import type { Router } from '../../core/router';
import { DAY, formatDuration, toSeconds } from '../../core/time';
import { counters } from '../../core/usage';
import { batchComment, stampIn, voucherFields, type Plan } from '../foreign-plans';
import { deviceName } from '../life';
import { putOnline } from '../online';
import { NOTES, PLANS, type MikhmonSize, type MikhmonTruth } from './shape';

const BATCH_SIZE = 200;

function stateOf(index: number): keyof MikhmonTruth['users'] {
  if (index % 100 < 2) return index % 100 ? 'unstamped' : 'damaged';
  if (index % 100 < 8) return 'overdue';
  if (index % 100 < 20) return 'expired';
  return index % 100 < 30 ? 'resting' : 'unused';
}

export function addUsers(
  router: Router,
  size: MikhmonSize,
  nextCode: () => string,
): Omit<MikhmonTruth, 'sales'> {
  const { machine } = router;
  const { random, wall } = machine;
  const users = { unused: 0, online: 0, resting: 0, expired: 0, overdue: 0, unstamped: 0, damaged: 0 };
  const unusedByProfile: Record<string, number> = {};
  const unusedByBatch: Record<string, number> = {};
  for (let index = 0; index < size.users; index++) {
    const number = Math.floor(index / BATCH_SIZE);
    const plan = PLANS[number % PLANS.length] as Plan;
    const batch = batchComment(
      number * 7,
      wall - (1 + (number % 60)) * DAY,
      NOTES[number % 3] + (number % 5 ? '' : '-b'),
    );
    const state = index < size.sessions ? 'online' : stateOf(index * 37);
    const name = nextCode();
    users[state]++;
    if (state === 'unused') {
      unusedByProfile[plan.name] = (unusedByProfile[plan.name] ?? 0) + 1;
      unusedByBatch[batch] = (unusedByBatch[batch] ?? 0) + 1;
      router.add(USERS, voucherFields(plan, name, batch));
      continue;
    }
    const past = state === 'expired' || state === 'overdue';
    const ends =
      wall + (past ? -random.between(3600, 20 * DAY) : random.between(3600, toSeconds(plan.validity) - 7200));
    const stamp =
      stampIn(machine.atLeast(7, 10) && random.chance(60) ? 'iso' : 'named', ends) +
      random.pick(['', '', '', ' N', ' paid cash']);
    const comment = state === 'damaged' ? 'jan/02/mar/  14:05:0' : state === 'unstamped' ? batch : stamp;
    const seconds = random.between(60, 7000);
    const [upload, download] = [seconds * random.between(500, 4000), seconds * random.between(8000, 60_000)];
    const mac = random.mac();
    router.add(USERS, {
      ...voucherFields(plan, name, comment),
      ...(state !== 'online' && { uptime: formatDuration(seconds), ...counters(upload, download) }),
      ...(state === 'expired' && { 'limit-uptime': '1s' }),
      ...(plan.lock && { 'mac-address': mac }),
    });
    if (state === 'online')
      putOnline(router, name, { mac, hostName: deviceName(random), seconds, upload, download });
  }
  return { users, unusedByProfile, unusedByBatch };
}
