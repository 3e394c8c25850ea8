import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { systemDialog } from '../system-dialog';
import type { PickFile } from './types';

export const pickFile: PickFile = async ({ maxBytes, mimeTypes = '*/*' }) => {
  const asset = (await systemDialog.show(() => getDocumentAsync({ type: mimeTypes }))).assets?.[0];
  if (!asset) return { kind: 'cancelled' };
  const { name } = asset;
  const file = new File(asset.uri);
  try {
    if (file.size > maxBytes) return { kind: 'too-large', name, size: file.size };
    return { kind: 'picked', name, bytes: await file.bytes() };
  } finally {
    // The picker hands over a copy, which may hold codes.
    if (file.uri.startsWith(Paths.cache.uri)) file.delete();
  }
};
