import { fileSystem } from '@test/device/expo-file-system';
import { shareSheet } from '@test/device/react-native-share';
import { sharing } from '.';
import { systemDialog } from '../system-dialog';

test('text is shared as a message, and leaves no file', async () => {
  expect(await sharing.text('k7m3p2', 'codes.txt')).toBe('sent');
  expect(shareSheet.shared).toEqual([{ message: 'k7m3p2' }]);
  expect(fileSystem.files.size).toBe(0);
});

test('a file stays in the exports folder, whatever its name, until exports are removed', async () => {
  await sharing.file({ name: '../Café 1/users.csv', mimeType: 'text/csv', content: 'a' });
  await sharing.file({ name: '../Café 1/users.csv', mimeType: 'text/csv', content: 'b' });
  expect(shareSheet.shared.at(-1)).toEqual({ name: 'Café-1-users.csv', type: 'text/csv', content: 'b' });
  expect([...fileSystem.files.keys()]).toEqual(['file:///cache/exports/Café-1-users.csv']);
  await sharing.removeExports();
  await sharing.removeExports();
  expect(fileSystem.files.size).toBe(0);
});

test('closing the sheet is no failure, but a full disk is', async () => {
  shareSheet.dismissed = true;
  await expect(sharing.text('k7m3p2', 'codes.txt')).resolves.toBe('dismissed');
  fileSystem.full = true;
  await expect(sharing.file({ name: 'a.csv', mimeType: 'text/csv', content: 'a' })).rejects.toThrow();
});

test.each([false, true])(
  'Android cannot tell a share from a closed sheet (closed: %s)',
  async (dismissed) => {
    Object.assign(shareSheet, { platform: 'android', dismissed });
    expect(await sharing.text('k7m3p2', 'codes.txt')).toBe('unknown');
  },
);

test('our sheets step aside while the share sheet is open', async () => {
  const shared = sharing.text('k7m3p2', 'codes.txt');
  expect(systemDialog.isOpen()).toBe(true);
  await shared;
  expect(systemDialog.isOpen()).toBe(false);
});
