import { fileSystem } from '@test/device/expo-file-system';
import { printDialog } from '@test/device/expo-print';
import { shareSheet } from '@test/device/react-native-share';
import { printing } from '.';

test('the dialog gets the size of the paper in points, and closing it is no failure', async () => {
  await printing.toPrinter({ html: '<p>', paper: 'letter' });
  expect(printDialog.printed).toMatchObject([{ html: '<p>', width: 612, height: 792 }]);
  printDialog.dismissed = true;
  await expect(printing.toPrinter({ html: '<p>', paper: 'a4' })).resolves.toBeUndefined();
});

test('a PDF is shared, and is left only among the exports', async () => {
  await printing.toPdf({ html: '<p>', paper: 'a4' }, 'vouchers.pdf');
  expect(shareSheet.shared).toMatchObject([{ name: 'vouchers.pdf', type: 'application/pdf' }]);
  expect([...fileSystem.files.keys()]).toEqual(['file:///cache/exports/vouchers.pdf']);
});
