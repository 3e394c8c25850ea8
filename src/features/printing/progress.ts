/** How long work tells the screen where it is, and learns that it should stop. */
export interface Progress {
  report: (done: number) => void;
  signal: AbortSignal;
}
