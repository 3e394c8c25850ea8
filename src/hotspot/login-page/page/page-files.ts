import { unicodeEscaped } from '@/lib/unicode-escaped';
import { MOST_FILE_BYTES } from '@/routeros/menus/files';
import type { PageContent } from './content';
import { header, offer, pages } from './markup';
import { LOG_IN, MD5, SHOW } from './scripts';
import { pageStyle } from './style';

/** Of all the files together. */
export const MOST_PAGE_BYTES = 29_000;

/** Contents by name. All are plain ASCII, so a length is a size. */
export type PageFiles = Record<string, string>;

/** The page tells refusals apart by these words, which are close to a router's own. None repeats what was typed. */
const ERRORS = `invalid-username = invalid username or password
user-session-limit = no more sessions are allowed
uptime-limit = uptime limit reached
traffic-limit = traffic limit reached
invalid-mac = not allowed from this MAC address
wrong-mac-username = this MAC address is not yours
chap-missing = no challenge response
${'internal-error config-error not-logged-in ippool-empty shutting-down license-session-limit auth-in-progress radius-timeout radius-reply'
  .split(' ')
  .map((key) => `${key} = $(error-orig)\n`)
  .join('')}`;

/** Read by phones from RouterOS 7.3 on, where the hotspot has a name and a valid certificate. */
const CAPTIVE_PORTAL =
  '{"captive":$(if logged-in == yes)false$(else)true$(endif),"user-portal-url":"$(link-login-only)"}';

/** A router that makes no new files has these already, or has no use for them. */
export const OPTIONAL_FILES = ['api.json'];

const unindented = (text: string): string => text.replace(/^\s*\/\/.*$/gm, '').replace(/\n\s*/g, '');

const inAscii = (markup: string): string =>
  markup.replace(/[^ -~]/gu, (letter) => `&#${letter.codePointAt(0)};`);

/** Spaces beside signs go too, so the scripts' own texts must have no such space. */
const compact = (script: string): string =>
  unindented(script).replace(/ ?([=+*/%?:,;{}|&<>^-]) (?!")/g, '$1');

/** Scripts that together set `SHOP` to this text. They are `.txt` files, the only kind that every router can add. */
function carriers(text: string): string[] {
  const [start, end] = ["SHOP=(window.SHOP||'')+'", "'"];
  const parts: string[] = [];
  let part = '';
  for (const unit of text.split('')) {
    const written = unicodeEscaped(unit, /[^ -~]|[$'\\]/g);
    if (start.length + part.length + written.length + end.length > MOST_FILE_BYTES) {
      parts.push(part);
      part = '';
    }
    part += written;
  }
  return [...parts, part].map((each) => start + each + end);
}

export const sizeOf = (files: PageFiles): number => Object.values(files).join('').length;

/** `edition` goes into the scripts' addresses, so that a phone never mixes them with those that it kept. */
export function pageFiles(content: PageContent, edition: string): PageFiles {
  const { colour, errors, units, words } = content;
  const { timeLeft, timeUsed, dataLeft, dataUsed } = words;
  const shop = JSON.stringify({
    style: unindented(pageStyle(colour)),
    header: header(content).markup,
    offer: offer(content).markup,
    words: { timeLeft, timeUsed, dataLeft, dataUsed },
    errors,
    units,
  });
  const scripts = Object.fromEntries(
    [...carriers(shop), compact(SHOW)].map((script, index) => [`${edition}${index}.txt`, script]),
  );
  const markup = Object.entries(pages(content, Object.keys(scripts), `md5.js?${edition}`));
  return {
    ...scripts,
    ...Object.fromEntries(markup.map(([name, page]) => [name, inAscii(unindented(page.markup))])),
    'md5.js': compact(MD5 + LOG_IN),
    'errors.txt': ERRORS,
    'api.json': CAPTIVE_PORTAL,
  };
}
