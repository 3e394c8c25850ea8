import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { launchChromium } from './chromium.mjs';
import { root } from './project.mjs';

const assets = join(root, 'assets');

/** `share` is how much of the picture's width the drawing takes. Android shows only the middle 61% of a layer. */
const icons = [
  { file: 'icon.png', drawing: 'ticket.svg', size: 1024, share: 0.9, ground: '#3B1A8F' },
  { file: 'android-foreground.png', drawing: 'ticket.svg', size: 1024, share: 0.56 },
  { file: 'android-monochrome.png', drawing: 'ticket-stencil.svg', size: 1024, share: 0.56 },
  { file: 'splash.png', drawing: 'ticket.svg', size: 1024, share: 1 },
  { file: 'notification.png', drawing: 'ticket-stencil.svg', size: 96, share: 1.1 },
];

const browser = await launchChromium();
for (const { file, drawing, size, share, ground = 'transparent' } of icons) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<style>body { margin: 0; overflow: hidden; background: ${ground} } svg { display: block; scale: ${share} }</style>` +
      readFileSync(join(assets, drawing), 'utf8'),
  );
  await page.screenshot({ path: join(assets, file), omitBackground: true });
}
await browser.close();
copyFileSync(join(assets, 'ticket.svg'), join(root, 'public/favicon.svg'));
