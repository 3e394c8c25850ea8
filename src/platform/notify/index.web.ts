import type { Notifier } from './types';

const supported = 'Notification' in globalThis;

export const notifier: Notifier = {
  ask: async () => supported && (await Notification.requestPermission()) === 'granted',
  async show(title, body) {
    if (!supported || Notification.permission !== 'granted') return false;
    new Notification(title, { body });
    return true;
  },
};
