import { cheapPrinter } from '../support/printer-firmware';

const fresh = () => ({
  state: 'on',
  nearby: [
    { id: '02:00:5E:00:00:10', name: 'Counter printer', advertising: {} },
    { id: '02:00:5E:00:00:11', advertising: {} },
  ],
  characteristics: [
    { service: '1800', characteristic: '2a00', properties: { Write: 'Write' } },
    { service: '18f0', characteristic: '2af0', properties: { Notify: 'Notify' } },
    { service: '18f0', characteristic: '2af1', properties: { Write: 'Write' } },
  ],
  packets: [],
  /** What is behind the radio, which acknowledges packets whatever becomes of them. */
  printer: cheapPrinter(),
  notifying: false,
  /** The link drops once this many packets have arrived. */
  dropsAfter: Infinity,
  connected: false,
  scanning: false,
  listeners: new Set(),
});

export const radio = fresh();

// The library rejects with plain strings.
const refuse = (reason) => Promise.reject(reason);

function events() {
  const listeners = new Set();
  return {
    emit: (event) => listeners.forEach((listener) => listener(event)),
    on(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
}
const [values, disconnections] = [events(), events()];

function drop(peripheral) {
  if (radio.connected) setTimeout(() => disconnections.emit({ peripheral }));
  Object.assign(radio, { connected: false, notifying: false });
}

const writer = (property) => async (id, service, characteristic, data) => {
  if (radio.packets.length >= radio.dropsAfter) drop(id);
  if (!radio.connected) return refuse('Device is not connected');
  const target = radio.characteristics.find((found) => found.characteristic === characteristic);
  if (target?.service !== service || !target.properties[property]) return refuse('Characteristic not found');
  radio.packets.push({ characteristic, data });
  const value = [...radio.printer.take(data)];
  if (radio.notifying && value.length > 0) setTimeout(() => values.emit({ peripheral: id, service, value }));
  if (radio.printer.dead) drop(id);
};

export const BleScanMode = { LowPower: 0, Balanced: 1, LowLatency: 2 };

export default {
  start: async () => {},
  checkState: async () => radio.state,
  onDidUpdateState: () => ({ remove() {} }),
  onDiscoverPeripheral(listener) {
    radio.listeners.add(listener);
    return { remove: () => radio.listeners.delete(listener) };
  },
  async scan({ scanMode = BleScanMode.LowPower } = {}) {
    radio.scanning = true;
    // At low power a short search can miss everything.
    if (scanMode === BleScanMode.LowPower) return;
    // Devices announce themselves again and again.
    for (const device of [...radio.nearby, ...radio.nearby])
      radio.listeners.forEach((listener) => listener(device));
  },
  stopScan: async () => void (radio.scanning = false),
  async connect(id) {
    if (!radio.nearby.some((device) => device.id === id)) return refuse('Connection error');
    await new Promise((done) => setTimeout(done, 5));
    radio.connected = true;
  },
  disconnect: async (id) => drop(id),
  onDisconnectPeripheral: disconnections.on,
  onDidUpdateValueForCharacteristic: values.on,
  async startNotification(id, service, characteristic) {
    const source = radio.characteristics.find((found) => found.characteristic === characteristic);
    if (source?.service !== service || !source.properties.Notify) return refuse('Characteristic not found');
    radio.notifying = true;
  },
  retrieveServices: async () => ({ characteristics: radio.characteristics }),
  write: writer('Write'),
  writeWithoutResponse: writer('WriteWithoutResponse'),
};

beforeEach(() => Object.assign(radio, fresh()));
