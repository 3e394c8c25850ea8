import { deleteOnPurpose } from '@/hotspot/batches/deletions';
import { readUser } from '@/hotspot/check/lookup';
import { keepOutOfStock, renew } from '@/hotspot/check/renew';
import { addData, addTime } from '@/hotspot/check/top-up';
import { unusedOf, voidUnused } from '@/hotspot/stock/unused';
import { removeUsers } from '@/hotspot/users/change-users';
import { isSpent, removeFinishedVouchers } from '@/hotspot/users/finished-vouchers';
import { issuedCodes } from '@/hotspot/voucher/issued';
import { isRehearsal, purchase } from './model';
import { pick } from './pick';
import { judgeUsers, listStock, listUsers, names, ourBatches } from './screens';
import { DATA_LIMIT, LIMITS, TIME_LIMIT } from './site';
import { demand } from './violation';
import { isStamped, USERS } from './vouchers';

/** `qualifies` is the operator's condition, judged by the router's own row at the moment of the tap. */
async function deleteChosen(scene, targets, remove, qualifies = () => true) {
  const { model, router } = scene;
  if (targets.length === 0) return;
  await scene.confirm([], names(targets));
  const due = names(targets).filter((name) => {
    const row = router.find(USERS, name);
    return !row || qualifies(row);
  });
  const excusedBefore = new Set(model.mayBeGone);
  for (const name of due) model.chosen.add(name);
  for (const name of names(targets)) model.mayBeGone.add(name);

  const { outcomes } = await remove();
  outcomes.forEach(({ state }, index) => {
    const { name } = targets[index];
    const there = router.find(USERS, name) !== undefined;
    demand(
      'only-chosen',
      !there || !['done', 'gone'].includes(state),
      `${name} was reported ${state}, and is still there`,
    );
    if (there && state !== 'unknown' && !excusedBefore.has(name)) model.mayBeGone.delete(name);
  });
}

const onPurpose = (scene, targets, remove) => () => deleteOnPurpose(scene.app, targets, remove);

export async function bulkDelete(scene, choice) {
  const targets = (await listUsers(scene)).filter((_, index) => (choice >> (index % 10)) & 1);
  await deleteChosen(
    scene,
    targets,
    onPurpose(scene, targets, () => removeUsers(scene.app.run, targets)),
  );
}

export async function deleteFinished(scene) {
  const targets = (await judgeUsers(scene)).entries.flatMap(({ user, status }) =>
    isSpent(status) ? [user] : [],
  );
  const remove = () => removeFinishedVouchers(scene.app, targets);
  await deleteChosen(
    scene,
    targets,
    onPurpose(scene, targets, remove),
    (row) => !scene.model.vouchers.isOwed(row),
  );
}

export async function voidBatch(scene, choice) {
  const batch = pick((await listStock(scene)).batches, choice);
  if (!batch) return;
  const neverUsed = ({ name, comment }) =>
    comment === batch.key && scene.model.sales.get(purchase(name, comment)) !== true;
  await deleteChosen(scene, unusedOf(batch), () => voidUnused(scene.app, batch), neverUsed);
}

/** After a failure the sheet stays open, and the operator taps again. */
async function fixOne(scene, choice, fix) {
  const listed = pick(
    (await listUsers(scene)).filter(({ name }) => !isRehearsal(name)),
    choice,
  );
  const shown = listed && (await readUser(scene.app.run, listed))?.user;
  if (!shown) return;
  await scene.confirm([shown.name]);
  const { outcome } = await fix(shown).catch((error) => scene.tryAgain(error, () => fix(shown)));
  const applied = scene.writes().filter(({ verb }) => verb === 'set').length;
  demand('done-once', applied <= 1, `${shown.name} was changed ${applied} times`);
  demand('done-once', outcome !== 'done' || applied === 1, `${shown.name} was reported done, unchanged`);
}

export const renewOne = (scene, choice) =>
  fixOne(scene, choice, async (shown) => {
    scene.model.vouchers.all.get(shown.name).setAside = true;
    await keepOutOfStock(scene.app.storage, issuedCodes(ourBatches(scene)).get(shown.name));
    return renew(scene.app, shown, { profile: shown.profile, ...pick(LIMITS, choice >> 2) });
  });

export const addHour = (scene, choice) =>
  fixOne(scene, choice, async (shown) => {
    const voucher = scene.model.vouchers.all.get(shown.name);
    // Time is added from now to one that has run out.
    voucher.mayRunOn = true;
    const result = await addTime(scene.app.run, shown, 3600, TIME_LIMIT);
    if (result.outcome === 'done' && isStamped(shown)) voucher.added += 3600;
    return result;
  });

export const addSomeData = (scene, choice) =>
  fixOne(scene, choice, (shown) => addData(scene.app.run, shown, DATA_LIMIT));
