import type { Table } from './table';
import { batches } from './tables/batches';
import { desks, outbox } from './tables/books';
import { charts } from './tables/charts';
import { counters, openRenewals } from './tables/counter';
import { dayNotes } from './tables/day-notes';
import { deleteChecks } from './tables/delete-checks';
import { deletions } from './tables/deletions';
import { scriptCopies, selfTests, watchedPlans } from './tables/expiry';
import { planLimits } from './tables/plan-limits';
import { printChoices } from './tables/print-choices';
import { routerChanges } from './tables/router-changes';
import { routerTests } from './tables/router-tests';
import { routers } from './tables/routers';
import { clockOffsets, salesMarks, salesPages } from './tables/sales';
import { settings } from './tables/settings';
import { sightings } from './tables/sightings';
import { sites } from './tables/sites';
import { unfinishedPayments } from './tables/unfinished-payments';
import { changePages, latestChanges } from './tables/user-changes';
import { watches } from './tables/watches';

/** Every table, the routers first. One that is missing here is neither loaded nor backed up. */
export const tables: readonly Table<unknown>[] = [
  routers,
  settings,
  sites,
  printChoices,
  charts,
  watches,
  sightings,
  deleteChecks,
  routerTests,
  salesMarks,
  salesPages,
  clockOffsets,
  dayNotes,
  watchedPlans,
  selfTests,
  scriptCopies,
  routerChanges,
  batches,
  latestChanges,
  changePages,
  planLimits,
  unfinishedPayments,
  outbox,
  desks,
  deletions,
  openRenewals,
  counters,
];

export function tableNamed(name: string): Table<unknown> | undefined {
  return tables.find((table) => table.name === name);
}
