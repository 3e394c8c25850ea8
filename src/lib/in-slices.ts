import { afterScreen } from './foreground';

const SLICE_MS = 10;
/** A job this short would spend longer waiting than working. */
const BRIEF_MS = 2;
const CLOCK_CHECK_EVERY = 64;

/** The work since the screen last had a turn. All loops share it, since several may run back to back. */
let slice: { began: number; over: Promise<void> } | undefined;

/** Lets the screen draw and take taps. */
export function yieldToScreen(): Promise<void> {
  return new Promise(afterScreen);
}

/** For loops whose every step is heavy: await the result after each, and the screen keeps drawing. */
export function pacer(): () => Promise<void> | undefined {
  const started = performance.now();
  return () => {
    const now = performance.now();
    // A timer that is set as the slice begins is already due when it ends.
    slice ??= { began: now, over: yieldToScreen().then(() => (slice = undefined)) };
    return now - slice.began >= SLICE_MS && now - started >= BRIEF_MS ? slice.over : undefined;
  };
}

/** A loop over many light items that pauses often enough for the screen never to freeze. */
export async function inSlices<Item>(items: Iterable<Item>, visit: (item: Item) => void): Promise<void> {
  const pause = pacer();
  let visited = 0;
  for (const item of items) {
    visit(item);
    if (++visited % CLOCK_CHECK_EVERY === 0) await pause();
  }
}

export async function mapInSlices<Item, Result>(
  items: Iterable<Item>,
  change: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  await inSlices(items, (item) => results.push(change(item)));
  return results;
}

export async function filterInSlices<Item>(
  items: Iterable<Item>,
  keep: (item: Item) => unknown,
): Promise<Item[]> {
  const kept: Item[] = [];
  await inSlices(items, (item) => keep(item) && kept.push(item));
  return kept;
}
