import { writeLog } from '../../core/log';
import { SCRIPTS } from '../../core/paths';
import type { Router } from '../../core/router';
import { addPlan, codeMaker } from '../foreign-plans';
import { addRecords } from './sales';
import { PLANS, type MikhmonSize, type MikhmonTruth } from './shape';
import { addUsers } from './users';

export type { MikhmonSize, MikhmonTruth };

/** A site that Mikhmon has run for a year, through the change of date format. Call it on the `empty` site. */
export function seedMikhmonSite(router: Router, wanted: Partial<MikhmonSize> = {}): MikhmonTruth {
  const size: MikhmonSize = {
    users: 5000,
    sessions: 200,
    records: 13_000,
    unreadableRecords: 3,
    logLines: 1000,
    salesSpan: 'year',
    ...wanted,
  };
  const { machine } = router;
  const nextCode = codeMaker(router);
  for (const plan of PLANS) addPlan(router, plan, 'named');
  router.add('/system/logging', { topics: 'hotspot,info,debug', action: 'disk', prefix: '->' });
  router.add(SCRIPTS, {
    name: 'Quick_Print_One-Day',
    source: '#One Day#all#vc#6#D#mix#Day-1#3h#1073741824#kiosk#1d#4000_5000#Enable',
    comment: 'QuickPrintMikhmon',
  });
  const truth = { ...addUsers(router, size, nextCode), sales: addRecords(router, size, nextCode) };

  const events = ['trying to log in by http-chap', 'logged in', 'logged out: keepalive timeout'];
  let visitor = '';
  for (let line = 0; line < size.logLines; line++) {
    if (line % 3 === 0) visitor = `${nextCode()} (10.5.50.${machine.random.between(2, 250)})`;
    const topics = line % 3 === 1 ? 'hotspot,account,info,debug' : 'hotspot,info,debug';
    writeLog(machine, topics, `${visitor}: ${events[line % 3]}`, machine.wall - (size.logLines - line) * 20);
  }
  return truth;
}
