import { Checker } from './check';
import { ScriptError, type ScriptHost, type ScriptQuirks, type ScriptResult } from './host';
import { CommandError, Interpreter } from './interpreter';
import { parse } from './parser';
import { outsideSubset, OutsideSubset, ScriptSyntaxError, type Statement } from './syntax';
import { fromSpelling, propertyReader, type Value } from './values';

// Hooks and scheduler entries run the same few texts again and again.
const CACHED_SCRIPTS = 64;
const parsed = new Map<string, Statement[]>();

function parseOnce(source: string): Statement[] {
  const statements = parsed.get(source) ?? parse(source);
  if (parsed.size >= CACHED_SCRIPTS) parsed.clear();
  parsed.set(source, statements);
  return statements;
}

function describe(error: unknown, source: string): string {
  const linesTo = (offset: number): string[] => source.slice(0, offset).split('\n');
  if (error instanceof ScriptSyntaxError) {
    const lines = linesTo(error.at);
    return `${error.message} (line ${lines.length} column ${(lines.at(-1)?.length ?? 0) + 1})`;
  }
  if (error instanceof CommandError) {
    const { menu, verb, at } = error.command;
    return `${error.message} (${menu}/${verb}; line ${linesTo(at).length})`;
  }
  if (error instanceof OutsideSubset) return outsideSubset(error.message);
  if (error instanceof ScriptError) return error.message;
  throw error;
}

/** Runs a script to its end or its first uncaught error. `variables` are what a hook is given. */
export function runScript(
  source: string,
  host: ScriptHost,
  variables: Readonly<Record<string, string>> = {},
  quirks: ScriptQuirks = {},
): ScriptResult {
  const output: string[] = [];
  const given = Object.entries(variables).map(([name, text]): [string, Value] => [
    name,
    (quirks.typedVariables ? fromSpelling(text) : null) ?? propertyReader(name)(text),
  ]);
  try {
    const escaped = quirks.refusesEscapedQuestionMark ? source.replaceAll('\\\\', '  ').indexOf('\\?') : -1;
    if (escaped >= 0) throw new ScriptSyntaxError('syntax error', escaped);
    const statements = parseOnce(source);
    new Checker(host).block(statements, Object.keys(variables));
    new Interpreter({ host, quirks, output }).block(statements, given);
    return { output };
  } catch (error) {
    return { output, error: describe(error, source) };
  }
}
