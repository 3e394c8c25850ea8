import { type } from 'arktype';
import { defineMenu } from './menu';

/** Sales live here too, by the thousand: always list with a filter. */
export const storedScripts = defineMenu(
  '/system/script',
  type({ '.id': 'string', 'name?': 'string', 'comment?': 'string' }),
  (row) => ({ id: row['.id'], name: row.name ?? '', comment: row.comment ?? '' }),
);
