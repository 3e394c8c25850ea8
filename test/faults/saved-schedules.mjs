// For the breaks that random schedules take hundreds of tries to reach. These are played first.

const fault = (kind, fields) => ({ kind, onWrite: true, at: 1, times: 1, choice: 0, ...fields });
const step = (operation, fields) => ({ operation, site: 0, choice: 0, faults: [], ...fields });

const on = (setup, steps, quirks = []) => ({
  steps,
  sites: [
    { setup, quirks },
    { setup: 'api 6.49', quirks: [] },
  ],
});

export const SAVED_SCHEDULES = {
  'not know our own code once it is renewed': on('api 6.49', [
    step('batch', { faults: [fault('store write fails', { at: 3 })] }),
    step('renewal', { choice: 6 }),
  ]),
  'void a login that waits for its stamp': on('api 6.49', [
    step('customers log in', { choice: 3, meanwhile: 'wrong clock' }),
    step('power cut, then room is made'),
    step('void'),
  ]),
  'delete a login that waits, with its sale': on('api 6.49', [
    step('customers log in', { choice: 3, meanwhile: 'wrong clock' }),
    step('bulk delete', { choice: 1023 }),
  ]),
  'renew a login that waits, and lose its sale': on('api 6.49', [
    step('customers log in', { choice: 3, meanwhile: 'wrong clock' }),
    step('renewal', { choice: 3 }),
  ]),
  'take any new comment for our renewal': on('api 6.49', [
    step('renewal', { faults: [fault('power fails during a login', { at: 2 })] }),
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
  'fail on a record with no wanted field': on(
    'rest 7.9',
    [step('replace the router')],
    [['oldDeviceMode', 'some-features']],
  ),
};
