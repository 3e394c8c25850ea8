import { webcrypto } from 'node:crypto';
import { Random } from '@simulator/core/random';

/** No other timer has this length. */
const PATIENCE_MS = 50_001;
const SHORT_PAUSE_MS = 1000;
/** The longest that a timer can be: 24 days. */
export const NEVER_MS = 2 ** 31 - 1;

export const TIMING = { replyMs: PATIENCE_MS, longStartMs: PATIENCE_MS, longGapMs: PATIENCE_MS };

/**
 * Takes over the phone's clock, timeouts and random source until `release`, so that a schedule plays the
 * same way on a busy machine. A request times out when `expireTimeouts` says so, and at no other time.
 */
export function takeControl(trueTime) {
  const real = { setTimeout, clearTimeout, now: Date.now, zone: Date.prototype.getTimezoneOffset };
  const timeouts = new Map();
  const random = new Random(1);
  let [ticks, ids] = [0, 0];
  let expiring;
  let phone = { clockError: 0, zone: 0 };

  globalThis.setTimeout = (run, ms = 0, ...args) => {
    if (ms < SHORT_PAUSE_MS) return { pause: setImmediate(run, ...args) };
    const timer = real.setTimeout(run, NEVER_MS, ...args);
    if (ms === PATIENCE_MS) timeouts.set(timer, run);
    return timer;
  };
  globalThis.clearTimeout = (timer) => {
    timeouts.delete(timer);
    if (timer?.pause) clearImmediate(timer.pause);
    else real.clearTimeout(timer);
  };
  Date.now = () => trueTime() + ticks + phone.clockError * 1000;
  Date.prototype.getTimezoneOffset = () => -phone.zone / 60;
  performance.now = () => ticks;
  webcrypto.getRandomValues = (bytes) => bytes.map(() => random.between(0, 255));
  webcrypto.randomUUID = () => `id-${++ids}`;

  return {
    /** The clock is this phone's from now on. A tick keeps actions in order while the routers' time stands still. */
    pickUp(next) {
      phone = next;
      ticks += 100;
    },
    expireTimeouts() {
      clearImmediate(expiring);
      expiring = setImmediate(() => {
        for (const [timer, expire] of [...timeouts]) {
          if (!timeouts.has(timer)) continue;
          clearTimeout(timer);
          expire();
        }
      });
    },
    spareTimeouts: () => clearImmediate(expiring),
    release() {
      Object.assign(globalThis, { setTimeout: real.setTimeout, clearTimeout: real.clearTimeout });
      Date.now = real.now;
      Date.prototype.getTimezoneOffset = real.zone;
      delete performance.now;
      delete webcrypto.getRandomValues;
      delete webcrypto.randomUUID;
    },
  };
}
