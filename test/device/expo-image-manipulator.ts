import { PNG } from 'pngjs';
import { fileSystem } from './expo-file-system';

export const SaveFormat = { PNG: 'png', JPEG: 'jpeg' };

function resized(source, { width, height }) {
  const picture = new PNG({ width, height });
  for (let at = 0; at < width * height; at++) {
    const x = Math.floor(((at % width) * source.width) / width);
    const y = Math.floor((Math.floor(at / width) * source.height) / height);
    source.data.copy(picture.data, at * 4, (y * source.width + x) * 4, (y * source.width + x + 1) * 4);
  }
  return picture;
}

const imageRef = (picture) => ({
  width: picture.width,
  height: picture.height,
  release() {},
  async saveAsync({ format = SaveFormat.JPEG, base64 }) {
    if (format !== SaveFormat.PNG) throw new Error('This fake writes only PNG');
    const [uri, bytes] = ['file:///cache/ImageManipulator/picture.png', PNG.sync.write(picture)];
    fileSystem.files.set(uri, bytes);
    return { uri, base64: base64 ? bytes.toString('base64') : undefined };
  },
});

/** Reads only PNG, from a data URL. */
export const ImageManipulator = {
  manipulate(url) {
    const sizes = [];
    const context = {
      resize: (size) => sizes.push(size) && context,
      renderAsync: async () =>
        imageRef(sizes.reduce(resized, PNG.sync.read(Buffer.from(url.split(',')[1], 'base64')))),
      release() {},
    };
    return context;
  },
};
