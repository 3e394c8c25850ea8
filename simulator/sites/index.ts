import type { Router } from '../core/router';
import { seedSmallSite } from './small';

export const SITES = {
  empty: (): void => undefined,
  small: seedSmallSite,
} satisfies Record<string, (router: Router) => void>;

export type SiteName = keyof typeof SITES;
