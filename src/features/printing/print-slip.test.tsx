import { shareSheet } from '@test/device/react-native-share';
import { openRouter, press, storedData, waitFor } from '@test/support/app';
import { startPrinter } from '@test/support/receipt-printer';
import { sampleLogo } from '@test/support/sample-vouchers';
import { put } from '@/storage/table';
import { DEFAULT_PRINT_CHOICES, printChoices } from '@/storage/tables/print-choices';
import { DEFAULT_SITE, sites } from '@/storage/tables/sites';

jest.mock('./use-print', () => {
  const slip = { name: 'Till', lines: [{ kind: 'row', label: 'Cash', value: '12,500' }] };
  return { ...jest.requireActual('./use-print'), usePrintJob: () => ({ slip }) };
});

test("a slip goes to the saved printer under the shop's logo and name, and as a PDF or a message", async () => {
  const { port, receipts } = await startPrinter();
  const logo = `data:image/png;base64,${sampleLogo().toString('base64')}`;
  await openRouter('print', {
    site: 'empty',
    prepare: async (_, routerId) =>
      (await storedData()).save([
        put(sites, { routerId }, { ...DEFAULT_SITE, hotspotName: 'Harbour', logo }),
        put(
          printChoices,
          { routerId },
          { ...DEFAULT_PRINT_CHOICES, printer: { kind: 'network', host: '127.0.0.1', port } },
        ),
      ]),
  });
  await press('80 mm');
  await press('Print');
  await waitFor(() =>
    expect(receipts).toMatchObject([{ lines: ['[picture]', 'Harbour', `Cash${'12,500'.padStart(44)}`] }]),
  );
  await press('Save as PDF');
  await waitFor(() => expect(shareSheet.shared).toMatchObject([{ name: 'Till.pdf' }]));
  await press('Send as text');
  await waitFor(() => expect(shareSheet.shared[1]).toMatchObject({ message: 'Harbour\nCash: 12,500' }));
});
