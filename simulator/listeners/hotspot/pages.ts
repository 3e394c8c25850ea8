import type { Machine } from '../../core/machine';
import { FILES } from '../../core/paths';
import type { Row } from '../../core/table';
import { render } from './template';

/** Which key of `errors.txt` words each of the router's refusals. */
const ERROR_KEYS: [key: string, reason: RegExp][] = [
  ['invalid-username', /^invalid username/],
  ['user-session-limit', /^no more sessions/],
  ['uptime-limit', /uptime limit is reached$/],
  ['traffic-limit', /traffic limit$/],
  ['invalid-mac', /this MAC address$/],
  ['chap-missing', /challenge response/],
];

/** The files that a server profile serves. */
export class Pages {
  private readonly served = new Map<string, string>();

  constructor(private readonly machine: Machine) {}

  read(profile: Row, file: string): string | undefined {
    const { quirks, boots } = this.machine;
    const files = this.machine.table(FILES);
    const { 'html-directory': main = '', 'html-directory-override': override = '' } = profile;
    const fallback = quirks.missingOverrideFile === 'from-main' ? [main] : [];
    const folders = files.named(override).length > 0 ? [override, ...fallback] : [main];
    const row = folders.flatMap((folder) => files.named(`${folder}/${file}`))[0];
    if (row?.contents === undefined || quirks.editedPages === 'at-once') return row?.contents;
    const key = `${boots} ${row.name}`;
    if (!this.served.has(key)) this.served.set(key, row.contents);
    return this.served.get(key);
  }

  /** A refusal as `errors.txt` words it, or as it is where that has no line for it. */
  worded(profile: Row, reason: string, variables: Row): string {
    const key = ERROR_KEYS.find(([, pattern]) => pattern.test(reason))?.[0];
    const line =
      key && new RegExp(`^${key} *= *(.*)$`, 'm').exec(this.read(profile, 'errors.txt') ?? '')?.[1];
    if (!line) return reason;
    return render(line, { ...variables, 'error-orig': reason }, { ...this.machine.quirks, echoedText: 'raw' })
      .body;
  }
}
