import { type } from 'arktype';
import { readFlag } from '../values/scalars';
import { defineMenu } from './menu';

export interface ScheduledScript {
  id: string;
  name: string;
  comment: string;
  script: string;
  /** Both as the router prints them. */
  interval: string;
  startTime: string;
  disabled: boolean;
}

export const scheduler = defineMenu(
  '/system/scheduler',
  type({
    '.id': 'string',
    'name?': 'string',
    'comment?': 'string',
    'on-event?': 'string',
    'interval?': 'string',
    'start-time?': 'string',
    'disabled?': 'string',
  }),
  (row): ScheduledScript => ({
    id: row['.id'],
    name: row.name ?? '',
    comment: row.comment ?? '',
    script: row['on-event'] ?? '',
    interval: row.interval ?? '0s',
    startTime: row['start-time'] ?? 'startup',
    disabled: readFlag(row.disabled),
  }),
);

export const schedulerNames = defineMenu(
  scheduler.path,
  type({ 'name?': 'string' }),
  (row) => row.name ?? '',
);
