import { mapInSlices } from '@/lib/in-slices';
import { DAY } from '@/routeros/values/duration';
import type { WallTime } from '@/routeros/values/wall-time';
import { put } from '@/storage/table';
import { outbox } from '@/storage/tables/books';
import { dayNotes, type DayNote } from '@/storage/tables/day-notes';
import { clockOffsets } from '@/storage/tables/sales';
import { sites } from '@/storage/tables/sites';
import { entryRecord } from '../books/entry-row';
import type { BooksPlace } from '../books/outbox';
import { mirrorShop } from '../books/shop';
import { dayOf } from '../days';
import { noteRouterClock, routerNow } from '../router-now';
import type { RouterTarget } from '../router-target';
import type { SalesCopy } from '../sales/copy';
import { RecordLedger, recordOf, type Ledger } from '../sales/ledger';
import { readNewRecords } from '../sales/new-records';
import { strikeId } from '../sales/strikes';
import { listWith, readAllRows } from '../sales/sync';
import { Takings } from './takings';

/** A longer list is first read when the operator opens Sales. */
const WHOLE_READ_LIMIT = 2000;
/** Writing an unchanged note after every reading would wear the phone's flash. */
const AGE_PRECISION_MS = 5 * 60_000;

export function routerDay({ storage, routerId }: BooksPlace, phoneTime = Date.now()): WallTime {
  const ago = Math.round((Date.now() - phoneTime) / 1000);
  return dayOf(routerNow(storage.get(clockOffsets, { routerId })) - ago);
}

/** With the next day's, since midnight may have passed during the reading. */
function takingsFrom(ledger: Ledger, day: WallTime): Promise<DayNote['takings']> {
  return mapInSlices(
    new Takings(ledger).within({ first: day, last: day + DAY }),
    ({ entry, sale, at, amount }) => [entry ? entry.id : strikeId(sale), at, amount],
  );
}

export async function readDayNote({ storage, routerId }: BooksPlace): Promise<DayNote | undefined> {
  return (await storage.read(dayNotes, routerId))[0];
}

/** Never in place of one from a later reading. */
async function keep(place: BooksPlace, note: DayNote): Promise<void> {
  const stored = await readDayNote(place);
  if (stored && stored.readAt <= Date.now()) {
    const newerBy = note.readAt - stored.readAt;
    const factsOf = ({ day, takings }: DayNote): string => JSON.stringify([day, takings]);
    if (newerBy < 0 || (newerBy < AGE_PRECISION_MS && factsOf(note) === factsOf(stored))) return;
  }
  await place.storage.save([put(dayNotes, { routerId: place.routerId }, note)]);
}

/** For the router that is open. It does nothing until the copy has been brought up to date. */
export function noteDay(salesCopy: SalesCopy): Promise<void> {
  return salesCopy.inTurn(async () => {
    const { readAt, ledger, seen } = salesCopy;
    if (readAt === undefined) return;
    const day = routerDay(salesCopy, readAt);
    const takings = await takingsFrom(ledger, day);
    // A router that gives no sales has not said that there were none.
    if (seen || takings.length > 0) await keep(salesCopy, { readAt, day, takings, seen });
  });
}

/** Reads only what the router has added since the note, and opens no copy of its sales. Undefined if that is too much. */
export async function renewDayNote(
  target: RouterTarget,
  known: DayNote | undefined,
): Promise<DayNote | undefined> {
  const { run, storage, routerId } = target;
  await noteRouterClock(run, storage, routerId);
  const [readAt, day] = [Date.now(), routerDay(target)];
  // A clock that went back may have returned to a day that the note does not cover.
  const usable = known && known.day <= day ? known : undefined;
  const { total, records } = await readNewRecords(run, usable?.seen);
  if (!records && total > WHOLE_READ_LIMIT) return undefined;
  const before = records && usable;
  const rows = records ?? (await readAllRows(run, total));

  const unsent = storage.list(outbox, routerId).map(entryRecord);
  const ledger = await RecordLedger.of([...rows.map(recordOf), ...unsent]);
  const { books } = ledger;
  const shopAt = books.all('shop').at(-1)?.at ?? 0;
  if (shopAt > (storage.get(sites, { routerId })?.entryAt ?? 0)) await mirrorShop(target, books);

  const earlier = before?.takings ?? [];
  const counted = new Set(earlier.map(([id]) => id));
  const takings = [
    ...earlier.filter(([id, at]) => at >= day && !books.isUndone(id) && books.get(id)?.kind !== 'strike'),
    ...(await takingsFrom(ledger, day)).filter(([id]) => !counted.has(id)),
  ];
  const seen = await listWith(rows, before?.seen ?? { count: 0, anchors: [], wholeAt: readAt });
  const note = { readAt, day, takings, seen };
  await keep(target, note);
  return note;
}
