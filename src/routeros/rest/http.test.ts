import fc from 'fast-check';
import { clientFor, failureOf, rawServer, restServer } from '@test/support/scripted-servers';
import { until } from '@test/support/until';
import { RouterError } from '../failure';

const PRINT = { menu: '/ip/hotspot/user', verb: 'print' };
const ADD = { menu: '/ip/hotspot/user', verb: 'add', args: { name: 'a' } };
const OK = [200, []];
const UNAUTHORIZED = [401, { error: 401 }];
const hangUp = (_, response) => void response.destroy();

/** Gives each request the next answer. */
function serverAnswering(...answers) {
  return restServer((line, response) => {
    const answer = answers.shift();
    return typeof answer === 'function' ? answer(line, response) : answer;
  });
}

test('200 writes and a refusal share one connection', async () => {
  const server = await serverAnswering(
    [400, { detail: 'failure: no' }],
    [204],
    ...Array(200).fill([201, { '.id': '*7' }]),
  );
  const { run } = clientFor(server.endpoint);
  await failureOf(run(ADD));
  await run({ ...ADD, verb: 'remove', ids: ['*1'] });
  expect(await Promise.all(Array.from({ length: 200 }, () => run(ADD)))).toEqual(
    Array(200).fill([{ ret: '*7' }]),
  );
  expect(server.connections).toBe(1);
});

test('when the kept connection dies, a read is tried once more and a write is not', async () => {
  const server = await serverAnswering(OK, hangUp, OK, hangUp, OK, hangUp, hangUp);
  const { run } = clientFor(server.endpoint);
  await run(PRINT);
  expect(await run(PRINT)).toEqual([]);
  expect(await failureOf(run(ADD))).toEqual({ kind: 'offline', cause: 'closed' });
  await run(PRINT);
  expect(await failureOf(run(PRINT))).toEqual({ kind: 'offline', cause: 'closed' });
  expect(server.lines().map((line) => line.split(' ')[0])).toEqual([
    'GET',
    'GET',
    'GET',
    'PUT',
    'GET',
    'GET',
    'GET',
  ]);
});

test('a connection that the router closed, or that sat idle, is not used for a write', async () => {
  for (const [first, timing] of [
    [[200, [], { Connection: 'close' }], {}],
    [OK, { idleMs: 0 }],
  ]) {
    const server = await serverAnswering(first, [201, { '.id': '*1' }]);
    const { run } = clientFor(server.endpoint, timing);
    await run(PRINT);
    expect(await run(ADD)).toEqual([{ ret: '*1' }]);
    expect(server.connections).toBe(2);
  }
});

test('a 401 is confirmed once, and only for a login that has worked', async () => {
  const server = await serverAnswering(UNAUTHORIZED, OK, UNAUTHORIZED, OK, ...Array(3).fill(UNAUTHORIZED));
  const { run } = clientFor(server.endpoint);
  const outcomes = [];
  for (let count = 0; count < 5; count++)
    outcomes.push([(await failureOf(run(PRINT))).kind, server.requests.length]);
  expect(outcomes).toEqual([
    ['unauthorized', 1],
    [undefined, 2],
    [undefined, 4],
    ['unauthorized', 6],
    ['unauthorized', 7],
  ]);
});

test('a late reply is never taken for the next request', async () => {
  let late;
  const server = await serverAnswering((_, response) => void (late = response), [200, [{ name: 'second' }]]);
  const { run } = clientFor(server.endpoint, { replyMs: 500 });
  expect(await failureOf(run(PRINT))).toEqual({ kind: 'timeout' });
  late.end('[{"name":"first"}]');
  expect(await run(PRINT)).toEqual([{ name: 'second' }]);
});

test('rows stream, and the wait behind a long reply is not counted against the next command', async () => {
  let table;
  const server = await serverAnswering((_, response) => void (table = response).write('[{"name":"a"},'), OK);
  const { run } = clientFor(server.endpoint, { replyMs: 500 });
  const early = [];
  const outcomes = [run(PRINT, { long: true, onRows: (rows) => early.push(...rows) }), run(PRINT)];
  await until(() => early.length === 1);
  setTimeout(() => table.end('{"name":"b"}]'), 600);
  expect(await Promise.all(outcomes)).toEqual([[{ name: 'a' }, { name: 'b' }], []]);
});

test('a long reply that falls silent times out', async () => {
  const server = await serverAnswering((_, response) => void response.write('[{"name":"a"},'));
  const outcome = clientFor(server.endpoint, { longGapMs: 20 }).run(PRINT, { long: true });
  expect(await failureOf(outcome)).toEqual({ kind: 'timeout' });
});

test('50,000 rows arrive in pieces, in order', async () => {
  const users = Array.from({ length: 50_000 }, (_, index) => ({ '.id': `*${index}`, name: `é${index}` }));
  const sizes = [];
  const server = await serverAnswering([200, users]);
  const rows = await clientFor(server.endpoint).run(PRINT, {
    long: true,
    onRows: ({ length }) => sizes.push(length),
  });
  expect(JSON.stringify(rows)).toBe(JSON.stringify(users));
  expect(Math.max(...sizes)).toBeLessThan(5000);
});

test('a comment in an old code page hides no row', async () => {
  const server = await serverAnswering([
    200,
    Buffer.from('[{"comment":"\xe4\xee\xec"},{"name":"b"}]', 'latin1'),
  ]);
  expect(await clientFor(server.endpoint).run(PRINT)).toEqual([
    { comment: '\ufffd\ufffd\ufffd' },
    { name: 'b' },
  ]);
});

test('a reply without an end is refused', async () => {
  const rows = '{},'.repeat(20_000);
  const server = await serverAnswering((_, response) => {
    const flood = () => response.write(rows, (error) => error || flood());
    response.write('[', flood);
  });
  expect(await failureOf(clientFor(server.endpoint).run(PRINT, { long: true }))).toEqual({
    kind: 'bad-reply',
    cause: 'too-large',
  });
});

const FRAMINGS = {
  sized: 'HTTP/1.1 200 OK\r\nContent-Length: 12\r\n\r\n[{"n":"é"}]',
  chunked: 'HTTP/1.1 200 OK\r\nTransfer-Encoding: chunked\r\n\r\n4\r\n[{"n\r\n8\r\n":"é"}]\r\n0\r\n\r\n',
  'ended by closing': 'HTTP/1.0 200 OK\r\n\r\n[{"n":"é"}]',
};

test.each(Object.entries(FRAMINGS))(
  'a %s reply fails when cut at any byte, and is read when whole',
  async (_, text) => {
    const whole = Buffer.from(text);
    let cut = 0;
    const server = await rawServer((socket) => socket.end(whole.subarray(0, cut)));
    for (; cut < whole.length; cut++) {
      expect((await failureOf(clientFor(server.endpoint).run(PRINT))).kind).toMatch(/^(offline|bad-reply)$/);
    }
    expect(await clientFor(server.endpoint).run(PRINT)).toEqual([{ n: 'é' }]);
  },
);

test('a damaged reply gives rows or a typed failure', async () => {
  let reply;
  const server = await rawServer((socket) => socket.end(reply));
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...Object.values(FRAMINGS)),
      fc.nat(80),
      fc.uint8Array({ maxLength: 4 }),
      (text, at, noise) => {
        reply = Buffer.concat([Buffer.from(text.slice(0, at)), noise, Buffer.from(text.slice(at + 1))]);
        return clientFor(server.endpoint)
          .run(PRINT)
          .then(Array.isArray, (error) => error instanceof RouterError && error.failure.kind !== 'timeout');
      },
    ),
    { seed: 80, numRuns: 150 },
  );
});
