import { PROFILES, USERS } from '@simulator/core/paths';
import { onLoginScript } from '@/hotspot/scripts/on-login';
import { DAY_PLAN } from './plans';

export const SHOP_PLAN = { ...DAY_PLAN, timeLimit: 10_800, dataLimit: 1024 ** 3 };

/** Our plan `Day`, which stamps and records sales. It has no monitor. */
export function addDayPlan(router, terms = {}) {
  return router.add(PROFILES, { name: 'Day', 'on-login': onLoginScript({ ...SHOP_PLAN, ...terms }) });
}

export const MIKHMON_BATCH = 'vc-417-03.14.26-kiosk 2/b%';

/** Returns the codes: `card01`, `card02` and so on. */
export function addCards(router, count, fields = {}) {
  const names = Array.from({ length: count }, (_, index) => `card${String(index + 1).padStart(2, '0')}`);
  for (const name of names) {
    router.add(USERS, { name, password: name, profile: 'Day', comment: MIKHMON_BATCH, ...fields });
  }
  return names;
}

export const vouchersOn = (router) => router.rows(USERS, { profile: 'Day' });
export const codesOn = (router) => vouchersOn(router).map(({ name }) => name);
