import fc from 'fast-check';
import { createRouter } from '.';
import { ACTIVE, BINDINGS, HOSTS, LOG, PROFILES, SCHEDULER, SCRIPTS, USERS } from './paths';
import { fromBytes, toBytes } from './text';

const now = '2027-01-31 23:00:00';
const messages = (router) => router.rows(LOG).map(({ message }) => message);
const names = (router, ...query) =>
  router.execute({ menu: USERS, verb: 'print', query }).rows.map(({ name }) => name);

test('any bytes survive being stored as text', () => {
  fc.assert(
    fc.property(fc.uint8Array(), (bytes) => void expect([...toBytes(fromBytes(bytes))]).toEqual([...bytes])),
    { seed: 1 },
  );
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary' }),
      (text) => void expect(fromBytes(Buffer.from(text))).toBe(text),
    ),
    { seed: 1 },
  );
});

describe('commands', () => {
  test.each([
    [
      ['profile=1h', 'uptime=0s'],
      ['B482913', 'B305518'],
    ],
    [
      ['name=staff', '.id=*1', '#|'],
      ['B482913', 'staff'],
    ],
    [
      ['.id=*3', '.id=*FF', '.id=*1', '#||'],
      ['B482913', 'B305518'],
    ],
    [['profile=1h', '#!', 'password', '#&'], ['staff']],
    [['-profile'], ['default-trial']],
    [['>bytes-in=9'], ['B771204']],
    [['>uptime=59m'], ['B771204']],
    [['name=STAFF'], []],
    [['email='], []],
    [['disabled=no', 'name=staff'], ['staff']],
  ])('the query %j finds %j', (query, expected) => {
    expect(names(createRouter(), ...query)).toEqual(expected);
  });

  test('a long OR of names reads only the rows that it names', () => {
    const router = createRouter({ site: 'empty' });
    for (let index = 0; index < 3000; index++) router.add(USERS, { name: `u${index}` });
    const wanted = Array.from({ length: 1000 }, (_, index) => `u${index * 3}`);
    const scan = jest.spyOn(router.machine.table(USERS), 'all');
    expect(names(router, ...wanted.map((name) => `name=${name}`), `#${'|'.repeat(999)}`)).toEqual(wanted);
    expect(scan).not.toHaveBeenCalled();
  });

  test('set changes the rows before an unknown id, and a rename frees the old name', () => {
    const router = createRouter();
    const set = (args) => router.execute({ menu: USERS, verb: 'set', args });
    expect(() => set({ '.id': '*1,*FF,*2', comment: 'x' })).toThrow('no such item');
    expect(names(router, 'comment=x')).toEqual(['B482913']);
    set({ '.id': 'staff', name: 'desk' });
    expect(names(router, 'name=staff', 'name=desk', '#|')).toEqual(['desk']);
  });

  test('profiles are found by the start of their name, and users follow a rename', () => {
    const router = createRouter();
    const add = (name) => router.execute({ menu: USERS, verb: 'add', args: { name, profile: '1' } });
    expect(router.find(USERS, add('a').ret).profile).toBe('1h');
    router.add(PROFILES, { name: '1d' });
    expect(() => add('b')).toThrow('ambiguous value of profile');
    router.set(PROFILES, '1h', { name: 'hour' });
    expect(router.find(USERS, 'a').profile).toBe('hour');
  });

  test('an entry with more policies than the account can be removed but not edited', () => {
    const router = createRouter({ policies: ['read', 'write'] });
    router.add(SCHEDULER, { name: 'foreign' });
    const run = (verb) => router.execute({ menu: SCHEDULER, verb, args: { '.id': 'foreign' } }, 'admin');
    expect(() => run('disable')).toThrow('does not allow to edit');
    run('remove');
    expect(router.journal.writes).toMatchObject([
      { menu: SCHEDULER, verb: 'remove', name: 'foreign', user: 'admin' },
    ]);
  });

  test('a stored script runs and is waited for, on RouterOS 6 too', () => {
    const router = createRouter({ version: '6.49', now });
    router.add(SCRIPTS, { name: 'job', source: '/ip hotspot user add name="made"' });
    router.execute({ menu: SCRIPTS, verb: 'run', args: { number: 'job' } });
    expect(names(router, 'name=made')).toEqual(['made']);
    expect(router.find(SCRIPTS, 'job')).toMatchObject({
      'run-count': '1',
      'last-started': 'jan/31/2027 23:00:00',
    });
  });

  test('the log keeps its last 1,000 lines', () => {
    const router = createRouter({ site: 'empty' });
    for (let line = 0; line < 1005; line++) router.log('system,info', String(line));
    expect(messages(router)).toEqual(Array.from({ length: 1000 }, (_, index) => String(index + 5)));
  });
});

