import { fileSystem } from './expo-file-system';

/** Set `file` to `{ name, content }`, with text or bytes. Without one the person closes the picker. */
export const filePicker = { file: undefined };

export async function getDocumentAsync() {
  if (!filePicker.file) return { canceled: true, assets: null };
  const { name, content } = filePicker.file;
  const uri = 'file:///cache/DocumentPicker/copy';
  fileSystem.files.set(uri, content);
  return { canceled: false, assets: [{ name, uri, size: Buffer.byteLength(content) }] };
}

beforeEach(() => void (filePicker.file = undefined));
