import { connect } from '../socket';
import { PrinterError, type PrinterLink } from './types';

const CONNECT_MS = 8000;
/** Some printers hang up only once the last receipt is out. The socket drains without us. */
const HANG_UP_MS = 2000;

export async function openNetworkPrinter(host: string, port: number): Promise<PrinterLink> {
  const socket = await connect({ host, port }, { timeoutMs: CONNECT_MS }).catch(() => {
    throw new PrinterError('unreachable');
  });
  let open = true;
  const hungUp = new Promise<void>((resolve) => socket.listen({ onData() {}, onClose: resolve })).then(() => {
    open = false;
  });
  return {
    async send(bytes) {
      if (!open) throw new PrinterError('interrupted');
      socket.write(bytes);
    },
    close: () =>
      new Promise((resolve) => {
        const timer = setTimeout(resolve, HANG_UP_MS);
        void hungUp.then(() => clearTimeout(timer)).then(resolve);
        socket.end();
      }),
  };
}
