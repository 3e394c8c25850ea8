import type { Table } from './table';
import { charts } from './tables/charts';
import { routers } from './tables/routers';
import { settings } from './tables/settings';
import { sites } from './tables/sites';
import { watches } from './tables/watches';

/** Every table. One that is missing here is neither loaded nor backed up. */
export const tables: readonly Table<unknown>[] = [routers, settings, sites, charts, watches];
