import { timeLimit } from '@/lib/foreground';
import { Buffer } from 'buffer';
import { PrinterError, type OpenPrinter, type PrinterFault } from './types';

/** `DLE EOT 4`, which a printer answers as it arrives, even when it has stopped. */
const ASK_PAPER = Uint8Array.of(0x10, 0x04, 4);
/** `GS r 1`, which it answers only once it has worked through all that came before. */
const ASK_PRINTED = Uint8Array.of(0x1d, 0x72, 1);

const ANSWER_MS = 1000;
/** Added for a question that this printer has answered before. */
const PATIENCE_MS = 10_000;
/** For a slow printer. One that does not say when it is done is fed no faster, so nothing piles up in it. */
const MS_PER_MILLIMETRE = 25;

export interface PrinterJob {
  bytes: Uint8Array;
  /** Of paper. */
  millimetres: number;
}

export interface PrinterSession {
  /** Resolves with false when the printer answers nothing at all, so that only the paper can tell. */
  print(job: PrinterJob): Promise<boolean>;
  close(): Promise<void>;
}

/** A phone's buffers take whole receipts for a printer that reads none, so only an answer counts. */
export async function startSession(open: OpenPrinter): Promise<PrinterSession> {
  const answers = { paper: 0, printed: 0 };
  let sent = 0;
  let fault: PrinterFault | undefined;
  let wake = (): void => {};

  function hear(byte: number): void {
    // Fixed bits tell the two answers apart, and from flow control.
    const kind = (byte & 0x93) === 0x12 ? 'paper' : (byte & 0x90) === 0 ? 'printed' : undefined;
    if (!kind) return;
    const paperEnd = kind === 'paper' ? 0x60 : 0x0c;
    if ((byte & paperEnd) === paperEnd) fault ??= 'no-paper';
    else answers[kind]++;
  }

  const link = await open({
    onData(bytes) {
      bytes.forEach(hear);
      wake();
    },
    onClose() {
      fault ??= 'interrupted';
      wake();
    },
  });

  async function ask(bytes: Uint8Array, answered: () => boolean, waitMs: number): Promise<boolean> {
    if (fault) throw new PrinterError(fault);
    await link.send(bytes);
    await new Promise<void>((resolve) => {
      const liftLimit = timeLimit(waitMs, resolve);
      wake = () => (fault || answered() ? resolve(liftLimit()) : undefined);
      wake();
    });
    if (answered()) return true;
    if (fault) throw new PrinterError(fault);
    return false;
  }

  function askPaper(): Promise<boolean> {
    const before = answers.paper;
    return ask(ASK_PAPER, () => answers.paper > before, ANSWER_MS + (before > 0 ? PATIENCE_MS : 0));
  }

  return {
    async print({ bytes, millimetres }) {
      // A receipt that waited inside for new paper would come out twice.
      if (sent === 0) await askPaper();
      const keepsCount = sent > 0 && answers.printed >= sent;
      sent++;
      const waitMs = millimetres * MS_PER_MILLIMETRE + (keepsCount ? PATIENCE_MS : 0);
      if (await ask(Buffer.concat([bytes, ASK_PRINTED]), () => answers.printed >= sent, waitMs)) return true;
      const listening = await askPaper();
      if (answers.printed >= sent) return true;
      if (keepsCount || (!listening && answers.paper > 0)) throw new PrinterError('interrupted');
      return listening;
    },
    close: () => link.close(),
  };
}
