import { QUIRKS } from '@simulator/core/quirks';
import { NEVER_MS } from './determinism';
import { EVENTS } from './events';
import { FAULTS } from './faults';
import { OPERATIONS } from './operations';
import { play, playMany } from './play';
import { SAVED_SCHEDULES } from './saved-schedules.mjs';
import { SETUPS } from './schedule';

const SEEDS = [1, 2, 3];
const PER_SEED = 100;
const NEVER_STRUCK = [
  'customers log in',
  'customers use data',
  'a clock changes',
  'time passes',
  'wait and see',
  'power cut, then room is made',
  'read every screen',
];

const named = (kind, names) => names.map((name) => `${kind}: ${name}`);

test(
  `${SEEDS.length * PER_SEED} schedules keep every promise, and between them try everything`,
  async () => {
    const tally = new Map();
    for (const seed of SEEDS) {
      const { played, failure } = await playMany(seed, PER_SEED, { tally });
      // The whole schedule on one line, ready for --replay.
      expect(JSON.stringify(failure)).toBeUndefined();
      expect(played).toBe(PER_SEED);
    }

    const operations = Object.keys(OPERATIONS);
    const sides = Object.entries(QUIRKS).flatMap(([name, values]) => values.map((side) => `${name} ${side}`));
    const expected = [
      ...named('setup', SETUPS),
      ...named('quirk', sides),
      ...named('finished', operations),
      ...named(
        'struck',
        operations.filter((name) => !NEVER_STRUCK.includes(name)),
      ),
      ...named('fault', Object.keys(FAULTS)),
      ...named('between screen and tap', Object.keys(EVENTS)),
      ...named('effect', [
        'a script was cut off',
        'a name was taken',
        'lost codes were put back',
        'a list followed by itself',
        'a repair of the clock',
      ]),
      ...named('read', ['Users', 'Batches', 'Check a code', 'Print', 'ticket', 'CSV export', 'backup']),
      ...named('stage', ['unused', 'in-use', 'finished']),
      ...named('finished by', ['validity', 'time', 'data']),
    ];
    expect(expected.filter((key) => !tally.has(key))).toEqual([]);
  },
  // A schedule that hangs fails by itself: see `stuck.ts`.
  NEVER_MS,
);

test.each(Object.entries(SAVED_SCHEDULES))(
  'the schedule that shows the break "%s" passes without it',
  (_, schedule) => expect(play(schedule)).resolves.toBeUndefined(),
  NEVER_MS,
);
