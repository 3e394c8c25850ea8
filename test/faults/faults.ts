import { cutPowerWithin, EVENTS } from './events';
import { pick } from './pick';
import { PROFILES, USERS } from './vouchers';

/** Says for each step whether the fault is due. */
function counter({ onWrite, at, times }) {
  let [seen, struck] = [0, 0];
  return (writes) => (struck > 0 ? struck < times : (writes || !onWrite) && ++seen >= at) && ++struck > 0;
}

/** A fault at the router's end of the socket. `timesOut` is for those that leave the app waiting. */
const onWire =
  (describe, { timesOut = false, once = false } = {}) =>
  (scene, fault) => {
    const due = counter(once ? { ...fault, times: 1 } : fault);
    function match({ verb }) {
      const strikes = verb !== 'login' && due(verb !== 'print');
      if (strikes && timesOut) scene.world.control.expireTimeouts();
      return strikes;
    }
    return scene.site.simulator.faults.add({ ...describe(fault.choice, scene), match, times: Infinity });
  };

const justBefore = (happen) =>
  onWire((choice, scene) => ({ kind: 'meanwhile', run: (request) => happen(scene, choice, request) }), {
    once: true,
  });

const onPhone = (applies, strike) => (scene, fault) => {
  const due = counter(fault);
  const state = { struck: 0 };
  scene.phone.watchers.push((step) => {
    if (!applies(step, fault.choice) || !due(step.writes)) return;
    state.struck++;
    strike(scene.phone);
  });
  return state;
};

function failStore() {
  throw new Error('database or disk is full');
}

function takeName({ site: { router, model }, operation, world }, _, { args = {} }) {
  const name = args.name ?? / name="?(\w+)/.exec(args.script ?? '')?.[1];
  if (!name || !['batch', 'counter sale'].includes(operation) || router.find(USERS, name)) return;
  if (model.shown.has(name) || !router.find(PROFILES, 'Kept')) return;
  model.outsideChanges++;
  router.add(USERS, { name, password: 'theirs', profile: 'Kept', comment: 'vc-theirs' });
  world.count('effect: a name was taken');
}

// A router that is given new ids is down for far longer than any request waits.
const SUDDEN_EVENTS = Object.entries(EVENTS).filter(([name]) => name !== 'ids change hands');

/** Each arms itself for one scene, and returns something that counts its strikes. */
export const FAULTS = {
  'lost reply': onWire(() => ({ kind: 'lost-reply' })),
  'lost reply, no hang-up': onWire(() => ({ kind: 'lost-reply', silently: true }), { timesOut: true }),
  'lost request': onWire(() => ({ kind: 'lost-request' })),
  'cut reply': onWire((choice) => ({ kind: 'cut-reply', atByte: choice % pick([60, 400, 1500], choice) })),
  'silent link': onWire(() => ({ kind: 'silent' }), { timesOut: true }),
  'late reply': onWire(
    () => ({
      kind: 'late-reply',
      // Two turns of the event loop: it arrives just after the timeout.
      until: { then: (send) => setImmediate(() => setImmediate(send)) },
    }),
    { timesOut: true },
  ),
  'spurious 401': onWire(() => ({ kind: 'unauthorized' })),
  'login page': onWire((choice) => ({ kind: 'login-page', status: pick([200, 302, 404], choice) })),
  ...Object.fromEntries(SUDDEN_EVENTS.map(([name, happen]) => [name, justBefore(happen)])),
  'power cut within a script': justBefore((scene, choice) => cutPowerWithin(scene, choice % 8)),
  'second phone takes the name': justBefore(takeName),
  'store write fails': onPhone(({ store, writes, done }) => store && writes && !done, failStore),
  'store fails': onPhone(({ store, done }) => store && !done, failStore),
  'killed at a request': onPhone(
    ({ store, done }, choice) => !store && done === choice % 3 > 0,
    (phone) => phone.kill(),
  ),
  'killed at a store write': onPhone(
    ({ store, writes, done }, choice) => store && writes && done === choice % 2 > 0,
    (phone) => phone.kill(),
  ),
};
