import { type } from 'arktype';
import { sleep } from '@/lib/sleep';
import type { Run } from '../command';
import { defineMenu } from './menu';

/** Sales live here too, by the thousand: always list with a filter. */
export const storedScripts = defineMenu(
  '/system/script',
  type({ '.id': 'string', 'name?': 'string', 'comment?': 'string' }),
  (row) => ({ id: row['.id'], name: row.name ?? '', comment: row.comment ?? '' }),
);

/** Undefined when no script has this name. */
export async function readScriptSource(run: Run, name: string): Promise<string | undefined> {
  const print = { menu: storedScripts.path, verb: 'print', where: { name }, fields: ['source'] };
  return (await run(print, { long: true }))[0]?.source;
}

const LOOK_AGAIN_MS = 500;

/** Some routers may answer `run` before the script has ended. False when it has not shown after so many looks. */
export async function awaitScriptEffect(looks: number, hasShown: () => Promise<boolean>): Promise<boolean> {
  for (let look = 0; look < looks; look += 1) {
    if (await hasShown()) return true;
    await sleep(LOOK_AGAIN_MS);
  }
  return false;
}
