import { pacer } from '@/lib/in-slices';

type Read = () => Promise<Uint8Array | undefined>;

const PIECE_BYTES = 16 * 1024;

/** Hands on a long reply in small pieces, and gives the screen a turn when they come faster than they are parsed. */
export function paced(read: Read): Read {
  const pause = pacer();
  let rest: Uint8Array | undefined;
  let sincePause = 0;
  return async () => {
    if (!rest?.length) rest = await read();
    if (!rest) return undefined;
    const piece = rest.subarray(0, PIECE_BYTES);
    rest = rest.subarray(PIECE_BYTES);
    sincePause += piece.length;
    if (sincePause >= PIECE_BYTES) {
      sincePause = 0;
      await pause();
    }
    return piece;
  };
}
