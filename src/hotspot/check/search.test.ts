import { kioskBatch, NEW_PHONE } from '@test/support/complaints';
import { SalesIndex } from '../sales/sales-index';
import { guessCode } from './guess';
import { logLinesOf } from './log-lines';
import { MOST_MATCHES, NameIndex } from './name-index';
import { indexPast } from './past';
import { readTypedCode } from './typed-code';

async function guess(typed, names, past = []) {
  const users = await NameIndex.of(
    names.map((name) => ({ name })),
    ({ name }) => name,
  );
  const found = guessCode(
    typed,
    users,
    await indexPast(undefined, [kioskBatch(past.map((name) => ({ name })))]),
  );
  return [
    found.kind,
    ...found.users.map(({ name }) => name),
    ...(found.pastNames ?? []).map((name) => `gone ${name}`),
  ];
}

test.each(['KO5B2L', 'k0s8zI', 'ko5 b2l', 'ko5-b2l', 'ko٥b٢l', 'ко5в2l', 'o5b2', '8Z1'])(
  '%s finds ko5b2l',
  async (typed) => {
    expect(await guess(typed, ['ko5b2l', 'x4y7w3'])).toEqual(['matches', 'ko5b2l']);
  },
);

test.each(['k7m3p4', 'k7m3xp2', 'k7mp2', 'km73p2'])(
  '%s is no code, but one slip from k7m3p2',
  async (typed) => {
    expect(await guess(typed, ['k7m3p2', 'x4y7w3'])).toEqual(['unknown', 'k7m3p2']);
  },
);

test('a whole code goes before those that contain it, and one that existed before a likeness', async () => {
  expect(await guess('k7m35', ['k7m3s', 'k7m35'], ['k7m35'])).toEqual(['matches', 'k7m35']);
  expect(await guess('ABC', ['abc', 'abcd'])).toEqual(['matches', 'abc']);
  expect(await guess('k7m35', ['k7m3s', 'k7m357'], ['k7m35'])).toEqual(['matches', 'gone k7m35']);
  expect(await guess('7m3', ['k7m3a'], ['k7m3a', 'k7m3x'])).toEqual(['matches', 'k7m3a', 'gone k7m3x']);
});

test('a common part stops just past a short list, and separators or one character match nothing', async () => {
  const names = Array.from({ length: 500 }, (_, place) => `cafe${place}`);
  expect(await guess('cafe', names)).toHaveLength(1 + MOST_MATCHES + 1);
  expect(await guess('--', [...names, '-'])).toEqual(['unknown']);
  expect(await guess('c', names)).toEqual(['unknown']);
});

test.each([
  ['http://wifi.example/login?username=k7%2Bm3&password=x', { code: 'k7+m3' }],
  ['wifi.example/login?dst=x&username=k7m3p2#top', { code: 'k7m3p2' }],
  ['0600.5e00.0009', { macAddress: NEW_PHONE }],
  [' 06-00-5e-00-00-09 ', { macAddress: NEW_PHONE }],
  ['010.005.050.023', { address: '10.5.50.23' }],
  ['123456789012', { code: '123456789012', macAddress: '12:34:56:78:90:12' }],
])('reads %s', (typed, expected) => {
  expect(readTypedCode(typed)).toMatchObject(expected);
});

test('sales name the last code of a device', async () => {
  const salesIndex = new SalesIndex();
  salesIndex.add(`jan/06/2027-|-10:00:00-|-second-|-5-|-10.5.50.2-|-${NEW_PHONE}-|-1d-|-Day-|-vc:b1`);
  salesIndex.add(`jan/05/2027-|-10:00:00-|-first-|-5-|-10.5.50.2-|-${NEW_PHONE}-|-1d-|-Day-|-vc:b1`);
  expect((await indexPast(salesIndex, [])).lastCodeByDevice.get(NEW_PHONE)).toBe('second');
});

test("a code's log lines include misread tries and prefixed lines, and nobody else's", () => {
  const messages = [
    'K7M3P2 (10.5.50.2): login failed: invalid username or password',
    'xk7m3p2 (10.5.50.3): logged in',
    '->: k7m3p2 (10.5.50.2): logged in',
  ];
  const entries = messages.map((message) => ({ topics: ['hotspot', 'info'], message }));
  expect(logLinesOf('k7m3p2', entries)).toEqual([entries[2], entries[0]]);
});
