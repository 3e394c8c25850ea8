import { phoneNetwork } from '@test/support/phone-network';
import { simulate } from '@test/support/simulators';
import { createClient } from '../client';
import { probeReachable } from '../connection-test/probe';
import { resource } from '../menus/resource';
import { readCertificate } from '../tls/read-certificate';

const away = { host: 'vpn.test', port: 2000 };

afterEach(() => phoneNetwork.reset());

describe.each([
  ['rest', 'https', 'http'],
  ['api', 'apiTls', 'api'],
])('over %s', (protocol, encrypted, clear) => {
  /** Each address leads to the `router`, to a `stranger`, to a router that is `silent`, or nowhere. */
  async function arrange(atUsual, atAway) {
    const router = await simulate({ tls: true });
    const stranger = await simulate({ tls: 'changed-key' });
    const silent = await simulate({ tls: true });
    silent.faults.linkDown('silent');
    const portOf = (name) => ({ router, stranger, silent })[name]?.ports[encrypted];
    const pinnedKey = (await readCertificate({ host: router.host, port: portOf('router') })).keyHash;
    phoneNetwork.reset();
    phoneNetwork.hosts.set('shop.test', { 1000: portOf(atUsual) }).set(away.host, { 2000: portOf(atAway) });
    const endpoint = { host: 'shop.test', port: 1000, protocol, tls: true, pinnedKey, away };
    function read(changes = {}) {
      const { run, close } = createClient({ ...endpoint, ...changes }, router.login);
      return resource.only(run).finally(close);
    }
    return { router, stranger, endpoint, read };
  }

  test('the away address is not dialled while the usual one answers at once', async () => {
    const { read } = await arrange('router', 'router');
    // The head start is a timer, which a busy machine must not let run out.
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'performance', 'Date'] });
    await read().finally(() => jest.useRealTimers());
    expect(phoneNetwork.dialled).toEqual(['shop.test:1000']);
  });

  test.each(['nowhere', 'silent', 'stranger'])('it is used when the usual one leads %s', async (usual) => {
    const { stranger, endpoint, read } = await arrange(usual, 'router');
    expect(await read()).toMatchObject({ version: '7.24 (stable)' });
    expect(stranger.traffic.received).toEqual([]);
    expect(await probeReachable(endpoint)).toBe(true);
  });

  test('another key there gets no login, and the usual failure is told', async () => {
    const { stranger, read } = await arrange('nowhere', 'stranger');
    await expect(read()).rejects.toMatchObject({ failure: { kind: 'offline' } });
    expect(stranger.traffic.received).toEqual([]);
  });

  test('it is never used in clear text', async () => {
    const { router, read } = await arrange('nowhere', 'nowhere');
    phoneNetwork.hosts.set(away.host, { 2000: router.ports[clear] });
    await expect(read({ tls: false })).rejects.toMatchObject({ failure: { kind: 'offline' } });
    expect(phoneNetwork.dialled).toEqual(['shop.test:1000']);
  });
});
