import { plainText } from './typed-text';

const PAIRS = /^[\da-f]{1,2}(?:(?:\s*[:.-]\s*|\s+)[\da-f]{1,2}){5}$/;
const RUNS = /^(?:[\da-f]{12}|[\da-f]{6}[\s:-][\da-f]{6}|[\da-f]{4}(?:[\s.:-][\da-f]{4}){2})$/;

/** `02:00:5E:00:00:01`, as routers print it, from colons, dashes, dots, spaces or bare digits in either case. */
export function readTypedMac(typed: string): string | undefined {
  const text = plainText(typed).replace(/[\u2010-\u2015]/g, '-');
  if (!PAIRS.test(text) && !RUNS.test(text)) return undefined;
  return text
    .match(/[\da-f]{1,2}/g)
    ?.map((pair) => pair.padStart(2, '0').toUpperCase())
    .join(':');
}
