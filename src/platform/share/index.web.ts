import { safeFileName } from './file-name';
import type { SharedFile, ShareOutcome, Sharing } from './types';

/** Some browsers read the address only after asking where to save. */
const KEEP_MS = 60_000;

async function download({ name, mimeType, content }: SharedFile): Promise<ShareOutcome> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  link.download = safeFileName(name);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_MS);
  return 'sent';
}

export const sharing: Sharing = {
  text: (content, name) => download({ name, mimeType: 'text/plain;charset=utf-8', content }),
  file: download,
  // A download is the person's own file, and the page keeps no copy.
  removeExports: () => Promise.resolve(),
};
