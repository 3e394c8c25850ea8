import { plainText, readDecimal, type InputProblem } from './typed-text';

const PREFIXES = ['', 'k', 'm', 'g', 't'];
const LARGEST = 1024 ** 5;
// A small number with no unit was surely meant as megabytes or gigabytes.
const FEWEST_BARE_BYTES = 100_000;

/** Bytes from `500 MB`, `1.5 GB` or `1,5gb`, in binary units as routers' tools count. Empty is 0: no limit. */
export function readTypedSize(text: string): number | InputProblem {
  const plain = plainText(text);
  if (/^0*$/.test(plain)) return 0;
  const parts = /^(\d{1,20}(?:[.,]\d{1,6})?)\s*(?:([kmgt])(?:i?[bo])?|(b|bytes?))?$/.exec(plain);
  if (!parts) return 'unreadable';
  const [, amount = '', prefix = '', byteUnit] = parts;
  if (!prefix && !byteUnit && !(Number(amount) >= FEWEST_BARE_BYTES)) return 'needs-unit';
  const count = readDecimal(amount);
  if (count === 'ambiguous') return count;
  const bytes = Math.ceil(count * 1024 ** PREFIXES.indexOf(prefix));
  return bytes > LARGEST ? 'too-large' : bytes;
}

/** Text for a field that `readTypedSize` reads back unchanged. */
export function typedSize(bytes: number): string {
  if (bytes === 0) return '';
  for (let power = PREFIXES.length - 1; power > 0; power--) {
    const count = Number((bytes / 1024 ** power).toFixed(2));
    if (count >= 1 && Math.ceil(count * 1024 ** power) === bytes) {
      return `${count} ${PREFIXES[power]?.toUpperCase()}B`;
    }
  }
  return `${bytes} B`;
}
