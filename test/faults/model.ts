// What the operator and the customers are entitled to believe about one router. It is built from what they
// were shown, what they chose and the router's own tables, and imports nothing from the app.
import { demand } from './violation';
import { isStamped, planOf, secondsIn, USERS, Vouchers } from './vouchers';

export const SCRIPTS = '/system/script';

export const isRehearsal = (name = '') => /hotspot-test|Hotspot Monitor test/.test(name);

/** The app's own notes on the router: a device's claim on a user, a plan's earlier terms, the monitor's clock. */
const isHousekeeping = (name = '') => /^hotspot-(monitor-fixing-|terms|clock)/.test(name);

/** Goes with a monitor that is removed or started afresh. */
const CLOCK_NOTE = 'hotspot-clock';

/** A voucher's comment changes with each renewal, so the two together name one thing that was paid for. */
export const purchase = (name, comment) => `${name} ${comment}`;

export function purchaseIn(record) {
  const fields = record.split('-|-');
  return purchase(fields[2], fields[8]);
}

export class Model {
  /** The password and plan of each code that anyone has seen. */
  shown = new Map();
  /** The codes that have ever logged in. */
  used = new Set();
  /** By purchase: true when it must be in the takings, false when a stated limit allows its loss. */
  sales = new Map();
  /** Codes that are allowed to be absent, and those that must be. */
  mayBeGone = new Set();
  mustBeGone = new Set();
  deletedElsewhere = new Set();
  /** Running when their router died. One whose validity has ended since is not put back. */
  mayExpire = new Set();
  /** What the operator's present action may change or delete. */
  chosen = new Set();
  /** Their logins were waiting when the operator tapped, so the app must keep their sales. */
  waitingAtTap = new Set();
  #lastRows = new Map();
  #violation;
  /** Made by this app, as opposed to imported or someone else's. */
  ours = new Set();
  /** Counts what an open list cannot know of, and the operator refreshes it for: anything but a login. */
  outsideChanges = 0;
  zoneChangedAt = -Infinity;

