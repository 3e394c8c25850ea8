import { ApiClient, http } from '@test/support/plain-clients';
import { simulate } from '@test/support/simulators';
import { until } from '@test/support/until';
import { once } from 'node:events';
import { Agent } from 'node:http';
import { connect } from 'node:tls';
import { certificate } from '.';
import { ACTIVE, USERS } from '../core/paths';
import { COSTS, FIELD_LINK, Lane, workMs } from './link';

const LOG = 'GET /rest/log';

describe('REST', () => {
  test('one connection and one login serve many requests', async () => {
    const simulator = await simulate();
    const agent = new Agent({ keepAlive: true });
    for (let count = 0; count < 3; count++) await http(simulator, LOG, { agent });
    expect([simulator.traffic.connections, simulator.router.journal.logins.length]).toEqual([1, 1]);
  });

  test("a user's requests wait for each other, but not for another user's", async () => {
    const accounts = ['a', 'b'].map((name) => ({ name, password: 'p' }));
    const simulator = await simulate({ accounts });
    let release;
    const held = simulator.faults.add({
      kind: 'late-reply',
      until: new Promise((resolve) => (release = resolve)),
    });
    const first = http(simulator, LOG);
    await until(() => held.struck);
    const second = http(simulator, LOG);
    await until(() => simulator.traffic.httpRequests.length === 2);
    await http(simulator, LOG, { login: { username: 'b', password: 'p' } });
    release();
    await Promise.all([first, second]);
    expect(simulator.router.journal.requests.map(({ user }) => user)).toEqual(['a', 'b', 'a']);
  });

  test.each([
    [{ accounts: [{ name: 'a', password: 'p', address: '192.168.88.0/24' }] }, LOG, {}, 401],
    [{ accounts: [{ name: 'a', password: 'p', address: '127.0.0.0/8' }] }, LOG, {}, 200],
    [{}, LOG, { login: { username: 'admin', password: 'wrong' } }, 401],
    [{ version: '7.8' }, LOG, {}, 404],
    [{ front: 'rest-off' }, LOG, {}, 403],
    [{ front: 'login-404' }, LOG, {}, 404],
    [{}, 'OPTIONS /rest/log', {}, 503],
    [{}, 'GET /rest/ip/hotspot/user/print', {}, 400],
    [{}, 'PUT /rest/ip/hotspot/user', { body: '{"name":1e3}' }, 400],
    [{}, 'PUT /rest/ip/hotspot/user', { body: { name: '1e3' } }, 201],
    [{}, 'PUT /rest/ip/hotspot/user', { body: '{}', headers: { 'Content-Type': 'text/plain' } }, 415],
    [{ bare: true }, 'GET /rest/system/clock', {}, 400],
    [{ bare: true }, 'POST /rest/ip/hotspot/user/print', { body: {} }, 400],
  ])('on %j, %s with %j gets %i', async (options, line, request, status) => {
    expect((await http(await simulate(options), line, request)).status).toBe(status);
  });

  test('a bare router ignores query strings and explains its refusals', async () => {
    const simulator = await simulate({ bare: true, quirks: { profileInUse: 'refused' } });
    expect((await http(simulator, 'GET /rest/ip/hotspot/user?name=staff')).json).toHaveLength(5);
    expect((await http(simulator, 'DELETE /rest/ip/hotspot/user/profile/*1')).json.detail).toBe(
      'failure: profile is in use',
    );
  });

  test('an address that is not allowed gets no answer at all', async () => {
    await expect(http(await simulate({ front: 'address-refused' }), LOG)).rejects.toThrow();
  });

  test('a reboot is answered, and then drops every connection', async () => {
    const simulator = await simulate({ link: { roundTripMs: 4, bitsPerSecond: 1e8 }, cost: 'slow' });
    const client = await ApiClient.loggedIn(simulator);
    expect((await http(simulator, 'POST /rest/system/reboot')).status).toBe(200);
    await expect(client.next()).rejects.toThrow('closed');
  });

  test('the login page lets a customer in', async () => {
    const simulator = await simulate();
    const page = await http(simulator, 'GET /login?username=B305518&password=B305518', {
      port: simulator.ports.hotspot,
    });
    expect(page.text).toContain('You are logged in');
    expect(simulator.router.rows(ACTIVE, { user: 'B305518' })).toMatchObject([{ 'login-by': 'http-pap' }]);
  });
});

const ADDERS = {
  async REST(simulator) {
    return async (name) => {
      const { status } = await http(simulator, 'PUT /rest/ip/hotspot/user', { body: { name } });
      if (status !== 201) throw new Error(`status ${status}`);
    };
  },
  async API(simulator) {
    const client = await ApiClient.loggedIn(simulator);
    return async (name) => {
      const [[kind]] = await client.ask('/ip/hotspot/user/add', `=name=${name}`);
      if (kind !== '!done') throw new Error(kind);
    };
  },
};

