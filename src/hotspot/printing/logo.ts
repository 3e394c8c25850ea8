import { Buffer } from 'buffer';

export const MAX_LOGO_BYTES = 2 * 1024 * 1024;
/** A small file can unpack to a picture that no phone has the memory for. */
export const MAX_LOGO_SIDE = 5000;

export interface Logo {
  url: string;
  /** Width over height. */
  aspect: number;
}

export type LogoProblem = 'too-large' | 'too-wide' | 'not-a-picture';

interface Picture {
  type: 'png' | 'jpeg';
  width: number;
  height: number;
}

const PNG_START = '89504e470d0a1a0a';
/** The JPEG markers that start a frame, which gives the size. */
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2];

function readPicture(bytes: Buffer): Picture | undefined {
  if (bytes.length < 24) return undefined;
  if (bytes.toString('hex', 0, 8) === PNG_START)
    return { type: 'png', width: bytes.readUInt32BE(16), height: bytes.readUInt32BE(20) };
  if (bytes.readUInt16BE(0) !== 0xffd8) return undefined;
  for (let at = 2; at + 9 <= bytes.length && bytes[at] === 0xff; at += 2 + bytes.readUInt16BE(at + 2)) {
    if (FRAME_MARKERS.includes(bytes.readUInt8(at + 1)))
      return { type: 'jpeg', width: bytes.readUInt16BE(at + 7), height: bytes.readUInt16BE(at + 5) };
  }
  return undefined;
}

/** Goes by the content, whatever the file is called. */
export function readLogo(file: Uint8Array): Logo | LogoProblem {
  if (file.length > MAX_LOGO_BYTES) return 'too-large';
  const bytes = Buffer.from(file);
  const picture = readPicture(bytes);
  if (!picture?.width || !picture.height) return 'not-a-picture';
  const { type, width, height } = picture;
  if (Math.max(width, height) > MAX_LOGO_SIDE) return 'too-wide';
  return { url: `data:image/${type};base64,${bytes.toString('base64')}`, aspect: width / height };
}

/** The address is written afresh from the picture, so a restored backup cannot slip anything else into a page. */
export function savedLogo(url: string | undefined): Logo | undefined {
  const logo = readLogo(Buffer.from(url?.split(',')[1] ?? '', 'base64'));
  return typeof logo === 'string' ? undefined : logo;
}
