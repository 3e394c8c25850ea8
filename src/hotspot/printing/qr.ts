import { encode } from 'uqr';
import { drawPicture, picturePath, type Picture } from './picture';

export interface Qr {
  /** Modules along one side, with the blank margin that scanners need. */
  size: number;
  /** An SVG path to stroke one unit wide. */
  path: string;
}

/** Any mask is valid, and scoring all eight is most of the work of a sheet. */
const MASK = 2;

/** One dot for each module. */
export function qrPicture(text: string): Picture {
  const { data, size } = encode(text, { ecc: 'M', border: 4, maskPattern: MASK });
  return drawPicture(size, size, (x, y) => data[y]?.[x]);
}

export function drawQr(text: string): Qr {
  const picture = qrPicture(text);
  return { size: picture.width, path: picturePath(picture) };
}
