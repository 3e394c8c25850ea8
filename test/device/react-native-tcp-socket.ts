import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { transformSync } from '@swc/core';
import { nativeEvents, TcpSockets } from '../support/native-sockets';

// The library's real JavaScript, loaded with a React Native whose only part is the faked native module.
const reactNative = {
  NativeModules: { TcpSockets },
  NativeEventEmitter: class {
    addListener(event, listener) {
      nativeEvents.on(event, listener);
      return { remove: () => nativeEvents.off(event, listener) };
    }
  },
};

const loaded = new Map();

function load(name) {
  if (name === 'react-native') return reactNative;
  if (!name.startsWith('.')) return require(name);
  if (!loaded.has(name)) {
    const file = join(__dirname, '../../node_modules/react-native-tcp-socket/src', `${name}.js`);
    const options = { swcrc: false, module: { type: 'commonjs' }, jsc: { target: 'es2022' } } as const;
    const { code } = transformSync(readFileSync(file, 'utf8'), options);
    const module = { exports: {} };
    new Function('require', 'module', 'exports', code)(load, module, module.exports);
    loaded.set(name, module.exports);
  }
  return loaded.get(name);
}

export default load('./index');
