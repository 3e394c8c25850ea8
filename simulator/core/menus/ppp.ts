import { hangUp } from '../dial-in';
import * as field from '../fields';
import type { Machine } from '../machine';
import type { Menu } from '../menu';
import { PPP_ACTIVE, PPP_PROFILES, PPPOE_SERVERS, SECRETS } from '../paths';
import type { Row } from '../table';

function dropLinkOf(machine: Machine, secret: Row): void {
  if (machine.quirks.linkOfDisabledSecret === 'drops')
    hangUp(machine, machine.homes.get(secret.name ?? ''), 'nas-request');
}

const addressOrPool = field.unsetBy([''], (value, name, machine) =>
  (/^[\d.]+$/.test(value) ? field.address : field.reference('/ip/pool'))(value, name, machine),
);

const secrets: Menu = {
  noun: 'ppp secret',
  duplicate: 'failure: secret with the same name already exists',
  fields: {
    name: field.requiredText,
    password: field.text,
    profile: field.reference(PPP_PROFILES),
    service: field.oneOf('any', 'async', 'l2tp', 'ovpn', 'pppoe', 'pptp', 'sstp'),
    'caller-id': field.text,
    'local-address': field.address,
    'remote-address': field.address,
    'limit-bytes-in': field.wholeNumber,
    'limit-bytes-out': field.wholeNumber,
    routes: field.text,
    ...field.common,
  },
  readOnly: ['last-logged-out', 'last-caller-id', 'last-disconnect-reason'],
  defaults: {
    password: '',
    profile: 'default',
    service: 'any',
    'caller-id': '',
    routes: '',
    'limit-bytes-in': '0',
    'limit-bytes-out': '0',
    disabled: 'false',
  },
  view: (machine, row) =>
    row['last-logged-out'] || machine.quirks.neverLoggedOut === 'absent'
      ? row
      : { ...row, 'last-logged-out': machine.dateTime(0) },
  afterSave(machine, row) {
    if (row.disabled === 'true') dropLinkOf(machine, row);
  },
  beforeRemove: dropLinkOf,
};

function moveHolders(machine: Machine, from: string | undefined, to: string): void {
  for (const secret of machine.table(SECRETS).all()) if (secret.profile === from) secret.profile = to;
}

const profiles: Menu = {
  noun: 'ppp profile',
  duplicate: 'failure: profile with the same name already exists',
  fields: {
    name: field.requiredText,
    'rate-limit': field.rateLimit,
    'local-address': addressOrPool,
    'remote-address': addressOrPool,
    'only-one': field.oneOf('yes', 'no', 'default'),
    'session-timeout': field.timeLimit,
    'idle-timeout': field.timeLimit,
    ...field.texts('dns-server address-list parent-queue on-up on-down comment'),
  },
  readOnly: ['default'],
  defaults: { 'only-one': 'default' },
  afterSave(machine, row, before) {
    if (before && before.name !== row.name) moveHolders(machine, before.name, row.name ?? '');
  },
  beforeRemove: (machine, row) => moveHolders(machine, row.name, row['.id']),
};

/** On RouterOS 6 they are a package, which can be switched off. */
export function pppMenus({ options }: Machine): Record<string, Menu> {
  if (options.pppPackage === false) return {};
  return {
    [SECRETS]: secrets,
    [PPP_PROFILES]: profiles,
    [PPP_ACTIVE]: {
      verbs: ['remove'],
      readOnly: ['name', 'service', 'caller-id', 'address', 'uptime', 'encoding', 'radius'],
      beforeRemove: (machine, row) => hangUp(machine, machine.homes.get(row.name ?? ''), 'nas-request'),
    },
    [PPPOE_SERVERS]: {
      noun: 'pppoe server',
      key: 'service-name',
      fields: {
        'service-name': field.text,
        interface: field.reference('/interface'),
        'default-profile': field.reference(PPP_PROFILES),
        disabled: field.flag,
      },
      defaults: { 'default-profile': 'default', disabled: 'true' },
    },
  };
}
