import { OTHER_QUIRKS } from '@simulator/core';
import { ACTIVE, PROFILES, SECRETS, USERS } from '@simulator/core/paths';
import { addPppoe } from '@simulator/sites/pppoe';
import { dayOf, isoDay } from '@/hotspot/days';
import { booksOf } from '@/hotspot/members/change-member';
import { enrol } from '@/hotspot/members/joining/enrol';
import { takePayment } from '@/hotspot/members/payments';
import { dueAfterPaying, dueOn, settled } from '@/hotspot/members/period';
import { readMembers } from '@/hotspot/members/roster';
import { readWatches } from '@/hotspot/members/suspension/watch';
import { readClock } from '@/routeros/menus/clock';
import { readDate } from '@/routeros/values/wall-time';
import { newDevice } from './books';
import { connectedSite } from './plans';

/** REST and the binary API, with each unconfirmed point both ways. */
export const MEMBER_ROUTERS = [{ version: '7.24' }, { version: '6.49', quirks: OTHER_QUIRKS }];
export const MENUS = { hotspot: USERS, pppoe: SECRETS };
export const PRICE = 150_000_000;

/** Gives a router the plan `Home` for each kind of login. */
export function addMemberPlans(router) {
  addPppoe(router);
  router.set('/ppp/profile', 'Home', { comment: 'price:150000' });
  router.add(PROFILES, { name: 'Home', 'on-login': ':put (",,150000,,,noexp,Disable,")' });
}

export const newcomer = (kind, due = '2027-01-31', fields = {}) => ({
  ...{ kind, login: 'budi', password: 'pw', plan: 'Home', name: 'Budi Santoso', phone: '', note: '' },
  due: dueOn(readDate(due)),
  ...fields,
});

/** A router on 7 January 2027 with no voucher plan, and the owner's device. */
export async function memberSite(options, ...newcomers) {
  const site = await connectedSite(options);
  addMemberPlans(site.router);
  const target = await newDevice(site.target);
  if (newcomers.length > 0) await enrol(target.run, newcomers);
  return { ...site, target, run: target.run };
}

/** As the device's list shows it. */
export async function shownMember(target, login = 'budi') {
  const member = (await readMembers(target.run)).find((each) => each.login.name === login);
  return settled(member, await booksOf(target));
}

/** Presses Paid for a member as it was shown. */
export async function pay(
  target,
  shown,
  { months = 1, amount = PRICE * months, run = target.run, onBooked } = {},
) {
  const outlook = { today: dayOf(await readClock(target.run)), rules: (await readWatches(target.run)).rules };
  const order = { until: dueAfterPaying(shown, months, outlook), amount, tender: 'cash' };
  return takePayment({ ...target, run }, shown, order, onBooked);
}

export const dueOf = ({ period }) => isoDay(period.due);
export const dueOnRouter = (router, kind, login = 'budi') =>
  router.find(MENUS[kind], login).comment.slice(7, 17);

/** The customer tries to get online. True if that gives them their own plan. */
export function getsOnline(router, kind, login = 'budi') {
  if (kind === 'hotspot') return router.customers.login(login).ok;
  if (!router.machine.homes.has(login)) router.homes.switchOn(login);
  router.clock.advance('1s');
  return router.homes.profileOf(login) === 'Home';
}

export const hasService = (router, kind, login = 'budi') =>
  kind === 'hotspot'
    ? router.rows(ACTIVE, { user: login }).length > 0
    : router.homes.profileOf(login) === 'Home';
