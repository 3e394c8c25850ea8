import { newUserArgs } from '@/routeros/menus/users';
import { versionAtLeast } from '@/routeros/values/scalars';
import { quoted } from '@/routeros/values/script-text';
import type { NewUser } from './new-user';

/** Scripts cost two requests at the least: the script and the read-back. */
const FEWEST_WORTH_A_SCRIPT = 4;
/** Few enough that the progress bar moves, and that a slow board ends well within its 60 s. */
const USERS_PER_SCRIPT = 50;
/** Half of what a router accepts. */
const SCRIPT_CHARS = 32_000;

/** Before 7.8 a router cannot wait for a script to end. */
export function scriptsAreQuicker(version: string, count: number): boolean {
  return count >= FEWEST_WORTH_A_SCRIPT && versionAtLeast(version, 7, 8);
}

function argument([name, value]: [string, string]): string {
  const text = quoted(value);
  return text.includes('\\') ? `${name}=(${text})` : `${name}=${text}`;
}

/** A refusal is swallowed here. The plain add that follows for a missing user brings its message. */
function statement(user: NewUser): string {
  return `:do { /ip hotspot user add ${Object.entries(newUserArgs(user)).map(argument).join(' ')} } on-error={}`;
}

/** Scripts that add the users in order, each with the number of users in it. */
export function* addScripts(wanted: readonly NewUser[]): Generator<{ script: string; count: number }> {
  let statements: string[] = [];
  let length = 0;
  for (const user of wanted) {
    const next = statement(user);
    if (statements.length === USERS_PER_SCRIPT || (length > 0 && length + next.length > SCRIPT_CHARS)) {
      yield { script: statements.join('; '), count: statements.length };
      statements = [];
      length = 0;
    }
    statements.push(next);
    length += next.length;
  }
  if (length > 0) yield { script: statements.join('; '), count: statements.length };
}
