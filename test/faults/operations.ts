import { CLOCK_EVENTS } from './clocks';
import { addHour, addSomeData, bulkDelete, deleteFinished, renewOne, voidBatch } from './changing';
import { EVENTS, passTime } from './events';
import { finishIssuing, makeBatch, reprint, sell, settleVanished } from './issuing';
import { pick } from './pick';
import { editPlan, renamePlan, repair } from './plans';
import { readEveryScreen } from './readers';
import { backUp, clearSales, importFile, moveToNewPhone, replaceRouter, restoreOldBackup } from './records';
import { listSales } from './screens';

async function customersLogIn(scene, choice) {
  await scene.confirm();
  for (const who of [choice, choice >> 3]) EVENTS['customer logs in'](scene, who);
}

function customersUseData(scene, choice) {
  for (const who of [choice, choice >> 3, choice]) EVENTS['customer uses data'](scene, who);
}

/** Mostly the customers go home first, with time left on their vouchers. */
function wait({ world, router }, choice) {
  const leaving = choice % 3 > 0 ? router.rows('/ip/hotspot/active') : [];
  for (const session of leaving) router.customers.logout(session['.id']);
  passTime(world, pick([60, 7200, 25_000, 90_000], choice));
}

const changeClock = (scene, choice) => EVENTS[pick(Object.keys(CLOCK_EVENTS), choice)](scene, choice >> 3);

function makeRoom({ router, model }) {
  model.outsideChanges++;
  router.powerCut();
  router.freeDisk();
}

export const OPERATIONS = {
  batch: { weight: 5, play: makeBatch },
  'counter sale': { weight: 4, play: sell },
  'finish or give up': { weight: 3, play: finishIssuing },
  'put back missing codes': { weight: 1, play: settleVanished },
  reprint: { weight: 1, play: reprint },
  'customers log in': { weight: 5, play: customersLogIn },
  'customers use data': { weight: 3, play: customersUseData },
  'a clock changes': { weight: 3, play: changeClock },
  'time passes': {
    weight: 4,
    play: wait,
  },
  'wait and see': { weight: 1, play: (scene) => scene.confirm() },
  'power cut, then room is made': { weight: 1, play: makeRoom },
  renewal: { weight: 3, play: renewOne },
  'added time': { weight: 2, play: addHour },
  'added data': { weight: 1, play: addSomeData },
  'edit a plan': { weight: 3, play: editPlan },
  'rename a plan': { weight: 1, play: renamePlan },
  'expiry repair': { weight: 1, play: repair },
  'read every screen': { weight: 3, play: readEveryScreen },
  'bulk delete': { weight: 2, play: bulkDelete },
  'delete finished': { weight: 2, play: deleteFinished },
  void: { weight: 2, play: voidBatch },
  import: { weight: 2, play: importFile },
  'sales sync': { weight: 3, play: listSales },
  'clear old sales': { weight: 2, play: clearSales },
  backup: { weight: 2, play: backUp },
  'restore an old backup': { weight: 1, play: restoreOldBackup },
  'move to a new phone': { weight: 1, play: moveToNewPhone },
  'replace the router': { weight: 1, play: replaceRouter },
};
