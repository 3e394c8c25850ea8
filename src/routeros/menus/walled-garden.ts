import { type } from 'arktype';
import { readFlag } from '../values/scalars';
import { defineMenu, type Menu } from './menu';

/** What customers can reach before they log in. */
export interface GardenRule {
  id: string;
  /** `web` rules cover only web pages, and `all` rules any traffic. */
  traffic: 'web' | 'all';
  /** A name, a pattern or addresses. Empty for anywhere. */
  destination: string;
  /** What else narrows the rule, in the router's words. */
  conditions: string;
  allows: boolean;
  comment: string;
  disabled: boolean;
  /** Made by the router from another rule. */
  dynamic: boolean;
}

const CONDITIONS = ['server', 'src-address', 'protocol', 'dst-port', 'method', 'path'] as const;

const shape = type({
  '.id': 'string',
  'dst-host?': 'string',
  'dst-address?': 'string',
  'server?': 'string',
  'src-address?': 'string',
  'protocol?': 'string',
  'dst-port?': 'string',
  'method?': 'string',
  'path?': 'string',
  'action?': 'string',
  'comment?': 'string',
  'disabled?': 'string',
  'dynamic?': 'string',
});

function gardenMenu(path: string, traffic: GardenRule['traffic']): Menu<GardenRule> {
  return defineMenu(
    path,
    shape,
    (row): GardenRule => ({
      id: row['.id'],
      traffic,
      destination: row['dst-host'] || (row['dst-address'] ?? ''),
      conditions: CONDITIONS.flatMap((name) => (row[name] ? [`${name}=${row[name]}`] : [])).join(' '),
      allows: ['allow', 'accept', undefined].includes(row.action),
      comment: row.comment ?? '',
      disabled: readFlag(row.disabled),
      dynamic: readFlag(row.dynamic),
    }),
    ({ dynamic }) => !dynamic,
  );
}

export const walledGarden = {
  web: gardenMenu('/ip/hotspot/walled-garden', 'web'),
  all: gardenMenu('/ip/hotspot/walled-garden/ip', 'all'),
};
