import type { LogEntry } from '@/routeros/menus/log';

const MOST_LINES = 25;

/** Only these words leave the router. Any other could be a code, a name or an address. */
const VOCABULARY = new Set(
  `address again allowed already authorizing by challenge chap closed cookie did disabled enable error expired
  failed for found from has host http https idle in internal invalid is javascript keepalive later lease limit log
  logged login lost mac more no not or out pap password radius reached removed request reset responding response
  retry send server service session sessions are this timeout to traffic transfer trial try trying uptime user
  username web browser your dhcp`.split(/\s+/),
);

const SUBJECT = /^(?:\S+: )?(.*?) ?\([\d.]+\): /;

function wording({ topics, message }: LogEntry): string {
  const [head = '', name = ''] = SUBJECT.exec(message) ?? [];
  const words = message.slice(head.length).match(/[^\s:,()-]+/g) ?? [];
  const kept = words.map((word, index) =>
    (word === 'admin' && words[index + 1] === 'reset') ||
    (VOCABULARY.has(word.toLowerCase()) && !name.includes(word))
      ? word
      : '_',
  );
  return `${topics.join(',')}: ${kept.join(' ').replace(/_( _)+/g, '_')}`;
}

/** The kinds of line that the hotspot has logged, with `_` for all that belongs to the site or a customer. */
export function hotspotWordings(entries: readonly LogEntry[]): string[] {
  const lines = entries.filter(({ topics }) => topics.includes('hotspot')).map(wording);
  return [...new Set(lines)].slice(-MOST_LINES).sort();
}
