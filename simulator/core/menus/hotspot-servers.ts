import { modeAllows } from '../device-mode';
import * as field from '../fields';
import { serverProfileOf } from '../hosts';
import type { Machine } from '../machine';
import type { Field, Menu } from '../menu';
import { FILES, SERVER_PROFILES, SERVERS } from '../paths';
import { rowAt } from '../rows';
import { endSession } from '../sessions';
import { writeStockPages } from '../stock-pages';

/** Otherwise a server that the device mode blocks is shown as invalid, and starts once it is allowed. */
export const staysDisabled = (machine: Machine): boolean =>
  !modeAllows(machine, 'hotspot') && machine.quirks.blockedServer === 'disabled';

const folder: Field = (value, _, { options, quirks }) =>
  value && options.flash && quirks.flashFolder === 'prefixed' ? `flash/${value}` : value;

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
    commands: {
      'reset-html': {
        policy: 'write',
        parameters: ['.id', 'numbers'],
        run(machine, { args }) {
          const { name } = rowAt(machine, SERVERS, args['.id'] ?? args.numbers ?? '');
          return void writeStockPages(machine, serverProfileOf(machine, name)['html-directory'] ?? '');
        },
      },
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
      'html-directory': folder,
      'html-directory-override': folder,
      ...field.texts(
        'ssl-certificate trial-uptime-limit trial-uptime-reset trial-user-profile radius-accounting radius-interim-update',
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
    afterSave(machine, profile, before) {
      const { pagesAfterAdd, editingServerProfile } = machine.quirks;
      const pages = profile['html-directory'] ?? '';
      if (!before && pagesAfterAdd === 'created' && !machine.table(FILES).find(pages))
        writeStockPages(machine, pages);
      if (!before || editingServerProfile === 'logins-stay') return;
      for (const session of [...machine.sessions.values()])
        if (serverProfileOf(machine, session.row.server) === profile)
          endSession(machine, session, 'admin reset');
    },
  },
};
