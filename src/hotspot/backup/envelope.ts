import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { equalBytes } from '@noble/ciphers/utils.js';
import { scryptAsync } from '@noble/hashes/scrypt.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { pacer } from '@/lib/in-slices';
import { randomBytes } from '@/platform/random';
import { BackupError, orDamaged } from './backup-error';
import {
  HEADER_BYTES,
  KEY_CHECK_BYTES,
  MAX_BACKUP_BYTES,
  readHeader,
  SALT_BYTES,
  writeHeader,
} from './header';

/** 16 MiB, and about 3 seconds on a server's core without a JIT. A cheap phone needs several times that. */
const COST = 14;
const KEY_BYTES = 32;
/** Small enough to be encrypted between two frames. */
const PIECE_BYTES = 32 * 1024;
const TAG_BYTES = 16;

/** From 0 to 1. The key takes the first half. */
export type OnProgress = (share: number) => void;

export interface SealOptions {
  onProgress?: OnProgress;
  cost?: number;
}

async function deriveKey(
  passphrase: string,
  salt: Uint8Array,
  cost: number,
  onProgress?: OnProgress,
): Promise<{ key: Uint8Array; keyCheck: Uint8Array }> {
  // Keyboards differ in how they compose accents, and some add a space after a word.
  const derived = await scryptAsync(utf8ToBytes(passphrase.normalize('NFKC').trim()), salt, {
    N: 2 ** cost,
    r: 8,
    p: 1,
    dkLen: KEY_BYTES + KEY_CHECK_BYTES,
    asyncTick: 40,
    onProgress: (share) => onProgress?.(share / 2),
  });
  return { key: derived.subarray(0, KEY_BYTES), keyCheck: derived.subarray(KEY_BYTES) };
}

/** The nonce holds the piece's number and whether it is the last, so none can be moved or cut off unnoticed. */
function cipherFor(key: Uint8Array, index: number, last: boolean): ReturnType<typeof chacha20poly1305> {
  const nonce = new Uint8Array(12);
  new DataView(nonce.buffer).setUint32(7, index);
  nonce[11] = Number(last);
  return chacha20poly1305(key, nonce);
}

/** The lines must hold no line break, which JSON never does. */
export async function seal(
  lines: readonly string[],
  passphrase: string,
  { onProgress, cost = COST }: SealOptions = {},
): Promise<Uint8Array> {
  const salt = randomBytes(SALT_BYTES);
  const { key, keyCheck } = await deriveKey(passphrase, salt, cost, onProgress);
  const pause = pacer();
  const pieces: Uint8Array[] = [];
  let waiting: Uint8Array = new Uint8Array();
  for (const [done, line] of lines.entries()) {
    waiting = concatBytes(waiting, utf8ToBytes(`${line}\n`));
    for (; waiting.length > PIECE_BYTES; waiting = waiting.subarray(PIECE_BYTES)) {
      pieces.push(cipherFor(key, pieces.length, false).encrypt(waiting.subarray(0, PIECE_BYTES)));
      // A file that could not be opened again must never be made.
      if (HEADER_BYTES + (pieces.length + 1) * (PIECE_BYTES + TAG_BYTES) > MAX_BACKUP_BYTES) {
        throw new BackupError('too-large');
      }
      onProgress?.(0.5 + done / lines.length / 2);
      await pause();
    }
  }
  pieces.push(cipherFor(key, pieces.length, true).encrypt(waiting));
  return concatBytes(writeHeader({ cost, salt, keyCheck }), ...pieces);
}

/** Lines are handed over as they come, so trust them only once this has resolved. */
export async function unseal(
  file: Uint8Array,
  passphrase: string,
  onLine: (line: string) => void,
  onProgress?: OnProgress,
): Promise<void> {
  const header = readHeader(file);
  const { key, keyCheck } = await deriveKey(passphrase, header.salt, header.cost, onProgress);
  if (!equalBytes(keyCheck, header.keyCheck)) throw new BackupError('wrong-passphrase');

  const pause = pacer();
  const decoder = new TextDecoder();
  let unfinished: string[] = [];
  for (let index = 0, start = HEADER_BYTES, last = false; !last; index++) {
    const piece = file.subarray(start, (start += PIECE_BYTES + TAG_BYTES));
    last = start >= file.length;
    const bytes = orDamaged(() => cipherFor(key, index, last).decrypt(piece));
    for (const [part, text] of decoder.decode(bytes, { stream: true }).split('\n').entries()) {
      if (part > 0) {
        onLine(unfinished.join(''));
        unfinished = [];
      }
      unfinished.push(text);
    }
    onProgress?.(0.5 + Math.min(1, start / file.length) / 2);
    await pause();
  }
}
