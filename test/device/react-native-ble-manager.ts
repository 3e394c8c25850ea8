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
  /** The link drops once this many packets have arrived. */
  dropsAfter: Infinity,
  connected: false,
  scanning: false,
  listeners: new Set(),
});

export const radio = fresh();

// The library rejects with plain strings.
const refuse = (reason) => Promise.reject(reason);

const writer = (property) => async (id, service, characteristic, data) => {
  if (radio.packets.length >= radio.dropsAfter) radio.connected = false;
  if (!radio.connected) return refuse('Device is not connected');
  const target = radio.characteristics.find((found) => found.characteristic === characteristic);
  if (target?.service !== service || !target.properties[property]) return refuse('Characteristic not found');
  radio.packets.push({ characteristic, data });
};

export default {
  start: async () => {},
  checkState: async () => radio.state,
  onDidUpdateState: () => ({ remove() {} }),
  onDiscoverPeripheral(listener) {
    radio.listeners.add(listener);
    return { remove: () => radio.listeners.delete(listener) };
  },
  async scan() {
    radio.scanning = true;
    // Devices announce themselves again and again.
    for (const device of [...radio.nearby, ...radio.nearby])
      radio.listeners.forEach((listener) => listener(device));
  },
  stopScan: async () => void (radio.scanning = false),
  async connect(id) {
    if (!radio.nearby.some((device) => device.id === id)) return refuse('Connection error');
    radio.connected = true;
  },
  disconnect: async () => void (radio.connected = false),
  retrieveServices: async () => ({ characteristics: radio.characteristics }),
  write: writer('Write'),
  writeWithoutResponse: writer('WriteWithoutResponse'),
};

beforeEach(() => Object.assign(radio, fresh()));
