import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** Goes up with every change to a script's text, so that an older app never puts its own back. */
export const SCRIPTS_VERSION = 2;

const SEAL = /;:local Seal "(\d+)-([\da-f]+)"$/;

export const digest = (script: string): string => bytesToHex(sha256(utf8ToBytes(script))).slice(0, 12);

export const seal = (script: string, version = SCRIPTS_VERSION): string =>
  `${script};:local Seal "${version}-${digest(script)}"`;

/** True for a script that any version of this app wrote, as long as nobody has edited it. */
export function isSealed(script: string): boolean {
  const found = SEAL.exec(script);
  return found !== null && digest(script.slice(0, found.index)) === found[2];
}

export function isNewer(script: string): boolean {
  return Number(SEAL.exec(script)?.[1]) > SCRIPTS_VERSION;
}
