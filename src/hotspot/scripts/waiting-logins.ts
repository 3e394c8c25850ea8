import type { Run } from '@/routeros/command';
import { failedWith } from '@/routeros/failure';
import { ifAvailable } from '@/routeros/menus/menu';
import { NOT_A_RECORD } from '@/routeros/menus/sales-records';
import { readScriptSource, storedScripts } from '@/routeros/menus/stored-scripts';
import { users, type HotspotUser } from '@/routeros/menus/users';
import { MINUTE } from '@/routeros/values/duration';
import { writeWallTime } from '@/routeros/values/wall-time';
import { readLikelyTime } from '../clock/reading';
import { COUNTED_MARK, startsValidity } from '../comment/stamp';
import { FIELD_SEPARATOR } from '../sales/sale';
import { LIVE } from './edition';
import { ORDER_HEAD_LENGTH } from './first-login';

// The router notes a first login in a script row until it can stamp it: see `scripts/first-login.ts`.

const TAGS = [LIVE.tag, LIVE.countingTag];

/** The tag of each row that the scripts have left, by the row's name. */
export type WaitingRows = ReadonlyMap<string, { tag: string; user: string }>;

export async function readWaitingRows(run: Run): Promise<WaitingRows> {
  const print = {
    menu: storedScripts.path,
    verb: 'print',
    fields: ['name', 'comment'],
    narrow: NOT_A_RECORD,
  };
  const rows = (await ifAvailable(run(print, { long: true }))) ?? [];
  return new Map(
    rows.flatMap(({ name = '', comment = '' }) => {
      const tag = TAGS.find((each) => comment.startsWith(each));
      return tag ? [[name, { tag, user: comment.slice(tag.length) }] as const] : [];
    }),
  );
}

type Named = Pick<HotspotUser, 'name' | 'comment'>;

const keyOf = (tag: string, { name, comment }: Named): string =>
  [tag + name, comment, ''].join(FIELD_SEPARATOR);

/** Undefined unless a first login of this user, with the comment that it has now, is waiting. */
export function waitingTag(user: Named, rows: WaitingRows): string | undefined {
  return TAGS.find((tag) => rows.has(keyOf(tag, user)) || rows.has(`${keyOf(tag, user)}wait`));
}

/** The router keeps names unique, so a row that is already there stays as it is. Resolves with its source. */
async function addOnce(run: Run, row: { name: string; comment: string; source: string }): Promise<string> {
  try {
    await storedScripts.add(run, row);
    return row.source;
  } catch (error) {
    const source = failedWith(error, 'refused') ? await readScriptSource(run, row.name) : undefined;
    if (source === undefined) throw error;
    return source;
  }
}

export async function recordSale(run: Run, record: string): Promise<void> {
  const [date = ''] = record.split(FIELD_SEPARATOR, 1);
  await addOnce(run, { name: record, comment: LIVE.salesComment, source: date });
}

/** Whether to sell, the stamp and the sale, as the router would write them now. */
async function entryFor(run: Run, user: HotspotUser, order: string): Promise<string> {
  const now = await readLikelyTime(run);
  const validity = Number(order.slice(1, ORDER_HEAD_LENGTH)) * MINUTE;
  const stamp = validity > 0 ? writeWallTime(now + validity, 'named') : COUNTED_MARK;
  const moment = writeWallTime(now, 'named').split(' ');
  const sale = [...moment, user.name, order.slice(ORDER_HEAD_LENGTH), user.comment].join(FIELD_SEPARATOR);
  return order.slice(0, 1) + stamp + sale;
}

/**
 * Records the sale of a waiting login, which the router would forget once the user's name or comment is gone.
 * It takes the scripts' own steps, so whichever of the two gets there first, there is one sale.
 * Resolves with the stamp that the login is owed, if one was waiting.
 */
export async function recordWaitingSale(
  run: Run,
  user: HotspotUser,
  known?: WaitingRows,
): Promise<string | undefined> {
  if (!startsValidity(user.comment)) return undefined;
  const tag = waitingTag(user, known ?? (await readWaitingRows(run)));
  if (!tag) return undefined;
  const key = keyOf(tag, user);
  const order = await readScriptSource(run, `${key}wait`);
  const entry =
    order === undefined
      ? await readScriptSource(run, key)
      : await addOnce(run, { name: key, comment: tag + user.name, source: await entryFor(run, user, order) });
  // The router may have finished it, and removed its rows, since they were read.
  if (entry === undefined || (await users.get(run, user.id))?.comment !== user.comment) return undefined;
  const stampEnd = 1 + COUNTED_MARK.length;
  if (entry.startsWith('S')) await recordSale(run, entry.slice(stampEnd));
  return entry.slice(1, stampEnd);
}

const ROWS_KEEP_MS = 10_000;

/** The same for many users in turn. Each read goes through all of a router's sales, so it is not made for each. */
export function waitingSaleRecorder(): (run: Run, user: HotspotUser) => Promise<void> {
  let last: { rows: WaitingRows; at: number } | undefined;
  return async (run, user) => {
    if (!startsValidity(user.comment)) return;
    if (!last || Math.abs(Date.now() - last.at) > ROWS_KEEP_MS) {
      last = { rows: await readWaitingRows(run), at: Date.now() };
    }
    await recordWaitingSale(run, user, last.rows);
  };
}
