import type { Run } from '@/routeros/command';
import type { LogEntry } from '@/routeros/menus/log';
import { users } from '@/routeros/menus/users';

const MASK = '•••';
const LONGEST = 200;
const WORD = /[^\s"'<>()[\]:;,=]*[^\s"'<>()[\]:;,=.!?]/g;

/** The places where RouterOS itself writes a code, a password or a typed name, which may be either. */
const KNOWN_PLACES: [RegExp, string][] = [
  [/^.*?(\([\d.]+\): )/, '$1'],
  [/(hotspot user |for user ).+?( added by| changed by| removed by| from | via )/, `$1${MASK}$2`],
  [/(: user ).+?( has | is )/, `$1${MASK}$2`],
  [/( by .*?) \(.*/, '$1'],
  [/\b(password|passwd|pass|secret|pin)(\s*[=:]\s*).*/i, `$1$2${MASK}`],
];

/**
 * Messages that are fit for a lock screen. A script can log anything, so the router is also asked which of
 * the remaining words are its users' names. Without that answer the messages are withheld, as empty texts.
 */
export async function redact(run: Run, entries: readonly LogEntry[]): Promise<string[]> {
  const texts = entries.map(({ message }) => maskKnownPlaces(message));
  const words = [...new Set(texts.flatMap((text) => text.match(WORD) ?? []).flatMap(namesIn))];
  const named = await run({
    menu: users.path,
    verb: 'print',
    fields: ['name'],
    where: { name: words },
  }).catch(() => undefined);
  if (!named) return texts.map(() => '');
  const codes = new Set(named.map(({ name }) => name));
  return texts.map((text) =>
    text.replace(WORD, (word) => (namesIn(word).some((name) => codes.has(name)) ? MASK : word)),
  );
}

/** A name can sit inside a longer word, as in a sales record, whose fields are joined by `-|-`. */
function namesIn(word: string): string[] {
  return [word, ...word.split(/-\|-|[|/@]/), ...word.split(/[^\p{L}\d]+/u)].filter((name) => name !== '');
}

function maskKnownPlaces(message: string): string {
  // Control and direction characters could make a notification read as something else.
  const line = message.slice(0, 10 * LONGEST).replace(/[\p{Cc}\u202a-\u202e\u2066-\u2069]+/gu, ' ');
  const text = KNOWN_PLACES.reduce((rest, [place, masked]) => rest.replace(place, masked), line);
  // Cut between words, since part of a code would not be recognised as one.
  return text.length > LONGEST ? `${text.slice(0, Math.max(0, text.lastIndexOf(' ', LONGEST)))} …` : text;
}
