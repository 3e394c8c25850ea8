import { openRouter } from '@/connection/handles/router-handle';
import { Lock } from '@/connection/lock/lock';
import { memoryDatabase } from '@/platform/database/memory';
import { createClient } from '@/routeros/client';
import { Storage } from '@/storage/storage';
import { TIMING } from './determinism';

export class Killed extends Error {}

/** The user table waits a turn of the event loop before it reads again. */
const QUIET_TURNS = 4;

/** The app on a phone. Its database outlives a kill, and nothing else does. */
export class Phone {
  database = memoryDatabase();
  /** Called before and after each request and each use of the database. One may throw, or kill the app. */
  watchers = [];
  storage;
  /** How many requests and uses of the database it has begun. */
  steps = 0;
  /** In seconds: how far its clock is ahead, and its zone's offset. */
  clockError = 0;
  zone = 0;
  #underWay = 0;
  /** The names of the sales records that ever reached the database. */
  savedSales = new Set();
  #launch = { alive: false, routers: new Map() };

  get alive() {
    return this.#launch.alive;
  }

  async launch() {
    this.kill();
    const launch = (this.#launch = { alive: true, routers: new Map() });
    const guarded = Object.entries(this.database).map(([method, call]) => [
      method,
      (...args) =>
        this.#step(launch, { store: true, writes: !method.startsWith('read') }, async () => {
          const result = await call(...args);
          if (method === 'write') this.#noteSales(args[0]);
          return result;
        }),
    ]);
    this.storage = await Storage.open(Object.fromEntries(guarded));
  }

  /** From here on, whatever the old process tries to send or save fails. */
  kill() {
    this.#launch.alive = false;
    for (const { letGo } of this.#launch.routers.values()) letGo();
  }

  /** What the screens pass to the app's logic for one open router. */
  open(site) {
    return { run: this.handleOf(site).run, storage: this.storage, routerId: site.id };
  }

  /** The app's own way to a router, with its cache and its user table. */
  handleOf({ id, endpoint, login }) {
    const launch = this.#launch;
    if (launch.routers.has(id)) return launch.routers.get(id);
    const handle = openRouter(() => {
      const client = createClient(endpoint, login, TIMING);
      const run = (command, options) =>
        this.#step(launch, { writes: command.verb !== 'print' }, () => client.run(command, options));
      return { ...client, run };
    }, new Lock('open'));
    launch.routers.set(id, Object.assign(handle, { letGo: handle.hold() }));
    return handle;
  }

  /** Resolves once the app has finished what it does unasked. */
  async atRest() {
    for (let [quiet, seen] = [0, this.steps]; quiet < QUIET_TURNS; seen = this.steps) {
      await new Promise(setImmediate);
      quiet = this.#underWay === 0 && this.steps === seen ? quiet + 1 : 0;
    }
  }

  async #step(launch, step, perform) {
    const tell = (done) => {
      if (launch.alive) for (const watcher of this.watchers) watcher({ ...step, done });
      if (!launch.alive) throw new Killed();
    };
    this.steps++;
    tell(false);
    this.#underWay++;
    const result = await perform().finally(() => this.#underWay--);
    tell(true);
    return result;
  }

  #noteSales(changes) {
    for (const { table, json } of changes) {
      if (table === 'salesPages') for (const record of JSON.parse(json).records) this.savedSales.add(record);
    }
  }
}
