import {
  AndroidImportance,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import type { Notifier } from './types';

const CHANNEL = 'watch';

// Without a handler nothing shows while the app is in front, which is the only time that Watch runs.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const notifier: Notifier = {
  async ask(name) {
    // Android asks only once a channel exists. Elsewhere this does nothing.
    await setNotificationChannelAsync(CHANNEL, { name, importance: AndroidImportance.HIGH });
    return (await requestPermissionsAsync()).granted;
  },
  async show(title, body) {
    if (!(await getPermissionsAsync()).granted) return false;
    await scheduleNotificationAsync({ content: { title, body }, trigger: { channelId: CHANNEL } });
    return true;
  },
};
