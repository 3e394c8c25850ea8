import { arabic, sampleVoucher, sampleWording } from '@test/support/sample-vouchers';
import { voucherMessage } from './wording';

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

test('a message has the link only where it would work', () => {
  const voucher = sampleVoucher('ana', { password: 'p&1', timeLimit: 0, dataLimit: 0, price: 0 });
  const start = 'Harbour Cafe\nUsername: ana\nPassword: p&1\nDay-1 · Valid for 1d\n';
  expect(voucherMessage(voucher, sampleWording(), false)).toBe(`${start}Log in at wifi.example`);
  expect(voucherMessage(voucher, sampleWording(), true)).toMatch(
    / http:\/\/wifi.example\/login\?username=ana&password=p%261$/,
  );
});
