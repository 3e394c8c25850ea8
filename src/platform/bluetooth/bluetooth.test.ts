import { PermissionsAndroid, Platform } from 'react-native';
import BleManager, { radio } from '@test/device/react-native-ble-manager';
import { bluetooth } from '.';

jest.mock('react-native', () => ({ Platform: {}, PermissionsAndroid: {} }));

const PRINTER = '02:00:5E:00:00:10';
const bytes = Uint8Array.from({ length: 50 }, (_, index) => 0x30 + index);
const unheard = { onData() {}, onClose() {} };
const answer = (word) =>
  (PermissionsAndroid.requestMultiple = jest.fn(async (asked) =>
    Object.fromEntries(asked.map((name) => [name, word])),
  ));

beforeEach(() => {
  Object.assign(Platform, { OS: 'android', Version: 33 });
  answer('granted');
});
afterEach(() => jest.useRealTimers());

test('a search lists each named device once, and ends when it is stopped', async () => {
  const stop = new AbortController();
  const found = [];
  await bluetooth.scan((device) => found.push(device) && stop.abort(), stop.signal);
  expect(found).toEqual([{ id: PRINTER, name: 'Counter printer' }]);
  expect([radio.scanning, radio.listeners.size]).toEqual([false, 0]);
});

test.each([
  [30, 'location-off'],
  [31, undefined],
])('a search that hears nothing on Android API %i ends with the fault %s', async (Version, fault) => {
  jest.useFakeTimers();
  Object.assign(Platform, { Version });
  radio.nearby = [];
  const outcome = bluetooth.scan(() => {}, new AbortController().signal).catch((error) => error.fault);
  await jest.runAllTimersAsync();
  expect(await outcome).toBe(fault);
});

test.each(['Write', 'WriteWithoutResponse'])(
  '%s carries the bytes in order, in small packets',
  async (property) => {
    radio.characteristics[2].properties = { [property]: property };
    const link = await bluetooth.open(PRINTER, unheard);
    await link.send(bytes);
    await link.close();
    expect(radio.packets.map(({ characteristic, data }) => `${characteristic} ${data.length}`)).toEqual([
      '2af1 20',
      '2af1 20',
      '2af1 10',
    ]);
    expect(radio.packets.flatMap(({ data }) => data)).toEqual([...bytes]);
    expect(radio.connected).toBe(false);
  },
);

test('a link that drops part-way is reported, and nothing is sent again', async () => {
  radio.dropsAfter = 1;
  const link = await bluetooth.open(PRINTER, unheard);
  await expect(link.send(bytes)).rejects.toMatchObject({ fault: 'interrupted' });
  expect(radio.packets).toHaveLength(1);
});

test.each([
  [33, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
  [30, ['android.permission.ACCESS_FINE_LOCATION']],
])('a denied permission on Android API %i stops before any search', async (Version, permissions) => {
  Object.assign(Platform, { Version });
  const asked = answer('never_ask_again');
  await expect(bluetooth.scan(() => {}, new AbortController().signal)).rejects.toMatchObject({
    fault: 'denied',
  });
  expect(asked).toHaveBeenCalledWith(permissions);
  expect(radio.scanning).toBe(false);
});

test.each([
  ['unauthorized', 'denied'],
  ['off', 'bluetooth-off'],
  ['unsupported', 'no-bluetooth'],
])('a radio that is %s gives %s', async (state, fault) => {
  Object.assign(Platform, { OS: 'ios' });
  radio.state = state;
  await expect(bluetooth.open(PRINTER, unheard)).rejects.toMatchObject({ fault });
});

test('a device with only standard services is refused and let go', async () => {
  radio.characteristics.length = 1;
  await expect(bluetooth.open(PRINTER, unheard)).rejects.toMatchObject({ fault: 'not-a-printer' });
  expect(radio.connected).toBe(false);
});

test('a printer that never answers is given up', async () => {
  jest.useFakeTimers();
  jest.spyOn(BleManager, 'connect').mockReturnValueOnce(new Promise(() => {}));
  const outcome = bluetooth.open(PRINTER, unheard).catch((error) => error);
  await jest.runAllTimersAsync();
  expect(await outcome).toMatchObject({ fault: 'unreachable' });
});
