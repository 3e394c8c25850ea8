import { sqlite } from '@test/device/expo-sqlite';
import { launchApp, openTab, press, see, seeNo, toggle } from '@test/support/app';
import { phoneNetwork } from '@test/support/phone-network';

test('the demo opens a busy site, marked as a demo, with no network and nothing stored', async () => {
  phoneNetwork.reset();
  await launchApp();
  await press('Try the demo router');
  await see('Demo café');
  await see(/hAP/);
  await openTab('Active');
  await see(/10\.5\.50\.\d+/);
  await openTab('Logs');
  await toggle('Watch');
  await see(/logged in/);
  await openTab('More');
  await press('Sales');
  await press('Yesterday');
  await see('Sold one at a time');
  await seeNo(/only on this device/);
  expect(phoneNetwork.dialled).toEqual([]);
  expect(sqlite.file.exec('SELECT * FROM records')).toEqual([]);
});
