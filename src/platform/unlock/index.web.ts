import type { Unlock } from './types';

export const unlock: Unlock = { supported: false, prompt: async () => 'no-screen-lock' };
