import { NEVER_MS } from '../determinism';
import { playMany } from '../play';
import { SETUPS } from '../schedule';
import { SHOP_OPERATIONS } from './operations';
import { BOOKS_RUNS } from './play';
import { BOOKS_SCHEDULES } from './saved-schedules.mjs';
import { SHOP_FAULTS } from './schedule';

const SCHEDULES = 60;

const named = (kind, names) => names.map((name) => `${kind}: ${name}`);

test(
  `${SCHEDULES} schedules on two copies of the app keep the books right, and between them try everything`,
  async () => {
    const tally = new Map();
    const { played, failure } = await playMany(1, SCHEDULES, { tally, runs: BOOKS_RUNS });
    // The whole schedule on one line, ready for --replay.
    expect(JSON.stringify(failure)).toBeUndefined();
    expect(played).toBe(SCHEDULES);

    const expected = [
      ...named('setup', SETUPS),
      ...named('finished', Object.keys(SHOP_OPERATIONS)),
      ...named('fault', SHOP_FAULTS),
      ...named('sold', ['cash', 'transfer', 'free']),
      ...named('member on hotspot', ['recorded', 'waiting', 'changed', 'undone']),
      ...named('member on pppoe', ['recorded', 'waiting', 'changed', 'undone']),
      ...named('effect', ['a renewal was booked', 'cards were taken back', 'a batch was counted']),
      'undo: undone',
    ];
    expect(expected.filter((key) => !tally.has(key))).toEqual([]);
  },
  NEVER_MS,
);

test.each(Object.entries(BOOKS_SCHEDULES))(
  'the schedule that shows the break "%s" passes without it',
  (_, schedule) => expect(BOOKS_RUNS.play(schedule)).resolves.toBeUndefined(),
  NEVER_MS,
);
