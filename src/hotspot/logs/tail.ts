import type { Run } from '@/routeros/command';
import { countRows } from '@/routeros/menus/count-rows';
import { log, type LogEntry } from '@/routeros/menus/log';
import { ifAvailable } from '@/routeros/menus/menu';
import { idNumber, idsFrom } from '@/routeros/values/scalars';
import { markOf, readsLike } from './mark';

/** The phone's copy of the log. */
export interface LogTail {
  /** Oldest first. */
  entries: LogEntry[];
  /** When it was last read whole, and how many entries have been read from then on. */
  wholeAt: number;
  entriesRead: number;
  /** Off for a server that answers every query with the whole log. */
  routerQueries: boolean;
}

/** How many ids to ask for: a few at first, and enough for a batch of vouchers once those are taken. */
const WINDOWS = [16, 512];
const WIDEST_ID_GAP = 8;
/** Brings in whatever foreseeing ids could miss, and the dates that short times gain at midnight. */
const WHOLE_EVERY_MS = 5 * 60_000;
/** What a router keeps unless told otherwise. */
const USUAL_LENGTH = 1000;

/** Brings a copy up to date, as a rule by reading only what is new. */
export async function followLog(run: Run, tail?: LogTail, now = Date.now()): Promise<LogTail> {
  if (!tail || !tail.routerQueries) return readWhole(run, now, !tail);
  if (Math.abs(now - tail.wholeAt) > WHOLE_EVERY_MS || !idsAreClose(tail.entries)) return readWhole(run, now);
  const count = await countRows(run, log.path);
  if (count === undefined) return readWhole(run, now, false);
  const added = await readAfter(run, tail.entries.at(-1));
  if (!added || count > tail.entriesRead + added.length) return readWhole(run, now);
  if (added.length === 0) return tail;
  const entries = [...tail.entries, ...added].slice(-Math.max(count, USUAL_LENGTH));
  return { ...tail, entries, entriesRead: tail.entriesRead + added.length };
}

async function readWhole(run: Run, now: number, routerQueries = true): Promise<LogTail> {
  // Where this is every poll, it must tell of a silent link as soon as any other poll does.
  const entries = await log.list(run, undefined, { long: routerQueries });
  return { entries, wholeAt: now, entriesRead: entries.length, routerQueries };
}

/** Whether the latest ids follow each other closely enough to foresee the next. */
function idsAreClose(entries: readonly LogEntry[]): boolean {
  const ids = entries.slice(-100).map(({ id }) => idNumber(id));
  const gaps = ids.slice(1).map((id, place) => id - (ids[place] ?? NaN));
  return gaps.every((gap) => gap > 0 && gap <= WIDEST_ID_GAP);
}

/**
 * Asks for the last known entry and the next ids by name, since a router may compare `>.id` as text.
 * Undefined when that entry is gone or is now another one, or when too much has followed it.
 */
async function readAfter(run: Run, last: LogEntry | undefined): Promise<LogEntry[] | undefined> {
  const mark = markOf(last);
  if (!mark) return undefined;
  const from = idNumber(mark.id);
  for (const size of WINDOWS) {
    const ids = idsFrom(from, size);
    const [first, ...added] = (await ifAvailable(log.list(run, { '.id': ids }))) ?? [];
    if (first?.id !== mark.id || !readsLike(first, mark)) return undefined;
    if (idNumber((added.at(-1) ?? first).id) + WIDEST_ID_GAP < from + size) return added;
  }
  return undefined;
}
