import { readTypedAddresses } from '../input/typed-addresses';
import { readTypedMac } from '../input/typed-mac';
import { plainText } from '../input/typed-text';

/** Twelve digits can be a code as well as a MAC address, so the text is always tried as a code too. */
export interface TypedCode {
  code: string;
  macAddress: string | undefined;
  address: string | undefined;
}

/** Room for a login link with all that a browser adds to it. */
export const LONGEST_TYPED = 2000;

const SEPARATORS = /[\s_.\u2010-\u2015-]+/g;

export function readTypedCode(typed: string): TypedCode {
  const text = typed.trim();
  const query = /\?([^#\s]*)/.exec(text)?.[1];
  const linked = query && new URLSearchParams(query).get('username');
  if (linked) return { code: linked, macAddress: undefined, address: undefined };
  const addresses = readTypedAddresses(text);
  const address = addresses && !/[/-]/.test(addresses) ? addresses : undefined;
  return { code: text, macAddress: readTypedMac(text), address };
}

/** The names that a router can be asked for at once, since it matches only exactly. */
export function spellingsOf(code: string): string[] {
  const plain = plainText(code);
  const forms = [plain, plain.replace(/\s+/g, ''), plain.replace(SEPARATORS, '')];
  return [...new Set([code, ...forms, ...forms.map((form) => form.toUpperCase())])].filter(Boolean);
}

/** Each group reads as its first character. The Cyrillic letters come from a keyboard left in that language. */
const LOOK_ALIKES = '0oо 1il|! 2z 5s 8bв 9gq vu aа cс eе hн kк mм pр tт xх yу'.split(' ');
const READS_AS = new Map(
  LOOK_ALIKES.flatMap((group) => [...group.slice(1)].map((character) => [character, group.charAt(0)])),
);
const MISREAD = new RegExp(`[${[...READS_AS.keys()].join('')}]`, 'g');

/** The same for codes that differ only in letter case, separators or characters that look alike. */
export function shapeOf(code: string): string {
  const lower = /^[ -~]*$/.test(code) ? code.toLowerCase() : plainText(code);
  return lower.replace(SEPARATORS, '').replace(MISREAD, (character) => READS_AS.get(character) ?? character);
}
