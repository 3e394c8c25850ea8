// The shop's money, as someone with a pen would have kept it. It is built from what the operators tapped and were
// shown, and from the router's own tables, and imports nothing from the app.
import { demand } from '../violation';
import { PROFILES, USERS } from '../vouchers';

export const MEMBER_MENUS = { hotspot: USERS, pppoe: '/ppp/secret' };
export const FIRST_DUE = '2027-01-31';

const sum = (items, of) => items.reduce((total, item) => total + of(item), 0);

export class Notebook {
  /**
   * A counter sale or renewal is under the tag in its code's comment, and any other payment under its amount, which
   * no other has. `times` says how often it may count: `[0, 1]` where the operator was not told how it ended.
   */
  payments = new Map();
  /** By the prefix of their codes. */
  restocks = new Map();
  /** What each printed card that has logged in brought. */
  logins = new Map();
  /** What the operator is asking a customer for, until the router shows its tag. */
  asking;
  /** False once two devices have had a hand in one payment, when only the drawers can tell whose cash it was. */
  tillsAreOwn = true;
  /** The shared events count their changes here. */
  outsideChanges = 0;

  constructor(router) {
    this.router = router;
    router.machine.table(USERS).watchers.add((row, dead) => this.#userChanged(row, dead));
  }

  get diskIsFull() {
    return this.router.machine.fullDisk !== undefined;
  }

  /** The router's clock is right here, so no login waits. */
  waitingLoginsLost() {}

  pricesOf(plan) {
    const [, , price, , sellingPrice] = this.router.find(PROFILES, plan)['on-login'].split(',');
    return { price: price * 1000, sellingPrice: sellingPrice * 1000 };
  }

  /** The cards of a restock, once the seller has them. */
  handOver(restock, key, names) {
    Object.assign(restock, { key, given: names.length, inHand: names, bought: [] });
  }

  handedOver() {
    return [...this.restocks.values()].filter(({ key }) => key);
  }

  restockOf(code) {
    return this.restocks.get(/^k\d+x/.exec(code)?.[0]);
  }

  loggedIn(code) {
    const restock = this.restockOf(code);
    this.logins.set(code, restock.price);
    restock.events.push({ price: restock.price });
  }

  /** `counted` is what a device has in its books: `{ key, amount, tender }` for each payment and card's login. */
  checkCounted(counted) {
    for (const { key, amount, tender } of counted) {
      const due = this.payments.get(key) ?? { amount: this.logins.get(key), tenders: [undefined] };
      const isRight = due.tenders.includes(tender) && amount === (tender === 'free' ? 0 : due.amount);
      demand('paid-once', isRight, `${key} counts as ${amount} ${tender}, and was ${JSON.stringify(due)}`);
    }
    const timesOf = (wanted) => counted.filter(({ key }) => key === wanted).length;
    for (const code of this.logins.keys()) {
      demand('paid-once', timesOf(code) === 1, `the card ${code} counts ${timesOf(code)} times`);
    }
    for (const [key, payment] of this.payments) {
      const times = timesOf(key);
      const isRight = this.#timesDue(key, payment, timesOf).includes(times);
      demand('paid-once', isRight, `${key} counts ${times} times: ${JSON.stringify(payment)}`);
      payment.stands = times === 1;
    }
    for (const kind of Object.keys(MEMBER_MENUS)) this.#checkMember(kind);
  }

  /** These two follow `checkCounted`, which settles the payments that could go either way. */
  checkOwes(seller, shown) {
    const theirs = this.handedOver().filter((restock) => restock.seller === seller);
    const paid = [...this.payments.values()].filter((payment) => payment.seller === seller && payment.stands);
    const owes = sum(theirs, (restock) => this.#charged(restock)) - sum(paid, ({ amount }) => amount);
    demand('seller-owes', shown === owes, `${seller} is shown owing ${shown}, and owes ${owes}`);
  }

  /** It could not be sent at once, and the other device took the same period. */
  gaveWay(payment) {
    return payment.isWaiting && !payment.stands && this.#rivalsOf(payment).length > 0;
  }

  #rivalsOf({ period, phone }) {
    return [...this.payments].filter(([, other]) => other.period === period && other.phone !== phone);
  }

  /** A card is charged at the price of the moment when a login or a count first showed it gone. */
  #charged({ events }) {
    const prices = [];
    let logins = 0;
    for (const { price, gone = ++logins, payment } of events) {
      if (payment && !payment.stands && !payment.wasSeen) continue;
      while (prices.length < gone) prices.push(price);
    }
    return sum(prices, (price) => price);
  }

  #timesDue(key, payment, timesOf) {
    // A counter sale that was never shown: its code is paid for if it works, and not if it was taken off.
    if (payment.isUnshown) return [Number(this.router.rows(USERS).some((row) => row.comment?.includes(key)))];
    if (!payment.isWaiting) return payment.times;
    const isBeaten = this.#rivalsOf(payment).some(([rival, { wasSeen }]) => timesOf(rival) > 0 || wasSeen);
    return isBeaten ? [0, ...payment.times] : payment.times;
  }

  #checkMember(kind) {
    const theirs = [...this.payments.values()].filter(({ member }) => member === kind);
    const standing = theirs.filter(({ stands }) => stands);
    const periods = new Set(standing.map(({ period }) => period));
    demand('paid-once', periods.size === standing.length, `a period on ${kind} was paid for twice`);
    const paidUntil = [FIRST_DUE, ...standing.map(({ until }) => until)].sort().at(-1);
    // A stated limit: one that gave way may have moved the date, and a later one have gone on from there.
    const gaveWay = theirs.some((payment) => this.gaveWay(payment));
    const { comment, disabled } = this.router.find(MEMBER_MENUS[kind], kind);
    const due = comment.slice(7, 17);
    const isRight = due === paidUntil || (gaveWay && theirs.some(({ until }) => until === due));
    demand('paid-once', isRight, `the member on ${kind} paid until ${paidUntil}, and is due on ${due}`);
    const today = new Date(this.router.machine.wall * 1000).toISOString().slice(0, 10);
    demand('paid-once', due < today || disabled !== 'true', `the member on ${kind} paid, and is suspended`);
  }

  #userChanged({ name, comment = '' }, dead) {
    const restock = this.restockOf(name);
    if (restock && dead) restock.inHand = restock.inHand?.filter((code) => code !== name);
    // A full disk may forget the card, or that it was removed.
    if (restock && this.diskIsFull) restock.isUnsure = true;

    const [tag] = /paid_\w+/.exec(comment) ?? [];
    if (!tag || dead) return;
    if (!this.payments.has(tag)) this.#sawTag(tag, name, comment.includes('renewed'));
    if (this.diskIsFull && this.payments.get(tag).isUnheard) this.payments.get(tag).times = [0, 1];
  }

  #sawTag(tag, code, isRenewal) {
    const payment = { ...this.asking, code, times: [1], isUnshown: !isRenewal, isUnheard: isRenewal };
    for (const earlier of this.payments.values()) {
      // A stated limit: a renewal that its device never heard of, written over from the other.
      const isLost = earlier.code === code && earlier.isUnheard && earlier.phone !== payment.phone;
      if (isLost) earlier.times = [0, 1];
    }
    this.payments.set(tag, payment);
  }
}
