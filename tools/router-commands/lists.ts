import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** What a real router of one version accepts: the names of the arguments of each `/menu/verb`. */
export interface CommandList {
  version: string;
  commands: Record<string, string[] | undefined>;
  menus: Set<string>;
}

/** A command that something in the project sends. Where the source leaves a choice, each choice is listed. */
export interface Use {
  where: string;
  menus: string[];
  /** Empty where a menu is only named. */
  verbs: string[];
  args: string[];
}

/** `/ip/hotspot/add` has the menus `/ip` and `/ip/hotspot`, and the root, whose path is empty. */
export function menusAbove(command: string): string[] {
  const parts = command.split('/');
  return parts.slice(1).map((_, depth) => parts.slice(0, depth + 1).join('/'));
}

/** Each file of the folder that is named like `7.24.json`. */
export function readLists(folder: string): CommandList[] {
  const files = readdirSync(folder).filter((file) => /^\d+(\.\d+)+\.json$/.test(file));
  if (files.length === 0) throw new Error(`${folder} holds no command list, such as 7.24.json`);
  return files
    .sort((one, other) => one.localeCompare(other, 'en', { numeric: true }))
    .map((file) => {
      const commands = JSON.parse(readFileSync(join(folder, file), 'utf8')) as CommandList['commands'];
      if (!Array.isArray(commands['/ip/hotspot/user/add']))
        throw new Error(`${file} does not map each /menu/verb to its arguments`);
      const menus = new Set(Object.keys(commands).flatMap(menusAbove));
      return { version: file.replace('.json', ''), commands, menus };
    });
}
