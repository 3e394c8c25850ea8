import * as field from '../fields';
import type { Menu } from '../machine';
import { ACTIVE, BINDINGS, COOKIES, HOSTS, PROFILES, SERVER_PROFILES, SERVERS, USERS } from '../paths';
import { addRow, rowAt } from '../rows';
import { disconnect, endSession } from '../sessions';
import { profiles, users } from './hotspot-users';

const TRAFFIC = 'uptime idle-time idle-timeout keepalive-timeout bytes-in bytes-out packets-in packets-out';
const server = field.unsetBy(['all'], field.reference(SERVERS));
const timeout = field.or('none', field.duration);

export const hotspotMenus: Record<string, Menu> = {
  [USERS]: users,
  [PROFILES]: profiles,
  [ACTIVE]: {
    key: 'user',
    verbs: ['remove'],
    readOnly:
      `server user domain address mac-address login-by session-time-left ${TRAFFIC} limit-bytes-in limit-bytes-out limit-bytes-total radius blocked comment`.split(
        ' ',
      ),
    beforeRemove: disconnect,
  },
  [HOSTS]: {
    key: 'mac-address',
    verbs: ['remove'],
    readOnly:
      `mac-address address to-address server bridge-port host-dead-time ${TRAFFIC} found-by comment authorized bypassed dynamic static DHCP`.split(
        ' ',
      ),
    beforeRemove(machine, host) {
      for (const session of [...machine.sessions.values()])
        if (session.row['mac-address'] === host['mac-address']) endSession(machine, session, 'admin reset');
    },
    commands: {
      'make-binding': {
        policy: 'write',
        parameters: ['.id', 'numbers', 'type', 'comment', 'disabled'],
        run(machine, { args: { '.id': id, numbers, ...values } }, caller) {
          const {
            'mac-address': mac = '',
            address = '',
            server = 'all',
          } = rowAt(machine, HOSTS, id ?? numbers ?? '');
          addRow(
            machine,
            BINDINGS,
            { 'mac-address': mac, address, 'to-address': address, server, ...values },
            caller,
          );
          return undefined;
        },
      },
    },
  },
  [BINDINGS]: {
    noun: 'hotspot ip binding',
    key: 'mac-address',
    fields: {
      'mac-address': field.mac,
      address: field.address,
      'to-address': field.address,
      server,
      type: field.unsetBy(['regular'], field.oneOf('bypassed', 'blocked')),
      ...field.common,
    },
    readOnly: ['bypassed', 'blocked'],
    defaults: { disabled: 'false' },
    view: (_, row) => (row.type ? { ...row, [row.type]: 'true' } : row),
    afterSave(machine, binding) {
      if (!binding.type || binding.disabled === 'true') return;
      for (const session of [...machine.sessions.values()])
        if (session.row['mac-address'] === binding['mac-address'])
          endSession(machine, session, 'admin reset');
    },
  },
  [COOKIES]: {
    key: 'mac-address',
    verbs: ['remove'],
    readOnly: ['user', 'domain', 'mac-address', 'expires-in', 'mac-cookie'],
  },
  [SERVERS]: {
    noun: 'hotspot server',
    duplicate: 'failure: server with such name already exists',
    fields: {
      name: field.requiredText,
      interface: field.reference('/interface'),
      'address-pool': field.unsetBy(['none'], field.reference('/ip/pool')),
      profile: field.reference(SERVER_PROFILES),
      'idle-timeout': timeout,
      'keepalive-timeout': timeout,
      'login-timeout': timeout,
      'addresses-per-mac': field.or('unlimited', field.wholeNumber),
      disabled: field.flag,
    },
    readOnly: ['invalid', 'HTTPS', 'ip-of-dns-name', 'proxy-status'],
    defaults: {
      profile: 'default',
      'idle-timeout': '5m',
      'keepalive-timeout': 'none',
      'login-timeout': 'none',
      'addresses-per-mac': 'unlimited',
      'proxy-status': 'running',
      HTTPS: 'false',
      invalid: 'false',
      disabled: 'false',
    },
    beforeSave({ options: { deviceMode = 'advanced' } }, changes) {
      if (deviceMode !== 'advanced') changes.disabled = 'true';
    },
  },
  [SERVER_PROFILES]: {
    noun: 'hotspot server profile',
    duplicate: 'failure: profile with such name already exists',
    fields: {
      name: field.requiredText,
      'dns-name': field.text,
      'hotspot-address': field.text,
      'login-by': field.listOf(['cookie', 'http-chap', 'http-pap', 'https', 'mac', 'mac-cookie', 'trial']),
      'http-cookie-lifetime': field.duration,
      'rate-limit': field.rateLimit,
      'use-radius': field.flag,
      ...field.texts(
        'html-directory ssl-certificate trial-uptime-limit trial-uptime-reset trial-user-profile radius-accounting radius-interim-update',
      ),
    },
    readOnly: ['default'],
    defaults: {
      'dns-name': '',
      'hotspot-address': '0.0.0.0',
      'html-directory': 'hotspot',
      'html-directory-override': '',
      'http-cookie-lifetime': '3d',
      'http-proxy': '0.0.0.0:0',
      'install-hotspot-queue': 'false',
      'login-by': 'cookie,http-chap',
      'smtp-server': '0.0.0.0',
      'split-user-domain': 'false',
      'use-radius': 'false',
    },
  },
  '/ip/hotspot/walled-garden': {
    noun: 'walled garden rule',
    fields: {
      action: field.oneOf('allow', 'deny'),
      server,
      'src-address': field.address,
      ...field.texts('dst-host dst-port method path'),
      ...field.common,
    },
    readOnly: ['hits', 'dynamic', 'dst-address'],
    defaults: { action: 'allow', hits: '0', dynamic: 'false', disabled: 'false' },
  },
  '/ip/hotspot/walled-garden/ip': {
    noun: 'walled garden ip rule',
    fields: {
      action: field.oneOf('accept', 'drop', 'reject'),
      server,
      'src-address': field.address,
      'dst-address': field.address,
      ...field.texts('dst-host dst-port protocol src-address-list dst-address-list'),
      ...field.common,
    },
    readOnly: ['invalid'],
    defaults: { action: 'accept', invalid: 'false', disabled: 'false' },
  },
};
