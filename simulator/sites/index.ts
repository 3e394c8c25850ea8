import type { Router } from '../core/router';
import { seedDemoSite } from './demo';
import { seedFactorySite } from './factory';
import { seedMikhmonSite, type MikhmonSize } from './mikhmon';
import { seedSmallSite } from './small';

export const SITES = {
  small: seedSmallSite,
  demo: seedDemoSite,
  mikhmon: seedMikhmonSite,
  factory: seedFactorySite,
  empty: (): void => undefined,
} satisfies Record<string, (router: Router, size?: Partial<MikhmonSize>) => unknown>;

export type SiteName = keyof typeof SITES;
