import { fileSystem } from './expo-file-system';

const fresh = () => ({ shared: [], dismissed: false, platform: 'ios' });

/** `shared` lists what reached the share sheet: a `message`, or a file's `name`, `type` and `content`. */
export const shareSheet = fresh();

export default {
  async open({ message, url, type, failOnCancel = true }) {
    const { shared, dismissed, platform } = shareSheet;
    if (!dismissed)
      shared.push(
        url ? { name: url.split('/').at(-1), type, content: fileSystem.files.get(url) } : { message },
      );
    // Android gives the receiving app's result, and few apps set one.
    if (!dismissed && platform === 'ios') return { success: true };
    if (failOnCancel) throw new Error('User did not share');
    return { success: false, dismissedAction: true, message: platform === 'ios' ? '' : 'CANCELED' };
  },
};

beforeEach(() => Object.assign(shareSheet, fresh()));
