import { OTHER_QUIRKS } from '@simulator/core';
import { USERS } from '@simulator/core/paths';
import { connect } from '@test/support/simulators';
import { memoryDatabase } from '@/platform/database/memory';
import { Storage } from '@/storage/storage';
import { batches } from '@/storage/tables/batches';
import { NO_TERMS, writePlanHeader } from '../plan';
import { confirmedUsers, vouchersText } from './batch';
import { createBatches } from './create-batches';
import { closeBatches, resumeBatches } from './resume-batches';

const OLD = { version: '7.7', via: 'api' };
const ADD = { menu: USERS, verb: 'add' };
const ORDER = {
  profile: '3h',
  timeLimit: 10_800,
  dataLimit: 0,
  seller: '',
  count: 20,
  batchCount: 1,
  password: 'code',
  shape: { prefix: 'A', length: 6, characters: 'digits' },
};

async function setUp({ via = 'rest', ...options } = {}) {
  const { simulator, run } = await connect(via, { site: 'empty', ...options });
  const { router, faults } = simulator;
  router.add('/ip/hotspot/user/profile', { name: '3h' });
  const database = memoryDatabase();
  const storage = await Storage.open(database);
  const counter = { run, storage, routerId: 'r1' };
  const stored = () => [...storage.list(batches, 'r1')].sort((a, b) => a.createdAt - b.createdAt);
  const onRouter = () => router.rows(USERS, { profile: '3h' });
  return {
    router,
    faults,
    database,
    counter,
    stored,
    onRouter,
    create: (order, options) => createBatches(counter, { ...ORDER, ...order }, options),
    resume: () =>
      resumeBatches(
        counter,
        stored().map(({ id }) => id),
      ),
    states: () => stored().flatMap(({ codes }) => codes.map(({ state }) => state)),
    sent: (verb) => router.journal.requests.filter((request) => request.verb === verb),
    expectExactly(count) {
      const shared = stored()
        .flatMap(confirmedUsers)
        .map(({ name }) => name);
      expect(new Set(shared).size).toBe(count);
      expect(
        onRouter()
          .map(({ name }) => name)
          .sort(),
      ).toEqual(shared.sort());
      expect(new Set(onRouter().map((user) => user['limit-uptime']))).toEqual(new Set(['3h']));
    },
  };
}

const all = (count, state) => Array(count).fill(state);

test.each([
  ['REST', {}, 4, 0],
  ['the binary API', { via: 'api' }, 4, 0],
  ['the other side of every unconfirmed behaviour', { quirks: OTHER_QUIRKS }, 4, 0],
  ['RouterOS 7.7', OLD, 0, 200],
  ['RouterOS 6', { version: '6.49.10', via: 'api' }, 0, 200],
  ['a bare server', { bare: true }, 0, 200],
])('200 vouchers are confirmed over %s', async (_, options, scripts, adds) => {
  const site = await setUp(options);
  const progress = [];
  const result = await site.create(
    { count: 200, shape: { ...ORDER.shape, prefix: '0' } },
    { onProgress: (done) => progress.push(done) },
  );
  const [batch] = site.stored();
  expect(result).toEqual({ batchIds: [batch.id] });
  site.expectExactly(200);
  expect(
    site.onRouter().every((user) => user.password === user.name && user.comment === `vc:${batch.id}`),
  ).toBe(true);
  expect([site.sent('execute').length, site.sent('add').length]).toEqual([scripts, adds]);
  expect(progress).toEqual(expect.arrayContaining([0, 50, 100, 150, 200]));
});

test('a batch reads only its own rows of a large table', async () => {
  const site = await setUp();
  for (let n = 0; n < 2000; n++) site.router.add(USERS, { name: `old${n}` });
  await site.create({ count: 200 });
  expect(site.router.journal.rowsPrinted).toBeLessThan(220);
  expect(site.router.journal.requests).toHaveLength(9);
});

test('a batch keeps its seller, its passwords and the price of the day', async () => {
  const site = await setUp();
  const onLogin = writePlanHeader({
    ...NO_TERMS,
    price: 4_000_000,
    sellingPrice: 5_000_000,
    validity: 86_400,
  });
  site.router.set('/ip/hotspot/user/profile', '3h', { 'on-login': onLogin });
  await site.create({ count: 5, seller: 'kiosk', password: 'random', counterSale: true });
  const [batch] = site.stored();
  expect(batch).toMatchObject({
    seller: 'kiosk',
    counterSale: true,
    price: 4_000_000,
    sellingPrice: 5_000_000,
    validity: 86_400,
  });
  expect(vouchersText(confirmedUsers(batch))).toBe(
    site
      .onRouter()
      .map(({ name, password }) => `${name} ${password}`)
      .join('\n'),
  );
});

