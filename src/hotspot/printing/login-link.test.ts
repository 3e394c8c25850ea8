import { sampleVoucher } from '@test/support/sample-vouchers';
import { chooseLogin, loginLink, readLoginAddress } from './login-link';

test.each([
  ['wifi.example', 'http://wifi.example'],
  [' WiFi.Example/login ', 'http://wifi.example'],
  ['http://wifi.example:80/login?dst=x', 'http://wifi.example'],
  ['HTTPS://wifi.example/status', 'https://wifi.example'],
  ['١٠.٥.٥٠.١:8080', 'http://10.5.50.1:8080'],
  ['[2001:db8::1]', 'http://[2001:db8::1]'],
  ['my wifi', undefined],
  ['javascript://x', undefined],
  ['admin@wifi.example', undefined],
])('the login address %j is read as %s', (typed, address) => {
  expect(readLoginAddress(typed)).toBe(address);
});

const page = (host, methods = 'http-pap') => ({ host, loginMethods: methods.split(',') });

test.each([
  ['', [page('a.example')], 'http://a.example', undefined],
  ['', [page('a.example', 'cookie,http-chap')], 'http://a.example', 'no-pap'],
  ['', [page('a.example', 'https,http-chap')], 'https://a.example', undefined],
  ['', [page('')], undefined, 'no-address'],
  ['', [], undefined, 'no-address'],
  ['', [page('a.example'), page('b.example')], 'http://a.example', 'several-addresses'],
  ['http://b.example', [page('a.example', 'mac'), page('b.example')], 'http://b.example', undefined],
  ['https://a.example', [page('a.example')], 'https://a.example', 'no-https'],
  ['http://a.example', [], 'http://a.example', undefined],
])('saved %j with %j gives %s and the problem %s', (saved, pages, address, problem) => {
  expect(chooseLogin(saved, pages)).toEqual({ address, problem });
});

test('signs in a name or a password stay inside their own parameter', () => {
  const [code, password] = ['a&password=x #é', '100%+?"<b>\n😀'];
  const link = new URL(loginLink('http://wifi.example', sampleVoucher(code, { password })));
  expect([...link.searchParams]).toEqual([
    ['username', code],
    ['password', password],
  ]);
});
