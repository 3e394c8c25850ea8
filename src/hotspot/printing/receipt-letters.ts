import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';
import { canDraw, hasArabic } from './arabic-line';
import { oneLine } from './voucher-words';

/** Only the code pages that makers number alike. Past them, each printer would show other letters. */
export function createEncoder(columns: number): ReceiptPrinterEncoder {
  return new ReceiptPrinterEncoder({
    language: 'esc-pos',
    columns,
    newline: '\n',
    feedBeforeCut: 4,
    codepageMapping: 'epson/legacy',
    codepageCandidates: ['cp437', 'cp850', 'cp858', 'cp852', 'cp866', 'windows1252'],
  });
}

const known = new Map<string, boolean>();

/** The encoder writes `?` for a letter that it lacks, and a few signs as control bytes. */
function encodesWell(letter: string): boolean {
  const parts = createEncoder(32).codepage('auto').text(letter).encode('lines').flat();
  const bytes = (parts as { type: string; payload: number[] }[]).find(({ type }) => type === 'text')?.payload;
  return bytes?.length === 1 && (bytes[0] ?? 0) >= 0x80;
}

function hasLetter(letter: string): boolean {
  if (letter <= '~') return letter >= ' ';
  if (/\p{C}/u.test(letter)) return false;
  const found = known.get(letter) ?? encodesWell(letter);
  known.set(letter, found);
  return found;
}

/** Whether a receipt can show the text letter for letter, as a code needs. */
export function printsExactly(text: string): boolean {
  return [...text].every(hasLetter);
}

/** A line with Arabic in it is drawn as a picture, and any other is left to the printer's own letters. */
const lettersFor = (text: string): ((letter: string) => boolean) => (hasArabic(text) ? canDraw : hasLetter);

/** Whether a line loses nothing that can be seen. */
export function printsWhole(text: string): boolean {
  return [...text.replace(/[\s\p{Cf}]/gu, '')].every(lettersFor(text));
}

/** Letters lose the accents that printers lack, and what is still missing is left out. */
export function printableText(text: string): string {
  const has = lettersFor(text);
  const letters = [...oneLine(text).normalize('NFC').replace(/\s/g, ' ')].flatMap((letter) =>
    has(letter) ? letter : [...letter.normalize(hasArabic(letter) ? 'NFKC' : 'NFKD')].filter(has),
  );
  return letters.join('').replace(/ +/g, ' ').trim();
}
