import { unescape } from 'node:querystring';
import { hasVerb } from '../core/commands';
import type { Request } from '../core/journal';
import type { Machine } from '../core/machine';
import { menuAt } from '../core/rows';
import type { Row } from '../core/table';
import { fromBytes } from '../core/text';
import { noSuchCommand, Trap } from '../core/trap';
import type { HttpRequest } from './http';

export const BAD_IDENTIFIER = 'missing or invalid resource identifier';

const BARE_PATHS = [
  /^GET \/(system\/resource|interface|log|ip\/hotspot\/active)$/,
  /^POST \/interface\/monitor-traffic$/,
  /^(GET|PUT) \/ip\/hotspot\/user(\/profile)?$/,
  /^(PATCH|DELETE) \/ip\/hotspot\/user(\/profile)?\/\*\w+$/,
  /^DELETE \/ip\/hotspot\/active\/\*\w+$/,
];

export interface RestRequest {
  request: Request;
  /** The row named at the end of the path. */
  row?: string;
}

const asList = (value: unknown): string[] | undefined => {
  if (value === undefined) return undefined;
  return Array.isArray(value) ? value.map(String) : String(value).split(',');
};

function parseBody(body: Buffer): Record<string, unknown> {
  if (!body.length) return {};
  try {
    const text = fromBytes(body);
    const json: unknown = JSON.parse(text);
    const hasExponent = /\d[eE]/.test(text.replace(/"[^"\\]*(?:\\.[^"\\]*)*"/g, ''));
    if (json && typeof json === 'object' && !Array.isArray(json) && !hasExponent)
      return json as Record<string, unknown>;
  } catch {
    // Refused below, like any other body that is not one JSON object.
  }
  throw new Trap('Failed to parse json');
}

/** Splits a path into its menu and what follows: a row, a verb or nothing. */
function locate(machine: Machine, path: string): { menu: string; last?: string } {
  if (machine.menus.has(path)) return { menu: path };
  const cut = path.lastIndexOf('/');
  const [menu, last] = [path.slice(0, cut), path.slice(cut + 1)];
  if (/^%2A/i.test(last)) throw new Trap('no such command prefix');
  if (!machine.menus.has(menu)) menuAt(machine, path);
  return { menu, last: unescape(last) };
}

function listing(menu: string, search: string): Request {
  const pairs = search
    .split('&')
    .filter(Boolean)
    .map((pair) => unescape(pair));
  const proplist = pairs
    .find((pair) => pair.startsWith('.proplist='))
    ?.slice('.proplist='.length)
    .split(',');
  const query = pairs.filter((pair) => !pair.startsWith('.proplist='));
  return { menu, verb: 'print', query, proplist: proplist && ['.id', ...proplist] };
}

/** Turns an HTTP request into the command that it stands for, or throws the `Trap` that refuses it. */
export function parseRestRequest(machine: Machine, { method, url, body }: HttpRequest): RestRequest {
  const [fullPath = '', ...rest] = url.split('?');
  const path = fullPath.slice('/rest'.length).replace(/\/$/, '');
  const { bare } = machine.options;
  if (bare && !BARE_PATHS.some((pattern) => pattern.test(`${method} ${path}`))) throw noSuchCommand();
  const { menu, last } = locate(machine, path);
  const { '.proplist': proplist, '.query': query, ...values } = parseBody(body);
  const args: Row = Object.fromEntries(
    Object.entries(values).map(([name, value]) => [name, String(value ?? '')]),
  );

  if (method === 'POST') {
    if (last === undefined) throw noSuchCommand();
    return {
      request: {
        menu,
        verb: last,
        args,
        query: asList(query),
        proplist: bare ? undefined : asList(proplist),
      },
    };
  }
  if (last !== undefined && hasVerb(menuAt(machine, menu), last)) throw noSuchCommand();
  const row = last?.startsWith('*') ? last : last && machine.table(menu).named(last)[0]?.['.id'];
  if (last !== undefined && !row) throw new Trap(`no such command or directory (${last})`);
  if (method === 'GET') {
    const request = listing(menu, bare ? '' : rest.join('?'));
    return { request: row ? { ...request, query: [`.id=${row}`] } : request, row };
  }
  if (method === 'PUT' && !row) return { request: { menu, verb: 'add', args } };
  if (method !== 'PATCH' && method !== 'DELETE') throw noSuchCommand();
  if (!row) throw new Trap(BAD_IDENTIFIER);
  return {
    request: { menu, verb: method === 'PATCH' ? 'set' : 'remove', args: { ...args, '.id': row } },
    row,
  };
}