test('five batches of four digits hold no duplicate, and no name in use', async () => {
  const site = await setUp();
  for (let n = 100; n < 130; n++) {
    site.router.add(USERS, { name: `0${n}` });
    site.router.add('/system/scheduler', { name: `1${n}` });
    site.router.add('/ip/hotspot/user/profile', { name: `2${n}` });
  }
  const order = { count: 200, batchCount: 5, shape: { prefix: '', length: 4, characters: 'digits' } };
  // In about one run of 300, a code clashes on all five tries.
  while ((await site.create(order)).problem === 'too-few-codes');
  expect(site.stored().map(({ codes }) => codes.length)).toEqual(all(5, 200));
  site.expectExactly(1000);
  expect(site.onRouter().filter(({ name }) => /^[012]1[012]\d$/.test(name))).toEqual([]);
});

test('a code that was issued once is not drawn again after its user has gone', async () => {
  const site = await setUp();
  const order = { count: 1, shape: { prefix: 'A', length: 0, characters: 'digits' } };
  await site.create(order);
  site.router.remove(USERS, 'A');
  expect(await site.create(order)).toEqual({ batchIds: [], problem: 'too-few-codes' });
  expect(site.onRouter()).toEqual([]);
});

test('a missing profile is not taken for one that starts like it', async () => {
  const site = await setUp();
  expect(await site.create({ profile: '3' })).toEqual({ batchIds: [], problem: 'profile-missing' });
});

test('nothing is created when the batch cannot be saved', async () => {
  const site = await setUp();
  site.database.write = () => Promise.reject(new Error('full'));
  await expect(site.create()).rejects.toMatchObject({ problem: 'write-failed' });
  expect(site.onRouter()).toEqual([]);
});

test('a refused code is recorded, the batch goes on, and a retry sends only that code', async () => {
  const site = await setUp(OLD);
  site.faults.add({ kind: 'refused', message: 'failure: out of memory', match: ADD, nth: 6 });
  await site.create();
  const failed = site.stored()[0].codes[5];
  expect(failed).toMatchObject({ state: 'failed', error: 'failure: out of memory' });
  site.expectExactly(19);

  const before = site.sent('add').length;
  await site.resume();
  expect(
    site
      .sent('add')
      .slice(before)
      .map(({ args }) => args.name),
  ).toEqual([failed.name]);
  site.expectExactly(20);
});

test('a script that fails in silence is followed by plain adds, which bring the reason', async () => {
  const site = await setUp();
  site.faults.add({
    kind: 'meanwhile',
    match: { verb: 'execute' },
    run: () => site.router.fillDisk('refuses'),
  });
  await site.create();
  expect(site.stored()[0].codes.every(({ state, error }) => state === 'failed' && /space/.test(error))).toBe(
    true,
  );
  site.router.freeDisk();
  await site.resume();
  site.expectExactly(20);
});

describe.each(['rest', 'api'])('over %s', (via) => {
  const plain = via === 'api' ? OLD : { bare: true };
  test.each([
    ['the reply to the sixth add is lost', plain, { kind: 'lost-reply', match: ADD, nth: 6 }],
    ['the reply to an add is cut', plain, { kind: 'cut-reply', atByte: 9, match: ADD, nth: 6 }],
    ['the reply to a script is lost', {}, { kind: 'lost-reply', match: { verb: 'execute' } }],
    ['a script never arrives', {}, { kind: 'lost-request', match: { verb: 'execute' } }],
  ])('exactly 20 exist when %s', async (_, options, fault) => {
    const site = await setUp({ via, ...options });
    const armed = site.faults.add(fault);
    await site.create();
    expect(armed.struck).toBe(1);
    site.expectExactly(20);
  });
});

async function cutOffAtSixth() {
  const site = await setUp(OLD);
  site.faults.add({ kind: 'lost-reply', match: ADD, nth: 6 });
  site.faults.add({ kind: 'lost-request', match: () => site.onRouter().length === 6, times: Infinity });
  expect((await site.create()).stoppedBy.failure.kind).toBe('offline');
  expect(site.states()).toEqual([...all(5, 'confirmed'), 'unknown', ...all(14, 'pending')]);
  expect(confirmedUsers(site.stored()[0])).toHaveLength(5);
  site.faults.clear();
  return { ...site, sixth: site.stored()[0].codes[5].name };
}

