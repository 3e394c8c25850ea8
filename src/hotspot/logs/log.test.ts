import { log } from '@/routeros/menus/log';
import { connect, TRANSPORTS } from '@test/support/simulators';
import { filterLog } from './filter';
import { entriesAfter, markOf } from './mark';
import { redact } from './redact';
import { followLog } from './tail';

const entry = (topics, message, id = '*1') => ({ id, time: '09:54:33', topics: topics.split(','), message });

describe.each(TRANSPORTS)('following the log over %s', (protocol) => {
  test('the copy equals the log after bursts of any size, and does not outgrow it', async () => {
    const { run, router } = await connect(protocol, { quirks: { logIdComparison: 'text' } });
    let tail = await followLog(run);
    for (const burst of [0, 1, 7, 8, 15, 16, 200, 503, 504, 3, 1200, 2]) {
      for (let line = 0; line < burst; line++) router.log('dhcp,info', `line ${line} of ${burst}`);
      tail = await followLog(run, tail);
      expect(tail.entries).toEqual(await log.list(run));
    }
    expect(tail.entries).toHaveLength(1000);
  });

  test('an entry whose id jumps ahead is found at the next poll, and so are those after it', async () => {
    const { run, router } = await connect(protocol);
    let tail = await followLog(run);
    for (const message of ['first', 'second']) {
      router.machine.table('/log').nextId += 4000;
      router.log('script,error', message);
      tail = await followLog(run, tail);
      expect(tail.entries.at(-1).message).toBe(message);
    }
  });
});

test('on a minimal server, where each poll reads the whole log, a silent link gets no longer to answer', async () => {
  const { run } = await connect('rest', { bare: true });
  const tail = await followLog(run, await followLog(run));
  const patience = [];
  await followLog((command, options) => (patience.push(options?.long), run(command, options)), tail);
  expect(patience).toEqual([false]);
});

test('a log that came back from disk under other ids is not new', () => {
  const before = [entry('script,error', 'old', '*9')];
  const after = [
    entry('script,error', 'old', '*0'),
    entry('system,info', 'router rebooted'),
    entry('script,error', 'new', '*9'),
  ];
  expect(entriesAfter(after, markOf(before[0]))).toEqual(after.slice(1));
});

describe('the filter', () => {
  const entries = [
    entry('system,info,account', 'user app logged in from 10.0.0.2 via rest-api'),
    entry('system,info,account', '->: user app logged out via api'),
    entry('system,info,account', 'user app logged in from 10.0.0.9 via winbox'),
    entry('system,error,critical', 'Disk is full'),
    entry('dhcp,warning', 'an error in the text alone'),
  ];
  const shown = (filter) =>
    filterLog(entries, { topics: [], search: '', ...filter }).map((each) => entries.indexOf(each));

  test('puts the newest first', () => expect(shown({})).toEqual([4, 3, 2, 1, 0]));
  test('keeps entries with any chosen topic', () => {
    expect(shown({ topics: ['error'] })).toEqual([3]);
    expect(shown({ topics: ['error', 'warning'] })).toEqual([4, 3]);
  });
  test('searches in any letter case', () => expect(shown({ search: ' DISK ' })).toEqual([3]));
  test("hides only the app's own logins", () => expect(shown({ hideLoginsOf: 'app' })).toEqual([4, 3, 2]));
});

describe('text for a notification', () => {
  test.each([
    ['->: k7m3p2 (10.5.50.8): logged in', '(10.5.50.8): logged in'],
    [
      'k7m3p2 (10.5.50.8): login failed: user k7m3p2 has reached traffic limit',
      '(10.5.50.8): login failed: user ••• has reached traffic limit',
    ],
    [
      'hotspot user k7m3p2 added by ssh:bob (*9 = /ip hotspot user add password=x9)',
      'hotspot user ••• added by ssh:bob',
    ],
    [
      'login failure for user my secret from 10.0.0.2 via ssh',
      'login failure for user ••• from 10.0.0.2 via ssh',
    ],
    ['could not renew "B305518", nor B771204.', 'could not renew "•••", nor •••.'],
    [
      'script 2027-01-06-|-06:43:28-|-B305518-|-5000 added by bob',
      'script 2027-01-06-|-06:43:••• added by bob',
    ],
    ['queue <hotspot-B305518> and B771204_old.txt', 'queue <•••> and •••'],
    ['sent Password: two words', 'sent Password: •••'],
    ['ether1 link down\n\u001b[2J\u202e <b>$[x]', 'ether1 link down [2J  <b>$[x]'],
  ])('%j holds no code or password', async (message, text) => {
    const { run } = await connect('rest');
    expect(await redact(run, [entry('script,error', message)])).toEqual([text]);
  });

  test('is withheld when the router cannot say which words are codes', async () => {
    const { run, simulator } = await connect('rest');
    simulator.faults.linkDown();
    expect(await redact(run, [entry('script,error', 'B305518 failed')])).toEqual(['']);
  });
});
