import { type } from 'arktype';
import { defineTable } from '../table';

const page = type({ id: 'string', records: 'string[]' });

/** Sales records by their names on the router. A record on two pages is still one sale. */
export type SalesPage = typeof page.infer;

export const salesPages = defineTable<SalesPage>('salesPages', page, { onDemand: true });

const anchor = type({ id: 'string', name: 'string' });

const mark = type({
  /** Changes with every write to the pages. */
  revision: 'string',
  /** How many records the pages hold, and how many of those the router no longer has. */
  kept: 'number',
  phoneOnly: 'number',
  /** The router's list when it was last read. Absent when it has to be read whole again. */
  'seen?': {
    count: 'number',
    /** Its first and its last record. */
    anchors: anchor.array(),
    /** When it was last read whole, by the phone's clock. */
    wholeAt: 'number',
  },
});

export type SalesMark = typeof mark.infer;

export const salesMarks = defineTable<SalesMark>('salesMarks', mark);

/** The router's wall time minus the phone's Unix time, in seconds, for knowing its "today" while offline. */
export const clockOffsets = defineTable<{ seconds: number }>('clockOffsets', type({ seconds: 'number' }));
