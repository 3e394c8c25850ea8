import fc from 'fast-check';
import { sampleLogo } from '@test/support/sample-vouchers';
import { MAX_LOGO_BYTES, readLogo, savedLogo } from './logo';

const JPEG_HEAD = 'ffd8ffe000104a46494600010100000100010000ffc20011080064012c03012200';

test('PNG and JPEG are known by their content', () => {
  expect(readLogo(sampleLogo(40, 20))).toEqual({
    url: expect.stringMatching(/^data:image\/png;base64,/),
    aspect: 2,
  });
  expect(readLogo(Buffer.from(JPEG_HEAD, 'hex'))).toEqual({
    url: expect.stringMatching(/^data:image\/jpeg/),
    aspect: 3,
  });
  expect(readLogo(Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'))).toBe('not-a-picture');
});

test('too many bytes or pixels are refused', () => {
  expect(readLogo(new Uint8Array(MAX_LOGO_BYTES + 1))).toBe('too-large');
  expect(readLogo(sampleLogo(5001, 1))).toBe('too-wide');
});

test('a JPEG that is cut off before its size is no picture', () => {
  const cut = fc
    .integer({ min: 0, max: 28 })
    .map((length) => Buffer.from(JPEG_HEAD, 'hex').subarray(0, length));
  fc.assert(
    fc.property(cut, (bytes) => readLogo(bytes) === 'not-a-picture'),
    { seed: 1 },
  );
});

test('a stored logo brings nothing but its picture into a page', () => {
  const { url } = readLogo(sampleLogo());
  expect(savedLogo(`${url}");}</style><script>`).url).toMatch(/^data:image\/png;base64,[\w+/=]+$/);
  expect(savedLogo('http://wifi.example/logo.png')).toBeUndefined();
});
