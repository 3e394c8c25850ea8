import { PROFILES, SCHEDULER, SERVERS, USERS } from '@simulator/core/paths';
import { kioskBatch, CODE, counter, NEW_PHONE, OLD_PHONE } from '@test/support/complaints';
import { evidenceOn } from '@test/support/evidence';
import { addVoucher } from '@test/support/plans';
import { connect, TRANSPORTS } from '@test/support/simulators';
import { readClock } from '@/routeros/menus/clock';
import { readWallTime } from '@/routeros/values/wall-time';
import { departureOf } from '../voucher/departed';
import { batchMadeIn } from '../voucher/membership';
import { allowOnEveryServer } from './fixes';
import { lookUp, readUser, statusOf } from './lookup';
import { cautionsOf, firstLoginOf } from './story';
import { readTypedCode } from './typed-code';
import { verdictOf } from './verdict';

describe.each(TRANSPORTS)('over %s', (protocol) => {
  async function story({ run, find }) {
    const [reading] = (await find()).readings;
    const evidence = await evidenceOn(run);
    return {
      status: statusOf(reading, evidence),
      origin: batchMadeIn(reading.user.comment, evidence.sales.salesOf(CODE)),
      firstLogin: firstLoginOf(reading, evidence),
      cautions: cautionsOf(reading, evidence, false),
    };
  }

  test.each([
    ['fine', true, () => undefined],
    ['disabled', false, ({ router }) => router.set(USERS, CODE, { disabled: 'true' })],
    ['expired', false, ({ router, login }) => (login(), router.clock.advance('62m'))],
    [
      'overdue',
      true,
      ({ router, login }) => (login(), router.remove(SCHEDULER, 'monitor'), router.clock.advance('2h')),
    ],
    [
      'out-of-time',
      false,
      ({ router, login }) => (
        router.set(USERS, CODE, { 'limit-uptime': '5m' }),
        login(),
        router.clock.advance('6m')
      ),
    ],
    [
      'out-of-data',
      false,
      ({ router, login }) => (
        router.set(USERS, CODE, { 'limit-bytes-total': '1000' }),
        login(),
        router.customers.use(CODE, { download: 2000 })
      ),
    ],
    ['tied', false, ({ router }) => router.set(USERS, CODE, { 'mac-address': OLD_PHONE })],
    ['in-use-elsewhere', false, ({ login }) => (login(), login('02:00:5E:00:00:02'))],
  ])('%s agrees with what the router does at the next login', async (verdict, admitted, arrange) => {
    const site = await counter(protocol, { terms: { validity: 3600 } });
    arrange(site);
    expect(await site.verdict()).toBe(verdict);
    expect(site.login(NEW_PHONE).ok).toBe(admitted);
  });

  test.each([
    ['wrong-password', `${CODE} (10.5.50.9): login failed: invalid password`],
    ['wrong-password', `->: ${CODE} (10.5.50.9): login failed: invalid username or password`],
    ['mistyped', 'K7M3PZ (10.5.50.9): login failed: invalid username or password'],
    [
      'refused',
      `${CODE} (10.5.50.9): login failed: cannot assign ip address - no more free addresses from pool`,
    ],
    ['fine', `${CODE} (10.5.50.9): login failed: your uptime limit is reached`],
  ])('it is %s when the last line is “%s”, until a login works', async (cause, line) => {
    const { router, verdict, login } = await counter(protocol);
    router.log('hotspot,info,debug', line);
    expect(await verdict()).toBe(cause);
    login();
    expect(await verdict()).toBe('fine');
  });

  test('a refusal from before the user was changed is no cause', async () => {
    const { router, verdict } = await counter(protocol);
    router.customers.login({ name: CODE, password: 'wrong' });
    expect(await verdict()).toBe('wrong-password');
    router.log('system,info', `hotspot user ${CODE} changed by admin`);
    expect(await verdict()).toBe('fine');
  });

  test('a code for another hotspot is named as that, and can be allowed on all', async () => {
    const { router, run, verdict, login, shown } = await counter(protocol);
    router.set(USERS, CODE, { server: 'hotspot1' });
    expect(await verdict()).toBe('fine');
    router.add(SERVERS, { name: 'hotspot2', interface: 'ether2', profile: 'hsprof1', disabled: 'false' });
    router.set(USERS, CODE, { server: 'hotspot2' });
    expect(await verdict()).toBe('one-server');
    expect([login().ok, await verdict(), await verdict(OLD_PHONE)]).toEqual([
      false,
      'other-server',
      'other-server',
    ]);
    await allowOnEveryServer(run, await shown());
    expect([login().ok, await verdict()]).toEqual([true, 'fine']);
  });

  test('a deleted profile is missing', async () => {
    const { router, verdict } = await counter(protocol);
    router.remove(PROFILES, 'Day');
    expect(await verdict()).toBe('profile-missing');
  });

  test('a voided card is told from a disabled one, on the router or off it', async () => {
    const { router, run, find } = await counter(protocol);
    const made = [kioskBatch([{ name: CODE, voidedAt: 1 }])];
    router.set(USERS, CODE, { disabled: 'true' });
    expect(verdictOf((await find()).readings[0], await evidenceOn(run, made))).toBe('voided');
    expect(departureOf(CODE, await evidenceOn(run, made), 0)).toBe('voided');
  });

  test('a code that is gone is explained by its sale or its batch', async () => {
    const { router, run, find, login } = await counter(protocol, {
      terms: { validity: 3600, onExpiry: 'remove' },
    });
    login();
    const records = await evidenceOn(run);
    expect(departureOf(CODE, records, await readClock(run))).toBe('removed-early');
    router.clock.advance('62m');
    expect((await find()).readings).toEqual([]);
    expect(login().ok).toBe(false);
    expect(departureOf(CODE, records, await readClock(run))).toBe('removed-after-expiry');

    const batch = kioskBatch([{ name: 'made' }, { name: 'refused', state: 'failed' }]);
    const withBatch = await evidenceOn(run, [batch]);
    const verdicts = ['made', 'refused', 'other'].map((name) => departureOf(name, withBatch, 0));
    expect(verdicts).toEqual(['removed', 'never-existed', 'never-existed']);
  });

  test('a code is found by one filtered request, and its own spelling goes first', async () => {
    const { router, run, find } = await counter(protocol);
    await find('nobody');
    router.journal.clear();
    let asked;
    await lookUp(
      run,
      readTypedCode('K7M-3P2'),
      (found) => (asked = [found.length, router.journal.requests.length, router.journal.rowsPrinted]),
    );
    expect(asked).toEqual([1, 1, 1]);
    addVoucher(router, 'K7M3P2');
    expect((await find('K7M3P2')).readings.map(({ user }) => user.name)).toEqual(['K7M3P2']);
  });

  test('a device leads to its code, and is not "another device" to itself', async () => {
    const { router, find, verdict, login } = await counter(protocol, { terms: { lockToDevice: true } });
    const { address } = login();
    expect([await verdict(address), await verdict('02-00-5e-00-00-01')]).toEqual(['fine', 'fine']);
    router.customers.logout(CODE);
    expect(await verdict(OLD_PHONE)).toBe('fine');
    expect(login(NEW_PHONE).ok).toBe(false);
    expect(await verdict(NEW_PHONE)).toBe('tied');

    router.add('/ip/hotspot/ip-binding', { 'mac-address': '02:00:5E:00:00:07', type: 'blocked' });
    expect(await find('02005e000007')).toMatchObject({ readings: [], device: { blocked: true } });
    expect(await find('10.9.9.9')).toMatchObject({
      readings: [],
      device: { macAddress: '', blocked: false },
    });
  });

  test('two users of one name each keep their own sessions', async () => {
    const { router, run, find, login } = await counter(protocol);
    router.add('/ip/hotspot', { name: 'annex', interface: 'ether2' });
    const other = addVoucher(router, CODE, { server: 'annex' });
    login();
    const { readings } = await find();
    expect(readings.map(({ user, sessions }) => [user.id === other, sessions.length])).toEqual([
      [false, 1],
      [true, 0],
    ]);
    expect((await readUser(run, { id: other })).user.server).toBe('annex');
    expect(await readUser(run, { id: other, name: 'someone else' })).toBeUndefined();
  });

  test('the story has the batch, the first login and the live session, and doubts counters after a restart', async () => {
    const site = await counter(protocol);
    site.router.set(USERS, CODE, { 'limit-uptime': '3h' });
    site.login();
    site.router.clock.advance('2h');
    expect(await story(site)).toMatchObject({
      status: { timeLeft: 3600, stage: 'in-use' },
      origin: { batchId: 'b1' },
      firstLogin: { at: readWallTime('2027-01-07', '14:05:09'), estimated: false },
      cautions: [],
    });
    site.router.powerCut();
    expect((await story(site)).cautions).toEqual(['counters-lost']);
  });

  test('a stamp that is lost or damaged is flagged', async () => {
    const site = await counter(protocol);
    site.login();
    site.router.powerCut();
    site.router.set(USERS, CODE, { comment: 'vc:b1' });
    expect((await story(site)).cautions).toContain('never-stamped');
    site.router.set(USERS, CODE, { comment: 'jan/02/mar/  14:05:0' });
    expect((await story(site)).cautions).toContain('damaged-stamp');
  });
});

test('a router with only the basic menus still gives a verdict, for a code or a device', async () => {
  const { router, run } = await connect('rest', { site: 'empty', bare: true });
  router.add(USERS, { name: CODE, profile: 'default', 'mac-address': OLD_PHONE });
  router.add(USERS, { name: 'other', profile: 'default' });
  for (const text of [CODE, OLD_PHONE]) {
    const { readings } = await lookUp(run, readTypedCode(text));
    expect(readings).toHaveLength(1);
    expect(verdictOf(readings[0], await evidenceOn(run))).toBe('tied');
  }
});
