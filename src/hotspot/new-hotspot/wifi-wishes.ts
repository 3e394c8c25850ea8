import { bridgePorts } from '@/routeros/menus/ports';
import { securityProfiles, wireless, type Radio } from '@/routeros/menus/radios';
import { marked, NAME_MARK, type Wish } from '../setup/step';
import { GUESTS, PORT_COMMENT } from './survey';

const isOld = ({ menu }: Radio): boolean => menu === wireless.path;

/** Ports of one horizon pass nothing to each other, so customers on two radios stay apart too. */
export const joinGuests = (purpose: Wish['purpose'], subject: string, name: string): Wish => ({
  purpose,
  subject,
  menu: bridgePorts.path,
  key: { comment: marked(`${PORT_COMMENT} ${name}`) },
  after: { bridge: GUESTS, interface: name, horizon: '1' },
});

/** A second, open network on each radio. The owner's own stays as it is. */
export function guestWifi(radios: readonly Radio[], ssid: string): Wish[] {
  const about = { purpose: 'guest-wifi', subject: ssid } as const;
  const openProfile = {
    ...about,
    menu: securityProfiles.path,
    key: { name: GUESTS },
    after: { mode: 'none' },
  };
  const networks = radios.flatMap((radio): Wish[] => {
    const name = `${NAME_MARK}-${radio.name}`;
    const settings: Wish['after'] = isOld(radio)
      ? {
          mode: 'ap-bridge',
          ssid,
          'security-profile': GUESTS,
          'default-forwarding': 'no',
          'wps-mode': 'disabled',
        }
      : {
          'configuration.mode': 'ap',
          'configuration.ssid': ssid,
          // Left out, it may be taken from the radio.
          'security.authentication-types': '',
          'datapath.client-isolation': 'yes',
        };
    const after = { 'master-interface': radio.name, ...settings, disabled: 'no' };
    return [{ ...about, menu: radio.menu, key: { name }, after }, joinGuests(about.purpose, ssid, name)];
  });
  return [...(radios.some(isOld) ? [openProfile] : []), ...networks];
}

/** A router's list lacks some countries, and a radio may be locked to one. */
export const wifiCountry = (radios: readonly Radio[], country: string): Wish[] =>
  radios.map((radio): Wish => {
    const about = {
      purpose: 'wifi-country',
      subject: country,
      key: { name: radio.name },
      optional: true,
    } as const;
    return isOld(radio)
      ? {
          ...about,
          menu: radio.menu,
          after: { country: country.toLowerCase(), 'frequency-mode': 'regulatory-domain' },
        }
      : {
          ...about,
          menu: radio.menu,
          after: { 'configuration.country': country },
          unset: { 'configuration.country': 'Latvia' },
        };
  });

/** While the owner's network is open, customers need no code: they join that one. */
export function lockOwnWifi(radios: readonly Radio[]): Wish[] {
  const wishes = radios
    .filter(({ isOpen }) => isOpen)
    .map((radio): Wish => {
      const about = { purpose: 'lock-wifi', subject: radio.ssid } as const;
      return isOld(radio)
        ? {
            ...about,
            menu: securityProfiles.path,
            key: { name: radio.securityProfile ?? '' },
            after: { mode: 'dynamic-keys', 'authentication-types': 'wpa2-psk' },
            secret: 'wpa2-pre-shared-key',
          }
        : {
            ...about,
            menu: radio.menu,
            key: { name: radio.name },
            after: { 'security.authentication-types': 'wpa2-psk' },
            secret: 'security.passphrase',
          };
    });
  // Radios may share a security profile.
  return [...new Map(wishes.map((wish) => [wish.key.name, wish])).values()];
}
