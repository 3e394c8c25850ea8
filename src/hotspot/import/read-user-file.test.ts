import fc from 'fast-check';
import { usersCsv } from '../users/users-csv';
import { readHeader } from './columns';
import { MOST_FILE_BYTES, MOST_ROWS } from './read-table';
import { readUserFile } from './read-user-file';

const read = (content) => readUserFile(Buffer.from(content));
const usersIn = async (content) => (await read(content)).rows.map(({ user }) => user);
const badIn = async (content) => (await read(content)).bad.map(({ line, cause }) => [line, cause]);

const HEADER = 'Username,Password,Profile,Time Limit,Data Limit,Comment';
const CLEAN = `${HEADER}\n0123,0123,Day-1,3h,1073741824,vc-417-03.14.26-café\nk7m3p2,€uro,Day-1,,,\n`;
const REST = { disabled: false, macAddress: '', server: '', timeUsed: 0, dataUsed: 0, profile: 'Day-1' };
const USERS = [
  {
    ...REST,
    name: '0123',
    password: '0123',
    timeLimit: 10_800,
    dataLimit: 1024 ** 3,
    comment: 'vc-417-03.14.26-café',
  },
  { ...REST, name: 'k7m3p2', password: '€uro', timeLimit: 0, dataLimit: 0, comment: '' },
];
const utf16 = (text) => Buffer.from(`\ufeff${text}`, 'utf16le');

test.each([
  ["Mikhmon's export", CLEAN],
  ['a byte order mark', `\ufeff${CLEAN}`],
  ['"Unicode text"', utf16(CLEAN.replaceAll(',', '\t').replaceAll('\n', '\r\n'))],
  ['big-endian UTF-16', utf16(CLEAN).swap16()],
  ['Windows-1252', Buffer.from(CLEAN.replace('€', '\x80'), 'latin1')],
  ['semicolons under a sep= line', `sep=;\n${CLEAN.replaceAll(',', ';')}`],
  ['CR line ends', CLEAN.replaceAll('\n', '\r')],
  ['mixed line ends', CLEAN.replace('\n', '\r\n')],
  ['no last line end', CLEAN.trimEnd()],
  ['empty rows and columns', CLEAN.replace(/^(.+)$/gm, ',$1,,\n,,,\n')],
  ['title rows', `Vouchers; "March\nUsername\n\n${CLEAN}`],
  ['spaces around cells', CLEAN.replaceAll(',', ' , ')],
  ['quotes around every cell', CLEAN.replace(/^(.+)$/gm, '"$1"').replaceAll(',', '","')],
  [
    "RouterOS's field names",
    CLEAN.replace(HEADER, 'NAME,password,profile,limit-uptime,limit-bytes-total,comment'),
  ],
  ['columns in another order', CLEAN.replace(/^([^,]*),(.*)$/gm, '$2,$1')],
  [
    'limits as people type them',
    CLEAN.replace('3h,1073741824', '3 hours,1 GB').replace(',,,', ',Unlimited,-,'),
  ],
  ['limits as a spreadsheet shows them', CLEAN.replace('3h,1073741824', '3:00:00,"1,073,741,824"')],
  ['a repeated header', CLEAN.replace('k7m3p2', `${HEADER}\nk7m3p2`)],
])('%s gives the same users', async (_, content) => {
  expect(await read(content)).toMatchObject({ rows: USERS.map((user) => ({ user })), bad: [] });
});

test('a list of codes needs no password column', async () => {
  expect(await usersIn('Code\n0042\n')).toMatchObject([
    { name: '0042', password: '0042', timeLimit: undefined },
  ]);
});

test('a Name column beside Username is left out, and named', async () => {
  const file = await read('Name,Username,Password,Price\nAma Owusu,ama,x1,5\n');
  expect(file).toMatchObject({ rows: [{ user: { name: 'ama' } }], ignoredColumns: ['Name', 'Price'] });
});

test("commas and quotes in Mikhmon's comments stay in the comment", async () => {
  const comments = ['vc-1, kiosk,2', '"VIP" guest', '"5 inch', 'plain', 'tv 5"'];
  const rows = comments.map((comment, n) => `u${n},p,Day-1,,,${comment}\n`);
  expect((await usersIn(`${HEADER}\n${rows.join('')}`)).map(({ comment }) => comment)).toEqual(comments);
});

