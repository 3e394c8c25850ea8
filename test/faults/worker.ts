import { BOOKS_RUNS } from './books/play';
import { playMany, VOUCHER_RUNS } from './play';

process.on('message', async ({ seed, count, shrink, schedule, books = schedule?.shop }) => {
  const runs = books ? BOOKS_RUNS : VOUCHER_RUNS;
  if (schedule) {
    const failure = await runs
      .play(schedule)
      .catch(({ promise, message }) => ({ promise, message, schedule }));
    return void process.send({ played: 1, failure, tally: [] });
  }
  const tally = new Map();
  process.send({ ...(await playMany(seed, count, { shrink, tally, runs })), tally: [...tally] });
});
