import { USERS } from '@simulator/core/paths';
import { rememberingChanges } from '@/hotspot/backup/remember-changes';
import { survey } from '@/hotspot/backup/survey';
import { takeSnapshot } from '@/hotspot/backup/take-snapshot';
import { savePlan } from '@/hotspot/expiry/save-plan';
import { RouterError } from '@/routeros/failure';
import { backupOf, putRouter, savedRouter } from './backups';
import { addVoucher, connectedSite, DAY_PLAN, phoneTimeOf } from './plans';

/** Until mocks are restored, the phone's clock follows the router's, `ahead` by that many milliseconds. */
export function phoneFollows(router, ahead = 0) {
  jest.spyOn(Date, 'now').mockImplementation(() => phoneTimeOf(router) + ahead);
}

/** A saved router with the plan `Day`. `backUp` makes its backup and opens it again. */
export async function siteToBackUp(options) {
  const site = await connectedSite(options);
  const {
    router,
    target: { run, storage, routerId },
  } = site;
  const target = { run: rememberingChanges(storage, routerId)(run), storage, routerId };
  await storage.save([putRouter(savedRouter())]);
  await savePlan(target, { fields: { name: 'Day', rateLimit: '1M/2M' }, terms: DAY_PLAN });
  return {
    ...site,
    target,
    addCards: (...names) => names.forEach((name) => addVoucher(router, name, { password: name })),
    names: () =>
      router
        .rows(USERS)
        .filter((row) => row.default !== 'true')
        .map(({ name }) => name)
        .sort(),
    wipe() {
      router.wipe();
      site.simulator.faults.dropConnections();
    },
    async backUp(reader = target) {
      const backup = await backupOf(storage, { r: await takeSnapshot(reader) });
      return { backup, routerId: 'r', snapshot: backup.snapshots.get('r') };
    },
  };
}

/** A link that dies once the router has done the command that `isLast` picks, before its reply. */
export function cutAfter(run, isLast) {
  let cut = false;
  return async (command, options) => {
    const rows = cut ? [] : await run(command, options);
    cut ||= Boolean(isLast(command));
    if (cut) throw new RouterError({ kind: 'timeout' });
    return rows;
  };
}

export const leftOutOn = async (target, source) => Object.fromEntries((await survey(target, source)).leftOut);
