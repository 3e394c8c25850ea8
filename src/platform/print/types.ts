/** In millimetres. */
export const PAPERS = { a4: { width: 210, height: 297 }, letter: { width: 215.9, height: 279.4 } };

export type Paper = keyof typeof PAPERS;

export interface PrintedDocument {
  /** A whole page that loads nothing. Its `<title>` names the file on a computer. */
  html: string;
  /** A roll's page is as long as what is on it, in millimetres. */
  paper: Paper | { width: number; height: number };
}

/** Closing a dialog without printing is no failure. */
export interface Printing {
  toPrinter(printed: PrintedDocument): Promise<void>;
  /** A phone shares the file. A computer opens its print dialog, which offers to save one. */
  toPdf(printed: PrintedDocument, fileName: string): Promise<void>;
}
