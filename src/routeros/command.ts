/** A row as the router prints it: every value is text, and unset fields are absent. */
export type Row = Readonly<Record<string, string | undefined>>;

export interface Command {
  /** Such as `/ip/hotspot/user`; empty for a command at the root, like `execute`. */
  menu: string;
  /** `print`, `add`, `set`, `remove`, or any other verb of that menu. */
  verb: string;
  /** The rows to act on. */
  ids?: readonly string[];
  args?: Readonly<Record<string, string>>;
  /** Exact matches, all of which must hold. A list matches any of its values. */
  where?: Readonly<Record<string, string | readonly string[]>>;
  /** Words of the router's query stack that spare rows. Only an economy: a server may ignore them. */
  narrow?: readonly string[];
  /** The fields wanted. A router may send more. */
  fields?: readonly string[];
  /** For a menu that only real routers have: `where` is left to the router, so its fields need not be sent back. */
  routerFilters?: true;
}

export interface RunOptions {
  /** A person's action (the default) goes ahead of waiting polls. */
  priority?: 'action' | 'poll';
  /** For whole tables and writes of many rows, which may outlast the usual 8 s. */
  long?: boolean;
  /** Each character of the reply is one byte, for text that is not UTF-8. */
  asBytes?: boolean;
  /** Drops the command while it waits in the queue. Once sent it runs on, as it would on the router. */
  signal?: AbortSignal;
  /** Rows as they arrive, to show progress. Only the resolved list is known to be whole. */
  onRows?: (rows: readonly Row[]) => void;
}

/**
 * The one seam between the app and a router. Rejects only with a `RouterError`.
 * `add`, `count-only` and `execute` answer with one row that holds `ret`.
 */
export type Run = (command: Command, options?: RunOptions) => Promise<Row[]>;
