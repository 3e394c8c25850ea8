import type { Run } from '@/routeros/command';
import { failedWith, malformedReply, RouterError } from '@/routeros/failure';
import { awaitScriptEffect, storedScripts } from '@/routeros/menus/stored-scripts';
import { userChanges, users, type HotspotUser, type UserFields } from '@/routeros/menus/users';
import { quoted } from '@/routeros/values/script-text';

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

function editScript({ id, comment: old }: HotspotUser, { comment = '', ...others }: UserFields): string {
  const [[oldStart], [newStart]] = [split(old), split(comment)];
  const args = Object.entries(userChanges(others)).map(([name, value]) => ` ${name}=(${quoted(value)})`);
  if (!/^\*[0-9A-F]+$/.test(id)) throw malformedReply();
  const rest = `[:pick $Note ${oldStart.length} [:len $Note]]`;
  const set = `/ip hotspot user set $User comment=(${quoted(newStart)} . ${rest})${args.join('')}`;
  return [
    `:local User ${id}`,
    `:local Note [:tostr [/ip hotspot user get $User comment]]`,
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

async function editOnRouter(run: Run, user: HotspotUser, fields: UserFields): Promise<void> {
  const changed = async (): Promise<boolean> => (await users.get(run, user.id))?.comment !== user.comment;
  if (!(await runOnce(run, editScript(user, fields), changed))) throw new RouterError({ kind: 'timeout' });
}

/**
 * Changes a user in one write. Where the new comment carries over text that may not have reached us intact,
 * the router copies that text itself, so that its bytes stay as they were.
 */
export async function setKeepingNote(run: Run, user: HotspotUser, fields: UserFields): Promise<void> {
  const [[, before], [, after]] = [split(user.comment), split(fields.comment ?? '')];
  const plainly = (): Promise<void> => users.set(run, user.id, userChanges(fields));
  if (!MAY_BE_MISREAD.test(before) || before.trimEnd() !== after.trimEnd()) return plainly();
  if (fields.comment === user.comment) return setKeepingNote(run, user, { ...fields, comment: undefined });
  await editOnRouter(run, user, fields).catch((error: unknown) => {
    if (!failedWith(error, 'unsupported') || lostBytes(before)) throw error;
    return plainly();
  });
}
