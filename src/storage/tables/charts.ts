import { type } from 'arktype';
import { defineTable } from '../table';

const chart = type({ interfaceName: 'string' });

/** What each router's Dashboard charts, once the operator has chosen. */
export const charts = defineTable<typeof chart.infer>('charts', chart);
