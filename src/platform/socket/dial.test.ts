import { closedPort } from '@test/support/loopback-servers';
import { nativeEvents } from '@test/support/native-sockets';
import { phoneNetwork } from '@test/support/phone-network';
import { rawServer } from '@test/support/scripted-servers';
import { until } from '@test/support/until';
import { dial } from './dial';

const PATIENT = { timeoutMs: 20_000 };
const faultOf = (target, options = PATIENT) => dial(target, options).catch((error) => error.fault);

describe.each(['ios', 'android'])('on %s', (platform) => {
  beforeEach(() => void (phoneNetwork.platform = platform));

  test.each([false, true])("the system's error texts become faults (TLS: %s)", async (tls) => {
    phoneNetwork.hosts.set('router.test', { 1: await closedPort() });
    expect(await faultOf({ host: 'router.test', port: 1, tls })).toBe('port-closed');
    expect(await faultOf({ host: 'misspelt.test', port: 1, tls })).toBe('name-not-found');
    expect(await faultOf({ host: '192.0.2.1', port: 1, tls })).toBe('unreachable');
    expect(nativeEvents.listenerCount('data')).toBe(0);
  });

  test('a handshake that hangs is ended by our own deadline, or by the signal', async () => {
    const server = await rawServer(() => {});
    const target = { ...server.endpoint, tls: true };
    expect(await faultOf(target, { timeoutMs: 50 })).toBe('timeout');
    expect(await faultOf(target, { ...PATIENT, signal: AbortSignal.timeout(10) })).toBe('cancelled');
    await until(() => server.sockets.every((socket) => socket.destroyed));
  });

  test('a print job is sent whole before the socket ends', async () => {
    const printer = await rawServer(() => {});
    const socket = await dial(printer.endpoint, PATIENT);
    socket.write(new Uint8Array(8_000_000).fill(65));
    socket.end();
    await new Promise((onClose) => socket.listen({ onData() {}, onClose }));
    await until(() => printer.sockets[0]?.destroyed);
    expect(printer.received.length).toBe(8_000_000);
  });

  test('what came before listening is delivered, and writing after the close is harmless', async () => {
    const server = await rawServer((socket) => socket.end('bye'));
    const socket = await dial(server.endpoint, PATIENT);
    socket.write(Uint8Array.of(1));
    await until(() => nativeEvents.listenerCount('data') === 0);
    const events = [];
    socket.listen({
      onData: (bytes) => events.push(String(Buffer.from(bytes))),
      onClose: () => events.push('closed'),
    });
    socket.write(Uint8Array.of(2));
    socket.close();
    expect(events).toEqual(['bye', 'closed']);
  });
});
