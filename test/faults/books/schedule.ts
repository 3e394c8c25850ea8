import fc from 'fast-check';
import { FAULTS } from '../faults';
import { choice, faultOf, oneOf, site, weighted } from '../schedule';
import { SHOP_OPERATIONS } from './operations';

/** Here the second phone is a copy of the app, customers are steps of their own, and the clocks are right. */
export const SHOP_FAULTS = Object.keys(FAULTS).filter(
  (name) => !/second phone|customer|during a login|monitor|clock|zone/.test(name),
);

const action = (fields) => ({
  operation: weighted(Object.entries(SHOP_OPERATIONS).map(([name, { weight }]) => [name, weight])),
  choice,
  faults: fc.array(faultOf(SHOP_FAULTS), { maxLength: 2 }),
  ...fields,
});

const step = (fields) =>
  fc.record({
    phone: oneOf(0, 1),
    /** What the other phone does between this one's screen and its tap. */
    meanwhile: fc.option(fc.record(action()), { freq: 2 }),
    ...action(fields),
  });

const steps = (...operations) =>
  fc.tuple(...operations.map((each) => step({ operation: oneOf(...[each].flat()) })));

/** Steps that meet on one member or batch, which single ones would seldom do. */
const onOne = (episode) =>
  fc.tuple(episode, choice).map(([all, same]) => all.map((each) => ({ ...each, choice: same })));

const PAYING = ['a member pays', 'both take one payment'];

const episode = fc.oneof(
  steps('counter sale', 'customers come', ['renewal', 'undo a sale'], ['renewal', 'close a till']),
  onOne(steps('customers come', 'take cards back', 'settle')),
  onOne(steps(PAYING, PAYING, "undo a member's payment")),
  steps('a day passes', 'clear old months', ['clear old months', 'settle', "undo a member's payment"]),
);

export const shopSchedule = fc.record({
  shop: site,
  steps: fc
    .array(fc.oneof({ arbitrary: fc.tuple(step()), weight: 2 }, episode), { minLength: 2, maxLength: 6 })
    .map((groups) => groups.flat()),
});
