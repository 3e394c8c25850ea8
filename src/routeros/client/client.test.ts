import { phoneNetwork } from '@test/support/phone-network';
import { clientFor, failureOf } from '@test/support/scripted-servers';
import { simulate } from '@test/support/simulators';
import { probeReachable } from '../connection-test/probe';
import { outcomeUnknown } from '../failure';
import { readAccess } from '../menus/access';
import { readCertificate } from '../tls/read-certificate';

const menu = '/ip/hotspot/user';
const RESOURCE = { menu: '/system/resource', verb: 'print' };
const add = (name, more = {}) => ({ menu, verb: 'add', args: { name, ...more } });
const named = (name) => ({ menu, verb: 'print', where: { name } });

let simulator;

describe.each([
  ['HTTP', 'http', 'rest', false, '7.24'],
  ['pinned HTTPS', 'https', 'rest', true, '7.9'],
  ['the binary API', 'api', 'api', false, '6.49'],
  ['the binary API with a challenge', 'api', 'api', false, '6.42'],
  ['the encrypted API', 'apiTls', 'api', true, '7.24'],
])('over %s', (_, portName, protocol, tls, version) => {
  async function connect(options = {}) {
    simulator = await simulate({ version, tls, ...options });
    const address = { host: simulator.host, port: simulator.ports[portName], protocol, tls };
    const endpoint = { ...address, pinnedKey: tls ? (await readCertificate(address)).keyHash : undefined };
    return { endpoint, ...clientFor(endpoint, {}, simulator.login) };
  }

  test('a user is added, read, edited and removed on one connection', async () => {
    const { run } = await connect();
    const dialledBefore = phoneNetwork.dialled.length;
    const text = { name: 'a b&c=d?%2A+é', comment: '"$[x]" <b>\\ =cmd\n\x1b 😀 مرحبا' };
    const [{ ret }] = await run(add(text.name, text));
    expect(await run({ ...named(text.name), fields: ['.id', 'comment'] })).toEqual([{ '.id': ret, ...text }]);
    expect(await run({ menu, verb: 'set', ids: [ret], args: { 'limit-uptime': '1h' } })).toEqual([]);
    expect(await run({ menu, verb: 'print', ids: [ret] })).toMatchObject([{ 'limit-uptime': '1h' }]);
    expect(await run({ menu, verb: 'remove', ids: [ret] })).toEqual([]);
    expect(await run(named(text.name))).toEqual([]);
    expect(phoneNetwork.dialled.length - dialledBefore).toBe(1);
  });

  test('lists of values and ids, counts and one-record menus', async () => {
    const { run } = await connect();
    const added = await Promise.all(['a', 'b', 'c'].map((name) => run(add(name, { comment: 'batch' }))));
    const ids = added.map(([{ ret }]) => ret);
    await run({ menu, verb: 'disable', ids: ids.slice(0, 2) });
    const where = { name: ['b', 'c', 'nobody'], disabled: 'true' };
    expect(await run({ menu, verb: 'print', where })).toMatchObject([{ name: 'b' }]);
    const count = { menu, verb: 'print', args: { 'count-only': '' }, where: { comment: 'batch' } };
    expect(await run(count)).toEqual([{ ret: '3' }]);
    await run({ menu, verb: 'remove', ids });
    expect(await run(count)).toEqual([{ ret: '0' }]);
    expect(await run(RESOURCE)).toMatchObject([{ version: expect.stringContaining(version) }]);
  });

  test("the router's refusals keep their kind and their words", async () => {
    const { run } = await connect();
    const [{ ret }] = await run(add('a'));
    const failures = await Promise.all(
      [
        add('a'),
        { menu, verb: 'set', ids: [ret], args: { profile: 'nothing' } },
        { menu, verb: 'remove', ids: ['*FFF'] },
        { menu, verb: 'remove', ids: ['*FFE', '*FFF'] },
        { menu: '/ip/nothing', verb: 'print' },
        { menu, verb: 'nothing' },
      ].map((command) => failureOf(run(command))),
    );
    expect(failures).toMatchObject([
      { kind: 'refused', detail: expect.stringContaining('already have user') },
      { kind: 'refused', detail: expect.stringContaining('does not match any value of profile') },
      { kind: 'not-found' },
      { kind: 'not-found' },
      { kind: 'unsupported' },
      { kind: 'unsupported' },
    ]);
  });

  test('a wrong password is tried once, however many reads wait', async () => {
    const { endpoint } = await connect();
    const { run } = clientFor(endpoint, {}, { username: 'admin', password: 'wrong' });
    const failures = await Promise.all(
      [RESOURCE, named('a'), named('b')].map((command) => failureOf(run(command))),
    );
    expect(failures).toEqual(Array(3).fill({ kind: 'unauthorized' }));
    expect(
      simulator.router.rows('/log').filter(({ message }) => message.includes('login failure for user admin')),
    ).toHaveLength(1);
  });

  test('a read-only account is recognised, and its writes are forbidden', async () => {
    const { run } = await connect({ policies: ['read', 'api', 'rest-api'] });
    expect(await readAccess(run, 'admin')).toEqual({ canWrite: false, canReadPasswords: false });
    const [{ '.id': id }] = await run(named('staff'));
    for (const command of [add('a'), { menu, verb: 'remove', ids: [id] }]) {
      expect(await failureOf(run(command))).toMatchObject({ kind: 'forbidden' });
    }
  });

  test('an account is taken as able when it is, or when its group cannot be read', async () => {
    const { run } = await connect();
    const able = { canWrite: true, canReadPasswords: true };
    expect([await readAccess(run, 'admin'), await readAccess(run, 'from-radius')]).toEqual([able, able]);
    simulator.faults.add({ kind: 'refused', message: 'not enough permissions (9)' });
    expect(await readAccess(run, 'admin')).toEqual(able);
  });

  test.each([{ kind: 'lost-reply' }, { kind: 'cut-reply', atByte: 9 }, { kind: 'login-page' }])(
    'after a $kind a write is unknown and is not sent again',
    async (fault) => {
      const { run } = await connect();
      await run(RESOURCE);
      simulator.faults.add({ ...fault, match: { verb: 'add' } });
      const repeats = simulator.faults.add({ kind: 'meanwhile', run() {}, match: { verb: 'add' }, nth: 2 });
      expect(outcomeUnknown(await run(add('a')).catch((error) => error))).toBe(true);
      expect(await run(named('a'))).toHaveLength(fault.kind === 'login-page' ? 0 : 1);
      expect(repeats.struck).toBe(0);
    },
  );

  test('a read rides out a spurious refusal and a dropped connection', async () => {
    const { run } = await connect();
    await run(RESOURCE);
    simulator.faults.add({ kind: 'unauthorized' });
    expect(await run(named('staff'))).toHaveLength(1);
    simulator.faults.dropConnections();
    expect(await run(named('staff'))).toHaveLength(1);
  });

  test('an oversized value is refused, and the client recovers', async () => {
    const { run } = await connect();
    simulator.faults.add({ kind: 'oversized', bytes: 20 * 2 ** 20 });
    expect(await failureOf(run(named('a')))).toEqual({ kind: 'bad-reply', cause: 'too-large' });
    expect(await run(named('staff'))).toHaveLength(1);
  });

  test('closing ends a command in flight as unknown', async () => {
    const { run, close } = await connect();
    simulator.faults.add({ kind: 'meanwhile', run: close, match: { verb: 'add' } });
    expect(outcomeUnknown(await run(add('a')).catch((error) => error))).toBe(true);
  });

  test('a probe finds the router, sends no login and leaves nothing in its log', async () => {
    const { endpoint } = await connect();
    const log = simulator.router.rows('/log');
    expect(await probeReachable(endpoint)).toBe(true);
    expect(String(Buffer.concat(simulator.traffic.received))).not.toMatch(/login|Authorization/);
    expect(simulator.router.rows('/log')).toEqual(log);
    simulator.faults.linkDown('reset');
    expect(await probeReachable(endpoint)).toBe(false);
    simulator.faults.linkDown('silent');
    expect(await probeReachable(endpoint, AbortSignal.timeout(20))).toBe(false);
  });
});
