import { PROFILES, USERS } from '@simulator/core/paths';
import { targetOn } from '@test/support/evidence';
import { DAY_PLAN, routerWithPlan } from '@test/support/plans';
import { batchOf } from '@test/support/sample-records';
import { connect, TRANSPORTS } from '@test/support/simulators';
import { HOUR } from '@/routeros/values/duration';
import { takeSnapshot } from '../backup/take-snapshot';
import { changePlan } from '../check/fixes';
import { readUser, statusOf } from '../check/lookup';
import { readTicketState } from '../counter/ticket';
import { readChosenCards } from '../printing/chosen-cards';
import { onLoginScript } from '../scripts/on-login';
import { readMadeCards } from '../stock/made-cards';
import { takeStock } from '../stock/stock';
import { readAllUsers } from '../users/read-users';
import { createLister } from '../users/user-list';
import { readChosenUsers } from '../users/users-csv';
import { readEvidence } from './evidence';

const CODE = 'k7m3p2';

function eraseUse(router) {
  router.customers.login(CODE);
  router.clock.advance('10m');
  router.powerCut();
  router.set(USERS, CODE, { comment: 'vc:b1', uptime: '0s' });
}

const KINDS = [
  ['an unsold card', 'unused', () => undefined],
  ['a card in its first session', 'in-use', (router) => router.customers.login(CODE)],
  ['a card whose use a power cut erased', 'in-use', eraseUse],
  [
    'a renewed card before its next login',
    'in-use',
    (router) => router.set(USERS, CODE, { comment: 'vc-renewed-abcde vc:b1' }),
  ],
  [
    'a card past its download limit',
    'finished',
    (router) => router.set(USERS, CODE, { 'limit-bytes-out': '1000', 'bytes-out': '1321' }),
  ],
  [
    'a card past its validity',
    'finished',
    (router) => (router.customers.login(CODE), router.clock.advance('62m')),
  ],
];

describe.each(TRANSPORTS)('over %s, every reader agrees that', (protocol) => {
  test.each(KINDS)('%s is %s', async (_, stage, arrange) => {
    const { router, run } = await connect(protocol, {
      router: routerWithPlan({ terms: { validity: HOUR } }),
    });
    router.add(PROFILES, { name: 'Long', 'on-login': onLoginScript({ ...DAY_PLAN, timeLimit: 10 * HOUR }) });
    router.set(USERS, CODE, { 'limit-uptime': '2h' });
    arrange(router);
    const batch = batchOf([CODE]);
    const target = await targetOn(run, [batch]);
    const evidence = await readEvidence(target);
    const listed = await createLister()(await readAllUsers(run), evidence, evidence);
    const [{ user, status }] = listed;
    const reading = await readUser(run, user);
    const ticket = await readTicketState(target, batch, batch.codes[0]);

    expect({
      list: status.stage,
      batches: (await takeStock(listed, [], [batch], evidence)).batches[0].vouchers[0].standing,
      check: statusOf(reading, evidence).stage,
      ticket: ticket.kind === 'dead' ? 'finished' : ticket.kind,
    }).toEqual({ list: stage, batches: stage, check: stage, ticket: stage });

    const used = stage !== 'unused';
    expect({
      print: (await readChosenCards(target, [user]))[0].used,
      made: (await readMadeCards(target, [batch])).length === 0,
      csv: (await readChosenUsers(target, [user]))[0].wasUsed,
      backup: (await takeSnapshot(target)).users[0].wasUsed ?? false,
      changePlan: (await changePlan(target, reading.user, 'Long')).reading.user.timeLimit !== 10 * HOUR,
    }).toEqual({ print: used, made: used, csv: used, backup: used, changePlan: used });
  });
});
