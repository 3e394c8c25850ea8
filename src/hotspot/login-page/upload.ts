import type { Run } from '@/routeros/command';
import { failedWith } from '@/routeros/failure';
import { files, makeTextFile } from '@/routeros/menus/files';
import { awaitScriptEffect } from '@/routeros/menus/stored-scripts';
import { OPTIONAL_FILES, type PageFiles } from './page/page-files';
import { makeStockFolder, type Spelling } from './scratch';

/** Half a second apart. */
const LOOKS = 30;

type Stored = ReturnType<typeof files.parse>;

interface Upload {
  run: Run;
  spell: Spelling;
  onProgress?: (done: number, total: number) => void;
}

/** Rows and sizes lag behind a write by seconds. Undefined when the files never get there. */
async function awaitFiles(
  run: Run,
  names: string[],
  isReady: (file: Stored) => boolean,
): Promise<Stored[] | undefined> {
  let stored: Stored[] = [];
  const ready = await awaitScriptEffect(LOOKS, async () => {
    stored = await files.list(run, { name: names });
    return names.every((name) => stored.some((file) => file.name === name && isReady(file)));
  });
  return ready ? stored : undefined;
}

/** False on a router from before 7.9, which has no such command. */
async function addAll({ run, onProgress }: Upload, wanted: Map<string, string>): Promise<boolean> {
  for (const [done, [name, contents]] of [...wanted].entries()) {
    try {
      await files.add(run, { name, contents });
    } catch (error) {
      if (done === 0 && failedWith(error, 'unsupported')) return false;
      throw error;
    }
    onProgress?.(done + 1, wanted.size);
  }
  return true;
}

async function overwriteStock(
  { run, spell, onProgress }: Upload,
  folder: string,
  wanted: Map<string, string>,
): Promise<void> {
  const names = [...wanted.keys()];
  await makeStockFolder(run, folder, spell);
  const stock = names.filter((name) => !name.endsWith('.txt') || name.endsWith('/errors.txt'));
  if (!(await awaitFiles(run, stock, ({ size }) => size > 0))) return;
  for (const name of names) if (!stock.includes(name)) await makeTextFile(run, name);
  // A listing that is still being saved would overwrite what is written now.
  const stored = (await awaitFiles(run, names, ({ size }) => size > 0)) ?? [];
  for (const [done, { id, name }] of stored.entries()) {
    await files.set(run, id, { contents: wanted.get(name) ?? '' });
    onProgress?.(done + 1, wanted.size);
  }
}

/** Fills a new folder. True once the router lists every file at its full size. */
export async function uploadPage(upload: Upload, folder: string, page: PageFiles): Promise<boolean> {
  const wanted = new Map(Object.entries(page).map(([name, contents]) => [`${folder}/${name}`, contents]));
  if (!(await addAll(upload, wanted))) {
    for (const name of OPTIONAL_FILES) wanted.delete(`${folder}/${name}`);
    await overwriteStock(upload, folder, wanted);
  }
  const whole = await awaitFiles(
    upload.run,
    [...wanted.keys()],
    ({ name, size }) => size === wanted.get(name)?.length,
  );
  return whole !== undefined;
}
