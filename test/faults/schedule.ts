import fc from 'fast-check';
import { CURRENT_VERSION } from '@simulator/core/options';
import { QUIRKS } from '@simulator/core/quirks';
import { EVENTS } from './events';
import { FAULTS } from './faults';
import { OPERATIONS } from './operations';

export const SETUPS = [
  'api 6.49',
  'api 7.9',
  'rest 7.9',
  `api ${CURRENT_VERSION}`,
  `rest ${CURRENT_VERSION}`,
];

const OTHER_SIDES = Object.entries(QUIRKS).flatMap(([name, [, ...others]]) =>
  others.map((value) => [name, value]),
);

const weighted = (entries) =>
  fc.oneof(...entries.map(([value, weight]) => ({ arbitrary: fc.constant(value), weight })));

/** Each operation, event and fault reads its details from one of these: which voucher, how many, which byte. */
const choice = fc.noBias(fc.nat(9999));

const fault = fc.record({
  kind: fc.noBias(fc.constantFrom(...Object.keys(FAULTS))),
  // Most requests are reads, and most harm is done around the few writes.
  onWrite: fc.boolean(),
  at: fc.oneof(fc.constant(1), fc.integer({ min: 1, max: 4 }), fc.integer({ min: 1, max: 30 })),
  times: fc.constantFrom(1, 2, 1000),
  choice,
});

const step = fc.record({
  operation: weighted(Object.entries(OPERATIONS).map(([name, { weight }]) => [name, weight])),
  site: fc.constantFrom(0, 0, 0, 1),
  choice,
  /** What happens between the screen showing its list and the operator confirming. */
  meanwhile: fc.option(fc.noBias(fc.constantFrom(...Object.keys(EVENTS))), { freq: 2 }),
  faults: fc.array(fault, { maxLength: 3 }),
});

const site = fc.record({ setup: fc.noBias(fc.constantFrom(...SETUPS)), quirks: fc.subarray(OTHER_SIDES) });

export const schedule = fc.record({
  steps: fc.array(step, { minLength: 1, maxLength: 10 }),
  sites: fc.tuple(site, site),
});
