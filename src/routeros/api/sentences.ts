import type { Command, Row } from '../command';
import { attributes, queryStack } from '../wire/filter';
import { encodeSentence } from './words';

/** Gets an answer from the binary API without a login. */
export const QUIT = encodeSentence(['/quit']);

export interface ReplySentence {
  /** `!re`, `!done`, `!empty`, `!trap` or `!fatal`. */
  type: string;
  tag?: string;
  row: Row;
}

export function commandWords(command: Command, tag: string): string[] {
  return [
    `${command.menu}/${command.verb}`,
    ...Object.entries(attributes(command)).map(([name, value]) => `=${name}=${value}`),
    ...queryStack(command).map((condition) => `?${condition}`),
    `.tag=${tag}`,
  ];
}

export function parseReply(words: readonly string[]): ReplySentence {
  const row: Record<string, string> = {};
  let tag: string | undefined;
  for (let index = 1; index < words.length; index++) {
    const word = words[index] ?? '';
    if (word[0] === '=') {
      const split = word.indexOf('=', 1);
      if (split > 0) row[word.slice(1, split)] = word.slice(split + 1);
    } else if (word.startsWith('.tag=')) {
      tag = word.slice('.tag='.length);
    }
  }
  return { type: words[0] ?? '', tag, row };
}

/** A reply opens with a short word that starts with `!`. */
export function startsLikeReply([length = 0, mark]: Uint8Array): boolean {
  return (
    length >= '!re'.length && length <= '!fatal'.length && (mark === undefined || mark === '!'.charCodeAt(0))
  );
}
