import type { Machine } from './machine';
import type { Row } from './table';

export const WIRELESS = '/interface/wireless';
export const SECURITY_PROFILES = '/interface/wireless/security-profiles';

export const wifiPath = (machine: Machine): string =>
  machine.atLeast(7, 13) ? '/interface/wifi' : '/interface/wifiwave2';

/** The package that drives the board's radios. */
export const radioPackage = (machine: Machine): 'wifi' | 'wireless' | 'none' =>
  machine.options.radio ?? (machine.atLeast(7, 13) ? 'wifi' : 'wireless');

export interface WifiNetwork {
  name: string;
  /** The radio that carries it. */
  radio: string;
  ssid: string;
  /** Undefined for an open network. */
  key: string | undefined;
}

function wifiKey(machine: Machine, row: Row, master: Row): string | undefined {
  const { 'security.authentication-types': types, 'security.passphrase': passphrase } = row;
  if (types === '') return undefined;
  if (types !== undefined || passphrase) return passphrase ?? '';
  return row !== master && machine.quirks.secondWifiSecurity === 'inherited'
    ? wifiKey(machine, master, master)
    : undefined;
}

function wirelessKey(machine: Machine, row: Row): string | undefined {
  const profile = machine.table(SECURITY_PROFILES).find(row['security-profile'] ?? '');
  return profile?.mode === 'none' ? undefined : (profile?.['wpa2-pre-shared-key'] ?? '');
}

/** What is on the air. A second network is, only while its radio is an access point. */
export function wifiNetworks(machine: Machine): WifiNetwork[] {
  const isOld = radioPackage(machine) === 'wireless';
  const rows = machine.tables.get(isOld ? WIRELESS : wifiPath(machine))?.all() ?? [];
  const serves = (row: Row): boolean =>
    row.disabled !== 'true' && (isOld ? row.mode === 'ap-bridge' : row['configuration.mode'] !== 'station');
  return rows.flatMap((row) => {
    const master = rows.find(({ name }) => name === (row['master-interface'] ?? row.name));
    const ssid = isOld ? row.ssid : row['configuration.ssid'];
    if (!master || !ssid || !serves(row) || !serves(master)) return [];
    const key = isOld ? wirelessKey(machine, row) : wifiKey(machine, row, master);
    return { name: row.name ?? '', radio: master.name ?? '', ssid, key };
  });
}
