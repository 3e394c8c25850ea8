import { batchOrigin } from '../comment/origin';
import { noteOf, splitComment } from '../comment/stamp';
import { endingFields, isEnded, ownTimeLimit, reopeningFields } from './ending';

const STAMP = 'jan/08/2027 14:05:09';

test.each([
  [`${STAMP} vc:b1`, 10_800, undefined, `${STAMP} ended:10800s; vc:b1`],
  [`${STAMP} X paid`, 0, 42, `${STAMP} ended:0s:00042; X paid`],
  ['2027-01-08 14:05:09', 60, undefined, '2027-01-08 14:05:09 ended:60s;'],
])('ending “%s” keeps its limit, and can be undone', (comment, timeLimit, inDoubtUntil, marked) => {
  const ended = endingFields({ comment, timeLimit }, inDoubtUntil);
  expect([ended.comment, isEnded(ended), ownTimeLimit(ended)]).toEqual([marked, true, timeLimit]);
  expect(endingFields(ended)).toEqual(ended);
  expect(reopeningFields(ended, 5)).toEqual({ comment, timeLimit });
});

test('a limit that another tool overwrote is unknown, and one that it set again wins over the mark', () => {
  const overwritten = { comment: STAMP, timeLimit: 1 };
  expect(ownTimeLimit(overwritten)).toBeUndefined();
  expect(reopeningFields(overwritten, 3600).timeLimit).toBe(3600);
  expect(ownTimeLimit({ comment: `${STAMP} ended:60s;`, timeLimit: 7200 })).toBe(7200);
});

test.each(['ended:10800s;', 'ended:0s:00042; clock:7h;', 'clock:7;'])(
  '%s is no part of the note',
  (marks) => {
    const comment = `${STAMP} ${marks} vc:b1`;
    expect(splitComment(comment)).toEqual({ stamp: `${STAMP} ${marks}`, note: 'vc:b1' });
    expect([noteOf(comment), batchOrigin(comment).key]).toEqual(['vc:b1', 'vc:b1']);
  },
);
