import { groupBy } from '@/lib/group-by';
import type { WallTime } from '@/routeros/values/wall-time';
import { dayOf } from '../days';
import { oldestFirst, type Entry, type Kind, type Unreadable } from './entry';

/**
 * Where a device has an entry from. `outbox` is on its way to the router. `carried` was worked out from what the
 * device held before there were books, and waits to be shared.
 */
export type Origin = 'router' | 'outbox' | 'carried';

/** What a customer paid. */
export type Payment = Entry<'counter' | 'member'>;

function append<Key, Item>(lists: Map<Key, Item[]>, key: Key, item: Item): void {
  const list = lists.get(key);
  if (list) list.push(item);
  else lists.set(key, [item]);
}

/** A router's entries in memory. What it answers does not depend on the order in which they were added. */
export class Books {
  /** Rows that are in no figure, by name. */
  readonly unreadable: { name: string; problem: Unreadable }[] = [];
  private readonly byId = new Map<string, Entry>();
  private readonly notFromRouter = new Map<string, Origin>();
  private readonly summarised = new Set<string>();
  private readonly undone = new Set<string>();
  private readonly byKind = new Map<Kind, Entry[]>();
  private readonly standing = new Map<Kind, readonly Entry[]>();
  private readonly byDay = new Map<WallTime, Payment[]>();

  /**
   * Clearing frees a row's name, so the router can come to hold two entries under one id. The one in a summary was
   * there first. Failing that, every device must still choose the same.
   */
  private outranks(entry: Entry, held: Entry, inSummary: boolean): boolean {
    if (this.originOf(held.id) !== 'router') return true;
    if (inSummary !== this.summarised.has(held.id)) return inSummary;
    return entry.at === held.at ? entry.device < held.device : entry.at < held.at;
  }

  /** The router's entry takes the place of a device's own with that id. False when nothing changed. */
  add(entry: Entry, origin: Origin = 'router', inSummary = false): boolean {
    const held = this.byId.get(entry.id);
    if (held) {
      if (origin !== 'router' || !this.outranks(entry, held, inSummary)) return false;
      this.standing.delete(held.kind);
      this.notFromRouter.delete(held.id);
    }
    this.byId.set(entry.id, entry);
    if (inSummary) this.summarised.add(entry.id);
    if (origin !== 'router') this.notFromRouter.set(entry.id, origin);
    append(this.byKind, entry.kind, entry);
    this.standing.delete(entry.kind);
    if (entry.kind === 'counter' || entry.kind === 'member') append(this.byDay, dayOf(entry.at), entry);
    if (entry.kind === 'undo') {
      this.undone.add(entry.of);
      this.standing.delete(this.byId.get(entry.of)?.kind ?? 'undo');
    }
    return true;
  }

  /** Undone or not. */
  get(id: string): Entry | undefined {
    return this.byId.get(id);
  }

  /** Undone or not. */
  entries(): Iterable<Entry> {
    return this.byId.values();
  }

  originOf(id: string): Origin | undefined {
    return this.notFromRouter.get(id) ?? (this.byId.has(id) ? 'router' : undefined);
  }

  carried(): Entry[] {
    return [...this.notFromRouter].flatMap(([id, origin]) => (origin === 'carried' && this.get(id)) || []);
  }

  isUndone(id: string): boolean {
    return this.undone.has(id);
  }

  private readonly stands = (entry: Entry): boolean =>
    this.byId.get(entry.id) === entry && !this.undone.has(entry.id);

  /** Those that have not been undone, oldest first. The same array until that kind changes. */
  all<Of extends Kind>(kind: Of): readonly Entry<Of>[] {
    const list =
      this.standing.get(kind) ?? this.byKind.get(kind)?.filter(this.stands).sort(oldestFirst) ?? [];
    this.standing.set(kind, list);
    return list as readonly Entry<Of>[];
  }

  paymentDays(): Iterable<WallTime> {
    return this.byDay.keys();
  }

  /** Those that have not been undone, oldest first. */
  paymentsOn(day: WallTime): Payment[] {
    return this.byDay.get(day)?.filter(this.stands).sort(oldestFirst) ?? [];
  }
}

/** A look-up that is built from the entries of one kind, and again only when those change. */
export function derived<Of extends Kind, Result>(
  kind: Of,
  build: (entries: readonly Entry<Of>[]) => Result,
): (books: Books) => Result {
  const built = new WeakMap<readonly Entry<Of>[], Result>();
  return (books) => {
    const entries = books.all(kind);
    if (!built.has(entries)) built.set(entries, build(entries));
    return built.get(entries) as Result;
  };
}

/** The entries of a kind under the value of a field, oldest first. */
export function grouped<Of extends Kind>(
  kind: Of,
  keyOf: (entry: Entry<Of>) => string,
): (books: Books) => ReadonlyMap<string, readonly Entry<Of>[]> {
  return derived(kind, (entries) => groupBy(entries, keyOf));
}
