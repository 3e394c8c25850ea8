import { choose, launchApp, openRouter, screen, see, storedData } from '@test/support/app';
import { shownToasts } from '@test/device/burnt';
import { setDeviceLanguages } from '@test/device/expo-localization';
import { notifications } from '@test/device/expo-notifications';
import { showAlert } from '@/features/logs/show-alert';
import { settings } from '@/storage/tables/settings';

test('the app starts in the first language of the device that it has', async () => {
  setDeviceLanguages('jv-ID', 'in-ID', 'en-US');
  await launchApp();
  expect(await see('Belum ada router')).toBeOnTheScreen();
});

test.each([
  ['pt-BR', /^1\.200 usuários$/],
  ['es-MX', /^1,200 usuarios$/],
])('the region of %s decides how numbers are written', async (tag, count) => {
  setDeviceLanguages(tag);
  await openRouter('users', {
    site: 'empty',
    prepare({ router }) {
      for (let at = 0; at < 1200; at++) router.add('/ip/hotspot/user', { name: `u${at}` });
    },
  });
  expect(await see(count)).toBeOnTheScreen();
});

test('a chosen language applies at once, outlives a restart, and can be handed back to the device', async () => {
  await launchApp('/settings');
  await choose('Language', 'Türkçe');
  await see('Ayarlar');
  expect((await storedData()).get(settings).language).toBe('tr');

  await screen.unmount();
  await launchApp('/settings');
  await choose('Dil', 'Cihazın dili');
  expect(await see('Settings')).toBeOnTheScreen();
});

test.each([
  ['ar-EG', '\u200f\u206610.5.50.2\u2069 مقهى'],
  ['en-US', '10.5.50.2 مقهى'],
])('on a device in %s, notifications and toasts keep an address in order', async (tag, shown) => {
  setDeviceLanguages(tag);
  await launchApp();
  await screen.findAllByRole('button');
  const alert = { kind: 'entry', text: '10.5.50.2 مقهى', topics: [] };
  await showAlert('راوتر', alert);
  notifications.granted = true;
  await showAlert('راوتر', alert);
  expect(notifications.shown).toMatchObject([{ body: shown }]);
  expect(shownToasts).toEqual([expect.stringContaining(shown.replace('\u200f', ''))]);
});
