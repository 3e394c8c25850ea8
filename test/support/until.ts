import { setTimeout } from 'node:timers/promises';

/** Lets the event loop run until the condition holds. */
export async function until(condition: () => unknown) {
  const giveUp = Date.now() + 20_000;
  while (!(await condition())) {
    if (Date.now() > giveUp) throw new Error(`Still not true: ${condition}`);
    await setTimeout(2);
  }
}
