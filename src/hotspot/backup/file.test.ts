import fc from 'fast-check';
import { put } from '@/storage/table';
import { salesPages } from '@/storage/tables/sales';
import { PASSPHRASE, phoneWith, putBatch, putRouter, quickFile, savedRouter } from '@test/support/backups';
import { batchOf } from '@test/support/sample-records';
import { valuesIn } from './backup';
import { BackupError } from './backup-error';
import { seal, unseal } from './envelope';
import { HEADER_BYTES, MAX_BACKUP_BYTES, readHeader, writeHeader } from './header';
import { readBackup } from './read-backup';

const SEALED_PIECE = 32 * 1024 + 16;
const MAGIC_BYTES = 9;
const records = Array.from({ length: 4000 }, (_, index) => `sale ${index} قهوة 😀`);
const FIRST = { format: 1, madeAt: 5 };
const ROUTER = { table: 'routers', routerId: 'r', id: '', value: savedRouter() };

let file;
beforeAll(async () => {
  const page = put(salesPages, { routerId: 'r', id: 'p' }, { id: 'p', records });
  file = await quickFile(await phoneWith([putRouter(savedRouter()), putBatch(batchOf(['k7m3p2'])), page]));
});

const problemOf = (bytes, passphrase = PASSPHRASE) =>
  readBackup(bytes, passphrase).then(
    () => 'opened',
    (error) => (error instanceof BackupError ? error.problem : error),
  );
const fileOf = (...lines) =>
  seal(
    lines.map((line) => JSON.stringify(line)),
    PASSPHRASE,
    { cost: 1 },
  );
const check = (arbitrary, holds) => fc.assert(fc.asyncProperty(arbitrary, holds), { seed: 5, numRuns: 150 });

test('a file of several pieces opens whole, and shows nothing without its passphrase', async () => {
  expect(file.length).toBeGreaterThan(3 * SEALED_PIECE);
  expect(valuesIn(await readBackup(file, PASSPHRASE), salesPages)).toEqual([{ id: 'p', records }]);
  expect(Buffer.from(file).toString('latin1')).not.toMatch(/k7m3p2|Cafe|admin/);
});

test('the file does not say where the router password is kept', async () => {
  const lines = [];
  await unseal(file, PASSPHRASE, (line) => lines.push(line));
  expect(lines.join()).toContain('admin');
  expect(lines.join()).not.toContain('password.old-phone');
});

test.each([0, 32_766, 32_767, 32_768, 65_535])(
  'a line of %i bytes survives the cut into pieces',
  async (size) => {
    const lines = [];
    await unseal(await seal(['x'.repeat(size)], 'p', { cost: 1 }), 'p', (line) => lines.push(line));
    expect(lines).toEqual(['x'.repeat(size)]);
  },
);

test('by default the key costs 16 MiB, and each file has its own salt', async () => {
  const header = readHeader(await seal([], PASSPHRASE));
  expect(header.cost).toBe(14);
  expect(header.salt).not.toEqual(readHeader(file).salt);
});

test('a wrong passphrase is told apart, and one typed on another keyboard still opens', async () => {
  expect(await problemOf(file, 'Mango roof ladder 7')).toBe('wrong-passphrase');
  expect(await problemOf(file, '')).toBe('wrong-passphrase');
  const accented = await seal([JSON.stringify(FIRST)], 'caf\u00e9 au lait', { cost: 1 });
  expect(await problemOf(accented, 'cafe\u0301 au lait ')).toBe('opened');
});

test('a newer envelope, a newer record format and an unknown table are each from a newer version', async () => {
  const newer = file.slice();
  newer.set([2, 253], MAGIC_BYTES);
  expect(await problemOf(newer)).toBe('newer');
  expect(await problemOf(await fileOf({ format: 99 }))).toBe('newer');
  expect(await problemOf(await fileOf(FIRST, { ...ROUTER, table: 'of-the-future' }))).toBe('newer');
});

