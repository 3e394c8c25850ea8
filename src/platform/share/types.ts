export interface SharedFile {
  /** With its extension. Characters that a file name cannot hold are replaced. */
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

/** `text` and `file` resolve with false when the share sheet was closed without a choice. */
export interface Sharing {
  /** As a message on a phone. A computer saves it under `fileName`. */
  text(text: string, fileName: string): Promise<boolean>;
  file(file: SharedFile): Promise<boolean>;
  /** Deletes the copies that sharing left on the device, since they hold codes. */
  removeExports(): Promise<void>;
}
