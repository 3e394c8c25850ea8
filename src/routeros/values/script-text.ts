import { bytesOf } from './raw-text';

const escapeBytes = (text: string): string =>
  bytesOf(text).toString('hex').toUpperCase().replace(/../g, '\\$&');

/**
 * Text as a RouterOS script string, quotes included. Everything but letters, digits and a few inert
 * marks is written as `\XX` bytes, so no input can end the string, name a variable or run a command.
 */
export function quoted(text: string): string {
  return `"${text.replace(/[^A-Za-z0-9 .:_-]+/g, escapeBytes)}"`;
}

/** A menu's path as a script names it, with spaces. */
export const scriptMenu = (path: string): string => `/${path.slice(1).replaceAll('/', ' ')}`;
