import type { Use } from './lists';

const PATH = /(?<=^|[\s[{;(])\/[a-z][\w-]*(?:[ /][a-z][\w-]*(?![\w=~-]))*/g;
const SCRIPT_WORD = /(?<=^|[\n[{;] *):([a-z]+) /g;

/** The names before `=` up to the end of the statement, but for those in a string or in brackets. */
function argumentNames(rest: string): string[] {
  let depth = 0;
  let own = '';
  for (const letter of rest.replace(/"(\\.|[^"\\])*"/g, '""')) {
    if ('[({'.includes(letter)) depth++;
    else if ('])}'.includes(letter)) depth--;
    if (depth < 0 || (depth === 0 && ';\n'.includes(letter))) break;
    if (depth === 0) own += letter;
  }
  // Conditions name properties, and the lists leave out those that can only be read.
  return own.replace(/\bwhere\b.*/, '').match(/(?<= )[a-z][\w-]*(?==)/g) ?? [];
}

/** The commands in a script or a line of advice. `menus` tells where a path ends and its verb begins. */
export function terminalUses(text: string, where: string, menus: ReadonlySet<string>): Use[] {
  const commands = [...text.matchAll(PATH)].flatMap(({ 0: path, index }): Use[] => {
    const words = path.slice(1).split(/[ /]/);
    // Any other path with slashes is a page of the app, or a web address.
    if (!menus.has(`/${words[0]}`) && !/^\/[\w-]+ /.test(path)) return [];
    const depth = words.findIndex((_, end) => !menus.has(`/${words.slice(0, end + 1).join('/')}`));
    if (depth < 0) return [{ where, menus: [`/${words.join('/')}`], verbs: [], args: [] }];
    const [menu, verb = ''] = [['', ...words.slice(0, depth)].join('/'), words[depth]];
    const rest = ` ${words.slice(depth + 1).join(' ')}${text.slice(index + path.length)}`;
    const args = verb === 'find' ? [] : argumentNames(rest);
    return [{ where, menus: [menu], verbs: [verb], args }];
  });
  const scriptWords = [...text.matchAll(SCRIPT_WORD)].map(([, verb = '']) => ({
    where,
    menus: [''],
    verbs: [verb],
    args: [],
  }));
  return [...commands, ...scriptWords];
}
