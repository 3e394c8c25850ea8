import { createTurns } from './turns';
import { SocketError } from './types';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Hosts named `silent…` never answer; the others take 100 ms. */
function network() {
  const state = { dialled: [], opening: 0, mostAtOnce: 0 };
  const connect = createTurns(({ host }, { timeoutMs, signal }) => {
    state.dialled.push(host);
    state.mostAtOnce = Math.max(state.mostAtOnce, ++state.opening);
    return new Promise((resolve, reject) => {
      if (!host.startsWith('silent')) setTimeout(resolve, 100, host);
      setTimeout(reject, timeoutMs, new SocketError('timeout'));
      signal.addEventListener('abort', () => setTimeout(reject, 100, new SocketError('cancelled')));
    }).finally(() => state.opening--);
  });
  const open = (host, options = {}) =>
    connect({ host, port: 1 }, { timeoutMs: 8000, ...options }).catch((error) => error.fault);
  return Object.assign(state, { open });
}

test.each(['poll', 'action'])(
  'a tap waits at most 2 s for a silent %s, which then gets its full time',
  async (priority) => {
    const net = network();
    const silent = net.open('silent', { priority });
    for (let count = 0; count < 25; count++) net.open('silent too', { priority: 'poll' });
    const tap = net.open('tapped');
    await jest.advanceTimersByTimeAsync(2000);
    expect(net.dialled).toEqual(['silent', 'tapped', 'silent']);
    await jest.advanceTimersByTimeAsync(8000);
    expect([await tap, await silent, net.mostAtOnce]).toEqual(['tapped', 'timeout', 1]);
  },
);

test('a poll does not interrupt a slow connection', async () => {
  const net = network();
  net.open('silent');
  net.open('next', { priority: 'poll' });
  await jest.advanceTimersByTimeAsync(7900);
  expect(net.dialled).toEqual(['silent']);
});

test('a signal drops the waiting attempts and ends the running one', async () => {
  const net = network();
  const controller = new AbortController();
  const probes = ['silent', 'a', 'b'].map((host) =>
    net.open(host, { priority: 'poll', signal: controller.signal }),
  );
  controller.abort();
  await jest.advanceTimersByTimeAsync(100);
  expect(await Promise.all(probes)).toEqual(['cancelled', 'cancelled', 'cancelled']);
  expect(net.dialled).toEqual(['silent']);
});
