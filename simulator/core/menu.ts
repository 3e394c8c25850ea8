import type { Reply, Request } from './journal';
import type { Caller, Machine } from './machine';
import type { Changes, Row, StoredRow } from './table';

/** Checks a value and returns it as the router stores it, or `undefined` to unset the field. */
export type Field = (value: string, name: string, machine: Machine) => string | undefined;

export interface Menu {
  /** What the log calls a row. */
  noun?: string;
  /** The indexed field; `name` when left out. */
  key?: string;
  fields?: Record<string, Field>;
  readOnly?: readonly string[];
  defaults?: Row;
  /** Beside `print`. When left out: every editing verb if the menu has fields, otherwise none. */
  verbs?: readonly string[];
  /** Its rows have an order, and `add` takes `place-before`. */
  ordered?: true;
  /** The policy needed to change rows, beside `write`. */
  policy?: string;
  /** The refusal for a repeated name. */
  duplicate?: string;
  /** Set on menus that are one record instead of rows. */
  record?(machine: Machine, stored: Row): Row;
  view?(machine: Machine, row: Row): Row;
  /** May refuse the changes or add to them. */
  beforeSave?(machine: Machine, changes: Changes, row: StoredRow | undefined, caller: Caller): void;
  afterSave?(machine: Machine, row: StoredRow, before: Row | undefined): void;
  beforeRemove?(machine: Machine, row: StoredRow): void;
  commands?: Record<string, Command>;
}

export interface Command {
  policy?: string;
  parameters: readonly string[];
  run(machine: Machine, request: Request & { args: Row }, caller: Caller): Reply | undefined;
}
