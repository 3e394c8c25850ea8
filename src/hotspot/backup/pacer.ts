import { breathe } from '../in-slices';

const SLICE_MS = 25;

/** For loops whose every step is heavy: await the result after each, and the screen keeps drawing. */
export function pacer(): () => Promise<void> {
  let started = performance.now();
  return async () => {
    if (performance.now() - started < SLICE_MS) return;
    await breathe();
    started = performance.now();
  };
}
