import { type } from 'arktype';
import type { Run } from '../command';
import { readFlag } from '../values/scalars';
import { defineMenu, ifAvailable, type Menu } from './menu';

/** A physical radio that serves as an access point. */
export interface Radio {
  name: string;
  menu: string;
  ssid: string;
  /** Anyone can join it. */
  isOpen: boolean;
  /** Where the older `wireless` package keeps its password. */
  securityProfile?: string;
}

export const wireless = defineMenu(
  '/interface/wireless',
  type({
    'name?': 'string',
    'master-interface?': 'string',
    'mode?': 'string',
    'ssid?': 'string',
    'security-profile?': 'string',
    'disabled?': 'string',
  }),
  (row) => ({
    name: row.name ?? '',
    ssid: row.ssid ?? '',
    securityProfile: row['security-profile'] ?? 'default',
    serves: row.mode === 'ap-bridge' && isRadio(row),
  }),
  ({ serves }) => serves,
);

export const securityProfiles = defineMenu(
  '/interface/wireless/security-profiles',
  type({ 'name?': 'string', 'mode?': 'string' }),
  (row) => ({ name: row.name ?? '', isOpen: row.mode === 'none' }),
);

const isRadio = (row: { 'master-interface'?: string; disabled?: string }): boolean =>
  (row['master-interface'] || 'none') === 'none' && !readFlag(row.disabled);

const wifiShape = type({
  'name?': 'string',
  'master-interface?': 'string',
  'configuration?': 'string',
  'configuration.mode?': 'string',
  'configuration.manager?': 'string',
  'configuration.ssid?': 'string',
  'security?': 'string',
  'security.authentication-types?': 'string',
  'security.passphrase?': 'string',
  'disabled?': 'string',
});

function readWifi(row: typeof wifiShape.infer): Omit<Radio, 'menu'> & { serves: boolean } {
  const isLocal = (row['configuration.manager'] ?? 'local') === 'local';
  // A passphrase alone means WPA2, and a profile may hold either.
  const protection =
    row['security.authentication-types'] ?? (row['security.passphrase'] || row.security || row.configuration);
  return {
    name: row.name ?? '',
    ssid: row['configuration.ssid'] ?? '',
    isOpen: !protection,
    serves: isLocal && (row['configuration.mode'] ?? 'ap') === 'ap' && isRadio(row),
  };
}

const WIFI_MENUS: Menu<ReturnType<typeof readWifi>>[] = [
  defineMenu('/interface/wifi', wifiShape, readWifi, ({ serves }) => serves),
  defineMenu('/interface/wifiwave2', wifiShape, readWifi, ({ serves }) => serves),
];

async function readWireless(run: Run): Promise<Radio[]> {
  const radios = (await ifAvailable(wireless.list(run))) ?? [];
  const profiles = radios.length > 0 ? await securityProfiles.list(run) : [];
  return radios.map((radio) => ({
    ...radio,
    menu: wireless.path,
    isOpen: profiles.some(({ name, isOpen }) => isOpen && name === radio.securityProfile),
  }));
}

/** From whichever Wi-Fi package has any. A board may have both, or neither. */
export async function readRadios(run: Run): Promise<Radio[]> {
  const newer = WIFI_MENUS.map(async (menu) =>
    ((await ifAvailable(menu.list(run))) ?? []).map((radio) => ({ ...radio, menu: menu.path })),
  );
  return (await Promise.all([readWireless(run), ...newer])).flat();
}
