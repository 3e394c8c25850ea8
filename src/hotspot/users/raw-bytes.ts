import { Buffer } from 'buffer';
import { chunksOf } from '@/lib/chunks';
import { filterInSlices } from '@/lib/in-slices';
import type { Run } from '@/routeros/command';
import { users } from '@/routeros/menus/users';
import { asRead, hasRawBytes, rawText } from '@/routeros/values/raw-text';
import { lostBytes } from './foreign-bytes';

const FIELDS = ['name', 'password', 'comment', 'profile'] as const;
const IDS_PER_READ = 200;

type Field = (typeof FIELDS)[number];
type Texts = Partial<Record<Field, string>>;

/**
 * For each user or plan with text that is not UTF-8, by id: the bytes of those fields, such as `comment=e4eeec`.
 * Files keep this beside the text. It reads nothing where there is no such user.
 */
export async function readRawBytes(
  run: Run,
  listed: readonly (Texts & { id: string })[],
  menu = users.path,
): Promise<Map<string, string>> {
  const garbled = (user: Texts): Field[] => FIELDS.filter((field) => lostBytes(user[field] ?? ''));
  const suspects = await filterInSlices(listed, (user) => garbled(user).length > 0);
  const found = new Map<string, string>();
  for (const group of chunksOf(suspects, IDS_PER_READ)) {
    const fields = [...new Set(group.flatMap(garbled))];
    const print = { menu, verb: 'print', ids: group.map(({ id }) => id), fields };
    const rows = new Map((await run(print, { long: true, asBytes: true })).map((row) => [row['.id'], row]));
    for (const user of group) {
      const hex = (field: Field): string =>
        Buffer.from(rows.get(user.id)?.[field] ?? '', 'latin1').toString('hex');
      const entries = garbled(user).map((field) => `${field}=${hex(field)}`);
      found.set(user.id, entries.join(' '));
    }
  }
  return found;
}

/** The text with its own bytes again. Text that was changed since they were read stays as it is. */
export function restoreBytes(text: string, field: string, rawBytes = ''): string {
  if (!lostBytes(text)) return text;
  const hex = rawBytes.split(' ').find((entry) => entry.startsWith(`${field}=`));
  const exact = rawText(Buffer.from(hex?.slice(field.length + 1) ?? '', 'hex'));
  return asRead(exact) === text ? exact : text;
}

function mapTexts<User extends Texts>(user: User, change: (text: string, field: Field) => string): User {
  const changed = { ...user };
  for (const field of FIELDS) {
    const text = user[field];
    if (text !== undefined) Object.assign(changed, { [field]: change(text, field) });
  }
  return changed;
}

export function withRawBytes<User extends Texts>(user: User, rawBytes: string | undefined): User {
  return rawBytes ? mapTexts(user, (text, field) => restoreBytes(text, field, rawBytes)) : user;
}

/** Only a script can write such a user, since a request's text is UTF-8. */
export const needsScript = (user: Texts): boolean => FIELDS.some((field) => hasRawBytes(user[field] ?? ''));

/** The user as a list would show it. */
export function asListed<User extends Texts>(user: User): User {
  return needsScript(user) ? mapTexts(user, asRead) : user;
}

/** Names that differ only in such bytes read alike, so these users or plans get their exact names. */
export async function withExactNames<User extends { id: string; name: string }>(
  run: Run,
  listed: readonly User[],
  menu = users.path,
): Promise<readonly User[]> {
  const garbled = await filterInSlices(listed, ({ name }) => lostBytes(name));
  if (garbled.length === 0) return listed;
  const named = garbled.map(({ id, name }) => ({ id, name }));
  const raw = await readRawBytes(run, named, menu);
  return listed.map((user) => withRawBytes(user, raw.get(user.id)));
}
