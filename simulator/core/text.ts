import { Buffer } from 'buffer';

// A router stores bytes. Here a byte that is not UTF-8 is kept as the lone surrogate U+DC00 + byte.
const STRAY_BYTE = /((?<![\ud800-\udbff])[\udc80-\udcff])/;
const SEQUENCE_OR_STRAY =
  /((?:[\xc2-\xdf][\x80-\xbf]|(?:\xe0[\xa0-\xbf]|[\xe1-\xec\xee\xef][\x80-\xbf]|\xed[\x80-\x9f])[\x80-\xbf]|(?:\xf0[\x90-\xbf]|[\xf1-\xf3][\x80-\xbf]|\xf4[\x80-\x8f])[\x80-\xbf]{2})+)|[\x80-\xff]/g;

export function toBytes(text: string): Uint8Array {
  const parts = text.split(STRAY_BYTE);
  if (parts.length === 1) return Buffer.from(text);
  return Buffer.concat(
    parts.map((part, index) => (index % 2 ? Buffer.from([part.charCodeAt(0) & 0xff]) : Buffer.from(part))),
  );
}

export function fromBytes(bytes: Uint8Array | readonly number[]): string {
  return Buffer.from(bytes)
    .toString('latin1')
    .replace(SEQUENCE_OR_STRAY, (match, valid?: string) =>
      valid ? Buffer.from(valid, 'latin1').toString() : String.fromCharCode(0xdc00 + match.charCodeAt(0)),
    );
}
