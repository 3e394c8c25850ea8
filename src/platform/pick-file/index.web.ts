import { getDocumentAsync } from 'expo-document-picker';
import type { PickFile } from './types';

export const pickFile: PickFile = async ({ maxBytes, mimeTypes = '*/*' }) => {
  const asset = (await getDocumentAsync({ type: mimeTypes, base64: false })).assets?.[0];
  if (!asset?.file) return { kind: 'cancelled' };
  URL.revokeObjectURL(asset.uri);
  const { name, size } = asset.file;
  if (size > maxBytes) return { kind: 'too-large', name, size };
  return { kind: 'picked', name, bytes: new Uint8Array(await asset.file.arrayBuffer()) };
};
