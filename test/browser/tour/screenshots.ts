import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { startBrowserApp } from '@test/support/browser';
import { firstPagePicture, printedPdf } from '@test/support/printed-pages';
import { CHAPTERS, walk } from './tour';
import { show, VIEWS } from './views';

const root = join(__dirname, '../../..');
/** The stops that the README and the manual show, and their names there. */
const PUBLISHED = {
  dashboard: 'dashboard',
  ticket: 'ticket',
  'check-expired': 'check',
  sales: 'sales',
  users: 'users',
};

async function publish(page, stop) {
  const images = join(root, 'docs/images');
  if (stop in PUBLISHED) await page.screenshot({ path: join(images, `${PUBLISHED[stop]}.png`) });
  if (stop === 'print-sheet')
    writeFileSync(join(images, 'sheet.png'), firstPagePicture(await printedPdf(page), 80));
}

/** `npm run screenshots -- [--view phone]... [chapter]...` */
async function main() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { view: { type: 'string', multiple: true, default: Object.keys(VIEWS) } },
  });
  const chapters = positionals.length > 0 ? positionals : Object.keys(CHAPTERS);
  if (!chapters.every((name) => name in CHAPTERS) || !values.view.every((name) => name in VIEWS))
    throw new Error(
      `Chapters: ${Object.keys(CHAPTERS).join(', ')}. Views: ${Object.keys(VIEWS).join(', ')}.`,
    );

  async function shoot(page, stop) {
    if (stop in PUBLISHED) await page.locator('[data-sonner-toast]').waitFor({ state: 'detached' });
    for (const view of values.view) {
      await show(page, view);
      await page.screenshot({ path: join(root, 'screenshots', view, `${stop}.png`), animations: 'disabled' });
    }
    await show(page, 'phone');
    await publish(page, stop);
  }

  const app = await startBrowserApp();
  for (const chapter of chapters) {
    await walk(app, chapter, shoot).then(
      () => console.log(`Shot ${chapter}`),
      (error) => {
        console.error(`${chapter} stopped early:`, error);
        process.exitCode = 1;
      },
    );
  }
  await app.close();
}

void main();
