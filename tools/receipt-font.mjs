import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { launchChromium } from './chromium.mjs';
import { root } from './project.mjs';

// Draws letters as printer dots, since a phone's JavaScript has nothing to draw text with.
// They are Rubik's. The currency signs and letters that it lacks come from DejaVu Sans, which must be installed.

const RUBIK = join(root, 'node_modules/@expo-google-fonts/rubik');
const SIZE = { letters: 27, height: 40, baseline: 28 };
const JOINER = '\u200d';

const range = (from, to) => Array.from({ length: to - from + 1 }, (_, at) => String.fromCharCode(from + at));
const joinsBefore = [...'آأؤإاةدذرزوٱژ', 'لا', 'لآ', 'لأ', 'لإ'];
const joinsBoth = [...range(0x622, 0x63a), ...range(0x640, 0x64a), ...'پچڤکگی'].filter(
  (letter) => !joinsBefore.includes(letter),
);
const latin = [...range(0x20, 0x7e), ...range(0xa1, 0xac), ...range(0xae, 0x17e), ...'ȘșȚțẸẹỌọṢṣƁɓƊɗƘƙƐɛƆɔ'];
const cyrillic = [...range(0x400, 0x45f), ...'Ґґ'];
const signs = [...'–—‘’“”•…№−', ...'฿₡₦₨₩₪₫€₭₮₱₲₴₵₸₹₺₽'];
const arabic = [...'ء،؛؟', ...range(0x660, 0x66c), ...range(0x6f0, 0x6f9)];
const alone = [...latin, ...cyrillic, ...signs, ...arabic];

/** Alone, joined to the letter before, to the one after, and to both. */
const forms = (letter) => [letter, JOINER + letter, letter + JOINER, JOINER + letter + JOINER];
const wanted = [
  ...alone.map((letter) => [letter, [letter]]),
  ...joinsBefore.map((letter) => [letter, forms(letter).slice(0, 2)]),
  ...joinsBoth.map((letter) => [letter, forms(letter)]),
];

/** Runs in the page. A glyph is its advance, its first inked column, and its columns of dots in Base64. */
async function draw({ font, wanted, size: { letters, height, baseline } }) {
  const { document, FontFace, OffscreenCanvas } = globalThis;
  document.fonts.add(await new FontFace('Rubik', `url(data:font/ttf;base64,${font})`).load());
  document.fonts.add(await new FontFace('Spare', 'local("DejaVu Sans")').load());
  const [width, origin] = [80, 20];
  const pen = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  Object.assign(pen, { font: `${letters}px Rubik, Spare`, textAlign: 'left' });
  function glyph(text) {
    // A joiner at the end of a left-to-right line would not reach its letter, and brackets must not be mirrored.
    pen.direction = text.length > 1 ? 'rtl' : 'ltr';
    pen.clearRect(0, 0, width, height);
    pen.fillText(text, origin, baseline);
    const { data } = pen.getImageData(0, 0, width, height);
    const columns = Array.from({ length: width }, () => new Uint8Array(height / 8));
    for (let at = 0; at < width * height; at++) {
      const row = Math.floor(at / width);
      if (data[at * 4 + 3] >= 128) columns[at % width][row >> 3] |= 0x80 >> (row & 7);
    }
    const inked = (column) => column.some(Boolean);
    const [first, last] = [columns.findIndex(inked), columns.findLastIndex(inked)];
    const dots = columns.slice(first, last + 1).flatMap((column) => [...column]);
    // Rounded down, so that joined letters never leave a gap.
    const advance = Math.floor(pen.measureText(text).width);
    return `${advance} ${first < 0 ? 0 : first - origin} ${btoa(String.fromCharCode(...dots))}`;
  }
  return Object.fromEntries(wanted.map(([letter, texts]) => [letter, texts.map(glyph)]));
}

const browser = await launchChromium();
const font = readFileSync(join(RUBIK, '500Medium/Rubik_500Medium.ttf'), 'base64');
const glyphs = await (await browser.newPage()).evaluate(draw, { font, wanted, size: SIZE });
await browser.close();

const licence = readFileSync(join(RUBIK, 'LICENSE_FONT'), 'utf8').split('\n').slice(0, 5).join(' ');
const file = {
  madeBy: 'npm run receipt-font',
  licence: licence.replace(/\s+/g, ' ').trim(),
  alsoFrom:
    'DejaVu Sans. Copyright 2003 Bitstream, Inc., under the Bitstream Vera licence; the changes by DejaVu are in the public domain.',
  height: SIZE.height,
  glyphs,
};
writeFileSync(
  join(root, 'src/hotspot/printing/receipt-font.json'),
  `${JSON.stringify(file, undefined, 2)}\n`,
);
