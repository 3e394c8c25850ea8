import { type } from 'arktype';
import { defineTable } from '../table';

const shape = type({
  dashboardPollSec: '2 <= number.integer <= 30',
  activePollSec: '3 <= number.integer <= 60',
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
