import { PROFILES } from '@simulator/core/paths';
import { sqlite } from '@test/device/expo-sqlite';
import { launchApp, openRouter, saveSettings, screen, see } from '@test/support/app';
import { DAY_PLAN } from '@test/support/plans';
import { writePlanHeader } from '@/hotspot/plan';
import { SCRIPTS_VERSION, seal } from '@/hotspot/scripts/seal';
import { FORMAT_VERSION } from '@/storage/format';

test('a phone store from a newer version is named as such, and no screen opens on it', async () => {
  await saveSettings({ theme: 'dark' });
  sqlite.file.run("UPDATE records SET json = ? WHERE tableName = 'format'", [String(FORMAT_VERSION + 1)]);
  await launchApp();
  await see(/newer version/);
  expect(screen.queryByRole('button', { name: 'Add' })).toBeNull();
});

test('scripts from a newer version are named as such, and no repair is offered', async () => {
  const onLogin = seal(writePlanHeader(DAY_PLAN), SCRIPTS_VERSION + 1);
  await openRouter('expiry', {
    prepare: ({ router }) => router.add(PROFILES, { name: 'Day', 'on-login': onLogin }),
  });
  await see('Set up by a newer version');
  await see('Update the app');
  expect(screen.queryByRole('button', { name: /Repair/ })).toBeNull();
});
