import { checkExpiry } from '@/hotspot/expiry/check';
import { repairExpiry } from '@/hotspot/expiry/repair';
import { planRepair, usersTouchedBy } from '@/hotspot/expiry/repair-plan';
import { plansOnSale } from '@/hotspot/profiles/plans-on-sale';
import { saveProfile } from '@/hotspot/profiles/save-profile';
import { profiles } from '@/routeros/menus/profiles';
import { pick } from './pick';
import { names } from './screens';
import { planOf, termsKey } from './vouchers';

/** Prices in whole units, and validities in seconds. */
const OTHER_TERMS = [
  [7000, 86_400],
  [2000, 7200],
  [5000, 3 * 86_400],
  [5000, 86_400],
];

/** Undefined on a replacement router that has no plan yet. */
export const pickPlan = async ({ app }, choice) => pick(plansOnSale(await profiles.list(app.run)), choice);

export function save({ app }, opened, changes) {
  const { name, sharedUsers, sessionTimeout, terms } = opened;
  const speed = { download: 0, upload: 0, extras: '' };
  return saveProfile(app, opened, { name, sharedUsers, sessionTimeout, speed, terms, ...changes });
}

export async function renamePlan(scene, choice) {
  const opened = await pickPlan(scene, choice);
  if (!opened) return;
  await scene.confirm();
  await save(scene, opened, { name: `${planOf(opened.name)} ${++scene.world.serial}` });
}

export async function editPlan(scene, choice) {
  const { vouchers } = scene.model;
  const opened = await pickPlan(scene, choice);
  if (!opened) return;
  const [price, validity] = pick(OTHER_TERMS, choice >> 1);
  const reachesStock = choice % 3 === 0;
  const edit = { plan: planOf(opened.name), terms: termsKey(price, validity) };
  await scene.confirm();
  const isEdit = vouchers.termsOfPlan(opened.name) !== edit.terms;
  const stock = () => (reachesStock && isEdit ? scene.model.stockOf(edit.plan) : []);
  for (const { voucher } of stock()) voucher.terms.add(edit.terms);
  vouchers.edit = edit;
  vouchers.earlierTerms.push({ plan: edit.plan, terms: vouchers.termsOfPlan(opened.name) });
  const wasFull = scene.model.diskIsFull;
  try {
    const terms = { ...opened.terms, price: price * 1000, validity };
    if ((await save(scene, opened, { terms, reachesStock })).kind !== 'saved') return;
    for (const { voucher } of stock().filter(({ isSure }) => isSure)) {
      voucher.formerTerms.push(...voucher.terms);
      voucher.terms = new Set([edit.terms]);
    }
  } finally {
    // A disk that fills during the edit may forget the earlier terms.
    if (!wasFull && scene.model.diskIsFull) vouchers.mayTake(edit);
    vouchers.edit = undefined;
  }
}

/** "Is expiry working?" Where the two clocks disagree, the operator knows which is right. */
export async function repair(scene) {
  const check = await checkExpiry(scene.app);
  const offered = planRepair(check, { phoneIsRight: scene.phone.clockError === 0 });
  if (!offered) return;
  const moved = offered.moved?.map(({ user }) => user) ?? [];
  await scene.confirm(names([...usersTouchedBy(offered), ...moved]));
  if ((await repairExpiry(scene.app, offered)).kind === 'repaired')
    scene.world.count(`effect: a repair of the ${offered.kind}`);
}
