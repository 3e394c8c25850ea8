import { Directory, File, Paths } from 'expo-file-system';
import Share, { type ShareOptions } from 'react-native-share';
import { systemDialog } from '../system-dialog';
import { safeFileName } from './file-name';
import type { ShareOutcome, Sharing } from './types';

const exportsFolder = (): Directory => new Directory(Paths.cache, 'exports');

async function open(options: ShareOptions): Promise<ShareOutcome> {
  const { success, message } = await systemDialog.show(() => Share.open({ ...options, failOnCancel: false }));
  if (success) return 'sent';
  // Android passes on the other app's result, and most apps give this one whatever they did.
  return message === 'CANCELED' ? 'unknown' : 'dismissed';
}

export const sharing: Sharing = {
  text: (message) => open({ message }),
  // The file stays until `removeExports`: the other app may read it long after the sheet has closed.
  async file({ name, mimeType, content }) {
    const folder = exportsFolder();
    folder.create({ idempotent: true });
    const file = new File(folder, safeFileName(name));
    file.create({ overwrite: true });
    await file.write(content);
    return open({ url: file.uri, type: mimeType });
  },
  async removeExports() {
    const folder = exportsFolder();
    if (folder.exists) folder.delete();
  },
};
