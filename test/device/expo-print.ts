import { fileSystem } from './expo-file-system';

/** `printed` lists what reached the print dialog. A PDF's content is the HTML that it was made from. */
export const printDialog = { printed: [], dismissed: false };

export async function printAsync(options) {
  if (printDialog.dismissed)
    throw Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' });
  printDialog.printed.push(options);
}

export async function printToFileAsync({ html }) {
  if (fileSystem.full) throw new Error('No space left on device');
  const uri = 'file:///cache/Print/document.pdf';
  fileSystem.files.set(uri, html);
  return { uri };
}

beforeEach(() => Object.assign(printDialog, { printed: [], dismissed: false }));
