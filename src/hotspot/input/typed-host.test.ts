import fc from 'fast-check';
import { readTypedHost, writeHost } from './typed-host';

test.each([
  ['192.168.88.1', { host: '192.168.88.1' }],
  ['  192.168.88.1\n', { host: '192.168.88.1' }],
  ['١٩٢.١٦٨.٨٨.١', { host: '192.168.88.1' }],
  ['\u200e192.168.88.1:８７２８', { host: '192.168.88.1', port: 8728 }],
  ['Shop.Example.NET.', { host: 'shop.example.net' }],
  ['4ac704c13b00.sn.example.net', { host: '4ac704c13b00.sn.example.net' }],
  ['router/', { host: 'router' }],
  ['router:8080', { host: 'router', port: 8080 }],
  ['https://router.test:8443/', { host: 'router.test', port: 8443, https: true }],
  ['HTTP://192.168.88.1/webfig/#Quick_Set', { host: '192.168.88.1', https: false }],
  ['https://router.test?next=a@b', { host: 'router.test', https: true }],
  ['[fe80::1]', { host: 'fe80::1' }],
  ['FE80::1%wlan0', { host: 'fe80::1%wlan0' }],
  ['2001:db8::1:443', { host: '2001:db8::1:443' }],
  ['[2001:DB8::1]:443', { host: '2001:db8::1', port: 443 }],
  ['https://[::1]:8443/rest', { host: '::1', port: 8443, https: true }],
])('reads %j', (typed, expected) => {
  expect(readTypedHost(typed)).toEqual(expected);
});

test.each([
  ['empty', ['', '   ']],
  ['has-login', ['admin@router', 'https://admin:secret@router/', 'http://router\\@other']],
  ['bad-scheme', ['ftp://router', 'winbox://192.168.88.1']],
  ['bad-port', ['router:0', 'router:65536', 'router:', 'router:http', 'https://router:8e3/']],
  ['bad-address', ['192.168.88', '192.168.88.256', '192.168.088.001', '1.2.3.4.5', '3232235777', '[router]']],
  ['unreadable', ['my router', '192.168.88.1/24', 'router?x', 'a..b', '-a', 'a_b', 'https://', '0x7f.1']],
  ['unreadable', ['fe80:::1', '48:A9:8A:00:00:01', 'a\r\nhost', `${'a'.repeat(64)}.net`, 'a.'.repeat(1e6)]],
])('refuses as %s', (problem, texts) => {
  expect(texts.map(readTypedHost)).toEqual(texts.map(() => problem));
});

test('an accepted host holds nothing that could change a URL or a header', () => {
  const pieces = fc.constantFrom(
    'https://',
    'a',
    '1',
    '.',
    ':',
    '::',
    '[',
    ']',
    '/',
    '@',
    '?',
    '#',
    ' ',
    '%',
    '\n',
  );
  fc.assert(
    fc.property(fc.string({ unit: pieces }), (typed) => {
      const found = readTypedHost(typed);
      return typeof found === 'string' || /^[a-z\d.:%-]+$/.test(found.host);
    }),
    { seed: 1, numRuns: 5000 },
  );
});

test('what is written on a card reads back as the same host and port', () => {
  const hosts = fc.oneof(fc.ipV4(), fc.ipV6(), fc.domain());
  fc.assert(
    fc.property(hosts, fc.oneof(fc.constant(443), fc.integer({ min: 1, max: 65535 })), (host, port) => {
      expect({ port: 443, ...readTypedHost(writeHost(host, port, 443)) }).toEqual({ host, port });
    }),
    { seed: 1, numRuns: 500 },
  );
});
