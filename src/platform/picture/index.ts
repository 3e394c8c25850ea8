import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import UPNG from 'upng-js';
import { fromBase64 } from '@/lib/base64';
import { fitted, type ReadPixels } from './types';

export const readPixels: ReadPixels = async (url, box) => {
  const context = ImageManipulator.manipulate(url);
  const whole = await context.renderAsync();
  const small = await context.resize(fitted(whole, box)).renderAsync();
  // The library gives pixels only as a file.
  const { uri, base64 = '' } = await small.saveAsync({ format: SaveFormat.PNG, base64: true });
  for (const held of [small, whole, context]) held.release();
  new File(uri).delete();
  const png = UPNG.decode(fromBase64(base64).buffer);
  return {
    width: png.width,
    height: png.height,
    rgba: new Uint8Array(UPNG.toRGBA8(png)[0] ?? new ArrayBuffer(0)),
  };
};
