import { Lock } from './lock';

const MINUTE = 60_000;

function lockLeftAlone() {
  const clocks = { wall: 1_800_000_000_000, steady: 500 };
  const lock = new Lock('open', () => ({ ...clocks }));
  lock.left();
  const pass = (wall, steady = wall) => {
    clocks.wall += wall;
    clocks.steady += steady;
  };
  return { lock, pass };
}

test.each([
  ['exactly 5 minutes', 5 * MINUTE, 5 * MINUTE, 'open'],
  ['just over 5 minutes', 5 * MINUTE + 1, 5 * MINUTE + 1, 'locked'],
  ['a short sleep', 4 * MINUTE, 1000, 'open'],
  ['a long sleep, which the steady clock missed', 60 * MINUTE, 1000, 'locked'],
  ['an hour, with the clock turned back to hide it', MINUTE, 60 * MINUTE, 'locked'],
  ['a clock turned back to before leaving', -MINUTE, 1000, 'locked'],
  ['a clock turned back to the moment of leaving', 0, 30_000, 'locked'],
  ['a small correction of the clock', MINUTE - 500, MINUTE, 'open'],
])('after %s', (_, wall, steady, phase) => {
  const { lock, pass } = lockLeftAlone();
  pass(wall, steady);
  lock.returned();
  expect(lock.current()).toBe(phase);
});

test('short absences do not add up, and a repeated notice of leaving does not restart the count', () => {
  const { lock, pass } = lockLeftAlone();
  pass(4 * MINUTE);
  lock.returned();
  lock.left();
  pass(4 * MINUTE);
  lock.returned();
  expect(lock.current()).toBe('open');

  lock.left();
  pass(4 * MINUTE);
  lock.left();
  pass(4 * MINUTE);
  lock.returned();
  expect(lock.current()).toBe('locked');
});

test('leaving and returning does not open a locked app', () => {
  const lock = new Lock('locked');
  lock.left();
  lock.returned();
  expect(lock.current()).toBe('locked');
});

test('work goes on during a short absence, waits after a long one, and resumes in order once', async () => {
  const { lock, pass } = lockLeftAlone();
  const done = [];
  const work = (name) => lock.whenOpen(async () => done.push(name));
  await work('early');
  pass(6 * MINUTE);
  const held = [work('before the return')];
  lock.returned();
  held.push(work('locked'));
  expect(done).toEqual(['early']);

  lock.open();
  await Promise.all(held);
  lock.left();
  lock.returned();
  expect(done).toEqual(['early', 'before the return', 'locked']);
});
