import { type } from 'arktype';
import { unicodeEscaped } from '@/lib/unicode-escaped';
import type { Run } from '@/routeros/command';
import { readFile } from '@/routeros/menus/files';
import { editionIn } from './edition';
import type { Hotspot } from './hotspots';

/** In the page's own folder, so that any device finds it. It holds only the names of folders. */
export const WAY_BACK_FILE = 'way-back.txt';

const wayBack = type({ folder: 'string', override: 'string', addedPap: 'boolean' });
const byProfileId = type('string.json.parse').to({ '[string]': wayBack });

/** What a hotspot had before our first page. */
export type WayBack = typeof wayBack.infer;

export const writeWaysBack = (ways: Record<string, WayBack>): string =>
  unicodeEscaped(JSON.stringify(ways), /[^ -~]|\$/g);

/** Where the note is lost, it leads to the folder that a router starts with. */
export async function readWayBack(run: Run, { id, folder, override }: Hotspot): Promise<WayBack> {
  if (!editionIn(folder)) return { folder, override, addedPap: false };
  const ways = byProfileId((await readFile(run, `${folder}/${WAY_BACK_FILE}`)) ?? '');
  const noted = ways instanceof type.errors ? undefined : ways[id];
  const way = noted ?? { folder: folder.replace(/[^/]+$/, 'hotspot'), override: '', addedPap: false };
  // Someone has since put a page of their own over ours.
  return { ...way, override: override || way.override };
}
