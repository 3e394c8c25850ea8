import { ApiClient } from '@test/support/plain-clients';
import { simulate } from '@test/support/simulators';
import { until } from '@test/support/until';
import { execFile, spawnSync } from 'node:child_process';
import { promisify } from 'node:util';
import { PROFILES, USERS } from '../core/paths';
import fixture from '../testing/routeros-samples.json';
import { challengeResponse } from './api-login';
import { encodeSentences, lengthPrefix, SentenceReader } from './api-words';

const exchangeOf = (id) => fixture.samples.find((sample) => sample.id === id).exchange;
const accounts = [{ name: 'app', password: 'sample' }];
const byTag = (sentences) => sentences.toSorted((a, b) => a.at(-1).localeCompare(b.at(-1)));

describe('samples', () => {
  test.each(fixture.apiLengthPrefixes)('a word of $length bytes starts with $hex', ({ length, hex }) => {
    expect(lengthPrefix(length).toString('hex')).toBe(hex);
  });

  const GIVEN = {
    'api-pipelined-add'(router) {
      router.add(PROFILES, { name: '1h' });
      for (const name of ['a', 'b', 'c', 'd']) router.add(USERS, { name });
      router.add(USERS, { '.id': '*11', name: 't100' });
    },
    'api-long-word': (router) => router.add(USERS, { '.id': '*2', name: 'a' }),
  };

  test.each(['api-login', 'api-login-refused', 'api-pipelined-add', 'api-empty', 'api-long-word'])(
    'replays %s',
    async (id) => {
      const simulator = await simulate({ site: 'empty', accounts });
      GIVEN[id]?.(simulator.router);
      const client = id.startsWith('api-login')
        ? new ApiClient(simulator)
        : await ApiClient.loggedIn(simulator);
      const [expected, received] = [[], []];
      for (const { from, words, hex } of exchangeOf(id)) {
        if (hex) expect(encodeSentences([words]).toString('hex')).toBe(hex);
        if (from === 'client') client.send(...words);
        else {
          expected.push(words);
          received.push(await client.next());
        }
      }
      expect(byTag(received)).toEqual(byTag(expected));
    },
  );

  test('replays api-login-challenge', async () => {
    const [first, challenge, answer, done] = exchangeOf('api-login-challenge').map(({ words }) => words);
    const responseTo = (words) =>
      `=response=${challengeResponse('sample', Buffer.from(words[1].slice(5), 'hex'))}`;
    expect(responseTo(challenge)).toBe(answer[2]);

    const client = new ApiClient(await simulate({ version: '6.42.12', accounts }));
    const [own] = await client.ask(...first);
    expect(own).toEqual(['!done', expect.stringMatching(/^=ret=[0-9a-f]{32}$/)]);
    expect(await client.ask(...answer)).toEqual([['!trap', '=message=cannot log in'], done]);
    expect(await client.ask('/login', '=name=app', responseTo(own))).toEqual([done]);
  });

  test('replays api-listen-cancel', async () => {
    const simulator = await simulate();
    simulator.router.add('/ip/address', { '.id': '*3', address: '10.9.0.1/24' });
    const client = await ApiClient.loggedIn(simulator);
    for (const { from, words } of exchangeOf('api-listen-cancel')) {
      if (from === 'router') expect(await client.next()).toEqual(words);
      else client.send(...words);
      if (!words[0].endsWith('listen')) continue;
      await client.ask('/system/identity/print');
      simulator.router.remove('/ip/address', '*3');
    }
  });
});

test('reads a sentence split at any byte', () => {
  const words = ['/a/b', `=c=${'é'.repeat(100)}\udce4`];
  const bytes = encodeSentences([words]);
  for (let cut = 0; cut <= bytes.length; cut++) {
    const reader = new SentenceReader();
    expect([...reader.read(bytes.subarray(0, cut)), ...reader.read(bytes.subarray(cut))]).toEqual([words]);
  }
});

