import type { PrinterLink, PrinterListener } from '../printer/types';

export interface NearbyDevice {
  id: string;
  name: string;
}

/** Both ask for permission when they need it, and reject with a `PrinterError`. */
export interface Bluetooth {
  /** Reports each named device once, and resolves when the search is over or stopped. */
  scan(onFound: (device: NearbyDevice) => void, signal: AbortSignal): Promise<void>;
  open(id: string, listener: PrinterListener): Promise<PrinterLink>;
}
