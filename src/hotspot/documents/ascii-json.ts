import { unicodeEscaped } from '@/lib/unicode-escaped';

/** JSON for a router to keep: no code page or protocol changes plain ASCII. */
export const asciiJson = (value: object): string => unicodeEscaped(JSON.stringify(value), /[^ -~]/g);
