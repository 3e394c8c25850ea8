import type { Storage } from './storage';
import { put } from './table';
import { DEFAULT_SETTINGS, settings, type Settings } from './tables/settings';

/** `change` sees every earlier save, so two quick taps both count. */
export function changeSettings(
  storage: Storage,
  change: (current: Settings) => Partial<Settings>,
): Promise<void> {
  return storage.save(() => {
    const current = storage.get(settings) ?? DEFAULT_SETTINGS;
    return [put(settings, {}, { ...current, ...change(current) })];
  });
}
