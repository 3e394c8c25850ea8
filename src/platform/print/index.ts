import { File } from 'expo-file-system';
import { printAsync, printToFileAsync, type FilePrintOptions } from 'expo-print';
import { sharing } from '../share';
import { systemDialog } from '../system-dialog';
import { PAPERS, type PrintedDocument, type Printing } from './types';

const points = (millimetres: number): number => Math.round((millimetres * 72) / 25.4);

function optionsFor({ html, paper }: PrintedDocument): FilePrintOptions {
  const { width, height } = typeof paper === 'string' ? PAPERS[paper] : paper;
  // Android would otherwise apply the phone's text size to the paper.
  return { html, width: points(width), height: points(height), textZoom: 100 };
}

export const printing: Printing = {
  async toPrinter(printed) {
    try {
      await systemDialog.show(() => printAsync(optionsFor(printed)));
    } catch (error) {
      // This is how iOS reports a closed dialog.
      if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },
  async toPdf(printed, name) {
    const file = new File((await printToFileAsync(optionsFor(printed))).uri);
    // It may hold codes, and only the shared copy is removed at the next launch.
    const content = await file.bytes().finally(() => file.delete());
    await sharing.file({ name, mimeType: 'application/pdf', content });
  },
};
