export type PrinterFault =
  | 'unreachable'
  | 'interrupted'
  | 'no-paper'
  /** It has answered nothing, so it may be stuck or may just never answer. */
  | 'silent'
  | 'denied'
  | 'bluetooth-off'
  /** A search heard nothing at all, on a phone that searches only with Location on. */
  | 'location-off'
  | 'no-bluetooth'
  | 'not-a-printer';

export class PrinterError extends Error {
  constructor(readonly fault: PrinterFault) {
    super(fault);
    this.name = 'PrinterError';
  }
}

export interface PrinterListener {
  onData(bytes: Uint8Array): void;
  /** The printer hung up or the link broke. */
  onClose(): void;
}

/** An open way to a receipt printer. That bytes were sent does not mean that it read them. */
export interface PrinterLink {
  send(bytes: Uint8Array): Promise<void>;
  /** Never rejects. */
  close(): Promise<void>;
}

export type OpenPrinter = (listener: PrinterListener) => Promise<PrinterLink>;
