export interface SharedFile {
  /** With its extension. Characters that a file name cannot hold are replaced. */
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

/** Closing the share sheet without choosing is no failure. */
export interface Sharing {
  /** As a message on a phone. A computer saves it under `fileName`. */
  text(text: string, fileName: string): Promise<void>;
  file(file: SharedFile): Promise<void>;
  /** Deletes the copies that sharing left on the device, since they hold codes. */
  removeExports(): Promise<void>;
}
