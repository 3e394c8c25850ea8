import { type } from 'arktype';
import { defineMenu } from './menu';

export interface LogEntry {
  id: string;
  /** As the router printed it. The short forms gain a date after midnight. */
  time: string;
  topics: string[];
  message: string;
}

/** Oldest first. */
export const log = defineMenu(
  '/log',
  type({ '.id': 'string', 'time?': 'string', 'topics?': 'string', 'message?': 'string' }),
  (row): LogEntry => ({
    id: row['.id'],
    time: row.time ?? '',
    topics: row.topics?.match(/[^,\s]+/g) ?? [],
    message: row.message ?? '',
  }),
);
