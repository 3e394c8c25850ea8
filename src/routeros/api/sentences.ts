import type { Command, Row } from '../command';
import { attributes, queryStack } from '../filter';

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
