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

export const weighted = (entries) =>
  fc.oneof(...entries.map(([value, weight]) => ({ arbitrary: fc.constant(value), weight })));

/** Each operation, event and fault reads its details from one of these: which voucher, how many, which byte. */
export const choice = fc.noBias(fc.nat(9999));

export const oneOf = (...values) => fc.noBias(fc.constantFrom(...values));

export const faultOf = (kinds) =>
  fc.record({
    kind: oneOf(...kinds),
    // Most requests are reads, and most harm is done around the few writes.
    onWrite: fc.boolean(),
    at: fc.oneof(fc.constant(1), fc.integer({ min: 1, max: 4 }), fc.integer({ min: 1, max: 30 })),
    times: fc.constantFrom(1, 2, 1000),
    choice,
  });

const step = (fields = {}) =>
  fc.record({
    operation: weighted(Object.entries(OPERATIONS).map(([name, { weight }]) => [name, weight])),
    site: oneOf(0, 0, 0, 1),
    choice,
    /** What happens between the screen showing its list and the operator confirming. */
    meanwhile: fc.option(oneOf(...Object.keys(EVENTS)), { freq: 2 }),
    faults: fc.array(faultOf(Object.keys(FAULTS)), { maxLength: 3 }),
    ...fields,
  });

const onFirstSite = (operation, fields) => step({ operation, site: fc.constant(0), ...fields });

const issuingUnder = (...kinds) =>
  onFirstSite(oneOf('batch', 'counter sale'), {
    faults: fc.tuple(
      fc.record({
        kind: oneOf(...kinds),
        onWrite: oneOf(true),
        at: oneOf(1, 1, 2),
        times: oneOf(1000),
        choice,
      }),
    ),
  });

/** Recovery needs several steps in the right order, which single steps would seldom give. */
const episode = fc.oneof(
  fc.tuple(
    issuingUnder('lost reply', 'silent link', 'killed at a request', 'second phone takes the name'),
    step(),
    onFirstSite(oneOf('finish or give up')),
  ),
  fc.tuple(
    issuingUnder('full disk'),
    onFirstSite(oneOf('power cut, then room is made')),
    step(),
    onFirstSite(oneOf('put back missing codes')),
  ),
  fc.tuple(
    onFirstSite(oneOf('backup')),
    step(),
    step(),
    onFirstSite(oneOf('restore an old backup', 'move to a new phone', 'replace the router')),
  ),
  fc.tuple(
    onFirstSite(oneOf('customers log in')),
    step(),
    onFirstSite(oneOf('void', 'renewal', 'added time', 'delete finished', 'reprint')),
  ),
  fc.tuple(
    onFirstSite(oneOf('customers log in')),
    onFirstSite(oneOf('a clock changes')),
    onFirstSite(oneOf('time passes', 'customers log in', 'a clock changes')),
    onFirstSite(oneOf('time passes', 'delete finished', 'added time', 'expiry repair', 'replace the router')),
  ),
  fc.tuple(
    onFirstSite(oneOf('edit a plan')),
    step(),
    onFirstSite(oneOf('customers log in', 'customers use data')),
    onFirstSite(oneOf('read every screen')),
  ),
);

export const site = fc.record({ setup: oneOf(...SETUPS), quirks: fc.subarray(OTHER_SIDES) });

export const schedule = fc.record({
  steps: fc
    .array(fc.oneof({ arbitrary: fc.tuple(step()), weight: 3 }, { arbitrary: episode, weight: 1 }), {
      minLength: 1,
      maxLength: 7,
    })
    .map((groups) => groups.flat()),
  sites: fc.tuple(site, site),
});
