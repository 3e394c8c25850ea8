import { createHash } from 'node:crypto';
import { apiServer, clientFor, failureOf, LOGIN, rawServer } from '@test/support/scripted-servers';
import { until } from '@test/support/until';
import { encodeSentence } from './words';

const PRINT = { menu: '/ip/hotspot/user', verb: 'print' };
const ADD = { menu: '/ip/hotspot/user', verb: 'add', args: { name: 'a' } };
const CLOSED = { kind: 'offline', cause: 'closed' };
const done = (call) => call.reply(['!done']);

test('a command travels as words, and a value keeps its equals signs and line breaks', async () => {
  const server = await apiServer((call) => call.reply(['!re', '=name=b', '=comment=a=b\n=c'], ['!done']));
  const rows = await clientFor(server.endpoint).run({
    ...PRINT,
    where: { name: ['a', 'b'] },
    fields: ['comment'],
  });
  expect(server.calls[0].words).toEqual([
    '/ip/hotspot/user/print',
    '=.proplist=comment,name',
    '?name=a',
    '?name=b',
    '?#|',
  ]);
  expect(rows).toEqual([{ name: 'b', comment: 'a=b\n=c' }]);
});

test.each([[[['!empty'], ['!done']]], [[['!done']]], [[['!later-kind'], ['!done']]]])(
  '%j is an empty list',
  async (reply) => {
    const server = await apiServer((call) => call.reply(...reply));
    expect(await clientFor(server.endpoint).run(PRINT)).toEqual([]);
  },
);

test('the first of two traps is the reason, and the login goes on', async () => {
  const server = await apiServer((call) =>
    call.words[0].endsWith('add')
      ? call.reply(['!done', '=ret=*1'])
      : call.reply(
          ['!trap', '=message=no such command or directory (x)'],
          ['!trap', '=message=no such command prefix'],
          ['!done'],
        ),
  );
  const { run } = clientFor(server.endpoint);
  expect(await failureOf(run(PRINT))).toEqual({
    kind: 'unsupported',
    detail: 'no such command or directory (x)',
  });
  expect(await run(ADD)).toEqual([{ ret: '*1' }]);
  expect(server.connections).toBe(1);
});

test('reads are in flight together, and a small one finishes inside a streaming table', async () => {
  const server = await apiServer(() => {});
  const { run } = clientFor(server.endpoint);
  const early = [];
  const table = run(PRINT, { long: true, onRows: (rows) => early.push(...rows) });
  const poll = run({ menu: '/system/resource', verb: 'print' }, { priority: 'poll' });
  await until(() => server.calls.length === 2);
  server.calls[0].reply(['!re', '=name=a']);
  server.calls[1].reply(['!re', '=cpu-load=4'], ['!done']);
  expect(await poll).toEqual([{ 'cpu-load': '4' }]);
  expect(early).toEqual([{ name: 'a' }]);
  server.calls[0].reply(['!re', '=name=b'], ['!done']);
  expect(await table).toEqual([{ name: 'a' }, { name: 'b' }]);
  expect(early).toHaveLength(2);
  expect(server.connections).toBe(1);
});

test('a poll that times out does not end the table that the router is still preparing', async () => {
  const server = await apiServer(() => {});
  const { run } = clientFor(server.endpoint, { replyMs: 500 });
  const table = run(PRINT, { long: true });
  expect(await failureOf(run(PRINT, { priority: 'poll' }))).toEqual({ kind: 'timeout' });
  server.calls[1].reply(['!re', '=name=late'], ['!done']);
  server.calls[0].reply(['!re', '=name=a'], ['!done']);
  expect(await table).toEqual([{ name: 'a' }]);
  await until(() => server.sockets[0].destroyed);
});

test('a table that waits behind a streaming one keeps its full time to start', async () => {
  const server = await apiServer(() => {});
  const { run } = clientFor(server.endpoint, { longGapMs: 50 });
  const [first, second] = [run(PRINT, { long: true }), run(PRINT, { long: true })];
  await until(() => server.calls.length === 2);
  server.calls[0].reply(['!re', '=name=a']);
  expect(await failureOf(first)).toEqual({ kind: 'timeout' });
  await new Promise(setImmediate);
  server.calls[1].reply(['!re', '=name=b'], ['!done']);
  expect(await second).toEqual([{ name: 'b' }]);
});

