import type { Run } from '@/routeros/command';
import { failedWith, malformedReply, RouterError } from '@/routeros/failure';
import type { Menu } from '@/routeros/menus/menu';
import { awaitScriptEffect, storedScripts } from '@/routeros/menus/stored-scripts';
import { userChanges, users, type HotspotUser, type UserFields } from '@/routeros/menus/users';
import { quoted, scriptMenu } from '@/routeros/values/script-text';

// A router stores bytes. Those typed in an old code page reach us as U+FFFD or, over REST, perhaps as Latin-1.
const MAY_BE_MISREAD = /[\u0080-\u00ff\ufffd]/;
const NOT_ASCII = /[\u0080-\uffff]/;

const RUNNER = 'hotspot-monitor-edit';
const LOOKS = 6;

/** Whether the text lost bytes on its way from a router. */
export const lostBytes = (text: string): boolean => text.includes('\ufffd');

/** For a copy whose lost bytes are not known, or cannot be written. */
export const readableText = (text: string): string => text.replace(/\ufffd+/g, '?');

/** In the ASCII start of a text, characters and bytes count alike. */
function split(text: string): [ascii: string, rest: string] {
  const at = text.search(NOT_ASCII);
  return at < 0 ? [text, ''] : [text.slice(0, at), text.slice(at)];
}

type Commented = Pick<HotspotUser, 'id' | 'comment'>;
type Args = Record<string, string>;

function editScript(
  path: string,
  { id, comment: old }: Commented,
  { comment = '', ...others }: Args,
): string {
  const menu = scriptMenu(path);
  const [[oldStart], [newStart]] = [split(old), split(comment)];
  const args = Object.entries(others).map(([name, value]) => ` ${name}=(${quoted(value)})`);
  if (!/^\*[0-9A-F]+$/.test(id)) throw malformedReply();
  const rest = `[:pick $Note ${oldStart.length} [:len $Note]]`;
  const set = `${menu} set $User comment=(${quoted(newStart)} . ${rest})${args.join('')}`;
  return [
    `:local User ${id}`,
    `:local Note [:tostr [${menu} get $User comment]]`,
    // A login may have stamped it since it was read.
    `:if ([:pick ("." . $Note) 0 ${oldStart.length + 1}] = (${quoted(`.${oldStart}`)})) do={${set}}`,
  ].join(';');
}

/** Runs a stored script, which every version can, and removes it. False when its work has not shown. */
export async function runOnce(run: Run, source: string, hasShown: () => Promise<boolean>): Promise<boolean> {
  // An earlier run may have been cut off.
  for (const { id } of await storedScripts.list(run, { name: RUNNER }, { long: true }))
    await storedScripts.remove(run, id);
  const id = await storedScripts.add(run, {
    name: RUNNER,
    policy: 'read,write',
    source,
  });
  try {
    await run({ menu: storedScripts.path, verb: 'run', ids: [id] }, { long: true });
    return await awaitScriptEffect(LOOKS, hasShown);
  } finally {
    await storedScripts.remove(run, id).catch(() => undefined);
  }
}

/**
 * Changes a row in one write. Where the new comment carries over text that may not have reached us intact,
 * the router copies that text itself, so that its bytes stay as they were.
 */
export async function setKeepingComment(
  run: Run,
  menu: Menu<Commented>,
  row: Commented,
  args: Args,
): Promise<void> {
  const { comment, ...others } = args;
  const [[, before], [, after]] = [split(row.comment), split(comment ?? '')];
  const plainly = (): Promise<void> => menu.set(run, row.id, args);
  if (!MAY_BE_MISREAD.test(before) || before.trimEnd() !== after.trimEnd()) return plainly();
  if (comment === row.comment) return menu.set(run, row.id, others);
  const changed = async (): Promise<boolean> => (await menu.get(run, row.id))?.comment !== row.comment;
  try {
    if (!(await runOnce(run, editScript(menu.path, row, args), changed)))
      throw new RouterError({ kind: 'timeout' });
  } catch (error) {
    if (!failedWith(error, 'unsupported') || lostBytes(before)) throw error;
    await plainly();
  }
}

export function setKeepingNote(run: Run, user: HotspotUser, fields: UserFields): Promise<void> {
  return setKeepingComment(run, users, user, userChanges(fields));
}
