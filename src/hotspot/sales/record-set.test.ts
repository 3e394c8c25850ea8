import fc from 'fast-check';
import { RecordSet } from './record-set';

const record = fc.oneof(
  fc
    .tuple(
      fc.constantFrom('jan/05/2027', '2027-01-05', 'jan/06/2027'),
      fc.constantFrom('10:11:12', '10:11:13'),
      fc.constantFrom('k7m3', 'k7m4', ''),
    )
    .map((fields) => fields.join('-|-')),
  fc.string({ maxLength: 3 }),
);

test('it agrees with a plain set, also on sales of one second and on names that are no sale', () =>
  fc.assert(
    fc.property(fc.array(record, { maxLength: 40 }), (records) => {
      const [set, plain] = [new RecordSet(), new Set()];
      for (const each of records) {
        expect(set.has(each)).toBe(plain.has(each));
        expect(set.add(each)).toBe(!plain.has(each));
        expect(set.size).toBe(plain.add(each).size);
      }
    }),
    { seed: 1 },
  ));
