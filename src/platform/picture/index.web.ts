import { fitted, type ReadPixels } from './types';

export const readPixels: ReadPixels = async (url, box) => {
  const image = new Image();
  image.src = url;
  await image.decode();
  const { width, height } = fitted(image, box);
  const pen = Object.assign(document.createElement('canvas'), { width, height }).getContext('2d');
  if (!pen) throw new Error('This browser cannot draw pictures');
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(image, 0, 0, width, height);
  return { width, height, rgba: pen.getImageData(0, 0, width, height).data };
};
