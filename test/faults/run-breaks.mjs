import { parseArgs } from 'node:util';
import { BOOKS_SCHEDULES } from './books/saved-schedules.mjs';
import { BREAKS } from './breaks.mjs';
import { SAVED_SCHEDULES } from './saved-schedules.mjs';
import { runJobs, seededJobs } from './workers.mjs';

const { values, positionals: wanted } = parseArgs({
  options: { schedules: { type: 'string', default: '2000' }, books: { type: 'boolean' } },
  allowPositionals: true,
});
const chosen = BREAKS.filter(({ books }) => books || !values.books).filter(
  ({ name }) => wanted.length === 0 || wanted.some((part) => name.includes(part)),
);

const catches = [];
for (const broken of chosen) {
  let [played, failure] = [0, undefined];
  const schedule = (broken.books ? BOOKS_SCHEDULES : SAVED_SCHEDULES)[broken.name];
  const random = seededJobs(Number(values.schedules), 1, { shrink: false, books: broken.books });
  await runJobs(schedule ? [{ schedule }, ...random] : random, {
    processes: 1,
    broken,
    onResult(result) {
      played += result.played;
      failure = result.failure;
      return failure !== undefined;
    },
  });
  if (failure) catches.push({ name: broken.name, schedule: failure.schedule });
  console.log(`${broken.name}: ${failure ? `caught by ${failure.promise}` : 'NOT CAUGHT'} after ${played}`);
}

// The same schedule must pass with the safeguard in place, or it shows nothing about the break.
let [caught, next] = [0, 0];
await runJobs(catches, {
  processes: 1,
  onResult({ failure }) {
    const { name } = catches[next++];
    if (failure) console.log(`${name}: NOT CAUGHT, since its schedule fails without it: ${failure.message}`);
    else caught++;
  },
});
console.log(`${caught} of ${chosen.length} breaks caught`);
process.exitCode = caught === chosen.length && caught > 0 ? 0 : 1;
