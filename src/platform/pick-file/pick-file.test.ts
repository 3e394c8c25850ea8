import { filePicker } from '@test/device/expo-document-picker';
import { File, fileSystem } from '@test/device/expo-file-system';
import { pickFile } from '.';

test('a file past the limit is refused unread, and no copy is kept either way', async () => {
  const read = jest.spyOn(File.prototype, 'bytes');
  expect(await pickFile({ maxBytes: 2 })).toEqual({ kind: 'cancelled' });
  filePicker.file = { name: 'a.csv', content: 'abc' };
  expect(await pickFile({ maxBytes: 2 })).toEqual({ kind: 'too-large', name: 'a.csv', size: 3 });
  expect([read.mock.calls.length, fileSystem.files.size]).toEqual([0, 0]);
  expect(await pickFile({ maxBytes: 3 })).toEqual({
    kind: 'picked',
    name: 'a.csv',
    bytes: Uint8Array.of(97, 98, 99),
  });
  expect(fileSystem.files.size).toBe(0);
});