test.each(['', 'jan/07/2027 14:05:09 ', 'stamp only'])(
  'a code without an answer is found again under the stamp %j',
  async (stamp) => {
    const site = await cutOffAtSixth();
    const comment = stamp === 'stamp only' ? '2027-01-07 14:05:09' : `${stamp}vc:${site.stored()[0].id}`;
    site.router.set(USERS, site.sixth, { comment });
    await site.resume();
    site.expectExactly(20);
    expect(site.stored()[0].retired).toEqual([]);
  },
);

test('codes that were used and removed are not made again, confirmed or not', async () => {
  const site = await cutOffAtSixth();
  const first = site.stored()[0].codes[0].name;
  site.router.remove(USERS, first);
  site.router.remove(USERS, site.sixth);
  await site.resume();
  expect([site.router.find(USERS, first), site.router.find(USERS, site.sixth)]).toEqual([
    undefined,
    undefined,
  ]);
  expect(site.onRouter()).toHaveLength(19);
  expect(site.stored()[0].retired).toEqual([site.sixth]);
});

test('giving up keeps what the router has', async () => {
  const site = await cutOffAtSixth();
  await closeBatches(site.counter, [site.stored()[0].id]);
  expect(site.states()).toEqual(all(6, 'confirmed'));
  site.expectExactly(6);
});

test('a name that someone takes first is never shared as ours, and a retry replaces it', async () => {
  const site = await setUp();
  const take = () => site.router.add(USERS, { name: site.stored()[0].codes[3].name, comment: 'theirs' });
  site.faults.add({ kind: 'meanwhile', run: take, match: { verb: 'execute' } });
  await site.create();
  site.expectExactly(19);
  await site.resume();
  site.expectExactly(20);
});

test.each([1, 2, 3, 4, 5, 6, 7, 8, 9])(
  'a run that is killed after request %i resumes to exactly its size',
  async (last) => {
    const site = await setUp();
    let requests = 0;
    const dying = async (command, options) => {
      const rows = await site.counter.run(command, options);
      if (++requests === last) throw new Error('killed');
      return rows;
    };
    let killed;
    const dead = new Promise((resolve) => (killed = resolve));
    const run = (...request) => dying(...request).catch(() => new Promise(killed));
    void createBatches({ ...site.counter, run }, { ...ORDER, batchCount: 2 });
    await dead;

    const storage = await Storage.open(site.database);
    const saved = storage.list(batches, 'r1');
    const known = new Set(saved.flatMap(({ codes }) => codes.map(({ name }) => name)));
    expect(site.onRouter().filter(({ name }) => !known.has(name))).toEqual([]);
    await resumeBatches(
      { ...site.counter, storage },
      saved.map(({ id }) => id),
    );
    const shared = storage
      .list(batches, 'r1')
      .flatMap(confirmedUsers)
      .map(({ name }) => name);
    expect(shared).toHaveLength(saved.length * 20);
    expect(
      site
        .onRouter()
        .map(({ name }) => name)
        .sort(),
    ).toEqual(shared.sort());
  },
);

test('cancelling keeps what was made and leaves the rest to resume', async () => {
  const site = await setUp();
  const stop = new AbortController();
  await site.create({ count: 120 }, { signal: stop.signal, onProgress: (done) => done > 0 && stop.abort() });
  expect(site.states()).toEqual([...all(50, 'confirmed'), ...all(70, 'pending')]);
  await site.resume();
  site.expectExactly(120);
});

test('an account that may not write stops the run at once', async () => {
  const site = await setUp({ policies: ['read', 'api', 'rest-api'] });
  expect((await site.create()).stoppedBy.failure.kind).toBe('forbidden');
  expect(site.states()).toEqual(all(20, 'pending'));
});

test('an unanswered code that was renewed meanwhile is still known as ours', async () => {
  const site = await setUp();
  site.faults.add({ kind: 'lost-reply', match: ADD });
  site.faults.add({ kind: 'lost-request', match: () => site.onRouter().length > 0, times: Infinity });
  await site.create({ count: 1 });
  site.faults.clear();
  expect(site.states()).toEqual(['unknown']);
  const [{ name, comment }] = site.onRouter();
  site.router.set(USERS, name, { comment: `vc-renewed-k7m3p ${comment}` });
  await site.resume();
  site.expectExactly(1);
});
