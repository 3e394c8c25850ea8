const real = { setTimeout, clearTimeout };
const overdue = new Map();
let stopped = false;

// The simulator and the test tools share the process, and their timers must keep running.
const calledByApp = () => /[\\/]src[\\/](?!.*\.test\.)/.test(new Error().stack.split('\n')[3]);

beforeEach(() => {
  globalThis.setTimeout = Object.assign((callback, ms, ...rest) => {
    if (!calledByApp()) return real.setTimeout(callback, ms, ...rest);
    const fire = () => callback(...rest);
    const timer = real.setTimeout(() => (stopped ? overdue.set(timer, fire) : fire()), ms);
    return timer;
  }, real.setTimeout);
  globalThis.clearTimeout = (timer) => void (overdue.delete(timer) || real.clearTimeout(timer));
});

afterEach(() => {
  Object.assign(globalThis, real);
  overdue.clear();
  stopped = false;
});

/** As on Android in the background: none of the app's timers fires, and on the return all that are due fire at once. */
export function stopTimers(stop) {
  stopped = stop;
  if (stop) return;
  for (const [timer, fire] of overdue) if (overdue.delete(timer)) fire();
}
