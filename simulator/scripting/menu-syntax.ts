import {
  outsideSubset,
  ScriptSyntaxError,
  type Call,
  type Expression,
  type MenuCommand,
  type Named,
} from './syntax';

export const LOG_LEVELS = ['debug', 'info', 'warning', 'error'];

/** How many unnamed values each verb takes. Menus without rows take no id. */
const OPERAND_COUNTS: Record<string, number[] | undefined> = {
  find: [0],
  get: [1, 2],
  set: [0, 1],
  add: [0],
  remove: [1],
};

type Part = Named | Expression;

const isWord = (part: Part | undefined, word: string): boolean => part?.kind === 'bare' && part.text === word;

/** Drops the `where` and the `and`s of `where a=1 and b=2`. */
function conditions(parts: Part[]): Part[] {
  return parts.filter((part, index) => !isWord(part, index === 0 ? 'where' : 'and'));
}

/** Splits `/ip hotspot user set $Id comment=""` into its menu, verb and arguments. */
export function readMenuCommand(head: string, parts: Part[], at: number): Call | MenuCommand {
  const path = head.split('/').filter(Boolean);
  const slashed = path.length > 1;
  const endsInVerb = (): boolean =>
    Object.hasOwn(OPERAND_COUNTS, path.at(-1) ?? '') || (path[0] === 'log' && path.length === 2);

  let taken = 0;
  for (const part of parts) {
    if (endsInVerb() || part.kind !== 'bare') break;
    path.push(part.text);
    taken += 1;
  }
  const refuse = (): never => {
    throw new ScriptSyntaxError(outsideSubset(`/${path.join(' ')}`), at);
  };
  if (!endsInVerb()) refuse();

  const verb = path.at(-1) ?? '';
  const rest = verb === 'find' ? conditions(parts.slice(taken)) : parts.slice(taken);
  const named = rest.filter((part) => part.kind === 'named');
  const operands = rest.filter((part) => part.kind !== 'named');

  if (path[0] === 'log' && LOG_LEVELS.includes(verb)) {
    const message = [...operands, ...named.map(({ value }) => value)];
    return { kind: 'call', name: 'log', operands: [{ kind: 'bare', text: verb, at }, ...message], at };
  }
  if (!OPERAND_COUNTS[verb]?.includes(operands.length)) refuse();
  if (verb !== 'find' && named.some(({ operator }) => operator !== '=')) refuse();
  if ((verb === 'get' || verb === 'remove') && named.length > 0) refuse();
  // A nested `[find]` has no menu of its own, and is given its parent's when the script is checked.
  if (!head.startsWith('/') && head !== 'find') refuse();

  const menu = head.startsWith('/') ? `/${path.slice(0, -1).join('/')}` : '';
  return { kind: 'menu', menu, verb, slashed, operands, named, at };
}
