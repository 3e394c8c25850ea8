import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { runJobs, seededJobs } from './workers.mjs';

const { values } = parseArgs({
  options: {
    schedules: { type: 'string', default: '10000' },
    seed: { type: 'string', default: '1' },
    processes: { type: 'string', default: '2' },
    books: { type: 'boolean', default: false },
    replay: { type: 'string' },
    'no-shrink': { type: 'boolean', default: false },
  },
});
const [total, firstSeed, processes] = [values.schedules, values.seed, values.processes].map(Number);
if (![total, firstSeed, processes].every((number) => Number.isInteger(number) && number > 0)) {
  console.error('--schedules, --seed and --processes each take a whole number above 0.');
  process.exit(2);
}

const jobs = values.replay
  ? [{ schedule: JSON.parse(readFileSync(values.replay, 'utf8')) }]
  : seededJobs(total, firstSeed, { shrink: !values['no-shrink'], books: values.books });

const tally = new Map();
let [played, failed] = [0, 0];
await runJobs(jobs, {
  processes,
  onResult(result) {
    played += result.played;
    for (const [key, times] of result.tally) tally.set(key, (tally.get(key) ?? 0) + times);
    const { failure } = result;
    if (failure) {
      failed++;
      console.log(`FAILED, seed ${failure.seed}: ${failure.message}\n${JSON.stringify(failure.schedule)}`);
    }
    console.error(`${played} schedules played`);
  },
});

for (const key of [...tally.keys()].sort()) {
  if (!key.startsWith('quirk')) console.log(`${String(tally.get(key)).padStart(7)}  ${key}`);
}
console.log(`${played} schedules, ${failed} failed`);
process.exitCode = failed === 0 ? 0 : 1;
