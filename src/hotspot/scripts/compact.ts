const DECLARATION = /:(?:local|foreach) ([A-Z]\w*)/g;
const MENTION = /(\$|:local |:set |:foreach )([A-Z]\w*)/g;

const shortName = (index: number): string =>
  String.fromCharCode(65 + (index % 26)) + (index < 26 ? '' : Math.floor(index / 26));

/**
 * Shrinks a script written one statement to a line, since RouterOS 6 holds at most 4,096 bytes in a
 * variable. Names stay in capitals, so that none can be hidden by a property inside `where`.
 */
export function compact(source: string): string {
  const names = [...new Set(Array.from(source.matchAll(DECLARATION), ([, name]) => name))];
  return source
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line && !line.startsWith('#'))
    .join(';')
    .replaceAll('{;', '{')
    .replaceAll(';}', '}')
    .replace(MENTION, (_, lead: string, name: string) => {
      if (!names.includes(name)) throw new Error(`The script does not declare ${name}`);
      return lead + shortName(names.indexOf(name));
    });
}
