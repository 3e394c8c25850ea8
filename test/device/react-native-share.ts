import { fileSystem } from './expo-file-system';

/** `shared` lists what reached the share sheet: a `message`, or a file's `name`, `type` and `content`. */
export const shareSheet = { shared: [], dismissed: false };

export default {
  async open({ message, url, type, failOnCancel = true }) {
    if (shareSheet.dismissed && failOnCancel) throw new Error('User did not share');
    if (shareSheet.dismissed) return { success: false, dismissedAction: true };
    shareSheet.shared.push(
      url ? { name: url.split('/').at(-1), type, content: fileSystem.files.get(url) } : { message },
    );
    return { success: true };
  },
};

beforeEach(() => Object.assign(shareSheet, { shared: [], dismissed: false }));
