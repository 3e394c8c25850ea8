import * as field from '../fields';
import type { Machine } from '../machine';
import type { Menu } from '../menu';

const onInterface = field.reference('/interface');

const filter = (...moreActions: string[]): Menu => ({
  noun: 'filter rule',
  ordered: true,
  fields: {
    chain: field.requiredText,
    action: field.oneOf('accept', 'drop', 'reject', 'jump', 'passthrough', ...moreActions),
    'in-interface': onInterface,
    'out-interface': onInterface,
    ...field.texts(
      'connection-state connection-mark protocol dst-port src-address dst-address src-address-list dst-address-list in-interface-list out-interface-list',
    ),
    ...field.common,
  },
  readOnly: ['dynamic', 'invalid', 'bytes', 'packets'],
  defaults: {
    action: 'accept',
    bytes: '0',
    packets: '0',
    dynamic: 'false',
    invalid: 'false',
    disabled: 'false',
  },
});

const ipv6Menus = (machine: Machine): Record<string, Menu> => ({
  '/ipv6/address': {
    noun: 'address',
    fields: { address: field.requiredText, interface: onInterface, advertise: field.flag, ...field.common },
    readOnly: ['dynamic', 'invalid'],
    defaults: { advertise: 'true', dynamic: 'false', invalid: 'false', disabled: 'false' },
  },
  '/ipv6/firewall/filter': filter(),
  '/ipv6/settings': {
    noun: 'ipv6 settings',
    fields: { forward: field.flag, ...(machine.atLeast(7, 0) && { 'disable-ipv6': field.flag }) },
    defaults: { forward: 'true', ...(machine.atLeast(7, 0) && { 'disable-ipv6': 'false' }) },
    record: (_, stored) => stored,
  },
});

/** Rules are kept in order, and no packet is ever run through them. */
export function firewallMenus(machine: Machine): Record<string, Menu> {
  const hasIpv6 = machine.atLeast(7, 0) || machine.quirks.oldIpv6 === 'present';
  return { '/ip/firewall/filter': filter('fasttrack-connection'), ...(hasIpv6 && ipv6Menus(machine)) };
}
