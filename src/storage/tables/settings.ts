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

export const settings = defineTable<Settings>('settings', shape);
