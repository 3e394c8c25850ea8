import { inspect } from 'node:util';
import { clientFor, failureOf, LOGIN, restServer } from '@test/support/scripted-servers';

const menu = '/ip/hotspot/user';
const PRINT = { menu, verb: 'print' };
const NOT_FOUND = [404, { error: 404, message: 'Not Found' }];
const GENERIC = 'missing or invalid resource identifier';
const refused = (detail, status = 400) => [status, { error: status, message: 'Bad Request', detail }];

describe('requests', () => {
  test.each([
    [PRINT, 'GET /rest/ip/hotspot/user', undefined],
    [
      { ...PRINT, where: { name: 'a b&c=*\r\n' }, fields: ['.id'] },
      'GET /rest/ip/hotspot/user?name=a%20b%26c%3D*%0D%0A&.proplist=.id,name',
      undefined,
    ],
    [
      { ...PRINT, where: { comment: 'x' }, fields: ['name'], routerFilters: true },
      'GET /rest/ip/hotspot/user?comment=x&.proplist=name',
      undefined,
    ],
    [
      { ...PRINT, ids: ['*1', '*2'] },
      'POST /rest/ip/hotspot/user/print',
      { '.query': ['.id=*1', '.id=*2', '#|'] },
    ],
    [
      { ...PRINT, narrow: ['uptime=0s', '#!'] },
      'POST /rest/ip/hotspot/user/print',
      { '.query': ['uptime=0s', '#!'] },
    ],
    [{ ...PRINT, args: { 'count-only': '' } }, 'POST /rest/ip/hotspot/user/print', { 'count-only': '' }],
    [{ menu, verb: 'add', args: { name: '007é' } }, 'PUT /rest/ip/hotspot/user', { name: '007é' }],
    [
      { menu, verb: 'set', ids: ['*A'], args: { comment: '' } },
      'PATCH /rest/ip/hotspot/user/*A',
      { comment: '' },
    ],
    [{ menu, verb: 'remove', ids: ['*A'] }, 'DELETE /rest/ip/hotspot/user/*A', undefined],
    [{ menu, verb: 'remove', ids: ['*A', '*B'] }, 'POST /rest/ip/hotspot/user/remove', { '.id': '*A,*B' }],
    [{ menu: '', verb: 'execute', args: { script: ':put 1' } }, 'POST /rest/execute', { script: ':put 1' }],
  ])('%j', async (command, line, body) => {
    const server = await restServer(() => [200, []]);
    await clientFor(server.endpoint).run(command);
    expect(server.requests).toEqual([
      { line, body, authorization: `Basic ${Buffer.from(`admin:${LOGIN.password}`).toString('base64')}` },
    ]);
  });

  test('an empty list of ids or values sends nothing', async () => {
    const server = await restServer(() => [200, [{ name: 'a' }]]);
    const { run } = clientFor(server.endpoint);
    expect([
      await run({ menu, verb: 'remove', ids: [] }),
      await run({ ...PRINT, where: { name: [] } }),
    ]).toEqual([[], []]);
    expect(server.connections).toBe(0);
  });
});

