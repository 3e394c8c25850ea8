import { type } from 'arktype';
import { defineTable } from '../table';

export const POLL_SECONDS = {
  dashboardPollSec: { least: 2, most: 30 },
  activePollSec: { least: 3, most: 60 },
};

const within = ({ least, most }: { least: number; most: number }) =>
  type('number.integer').atLeast(least).atMost(most);

const shape = type({
  dashboardPollSec: within(POLL_SECONDS.dashboardPollSec),
  activePollSec: within(POLL_SECONDS.activePollSec),
  appLock: 'boolean',
  theme: "'system' | 'light' | 'dark'",
  /** A language code, or `system`. */
  language: 'string',
  alertTopics: 'string[]',
});

export type Settings = typeof shape.infer;

export const DEFAULT_SETTINGS: Settings = {
  dashboardPollSec: 3,
  activePollSec: 5,
  appLock: false,
  theme: 'system',
  language: 'system',
  alertTopics: ['error'],
};

/** A choice made on this phone stays. So does its lock, since it may have no PIN to open one with. */
function merge(stored: Settings | undefined, backedUp: Settings): Settings {
  const here = stored ?? DEFAULT_SETTINGS;
  const chosen = Object.entries(here).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(DEFAULT_SETTINGS[name as keyof Settings]),
  );
  return { ...here, ...backedUp, ...Object.fromEntries(chosen), appLock: here.appLock };
}

export const settings = defineTable<Settings>('settings', shape, { merge });
