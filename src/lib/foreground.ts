// While the app is in the background, Android stops its timers and iOS soon stops everything.
// Timers that came due meanwhile fire on the return, ahead of the replies that they were waiting for.

let inFront = true;
let departures = 0;
const waiting = new Set<() => void>();

export function setInFront(now: boolean): void {
  inFront = now;
  if (now) return;
  departures++;
  waiting.forEach((goOn) => goOn());
}

/** Calls back after the screen's next turn, or as soon as there is no screen to wait for. */
export function afterScreen(work: () => void): void {
  if (!inFront) return work();
  const goOn = (): void => void (waiting.delete(goOn) && work());
  waiting.add(goOn);
  setTimeout(goOn);
}

/** A time limit that starts over if the app was away during it. Returns the function that lifts it. */
export function timeLimit(ms: number, onExpiry: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function start(): void {
    const undisturbed = inFront ? departures : undefined;
    timer = setTimeout(() => (undisturbed === departures ? onExpiry() : start()), ms);
  }
  start();
  return () => clearTimeout(timer);
}
