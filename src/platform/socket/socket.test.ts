import { closedPort } from '@test/support/loopback-servers';
import { nativeEvents } from '@test/support/native-sockets';
import { phoneNetwork } from '@test/support/phone-network';
import { rawServer } from '@test/support/scripted-servers';
import { until } from '@test/support/until';
import { connect } from '.';

const PATIENT = { timeoutMs: 20_000 };
const faultOf = (target, options = PATIENT) => connect(target, options).catch((error) => error.fault);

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

  test('hosts that stay silent keep no other waiting', async () => {
    const [silent, lively] = [await rawServer(() => {}), await rawServer(() => {})];
    const stop = new AbortController();
    const waiting = [1, 2, 3].map(() =>
      faultOf({ ...silent.endpoint, tls: true }, { ...PATIENT, signal: stop.signal }),
    );
    (await connect(lively.endpoint, PATIENT)).close();
    await until(() => silent.sockets.length === 3);
    stop.abort();
    expect(await Promise.all(waiting)).toEqual(['cancelled', 'cancelled', 'cancelled']);
  });

  test('every byte arrives as it was sent, and the slow decoder sees none', async () => {
    const sent = Buffer.from(Array.from({ length: 100_001 }, (_, at) => at % 256));
    const server = await rawServer((socket) => socket.end(sent));
    const decode = jest.spyOn(Buffer, 'from');
    const socket = await connect(server.endpoint, PATIENT);
    socket.write(Uint8Array.of(1));
    const chunks = [];
    await new Promise((onClose) => socket.listen({ onData: (bytes) => chunks.push(bytes), onClose }));
    expect(decode.mock.calls.filter(([text, form]) => form === 'base64' && text.length > 4)).toEqual([]);
    decode.mockRestore();
    expect(Buffer.concat(chunks).equals(sent)).toBe(true);
  });

  test('a print job is sent whole before the socket ends', async () => {
    const printer = await rawServer(() => {});
    const socket = await connect(printer.endpoint, PATIENT);
    socket.write(new Uint8Array(8_000_000).fill(65));
    socket.end();
    await new Promise((onClose) => socket.listen({ onData() {}, onClose }));
    await until(() => printer.sockets[0]?.destroyed);
    expect(printer.received.length).toBe(8_000_000);
  });

  test('what came before listening is delivered, and writing after the close is harmless', async () => {
    const server = await rawServer((socket) => socket.end('bye'));
    const socket = await connect(server.endpoint, PATIENT);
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
