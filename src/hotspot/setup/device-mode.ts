import type { Finding } from './finding';

// Naming a mode would discard the owner's other choices, and each update needs a press of the button.
const ALLOW = '/system device-mode update hotspot=yes scheduler=yes';

export const HOTSPOT_BLOCKED: Finding = { trouble: 'hotspot-blocked', commands: [ALLOW] };
export const SCHEDULER_BLOCKED: Finding = { trouble: 'scheduler-blocked', commands: [ALLOW] };
export const FLAGGED: Finding = { trouble: 'flagged', commands: ['/system device-mode update flagged=no'] };
