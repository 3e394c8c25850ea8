import { SITES, type SiteName } from '../sites';
import type { MikhmonSize } from '../sites/mikhmon';
import type { MachineOptions } from './options';
import { Router } from './router';

export { CURRENT_VERSION, SAMPLE_LOGIN } from './options';
export { OTHER_QUIRKS, QUIRKS, type Quirks } from './quirks';
export type { Router } from './router';
export { Trap } from './trap';

export interface RouterOptions extends MachineOptions {
  /** What the router holds at the start; `small` when left out. */
  site?: SiteName;
  /** Of the `mikhmon` site. */
  size?: Partial<MikhmonSize>;
}

export function createRouter(options: RouterOptions = {}): Router {
  const router = new Router(options);
  SITES[options.site ?? 'small'](router, options.size);
  router.journal.clear();
  return router;
}