describe.each(Object.keys(ADDERS))('faults over %s', (transport) => {
  test.each([
    [{ kind: 'lost-reply' }, true],
    [{ kind: 'cut-reply', atByte: 5 }, true],
    [{ kind: 'cut-reply', atByte: 9999 }, true],
    [{ kind: 'lost-request' }, false],
    [{ kind: 'unauthorized' }, false],
    [{ kind: 'login-page' }, false],
    [{ kind: 'refused', message: 'failure: no' }, false],
    [{ kind: 'oversized', bytes: 200_000 }, false],
  ])('%j fails the second add; applied: %s', async (fault, applied) => {
    const simulator = await simulate();
    const add = await ADDERS[transport](simulator);
    simulator.faults.add({ ...fault, match: { verb: 'add' }, nth: 2 });
    await add('first');
    await expect(add('second')).rejects.toThrow();
    expect(simulator.router.find(USERS, 'second') !== undefined).toBe(applied);
    await (
      await ADDERS[transport](simulator)
    )('third');
  });

  test.each([
    [{ kind: 'silent' }, false],
    [{ kind: 'lost-reply', silently: true }, true],
  ])('%j sends nothing back; applied: %s', async (fault, applied) => {
    const simulator = await simulate();
    const add = await ADDERS[transport](simulator);
    const armed = simulator.faults.add(fault);
    const sent = simulator.traffic.bytesOut;
    const adding = expect(add('a')).rejects.toThrow();
    await until(() => armed.struck);
    simulator.faults.dropConnections();
    await adding;
    expect([simulator.traffic.bytesOut, simulator.router.find(USERS, 'a') !== undefined]).toEqual([
      sent,
      applied,
    ]);
  });

  test('a link goes down and comes back', async () => {
    const simulator = await simulate();
    const add = await ADDERS[transport](simulator);
    simulator.faults.linkDown();
    await expect(add('a')).rejects.toThrow();
    simulator.faults.linkUp();
    await (
      await ADDERS[transport](simulator)
    )('a');
  });

  test('a power cut in mid-request leaves it unanswered', async () => {
    const simulator = await simulate();
    const add = await ADDERS[transport](simulator);
    simulator.faults.add({ kind: 'meanwhile', run: () => simulator.router.powerCut() });
    await expect(add('a')).rejects.toThrow();
    expect(simulator.router.find(USERS, 'a')).toBeUndefined();
  });
});

describe('TLS', () => {
  async function handshake({ host, ports }, options = {}) {
    const socket = connect({ host, port: ports.https, rejectUnauthorized: false, ...options });
    await once(socket, 'secureConnect');
    const seen = {
      error: socket.authorizationError,
      fingerprint: socket.getPeerCertificate().fingerprint256.replaceAll(':', '').toLowerCase(),
    };
    socket.destroy();
    return seen;
  }

  test('each certificate has the flaw and the key that it is named for', async () => {
    const simulator = await simulate({ tls: true });
    const original = await certificate('self-signed');
    for (const [kind, error, sameKey] of [
      ['expired', 'CERT_HAS_EXPIRED', true],
      ['wrong-name', 'ERR_TLS_CERT_ALTNAME_INVALID', true],
      ['renewed', null, true],
      ['changed-key', null, false],
      ['ec', null, false],
    ]) {
      await simulator.setCertificate(kind);
      const { pem, fingerprint, keyFingerprint } = await certificate(kind);
      expect(await handshake(simulator, { ca: pem })).toEqual({ error, fingerprint });
      expect([fingerprint === original.fingerprint, keyFingerprint === original.keyFingerprint]).toEqual([
        false,
        sameKey,
      ]);
    }
    expect(simulator.traffic.received).toEqual([]);
  });

  test('with no certificate the handshake ends in an alert', async () => {
    await expect(handshake(await simulate({ tls: 'none' }))).rejects.toThrow(/handshake failure/);
  });

  test('TLS to a plain port and plain text to a TLS port both fail at once', async () => {
    const simulator = await simulate({ tls: 'ec' });
    const { ports } = simulator;
    await expect(handshake(simulator, { port: ports.http })).rejects.toThrow(
      /wrong version number|packet length too long/,
    );
    await expect(handshake(simulator, { port: ports.api })).rejects.toThrow();
    await expect(http(simulator, LOG, { port: ports.apiTls })).rejects.toThrow();
  });
});

describe('speed model', () => {
  test('bytes queue behind each other on a link', () => {
    const clock = jest.spyOn(performance, 'now').mockReturnValue(1000);
    const lane = new Lane();
    expect([lane.arrival(FIELD_LINK, 50_000), lane.arrival(FIELD_LINK, 50_000)]).toEqual([1150, 1250]);
    clock.mockRestore();
  });

  test('scripted writes cost as much as plain ones, and printing costs by the field', async () => {
    const { router } = await simulate();
    router.execute({
      menu: '',
      verb: 'execute',
      args: { script: '/ip hotspot user add name="a"; /ip hotspot user add name="b"' },
    });
    expect(workMs(router.journal, COSTS.slow)).toBe(60);
    router.journal.clear();
    router.execute({ menu: USERS, verb: 'print', proplist: ['.id', 'name'] });
    expect(workMs(router.journal, COSTS.slow)).toBeCloseTo(1.4);
  });
});
