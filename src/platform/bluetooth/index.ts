import BleManager from 'react-native-ble-manager';
import { openLink } from './link';
import { readyRadio, step } from './radio';
import type { Bluetooth } from './types';

const SCAN_MS = 10_000;

export const bluetooth: Bluetooth = {
  async scan(onFound, signal) {
    await readyRadio();
    const seen = new Set<string>();
    const discoveries = BleManager.onDiscoverPeripheral(({ id, name, advertising }) => {
      const shown = name || advertising.localName;
      if (!shown || seen.has(id)) return;
      seen.add(id);
      onFound({ id, name: shown });
    });
    try {
      await step(BleManager.scan(), 'bluetooth-off');
      await new Promise<void>((resolve) => {
        const timer = setTimeout(resolve, signal.aborted ? 0 : SCAN_MS);
        signal.addEventListener('abort', () => resolve(clearTimeout(timer)));
      });
      await step(BleManager.stopScan(), 'bluetooth-off');
    } finally {
      discoveries.remove();
    }
  },
  async open(id, listener) {
    await readyRadio();
    return openLink(id, listener);
  },
};