test.each([
  [',p,Day-1,,,', 'no-name'],
  ['Total,579,,,1073741824,', 'total'],
  ['Printed on Monday,,,,,', 'missing-cells'],
  ['u,p,Day-1,,n/a,', 'unreadable'],
  ['u,p,Day-1,,,15 Mar 2026 14:05:09', 'damaged-stamp'],
  ['u,p,Day-1,,,46096.586910', 'damaged-stamp'],
  ['u,p,Day-1,,,15.03.2026', 'damaged-stamp'],
  ['u,*****,Day-1,,,', 'masked'],
  ['1.23E+11,p,Day-1,,,', 'damaged'],
  ['u,"1,23E+11",Day-1,,,', 'damaged'],
  ['5-Mar,p,Day-1,,,', 'damaged'],
  ['01/02/2027,p,Day-1,,,', 'damaged'],
  ['#NAME?,p,Day-1,,,', 'damaged'],
  ['u,p,Day-1,,1.07374E+11,', 'damaged'],
  ['u,p,Day-1,,,3/15/2026 14:05', 'damaged-stamp'],
  ['u,p,Day-1,,,2026-03-15 14:05', 'damaged-stamp'],
  ['u,p,Day-1,3,,', 'needs-unit'],
  ['u,p,Day-1,,500,', 'needs-unit'],
  ['u,p,Day-1,1:30,,', 'ambiguous'],
  ['u,p,Day-1,soon,,', 'unreadable'],
  ['u,pass,word,1d,,,vc-1', 'extra-cells'],
  ['"u,p,Day-1,,,', 'quotes'],
  [`${'u'.repeat(256)},p,Day-1,,,`, 'too-long'],
])('the row %.40s is named, and spoils no other', async (row, cause) => {
  const content = CLEAN.replace('k7m3p2', `\n${row}\nk7m3p2`);
  expect(await badIn(content)).toEqual([[4, cause]]);
  expect(await usersIn(content)).toMatchObject(USERS);
});

const wordsOf = (language, namespace) => require(`@/ui/translations/${language}/${namespace}.json`);

test.each([
  ['id', '2 hr', 172_800],
  ['id', '3 jam', 10_800],
  ['en', '2 hr', 7200],
  ['ar', '٣ ساعات', 10_800],
])('in %s a limit of %s reads as it does in a form', async (language, limit, timeLimit) => {
  const { unitWords } = wordsOf(language, 'common');
  const { rows } = await readUserFile(Buffer.from(`Code,Time Limit\nk7,${limit}\n`), { unitWords });
  expect(rows).toMatchObject([{ user: { timeLimit } }]);
});

test.each(['en', 'id', 'es', 'fr', 'pt', 'fil', 'tr', 'ar'])(
  "each column's name in %s is a heading",
  (language) => {
    const { columns } = wordsOf(language, 'transfer');
    const { places } = readHeader(Object.values(columns));
    expect(Object.keys(columns).map((column) => places.get(column))).toEqual([
      ...Object.keys(columns).keys(),
    ]);
  },
);

test('Arabic headings are read with or without vowel marks and stretching', async () => {
  expect(await usersIn('الكـــود,البَاقة\nk7,Day\n')).toMatchObject([
    { name: 'k7', password: 'k7', profile: 'Day' },
  ]);
});

test('Uptime is the time used beside a limit, and alone it needs an answer', async () => {
  const file = Buffer.from('Code,Uptime\nk7,3h\n');
  const userIf = async (uptimeIs) => (await readUserFile(file, { uptimeIs })).rows[0].user;
  expect(await readUserFile(file)).toEqual({ refused: 'uptime-unclear' });
  expect(await userIf('limit')).toMatchObject({ timeLimit: 10_800, timeUsed: 0 });
  expect(await userIf('used')).toMatchObject({ timeLimit: undefined, timeUsed: 10_800 });
  expect(await usersIn('Code,Uptime,Time Limit\nk7,1h,3h\n')).toMatchObject([
    { timeLimit: 10_800, timeUsed: 3600 },
  ]);
});

test("an address is an IP address only among the router's own field names", async () => {
  const router = 'name,password,address,limit-bytes-in,bytes-in\nk7,x,10.5.50.9,1 MB,5\n';
  expect(await usersIn(router)).toMatchObject([{ address: '10.5.50.9', uploadLimit: 2 ** 20, uploaded: 5 }]);
  expect(await read('user,pass,address\nk7,x,5 High Street\n')).toMatchObject({
    bad: [],
    ignoredColumns: ['address'],
  });
});

test('lines are counted past a cell of several lines', async () => {
  expect(await badIn('user;pass;note\na;1;"x\ny"\n;2;\n')).toEqual([[4, 'no-name']]);
});

test("a quoted line break under Mikhmon's header stays in its cell", async () => {
  expect(await usersIn(`${HEADER}\n"a\nb",p,Day-1,,,\n`)).toMatchObject([{ name: 'a\nb' }]);
});

test('letters that had to be guessed are shown for checking', async () => {
  expect((await read(Buffer.from('Code\nécole\n', 'latin1'))).guessedWord).toBe('école');
  expect((await read('Code\nécole\n')).guessedWord).toBeUndefined();
});

test('a stray byte in a UTF-8 file spoils no other row', async () => {
  const content = Buffer.concat([Buffer.from(CLEAN), Buffer.from('u,\xe4,Day-1,,,\n', 'latin1')]);
  expect(await badIn(content)).toEqual([[4, 'unreadable']]);
  expect(await usersIn(content)).toMatchObject(USERS);
});

