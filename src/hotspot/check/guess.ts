import type { NameIndex } from './name-index';
import type { Past } from './past';

export type Guess<User> =
  /** The text stands for these users, or for names that only the phone's records have. */
  | { kind: 'matches'; users: User[]; pastNames: string[] }
  /** No such code. The users are one slip away from it. */
  | { kind: 'unknown'; users: User[] };

/**
 * What was meant by a code, going by the lists on the phone. A whole code that once existed goes before a
 * likeness to a living one, which is another customer's.
 */
export function guessCode<User extends { name: string }>(
  code: string,
  users: NameIndex<User>,
  { names }: Past,
): Guess<User> {
  const listed = users.lookingLike(code).filter(({ name }) => name === code);
  if (listed.length > 0) return { kind: 'matches', users: listed, pastNames: [] };
  if (names.lookingLike(code).includes(code)) return { kind: 'matches', users: [], pastNames: [code] };
  for (const search of ['lookingLike', 'containing'] as const) {
    const found = users[search](code);
    const pastNames = names[search](code).filter((name) => !found.some((user) => user.name === name));
    if (found.length + pastNames.length > 0) return { kind: 'matches', users: found, pastNames };
  }
  return { kind: 'unknown', users: users.oneSlipFrom(code) };
}
