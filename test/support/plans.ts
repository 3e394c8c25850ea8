import { createRouter, OTHER_QUIRKS } from '@simulator/core';
import { PROFILES, SCHEDULER, SCRIPTS, USERS } from '@simulator/core/paths';
import { CLOCK_NOTE } from '@/hotspot/clock/note';
import { NO_TERMS } from '@/hotspot/plan';
import { monitorScript } from '@/hotspot/scripts/monitor';
import { onLoginScript } from '@/hotspot/scripts/on-login';
import { memoryDatabase } from '@/platform/database/memory';
import { Storage } from '@/storage/storage';
import { connect } from './simulators';

export const ROUTER_KINDS = [
  { version: '6.49' },
  { version: '7.9' },
  { version: '7.24' },
  { version: '6.49', quirks: OTHER_QUIRKS },
  { version: '7.24', quirks: OTHER_QUIRKS },
];

export const DAY_PLAN = { ...NO_TERMS, price: 5_000_000, validity: 86_400, onExpiry: 'keep' };
const START = '2027-01-07 14:05:09';
/** The phone's clock, in agreement with the router's. */
export function phoneTimeOf(router) {
  return Date.parse(
    `${router.clock.now().replace(' ', 'T')}${router.rows('/system/clock')[0]['gmt-offset']}`,
  );
}

export const addVoucher = (router, name, values = {}) =>
  router.add(USERS, { name, password: 'x', profile: 'Day', comment: 'vc:b1', ...values });
export const commentOf = (router, name) => router.rows(USERS, { name })[0]?.comment;
export const salesOf = (router) => router.rows(SCRIPTS, { comment: 'mikhmon' }).map(({ name }) => name);
/** All but the monitor's note of the clock, which stays. */
export const scriptRows = (router) => router.rows(SCRIPTS).filter(({ name }) => name !== CLOCK_NOTE);
export const ownRows = (router) => scriptRows(router).filter(({ comment }) => comment !== 'mikhmon');
export const scriptErrors = (router) => router.rows('/log', { topics: 'script,error' });

/** Numbers the script statements that `action` makes the router run, from 1. */
export function statementsOf(router, action) {
  let count = 0;
  router.beforeStatement(() => void count++);
  action(router);
  return Array.from({ length: count }, (_, index) => index + 1);
}

/** A router, without sockets, that holds our scripts, the plan `Day` and its voucher `k7m3p2`. */
export function routerWithPlan({ terms = {}, ...options } = {}) {
  const router = createRouter({ site: 'empty', now: START, ...options });
  router.add(PROFILES, {
    name: 'Day',
    'shared-users': '2',
    'on-login': onLoginScript({ ...DAY_PLAN, ...terms }),
  });
  const timing = { 'start-time': 'startup', interval: '1m', policy: 'read,write' };
  router.add(SCHEDULER, { name: 'monitor', 'on-event': monitorScript(), ...timing });
  addVoucher(router, 'k7m3p2');
  return router;
}

/** A profile with Mikhmon's header and a monitor in its layout. Neither script does anything. */
export function addMikhmonPlan(router, name = 'Day', header = ',ntfc,0.25,24h,0.25,,Disable,') {
  const onLogin = `:put ("${header}"); :log info "stamped elsewhere"`;
  const id = router.add(PROFILES, { name, 'on-login': onLogin });
  const monitor = { name, comment: `Monitor Profile ${name}`, 'on-event': ':put "/"', interval: '2m30s' };
  router.add(SCHEDULER, { ...monitor, 'start-time': 'startup' });
  return { id, onLogin };
}

/** An empty router behind real sockets, and a phone with nothing stored. */
export async function connectedSite(options = {}) {
  const protocol = options.version?.startsWith('6') ? 'api' : 'rest';
  const { simulator, run } = await connect(protocol, { site: 'empty', now: START, ...options });
  const target = { run, storage: await Storage.open(memoryDatabase()), routerId: 'r' };
  return { simulator, router: simulator.router, target };
}
