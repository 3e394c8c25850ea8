import { createServer } from 'node:net';
import { listen } from './loopback-servers';
import { cheapPrinter } from './printer-firmware';

/**
 * A `cheapPrinter` on loopback. `received` resolves with the first connection's bytes, once it has ended.
 * `accepts` may be set to `resets` or `never-reads`. A printer that has died resets its connection.
 */
export async function startPrinter({ accepts = 'reads', ...traits } = {}) {
  const printer = cheapPrinter(traits);
  let resolve;
  const received = new Promise((ended) => (resolve = ended));
  const server = createServer({ pauseOnConnect: true }, (socket) => {
    if (accepts === 'resets') return socket.resetAndDestroy();
    if (accepts === 'never-reads') return;
    const parts = [];
    socket.on('close', () => resolve(Buffer.concat(parts)));
    socket.resume().on('data', (bytes) => {
      parts.push(bytes);
      socket.write(printer.take(bytes));
      if (printer.dead) socket.resetAndDestroy();
    });
  });
  const port = await listen(server);
  return Object.assign(printer, { port, address: `127.0.0.1:${port}`, received });
}

/** What a `cheapPrinter` makes of these bytes. */
export function decodeReceipts(bytes, traits) {
  const printer = cheapPrinter(traits);
  printer.take(bytes);
  return printer.receipts;
}
