import { startDeadline, TIMING } from './deadline';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function expiredAfter(deadline, ms) {
  jest.advanceTimersByTime(ms);
  return deadline.expired;
}

test('an ordinary command gets 8 s', () => {
  const onExpiry = jest.fn();
  const deadline = startDeadline(TIMING, false, onExpiry);
  expect([expiredAfter(deadline, 7999), expiredAfter(deadline, 1)]).toEqual([false, true]);
  jest.runAllTimers();
  expect(onExpiry).toHaveBeenCalledTimes(1);
});

test("a long one outlasts the router's own 60 s, and then lives while bytes come", () => {
  const deadline = startDeadline(TIMING, true, () => {});
  expect(expiredAfter(deadline, 61_000)).toBe(false);
  for (let chunk = 0; chunk < 20; chunk++) {
    deadline.extend();
    expect(expiredAfter(deadline, 15_000)).toBe(false);
  }
  expect(expiredAfter(deadline, 5000)).toBe(true);
});

test('a reply that drips for ever is ended', () => {
  const deadline = startDeadline(TIMING, true, () => {});
  for (let second = 0; second < 3600 && !expiredAfter(deadline, 1000); second++) deadline.extend();
  expect(deadline.expired).toBe(true);
});