describe('failures', () => {
  const withDetail = (kind, detail, status?) => [refused(detail, status), { kind, detail }];

  test.each([
    [[401, { error: 401, message: 'Unauthorized' }], { kind: 'unauthorized' }],
    withDetail('forbidden', 'std failure: not allowed (9)', 500),
    withDetail('forbidden', 'not enough permissions (9)', 500),
    withDetail('unsupported', 'no such command or directory (x)'),
    withDetail('unsupported', 'no such command prefix'),
    withDetail('unsupported', 'unknown parameter as-string'),
    withDetail('refused', 'failure: already have user with this name for this server'),
    withDetail('refused', 'failure: not allowed by device-mode'),
    withDetail('refused', 'invalid value for argument limit-uptime'),
    withDetail('refused', 'Failed to parse json'),
    [refused('Session closed'), { kind: 'timeout' }],
    [refused('no such item (4)'), { kind: 'not-found' }],
    [
      [415, { error: 415, message: 'Unsupported Media Type' }],
      { kind: 'refused', detail: 'Unsupported Media Type' },
    ],
    [[403, '<html>Forbidden</html>'], { kind: 'not-router', cause: 'rest-disabled' }],
    [[404, '<html>Not Found</html>'], { kind: 'not-router', cause: 'no-rest' }],
    [[200, '\n<!doctype html><form>'], { kind: 'not-router', cause: 'login-page' }],
    [[500, ''], { kind: 'offline', cause: 'closed' }],
    [[502, '<html>Bad Gateway</html>'], { kind: 'offline', cause: 'closed' }],
    [[200, '"starting"'], { kind: 'bad-reply', cause: 'malformed' }],
    [[200, ''], { kind: 'bad-reply', cause: 'malformed' }],
  ])('%j', async (answer, failure) => {
    const server = await restServer(() => answer);
    const error = await clientFor(server.endpoint)
      .run(PRINT)
      .catch((thrown) => thrown);
    expect(error.failure).toEqual(failure);
    const printed = inspect(error, { depth: null, showHidden: true });
    expect(printed).not.toContain(LOGIN.password);
    expect(printed).not.toContain(server.requests[0].authorization.slice('Basic '.length));
  });

  test.each([301, 302, 307])('a %d redirect is not followed', async (status) => {
    const elsewhere = await restServer(() => [200, {}]);
    const server = await restServer(() => [
      status,
      '',
      { Location: `http://127.0.0.1:${elsewhere.endpoint.port}/login` },
    ]);
    const outcome = clientFor(server.endpoint).run({ menu, verb: 'add', args: { password: 'k7m3p2' } });
    expect(await failureOf(outcome)).toEqual({ kind: 'not-router', cause: 'login-page' });
    expect(elsewhere.connections).toBe(0);
  });

  test.each(['set', 'remove'])('the generic refusal of %s is replaced by the real reason', async (verb) => {
    const server = await restServer((line) =>
      line.startsWith('POST') ? refused('not enough permissions (9)', 500) : refused(GENERIC),
    );
    expect(await failureOf(clientFor(server.endpoint).run({ menu, verb, ids: ['*1'] }))).toMatchObject({
      kind: 'forbidden',
    });
    expect(server.requests[1]).toMatchObject({ line: `POST /rest${menu}/${verb}`, body: { '.id': '*1' } });
  });

  test("a router's 404 on one row or many means that a row is gone", async () => {
    const server = await restServer((line) => (line.endsWith('/print') ? [200, { ret: '3' }] : NOT_FOUND));
    const { run } = clientFor(server.endpoint);
    for (const ids of [['*1'], ['*1', '*2']]) {
      expect(await failureOf(run({ menu, verb: 'remove', ids }))).toEqual({ kind: 'not-found' });
    }
  });
});

describe.each([
  [NOT_FOUND],
  [[404, '<pre>Cannot POST</pre>']],
  [[405, '']],
  [[501, '<html>']],
  [[500, '']],
  [[500, { error: 500 }]],
])('a minimal server that ignores queries and otherwise answers %j', (unknown) => {
  const users = [{ name: 'a', disabled: 'true' }, { name: 'b' }, { name: 'c', disabled: 'false' }];
  async function connect() {
    const server = await restServer((line) => {
      if (line.startsWith('GET /rest/system/resource')) return [200, { version: '7.15' }];
      if (line.startsWith('PATCH')) return refused(GENERIC);
      return line.startsWith(`GET /rest${menu}`) ? [200, users] : unknown;
    });
    return clientFor(server.endpoint).run;
  }

  test('rows are filtered here, also while they stream', async () => {
    const run = await connect();
    const streamed = [];
    expect(
      await run({ ...PRINT, where: { name: 'b' } }, { onRows: (rows) => streamed.push(...rows) }),
    ).toEqual([users[1]]);
    expect(streamed).toEqual([users[1]]);
    expect(await run({ ...PRINT, where: { name: ['a', 'c'] } })).toEqual([users[0], users[2]]);
    expect(await run({ ...PRINT, narrow: ['comment'] })).toEqual(users);
    expect(await run({ ...PRINT, where: { disabled: 'no' } })).toEqual([users[1], users[2]]);
  });

  test('what it lacks is unsupported, and a delete of many never passes for done', async () => {
    const run = await connect();
    for (const command of [
      { menu: '/system/clock', verb: 'print' },
      { ...PRINT, args: { 'count-only': '' } },
      { menu, verb: 'remove', ids: ['*1', '*2'] },
      { menu, verb: 'disable', ids: ['*1'] },
      { menu: '', verb: 'execute', args: { script: '' } },
    ]) {
      expect(await failureOf(run(command))).toMatchObject({ kind: 'unsupported' });
    }
  });

  test('its own refusal of an edit is kept', async () => {
    const run = await connect();
    expect(await failureOf(run({ menu, verb: 'set', ids: ['*1'] }))).toEqual({
      kind: 'refused',
      detail: GENERIC,
    });
  });
});

