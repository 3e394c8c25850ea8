import fc from 'fast-check';
import { decodeReceipts } from '@test/support/receipt-printer';
import { arabic, sampleVoucher, sampleWording } from '@test/support/sample-vouchers';
import { encodeReceipt } from '@/hotspot/printing/receipt';
import { fitsReceipt, receiptLines } from './receipts';
import { voucherMessage } from './wording';

function printed(voucher, wording = {}, roll = 'roll58') {
  const lines = receiptLines({ vouchers: [voucher], roll, wording: sampleWording(wording) }, 0);
  const receipts = decodeReceipts(encodeReceipt(lines, roll));
  expect(receipts).toHaveLength(1);
  return receipts[0];
}

test.each([
  ['roll58', 32],
  ['roll80', 48],
])('a receipt on %s holds the whole voucher', (roll, columns) => {
  const rule = '-'.repeat(columns);
  expect(printed(sampleVoucher(), {}, roll)).toEqual({
    lines: [
      'Harbour Cafe',
      rule,
      'Code',
      'k7m3p2',
      rule,
      'Day-1',
      'Valid for 1d',
      '3h online',
      '1.0 GiB',
      'Rp 5,000',
      'Log in at wifi.example',
    ],
    qr: 'http://wifi.example/login?username=k7m3p2&password=k7m3p2',
  });
});

test('no text can become a printer command', () => {
  const signs = fc.constantFrom(
    '\x1bp',
    '\x1dV\x01',
    '\x10\x14',
    '\n',
    '\x7f',
    '\x9b',
    '←',
    '↔',
    '⌂',
    '☺',
    '§',
    '¶',
    '😀',
    'ش',
  );
  const hostile = fc.string({ unit: fc.oneof(signs, fc.string({ unit: 'binary', maxLength: 2 })) });
  const holds = (hotspotName, plan) =>
    expect(printed(sampleVoucher('k7m3p2', { plan }), { hotspotName }).lines).toContain('k7m3p2');
  fc.assert(fc.property(hostile, hostile, holds), { seed: 1 });
});

test('letters that printers have are kept, and the rest give way to something readable', () => {
  const { lines } = printed(sampleVoucher('a1', { plan: 'Doğu 🌙' }), {
    hotspotName: 'Café',
    currency: 'PHP',
  });
  expect(lines).toEqual(expect.arrayContaining(['Caf[0:82]', 'Dogu', 'PHP 5,000']));
});

test('Arabic lines are pictures that fit the roll, and the code stays text', () => {
  const wording = { ...arabic, hotspotName: 'مقهى الميناء', currency: 'EGP' };
  const { lines, pictures, qr } = printed(sampleVoucher('k7m3p2', { plan: 'باقة '.repeat(9) }), wording);
  const [picture, rule] = ['[picture]', '-'.repeat(32)];
  expect(lines).toEqual([picture, rule, picture, 'k7m3p2', rule, ...Array(7).fill(picture)]);
  expect(pictures.filter((rows) => rows[0].length > 384 || !rows.join('').includes('1'))).toEqual([]);
  expect(qr).toBe('http://wifi.example/login?username=k7m3p2&password=k7m3p2');
});

test('an Arabic message has the code and the link on lines of their own, with no mark to copy', () => {
  const voucher = sampleVoucher('12-ab', { password: '0042', timeLimit: 0, price: 0 });
  expect(voucherMessage(voucher, sampleWording(arabic), true).split('\n')).toEqual([
    'Harbour Cafe',
    'اسم المستخدم:',
    '12-ab',
    'كلمة المرور:',
    '0042',
    '\u200f\u2066Day-1\u2069، الصلاحية ١\u00a0يوم، ١٫٠ \u2066GiB\u2069',
    'اتصل بالواي فاي ثم المس للدخول:',
    'http://wifi.example/login?username=12-ab&password=0042',
  ]);
});

test('a code is never printed with a letter changed', () => {
  expect(
    ['k7m3p2', 'josé', 'doğu', 'سارة', 'a\x1bb'].map((code) => fitsReceipt(sampleVoucher(code))),
  ).toEqual([true, true, false, false, false]);
});

test('a message has the link only where it would work', () => {
  const voucher = sampleVoucher('ana', { password: 'p&1', timeLimit: 0, dataLimit: 0, price: 0 });
  const start = 'Harbour Cafe\nUsername: ana\nPassword: p&1\nDay-1 · Valid for 1d\n';
  expect(voucherMessage(voucher, sampleWording(), false)).toBe(`${start}Log in at wifi.example`);
  expect(voucherMessage(voucher, sampleWording(), true)).toMatch(
    / http:\/\/wifi.example\/login\?username=ana&password=p%261$/,
  );
});
