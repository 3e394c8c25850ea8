import { usersCalled } from '../admission';
import * as field from '../fields';
import type { Machine } from '../machine';
import type { Menu } from '../menu';
import { PROFILES, USERS } from '../paths';
import { journalWrite, rowAt } from '../rows';
import { applyProfile, endSession, sessionsOf } from '../sessions';
import type { Row } from '../table';
import { Trap } from '../trap';
import { counters } from '../usage';

export const UNUSED = { uptime: '0s', ...counters(0, 0) };

function endSessionsOf(machine: Machine, user: Row): void {
  if (machine.quirks.sessionOfRemovedUser === 'ends')
    for (const session of sessionsOf(machine, user.name ?? '')) endSession(machine, session, 'admin reset');
}

function refreshSessions(machine: Machine): void {
  if (machine.quirks.profileChange === 'at-once')
    machine.sessions.forEach((session) => applyProfile(machine, session));
}

const holders = (machine: Machine, profile: Row): Row[] =>
  machine
    .table(USERS)
    .all()
    .filter((user) => user.profile === profile.name);

const users: Menu = {
  noun: 'hotspot user',
  fields: {
    name: field.requiredText,
    password: field.text,
    profile: field.reference(PROFILES),
    server: field.server,
    address: field.address,
    'mac-address': field.mac,
    'limit-uptime': field.timeLimit,
    'limit-bytes-in': field.byteLimit,
    'limit-bytes-out': field.byteLimit,
    'limit-bytes-total': field.byteLimit,
    ...field.texts('email routes'),
    ...field.common,
  },
  readOnly: [...Object.keys(UNUSED), 'dynamic', 'default'],
  defaults: { profile: 'default', ...UNUSED, dynamic: 'false', disabled: 'false' },
  beforeSave(machine, changes, row) {
    const { quirks } = machine;
    const { name = '', server } = { ...row, ...changes };
    const clash = usersCalled(machine, name).some(
      (other) => other !== row && (other.server === server || quirks.sameNameOnTwoServers === 'refused'),
    );
    const ending = quirks.duplicateUserText === 'with-server' ? ' for this server' : '';
    if (clash) throw new Trap(`failure: already have user with this name${ending}`);
  },
  afterSave(machine, row, before) {
    if (before && row.disabled === 'true') endSessionsOf(machine, row);
    if (before && before.profile !== row.profile) refreshSessions(machine);
  },
  beforeRemove: endSessionsOf,
  commands: {
    'reset-counters': {
      policy: 'write',
      parameters: ['.id', 'numbers'],
      run(machine, { menu, verb, args }, caller) {
        const table = machine.table(USERS);
        // With no id, a router resets every user.
        const ids = (args['.id'] ?? args.numbers)?.split(',') ?? table.all().map((row) => row['.id']);
        for (const id of ids) {
          const row = rowAt(machine, USERS, id);
          table.update(row, UNUSED);
          journalWrite(machine, menu, verb, row, caller);
        }
        return undefined;
      },
    },
  },
};

const profiles: Menu = {
  noun: 'hotspot user profile',
  duplicate: 'failure: user profile with such name already exists',
  fields: {
    name: field.requiredText,
    'rate-limit': field.rateLimit,
    'shared-users': field.or('unlimited', field.matching(/^[1-9]\d{0,9}$/)),
    'session-timeout': field.timeLimit,
    'idle-timeout': field.timeout,
    'keepalive-timeout': field.timeout,
    'status-autorefresh': field.timeout,
    'add-mac-cookie': field.flag,
    'mac-cookie-timeout': field.duration,
    'transparent-proxy': field.flag,
    'address-pool': field.addressPool,
    'address-list': field.text,
    ...field.texts('parent-queue on-login on-logout incoming-filter outgoing-filter open-status-page'),
  },
  readOnly: ['default'],
  defaults: {
    'idle-timeout': 'none',
    'keepalive-timeout': '2m',
    'status-autorefresh': '1m',
    'shared-users': '1',
    'add-mac-cookie': 'true',
    'mac-cookie-timeout': '3d',
    'address-list': '',
    'transparent-proxy': 'false',
  },
  afterSave(machine, row, before) {
    if (before && before.name !== row.name)
      for (const user of holders(machine, before)) user.profile = row.name ?? '';
    refreshSessions(machine);
  },
  beforeRemove(machine, row) {
    const inUse = holders(machine, row);
    if (inUse.length && machine.quirks.profileInUse === 'refused')
      throw new Trap('failure: profile is in use');
    for (const user of inUse) user.profile = row['.id'];
  },
};

export function hotspotUserMenus(machine: Machine): Record<string, Menu> {
  const fields = { ...users.fields, ...(machine.atLeast(7, 21) && field.texts('otp-secret')) };
  return { [USERS]: { ...users, fields }, [PROFILES]: profiles };
}
