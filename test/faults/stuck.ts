import { Violation } from './violation';

const LOOK_EVERY_MS = 100;
/** Each look is a turn of the event loop, and a healthy step needs only a few turns, however slow they are. */
const IDLE_LOOKS = 300;
/** Over ten times as many as the longest schedule takes. */
const MOST_STEPS = 100_000;

/** Rejects when the work has stopped making steps, or makes them without end. No elapsed time decides that. */
export function unlessStuck(work, stepsSoFar) {
  let [steps, idle] = [0, 0];
  let looks;
  const stuck = new Promise((_, reject) => {
    looks = setInterval(() => {
      idle = stepsSoFar() === steps ? idle + 1 : 0;
      steps = stepsSoFar();
      if (idle >= IDLE_LOOKS) reject(new Violation('recovers', 'the app waits for ever'));
      if (steps > MOST_STEPS) reject(new Violation('recovers', 'the app works for ever'));
    }, LOOK_EVERY_MS);
  });
  return Promise.race([work, stuck]).finally(() => clearInterval(looks));
}
