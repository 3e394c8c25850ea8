import * as field from '../fields';
import { listedAsInterface } from '../interfaces';
import type { Machine } from '../machine';
import type { Field, Menu } from '../menu';
import { radioPackage, SECURITY_PROFILES, wifiPath, WIRELESS } from '../radios';
import { toBytes } from '../text';
import { Trap } from '../trap';

/** A sample. A router's list is longer, differs by version, and still lacks some countries. */
const COUNTRIES =
  `Argentina,Brazil,Colombia,Egypt,France,Germany,India,Indonesia,Kenya,Latvia,Mexico,Philippines,
Portugal,South Africa,Spain,Turkey,United Kingdom,United States`.split(/,\s*/);

const ssid: Field = (value, name) => {
  if (toBytes(value).length > 32) throw field.invalid(name);
  return value;
};
const key = field.matching(/^([ -~]{8,63})?$/);

function radioMenu(path: string, type: string, own: Pick<Menu, 'fields' | 'defaults'>): Menu {
  const listed = listedAsInterface(type);
  return {
    noun: 'device',
    duplicate: 'failure: already have interface with such name',
    fields: {
      name: field.requiredText,
      'master-interface': field.reference(path),
      ...own.fields,
      ...field.common,
    },
    readOnly: ['default-name'],
    defaults: { ...own.defaults, disabled: 'true' },
    afterSave(machine, row, before) {
      listed.afterSave(machine, row, before);
      machine.phone.radioChanged(row['master-interface'] ?? row.name);
    },
    beforeRemove(machine, row) {
      if (row['default-name']) throw new Trap('failure: cannot remove a physical interface');
      machine.phone.radioChanged(row['master-interface']);
      listed.beforeRemove(machine, row);
    },
  };
}

const wirelessMenus: Record<string, Menu> = {
  [WIRELESS]: radioMenu(WIRELESS, 'wlan', {
    fields: {
      mode: field.oneOf('ap-bridge', 'bridge', 'station', 'station-bridge'),
      ssid,
      country: field.oneOf('etsi', 'no_country_set', ...COUNTRIES.map((name) => name.toLowerCase())),
      'frequency-mode': field.oneOf('regulatory-domain', 'manual-txpower', 'superchannel'),
      'security-profile': field.reference(SECURITY_PROFILES),
      'default-forwarding': field.flag,
      'wps-mode': field.oneOf('disabled', 'push-button'),
    },
    defaults: { mode: 'station', 'security-profile': 'default', 'default-forwarding': 'true' },
  }),
  [SECURITY_PROFILES]: {
    noun: 'wireless security profile',
    duplicate: 'failure: already have such name',
    fields: {
      name: field.requiredText,
      mode: field.oneOf('none', 'dynamic-keys'),
      'authentication-types': field.listOf(['wpa-psk', 'wpa2-psk']),
      'wpa2-pre-shared-key': key,
    },
    readOnly: ['default'],
    defaults: { mode: 'none', 'authentication-types': '', 'wpa2-pre-shared-key': '' },
    afterSave(machine, { name }) {
      for (const row of machine.table(WIRELESS).all())
        if (row['security-profile'] === name) machine.phone.radioChanged(row['master-interface'] ?? row.name);
    },
  },
};

const wifiMenu = (path: string): Menu =>
  radioMenu(path, 'wifi', {
    fields: {
      'configuration.mode': field.oneOf('ap', 'station'),
      'configuration.ssid': ssid,
      'configuration.country': field.oneOf(...COUNTRIES),
      'security.authentication-types': field.listOf(['wpa2-psk', 'wpa3-psk', 'owe']),
      'security.passphrase': key,
      'datapath.client-isolation': field.flag,
    },
  });

/** Each menu is in the main package of some versions, and is then there without a radio too. */
export function radioMenus(machine: Machine): Record<string, Menu> {
  const [radio, isSplit, path] = [radioPackage(machine), machine.atLeast(7, 13), wifiPath(machine)];
  if (radio === 'wifi' && !machine.atLeast(7, 0)) throw new Error('RouterOS 6 has no wifi package');
  return {
    ...((radio === 'wireless' || !isSplit) && wirelessMenus),
    ...((radio === 'wifi' || isSplit) && { [path]: wifiMenu(path) }),
  };
}
