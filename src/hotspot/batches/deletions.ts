import type { RecordChange } from '@/platform/database/types';
import { groupBy } from '@/lib/group-by';
import { userNames, type HotspotUser } from '@/routeros/menus/users';
import { drop, put } from '@/storage/table';
import { batches } from '@/storage/tables/batches';
import { deletions, type Deletion } from '@/storage/tables/deletions';
import { voidDrafts } from '../books/cards';
import type { Draft } from '../books/entry';
import { entryChanges } from '../books/outbox';
import { batchOrigin, isCounterSale, renewalTag } from '../comment/origin';
import { hasCountedMark, readStamp } from '../comment/stamp';
import type { RouterTarget } from '../router-target';
import { sendEntries } from '../sales/send';
import type { ChangeOutcome } from '../users/change-users';
import { findUsers } from '../users/find-users';
import { isRefusal, untilStopped, type BulkResult } from '../users/outcome';
import { openDeviceRecords, type DeviceRecords } from '../voucher/evidence';
import { batchKeyNamed } from '../voucher/membership';
import { ALPHABETS, randomText } from './codes';

// A deleted card must never pass for a lost one, on any device, whenever this one is cut off. So the device and the
// books are told before the removal, and the books get the cards' marks only after it.

export type VoidReason = 'voided' | 'returned';

type Card = Deletion['cards'][number];
type Named = { name: string; comment?: string; uptime?: number };

function deletedAtChanges(
  { storage, routerId }: RouterTarget,
  names: readonly string[],
  deletedAt: number | undefined,
): RecordChange[] {
  const chosen = new Set(names);
  return storage.list(batches, routerId).flatMap((batch) => {
    if (!batch.codes.some(({ name }) => chosen.has(name))) return [];
    const codes = batch.codes.map((code) => (chosen.has(code.name) ? { ...code, deletedAt } : code));
    return [put(batches, batch, { ...batch, codes })];
  });
}

/** Nothing on this device puts these codes back on a router afterwards. */
export function markDeleted(target: RouterTarget, names: readonly string[]): Promise<void> {
  return target.storage.save(() => deletedAtChanges(target, names, Date.now()));
}

/** Those that the books must be told of. A card's sale already tells every device that it was not lost. */
function cardsAmong(users: readonly Named[], why: VoidReason, records: DeviceRecords): Card[] {
  return users.flatMap(({ name, comment = '', uptime = 0 }): Card[] => {
    const batch = batchKeyNamed(name, comment, records);
    if (
      batch === undefined ||
      records.sales.salesOf(name).some((sale) => batchOrigin(sale.comment)?.key === batch)
    )
      return [];
    const used = uptime > 0 || readStamp(comment) || hasCountedMark(comment) || renewalTag(comment);
    return [{ name, batch, why: used || records.sightings.has(name) ? 'spent' : why }];
  });
}

function voidsOf(cards: readonly Card[]): Draft[] {
  return [...groupBy(cards, ({ batch, why }) => why + batch).values()].flatMap((group) => {
    const names = group.map(({ name }) => name);
    return group[0] ? voidDrafts(group[0].batch, names, group[0].why) : [];
  });
}

/** For codes that are known to be off the router, and are to stay off it. */
export async function writeOff(target: RouterTarget, users: readonly Named[]): Promise<void> {
  const drafts = voidsOf(cardsAmong(users, 'voided', await openDeviceRecords(target)));
  const names = users.map(({ name }) => name);
  await target.storage.save(() => [
    ...deletedAtChanges(target, names, Date.now()),
    ...entryChanges(target, drafts),
  ]);
}

/** Voids the cards that are `gone`, and lets the `spared` be. The deletion stays for any that is neither. */
function conclude(target: RouterTarget, id: string, gone: string[], spared: string[]): Promise<void> {
  const { storage, routerId } = target;
  const [isGone, isKnown] = [new Set(gone), new Set([...gone, ...spared])];
  return storage.save(() => {
    const place = { routerId, id };
    const deletion = storage.get(deletions, place);
    const unmarked = deletedAtChanges(target, spared, undefined);
    if (!deletion) return unmarked;
    const drafts = voidsOf(deletion.cards.filter(({ name }) => isGone.has(name)));
    const cards = deletion.cards.filter(({ name }) => !isKnown.has(name));
    const ending: Draft[] =
      deletion.announced && cards.length === 0 ? [{ kind: 'undo', id: `over-${id}`, of: id }] : [];
    return [
      ...unmarked,
      ...entryChanges(target, [...drafts, ...ending]),
      cards.length > 0 ? put(deletions, place, { ...deletion, cards }) : drop(deletions, place),
    ];
  });
}

async function begin(target: RouterTarget, users: readonly Named[], why: VoidReason): Promise<Deletion> {
  const cards = cardsAmong(users, why, await openDeviceRecords(target));
  // Only these can be on offer to another device's Put back.
  const shared = [...new Set(cards.map(({ batch }) => batch))].filter(
    (key) => batchOrigin(key)?.maker === 'app' && !isCounterSale(key),
  );
  const id = `deleting-${randomText(ALPHABETS.mixed, 12)}`;
  const deletion = { id, startedAt: Date.now(), announced: shared.length > 0, cards };
  const names = users.map(({ name }) => name);
  await target.storage.save(() => [
    ...deletedAtChanges(target, names, deletion.startedAt),
    ...(cards.length > 0 ? [put(deletions, { routerId: target.routerId, id }, deletion)] : []),
    ...entryChanges(target, deletion.announced ? [{ kind: 'deleting', id, batches: shared }] : []),
  ]);
  return deletion;
}

/** Every deletion that the operator asks for goes through here. `remove` gives an outcome for each target. */
export async function deleteOnPurpose(
  target: RouterTarget,
  targets: readonly HotspotUser[],
  remove: () => Promise<BulkResult<ChangeOutcome>>,
  why: VoidReason = 'voided',
): Promise<BulkResult<ChangeOutcome>> {
  const { id, announced } = await begin(target, targets, why);
  const unsent = targets.map((): ChangeOutcome => ({ state: 'pending' }));
  const announcing = await untilStopped(unsent, async () => void (announced && (await sendEntries(target))));
  // A router that will not take the entry must not keep a stolen card alive.
  const result = announcing.stoppedBy && !isRefusal(announcing.stoppedBy) ? announcing : await remove();
  const having = (...states: ChangeOutcome['state'][]): string[] =>
    targets
      .filter((_, index) => states.includes(result.outcomes[index]?.state ?? 'pending'))
      .map(({ name }) => name);
  // The outcomes matter more, and `finishDeletions` makes up for a failure here.
  await conclude(target, id, having('done', 'gone'), having('pending', 'failed', 'skipped')).catch(
    () => undefined,
  );
  return result;
}

/** Until then a removal may still be on its way, or waiting in the router's queue. */
const UNDER_WAY_MS = 30 * 60_000;

/** Looks on the router for the cards of deletions that a crash or a lost reply left open. */
export async function finishDeletions(target: RouterTarget): Promise<void> {
  for (const { id, startedAt, cards } of target.storage.list(deletions, target.routerId)) {
    const names = cards.map(({ name }) => name);
    const present = new Set((await findUsers(target.run, userNames, 'name', names)).map(({ name }) => name));
    const isOver = Math.abs(Date.now() - startedAt) > UNDER_WAY_MS;
    const gone = names.filter((name) => !present.has(name));
    await conclude(target, id, gone, isOver ? [...present] : []);
  }
}
