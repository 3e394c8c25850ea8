// A short schedule that shows each break, played before any random one. Each begins after a batch of three codes, so
// choices 0 to 2 pick Mikhmon's vouchers and 3 to 5 ours. Even ones of Mikhmon's, and ours, are removed at their end.

const fault = (kind, fields) => ({ kind, onWrite: true, at: 1, times: 1, choice: 0, ...fields });
const step = (operation, fields) => ({ operation, site: 0, choice: 0, faults: [], ...fields });

const on = (setup, steps) => ({
  steps,
  sites: [
    { setup, quirks: [] },
    { setup: 'api 6.49', quirks: [] },
  ],
});

const oldRouter = (...steps) => on('api 6.49', steps);

/** Something happens, and the operator does nothing. */
const happens = (meanwhile, choice = 0) => step('wait and see', { meanwhile, choice });
const logIn = (choice) => happens('customer logs in', choice);
const restart = step('power cut, then room is made');
const [minute, hours, day] = [4, 1, 7].map((choice) => step('time passes', { choice }));
const jumpAhead = happens("router's clock jumps", 2);
const startAhead = happens('router starts with a wrong clock', 14);
const zoneAhead = happens('router changes zone', 2);
const shortenPlan = step('edit a plan', { choice: 2 });
const deleteAll = step('bulk delete', { choice: 1023 });
const replace = step('replace the router');
const lostBatch = [step('batch', { faults: [fault('full disk')] }), restart];
/** `batch` picks the limits, and `use` its first code and traffic in both directions. */
const useUp = (batch, use) => oldRouter(step('batch', { choice: batch }), happens('customer uses data', use));
const struck = (operation, kind, fields, choice = 0) =>
  step(operation, { choice, faults: [fault(kind, fields)] });

