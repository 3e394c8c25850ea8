import { EXCEPTIONS, type Exception } from './exceptions';
import { menusAbove, type CommandList, type Use } from './lists';
import { simulatorUses } from './simulator-uses';
import { manualUses, sourceUses } from './source-uses';

export interface Outcome {
  problems: string[];
  /** How many different names each reader found. */
  counts: Record<string, number>;
}

/** Each reader must find these, so that one which has gone blind cannot pass for a clean result. */
const LANDMARKS: Record<string, string[]> = {
  'typed commands': [
    '/ip/hotspot/user/add limit-uptime',
    '/execute as-string',
    '/ip/firewall/filter/set disabled',
  ],
  'scripts and advice': ['/ip/hotspot/user/set comment', '/foreach', '/system/device-mode/update hotspot'],
  manual: ['/certificate/add common-name'],
  simulator: ['/ip/hotspot/user/add limit-uptime'],
};

const commandsOf = ({ menus, verbs }: Use): string[] =>
  menus.flatMap((menu) => verbs.map((verb) => `${menu}/${verb}`));

/** Of each group of names, the router must have one: where the source leaves a choice, not all go together. */
function needsOf(use: Use): string[][] {
  return [
    ...use.menus.map((menu) => [menu]),
    ...use.verbs.map((verb) => use.menus.map((menu) => `${menu}/${verb}`)),
    ...use.args.map((name) => commandsOf(use).map((command) => `${command} ${name}`)),
  ];
}

function has({ menus, commands }: CommandList, name: string): boolean {
  const [path = '', argument] = name.split(' ');
  return argument ? (commands[path]?.includes(argument) ?? false) : menus.has(path) || path in commands;
}

function excuses({ names, from, splitOff }: Exception, name: string, version: string): boolean {
  const covered = names.some(
    (own) => name === own || name.startsWith(`${own}/`) || name.startsWith(`${own} `),
  );
  const isBefore = (other: string): boolean => version.localeCompare(other, 'en', { numeric: true }) < 0;
  return covered && (!from || isBefore(from)) && (!splitOff || !isBefore(splitOff));
}

/** Holds every command of the project in `root` against each list. */
export function checkCommands(root: string, lists: readonly CommandList[]): Outcome {
  const excepted = EXCEPTIONS.flatMap(({ names }) =>
    names.flatMap((name) => menusAbove(name.split(' ')[0] ?? '')),
  );
  const menus = new Set([...lists.flatMap((list) => [...list.menus]), ...excepted]);
  const { typed, texts } = sourceUses(root, menus);
  const read = { 'typed commands': typed, 'scripts and advice': texts, manual: manualUses(root, menus) };
  const found: Record<string, Set<string>> = {};
  const lacking = new Map<string, Set<string>>();

  for (const list of lists) {
    for (const [reader, uses] of Object.entries({ ...read, simulator: simulatorUses(list.version) })) {
      const names = (found[reader] ??= new Set());
      // The simulator is of this very version, so it has no call for a later one's names.
      const exceptions = EXCEPTIONS.filter(({ from }) => !from || reader !== 'simulator');
      const isKnown = (name: string): boolean =>
        has(list, name) || exceptions.some((exception) => excuses(exception, name, list.version));
      for (const use of uses) {
        const needs = needsOf(use);
        for (const name of needs.flat()) names.add(name);
        for (const choices of needs.filter((each) => !each.some(isKnown))) {
          const problem = `${use.where}: ${choices.join(' or ')}`;
          lacking.set(problem, (lacking.get(problem) ?? new Set<string>()).add(list.version));
        }
      }
    }
  }
  const blind = Object.entries(LANDMARKS).flatMap(([reader, names]) =>
    names
      .filter((name) => !found[reader]?.has(name))
      .map((name) => `The reader of ${reader} no longer finds ${name}`),
  );
  return {
    problems: [
      ...blind,
      ...[...lacking].map(([problem, versions]) => `${problem} is not in ${[...versions].join(', ')}`),
    ],
    counts: Object.fromEntries(Object.entries(found).map(([reader, { size }]) => [reader, size])),
  };
}
