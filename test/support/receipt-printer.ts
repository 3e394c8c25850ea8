import { createServer } from 'node:net';
import { listen } from './loopback-servers';

/** A network printer on loopback. `received` resolves with the first job's bytes. */
export async function startPrinter() {
  const server = createServer();
  const received = new Promise((resolve) =>
    server.once('connection', (socket) => socket.toArray().then((parts) => resolve(Buffer.concat(parts)))),
  );
  return { address: `127.0.0.1:${await listen(server)}`, received };
}

/** ESC/POS commands with a fixed length, by their first two bytes. */
const LENGTHS = { '1b40': 2, '1c2e': 2, '1b4d': 3, '1b74': 3, '1b45': 3, '1b61': 3, '1d21': 3, '1d56': 3 };

/**
 * Reads ESC/POS as a printer would, into one `{ lines, qr }` for each cut. A byte past ASCII becomes
 * `[code page:byte]`, and a picture `[picture]`, with its rows of dots in `pictures`. Any command or control byte that a voucher has no use for throws.
 */
export function decodeReceipts(received) {
  const bytes = Buffer.from(received);
  const receipts = [];
  let [text, stored, qr, codePage] = ['', undefined, undefined, 0];
  let pictures;
  for (let at = 0; at < bytes.length;) {
    const command = bytes.toString('hex', at, at + 2);
    if (command === '1d28') {
      const end = at + 5 + bytes.readUInt16LE(at + 3);
      if (bytes[at + 6] === 80) stored = bytes.toString('latin1', at + 8, end);
      if (bytes[at + 6] === 81) qr = stored;
      at = end;
    } else if (command === '1d76') {
      if (!/(^|\n)$/.test(text)) throw new Error('A picture must start a line');
      const [rowBytes, height] = [bytes.readUInt16LE(at + 4), bytes.readUInt16LE(at + 6)];
      const start = at + 8;
      const rows = Array.from({ length: height }, (_, y) =>
        [...bytes.subarray(start + y * rowBytes, start + (y + 1) * rowBytes)]
          .map((byte) => byte.toString(2).padStart(8, '0'))
          .join(''),
      );
      (pictures ??= []).push(rows);
      text += '[picture]\n';
      at = start + rowBytes * height;
    } else if (command in LENGTHS) {
      if (command === '1b74') codePage = bytes[at + 2];
      if (command === '1d56') {
        receipts.push({ lines: text.split('\n').flatMap((line) => line.trim() || []), qr, pictures });
        [text, qr, pictures] = ['', undefined, undefined];
      }
      at += LENGTHS[command];
    } else {
      const byte = bytes[at++];
      if ((byte < 0x20 && byte !== 0x0a) || byte === 0x7f) throw new Error(`Unexpected command ${command}`);
      text += byte < 0x80 ? String.fromCharCode(byte) : `[${codePage}:${byte.toString(16)}]`;
    }
  }
  return receipts;
}
