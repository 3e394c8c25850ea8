import { readFileSync } from 'node:fs';
import { phoneNetwork } from '@test/support/phone-network';
import app from '../../../app.json';
import { createEngine } from './engine';
import { ABSENT, expoModules, obliging, reactNativeModules } from './modules';
import { createSockets } from './sockets';
import { createViews } from './views';

const ERROR_LEVEL = 3;

const registry = (modules) => {
  const made = new Map();
  return new Proxy(
    {},
    {
      get(_, name) {
        if (!made.has(name)) made.set(name, ABSENT.includes(name) ? undefined : obliging(modules[name]));
        return made.get(name);
      },
    },
  );
};

/** Starts a production bundle as a phone would. React Native's and every library's JavaScript is real; all that is native is pretence. */
export function startPhone(platform, bundle) {
  const errors = [];
  const report = (error) => void errors.push(error?.stack ?? String(error));
  const { world, guarded, run, stop } = createEngine(report);
  const views = createViews(world.setTimeout);
  const callable = {};
  const emit = (event, details) => guarded(() => callable.RCTDeviceEventEmitter().emit(event, details));
  const sockets = createSockets(emit);
  phoneNetwork.platform = platform;

  Object.assign(world, {
    RN$Bridgeless: true,
    RN$registerCallableModule: (name, load) => (callable[name] = load),
    nativeLoggingHook: (text, level) => level >= ERROR_LEVEL && report(text),
    nativeModuleProxy: registry(reactNativeModules(platform, { later: world.setTimeout, report, sockets })),
    nativeFabricUIManager: obliging(views.manager),
    __nativeComponentRegistry__hasComponent: () => true,
    // It hands out a handle for whatever is sent to the animation thread.
    __workletsModuleProxy: new Proxy({}, { get: () => () => ({}) }),
    __reanimatedModuleProxy: obliging(),
    expo: obliging({
      modules: registry(expoModules()),
      uuidv4: crypto.randomUUID,
      getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
    }),
  });
  run(readFileSync(bundle, 'utf8'), bundle);
  if (errors.length > 0) throw new Error(`The bundle did not load: ${errors[0]}`);
  callable.AppRegistry().runApplication('main', { rootTag: 11, initialProps: {}, fabric: true });

  return {
    ...views,
    errors,
    run,
    openLink: (path) => emit('url', { url: `${app.expo.scheme}://${path}` }),
    stop() {
      sockets.stop();
      stop();
    },
  };
}
