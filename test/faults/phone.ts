import { memoryDatabase } from '@/platform/database/memory';
import { createClient } from '@/routeros/client';
import { Storage } from '@/storage/storage';
import { TIMING } from './determinism';

export class Killed extends Error {}

/** The app on a phone. Its database outlives a kill, and nothing else does. */
export class Phone {
  database = memoryDatabase();
  /** Called before and after each request and each use of the database. One may throw, or kill the app. */
  watchers = [];
  storage;
  /** How many requests and uses of the database it has begun. */
  steps = 0;
  /** The names of the sales records that ever reached the database. */
  savedSales = new Set();
  #launch = { alive: false, clients: new Map() };

  get alive() {
    return this.#launch.alive;
  }

  async launch() {
    this.kill();
    const launch = (this.#launch = { alive: true, clients: new Map() });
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
    for (const client of this.#launch.clients.values()) client.close();
  }

  /** What the screens pass to the app's logic for one open router. */
  open({ id, endpoint, login }) {
    const launch = this.#launch;
    if (!launch.clients.has(id)) launch.clients.set(id, createClient(endpoint, login, TIMING));
    const client = launch.clients.get(id);
    const run = (command, options) =>
      this.#step(launch, { writes: command.verb !== 'print' }, () => client.run(command, options));
    return { run, storage: this.storage, routerId: id };
  }

  async #step(launch, step, perform) {
    const tell = (done) => {
      if (launch.alive) for (const watcher of this.watchers) watcher({ ...step, done });
      if (!launch.alive) throw new Killed();
    };
    this.steps++;
    tell(false);
    const result = await perform();
    tell(true);
    return result;
  }

  #noteSales(changes) {
    for (const { table, json } of changes) {
      if (table === 'salesPages') for (const record of JSON.parse(json).records) this.savedSales.add(record);
    }
  }
}
