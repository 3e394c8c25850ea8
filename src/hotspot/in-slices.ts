const SLICE_MS = 25;
const CLOCK_CHECK_EVERY = 64;

/** Lets the screen draw and take taps. */
export function breathe(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

/** A loop over many items that pauses often enough for the screen never to freeze. */
export async function inSlices<Item>(items: Iterable<Item>, visit: (item: Item) => void): Promise<void> {
  let started = performance.now();
  let visited = 0;
  for (const item of items) {
    visit(item);
    if (++visited % CLOCK_CHECK_EVERY === 0 && performance.now() - started > SLICE_MS) {
      await breathe();
      started = performance.now();
    }
  }
}
