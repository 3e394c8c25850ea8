import { granted, POLICIES, policyList } from '../accounts';
import * as field from '../fields';
import type { Menu } from '../menu';

export const accountMenus: Record<string, Menu> = {
  '/user': {
    noun: 'user',
    policy: 'policy',
    duplicate: 'failure: user with the same name already exists',
    fields: {
      name: field.requiredText,
      password: field.text,
      group: field.reference('/user/group'),
      address: field.matching(/^(\d+(\.\d+){3}(\/\d+)?,?)*$/),
      ...field.common,
    },
    defaults: { address: '', disabled: 'false' },
    view(_, row) {
      const shown = { ...row };
      delete shown.password;
      return shown;
    },
  },
  '/user/group': {
    noun: 'user group',
    policy: 'policy',
    duplicate: 'failure: group with the same name already exists',
    fields: {
      name: field.requiredText,
      policy: (value, name, machine) => policyList(granted(field.listOf(POLICIES)(value, name, machine))),
      comment: field.optionalText,
    },
  },
  '/user/active': { readOnly: ['name', 'address', 'via', 'group', 'when'] },
};
