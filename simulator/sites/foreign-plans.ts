import { deviceModeOf } from '../core/device-mode';
import { PROFILES, SCHEDULER } from '../core/paths';
import type { Router } from '../core/router';
import { isoDate, namedDate, timeOfDay, toSeconds } from '../core/time';
import { monitor, onLogin } from './foreign-scripts';

// Plans and vouchers as another tool leaves them, in Mikhmon's formats.

export interface Plan {
  name: string;
  mode: 'remc' | 'ntfc';
  price: number;
  sellingPrice?: number;
  validity: string;
  rateLimit: string;
  timeLimit?: string;
  dataLimit?: number;
  devices?: number;
  lock?: boolean;
}

export type DateStyle = 'named' | 'iso';

export const dateIn = (style: DateStyle, wall: number): string =>
  (style === 'iso' ? isoDate : namedDate)(wall);
export const stampIn = (style: DateStyle, wall: number): string =>
  `${dateIn(style, wall)} ${timeOfDay(wall)}`;

export function addPlan(router: Router, plan: Plan, monitorReads: DateStyle): void {
  const { name, rateLimit, devices = 1 } = plan;
  const { random } = router.machine;
  const { scheduler, flagged } = deviceModeOf(router.machine);
  router.add(PROFILES, {
    name,
    'rate-limit': rateLimit,
    'shared-users': String(devices),
    'on-login': onLogin(plan),
  });
  if (scheduler === 'false' || flagged === 'true') return;
  router.add(SCHEDULER, {
    name,
    comment: `Monitor Profile ${name}`,
    'on-event': monitor(plan, monitorReads),
    'start-date': isoDate(router.machine.wall - toSeconds('400d')),
    'start-time': timeOfDay(random.between(toSeconds('1h10m'), toSeconds('5h59m'))),
    interval: `2m${random.between(10, 59)}s`,
  });
}

export function voucherFields(plan: Plan, name: string, comment: string): Record<string, string | undefined> {
  const limits = { 'limit-uptime': plan.timeLimit, 'limit-bytes-total': plan.dataLimit?.toString() };
  return { name, password: name, profile: plan.name, comment, ...limits };
}

export function batchComment(number: number, madeAt: number, note: string): string {
  const [year = '', month, day] = isoDate(madeAt).split('-');
  return `vc-${100 + (number % 900)}-${month}.${day}.${year.slice(2)}-${note}`;
}

/** Hands out codes that never repeat. */
export function codeMaker({ machine: { random } }: Router): () => string {
  const given = new Set<string>();
  return function next(): string {
    const code = random.text('abcdefghjkmnprstuvwxyz', 1) + random.text('abcdefghjkmnprstuvwxyz23456789', 5);
    if (given.has(code)) return next();
    given.add(code);
    return code;
  };
}
