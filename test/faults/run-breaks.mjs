import { BREAKS } from './breaks.mjs';
import { SAVED_SCHEDULES } from './saved-schedules.mjs';
import { runJobs } from './workers.mjs';

const [SEEDS, PER_SEED] = [100, 100];
const jobs = Array.from({ length: SEEDS }, (_, index) => ({
  seed: index + 1,
  count: PER_SEED,
  shrink: false,
}));

const wanted = process.argv.slice(2);
const chosen = BREAKS.filter(({ name }) => wanted.length === 0 || wanted.some((part) => name.includes(part)));
let missed = 0;
for (const broken of chosen) {
  let [played, failure] = [0, undefined];
  const schedule = SAVED_SCHEDULES[broken.name];
  await runJobs(schedule ? [{ schedule }, ...jobs] : jobs, {
    processes: 1,
    broken,
    onResult(result) {
      played += result.played;
      failure = result.failure;
      return failure !== undefined;
    },
  });
  // The same schedule must pass with the safeguard in place, or it shows nothing about the break.
  let caughtBy;
  await runJobs(failure ? [{ schedule: failure.schedule }] : [], {
    processes: 1,
    onResult: (result) => void (caughtBy = result.failure ? undefined : failure.promise),
  });
  if (!caughtBy) missed++;
  console.log(`${broken.name}: ${caughtBy ? `caught by ${caughtBy}` : 'NOT CAUGHT'} after ${played}`);
}
console.log(`${chosen.length - missed} of ${chosen.length} breaks caught`);
process.exitCode = missed === 0 && chosen.length > 0 ? 0 : 1;
