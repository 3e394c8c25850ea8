// A short schedule that shows each break of the books. Each begins after Kiosk has been given five cards.

const fault = (kind, fields) => ({ kind, onWrite: true, at: 1, times: 1000, choice: 0, ...fields });
const by =
  (phone) =>
  (operation, choice = 0, ...faults) => ({ phone, operation, choice, faults });
const [owner, cashier] = [by(0), by(1)];
const shop = (...steps) => ({ shop: { setup: 'api 6.49', quirks: [] }, steps });

const unsent = fault('lost request');
const unheard = fault('lost reply');
/** The owner's payment stays on that phone, and the cashier takes one for the same month. */
const paidTwice = [owner('a member pays', 0, unsent), cashier('a member pays')];
const nextMonth = owner('a day passes');
const twoCardsBought = owner('customers come', 3);

export const BOOKS_SCHEDULES = {
  'count the login of a code that was paid for': shop(owner('counter sale'), owner('customers come')),
  "keep a cut-off sale's first tender": shop(owner('counter sale', 0, unsent), owner('counter sale', 1)),
  'undo a sale whose code was not stopped': shop(owner('counter sale'), owner('undo a sale', 0, unsent)),
  'forget a renewal that arrived unheard': shop(
    owner('counter sale'),
    owner('renewal', 0, fault('killed at a request', { at: 3, choice: 1 })),
  ),
  'book a renewal that never arrived': shop(
    owner('counter sale'),
    owner('renewal', 0, fault('lost request', { at: 3 })),
    nextMonth,
  ),
  'drop an entry before it is sent': shop(owner('a seller pays', 0, unsent)),
  "keep a device's own entry when the router has another": shop(...paidTwice),
  "give each device its own id for a member's payment": shop(owner('both take one payment')),
  "leave a member's date behind the books": shop(
    owner('a member pays', 1, fault('killed at a request', { choice: 1 })),
  ),
  "undo another device's payment for the same month": shop(...paidTwice, owner("undo a member's payment")),
  'let a late entry replace one that was cleared': shop(...paidTwice, nextMonth, cashier('clear old months')),
  'clear rows with no summary': shop(owner('counter sale'), nextMonth, cashier('clear old months')),
  'trust an entry that a power cut took': shop(owner('settle', 0, fault('full disk'))),
  'look only for the last entry that was sent': shop(
    owner('settle', 0, fault('full disk')),
    owner('power cut, then room is made'),
    owner('a seller pays'),
  ),
  'charge the old price for a repriced card': shop(cashier('reprice unsold cards'), owner('customers come')),
  'charge a counted card again at its login': shop(
    twoCardsBought,
    cashier('settle'),
    owner('customers come', 2),
  ),
  'charge for cards that were taken back': shop(owner('take cards back'), cashier('settle')),
  'charge for cards that are being taken back': shop(
    owner('take cards back', 0, { ...unheard, at: 2 }),
    cashier('settle'),
  ),
  'pay nothing back from the next till': shop(
    owner('counter sale'),
    owner('close a till'),
    owner('undo a sale'),
  ),
};
