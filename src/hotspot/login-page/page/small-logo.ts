import { Buffer } from 'buffer';
import UPNG from 'upng-js';
import { readPixels } from '@/platform/picture';
import { readLogo, type Logo } from '../../printing/logo';

/** Heights in dots, and numbers of colours, from the best down. The page shows it 56 points high. */
const QUALITIES = [
  [112, 64],
  [112, 16],
  [84, 16],
  [56, 16],
  [56, 4],
] as const;

/** The best copy whose address has at most so many letters. Undefined when none has. */
export async function smallLogo(logo: Logo, room: number): Promise<Logo | undefined> {
  if (logo.url.length <= room) return logo;
  for (const [most, colours] of QUALITIES) {
    const { width, height, rgba } = await readPixels(logo.url, { width: most * 4, height: most });
    const small = readLogo(Buffer.from(UPNG.encode([Uint8Array.from(rgba).buffer], width, height, colours)));
    if (typeof small !== 'string' && small.url.length <= room) return small;
  }
  return undefined;
}
