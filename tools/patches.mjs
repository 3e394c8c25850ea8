import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { root } from './project.mjs';

/** Applies patches/ to the installed packages, unless that is done. Throws if one no longer fits. */
export async function applyPatches(project = root) {
  // Loaded late, since it may have been installed a moment ago.
  const { applyPatch, parsePatch, reversePatch } = await import('diff');
  for (const name of readdirSync(join(project, 'patches'))) {
    for (const change of parsePatch(readFileSync(join(project, 'patches', name), 'utf8'))) {
      const file = join(project, change.newFileName);
      const text = existsSync(file) ? readFileSync(file, 'utf8') : '';
      if (applyPatch(text, reversePatch(change)) !== false) continue;
      const addsFile = change.hunks[0].oldLines === 0;
      const patched = addsFile && text ? false : applyPatch(text, change);
      if (patched === false) {
        throw new Error(
          `patches/${name} does not fit ${change.newFileName}. Run \`npm ci\`. If the package was upgraded, make the patch again.`,
        );
      }
      // The file may be a hard link into a store that other projects share.
      rmSync(file, { force: true });
      writeFileSync(file, patched);
    }
  }
}
