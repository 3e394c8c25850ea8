import type { Page } from './types';

const nothing = (): void => undefined;

export const page: Page = {
  textZoom: () => 1,
  setTitle: nothing,
  listenToKeys: () => nothing,
  markFocus: () => nothing,
};
