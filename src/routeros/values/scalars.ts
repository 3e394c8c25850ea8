/** A counter or a limit. Absent, or a word such as `none`, is 0. */
export function readCount(text: string | undefined): number {
  return text !== undefined && /^\d+$/.test(text) ? Math.min(Number(text), 2 ** 64) : 0;
}

export function readFlag(text: string | undefined): boolean {
  return text === 'true' || text === 'yes';
}

export function writeFlag(value: boolean): string {
  return value ? 'yes' : 'no';
}

/** Ids are `*` and hex, so `*F` comes before `*10`. */
export function idNumber(id: string): number {
  return Number.parseInt(id.slice(1), 16);
}

/** So many ids in a row, starting with that number. */
export function idsFrom(first: number, count: number): string[] {
  return Array.from({ length: count }, (_, step) => `*${(first + step).toString(16).toUpperCase()}`);
}

/** Whether a version such as `7.14.2 (stable)` or `7.1beta4` is the given one or later. */
export function versionAtLeast(version: string, major: number, minor: number): boolean {
  const [ownMajor = 0, ownMinor = 0] = version.split('.').map((part) => Number.parseInt(part, 10));
  return ownMajor > major || (ownMajor === major && ownMinor >= minor);
}
