import { SCRIPTS, USERS, VALIDITY } from './model';
import { SCHEDULER } from './site';

export const pick = (items, choice) => items[choice % items.length];

const CLOCKS = ['1970', { behind: '3d' }, { behind: '2h' }];

function login({ router, model }, user) {
  if (!user) return;
  const { boots } = router.machine;
  const { ok } = router.customers.login(user.name);
  if (boots === router.machine.boots) return void (ok && model.loggedIn(user));
  // A customer whose login died with the router tries again.
  router.clock.advance(1);
  login({ router, model }, user);
}

export function cutPowerWithin({ site: { router }, world }, statements) {
  router.beforeStatement(() => {
    if (statements-- !== 0) return;
    router.powerCut();
    world.count('effect: a script was cut off');
  });
}

/** The monitor runs at both ends of a long stretch. Its runs in between would find nothing new. */
export function passTime({ sites }, seconds) {
  for (const { router } of sites) {
    const monitors = router.rows(SCHEDULER).map((entry) => entry['.id']);
    router.clock.advance(60);
    if (seconds <= 60) continue;
    for (const id of monitors) router.set(SCHEDULER, id, { disabled: 'yes' });
    router.clock.advance(seconds - 120);
    for (const id of monitors) router.set(SCHEDULER, id, { disabled: 'no' });
    router.clock.advance(60);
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

/** What the rest of the world does to a router. `aim` is the user that the operator is working on, if any. */
export const EVENTS = {
  'customer logs in': ({ site, aim }, choice) => login(site, aim() ?? pick(site.model.users(), choice)),

  'power fails during a login': ({ site, aim, world }, choice) => {
    cutPowerWithin({ site, world }, choice % 45);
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
    for (const session of router.rows('/ip/hotspot/active', { user: user.name })) {
      router.customers.logout(session['.id']);
    }
    model.waitingLoginsLost([user]);
    const note = /vc[:-](?!renewed)\S+/.exec(user.comment)?.[0] ?? '';
    const comment = `vc-renewed-other${++world.serial} ${note}`.trim();
    router.set(USERS, user['.id'], { comment, uptime: '0s', 'limit-uptime': '3h' });
  },

  'second phone clears a sale': ({ site: { router, model } }, choice) => {
    const record = pick(model.records(), choice);
    if (!record) return;
    model.recordsLost([record]);
    router.remove(SCRIPTS, record);
  },

  reboot: ({ site }) => site.router.reboot(),

  'power cut': ({ site }) => site.router.powerCut(),

  'wrong clock': ({ site }, choice) => site.router.powerCut({ clock: pick(CLOCKS, choice), syncAfter: '1h' }),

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
