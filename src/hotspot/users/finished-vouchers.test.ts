import { USERS } from '@simulator/core/paths';
import { targetOn } from '@test/support/evidence';
import { connect, TRANSPORTS } from '@test/support/simulators';
import { removeFinishedVouchers } from './finished-vouchers';

const PAST = '2020-01-01 10:00:00';
const GOING = [
  { name: 'code', password: 'code', comment: PAST },
  { name: 'no-password', comment: `${PAST} vc-` },
  { name: 'our-card', password: '4821', comment: `${PAST} vc:b1` },
  { name: 'mikhmon-card', password: '4821', comment: 'up-123-01.02.25-' },
];
const STAYING = [
  { name: 'lapsed', password: 'her-own', comment: PAST },
  { name: 'office', password: 'office', comment: 'up-stairs office' },
  { name: 'stamped-office', password: 'stamped-office', comment: `${PAST} up-stairs office` },
];

test.each(TRANSPORTS)("over %s, removing expired vouchers leaves people's own accounts", async (protocol) => {
  const { router, run } = await connect(protocol, { site: 'empty' });
  const targets = [...GOING, ...STAYING].map((user) => ({
    name: user.name,
    id: router.add(USERS, { ...user, 'limit-uptime': '1s' }),
  }));
  const { outcomes } = await removeFinishedVouchers(await targetOn(run), targets);
  expect(outcomes.map(({ state }) => state)).toEqual([
    ...GOING.map(() => 'done'),
    ...STAYING.map(() => 'skipped'),
  ]);
  expect(router.rows(USERS, { profile: 'default' }).map(({ name }) => name)).toEqual(
    STAYING.map(({ name }) => name),
  );
});
