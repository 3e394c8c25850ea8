import { type } from 'arktype';
import { defineMenu } from '@/routeros/menus/menu';
import { profiles } from '@/routeros/menus/profiles';
import { sessions } from '@/routeros/menus/sessions';
import { isCustomer, userChanges, userDetails, users } from '@/routeros/menus/users';
import { readFlag } from '@/routeros/values/scalars';
import { batchOrigin } from '../../comment/origin';
import { readStamp } from '../../comment/stamp';
import { cardPrice, termsOf } from '../../plan';
import { limitsOf } from '../../voucher/limits';
import type { Login, LoginKind } from './login-kind';

const logins = defineMenu(
  users.path,
  type({
    '.id': 'string',
    'name?': 'string',
    'profile?': 'string',
    'comment?': 'string',
    'disabled?': 'string',
  }),
  (row): Login => ({
    id: row['.id'],
    name: row.name ?? '',
    profile: row.profile ?? '',
    comment: row.comment ?? '',
    disabled: readFlag(row.disabled),
  }),
  isCustomer,
);

const online = defineMenu(sessions.path, type({ 'user?': 'string' }), ({ user = '' }) => user);

/** A card that has begun its validity may be how someone pays by the month. */
const isUnsoldCard = ({ comment }: Login): boolean =>
  batchOrigin(comment) !== undefined && !readStamp(comment);

export const hotspot: LoginKind = {
  logins,
  details: userDetails,
  newArgs: {},
  // A limit that nothing resets would shut out someone who has paid.
  joiningArgs: userChanges(limitsOf({})),
  redials: false,
  readPlans: async (run) =>
    (await profiles.list(run)).map((plan) => ({
      name: plan.name,
      price: cardPrice(termsOf(plan)),
      offered: true,
    })),
  readPeople: async (run) =>
    (await logins.list(run, undefined, { long: true })).filter((user) => !isUnsoldCard(user)),
  readOnline: (run) => online.list(run),
  readLinks: (run, user) => sessions.list(run, { user }),
  async disconnect(run, user) {
    for (const { id } of await sessions.list(run, { user })) await sessions.remove(run, id);
  },
  script: {
    only: '',
    disconnect: '/ip hotspot active remove [find where user=$Who]',
  },
};
