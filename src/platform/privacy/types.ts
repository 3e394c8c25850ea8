/** Each call lasts until the function that it returns is called. */
export interface Privacy {
  blockScreenshots(): () => void;
  /** `strictly` accepts that Android then blocks screenshots of every screen. */
  hideFromAppSwitcher(strictly: boolean): () => void;
}
