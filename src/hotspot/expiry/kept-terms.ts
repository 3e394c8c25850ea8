import { groupBy } from '@/lib/group-by';
import type { Run } from '@/routeros/command';
import { RouterError } from '@/routeros/failure';
import type { Profile } from '@/routeros/menus/profiles';
import { hasDiskRoom, resource } from '@/routeros/menus/resource';
import { storedScripts } from '@/routeros/menus/stored-scripts';
import { users, type HotspotUser } from '@/routeros/menus/users';
import type { Draft } from '../books/entry';
import { booksNow } from '../books/outbox';
import { repriceDrafts } from '../books/repricing';
import { batchComment, batchOrigin, isCounterSale } from '../comment/origin';
import { startsValidity } from '../comment/stamp';
import { KEPT_KEY_LENGTH, readPlanHeader, termsOf, type PlanTerms } from '../plan';
import type { RouterTarget } from '../router-target';
import { KEPT_TERMS } from '../scripts/first-login';
import { digest } from '../scripts/seal';
import { issuedCodeWasUsed } from '../voucher/departed';
import { expiryOf, isEnded } from '../voucher/ending';
import { readEvidence, type Evidence } from '../voucher/evidence';
import {
  keptRow,
  keptRowName,
  ownTermsOf,
  readKeptTerms,
  sameTerms,
  type KeptTerms,
  type OwnTerms,
} from '../voucher/own-terms';
import { standingOf } from '../voucher/standing';
import { voucherStatus } from '../voucher/status';

/** What an edit of a plan's price or validity must leave on the router. */
export interface TermsChange {
  /** For the plan's header. */
  kept: PlanTerms['kept'];
  /** By name: the rows that the plan has, and those that it should have. */
  present: KeptTerms;
  wanted: ReadonlyMap<string, OwnTerms>;
  /** Tell the books of the batches whose unsold cards follow the plan. */
  entries: Draft[];
}

type Named = Pick<HotspotUser, 'name' | 'profile' | 'comment'>;
type Rows = Pick<TermsChange, 'present' | 'wanted'>;

export const rowsOf = (key: string, all: KeptTerms): KeptTerms =>
  new Map([...all].filter(([name]) => name.startsWith(KEPT_TERMS + key)));

export const keyFor = (seed: string): string => digest(seed).slice(0, KEPT_KEY_LENGTH);

/** This device's unused cards of the plan. One that the router lacks may yet be put back, or its sale be finished. */
function cardsMadeFor({ id, name: profile }: Profile, evidence: Evidence): Named[] {
  return [...evidence.issued].flatMap(([name, { batch, code }]) => {
    const isLive = (code.voidedAt ?? code.deletedAt) === undefined;
    const isDue = isLive && (batch.profile === profile || batch.profileId === id);
    return isDue && !issuedCodeWasUsed(name, evidence)
      ? { name, profile, comment: batchComment(batch.id) }
      : [];
  });
}

/** Undefined when the edit leaves price and validity alone, or the profile had no terms that a voucher could keep. */
export async function planTermsChange(
  target: RouterTarget,
  profile: Profile,
  terms: OwnTerms,
  reachesStock: boolean,
): Promise<TermsChange | undefined> {
  const before = readPlanHeader(profile.onLogin);
  if (!before || sameTerms(before, terms)) return undefined;
  const evidence = await readEvidence(target);
  const members = await users.list(target.run, { profile: profile.name }, { long: true });
  const key = before.kept?.key ?? keyFor(profile.id + profile.name);
  // A first try that was cut off may have left rows, which the plan does not name yet.
  const present = rowsOf(key, before.kept ? evidence.kept : await readKeptTerms(target.run));

  const wanted = new Map<string, OwnTerms>();
  const repriced = new Set<string>();
  const unstamped = members.filter(({ comment }) => startsValidity(comment));
  const byComment = groupBy(unstamped, ({ comment }) => comment);
  for (const [comment, group] of byComment) {
    const owed = group.map((user) => {
      const own = ownTermsOf(user, evidence);
      const isStock = standingOf(user, voucherStatus(user, evidence), evidence) === 'unused';
      if (isStock && reachesStock) repriced.add(batchOrigin(comment)?.key ?? comment);
      return { name: user.name, own: isStock && reachesStock ? terms : own };
    });
    // Any other comment may be given to a later voucher too.
    const isOneBatch =
      batchOrigin(comment)?.key === comment && owed.every(({ own }) => sameTerms(own, owed[0]?.own ?? own));
    for (const { name, own } of owed) {
      if (!sameTerms(own, terms)) wanted.set(keptRowName(key, comment, isOneBatch ? '' : name), own);
    }
  }
  for (const card of cardsMadeFor(profile, evidence)) {
    if (byComment.has(card.comment)) continue;
    const own = ownTermsOf(card, evidence);
    if (reachesStock && !isCounterSale(card.comment)) repriced.add(card.comment);
    else if (!sameTerms(own, terms)) wanted.set(keptRowName(key, card.comment), own);
  }
  // Any other batch with no card on the router may yet be resumed or put back.
  for (const [name, own] of before.kept && !reachesStock ? present : []) {
    const comment = name.slice(keptRowName(key, '').length);
    if (name === keptRowName(key, comment) && !byComment.has(comment) && !isCounterSale(comment))
      wanted.set(name, own);
  }

  const anyRunning = members.some((user) => expiryOf(user) !== undefined && !isEnded(user));
  const running = anyRunning ? Math.max(before.validity, before.kept?.longest ?? 0) : 0;
  const longest = [...wanted.values()].reduce((most, { validity }) => Math.max(most, validity), running);
  const kept = wanted.size > 0 || longest > terms.validity ? { key, longest } : undefined;
  const entries = repriceDrafts(evidence.books, [...repriced], terms, booksNow(target));
  return { kept, present, wanted, entries };
}

/** Comes before the plan's new script, under which a voucher without its row would get the new terms. */
export async function addKeptTerms(run: Run, { present, wanted }: Rows): Promise<void> {
  // A full disk would keep the new script and forget the rows.
  if (wanted.size > 0 && !hasDiskRoom(await resource.only(run), 0))
    throw new RouterError({ kind: 'disk-full' });
  for (const [name, terms] of wanted) {
    const row = present.get(name);
    if (!row) await storedScripts.add(run, keptRow(name, terms));
    else if (!sameTerms(row, terms)) await storedScripts.set(run, row.id, keptRow(name, terms));
  }
}

export async function dropUnwantedTerms(run: Run, { present, wanted }: Rows): Promise<void> {
  for (const [name, { id }] of present) if (!wanted.has(name)) await storedScripts.remove(run, id);
}

export async function forgetKeptTerms(run: Run, profile: Profile): Promise<void> {
  const key = termsOf(profile).kept?.key;
  if (key)
    await dropUnwantedTerms(run, { present: rowsOf(key, await readKeptTerms(run)), wanted: new Map() });
}
