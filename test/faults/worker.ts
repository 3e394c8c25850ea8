import { play, playMany } from './play';

process.on('message', async ({ seed, count, shrink, schedule }) => {
  if (schedule) {
    const failure = await play(schedule).catch(({ promise, message }) => ({ promise, message, schedule }));
    return void process.send({ played: 1, failure, tally: [] });
  }
  const tally = new Map();
  process.send({ ...(await playMany(seed, count, { shrink, tally })), tally: [...tally] });
});
