import { unlessStuck } from './stuck';

const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function verdictAfterAnHour(stepsSoFar) {
  const work = new Promise((finish) => setTimeout(finish, HOUR_MS, 'finished'));
  const verdict = unlessStuck(work, stepsSoFar).catch(({ message }) => message);
  jest.advanceTimersByTime(HOUR_MS - 1);
  await Promise.resolve();
  jest.advanceTimersByTime(1);
  return verdict;
}

test('a schedule may take an hour while it makes steps', async () => {
  const start = Date.now();
  expect(await verdictAfterAnHour(() => Math.floor((Date.now() - start) / 10_000))).toBe('finished');
});

test('one that makes none fails, and so does one that never stops making them', async () => {
  expect(await verdictAfterAnHour(() => 7)).toBe('recovers: the app waits for ever');
  expect(await verdictAfterAnHour(() => Date.now())).toBe('recovers: the app works for ever');
});
