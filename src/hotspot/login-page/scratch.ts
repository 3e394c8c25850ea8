import type { Run } from '@/routeros/command';
import { RouterError } from '@/routeros/failure';
import { files } from '@/routeros/menus/files';
import { interfaces } from '@/routeros/menus/interfaces';
import { pageFolders, pageServers, resetPages } from '@/routeros/menus/page-folders';
import { removeThrowaways } from '@/routeros/menus/throwaways';
import { FOLDER_MARK } from './edition';
import { SCRATCH } from './hotspots';

// What cannot be tried on a live hotspot is done on a server profile that no customer meets.

/** Turns a folder's path into what this router must be told. */
export type Spelling = (folder: string) => string;

const PROBE = `${FOLDER_MARK}-probe`;

function removeScratch(run: Run): Promise<void> {
  return removeThrowaways(
    run,
    [pageServers, pageFolders].map(({ path }) => ({ menu: path, field: 'name', values: [SCRATCH] })),
  );
}

/** The rows are gone afterwards. After a cut link, the next use removes them. */
async function withScratch<Result>(
  run: Run,
  folder: string,
  work: (id: string) => Promise<Result>,
): Promise<Result> {
  await removeScratch(run);
  try {
    return await work(await pageFolders.add(run, { name: SCRATCH, 'html-directory': folder }));
  } finally {
    await removeScratch(run);
  }
}

/** Some versions put `flash/` before any folder that they are told, and a wrong guess leaves customers a 404. */
export async function learnSpelling(run: Run, hasFlash: boolean): Promise<Spelling> {
  const stored = hasFlash && (await withScratch(run, PROBE, (id) => pageFolders.get(run, id)));
  return stored && stored.folder.startsWith('flash/')
    ? (folder) => folder.replace(/^flash\//, '')
    : (folder) => folder;
}

/** Has the router fill a new folder with its stock pages. That takes a server, which is never switched on. */
export function makeStockFolder(run: Run, folder: string, spell: Spelling): Promise<void> {
  return withScratch(run, spell(folder), async (id) => {
    const [stored, servers, ports] = await Promise.all([
      pageFolders.get(run, id),
      pageServers.list(run),
      interfaces.list(run),
    ]);
    const free = ports.find(({ name }) => !servers.some(({ interfaceName }) => interfaceName === name));
    // The reset overwrites whichever folder the profile names.
    if (stored?.folder !== folder || !free)
      throw new RouterError({ kind: 'unsupported', detail: 'reset-html' });
    const server = { name: SCRATCH, interface: free.name, profile: SCRATCH, disabled: 'yes' };
    await resetPages(run, await pageServers.add(run, server));
  });
}

/** Removes our folders that no server profile names: old pages, and uploads that were cut off. */
export async function removeUnusedPages(
  run: Run,
  only: (folder: string) => boolean = () => true,
): Promise<void> {
  await removeScratch(run);
  const [stored, profiles] = await Promise.all([
    files.list(run, undefined, { long: true }),
    pageFolders.list(run),
  ]);
  const used = profiles.flatMap(({ folder, override }) => [folder, override]);
  const ours = new RegExp(`^(flash/)?${FOLDER_MARK}-[\\w-]+$`);
  for (const { id, name } of stored)
    if (
      ours.test(name) &&
      (only(name) || name.endsWith(PROBE)) &&
      !used.some((folder) => folder.endsWith(name))
    )
      await files.remove(run, id);
}
