import { once } from 'node:events';
import { createServer } from 'node:net';
import { openNetworkPrinter } from './network';

test('a printer that hangs up is reported, and so is one that is off', async () => {
  const server = createServer((socket) => socket.once('data', () => socket.destroy()));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();
  const link = await openNetworkPrinter('127.0.0.1', port);
  const keepSending = async () => {
    for (;;) await link.send(Uint8Array.of(10)).then(() => new Promise(setImmediate));
  };
  await expect(keepSending()).rejects.toMatchObject({ fault: 'interrupted' });
  await link.close();
  await once(server.close(), 'close');
  await expect(openNetworkPrinter('127.0.0.1', port)).rejects.toMatchObject({ fault: 'unreachable' });
});
