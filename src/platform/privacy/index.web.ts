import type { Privacy } from './types';

// A page has no say over screenshots or a window's preview.
const nothing = (): (() => void) => () => undefined;

export const privacy: Privacy = { blockScreenshots: nothing, hideFromAppSwitcher: nothing };
