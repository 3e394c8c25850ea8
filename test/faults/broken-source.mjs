import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Matches the text however Prettier has wrapped it. */
const patternOf = (text) =>
  new RegExp(text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&').replace(/\s+/g, '\\s+'), 'g');

/** The text of the break's file, without the safeguard. Throws unless the break fits in exactly one place. */
export function brokenSource(root, { name, file, from, to }) {
  const path = join(root, file);
  const source = existsSync(path) ? readFileSync(path, 'utf8') : '';
  const places = source.match(patternOf(from))?.length ?? 0;
  if (places === 1) return source.replace(patternOf(from), () => to);
  throw new Error(
    `The break "${name}" needs this text once in ${file}, and finds it ${places} times:\n  ${from}\n` +
      `Point it at that safeguard in test/faults/breaks.mjs, then run: npm run faults:breaks -- "${name}"`,
  );
}
