import { randomFillSync, randomUUID } from 'node:crypto';
import { sqlite } from '@test/device/expo-sqlite';
import { secureStore } from '@test/device/expo-secure-store';
import app from '../../../app.json';
import { WINDOW } from './views';

/** Whatever else a module is asked does nothing. Expo's modules also offer classes to extend. */
export function obliging(known = {}) {
  return new Proxy(known, {
    get(_, name) {
      if (name in known || typeof name !== 'string' || name === 'then') return known[name];
      if (/^[A-Z]/.test(name)) return (known[name] = class {});
      return (known[name] = () =>
        name.endsWith('Async') ? Promise.resolve() : name === 'addListener' ? { remove() {} } : undefined);
    },
  });
}

const constants = (values, methods = {}) => ({ ...values, getConstants: () => values, ...methods });
const screen = { ...WINDOW, scale: 2, fontScale: 1, densityDpi: 320 };

/** Libraries look for these, and a release build has none of them. */
export const ABSENT = ['ExpoGo', 'ExpoUpdates', 'EXDevLauncher', 'NativeUnimoduleProxy'];

export function reactNativeModules(platform, { later, report, sockets }) {
  return {
    PlatformConstants: constants({
      reactNativeVersion: { major: 0, minor: 88, patch: 1 },
      ...(platform === 'ios'
        ? { osVersion: '26.0', interfaceIdiom: 'phone' }
        : { Version: 36, uiMode: 'normal' }),
    }),
    DeviceInfo: constants({ Dimensions: { window: screen, screen } }),
    I18nManager: constants({ isRTL: false, doLeftAndRightSwapInRTL: true }),
    AppState: constants({ initialAppState: 'active' }),
    SourceCode: constants({ scriptURL: 'file:///main.jsbundle' }),
    StatusBarManager: constants({ HEIGHT: 24 }),
    RNCSafeAreaContext: constants({}),
    RNShare: constants({}),
    Appearance: { getColorScheme: () => 'light' },
    ExceptionsManager: {
      reportException: ({ message, stack }) =>
        report(
          [message, ...stack.map(({ methodName, lineNumber }) => `${methodName}:${lineNumber}`)].join('\n  '),
        ),
    },
    NativeMicrotasksCxx: {
      queueMicrotask: (work) =>
        void Promise.resolve()
          .then(() => work())
          .catch(report),
    },
    NativeIdleCallbacksCxx: { requestIdleCallback: (work) => later(() => work({ timeRemaining: () => 50 })) },
    NativeDOMCxx: {
      linkRootNode: () => ({ props: {}, children: [] }),
      getBoundingClientRect: () => Object.values(WINDOW),
    },
    NativePerformanceCxx: { now: () => performance.now(), timeOrigin: () => performance.timeOrigin },
    LinkingManager: { getInitialURL: async () => null },
    IntentAndroid: { getInitialURL: async () => null },
    TcpSockets: sockets.module,
  };
}

class NativeStatement {
  async runAsync(_, values) {
    this.prepared.bind(Object.values(values));
    return { firstRowValues: this.prepared.step() ? this.prepared.get() : [] };
  }
  async getAllAsync() {
    const rows = [];
    while (this.prepared.step()) rows.push(this.prepared.get());
    return rows;
  }
  getColumnNamesAsync = async () => this.prepared.getColumnNames();
  finalizeAsync = async () => this.prepared.free();
}

class NativeDatabase {
  initAsync = async () => {};
  execAsync = async (sql) => void sqlite.file.exec(sql);
  prepareAsync = async (statement, sql) => void (statement.prepared = sqlite.file.prepare(sql));
}

class Place {
  exists = false;
  constructor(readonly uri) {}
  validatePath() {}
}

/** The database and the secure store are those of test/device, so a test can fill and read them. */
export function expoModules() {
  const fonts = [];
  return {
    ExponentConstants: { manifest: app.expo, executionEnvironment: 'bare' },
    ExpoLocalization: {
      getLocales: () => [{ languageTag: 'en-NG', languageCode: 'en' }],
      getCalendars: () => [{ firstWeekday: 2 }],
    },
    ExpoCrypto: { getRandomValues: randomFillSync, randomUUID },
    ExpoSQLite: { defaultDatabaseDirectory: '/data', NativeDatabase, NativeStatement },
    ExpoSecureStore: {
      getValueWithKeyAsync: async (key) => secureStore.items.get(key)?.value ?? null,
      setValueWithKeyAsync: async (value, key, options) =>
        void secureStore.items.set(key, { value, options }),
    },
    ExpoFontLoader: { getLoadedFonts: () => fonts, loadAsync: async (name) => void fonts.push(name) },
    ExpoAsset: { downloadAsync: async (address) => address },
    FileSystem: { cacheDirectory: 'file:///cache/', FileSystemDirectory: Place, FileSystemFile: Place },
    ExpoNotificationPermissionsModule: { getPermissionsAsync: async () => ({ granted: false }) },
  };
}
