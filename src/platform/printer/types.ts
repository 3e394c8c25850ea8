export type PrinterFault =
  'unreachable' | 'interrupted' | 'denied' | 'bluetooth-off' | 'no-bluetooth' | 'not-a-printer';

export class PrinterError extends Error {
  constructor(readonly fault: PrinterFault) {
    super(fault);
    this.name = 'PrinterError';
  }
}

/** An open way to a receipt printer. Printers do not say whether paper came out. */
export interface PrinterLink {
  send(bytes: Uint8Array): Promise<void>;
  /** Lets what was sent arrive, and never rejects. */
  close(): Promise<void>;
}
