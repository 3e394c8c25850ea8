import fc from 'fast-check';
import { fileSystem } from '@test/device/expo-file-system';
import { decodeReceipts } from '@test/support/receipt-printer';
import { arabic, sampleLogo, sampleVoucher, sampleWording } from '@test/support/sample-vouchers';
import { drawPicture, inBlackAndWhite } from '@/hotspot/printing/picture';
import { receiptBytes } from '@/hotspot/printing/receipt-bytes';
import { dotsAcross } from '@/hotspot/printing/receipt-layout';
import { printableText, visibleText } from '@/hotspot/printing/receipt-letters';
import { readPixels } from '@/platform/picture';
import { receiptText } from './receipt-page';
import { fitsReceipt, voucherReceipts } from './receipts';
import { printerStrips } from './send-receipts';

const LINK = 'http://wifi.example/login?username=k7m3p2&password=k7m3p2';
const PICTURE = '[picture]';

function print(lines, { roll = 'roll58', rightToLeft = false } = {}) {
  const bytes = receiptBytes(printerStrips(lines, { roll, rightToLeft }), roll);
  const receipts = decodeReceipts(bytes, { dots: dotsAcross(roll) });
  expect(receipts).toHaveLength(1);
  return receipts[0];
}

const printed = (voucher, wording, style) =>
  print(voucherReceipts([voucher], sampleWording(wording)).linesOf(0), style);

test.each([
  ['roll58', 32],
  ['roll80', 48],
])('a receipt on %s holds the whole voucher, with its QR code as a picture', (roll, columns) => {
  const rule = '-'.repeat(columns);
  const terms = ['Day-1', 'Valid for 1d', '3h online', '1.0 GiB', '$5,000'];
  expect(printed(sampleVoucher(), { currency: 'USD' }, { roll })).toMatchObject({
    lines: ['Harbour Cafe', rule, 'Code', 'k7m3p2', rule, ...terms, PICTURE, 'Log in at wifi.example'],
    qr: LINK,
  });
});

test('a QR code that could not log in is left off', () => {
  const { lines } = printed(sampleVoucher(), { linkFails: true, currency: 'USD' });
  expect(lines.slice(-2)).toEqual(['$5,000', 'Log in at wifi.example']);
});

test('a long link gets smaller dots, and one that no camera could read is left off', () => {
  expect(printed(sampleVoucher('x'.repeat(200))).qr).toContain('x'.repeat(200));
  expect(printerStrips([{ kind: 'qr', text: 'x'.repeat(1200) }], { roll: 'roll58' })).toEqual([]);
});

test('no text can become a printer command, or run off the paper', () => {
  const signs = fc.constantFrom(
    '\x1bp',
    '\x1dV\x01',
    '\x10\x14',
    '\n',
    '\x7f',
    '\x9b',
    '←',
    '§',
    '😀',
    'ش',
    'W'.repeat(20),
    ' ',
  );
  const hostile = fc.string({ unit: fc.oneof(signs, fc.string({ unit: 'binary', maxLength: 2 })) });
  const holds = (label, value, rightToLeft) => {
    const lines = [
      { kind: 'title', text: label },
      { kind: 'row', label, value },
      { kind: 'code', text: 'k7  m3' },
    ];
    expect(print(lines, { rightToLeft }).lines.at(-1)).toBe('k7  m3');
  };
  fc.assert(fc.property(hostile, hostile, fc.boolean(), holds), { seed: 1 });
});

test('no picture can become a printer command', () => {
  const bits = [0x10, 0x14, 0x10, 0x05].flatMap((byte) => [...byte.toString(2).padStart(8, '0')]);
  const picture = drawPicture(32, 2, (x) => bits[x] === '1');
  expect(print([{ kind: 'picture', picture }]).pictures[0]).toHaveLength(2);
});

test.each(['en', 'id', 'es', 'fr', 'pt', 'fil', 'tr', 'ar'])(
  'the font has every letter of the texts in %s',
  (language) => {
    const texts = JSON.stringify(require(`@/ui/translations/${language}`));
    const letters = [...new Set(texts + texts.toLocaleUpperCase(language))].filter((letter) =>
      /\p{L}/u.test(letter),
    );
    expect(letters.filter((letter) => printableText(letter) !== visibleText(letter))).toEqual([]);
  },
);

test.each(['NGN', 'PHP', 'TRY', 'EUR', 'INR', 'GHS'])('the sign of %s is drawn', (currency) => {
  const { lines, pictures } = printed(sampleVoucher(), { currency, address: undefined });
  expect(lines.slice(-2)).toEqual(['1.0 GiB', PICTURE]);
  expect(pictures[0].join('')).toContain('1');
});

test("a sign that the font lacks gives way to the currency's code", () => {
  expect(printed(sampleVoucher(), { currency: 'BDT' }).lines).toContain('BDT 5,000');
});

test('Arabic lines are pictures, and the code stays text', () => {
  const wording = { ...arabic, hotspotName: 'مقهى الميناء', currency: 'EGP' };
  const { lines, qr } = printed(sampleVoucher('k7m3p2', { plan: 'ش'.repeat(30) }), wording, {
    rightToLeft: true,
  });
  expect(lines.filter((line) => line !== PICTURE)).toEqual(['-'.repeat(32), 'k7m3p2', '-'.repeat(32)]);
  expect(qr).toBe(LINK);
});

test('a code is never printed with a letter changed', () => {
  const codes = ['k7m3p2', 'doğu', 'سارة', 'سَارة', 'việt', 'a\x1bb'];
  expect(codes.filter((code) => fitsReceipt(sampleVoucher(code)))).toEqual(codes.slice(0, 3));
});

test('a logo is scaled by the system and keeps its shape, with no file left', async () => {
  const url = `data:image/png;base64,${sampleLogo(400, 200).toString('base64')}`;
  const { width, height, rgba } = await readPixels(url, { width: 256, height: 96 });
  const [rows] = print([{ kind: 'picture', picture: inBlackAndWhite(width, height, rgba) }]).pictures;
  expect(rows.length).toBeGreaterThanOrEqual(95);
  expect(rows[48]).toMatch(/^0{48,49}1+0+1+0+1+0+1+0+1+0{47,48}$/);
  expect(fileSystem.files.size).toBe(0);
});

test('a pale logo is inked, and a transparent ground is not', () => {
  expect([...inBlackAndWhite(3, 1, [255, 184, 31, 255, 0, 0, 0, 0, 255, 255, 255, 255]).dots]).toEqual([
    1, 0, 0,
  ]);
});

describe('a slip', () => {
  const lines = [
    { kind: 'title', text: 'Till' },
    { kind: 'row', label: 'Cash', value: '12,500' },
    { kind: 'text', text: '' },
    { kind: 'row', label: 'Handed over to the seller by the harbour', value: '40' },
    { kind: 'row', label: 'Counted at the close', value: '14 March 2026, 21:30' },
  ];

  test('has its values at the end of their lines', () => {
    expect(print(lines).lines).toEqual([
      'Till',
      'Cash                      12,500',
      'Handed over to the seller by the',
      'harbour                       40',
      'Counted at the close            ',
      '            14 March 2026, 21:30',
    ]);
    expect(print(lines, { rightToLeft: true }).lines[1]).toBe('12,500                      Cash');
  });

  test('is a message too', () => {
    expect(receiptText(lines.slice(0, 3))).toBe('Till\nCash: 12,500');
  });
});
