/** Every value is text, and unset fields are absent. */
export type Row = Record<string, string>;
export type StoredRow = Row & { '.id': string };
/** `undefined` unsets a field. */
export type Changes = Record<string, string | undefined>;

export const toId = (number: number): string => `*${number.toString(16).toUpperCase()}`;
export const idNumber = (id: string): number => parseInt(id.slice(1), 16);

/** The rows of one menu, indexed by id and by one more field. */
export class Table {
  nextId = 1;
  readonly watchers = new Set<(row: StoredRow, dead: boolean) => void>();
  private readonly byId = new Map<string, StoredRow>();
  private readonly byKey = new Map<string, StoredRow[]>();
  private readonly moving = new WeakMap<Row, () => Row>();

  constructor(readonly key: string) {}

  get size(): number {
    return this.byId.size;
  }

  all(): StoredRow[] {
    return [...this.byId.values()];
  }

  get(id: string): StoredRow | undefined {
    return this.byId.get(id);
  }

  /** The rows whose key is this value, in any letter case. */
  like(value: string): StoredRow[] {
    return [...(this.byKey.get(value.toLowerCase()) ?? [])];
  }

  named(value: string): StoredRow[] {
    return this.like(value).filter((row) => row[this.key] === value);
  }

  find(idOrName: string): StoredRow | undefined {
    return this.get(idOrName) ?? this.named(idOrName)[0];
  }

  /** `moving` supplies the fields that change with time, such as a session's uptime. */
  add(values: Changes, moving?: () => Row): StoredRow {
    const row: StoredRow = { '.id': values['.id'] ?? toId(this.nextId++) };
    if (values['.id']) this.nextId = Math.max(this.nextId, idNumber(row['.id']) + 1);
    this.byId.set(row['.id'], row);
    if (moving) this.moving.set(row, moving);
    this.write(row, values);
    return row;
  }

  update(row: StoredRow, changes: Changes): void {
    this.unindex(row);
    this.write(row, changes);
  }

  remove(row: StoredRow): void {
    if (this.get(row['.id']) !== row) return;
    this.byId.delete(row['.id']);
    this.unindex(row);
    this.watchers.forEach((watcher) => watcher(row, true));
  }

  moveBefore(row: StoredRow, next: StoredRow): void {
    const others = this.all().filter((other) => other !== row);
    others.splice(others.indexOf(next), 0, row);
    this.byId.clear();
    for (const each of others) this.byId.set(each['.id'], each);
  }

  clear(): void {
    this.byId.clear();
    this.byKey.clear();
  }

  current(row: Row): Row {
    const moving = this.moving.get(row);
    return moving ? { ...row, ...moving() } : row;
  }

  private write(row: StoredRow, changes: Changes): void {
    for (const field in changes) {
      const value = changes[field];
      if (value !== undefined) row[field] = value;
      else if (field !== '.id') delete row[field];
    }
    const key = row[this.key]?.toLowerCase();
    if (key !== undefined && !this.byKey.get(key)?.push(row)) this.byKey.set(key, [row]);
    this.watchers.forEach((watcher) => watcher(row, false));
  }

  private unindex(row: StoredRow): void {
    const key = row[this.key]?.toLowerCase();
    if (key === undefined) return;
    const others = this.like(key).filter((other) => other !== row);
    if (others.length) this.byKey.set(key, others);
    else this.byKey.delete(key);
  }
}
