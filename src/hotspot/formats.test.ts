import fc from 'fast-check';
import { batchOrigin, hasVoucherComment } from './comment/origin';
import { readStamp, writeStamp } from './comment/stamp';
import { NO_TERMS, readPlanHeader, writePlanHeader } from './plan';

describe('stamps', () => {
  test.each(['mar/15/2026 14:05:09', '2026-03-15 14:05:09', 'mar/15/2026 14:05:09 X paid\ncash'])(
    '"%s" is written back as it was found',
    (comment) => expect(writeStamp(readStamp(comment))).toBe(comment),
  );

  test('any comment is a stamp that reads back, a damaged one, or none', () =>
    fc.assert(
      fc.property(fc.stringMatching(/^(mar|2026)[-/0-9]{6,8} [0-9:]{7,8}.{0,3}$/), (comment) => {
        const stamp = readStamp(comment);
        if (typeof stamp === 'object') expect(readStamp(writeStamp(stamp))).toEqual(stamp);
        else expect(['damaged', undefined]).toContain(stamp);
      }),
      { seed: 1 },
    ));
});

describe('batches in comments', () => {
  test.each(['vc:b1', 'jan/07/2027 14:05:09 vc:b1', '2027-01-07 14:05:09 X vc:b1 topped up'])(
    '"%s" is ours',
    (comment) => expect(batchOrigin(comment)).toEqual({ maker: 'app', key: 'vc:b1', batchId: 'b1' }),
  );

  test('Mikhmon’s gives its day, month first, and its seller', () =>
    expect(batchOrigin('vc-417-03.14.26-kiosk-2')).toMatchObject({
      maker: 'mikhmon',
      madeOn: Date.UTC(2026, 2, 14) / 1000,
      seller: 'kiosk-2',
    }));

  test('free text is neither a batch nor a voucher', () => {
    expect(batchOrigin('up-room 12')).toBeUndefined();
    expect(['upstairs', 'VIP', '', 'up-room 12'].map(hasVoucherComment)).toEqual([false, false, false, true]);
  });
});

describe('plan headers', () => {
  test('Mikhmon’s fields are read by position', () =>
    expect(readPlanHeader(':put (",ntfc,4000,1d,5000,,Enable,"); :log info "x,y"')).toEqual({
      ...NO_TERMS,
      price: 4_000_000,
      sellingPrice: 5_000_000,
      validity: 86_400,
      onExpiry: 'keep',
      lockToDevice: true,
    }));

  test.each([
    ',remc,0.25,1d,0,,Disable,',
    ',,3000,,,noexp,Disable,',
    ',rem,0,5h30m,0,,Enable,other,time=60,data=5,',
  ])('%s is written back unchanged', (fields) =>
    expect(writePlanHeader(readPlanHeader(`:put ("${fields}")`))).toBe(`:put ("${fields}")`),
  );

  test('another script has no terms', () => expect(readPlanHeader(':log info "a,b,c"')).toBeUndefined());
});