test('a file past the limit, or one that asks for a huge key, is refused before any work', async () => {
  expect(await problemOf(new Uint8Array(MAX_BACKUP_BYTES + 1))).toBe('too-large');
  expect(await problemOf(writeHeader({ ...readHeader(file), cost: 30 }))).toBe('damaged');
});

test('a file cut between two pieces, reordered or lengthened is damaged', async () => {
  const piece = (index) => file.subarray(HEADER_BYTES + index * SEALED_PIECE).subarray(0, SEALED_PIECE);
  const header = file.subarray(0, HEADER_BYTES);
  const rest = file.subarray(HEADER_BYTES + 2 * SEALED_PIECE);
  for (const parts of [
    [header],
    [header, piece(0)],
    [header, piece(1), piece(0), rest],
    [file, Uint8Array.of(0)],
  ]) {
    expect(await problemOf(Buffer.concat(parts))).toBe('damaged');
  }
});

test.each([
  ['nothing in it', []],
  ['a record of the wrong shape', [FIRST, { ...ROUTER, value: savedRouter({ port: 0 }) }]],
  ['a host that is no host', [FIRST, { ...ROUTER, value: savedRouter({ host: 'a@127.0.0.1/x' }) }]],
  ["a router under another's id", [FIRST, { ...ROUTER, routerId: 'other' }]],
  ['a batch without its router', [FIRST, { table: 'batches', routerId: 'r', id: 'b1', value: batchOf([]) }]],
  ['users without their snapshot', [FIRST, ROUTER, { routerId: 'r', users: [] }]],
  ['an impossible date', [{ ...FIRST, madeAt: 1e300 }]],
  [
    'a logo on the internet',
    [
      FIRST,
      ROUTER,
      {
        ...ROUTER,
        table: 'sites',
        value: { currency: '', hotspotName: '', loginAddress: '', logo: 'http://127.0.0.1/a' },
      },
    ],
  ],
])('a well-sealed file with %s is damaged', async (_, lines) => {
  expect(await problemOf(await fileOf(...lines))).toBe('damaged');
});

describe('fuzzing', () => {
  test('a changed byte is damage, never a wrong passphrase or a newer version', () => {
    const place = fc.oneof(fc.nat(HEADER_BYTES), fc.nat(file.length - 1));
    return check(fc.tuple(place, fc.integer({ min: 1, max: 255 })), async ([at, mask]) => {
      const changed = file.slice();
      changed[at] ^= mask;
      expect(await problemOf(changed)).toBe(at < MAGIC_BYTES ? 'not-a-backup' : 'damaged');
    });
  });

  test('a file cut anywhere is refused', () =>
    check(fc.oneof(fc.nat(HEADER_BYTES + 20), fc.nat(file.length - 1)), async (length) => {
      expect(await problemOf(file.subarray(0, length))).toBe(
        length < MAGIC_BYTES ? 'not-a-backup' : 'damaged',
      );
    }));

  test('other bytes are not a backup', () =>
    check(fc.uint8Array({ maxLength: 200 }), async (bytes) =>
      expect(await problemOf(bytes)).toBe('not-a-backup'),
    ));

  test('any content under the right key opens or gives a typed failure', () => {
    const table = fc.constantFrom('routers', 'batches', 'sites', 'settings', 'salesPages');
    const line = fc.oneof(
      fc.jsonValue(),
      fc.record({ table, routerId: fc.constantFrom('', 'r'), id: fc.string(), value: fc.jsonValue() }),
      fc.record({ routerId: fc.constant('r'), takenAt: fc.jsonValue(), plans: fc.array(fc.jsonValue()) }),
    );
    return check(fc.array(line, { maxLength: 3 }), async (lines) => {
      expect(['opened', 'damaged']).toContain(await problemOf(await fileOf(FIRST, ROUTER, ...lines)));
    });
  });
});
