import BleManager, { type Characteristic } from 'react-native-ble-manager';
import { sleep } from '@/lib/sleep';
import { PrinterError, type PrinterLink } from '../printer/types';
import { readyRadio, step } from './radio';
import type { Bluetooth } from './types';

const SCAN_MS = 10_000;
/** What every device accepts. Cheap printers agree to larger packets and then drop them. */
const PACKET_BYTES = 20;
/** Without acknowledgements, a pause keeps the printer's buffer from overflowing. */
const PACKET_PAUSE_MS = 20;
/** Hanging up drops what the phone has queued but not yet sent. */
const DRAIN_MS = 300;

/** Services on which receipt printers are known to take data. Ids come short or in full. */
const PRINTER_SERVICE = /^((0000)?(18f0|ff00|ffe0)\b|e7810a71|49535343)/i;
/** The standard services, such as the one that holds the device's name. */
const STANDARD_SERVICE = /^(0000)?18[0-9a-e][0-9a-f]\b/i;

function findInput(characteristics: Characteristic[]): Characteristic | undefined {
  const writable = characteristics.filter(
    ({ properties }) => properties.Write ?? properties.WriteWithoutResponse,
  );
  const inputs = writable.filter(({ properties }) => !properties.Notify).concat(writable);
  return (
    inputs.find(({ service }) => PRINTER_SERVICE.test(service)) ??
    inputs.find(({ service }) => !STANDARD_SERVICE.test(service))
  );
}

const disconnect = (id: string): Promise<void> =>
  step(BleManager.disconnect(id), 'interrupted').catch(() => undefined);

function linkTo(id: string, { service, characteristic, properties }: Characteristic): PrinterLink {
  const write = (packet: number[]): Promise<void> =>
    properties.Write
      ? BleManager.write(id, service, characteristic, packet)
      : BleManager.writeWithoutResponse(id, service, characteristic, packet).then(() =>
          sleep(PACKET_PAUSE_MS),
        );
  return {
    async send(bytes) {
      for (let start = 0; start < bytes.length; start += PACKET_BYTES)
        await step(write([...bytes.subarray(start, start + PACKET_BYTES)]), 'interrupted');
    },
    async close() {
      if (!properties.Write) await sleep(DRAIN_MS);
      await disconnect(id);
    },
  };
}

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
  async open(id) {
    await readyRadio();
    try {
      await step(BleManager.connect(id), 'unreachable');
      const { characteristics = [] } = await step(BleManager.retrieveServices(id), 'unreachable');
      const input = findInput(characteristics);
      if (!input) throw new PrinterError('not-a-printer');
      return linkTo(id, input);
    } catch (error) {
      await disconnect(id);
      throw error;
    }
  },
};
