import { CLOCK_EVENTS } from './clocks';
import { SCRIPTS } from './model';
import { pick } from './pick';
import { DATA_LIMIT, SCHEDULER, VALIDITY } from './site';
import { USERS } from './vouchers';

/** The second use of a direction reaches its limit, and so does the first in the other. */
const USES = [
  { upload: 0.6 * DATA_LIMIT },
  { download: 0.6 * DATA_LIMIT },
  { upload: DATA_LIMIT, download: DATA_LIMIT },
];

const sessionsOf = (router, { name }) => router.rows('/ip/hotspot/active', { user: name });

function login({ router, model }, user) {
  // One who is online already does not log in, and starts nothing.
  if (!user || sessionsOf(router, user).length > 0) return;
  const { boots } = router.machine;
  const { ok } = router.customers.login(user.name);
  if (boots === router.machine.boots) return void (ok && model.loggedIn(user));
  // A customer whose login died with the router tries again.
  router.clock.advance(1);
  login({ router, model }, user);
}

export function cutPowerWithin({ site: { router, model }, world }, statements) {
  router.beforeStatement(() => {
    if (statements-- !== 0) return;
    router.powerCut();
    model.outsideChanges++;
    world.count('effect: a script was cut off');
  });
}

/** The monitor runs at both ends of a long stretch. Its runs in between would find nothing new. */
export function advance(router, seconds) {
  const monitors = router.rows(SCHEDULER).map((entry) => entry['.id']);
  router.clock.advance(60);
  if (seconds <= 60) return;
  for (const id of monitors) router.set(SCHEDULER, id, { disabled: 'yes' });
  router.clock.advance(seconds - 120);
  for (const id of monitors) router.set(SCHEDULER, id, { disabled: 'no' });
  router.clock.advance(60);
}

export function passTime({ sites }, seconds) {
  for (const { router, model } of sites) {
    model.outsideChanges++;
    model.vouchers.whileTimePasses(() => advance(router, seconds));
  }
}

function renumber(table) {
  const rows = table.all().filter((row) => row.default !== 'true');
  const ids = rows.map((row) => row['.id']);
  const watchers = [...table.watchers];
  table.watchers.clear();
  rows.forEach((row) => table.remove(row));
  rows.forEach((row, index) => table.add({ ...row, '.id': pick(ids, index + 1) }));
  watchers.forEach((watcher) => table.watchers.add(watcher));
}

/** The app learns of these only when it reads the users again. */
const UNSEEN = {
  'customer uses data': ({ site, aim }, choice) => {
    const { router, model } = site;
    const user = aim() ?? pick(model.users(), choice);
    login(site, user);
    const [session] = user ? sessionsOf(router, user) : [];
    if (session) router.customers.use(session['.id'], pick(USES, choice >> 2));
  },

  'power fails during a login': ({ site, aim, world }, choice) => {
    cutPowerWithin({ site, world }, choice % 60);
    login(site, aim() ?? pick(site.model.users(), choice));
    site.router.beforeStatement(undefined);
  },

  'monitor ends vouchers': ({ world }) => passTime(world, VALIDITY + 600),

  'second phone deletes': ({ site: { router, model }, aim }, choice) => {
    const user = aim() ?? pick(model.users(), choice);
    if (!user) return;
    model.waitingLoginsLost([user]);
    router.remove(USERS, user['.id']);
    model.mayBeGone.add(user.name);
    model.deletedElsewhere.add(user.name);
  },

  'second phone renews': ({ site: { router, model }, aim, world }, choice) => {
    const user = aim() ?? pick(model.users(), choice);
    if (!user) return;
    for (const session of sessionsOf(router, user)) {
      router.customers.logout(session['.id']);
    }
    model.waitingLoginsLost([user]);
    const note = /vc[:-](?!renewed)\S+/.exec(user.comment)?.[0] ?? '';
    const comment = `vc-renewed-other${++world.serial} ${note}`.trim();
    router.set(USERS, user['.id'], {
      comment,
      uptime: '0s',
      'bytes-in': '0',
      'bytes-out': '0',
      'limit-uptime': '3h',
    });
  },

  'second phone clears a sale': ({ site: { router, model } }, choice) => {
    const record = pick(model.records(), choice);
    if (!record) return;
    model.recordsLost([record]);
    router.remove(SCRIPTS, record);
  },

  reboot: ({ site }) => site.router.reboot(),

  'power cut': ({ site }) => site.router.powerCut(),

  ...CLOCK_EVENTS,

  'full disk': ({ site: { router, model } }, choice) => {
    if (model.diskIsFull) return;
    model.waitingLoginsLost();
    router.fillDisk(pick(['forgets', 'forgets', 'refuses'], choice));
  },

  'ids change hands': ({ site: { router } }) => {
    router.reboot();
    for (const menu of [USERS, SCRIPTS]) renumber(router.machine.table(menu));
  },
};

const unseen = (happen) => (scene, choice) => {
  scene.site.model.outsideChanges++;
  happen(scene, choice);
};

/** What the rest of the world does to a router. `aim` is the user that the operator is working on, if any. */
export const EVENTS = {
  'customer logs in': ({ site, aim }, choice) => login(site, aim() ?? pick(site.model.users(), choice)),
  ...Object.fromEntries(Object.entries(UNSEEN).map(([name, happen]) => [name, unseen(happen)])),
};
