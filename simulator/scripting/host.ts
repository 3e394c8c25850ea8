/** A row's values as REST prints them: all text, with unset properties left out. */
export type ScriptRow = Readonly<Record<string, string>>;

/**
 * The router as a script sees it. A menu is written `/ip/hotspot/user`. Whatever the router
 * refuses (a duplicate, a missing row or right) is thrown as a `ScriptError`.
 */
export interface ScriptHost {
  /** Every property of a menu, set or not, or `undefined` when this router has no such menu. */
  properties(menu: string): readonly string[] | undefined;
  /** Every row of a menu, each with its `.id`. */
  rows(menu: string): Iterable<ScriptRow>;
  /** One row. Menus without rows, such as `/system/clock`, take no id. */
  get(menu: string, id?: string): ScriptRow;
  /** Returns the new row's id. */
  add(menu: string, values: ScriptRow): string;
  set(menu: string, id: string | undefined, values: ScriptRow): void;
  remove(menu: string, id: string): void;
  log(level: string, message: string): void;
  /**
   * Called before each statement. Anything it throws other than a `ScriptError` passes through
   * `on-error` and out of `runScript`, which is how a power cut ends a script.
   */
  beforeStatement?(): void;
}

/** A run-time error, which `on-error` catches. */
export class ScriptError extends Error {}

export interface ScriptResult {
  /** What `:put` printed, line by line. */
  output: string[];
  /** Why the script ended early, as the router words it. */
  error?: string;
}

/** Points that no real router has confirmed. Each is off by default, the likelier reading. */
export interface ScriptQuirks {
  /** On-login hands over a user such as `0123` or `5m` as a number or a time. */
  typedVariables?: boolean;
  /** `:pick` with an end past the text is an error, not clipped. */
  strictPick?: boolean;
  /** `:len`, `:pick` and `:find` count characters, not bytes. */
  countsCharacters?: boolean;
  /** `get` on an unset property gives "" instead of `nil`. */
  unsetIsEmptyText?: boolean;
  /** `get` on several ids, or none, reads the first or gives `nil` instead of failing. */
  lenientGet?: boolean;
  /** An unquoted `name=0123` in `where` matches the user `123`, instead of nothing. */
  looseWhere?: boolean;
  /** `\?` in a string is a syntax error. */
  refusesEscapedQuestionMark?: boolean;
}
