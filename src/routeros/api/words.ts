import { malformedReply } from '../failure';
import { BYTE_DECODER } from '../values/raw-text';
import { LIMITS, refuseOver } from '../wire/limits';

export function encodeLength(length: number): Uint8Array {
  const bytes = [length >>> 24, (length >>> 16) & 0xff, (length >>> 8) & 0xff, length & 0xff];
  const size = [0x80, 0x4000, 0x200000, 0x10000000].findIndex((limit) => length < limit) + 1;
  if (size === 0) return Uint8Array.of(0xf0, ...bytes);
  // The leading one bits of the first byte count the bytes that follow it.
  const marker = (0xff00 >> (size - 1)) & 0xff;
  return Uint8Array.from(bytes.slice(-size), (byte, index) => (index === 0 ? byte | marker : byte));
}

export function encodeSentence(words: readonly string[]): Uint8Array {
  const encoder = new TextEncoder();
  const parts = [...words, ''].map((word) => encoder.encode(word));
  return join(parts.flatMap((bytes) => [encodeLength(bytes.length), bytes]));
}

/** Takes bytes cut anywhere, and gives each sentence once it is whole. Bytes that are not UTF-8 become U+FFFD. */
export function createSentenceReader(
  onSentence: (words: string[], size: number) => void,
  asBytes = (): boolean => false,
): (bytes: Uint8Array) => void {
  const utf8 = new TextDecoder('utf-8', { ignoreBOM: true });
  let held: Uint8Array[] = [];
  let missing = 0;
  let words: string[] = [];
  let sentenceSize = 0;

  return (chunk) => {
    held.push(chunk);
    missing -= chunk.length;
    if (missing > 0) return;
    const bytes = join(held);
    const decoder = asBytes() ? BYTE_DECODER : utf8;
    // Where each byte is one character, as is usual, slicing is much cheaper than decoding every word.
    const text = decoder.decode(bytes);
    const sliceable = text.length === bytes.length;
    let at = 0;
    missing = 0;
    while (at < bytes.length) {
      let length = bytes[at] ?? 0;
      let start = at + 1;
      if (length > 0x7f) {
        if (length > 0xf7) throw malformedReply();
        const following = Math.clz32(~(length << 24));
        if (start + following > bytes.length) break;
        length &= 0x7f >> following;
        while (start <= at + following) length = length * 256 + (bytes[start++] ?? 0);
      }
      const end = start + length;
      refuseOver(LIMITS.rowBytes, sentenceSize + end - at);
      if (end > bytes.length) {
        missing = end - bytes.length;
        break;
      }
      sentenceSize += end - at;
      at = end;
      if (length > 0) {
        words.push(sliceable ? text.slice(start, end) : decoder.decode(bytes.subarray(start, end)));
      } else {
        if (words.length > 0) onSentence(words, sentenceSize);
        words = [];
        sentenceSize = 0;
      }
    }
    held = at < bytes.length ? [bytes.subarray(at)] : [];
  };
}

/** Always a plain array, whose `subarray` is much cheaper than a Buffer's. */
function join(parts: Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(parts.reduce((size, part) => size + part.length, 0));
  let at = 0;
  for (const part of parts) {
    whole.set(part, at);
    at += part.length;
  }
  return whole;
}
