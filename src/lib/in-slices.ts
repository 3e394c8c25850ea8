const SLICE_MS = 25;
const CLOCK_CHECK_EVERY = 64;

/** Lets the screen draw and take taps. */
export function breathe(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

/** For loops whose every step is heavy: await the result after each, and the screen keeps drawing. */
export function pacer(): () => Promise<void> {
  let started = performance.now();
  return async () => {
    if (performance.now() - started < SLICE_MS) return;
    await breathe();
    started = performance.now();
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

export async function filterInSlices<Item>(
  items: Iterable<Item>,
  keep: (item: Item) => unknown,
): Promise<Item[]> {
  const kept: Item[] = [];
  await inSlices(items, (item) => keep(item) && kept.push(item));
  return kept;
}
