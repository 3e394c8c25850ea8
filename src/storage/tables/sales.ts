import { type } from 'arktype';
import { pacer } from '@/lib/in-slices';
import type { RecordChange } from '@/platform/database/types';
import { randomId } from '@/platform/random';
import { defineTable, put, type Merging } from '../table';

const page = type({ id: 'string', records: 'string[]' });

/** Sales records by their names on the router, and entries of the books. A record on two pages is still one. */
export type SalesPage = typeof page.infer;

/** Bytes that are not UTF-8 reach us as U+FFFD or, over REST, perhaps as Latin-1. */
const MAY_BE_MISREAD = /[\u0080-\u00ff\ufffd]/;

/** Text in an old code page reads differently on each protocol, and must not make one sale two. */
export function recordKey(record: string): string {
  if (!MAY_BE_MISREAD.test(record) || !record.includes('-|-')) return record;
  const blur = (field: string): string =>
    MAY_BE_MISREAD.test(field) ? field.replace(/[\u0080-\uffff]+/g, '?') : field;
  return record.split('-|-').map(blur).join('-|-');
}

/** Adds, on pages of their own, the sales that the device lacks. */
async function mergeAll({ routerId, stored, backedUp }: Merging): Promise<RecordChange[]> {
  const pause = pacer();
  const keys = new Set<string>();
  for (const { records } of await stored(salesPages)) {
    for (const record of records) keys.add(recordKey(record));
    await pause();
  }

  const keptBefore = keys.size;
  const isNew = (record: string): boolean => keys.size < keys.add(recordKey(record)).size;
  const changes: RecordChange[] = [];
  for (const incoming of backedUp(salesPages)) {
    const [id, records] = [randomId(), incoming.records.filter(isNew)];
    if (records.length > 0) changes.push(put(salesPages, { routerId, id }, { id, records }));
    await pause();
  }
  if (changes.length === 0) return [];

  const [here] = await stored(salesMarks);
  const phoneOnly = here
    ? here.phoneOnly + keys.size - keptBefore
    : (backedUp(salesMarks)[0]?.phoneOnly ?? 0);
  // With no `seen`, the router's list is read whole at the next look.
  return [...changes, put(salesMarks, { routerId }, { revision: randomId(), kept: keys.size, phoneOnly })];
}

export const salesPages = defineTable<SalesPage>('salesPages', page, { onDemand: true, mergeAll });

const anchor = type({ id: 'string', name: 'string' });

export const routerList = type({
  count: 'number',
  /** Its first and its last record. */
  anchors: anchor.array(),
  /** When it was last read whole, by the phone's clock. */
  wholeAt: 'number',
  /** The names of the entries that this device has added since, between spaces. The next reading must find them. */
  'sent?': 'string',
});

const mark = type({
  /** Changes with every write to the pages. */
  revision: 'string',
  /** How many records the pages hold. */
  kept: 'number',
  /** How many sales and entries the router no longer has, not even in a summary. */
  phoneOnly: 'number',
  /** The router's list when it was last read. Absent when it has to be read whole again. */
  'seen?': routerList,
});

export type SalesMark = typeof mark.infer;

/** A restore renews it along with the pages. */
export const salesMarks = defineTable<SalesMark>('salesMarks', mark, { merge: (here) => here });

/** The router's wall time minus the phone's Unix time, in seconds, for knowing its "today" while offline. */
export const clockOffsets = defineTable<{ seconds: number }>('clockOffsets', type({ seconds: 'number' }));
