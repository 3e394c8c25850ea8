import i18next from 'i18next';

const RIGHT_TO_LEFT_MARK = '\u200f';
const RIGHT_TO_LEFT = /[\u0600-\u06ff\u200f]/;

/** Latin words and numbers, with the signs and spaces inside them but not those around them. */
const LATIN_RUN = /[\w*$£\u00c0-\u024f]+(?:(?:[.,:/@+=?&#%-]{1,4}| > | )[\w*$£\u00c0-\u024f]+)*/g;

export function runsRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT.test(text);
}

/**
 * Left alone, an Arabic sentence shows `2026-03-14` as `14-03-2026` and scrambles a MAC address, and one that
 * starts with a Latin name runs backwards. The marks are invisible, so nothing that is stored or typed may get them.
 */
export function inReadingOrder(text: string): string {
  if (!runsRightToLeft(text)) return text;
  // The Arabic zero is a raised dot, so a dot between two parts would read as a digit.
  return RIGHT_TO_LEFT_MARK + text.replaceAll(' · ', '، ').replace(LATIN_RUN, '\u2066$&\u2069');
}

/** For a sentence that the system shows. In a left-to-right language, an Arabic name in it must not turn it round. */
export function forSystem(sentence: string): string {
  return i18next.dir() === 'rtl' ? inReadingOrder(sentence) : sentence;
}

const PLACE = '\ufffc';

/**
 * A sentence that holds a code or a link, which people copy. A mark beside it would be copied too, so in a
 * right-to-left sentence it gets a line of its own, where it needs none.
 */
export function aroundExact(sentence: (exact: string) => string, exact: string): string {
  const words = sentence(PLACE);
  if (!runsRightToLeft(words)) return sentence(exact);
  const [before = '', after = ''] = words.split(PLACE).map((part) => part.trim());
  return [before, exact, after].filter(Boolean).join('\n');
}
