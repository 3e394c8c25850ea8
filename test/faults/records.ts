import { putBack } from '@/hotspot/backup/put-back';
import { readBackup } from '@/hotspot/backup/read-backup';
import { restoreBackup } from '@/hotspot/backup/restore';
import { takeSnapshot } from '@/hotspot/backup/take-snapshot';
import { writeBackup } from '@/hotspot/backup/write-backup';
import { previewImport } from '@/hotspot/import/preview';
import { readUserFile } from '@/hotspot/import/read-user-file';
import { surveyRouter } from '@/hotspot/import/survey';
import { clearOldMonths, exportOldMonths, findOldMonths } from '@/hotspot/sales/clear';
import { openSalesCopy } from '@/hotspot/sales/copy';
import { addUsers } from '@/hotspot/users/add-users';
import { memoryDatabase } from '@/platform/database/memory';
import { readClock } from '@/routeros/menus/clock';
import { pick } from './pick';
import { names, wholeList } from './screens';
import { isStamped, PROFILES, USERS } from './vouchers';

const PASSPHRASE = 'mango roof ladder 7';

/** Work that the app keeps no note of: its screen says to run it again, until it reports the end. */
async function untilFinished(scene, job) {
  const attempt = async (current) => {
    if ((await job(current)) && current.phone.alive) scene.site.unfinished.delete(attempt);
  };
  scene.site.unfinished.add(attempt);
  await attempt(scene);
}

export function importFile(first, choice) {
  const serial = ++first.world.serial;
  const codes = Array.from({ length: pick([2, 5], choice) }, (_, index) => `file${serial}n${index}`);
  const rowNames = [...codes, 'old0'];
  // The last row clashes with a user that the router has, unless that has gone.
  if (first.model.mayBeGone.has('old0') || !first.router.find(USERS, 'old0')) rowNames.pop();

  return untilFinished(first, async (scene) => {
    const { run } = scene.app;
    const plans = scene.router.rows(PROFILES).filter(({ name }) => /^(Removed|Kept)/.test(name));
    if (plans.length === 0) return false;
    const plan = plans.find(({ name }) => name.startsWith(pick(['Removed', 'Kept'], choice))) ?? plans[0];
    const lines = rowNames.map((name) => `${name},pw,${plan.name},vc-${200 + serial}-01.02.27-`);
    const file = await readUserFile(Buffer.from(['Username,Password,Profile,Comment', ...lines].join('\n')));
    const survey = await surveyRouter(scene.app, file);
    const { ready, missingProfiles } = await previewImport(file, survey, new Map());
    const wanted = ready
      .map(({ user }) => user)
      .filter(({ name }) => name !== 'old0' || survey.taken.has(name));
    await scene.confirm();
    const { outcomes } = await addUsers(run, wanted);
    outcomes.forEach(({ state }, index) => state === 'added' && scene.show(wanted[index]));
    // A disk that fills during an import may forget it. The file is the only record, so it is imported again.
    return (
      outcomes.every(({ state }) => state === 'added') &&
      missingProfiles.size === 0 &&
      !scene.model.diskIsFull
    );
  });
}

export async function clearSales(scene, choice) {
  const { run, storage, routerId } = scene.app;
  const salesCopy = await openSalesCopy(storage, routerId);
  const months = (await findOldMonths(run, salesCopy, await readClock(run))).slice(0, 1 + (choice % 3));
  const inFile = months.flatMap(({ rows }) => [...rows.values()].map(({ name }) => name));
  const exported = await exportOldMonths(months, async () => true);
  await scene.confirm(inFile);
  await clearOldMonths(run, salesCopy, exported);
}

export async function backUp(scene) {
  const { app, model, site, phone } = scene;
  const isDated = model.clocksAreRight(phone);
  const snapshot = await wholeList(
    () => names(model.users()),
    () => takeSnapshot(app),
    ({ users }) => names(users),
  );
  const file = await writeBackup(app.storage, new Map([[site.id, snapshot]]), PASSPHRASE, { cost: 1 });
  if (phone.alive)
    Object.assign(site, { backupFile: file, backupIsDated: isDated && model.clocksAreRight(phone) });
}

export async function restoreOldBackup(scene) {
  if (!scene.site.backupFile) await backUp(scene);
  await restoreBackup(scene.app.storage, await readBackup(scene.site.backupFile, PASSPHRASE));
}

export async function moveToNewPhone(scene) {
  const { phone } = scene;
  const file = await writeBackup(scene.app.storage, new Map(), PASSPHRASE, { cost: 1 });
  const restore = async () => {
    await phone.launch();
    await restoreBackup(phone.storage, await readBackup(file, PASSPHRASE));
  };
  phone.database = memoryDatabase();
  await restore().catch(() => {
    scene.calm();
    return restore();
  });
}

export async function replaceRouter(first) {
  const { site, model, router } = first;
  if (!site.backupFile) await backUp(first);
  const backup = await readBackup(site.backupFile, PASSPHRASE);
  const snapshot = backup.snapshots.get(site.id);

  first.writes();
  model.recordsLost(model.records());
  model.waitingLoginsLost();
  const { backupIsDated } = site;
  const saved = new Map(snapshot.users.map((user) => [user.name, user]));
  for (const name of model.shown.keys()) {
    // The backup cannot hold an import or a first login that came after it.
    const usedSince = model.used.has(name) && !isStamped(saved.get(name) ?? {});
    const importedSince = name.startsWith('file') && !saved.has(name);
    if (usedSince || importedSince) model.mayBeGone.add(name);
    if (isStamped(saved.get(name) ?? {})) model.mayExpire.add(name);
  }
  router.wipe();
  model.outsideChanges++;

  await untilFinished(first, async (scene) => {
    const allowForLosses = () => model.vouchers.restored(backupIsDated && model.clocksAreRight(scene.phone));
    allowForLosses();
    const result = await putBack(scene.app, { backup, routerId: site.id, snapshot }).finally(allowForLosses);
    return result.missing === 0 && result.failedPlans.size === 0 && !result.error && !model.diskIsFull;
  });
}