describe.each([[NOT_FOUND], [[404, '']], [[500, '']], [refused('unknown path')]])(
  'a minimal server that answers every query string with %j',
  (unknown) => {
    const users = [{ name: 'a' }, { name: 'b' }];
    const pages = { 'GET /rest/system/resource': { version: '7.15' }, [`GET /rest${menu}`]: users };
    const start = () => restServer((line) => (pages[line] ? [200, pages[line]] : unknown));

    test('is asked without one from then on, and its rows are filtered here', async () => {
      const server = await start();
      const { run } = clientFor(server.endpoint);
      expect(await run({ ...PRINT, where: { name: 'b' } })).toEqual([users[1]]);
      server.requests.length = 0;
      expect(await run({ ...PRINT, fields: ['name'] })).toEqual(users);
      expect(server.requests).toMatchObject([{ line: `GET /rest${menu}` }]);
    });

    test('gives no rows for a filter that only the router can apply', async () => {
      const { run } = clientFor((await start()).endpoint);
      await run({ ...PRINT, fields: ['name'] });
      await expect(run({ ...PRINT, where: { comment: 'x' }, routerFilters: true })).rejects.toThrow();
    });
  },
);

describe('a bare 500 stays a broken link, so that the caller looks before it writes again', () => {
  const BROKEN = { kind: 'offline', cause: 'closed' };
  const CLOCK = { menu: '/system/clock', verb: 'print' };
  const isVersion = (line) => line.startsWith('GET /rest/system/resource');

  test('on a basic path, even where unknown paths get the same', async () => {
    const server = await restServer((line) => (isVersion(line) ? [200, { version: '7.15' }] : [500, '']));
    const { run } = clientFor(server.endpoint);
    expect(await failureOf(run(CLOCK))).toMatchObject({ kind: 'unsupported' });
    for (const command of [PRINT, { menu, verb: 'add' }, { menu, verb: 'remove', ids: ['*1'] }]) {
      expect(await failureOf(run(command))).toEqual(BROKEN);
    }
  });

  test('on a router that has its own words for an unknown path', async () => {
    const server = await restServer((line) => {
      if (line.includes('clock')) return [500, ''];
      return isVersion(line) ? [200, { version: '7.15' }] : refused('no such command');
    });
    expect(await failureOf(clientFor(server.endpoint).run(CLOCK))).toEqual(BROKEN);
  });

  test.each([
    ['goes on', () => false],
    ['begins again', (nth) => nth === 2],
    ['ends', (nth) => nth > 2],
  ])('in an outage that %s', async (_, answers) => {
    let asked = 0;
    const server = await restServer(() => (answers(++asked) ? [200, { version: '7.15' }] : [500, '']));
    expect(await failureOf(clientFor(server.endpoint).run(CLOCK))).toEqual(BROKEN);
  });
});

describe('a POST that is answered with 400', () => {
  const DISABLE = { menu, verb: 'disable', ids: ['*1'] };

  test('is unsupported on a minimal server that says so to every one', async () => {
    const server = await restServer((line) =>
      line.startsWith('GET') ? [200, [{ name: 'a' }, { name: 'b' }]] : refused('unknown path'),
    );
    const { run } = clientFor(server.endpoint);
    expect(await run({ ...PRINT, where: { name: ['b', 'c'] } })).toEqual([{ name: 'b' }]);
    expect(await failureOf(run(DISABLE))).toMatchObject({ kind: 'unsupported' });
  });

  test('is a refusal, in its own words, on a router that takes others', async () => {
    const server = await restServer((line) => (line.endsWith('/print') ? [200, {}] : refused('failure: no')));
    expect(await failureOf(clientFor(server.endpoint).run(DISABLE))).toEqual({
      kind: 'refused',
      detail: 'failure: no',
    });
  });
});