test('a silent link is replaced, and the write that met it is not sent again', async () => {
  const server = await apiServer((call) => call.socket !== server.sockets[0] && done(call));
  const { run } = clientFor(server.endpoint, { replyMs: 500 });
  expect(await failureOf(run(ADD))).toEqual({ kind: 'timeout' });
  expect(await run(PRINT)).toEqual([]);
  expect(server.calls.map(({ words }) => words[0])).toEqual([
    '/ip/hotspot/user/add',
    '/ip/hotspot/user/print',
  ]);
});

test('after !fatal a read logs in again, but a write is left unknown', async () => {
  const fatal = (call) => call.socket.write(encodeSentence(['!fatal', 'session terminated']));
  const answers = [done, fatal, done, fatal];
  const server = await apiServer((call) => answers.shift()(call));
  const { run } = clientFor(server.endpoint);
  await run(PRINT);
  expect(await run(PRINT)).toEqual([]);
  expect(await failureOf(run(ADD))).toEqual(CLOSED);
  expect(server.calls).toHaveLength(4);
});

test('a table cut at any byte is a failure, never a shorter list', async () => {
  const whole = Buffer.concat(
    [['!re', '=n=1'], ['!re', '=n=2'], ['!done']].map((words) => encodeSentence([...words, '.tag=2'])),
  );
  let cut = 0;
  const server = await apiServer((call) => call.socket.end(whole.subarray(0, cut)));
  for (; cut < whole.length; cut++) {
    expect([CLOSED, { kind: 'bad-reply', cause: 'cut-off' }]).toContainEqual(
      await failureOf(clientFor(server.endpoint).run(PRINT)),
    );
  }
  expect(await clientFor(server.endpoint).run(PRINT)).toHaveLength(2);
});

test('a web server on the port is named as another protocol', async () => {
  const server = await rawServer((socket) => socket.write('HTTP/1.1 400 Bad Request\r\n\r\n'), 'api');
  expect(await failureOf(clientFor(server.endpoint).run(PRINT))).toEqual({
    kind: 'not-router',
    cause: 'other-protocol',
  });
});

describe('logging in', () => {
  const challenge = '93b438ec9b80057c06dd9fe67d56aa9a';
  const refuse = (message) => (call) => call.reply(['!trap', `=message=${message}`], ['!done']);

  test("an older router's challenge is answered", async () => {
    const digest = createHash('md5')
      .update('\0')
      .update(LOGIN.password)
      .update(challenge, 'hex')
      .digest('hex');
    const logins = [];
    const onLogin = (call) =>
      call.reply(logins.push(call.words) === 1 ? ['!done', `=ret=${challenge}`] : ['!done']);
    await clientFor((await apiServer(done, { onLogin })).endpoint).run(PRINT);
    expect(logins[1]).toEqual(['/login', '=name=admin', `=response=00${digest}`]);
  });

  test.each([
    ['a second challenge', (call) => call.reply(['!done', `=ret=${challenge}`]), 'unauthorized'],
    ['a broken challenge', (call) => call.reply(['!done', '=ret=xyz']), 'bad-reply'],
    ['a wrong password', refuse('invalid user name or password (6)'), 'unauthorized'],
    ["an old router's refusal", refuse('cannot log in'), 'unauthorized'],
    ['a missing api policy', refuse('std failure: not allowed (9)'), 'forbidden'],
  ])('%s is no login, and no command follows it', async (_, onLogin, kind) => {
    const server = await apiServer(done, { onLogin });
    const { run } = clientFor(server.endpoint);
    expect(await Promise.all([failureOf(run(PRINT)), failureOf(run(PRINT))])).toMatchObject([
      { kind },
      { kind },
    ]);
    expect([server.calls.length, server.connections]).toEqual([0, 1]);
  });
});
