import { fromBytes, toBytes } from '../core/text';

export function lengthPrefix(length: number): Buffer {
  const size = [0x80, 0x4000, 0x20_0000, 0x1000_0000, Infinity].findIndex((limit) => length < limit) + 1;
  const prefix = Buffer.alloc(size);
  prefix.writeUIntBE(length, 0, size);
  prefix.writeUInt8(prefix.readUInt8(0) | ((0xff00 >> (size - 1)) & 0xff), 0);
  return prefix;
}

export function encodeSentences(sentences: readonly (readonly string[])[]): Buffer {
  const words = sentences.flatMap((sentence) => [...sentence, '']);
  // A word takes at most three bytes for each UTF-16 unit, and five for its length.
  const bytes = Buffer.allocUnsafe(words.reduce((size, word) => size + word.length * 3 + 5, 0));
  let end = 0;
  for (const word of words) {
    if (/^[ -~]{0,127}$/.test(word)) {
      bytes[end++] = word.length;
      end += bytes.write(word, end, 'latin1');
    } else {
      const encoded = toBytes(word);
      end += lengthPrefix(encoded.length).copy(bytes, end);
      bytes.set(encoded, end);
      end += encoded.length;
    }
  }
  return bytes.subarray(0, end);
}

export class SentenceReader {
  private pending: Buffer = Buffer.alloc(0);
  private words: string[] = [];

  /** The sentences that these bytes complete, or `undefined` at a reserved length byte. */
  read(chunk: Buffer): string[][] | undefined {
    const bytes = Buffer.concat([this.pending, chunk]);
    const sentences: string[][] = [];
    let start = 0;
    while (start < bytes.length) {
      const first = bytes.readUInt8(start);
      const size = [0x80, 0xc0, 0xe0, 0xf0, 0xf8].findIndex((limit) => first < limit) + 1;
      if (!size) return undefined;
      if (start + size > bytes.length) break;
      const end = start + size + (bytes.readUIntBE(start, size) % 2 ** (size * 7));
      if (end > bytes.length) break;
      if (end > start + size) this.words.push(fromBytes(bytes.subarray(start + size, end)));
      else if (this.words.length) sentences.push(this.words.splice(0));
      start = end;
    }
    this.pending = bytes.subarray(start);
    return sentences;
  }
}
