import BleManager, { type Characteristic } from 'react-native-ble-manager';
import { sleep } from '@/lib/sleep';
import { PrinterError, type PrinterLink, type PrinterListener } from '../printer/types';
import { step } from './radio';

/** What every device accepts. Cheap printers agree to larger packets and then drop them. */
const PACKET_BYTES = 20;
/** Without acknowledgements, a pause keeps the printer's buffer from overflowing. */
const PACKET_PAUSE_MS = 20;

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

function sender(id: string, { service, characteristic, properties }: Characteristic): PrinterLink['send'] {
  const write = (packet: number[]): Promise<void> =>
    properties.Write
      ? BleManager.write(id, service, characteristic, packet)
      : BleManager.writeWithoutResponse(id, service, characteristic, packet).then(() =>
          sleep(PACKET_PAUSE_MS),
        );
  return async (bytes) => {
    for (let start = 0; start < bytes.length; start += PACKET_BYTES)
      await step(write([...bytes.subarray(start, start + PACKET_BYTES)]), 'interrupted');
  };
}

export async function openLink(id: string, listener: PrinterListener): Promise<PrinterLink> {
  const subscriptions: { remove(): void }[] = [];
  function close(): Promise<void> {
    subscriptions.forEach((subscription) => subscription.remove());
    return step(BleManager.disconnect(id), 'interrupted').catch(() => undefined);
  }
  try {
    await step(BleManager.connect(id), 'unreachable');
    const { characteristics = [] } = await step(BleManager.retrieveServices(id), 'unreachable');
    const input = findInput(characteristics);
    if (!input) throw new PrinterError('not-a-printer');
    subscriptions.push(
      BleManager.onDisconnectPeripheral(({ peripheral }) => {
        if (peripheral === id) listener.onClose();
      }),
      BleManager.onDidUpdateValueForCharacteristic(({ peripheral, value }) => {
        if (peripheral === id) listener.onData(Uint8Array.from(value));
      }),
    );
    const output = characteristics.find(
      ({ service, properties }) => service === input.service && (properties.Notify ?? properties.Indicate),
    );
    // A printer whose answers cannot be had still prints.
    if (output)
      await step(BleManager.startNotification(id, output.service, output.characteristic), 'silent').catch(
        () => undefined,
      );
    return { send: sender(id, input), close };
  } catch (error) {
    await close();
    throw error;
  }
}
