import { QUIRKS } from '@simulator/core/quirks';
import { NEVER_MS } from './determinism';
import { EVENTS } from './events';
import { FAULTS } from './faults';
import { OPERATIONS } from './operations';
import { playMany } from './play';
import { SETUPS } from './schedule';

const SEEDS = [1, 2, 3];
const PER_SEED = 100;
const WITHOUT_REQUESTS = ['customers log in', 'time passes', 'power cut, then room is made'];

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
        operations.filter((name) => !WITHOUT_REQUESTS.includes(name)),
      ),
      ...named('fault', Object.keys(FAULTS)),
      ...named('between screen and tap', Object.keys(EVENTS)),
      ...named('effect', ['a script was cut off', 'a name was taken', 'lost codes were put back']),
    ];
    expect(expected.filter((key) => !tally.has(key))).toEqual([]);
  },
  // A schedule that hangs fails by itself: see `stuck.ts`.
  NEVER_MS,
);
