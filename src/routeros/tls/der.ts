export const SEQUENCE = 0x30;
export const BIT_STRING = 0x03;

export interface DerValue {
  tag: number;
  content: Uint8Array;
}

/** The values that follow each other in `bytes`; none if they are not well-formed DER. */
export function derValues(bytes: Uint8Array = new Uint8Array()): DerValue[] {
  const values: DerValue[] = [];
  let at = 0;
  while (at < bytes.length) {
    const tag = bytes[at] ?? 0;
    const first = bytes[at + 1] ?? 0;
    const start = at + 2 + (first > 0x7f ? first & 0x7f : 0);
    const length = first > 0x7f ? bigEndian(bytes.subarray(at + 2, start)) : first;
    at = start + length;
    if (at > bytes.length) return [];
    values.push({ tag, content: bytes.subarray(start, at) });
  }
  return values;
}

export function bigEndian(bytes: Uint8Array): number {
  return bytes.reduce((sum, byte) => sum * 256 + byte, 0);
}
