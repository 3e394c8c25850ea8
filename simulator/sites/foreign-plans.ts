import { PROFILES, SCHEDULER, SCRIPTS } from '../core/paths';
import type { Router } from '../core/router';
import { isoDate, namedDate, timeOfDay, toSeconds } from '../core/time';

// Plans as another tool leaves them: Mikhmon's formats and behaviour, in scripts written for this simulator.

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

const dateIn = (style: DateStyle, wall: number): string => (style === 'iso' ? isoDate : namedDate)(wall);
export const stampIn = (style: DateStyle, wall: number): string =>
  `${dateIn(style, wall)} ${timeOfDay(wall)}`;

function onLogin({ name, mode, price, sellingPrice = 0, validity, lock }: Plan): string {
  const sale = [
    '$Day',
    '$Clock',
    '$Guest',
    `"${price}"`,
    '$Ip',
    '$Device',
    `"${validity}"`,
    `"${name}"`,
    '$Label',
  ];
  return `:put (",${mode},${price},${validity},${sellingPrice},,${lock ? 'Enable' : 'Disable'},");
:local Guest [:tostr $user]; :local Ip [:tostr $address]; :local Device [:tostr $"mac-address"];
:local Day [/system clock get date]; :local Clock [:tostr [/system clock get time]];
:foreach Card in=[/ip hotspot user find where name=$Guest] do={
  :local Label [:tostr [/ip hotspot user get $Card comment]];
  :if (($Label = "") || ($Label ~ "^(vc|up)")) do={
    /system scheduler add name=$Guest interval="${validity}";
    :foreach Timer in=[/system scheduler find where name=$Guest] do={
      /ip hotspot user set $Card comment=[:tostr [/system scheduler get $Timer next-run]];
      /system scheduler remove $Timer;
    };
    /system script add name=(${sale.join(' . "-|-" . ')}) source=$Day comment="mikhmon";${
      lock ? '\n    /ip hotspot user set $Card mac-address=$Device;' : ''
    }
  };
}`;
}

const digits = (text: string, from: number, to: number): string => `[:tonum [:pick ${text} ${from} ${to}]]`;

/** An expression that orders the stamp in `text` to the minute. */
function minuteOf(style: DateStyle, text: string): string {
  const month = `([:find "janfebmaraprmayjunjulaugsepoctnovdec" [:pick ${text} 0 3]] / 3)`;
  const parts =
    style === 'iso'
      ? [
          digits(text, 0, 4),
          digits(text, 5, 7),
          digits(text, 8, 10),
          digits(text, 11, 13),
          digits(text, 14, 16),
        ]
      : [digits(text, 7, 11), month, digits(text, 4, 6), digits(text, 12, 14), digits(text, 15, 17)];
  return parts.reduce((sum, part) => `((${sum} * 100) + ${part})`);
}

/** Reads one date style only, and silently does nothing on a router or a stamp that has the other. */
function monitor({ name, mode }: Plan, style: DateStyle): string {
  const date =
    style === 'iso' ? '20[0-9][0-9]-[0-9][0-9]-[0-9][0-9]' : '[a-z][a-z][a-z]/[0-9][0-9]/20[0-9][0-9]';
  return `:local Present ([/system clock get date] . " " . [:tostr [/system clock get time]]);
:if ($Present ~ "^${date} ") do={
  :local Minute ${minuteOf(style, '$Present')};
  :foreach Card in=[/ip hotspot user find where profile="${name}" and comment~"^${date} [0-9][0-9]:[0-9][0-9]"] do={
    :local Ends [:tostr [/ip hotspot user get $Card comment]];
    :if ((${minuteOf(style, '$Ends')} < $Minute) && ([:tostr [/ip hotspot user get $Card limit-uptime]] != "00:00:01")) do={
      :local Guest [:tostr [/ip hotspot user get $Card name]];
      /ip hotspot user ${mode === 'remc' ? 'remove $Card' : 'set $Card limit-uptime="1s"'};
      /ip hotspot active remove [/ip hotspot active find where user=$Guest];
    };
  };
}`;
}

export function addPlan(router: Router, plan: Plan, monitorReads: DateStyle): void {
  const { name, rateLimit, devices = 1 } = plan;
  const { random, options } = router.machine;
  router.add(PROFILES, {
    name,
    'rate-limit': rateLimit,
    'shared-users': String(devices),
    'on-login': onLogin(plan),
  });
  if (options.deviceMode === 'home') return;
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

export const RECORD_WRITERS = ['stock', 'stock-iso', 'fork', 'hook', 'ancient'] as const;

export interface Sale {
  at: number;
  user: string;
  plan: Plan;
  batch: string;
  mac: string;
}

/** `ancient` records, from before Mikhmon 3.4, name no profile or batch. */
export function addSale(
  router: Router,
  { at, user, plan, batch, mac }: Sale,
  writer: (typeof RECORD_WRITERS)[number],
): void {
  const [year, month, day] = isoDate(at).split('-');
  const date = dateIn(writer === 'stock' || writer === 'ancient' ? 'named' : 'iso', at);
  const namedMonth = `${date.slice(0, 3)}${year}`;
  const owners = {
    stock: namedMonth,
    ancient: namedMonth,
    'stock-iso': `202-${day}`,
    fork: `${month}${year}`,
    hook: '*sys',
  };
  const address = `10.5.50.${router.machine.random.between(2, 250)}`;
  const fields = [date, timeOfDay(at), user, plan.price, address, mac, plan.validity, plan.name, batch];
  const name = fields.slice(0, writer === 'ancient' ? 7 : 9).join('-|-');
  router.add(SCRIPTS, { name, source: date, owner: owners[writer], comment: 'mikhmon' });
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
