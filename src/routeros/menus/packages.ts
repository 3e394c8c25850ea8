import { type } from 'arktype';
import { readFlag } from '../values/scalars';
import { defineMenu } from './menu';

export const packages = defineMenu(
  '/system/package',
  type({ 'name?': 'string', 'version?': 'string', 'disabled?': 'string' }),
  (row) => ({ name: row.name ?? '', version: row.version ?? '', enabled: !readFlag(row.disabled) }),
);
