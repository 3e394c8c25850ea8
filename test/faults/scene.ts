import { RouterError } from '@/routeros/failure';
import { StorageError } from '@/storage/storage-error';
import { EVENTS } from './events';
import { FAULTS } from './faults';
import { Killed } from './phone';
import { demand, Violation } from './violation';
import { USERS } from './vouchers';

/** The failures that a screen explains. Any other is a crash. */
const isExplained = (error) => error instanceof RouterError || error instanceof StorageError;

/** One action on one phone and one router, with the faults that lie in wait for it. */
export class Scene {
  #aimedAt = [];
  #writes = [];
  #step;
  #armed = [];

  constructor(world, site, step) {
    const { model, router } = site;
    const phone = world.phones[step.phone ?? 0];
    Object.assign(this, { world, site, model, router, phone, operation: step.operation });
    this.app = phone.open(site);
    this.#step = { faults: [], choice: 0, ...step };
  }

  aim = () => this.#aimedAt.map((name) => this.router.find(USERS, name)).find(Boolean);

  /** The operator has read the screen and taps. `chosen` is what the action may then change or delete. */
  async confirm(chosen = [], aimedAt = chosen) {
    const { meanwhile, choice } = this.#step;
    this.#aimedAt = aimedAt;
    this.#step.meanwhile = undefined;
    if (meanwhile) {
      EVENTS[meanwhile](this, choice);
      this.world.count(`between screen and tap: ${meanwhile}`);
    }
    for (const name of chosen) this.model.chosen.add(name);
    this.model.waitingAtTap = new Set(aimedAt.filter((name) => this.model.isWaiting(name)));
  }

  show(voucher) {
    if (this.phone.alive) this.model.show(voucher);
  }

  /** The app's changes to users so far. */
  writes() {
    this.#writes.push(...this.model.takeWrites());
    return this.#writes;
  }

  arm(faults) {
    for (const fault of faults) this.#armed.push([fault.kind, FAULTS[fault.kind](this, fault)]);
  }

  calm() {
    this.phone.watchers = [];
    this.world.control.spareTimeouts();
    this.site.simulator.faults.clear();
    this.router.beforeStatement(undefined);
  }

  tryAgain(error, action) {
    if (!isExplained(error)) throw error;
    this.calm();
    return action();
  }

  async play(action) {
    const { world } = this;
    const { operation, faults, choice } = this.#step;
    const { fullDisk } = this.router.machine;
    world.control.pickUp(this.phone);
    this.arm(faults);
    let failure;
    try {
      await action(this, choice);
      world.count(`finished: ${operation}`);
    } catch (error) {
      if (error instanceof Violation) throw error;
      if (!isExplained(error) && !(error instanceof Killed)) throw new Violation('recovers', error.stack);
      failure = error;
    } finally {
      await this.phone.atRest();
      this.calm();
    }
    for (const [kind, { struck }] of this.#armed) {
      if (struck > 0) world.count(`fault: ${kind}`, `struck: ${operation}`);
    }
    this.judge(fullDisk !== undefined && fullDisk === this.router.machine.fullDisk);
    return failure;
  }

  judge(diskStayedFull) {
    const { world, site, model } = this;
    for (const other of world.sites.filter((each) => each !== site)) {
      const writes = other.router.journal.requests.filter(({ verb }) => verb !== 'print');
      demand('right-router', writes.length === 0, `${other.id} got ${writes[0]?.verb}`);
      other.model.takeWrites();
    }
    for (const { verb, name } of this.writes()) {
      demand('disk-room', verb !== 'add' || !diskStayedFull, `${name} was added`);
      if (verb !== 'remove') continue;
      model.mayBeGone.add(name);
      if (model.ours.has(name)) model.mustBeGone.add(name);
    }
    model.vouchers.isResumed = false;
    model.chosen.clear();
    model.waitingAtTap.clear();
  }
}
