import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** A batch in an address. Mikhmon's comments hold free text, such as `/` and `%`. */
export function batchIdOf(key: string): string {
  return bytesToHex(utf8ToBytes(key));
}