  constructor(router, phones) {
    Object.assign(this, { router, phones, vouchers: new Vouchers(router) });
    router.machine.table(SCRIPTS).watchers.add((row, dead) => dead || this.#checkSale(row));
    router.machine.table(USERS).watchers.add((row, dead) => this.#userChanged(row, dead));
  }

  users() {
    return this.router.rows(USERS).filter((row) => row.default !== 'true' && !isRehearsal(row.name));
  }

  records() {
    return this.router.rows(SCRIPTS, { comment: 'mikhmon' }).map(({ name }) => name);
  }

  get diskIsFull() {
    return this.router.machine.fullDisk !== undefined;
  }

  /** A login that the router has noted, and cannot date until it trusts its clock. */
  isWaiting(name) {
    return this.router.rows(SCRIPTS, { comment: `hotspot-monitor:${name}` }).length > 0;
  }

  show({ name, password, profile }) {
    demand('shown-exists', this.#lastRows.has(name), `${name} was shown, and never was on the router`);
    this.shown.set(name, { password, plan: planOf(profile) });
  }

  /** A card that is printed or sent says what its voucher gives. */
  checkCard({ code, price, validity }) {
    this.vouchers.checkTerms(code, 'card', price / 1000, validity);
  }

  /** The plan's unsold cards: no counter sale or renewal. One that is not `isSure` may have been set aside, or be off the router. */
  stockOf(plan) {
    return [...this.vouchers.all].flatMap(([name, voucher]) => {
      const row = this.router.find(USERS, name);
      const mayBeStock = voucher.startedAt === undefined || !this.#isTraceable(name, voucher.note);
      if (voucher.plan !== plan || !mayBeStock || /^vc(:paid_|-renewed)/.test(voucher.note)) return [];
      return { voucher, isSure: row && voucher.startedAt === undefined && !voucher.setAside };
    });
  }

  /** The router's has never been wrong, and the monitor has had its minute to follow a change of zone. */
  clocksAreRight(phone) {
    const zoneIsFollowed = this.router.machine.elapsed >= this.zoneChangedAt + 60;
    return !this.vouchers.clockWasWrong && zoneIsFollowed && phone.clockError === 0;
  }

  stagesOf(row, phone) {
    return this.vouchers.stagesOf(row, {
      isTraceable: this.#isTraceable(row.name, row.comment),
      clocksAreRight: this.clocksAreRight(phone),
    });
  }

  expectSale(name, comment) {
    this.sales.set(purchase(name, comment), true);
  }

  /** `user` is the row as it was before the login. */
  loggedIn(user) {
    if (isStamped(user)) return;
    const key = purchase(user.name, user.comment);
    this.used.add(user.name);
    this.vouchers.loggedIn(user.name);
    this.sales.set(key, !this.diskIsFull || this.sales.get(key) === true);
  }

  /** The router is about to lose these records. Those that the phone has read must outlive them. */
  recordsLost(records) {
    for (const record of records) {
      if (!this.phones.some(({ savedSales }) => savedSales.has(record)))
        this.sales.set(purchaseIn(record), false);
    }
  }

  waitingLoginsLost(users = this.users()) {
    for (const { name, comment } of users) this.#waitingLoginLost(name, comment);
  }

  /** Judges each change that the router has made since the last call, and returns the app's own. */
  takeWrites() {
    if (this.#violation) throw this.#violation;
    const writes = this.router.journal.writes.filter(
      ({ name }) => !isRehearsal(name) && !isHousekeeping(name),
    );
    this.router.journal.clear();
    for (const { menu, verb, name, via } of writes) {
      if (via === 'script' && menu === USERS && verb === 'remove') this.#expired(name);
      if (via === 'script' || verb === 'add' || ![USERS, SCRIPTS].includes(menu)) continue;
      demand('only-chosen', this.chosen.has(name) || name === CLOCK_NOTE, `${verb} reached ${name}`);
    }
    return writes.filter(({ menu, verb, via }) => menu === USERS && (via !== 'script' || verb === 'add'));
  }

  isExcused(name) {
    return this.mayBeGone.has(name) || (this.mayExpire.has(name) && !this.#isOwed(name));
  }

  #isOwed(name) {
    return this.vouchers.isOwed(this.#lastRows.get(name));
  }

  #isTraceable(name, comment) {
    return this.sales.get(purchase(name, comment)) === true;
  }

  #checkSale({ name: record, comment }) {
    const [, , name, price, , , validity, , note] = record.split('-|-');
    if (comment !== 'mikhmon' || this.vouchers.all.get(name)?.note !== note) return;
    try {
      this.vouchers.checkTerms(name, 'sale', price, secondsIn(validity));
    } catch (violation) {
      // Thrown here, it would pass for an error of the router's script.
      this.#violation ??= violation;
    }
  }

  #expired(name) {
    demand('paid-time', !this.#isOwed(name), `the monitor removed ${name} before its time`);
    this.mayBeGone.add(name);
  }

  #waitingLoginLost(name, comment) {
    const key = purchase(name, comment);
    if (this.sales.has(key) && this.isWaiting(name)) this.sales.set(key, false);
  }

  #userChanged(row, dead) {
    const { name, comment = '' } = row;
    const before = this.#lastRows.get(name)?.comment;
    this.#lastRows.set(name, { ...row, comment });
    if (comment.includes('vc:')) this.ours.add(name);
    if (dead && this.diskIsFull && this.used.has(name)) this.mayBeGone.add(name);
    const renewed = before !== undefined && before !== comment && !isStamped({ comment });
    if ((dead || renewed) && !this.waitingAtTap.has(name)) this.#waitingLoginLost(name, before);
    // A customer who is online at a renewal may be taken by the monitor for its first login.
    if (renewed && this.router.rows('/ip/hotspot/active', { user: name }).length > 0) {
      this.sales.set(purchase(name, comment), false);
    }
  }
}
