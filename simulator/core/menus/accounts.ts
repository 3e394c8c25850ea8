import { granted, POLICIES, policyList } from '../accounts';
import * as field from '../fields';
import type { Field, Menu } from '../menu';
import { Trap } from '../trap';

const SETTINGS = '/user/settings';
const CATEGORIES = [/[a-z]/, /[A-Z]/, /\d/, /[^a-zA-Z\d]/];

const password: Field = (value, _, machine) => {
  const demands = machine.settings(SETTINGS);
  const categories = CATEGORIES.filter((category) => category.test(value)).length;
  if (
    value.length < Number(demands['minimum-password-length']) ||
    categories < Number(demands['minimum-categories'])
  )
    throw new Trap('failure: password is too weak');
  return value;
};

const policy: Field = (value, name, machine) => {
  const knowsRest = machine.atLeast(7, 1) || machine.quirks.restPolicyOnOld === 'accepted';
  const known = POLICIES.filter((each) => knowsRest || each !== 'rest-api');
  return policyList(granted(field.listOf(known)(value, name, machine)));
};

export const accountMenus: Record<string, Menu> = {
  '/user': {
    noun: 'user',
    policy: 'policy',
    duplicate: 'failure: user with the same name already exists',
    fields: {
      name: field.requiredText,
      password,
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
      policy,
      comment: field.optionalText,
    },
  },
  [SETTINGS]: {
    policy: 'policy',
    fields: { 'minimum-password-length': field.wholeNumber, 'minimum-categories': field.wholeNumber },
    defaults: { 'minimum-password-length': '0', 'minimum-categories': '0' },
    record: (_, stored) => stored,
  },
  '/user/active': { readOnly: ['name', 'address', 'via', 'group', 'when'] },
};