test('bytes of an old code page in a comment become a mark, and the rest of it stays', async () => {
  expect(await usersIn('user,pass,comment\nk7,x,vc:b1 \ufffd\ufffd é\n')).toMatchObject([
    { comment: 'vc:b1 ? é' },
  ]);
});

test.each(['"', ',', 'x'])('a line of 100,000 times %s is a bad row, and hides no other', async (sign) => {
  const content = `user,pass\na,1\n${sign.repeat(100_000)}\nb,2\n`;
  expect(await badIn(content)).toEqual([[3, 'long-line']]);
  expect(await usersIn(content)).toMatchObject([{ name: 'a' }, { name: 'b' }]);
});

test('a repeated row counts once, and rows that disagree are both left out', async () => {
  const content = 'user,pass\na,1\na,1\nb,1\nb,2\n';
  expect(await badIn(content)).toEqual([
    [3, 'duplicate'],
    [4, 'conflict'],
    [5, 'conflict'],
  ]);
  expect(await usersIn(content)).toMatchObject([{ name: 'a' }]);
});

test.each([
  ['workbook', 'PK\x03\x04Username,Password\na,b\n'],
  ['workbook', [0xd0, 0xcf, 0x11, 0xe0, 0xa1]],
  ['not-text', [0x89, 0x50, 0x4e, 0x47, 0, 0]],
  ['no-users', ''],
  ['no-users', HEADER],
  ['no-header', 'k7m3p2,k7m3p2,Day-1\n'],
  ['no-passwords', 'Report\n№,Date,Time,Username,Profile,Comment,Price\n1,,,k7m3p2,Day-1,,4000\n'],
  ['repeated-column', 'Username,Password,Password\na,b,c\n'],
  ['too-many-rows', `Code\n${'a\n'.repeat(MOST_ROWS + 1)}`],
  ['too-large', new ArrayBuffer(MOST_FILE_BYTES + 1)],
])('a file is refused as %s', async (refused, content) => {
  expect(await read(content)).toEqual({ refused });
});

test('a long file is read with pauses for the screen', async () => {
  const rows = Array.from({ length: 10_000 }, (_, n) => `u${n},p,Day-1,3h,,vc:b1\n`);
  // Each look at the clock finds that the slice is over.
  let now = 0;
  const clock = jest.spyOn(performance, 'now').mockImplementation(() => (now += 30));
  let turns = 0;
  const screen = setInterval(() => turns++);
  expect(await usersIn(`${HEADER}\n${rows.join('')}`)).toHaveLength(10_000);
  clearInterval(screen);
  clock.mockRestore();
  expect(turns).toBeGreaterThan(100);
});

const PIECES = [...`'"=+-@,;|/:.01e \t\r\né😀`, 'Mar', 'E+11', 'true', '2026-03-15', 'Username', '$[x]'];
const hostile = fc.string({ unit: fc.constantFrom(...PIECES), maxLength: 5 });

test('our own export gives the same users', async () => {
  const stamps = fc.constantFrom('2026-03-15 14:05:09', 'mar/15/2026 14:05:09 vc:b1', '3/15/2026 14:05');
  const size = fc.oneof(fc.nat(9), fc.integer({ min: 0, max: 1e14 }));
  const user = fc.record({
    name: hostile.filter(Boolean),
    password: hostile,
    profile: hostile.filter(Boolean),
    comment: fc.oneof(stamps, hostile),
    timeLimit: fc.nat(1e8),
    dataLimit: size,
    disabled: fc.boolean(),
    macAddress: fc.constantFrom('', '02:00:5E:00:00:01'),
    server: hostile,
    timeUsed: fc.nat(1e8),
    dataUsed: size,
    uploadLimit: size,
    downloadLimit: size,
    uploaded: size,
    downloaded: size,
    wasUsed: fc.boolean(),
    address: fc.constantFrom('', '10.5.50.9'),
    email: hostile,
    routes: hostile,
  });
  await fc.assert(
    fc.asyncProperty(fc.uniqueArray(user, { selector: ({ name }) => name, minLength: 1 }), async (users) => {
      expect(await usersIn(await usersCsv(users))).toEqual(users);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('an export that could not read the passwords imports no user without one', async () => {
  expect(await badIn(await usersCsv([{ name: 'u', profile: 'Day-1' }]))).toEqual([[2, 'masked']]);
});

test('any text under a header gives rows or a refusal, each on a line of its own', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(hostile, { maxLength: 30, size: 'max' }), async (pieces) => {
      const file = await read(`${HEADER}\n${pieces.join(',')}`);
      if ('refused' in file) return expect(file.refused).toBe('no-users');
      const lines = [...file.rows, ...file.bad].map(({ line }) => line);
      expect(new Set(lines).size).toBe(lines.length);
    }),
    { seed: 1, numRuns: 200 },
  );
});
