import type { SystemFetch } from './types';

/** Routers send no CORS headers, so the browser's own fetch cannot read them. */
export const systemFetch: SystemFetch = undefined;
