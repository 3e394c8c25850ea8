import { connect } from '../socket';
import { PrinterError, type PrinterLink, type PrinterListener } from './types';

const CONNECT_MS = 8000;

export async function openNetworkPrinter(
  host: string,
  port: number,
  listener: PrinterListener,
): Promise<PrinterLink> {
  const socket = await connect({ host, port }, { timeoutMs: CONNECT_MS }).catch(() => {
    throw new PrinterError('unreachable');
  });
  socket.listen(listener);
  return { send: async (bytes) => socket.write(bytes), close: async () => socket.end() };
}
