import { onlyFacts } from '@test/support/evidence';
import { sessions } from '@/routeros/menus/sessions';
import { users } from '@/routeros/menus/users';
import { readWallTime } from '@/routeros/values/wall-time';
import { voucherStatus } from './status';

const NOON = readWallTime('2025-11-14', '12:00:00');
const dayPlan = { name: 'Day', onLogin: ':put (",remc,0.25,24h,0.25,,Disable,")' };

function statusOf(row, online = [], { now } = { now: NOON }) {
  const live = online.map((session) => sessions.parse({ '.id': '*A', user: 'k7', ...session }));
  return voucherStatus(
    users.parse({ '.id': '*1', name: 'k7', ...row }),
    onlyFacts({ now, online: live, allProfiles: [dayPlan] }),
  );
}

test('a user with no uptime is unused, and a limit of 0 is no limit', () =>
  expect(statusOf({ uptime: '0s', 'limit-uptime': '0s' })).toMatchObject({
    stage: 'unused',
    timeLeft: undefined,
  }));

test('a user whose uptime has reached its limit is finished', () =>
  expect(statusOf({ uptime: '1h', 'limit-uptime': '1h' })).toMatchObject({
    stage: 'finished',
    finishedBy: 'time',
  }));

test.each([
  ['has', '1h', 3600],
  ['has not', '0s', 0],
])('a session counts once when the router %s added it to the totals', (_, left, timeLeft) => {
  const session = { uptime: '2h', 'session-time-left': left };
  expect(statusOf({ uptime: '2h', 'limit-uptime': '3h' }, [session])).toMatchObject({ timeLeft });
});

test('a running session counts although the router has not added it yet', () =>
  expect(statusOf({ uptime: '0s', 'limit-uptime': '3h' }, [{ uptime: '2h' }])).toMatchObject({
    stage: 'in-use',
    online: true,
    timeLeft: 3600,
  }));

test('data runs out across the counters and every session', () =>
  expect(
    statusOf({ 'bytes-out': '400', 'limit-bytes-total': '1000' }, [
      { 'bytes-in': '300' },
      { 'bytes-out': '300' },
    ]),
  ).toMatchObject({ finishedBy: 'data', dataLeft: 0 }));

test.each(['2025-11-13 09:00:00', 'nov/13/2025 09:00:00', 'nov/13/2025 09:00:00 X paid'])(
  'past the stamp %s and still allowed in is overdue',
  (comment) => expect(statusOf({ comment })).toMatchObject({ finishedBy: 'validity', problem: 'overdue' }),
);

test('a voucher kept as expired is finished, and no problem', () =>
  expect(statusOf({ comment: '2025-11-13 09:00:00', 'limit-uptime': '1s' })).toMatchObject({
    finishedBy: 'validity',
    problem: undefined,
  }));

test('without the router’s clock no stamp is past', () =>
  expect(statusOf({ comment: '2025-11-13 09:00:00' }, [], {}).stage).toBe('in-use'));

test('a used voucher of an expiring plan with no stamp is flagged, and is not stock', () =>
  expect(statusOf({ profile: 'Day', uptime: '2h', comment: 'vc-417-08.20.24-' })).toMatchObject({
    stage: 'in-use',
    problem: 'never-stamped',
  }));

test.each(['jan/02/mar/  14:05:0', 'feb/30/2026 10:00:00', '2026-03-15 14:05'])(
  'the damaged stamp "%s" is reported, not guessed',
  (comment) =>
    expect(statusOf({ comment })).toMatchObject({
      stage: 'in-use',
      problem: 'damaged-stamp',
      expiresAt: undefined,
    }),
);

test('a user with an unreadable uptime is never stock', () =>
  expect(statusOf({ uptime: 'soon' })).toMatchObject({ stage: 'in-use', problem: 'unreadable' }));
