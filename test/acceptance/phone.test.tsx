import { StyleSheet } from 'react-native';
import { notifications } from '@test/device/expo-notifications';
import { secureStore } from '@test/device/expo-secure-store';
import { sqlite } from '@test/device/expo-sqlite';
import { shareSheet } from '@test/device/react-native-share';
import {
  choose,
  fill,
  launchApp,
  openTab,
  press,
  screen,
  see,
  seeNo,
  toggle,
  waitFor,
} from '@test/support/app';
import { phoneNetwork } from '@test/support/phone-network';
import { SAMPLE_LOGIN } from '@simulator/core';
import { acceptanceChecks, SETUPS } from './checks';

const person = {
  press,
  fill,
  choose,
  openTab,
  see,
  seeNo,
  until: waitFor,
  seeButton: (name) => screen.findByRole('button', { name }),
  async setSwitch(name, checked) {
    await screen.findByRole('switch', { name });
    if (!screen.queryByRole('switch', { name, checked })) await toggle(name);
    await screen.findByRole('switch', { name, checked });
  },
  valueOf: (role, name) => screen.getByRole(role, { name }).props['aria-valuenow'],
  nameOf: (role, name) => screen.getByRole(role, { name }).props['aria-label'],
  colorOf: async (text) => StyleSheet.flatten((await see(text)).props.style).color,
  async sharedBy(button) {
    await press(button);
    await waitFor(() => expect(shareSheet.shared).toHaveLength(1));
    return shareSheet.shared[0].message;
  },
  notifications: () => notifications.shown.map(({ body }) => body),
  keptOnDevice: () => JSON.stringify([...secureStore.items, sqlite.file.exec('SELECT * FROM records')]),
};

beforeEach(() => phoneNetwork.reset());

afterEach(() => {
  expect(phoneNetwork.dialled.filter((address) => !address.startsWith('127.0.0.1:'))).toEqual([]);
  expect(Buffer.from(sqlite.file.export()).includes(SAMPLE_LOGIN.password)).toBe(false);
});

for (const setup of Object.values(SETUPS)) {
  acceptanceChecks(setup, async () => {
    await launchApp();
    return person;
  });
}
