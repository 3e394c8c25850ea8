import { modeAllows } from '../device-mode';
import * as field from '../fields';
import type { Machine } from '../machine';
import type { Menu } from '../menu';
import { SERVER_PROFILES, SERVERS } from '../paths';

/** Otherwise a server that the device mode blocks is shown as invalid, and starts once it is allowed. */
export const staysDisabled = (machine: Machine): boolean =>
  !modeAllows(machine, 'hotspot') && machine.quirks.blockedServer === 'disabled';

export const hotspotServerMenus: Record<string, Menu> = {
  [SERVERS]: {
    noun: 'hotspot server',
    duplicate: 'failure: server with such name already exists',
    fields: {
      name: field.requiredText,
      interface: field.reference('/interface'),
      'address-pool': field.addressPool,
      profile: field.reference(SERVER_PROFILES),
      'idle-timeout': field.timeout,
      'keepalive-timeout': field.timeout,
      'login-timeout': field.timeout,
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
    beforeSave(machine, changes) {
      if (staysDisabled(machine)) changes.disabled = 'true';
    },
    view: (machine, row) =>
      modeAllows(machine, 'hotspot') || row.disabled === 'true' ? row : { ...row, invalid: 'true' },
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
};
