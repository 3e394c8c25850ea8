import { PermissionsAndroid, Platform, type Permission } from 'react-native';
import BleManager from 'react-native-ble-manager';
import { timeLimit } from '@/lib/foreground';
import { PrinterError, type PrinterFault } from '../printer/types';

const STEP_MS = 12_000;
const ANDROID_12 = 31;

/** iOS waits for an absent device for ever, so every step has a deadline. */
export function step<Result>(work: Promise<Result>, fault: PrinterFault): Promise<Result> {
  return new Promise((resolve, reject) => {
    const fail = (): void => reject(new PrinterError(fault));
    void work.then(resolve, fail).finally(timeLimit(STEP_MS, fail));
  });
}

export const scansByLocation = (): boolean => Platform.OS === 'android' && Platform.Version < ANDROID_12;

async function askPermission(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const needed: Permission[] = scansByLocation()
    ? ['android.permission.ACCESS_FINE_LOCATION']
    : ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT'];
  const answers = await PermissionsAndroid.requestMultiple(needed);
  if (needed.some((permission) => answers[permission] !== 'granted')) throw new PrinterError('denied');
}

/** On iOS the state is unknown until the person has answered the system's question. */
async function settledState(): Promise<string> {
  let updates: { remove(): void } | undefined;
  const updated = new Promise<string>((resolve) => {
    updates = BleManager.onDidUpdateState(({ state }) => resolve(state));
  });
  try {
    const state: string = await BleManager.checkState();
    return state === 'unknown' ? await step(updated, 'denied') : state;
  } finally {
    updates?.remove();
  }
}

let started = false;

export async function readyRadio(): Promise<void> {
  await askPermission();
  if (!started) await step(BleManager.start({ showAlert: false }), 'no-bluetooth');
  started = true;
  const state = await settledState();
  if (state === 'unauthorized') throw new PrinterError('denied');
  if (state === 'unsupported') throw new PrinterError('no-bluetooth');
  if (state !== 'on') throw new PrinterError('bluetooth-off');
}
