import { createContext, runInContext } from 'node:vm';
import lacks from '../../../tools/hermes-lacks.json';

/** A JavaScript world with the language's own globals, less those that Hermes lacks, and the few that a phone adds. */
export function createEngine(onError) {
  const running = new Map();
  let lastId = 0;
  const guarded = (work) => {
    try {
      work();
    } catch (error) {
      onError(error);
    }
  };
  const timer =
    (start) =>
    (work, ms, ...args) => {
      const id = ++lastId;
      running.set(
        id,
        start(() => running.has(id) && guarded(() => work(...args)), ms),
      );
      return id;
    };
  const cancel = (id) => void (clearTimeout(running.get(id)), running.delete(id));
  let stopped = false;
  const unlessStopped = (start) => (work, ms) => (stopped ? undefined : start(work, ms));
  const later = timer(unlessStopped(setTimeout));

  const world = createContext({
    setTimeout: later,
    setInterval: timer(unlessStopped(setInterval)),
    requestAnimationFrame: (work) => later(() => work(performance.now()), 16),
    clearTimeout: cancel,
    clearInterval: cancel,
    cancelAnimationFrame: cancel,
    atob,
    btoa,
    TextDecoder,
    hostEncoder: new TextEncoder(),
  });
  runInContext(
    `
    ${lacks.arrayMethods.map((name) => `delete Array.prototype.${name};`).join('')}
    ${lacks.intl.map((name) => `delete Intl.${name};`).join('')}
    delete globalThis.WebAssembly;
    delete globalThis.console;
    globalThis.HermesInternal = { hasPromise: () => true, enablePromiseRejectionTracker() {} };
    globalThis.TextEncoder = class { encode(text) { return new Uint8Array(hostEncoder.encode(text)); } };`,
    world,
  );
  return {
    world,
    guarded,
    run: (code, filename) => runInContext(code, world, { filename }),
    stop() {
      stopped = true;
      [...running.keys()].forEach(cancel);
    },
  };
}
