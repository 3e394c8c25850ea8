import { Directory, File, Paths } from 'expo-file-system';
import Share from 'react-native-share';
import { systemDialog } from '../system-dialog';
import { safeFileName } from './file-name';
import type { Sharing } from './types';

const exportsFolder = (): Directory => new Directory(Paths.cache, 'exports');

export const sharing: Sharing = {
  async text(message) {
    return (await systemDialog.show(() => Share.open({ message, failOnCancel: false }))).success;
  },
  // The file stays until `removeExports`: the other app may read it long after the sheet has closed.
  async file({ name, mimeType, content }) {
    const folder = exportsFolder();
    folder.create({ idempotent: true });
    const file = new File(folder, safeFileName(name));
    file.create({ overwrite: true });
    await file.write(content);
    return (await systemDialog.show(() => Share.open({ url: file.uri, type: mimeType, failOnCancel: false })))
      .success;
  },
  async removeExports() {
    const folder = exportsFolder();
    if (folder.exists) folder.delete();
  },
};
