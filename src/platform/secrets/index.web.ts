import type { Secrets } from './types';

// A browser has no secure store, so passwords last only until the page is reloaded.
const kept = new Map<string, string>();

export const secrets: Secrets = {
  get: async (key) => kept.get(key) ?? null,
  set: async (key, value) => void kept.set(key, value),
  remove: async (key) => void kept.delete(key),
};
