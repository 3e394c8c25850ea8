import BleManager, { BleScanMode } from 'react-native-ble-manager';
import { PrinterError } from '../printer/types';
import { openLink } from './link';
import { readyRadio, scansByLocation, step } from './radio';
import type { Bluetooth } from './types';

const SCAN_MS = 10_000;

export const bluetooth: Bluetooth = {
  async scan(onFound, signal) {
    await readyRadio();
    const seen = new Set<string>();
    let heard = false;
    const discoveries = BleManager.onDiscoverPeripheral(({ id, name, advertising }) => {
      heard = true;
      const shown = name || advertising.localName;
      if (!shown || seen.has(id)) return;
      seen.add(id);
      onFound({ id, name: shown });
    });
    try {
      // By default Android listens for a tenth of the time, and misses printers.
      await step(BleManager.scan({ scanMode: BleScanMode.LowLatency }), 'bluetooth-off');
      await new Promise<void>((resolve) => {
        const timer = setTimeout(resolve, signal.aborted ? 0 : SCAN_MS);
        signal.addEventListener('abort', () => resolve(clearTimeout(timer)));
      });
      await step(BleManager.stopScan(), 'bluetooth-off');
      if (!heard && !signal.aborted && scansByLocation()) throw new PrinterError('location-off');
    } finally {
      discoveries.remove();
    }
  },
  async open(id, listener) {
    await readyRadio();
    return openLink(id, listener);
  },
};