export const SAVED_SCHEDULES = {
  'show unconfirmed codes': oldRouter(struck('batch', 'lost request', { times: 1000 })),
  'trust a script without reading back': on('rest 7.9', [
    struck('batch', 'power cut within a script', {}, 3),
  ]),
  'take any namesake for our user': oldRouter(struck('batch', 'second phone takes the name')),
  'resume without looking on the router': oldRouter(struck('batch', 'lost reply', { times: 1000 })),
  'send an unanswered code again under its old name': oldRouter(
    struck('batch', 'lost reply', { times: 1000 }),
    deleteAll,
  ),
  'delete before noting it on the phone': oldRouter(deleteAll),
  'repeat a fix without looking': oldRouter(struck('added time', 'lost reply', { at: 2, times: 1000 })),
  'hold a sale twice': oldRouter(step('sales sync'), happens('second phone clears a sale')),
  "use the other router's sales": oldRouter(step('sales sync')),
  'take a login page for an empty list': on('rest 7.9', [
    struck('bulk delete', 'login page', { onWrite: false, times: 2 }),
  ]),
  'carry on after a failed save': oldRouter(
    struck('bulk delete', 'store write fails', { times: 1000 }, 1023),
  ),
  'record a sale with no saved row first': oldRouter(
    happens('power fails during a login', 44),
    hours,
    logIn(44),
  ),
  'issue codes on a full disk': oldRouter(happens('full disk'), step('batch')),
  'not notice lost codes': oldRouter(...lostBatch),
  'put back a code that was sold': oldRouter(logIn(3), day),
  'delete by id alone': oldRouter(step('bulk delete', { choice: 1, meanwhile: 'ids change hands' })),
  'call a user with a new id gone': oldRouter(
    step('bulk delete', { choice: 1, meanwhile: 'ids change hands' }),
  ),
  'void without checking each voucher again': oldRouter(step('void', { meanwhile: 'customer logs in' })),
  'clear sales by id alone': oldRouter(logIn(3), step('clear old sales', { meanwhile: 'ids change hands' })),
  'let an old backup overwrite a batch': oldRouter(step('backup'), deleteAll, step('restore an old backup')),
  'put back spent codes from a backup': oldRouter(step('backup'), deleteAll, replace),
  'stamp by a clock that is not trusted': oldRouter(
    logIn(3),
    happens('router starts with a wrong clock', 7),
    logIn(4),
    hours,
  ),
  'overlook a time limit': oldRouter(logIn(3), step('time passes', { choice: 6 })),
  'overlook a limit on all data': useUp(4, 22),
  'overlook a limit on uploads': useUp(8, 33),
  'overlook a limit on downloads': useUp(12, 46),
  'count a renewed voucher as stock': oldRouter(step('renewal')),
  'print by the counters alone': oldRouter(logIn(3), restart),
  'export by the counters alone': oldRouter(logIn(3), restart),
  'show a finished ticket as valid': oldRouter(
    step('counter sale'),
    logIn(6),
    step('time passes', { choice: 6 }),
  ),
  'call a finished code fine': oldRouter(logIn(1), day),
  'list a user as it was before a write': oldRouter(step('renewal'), step('read every screen')),
  'not read a user again after a lost reply': oldRouter(
    struck('bulk delete', 'lost reply', { times: 1000 }, 1),
    step('batch', { faults: [fault('lost reply', { times: 1000 })] }),
    step('read every screen'),
  ),
  'edit a plan without keeping its terms': oldRouter(shortenPlan, logIn(3)),
  "print the plan's terms, not the voucher's": oldRouter(shortenPlan),
  'keep no terms for lost cards': oldRouter(...lostBatch, shortenPlan),
  'keep terms on a full disk': oldRouter(happens('full disk'), shortenPlan),
  'leave kept terms out of a backup': oldRouter(shortenPlan, replace),
  'restore a later batch on earlier terms': oldRouter(step('backup'), shortenPlan, step('batch'), replace),
  'lose a renamed plan in a restore': oldRouter(
    step('backup'),
    step('rename a plan'),
    step('batch'),
    replace,
  ),
  'lose a plan that was edited and renamed': oldRouter(
    step('void'),
    ...lostBatch,
    shortenPlan,
    step('rename a plan'),
  ),
  'lose a renamed plan in Batches': oldRouter(...lostBatch, step('rename a plan')),
  'repair the plan of a cut-off self-test': oldRouter(
    struck('edit a plan', 'killed at a request', { at: 5, choice: 1 }, 2),
    startAhead,
  ),
  'leave stamps behind when the clock jumps': oldRouter(logIn(3), hours, zoneAhead, minute),
  'move a stamp that came after the jump': oldRouter(happens('router changes zone', 3), logIn(3), minute),
  'leave older stamps in the old zone': oldRouter(logIn(3), hours, restart, zoneAhead, minute),
  "delete on the clock's word": oldRouter(logIn(3), minute, startAhead, step('time passes', { choice: 2 })),
  'end no voucher at its stamp': oldRouter(logIn(1), day),
  'judge by a clock that the phone disputes': oldRouter(
    logIn(3),
    minute,
    startAhead,
    step('delete finished'),
  ),
  'believe a clock that no monitor has seen': oldRouter(
    logIn(3),
    hours,
    hours,
    hours,
    restart,
    jumpAhead,
    step('delete finished'),
  ),
  'remove what a wrong clock may have ended': oldRouter(
    logIn(1),
    minute,
    startAhead,
    step('time passes', { choice: 2 }),
    step('delete finished'),
  ),
  "remove an ending in doubt by the router's clock alone": oldRouter(
    logIn(3),
    hours,
    hours,
    hours,
    restart,
    jumpAhead,
    minute,
    step('delete finished'),
  ),
  'add time before a new zone is followed': oldRouter(
    happens('router changes zone', 3),
    logIn(3),
    step('added time', { choice: 3 }),
  ),
  'add time before a restart is followed': oldRouter(
    jumpAhead,
    hours,
    restart,
    logIn(3),
    step('added time', { choice: 3 }),
  ),
  'restore stamps in the old zone': oldRouter(logIn(3), minute, step('backup'), zoneAhead, minute, replace),
  'not know our own code once it is renewed': on('api 6.49', [
    step('batch', { faults: [fault('store write fails', { at: 3 })] }),
    step('renewal', { choice: 6 }),
  ]),
  'void a login that waits for its stamp': on('api 6.49', [
    step('customers log in', { choice: 3, meanwhile: 'router starts with a wrong clock' }),
    step('power cut, then room is made'),
    step('void'),
  ]),
  'delete a login that waits, with its sale': on('api 6.49', [
    step('customers log in', { choice: 3, meanwhile: 'router starts with a wrong clock' }),
    step('bulk delete', { choice: 1023 }),
  ]),
  'renew a login that waits, and lose its sale': on('api 6.49', [
    step('customers log in', { choice: 3, meanwhile: 'router starts with a wrong clock' }),
    step('renewal', { choice: 3 }),
  ]),
  'take any new comment for our renewal': on('api 6.49', [
    step('renewal', { faults: [fault('power fails during a login', { at: 3 })] }),
  ]),
  'take a cut-off API reply as whole': on('api 6.49', [
    step('bulk delete', { faults: [fault('cut reply', { onWrite: false, choice: 250 })] }),
  ]),
  'write to the router that was opened first': on('api 6.49', [step('clear old sales', { site: 1 })]),
  'believe one 404 page': on('rest 7.9', [
    step('bulk delete', { choice: 1, faults: [fault('login page', { choice: 2 })] }),
  ]),
  'sell the plan of a cut-off self-test': on('api 6.49', [
    step('replace the router', { faults: [fault('lost reply', { times: 1000 })] }),
    step('counter sale'),
  ]),
};
