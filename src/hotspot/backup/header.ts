import { equalBytes } from '@noble/ciphers/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { BackupError } from './backup-error';

/** Several times a site of 50,000 users and 130,000 sales. */
export const MAX_BACKUP_BYTES = 100 * 2 ** 20;

const MAGIC = utf8ToBytes('HSMBACKUP');
/** Followed by its complement in every version, so that a damaged byte is not taken for a newer one. */
const VERSION = 1;

export const SALT_BYTES = 16;
export const KEY_CHECK_BYTES = 16;
const CHECKSUM_BYTES = 8;
const COST_AT = MAGIC.length + 2;
const SALT_AT = COST_AT + 1;
const KEY_CHECK_AT = SALT_AT + SALT_BYTES;
const CHECKSUM_AT = KEY_CHECK_AT + KEY_CHECK_BYTES;
export const HEADER_BYTES = CHECKSUM_AT + CHECKSUM_BYTES;

/** A file must not be able to ask for more memory than a cheap phone has: 2^16 is 64 MiB. */
const HIGHEST_COST = 16;

export interface Header {
  /** scrypt's N, as a power of two. */
  cost: number;
  salt: Uint8Array;
  /** Derived along with the key. It tells a wrong passphrase from a damaged file. */
  keyCheck: Uint8Array;
}

const checksum = (fields: Uint8Array): Uint8Array => sha256(fields).subarray(0, CHECKSUM_BYTES);

export function writeHeader({ cost, salt, keyCheck }: Header): Uint8Array {
  const fields = concatBytes(MAGIC, Uint8Array.of(VERSION, 0xff - VERSION, cost), salt, keyCheck);
  return concatBytes(fields, checksum(fields));
}

/** Throws for all that can be told without the passphrase. */
export function readHeader(file: Uint8Array): Header {
  if (file.length > MAX_BACKUP_BYTES) throw new BackupError('too-large');
  if (!equalBytes(file.subarray(0, MAGIC.length), MAGIC)) throw new BackupError('not-a-backup');
  const [version = 0, complement = 0, cost = 0] = file.subarray(MAGIC.length, SALT_AT);
  if (version + complement !== 0xff || version === 0) throw new BackupError('damaged');
  if (version > VERSION) throw new BackupError('newer');
  const whole = equalBytes(checksum(file.subarray(0, CHECKSUM_AT)), file.subarray(CHECKSUM_AT, HEADER_BYTES));
  if (!whole || cost < 1 || cost > HIGHEST_COST) throw new BackupError('damaged');
  return {
    cost,
    salt: file.subarray(SALT_AT, KEY_CHECK_AT),
    keyCheck: file.subarray(KEY_CHECK_AT, CHECKSUM_AT),
  };
}
