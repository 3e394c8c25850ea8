import { Buffer } from 'buffer';

// A router stores bytes, and WinBox writes them in the Windows code page. Such text reaches us with U+FFFD in it.
// Where it must be copied exactly, each byte past ASCII stands in a string as the lone surrogate U+DC00 + byte.

const RAW_BYTE = /(^|[^\ud800-\udbff])[\udc80-\udcff]/;
const FIRST = 0xdc00;

export const hasRawBytes = (text: string): boolean => RAW_BYTE.test(text);

export function rawText(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => String.fromCharCode(byte < 0x80 ? byte : FIRST + byte)).join('');
}

/** What the router stores for any text. */
export function bytesOf(text: string): Buffer {
  if (!hasRawBytes(text)) return Buffer.from(text);
  const parts = Array.from(text, (letter) =>
    hasRawBytes(letter) ? Uint8Array.of(letter.charCodeAt(0) - FIRST) : Buffer.from(letter),
  );
  return Buffer.concat(parts);
}

/** The text as an ordinary read gives it. */
export function asRead(text: string): string {
  return hasRawBytes(text) ? new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytesOf(text)) : text;
}

/** Gives each byte as one character, for `RunOptions.asBytes`. */
export const BYTE_DECODER: { decode(bytes: Uint8Array, options?: { stream: boolean }): string } = {
  decode: (bytes) => Buffer.from(bytes).toString('latin1'),
};
