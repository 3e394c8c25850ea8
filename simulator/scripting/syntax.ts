export type Expression =
  | { kind: 'text'; text: string }
  /** An unquoted word, which takes its type from its spelling. */
  | { kind: 'bare'; text: string; at: number }
  | { kind: 'variable'; name: string }
  | { kind: 'not'; operand: Expression }
  | { kind: 'operation'; operator: string; operands: Expression[]; at: number }
  | Call
  | MenuCommand;

export interface Call {
  kind: 'call';
  name: string;
  operands: Expression[];
  at: number;
}

/** `name=value` in a command, or `name~pattern` after `where`. */
export interface Named {
  kind: 'named';
  name: string;
  operator: string;
  value: Expression;
}

export interface MenuCommand {
  kind: 'menu';
  menu: string;
  verb: string;
  /** Written `/ip/hotspot`, which RouterOS 6 cannot read. */
  slashed: boolean;
  operands: Expression[];
  named: Named[];
  at: number;
}

export type Statement =
  | { kind: 'local'; name: string; value?: Expression; at: number }
  | { kind: 'set'; name: string; value: Expression; at: number }
  | { kind: 'if'; condition: Expression; then: Statement[]; otherwise: Statement[] }
  | { kind: 'foreach'; name: string; list: Expression; body: Statement[] }
  | { kind: 'do'; body: Statement[]; onError?: Statement[] }
  | Call
  | MenuCommand;

/** Stops a script before its first line. `at` is an offset into the source. */
export class ScriptSyntaxError extends Error {
  constructor(
    message: string,
    readonly at: number,
  ) {
    super(message);
  }
}

/** Something that a router might guess at. `on-error` does not catch it, so that no test misses it. */
export class OutsideSubset extends Error {}

export const outsideSubset = (what: string): string => `outside the safe subset: ${what}`;
