/** Writes what the pattern finds as `\u0000`, which JSON and JavaScript both read. */
export function unicodeEscaped(text: string, pattern: RegExp): string {
  return text.replace(pattern, (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`);
}
