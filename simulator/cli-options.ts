import { parseArgs } from 'node:util';
import { CURRENT_VERSION, QUIRKS, OTHER_QUIRKS, SAMPLE_LOGIN, type Quirks } from './core';
import type { SimulatorOptions } from './listeners';
import { CERTIFICATE_KINDS } from './listeners/certificates';
import { COSTS } from './listeners/link';
import { FRONTS } from './listeners/service';
import { SITES } from './sites';

const keysOf = <T extends object>(object: T): (keyof T & string)[] =>
  Object.keys(object) as (keyof T & string)[];

const HELP = `A stand-in for a RouterOS hotspot, on 127.0.0.1.

Usage: npm run simulator -- [options]

Ports (0 picks a free one)
  --port N            REST over HTTP (8080)
  --https-port N      REST over HTTPS (8443)
  --api-port N        binary API (8728)
  --api-tls-port N    binary API over TLS (8729)
  --hotspot-port N    the customers' login page (8090)
                      With --port given, the ports left out are free ones.
Router
  --version V         such as 6.42, 6.49 or 7.9 (${CURRENT_VERSION})
  --username NAME     (${SAMPLE_LOGIN.username})
  --password TEXT     (${SAMPLE_LOGIN.password})
  --policies LIST     such as read,api,rest-api (all)
  --device-mode M     advanced, home or basic
  --flagged           it has found signs of a break-in
  --no-hotspot-package
  --radio PACKAGE     of the factory site: wifi, wireless or none
  --bare              a minimal server: plain REST on the basic menus
  --quirk NAME=VALUE  an unconfirmed behaviour; may be repeated
  --other-quirks      every unconfirmed behaviour the other way
  --list-quirks       print them and stop
Site
  --site NAME         ${keysOf(SITES).join(', ')} (small)
  --users N, --sessions N, --records N
                      size of the mikhmon site (5000, 200, 13000)
  --seed N            other codes and customers (1)
  --now TIME          the router's time, such as "2027-01-31 23:50:00"
  --still             no time passes and no customer comes or goes by itself
Network
  --certificate KIND  ${CERTIFICATE_KINDS.join(', ')}
  --front WHAT        ${FRONTS.join(', ')}
  --link field        100 ms round trip at 4 Mbit/s
  --cost KIND         ${keysOf(COSTS).join(', ')}
`;

const QUIRK_LIST = Object.entries(QUIRKS)
  .map(([name, values]) => `${name}=${values.join(' | ')}`)
  .join('\n');

function choice<T>(flag: string, given: string | undefined, choices: readonly T[]): T | undefined {
  const chosen = choices.find((each) => String(each) === given);
  if (given !== undefined && chosen === undefined)
    throw new Error(`--${flag} takes one of: ${choices.join(', ')}. It was given "${given}".`);
  return chosen;
}

function parseQuirk(pair: string): [string, unknown] {
  const [given, value = ''] = pair.split('=');
  const name = choice('quirk', given, keysOf(QUIRKS)) as keyof Quirks;
  return [name, choice<unknown>(`quirk ${name}`, value, QUIRKS[name])];
}

const TEXT = { type: 'string' } as const;
const REPEATED = { type: 'string', multiple: true } as const;
const SWITCH = { type: 'boolean' } as const;
const FLAGS = {
  ...{ port: TEXT, 'https-port': TEXT, 'api-port': TEXT, 'api-tls-port': TEXT, 'hotspot-port': TEXT },
  ...{ version: TEXT, username: TEXT, password: TEXT, policies: TEXT, 'device-mode': TEXT, bare: SWITCH },
  ...{ flagged: SWITCH, 'no-hotspot-package': SWITCH, radio: TEXT },
  ...{ quirk: REPEATED, 'other-quirks': SWITCH, 'list-quirks': SWITCH },
  ...{ site: TEXT, users: TEXT, sessions: TEXT, records: TEXT, seed: TEXT, now: TEXT, still: SWITCH },
  ...{ certificate: TEXT, front: TEXT, link: TEXT, cost: TEXT, help: { ...SWITCH, short: 'h' } },
} as const;

/** The options to start with, or the text to print instead. Throws a message for the user. */
export function parseCommandLine(args: string[]): SimulatorOptions | string {
  const { values } = parseArgs({ args, options: FLAGS });
  if (values.help) return HELP;
  if (values['list-quirks']) return QUIRK_LIST;

  function number(flag: keyof typeof FLAGS, most: number): number | undefined {
    const given = values[flag]?.toString();
    if (given !== undefined && !(/^\d+$/.test(given) && Number(given) <= most))
      throw new Error(`--${flag} takes a whole number up to ${most}. It was given "${given}".`);
    return given === undefined ? undefined : Number(given);
  }
  const port = (flag: keyof typeof FLAGS, usual: number): number =>
    number(flag, 65_535) ?? (values.port ? 0 : usual);
  const size = {
    users: number('users', 500_000),
    sessions: number('sessions', 10_000),
    records: number('records', 1_000_000),
  };
  const sizes = Object.entries(size).filter(([, count]) => count !== undefined);
  const site = choice('site', values.site, keysOf(SITES)) ?? (sizes.length ? 'mikhmon' : 'small');
  if (sizes.length && site !== 'mikhmon') throw new Error('Only --site mikhmon takes a size.');
  const { username = SAMPLE_LOGIN.username, password = SAMPLE_LOGIN.password } = values;

  return {
    ports: {
      http: port('port', 8080),
      https: port('https-port', 8443),
      api: port('api-port', 8728),
      apiTls: port('api-tls-port', 8729),
      hotspot: port('hotspot-port', 8090),
    },
    version: values.version,
    accounts: [
      { name: username, password, policies: values.policies?.split(',').map((policy) => policy.trim()) },
    ],
    deviceMode: choice('device-mode', values['device-mode'], ['advanced', 'home', 'basic'] as const),
    flagged: values.flagged,
    hotspotPackage: !values['no-hotspot-package'],
    radio: choice('radio', values.radio, ['wifi', 'wireless', 'none'] as const),
    bare: values.bare,
    quirks: {
      ...(values['other-quirks'] && OTHER_QUIRKS),
      ...Object.fromEntries(values.quirk?.map(parseQuirk) ?? []),
    },
    site,
    size: Object.fromEntries(sizes),
    seed: number('seed', 2 ** 31),
    now: values.now,
    realTime: !values.still,
    journal: false,
    tls:
      choice('certificate', values.certificate, CERTIFICATE_KINDS) ?? (site === 'factory' ? 'factory' : true),
    front: choice('front', values.front, FRONTS),
    link: choice('link', values.link, ['field'] as const),
    cost: choice('cost', values.cost, keysOf(COSTS)),
  };
}
