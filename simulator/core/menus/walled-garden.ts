import * as field from '../fields';
import type { Menu } from '../menu';

export const walledGardenMenus: Record<string, Menu> = {
  '/ip/hotspot/walled-garden': {
    noun: 'walled garden rule',
    fields: {
      action: field.oneOf('allow', 'deny'),
      server: field.server,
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
      server: field.server,
      'src-address': field.address,
      'dst-address': field.address,
      ...field.texts('dst-host dst-port protocol src-address-list dst-address-list'),
      ...field.common,
    },
    readOnly: ['invalid'],
    defaults: { action: 'accept', invalid: 'false', disabled: 'false' },
  },
};
