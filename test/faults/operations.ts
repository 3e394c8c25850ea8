import { addHour, bulkDelete, deleteFinished, renewOne, voidBatch } from './changing';
import { EVENTS, passTime, pick } from './events';
import { finishIssuing, makeBatch, reprint, sell, settleVanished } from './issuing';
import { backUp, clearSales, importFile, moveToNewPhone, replaceRouter, restoreOldBackup } from './records';
import { listSales } from './screens';

async function customersLogIn(scene, choice) {
  await scene.confirm();
  for (const who of [choice, choice >> 3]) EVENTS['customer logs in'](scene, who);
}

function makeRoom({ router }) {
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
  'time passes': {
    weight: 2,
    play: ({ world }, choice) => passTime(world, pick([60, 7200, 90_000], choice)),
  },
  'power cut, then room is made': { weight: 1, play: makeRoom },
  renewal: { weight: 3, play: renewOne },
  'added time': { weight: 2, play: addHour },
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
