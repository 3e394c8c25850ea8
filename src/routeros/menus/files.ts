import { type } from 'arktype';
import type { Run } from '../command';
import { readCount } from '../values/scalars';
import { defineMenu } from './menu';

/** The most that every version reads and writes in one file. */
export const MOST_FILE_BYTES = 4095;

/** Folders are rows too. A name is the whole path. */
export const files = defineMenu(
  '/file',
  type({ '.id': 'string', 'name?': 'string', 'size?': 'string' }),
  (row) => ({
    id: row['.id'],
    name: row.name ?? '',
    size: readCount(row.size),
  }),
);

/** Undefined for a file that is missing, or too large to be read. */
export async function readFile(run: Run, name: string): Promise<string | undefined> {
  return (await run({ menu: files.path, verb: 'print', where: { name }, fields: ['contents'] }))[0]?.contents;
}

/** Before 7.9 the only new file is a saved listing, in a folder that exists, and its name ends in `.txt`. */
export async function makeTextFile(run: Run, name: string): Promise<void> {
  await run({ menu: files.path, verb: 'print', args: { file: name.replace(/\.txt$/, '') } });
}