describe('customers', () => {
  test.each([
    [{ name: 'nobody' }, 'invalid username or password'],
    [{ name: 'staff', password: 'wrong' }, 'invalid username or password'],
    [{ name: 'B771204' }, 'your uptime limit is reached'],
    [{ name: 'B482913' }, 'no more sessions are allowed for user'],
    [{ name: 'tied' }, 'user tied is not allowed to log in from this MAC address'],
    [{ name: 'off' }, 'invalid username or password'],
  ])('%j is refused, and the log says why', (attempt, reason) => {
    const router = createRouter();
    router.add(USERS, { name: 'tied', 'mac-address': '02:00:5e:00:00:01' });
    router.add(USERS, { name: 'off', disabled: 'yes' });
    expect(router.customers.login(attempt)).toEqual({ ok: false, reason });
    expect(messages(router).at(-1)).toContain(`login failed: ${reason}`);
  });

  test('time is counted across sessions, until it runs out', () => {
    const router = createRouter();
    router.customers.login('B305518');
    router.customers.use('B305518', { time: '40m', download: 5 });
    router.customers.logout('B305518');
    router.customers.login('B305518');
    expect(router.rows(ACTIVE, { user: 'B305518' })[0]['session-time-left']).toBe('20m');
    router.clock.advance('1d');
    expect(router.find(USERS, 'B305518')).toMatchObject({ uptime: '1h', 'bytes-out': '5' });
    expect(router.rows(ACTIVE)).toEqual([]);
  });

  test('a data limit ends the session and refuses the next', () => {
    const router = createRouter();
    router.add(USERS, { name: 'a', 'limit-bytes-total': '1000' });
    router.customers.login('a');
    router.customers.use('a', { upload: 100, download: 5000 });
    expect(messages(router).at(-1)).toContain('logged out: traffic limit reached');
    expect(router.find(USERS, 'a')).toMatchObject({ 'bytes-in': '100', 'bytes-out': '900' });
    expect(router.customers.login('a')).toEqual({ ok: false, reason: 'user a has reached traffic limit' });
  });

  test('a QR link logs in, and the cookie does so again until it expires', () => {
    const router = createRouter();
    router.add(USERS, { name: 'a b', password: 'p&q' });
    expect(router.customers.loginByUrl('http://other.example/login?username=a%20b&password=p%26q').ok).toBe(
      false,
    );
    const { id, mac } = router.customers.loginByUrl(
      'http://wifi.example/login?username=a%20b&password=p%26q',
    );
    router.remove(ACTIVE, id);
    expect(router.customers.returnByCookie(mac).ok).toBe(true);
    router.customers.logout('a b', 'keepalive timeout');
    router.clock.advance('3d');
    expect(router.customers.returnByCookie(mac)).toEqual({ ok: false, reason: 'no cookie' });
  });

  test('bindings bypass and block a device', () => {
    const router = createRouter();
    const { '.id': id, 'mac-address': mac } = router.customers.connect();
    router.execute({ menu: HOSTS, verb: 'make-binding', args: { '.id': id, type: 'bypassed' } });
    expect(router.find(HOSTS, id).bypassed).toBe('true');
    router.set(BINDINGS, mac, { type: 'blocked' });
    expect(router.customers.login({ name: 'staff', mac })).toEqual({
      ok: false,
      reason: 'device is blocked',
    });
  });

  test('a broken on-login script is logged, and the customer still gets in', () => {
    const router = createRouter();
    router.set(PROFILES, '1h', { 'on-login': ':delay 5s; {{' });
    expect(router.customers.login('B305518').ok).toBe(true);
    expect(router.rows(LOG, { topics: 'script,error' })).toHaveLength(1);
  });
});

describe('time and power', () => {
  const ticking = () => {
    const router = createRouter({ site: 'empty', now });
    router.add(SCHEDULER, {
      name: 'tick',
      interval: '1m',
      'on-event': ':log info [:tostr [/system clock get time]]',
    });
    return router;
  };

  test('a scheduler entry runs at each interval', () => {
    const router = ticking();
    router.clock.advance('2m30s');
    router.clock.advance('30s');
    expect(messages(router)).toEqual(['23:01:00', '23:02:00', '23:03:00']);
  });

  test('a long jump keeps the first and last runs, or all when asked', () => {
    const [thinned, whole] = [ticking(), ticking()];
    thinned.clock.advance('5h30s');
    whole.clock.advance('5h30s', { everyRun: true });
    expect([messages(thinned)[0], messages(thinned).at(-1)]).toEqual(['23:01:00', '04:00:00']);
    expect(messages(thinned).length).toBeLessThan(35);
    expect(messages(whole)).toHaveLength(300);
  });

  test('a stale clock jumps forward when the time service answers', () => {
    const router = createRouter({ now });
    const state = () => [
      router.clock.now(),
      router.rows('/system/ntp/client')[0].status,
      router.rows('/ip/cloud')[0]['public-address'],
    ];
    router.powerCut({ offFor: '1h', clock: { behind: '2d' }, syncAfter: '5m' });
    expect(state()).toEqual(['2027-01-30 00:00:00', 'waiting', undefined]);
    router.clock.advance('6m');
    expect(state()).toEqual(['2027-02-01 00:06:00', 'synchronized', '203.0.113.10']);
    expect(router.rows('/system/resource')[0].uptime).toBe('6m');
    router.reboot({ clock: '1970' });
    expect(router.clock.now()).toBe('1970-01-02 00:00:00');
  });

  test('a power cut ends a script between two statements', () => {
    const router = createRouter({ site: 'empty' });
    router.cutPowerAtStatement(2);
    router.runScript('/ip hotspot user add name="a"; /ip hotspot user add name="b"');
    expect(names(router, 'profile')).toEqual(['a']);
    expect(messages(router)).toEqual(['router was rebooted without proper shutdown']);
  });

  test('users added on a full disk are gone after a reboot, and a wipe takes the rest', () => {
    const router = createRouter();
    router.fillDisk();
    router.execute({ menu: USERS, verb: 'add', args: { name: 'a' } });
    expect(router.rows(USERS)).toHaveLength(6);
    router.reboot();
    expect(router.rows(USERS)).toHaveLength(5);
    router.wipe();
    expect(names(router)).toEqual(['default-trial']);
  });
});