test('an empty result has no !empty before 7.18', async () => {
  const client = await ApiClient.loggedIn(await simulate({ version: '7.17.2' }));
  expect(await client.ask('/ip/hotspot/user/print', '?name=nosuch')).toEqual([['!done']]);
});

test('a command before login ends the connection with an untagged !fatal', async () => {
  const client = new ApiClient(await simulate());
  expect(await client.ask('/log/print', '.tag=1')).toEqual([['!fatal', 'not logged in']]);
  await expect(client.next()).rejects.toThrow('closed');
});

test('an unknown command gets two traps, and a reserved length byte a closed connection', async () => {
  const client = await ApiClient.loggedIn(await simulate());
  expect((await client.ask('/nosuch/print')).map(([kind]) => kind)).toEqual(['!trap', '!trap', '!done']);
  client.socket.write(Buffer.from([0xf8]));
  await expect(client.next()).rejects.toThrow('closed');
});

test('an account without the api policy is turned away', async () => {
  const client = new ApiClient(await simulate({ accounts: [{ ...accounts[0], policies: ['read'] }] }));
  expect(await client.ask('/login', '=name=app', '=password=sample')).toEqual([
    ['!trap', '=message=std failure: not allowed (9)'],
    ['!done'],
  ]);
});

test('each login and logout is logged', async () => {
  const simulator = await simulate({ site: 'empty' });
  (await ApiClient.loggedIn(simulator)).socket.end();
  await until(() => simulator.router.rows('/log').length === 2);
  expect(simulator.router.rows('/log').map(({ message }) => message)).toEqual([
    'user admin logged in from 127.0.0.1 via api',
    'user admin logged out from 127.0.0.1 via api',
  ]);
});

const PYTHON = '/usr/bin/python3';
const hasLibrouteros = spawnSync(PYTHON, ['-c', 'import librouteros']).status === 0;
if (!hasLibrouteros) console.warn('Skipping the librouteros tests: install python3-librouteros to run them.');

const INDEPENDENT_CLIENT = `
import json, ssl, sys, librouteros
from librouteros import login
from librouteros.query import Key, Or
port, method, secure = sys.argv[1:]
# Some releases count a word's characters instead of its bytes, so UTF-8 is sent byte by byte.
options = dict(port=int(port), login_method=getattr(login, method), encoding='latin-1')
if secure:
    context = ssl.create_default_context()
    context.check_hostname = False
    context.verify_mode = ssl.CERT_NONE
    options['ssl_wrapper'] = context.wrap_socket
users = librouteros.connect('127.0.0.1', 'app', 'sample', **options).path('ip', 'hotspot', 'user')
row = users.add(name='caf\\xc3\\xa9', profile='1h', comment='x' * 20000)
users.update(**{'.id': row, 'limit-uptime': '90m'})
try:
    users.add(name='staff')
except librouteros.exceptions.TrapError as error:
    refusal = str(error)
name = Key('name')
found = list(users.select(name, Key('limit-uptime')).where(Or(name == 'caf\\xc3\\xa9', name == 'staff')))
length = len(list(users)[-1]['comment'])
users.remove(row)
print(json.dumps(dict(found=found, refusal=refusal, length=length, left=len(list(users)))))
`;

(hasLibrouteros ? test : test.skip).each([
  ['6.42', 'token', false],
  ['6.49', 'plain', false],
  ['7.9', 'plain', false],
  ['7.24', 'plain', true],
])(
  'librouteros adds, edits, finds and removes users on %s with the %s login',
  async (version, method, secure) => {
    const { ports } = await simulate({ version, accounts, tls: secure && 'ec' });
    const args = [String(secure ? ports.apiTls : ports.api), method, secure ? 'tls' : ''];
    const { stdout } = await promisify(execFile)(PYTHON, ['-c', INDEPENDENT_CLIENT, ...args]);
    expect(JSON.parse(stdout)).toEqual({
      found: [{ name: 'staff' }, { name: Buffer.from('café').toString('latin1'), 'limit-uptime': '1h30m' }],
      refusal: 'failure: already have user with this name for this server',
      length: 20000,
      left: 5,
    });
  },
);
