import * as field from '../fields';
import type { Machine } from '../machine';
import type { Menu } from '../menu';

const onInterface = field.reference('/interface');

const FILTERING = ['drop', 'reject'];
const STATE = field.texts('connection-state');

const rules = (noun: string, actions: string[], more: Menu['fields'] = {}): Menu => ({
  noun,
  ordered: true,
  fields: {
    chain: field.requiredText,
    action: field.oneOf('accept', 'jump', 'passthrough', ...actions),
    ...more,
    'in-interface': onInterface,
    'out-interface': onInterface,
    ...field.texts(
      'connection-mark protocol dst-port src-address dst-address src-address-list dst-address-list in-interface-list out-interface-list',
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
  '/ipv6/firewall/filter': rules('filter rule', FILTERING, STATE),
  '/ipv6/settings': {
    noun: 'ipv6 settings',
    fields: { forward: field.flag, ...(machine.atLeast(7, 0) && { 'disable-ipv6': field.flag }) },
    defaults: { forward: 'true', ...(machine.atLeast(7, 0) && { 'disable-ipv6': 'false' }) },
    record: (_, stored) => stored,
  },
});

export function firewallMenus(machine: Machine): Record<string, Menu> {
  const hasIpv6 = machine.atLeast(7, 0) || machine.quirks.oldIpv6 === 'present';
  return {
    '/ip/firewall/filter': rules('filter rule', [...FILTERING, 'fasttrack-connection'], STATE),
    '/ip/firewall/nat': rules('nat rule', ['masquerade']),
    '/ip/firewall/mangle': rules('mangle rule', ['change-ttl'], {
      'new-ttl': field.matching(/^(set|increment|decrement):\d+$/),
      passthrough: field.flag,
    }),
    ...(hasIpv6 && ipv6Menus(machine)),
  };
}
