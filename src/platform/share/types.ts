export interface SharedFile {
  /** With its extension. Characters that a file name cannot hold are replaced. */
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

/** `dismissed`: the share sheet was closed without a choice. `unknown`: that, or `sent`. */
export type ShareOutcome = 'sent' | 'dismissed' | 'unknown';

export interface Sharing {
  /** As a message on a phone. A computer saves it under `fileName`. */
  text(text: string, fileName: string): Promise<ShareOutcome>;
  file(file: SharedFile): Promise<ShareOutcome>;
  /** Deletes the copies that sharing left on the device, since they hold codes. */
  removeExports(): Promise<void>;
}
