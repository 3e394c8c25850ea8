import { oneAtATime } from '@/lib/one-at-a-time';
import { randomId } from '@/platform/random';
import type { Run } from '@/routeros/command';
import { failedWith } from '@/routeros/failure';
import { files } from '@/routeros/menus/files';
import { pageFolders } from '@/routeros/menus/page-folders';
import { hasDiskRoom, resource } from '@/routeros/menus/resource';
import { dueStep, takeStep, type Wish } from '../setup/step';
import { folderName, type Edition } from './edition';
import { readHotspots, refusesLinks, servesOurPage, type Hotspot } from './hotspots';
import type { PageContent } from './page/content';
import { MOST_PAGE_BYTES, pageFiles } from './page/page-files';
import { learnSpelling, removeUnusedPages, type Spelling } from './scratch';
import { uploadPage } from './upload';
import { readWayBack, WAY_BACK_FILE, writeWaysBack, type WayBack } from './way-back';

/** With any but `done`, customers still get the page that they had. `lacks-right`: the account needs `write` and `ftp`. */
export type PageOutcome = {
  kind: 'done' | 'lacks-right' | 'no-hotspot' | 'no-room' | 'not-stored' | 'no-old-page';
};

/** An older router needs room for its stock pages too. */
const ROOM = 3 * MOST_PAGE_BYTES;

const inTurn = oneAtATime();

function change(work: () => Promise<PageOutcome['kind']>): Promise<PageOutcome> {
  return inTurn(async () => {
    try {
      return { kind: await work() };
    } catch (error) {
      if (failedWith(error, 'forbidden')) return { kind: 'lacks-right' };
      throw error;
    }
  });
}

/** One write for each hotspot, so that it serves either the old folder or the new one. */
async function serve(
  run: Run,
  spell: Spelling,
  hotspot: Hotspot,
  to: Omit<Hotspot, 'id' | 'name'>,
): Promise<void> {
  const wish: Wish = {
    purpose: 'serve-pages',
    subject: hotspot.name,
    menu: pageFolders.path,
    key: { name: hotspot.name },
    after: {
      'html-directory': spell(to.folder),
      'html-directory-override': spell(to.override),
      ...(to.loginBy !== hotspot.loginBy && { 'login-by': to.loginBy }),
    },
  };
  const due = await dueStep(run, wish);
  if (due) await takeStep(run, due);
}

/** The page is in place by now, so a failure here only leaves files for the next time. */
async function tidyAfter(run: Run, before: readonly Hotspot[]): Promise<void> {
  await removeUnusedPages(run, (name) => before.some(({ folder }) => folder === name)).catch(() => undefined);
}

/** Uploads into a new folder, and only then turns every hotspot to it. After a failure it can simply be called again. */
export function publishPage(
  run: Run,
  content: PageContent,
  edition: Edition,
  onProgress?: (done: number, total: number) => void,
): Promise<PageOutcome> {
  return change(async () => {
    const hotspots = await readHotspots(run);
    if (hotspots.length === 0) return 'no-hotspot';
    await removeUnusedPages(run);
    const [board, flash] = await Promise.all([resource.only(run), files.list(run, { name: 'flash' })]);
    if (!hasDiskRoom(board, ROOM)) return 'no-room';

    const ways: Record<string, WayBack> = {};
    for (const hotspot of hotspots) {
      const way = await readWayBack(run, hotspot);
      ways[hotspot.id] = { ...way, addedPap: way.addedPap || refusesLinks(hotspot) };
    }
    const unique = randomId().slice(0, 6);
    const folder = (flash.length > 0 ? 'flash/' : '') + folderName(edition, unique);
    const spell = await learnSpelling(run, flash.length > 0);
    const page = { ...pageFiles(content, unique), [WAY_BACK_FILE]: writeWaysBack(ways) };
    if (!(await uploadPage({ run, spell, onProgress }, folder, page))) return 'not-stored';

    for (const hotspot of hotspots) {
      const loginBy = [hotspot.loginBy, refusesLinks(hotspot) && 'http-pap'].filter(Boolean).join(',');
      await serve(run, spell, hotspot, { folder, override: '', loginBy });
    }
    await tidyAfter(run, hotspots);
    return 'done';
  });
}

/** Turns every hotspot that serves our page back to the one that it had, which was never touched. */
export function restoreOldPage(run: Run): Promise<PageOutcome> {
  return change(async () => {
    const hotspots = (await readHotspots(run)).filter(servesOurPage);
    const names = new Set((await files.list(run, undefined, { long: true })).map(({ name }) => name));
    const hasPage = (folder: string): boolean =>
      ['', 'flash/'].some((root) => names.has(`${root}${folder.replace(/^\/|\/$/g, '')}/login.html`));
    const ways = await Promise.all(
      hotspots.map(async (hotspot) => ({ hotspot, ...(await readWayBack(run, hotspot)) })),
    );
    if (!ways.every(({ folder, override }) => hasPage(folder) || hasPage(override))) return 'no-old-page';

    const spell = await learnSpelling(run, names.has('flash'));
    for (const { hotspot, addedPap, ...way } of ways) {
      const methods = hotspot.loginBy.split(',').filter((method) => !addedPap || method !== 'http-pap');
      await serve(run, spell, hotspot, { ...way, loginBy: methods.join(',') || hotspot.loginBy });
    }
    await tidyAfter(run, hotspots);
    return 'done';
  });
}

/** A power cut soon after a write can leave a file empty, and someone may have deleted the folder. */
export async function isDamaged(run: Run, hotspots: readonly Hotspot[]): Promise<boolean> {
  const ours = hotspots.filter(servesOurPage);
  const stored = ours.length > 0 ? await files.list(run, undefined, { long: true }) : [];
  return ours.some(({ folder }) => {
    const own = stored.filter(({ name }) => name.startsWith(`${folder}/`) && /\.(html|js|txt)$/.test(name));
    return own.some(({ size }) => size === 0) || !own.some(({ name }) => name === `${folder}/login.html`);
  });
}
