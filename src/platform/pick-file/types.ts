export interface PickOptions {
  maxBytes: number;
  /** Any file when left out. Phones label CSV files in many ways, so check the content instead. */
  mimeTypes?: string[];
}

export type PickedFile =
  | { kind: 'picked'; name: string; bytes: Uint8Array }
  /** Nothing of it was read. */
  | { kind: 'too-large'; name: string; size: number }
  | { kind: 'cancelled' };

export type PickFile = (options: PickOptions) => Promise<PickedFile>;
