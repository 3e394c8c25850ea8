import { onlyFacts } from '@test/support/evidence';
import { asAdded } from '@/hotspot/users/new-user';
import { Logins } from './logins';

const ALL = ['a', 'b'].map((name) => asAdded(`*${name}`, { name, comment: 'vc:b1' }));
const session = (user, uptime) => ({ id: '*1', user, uptime });
const readAMinuteAgo = () => new Logins(Date.now() - 60_000);

test('only sessions that began after the table was read, ended or began again outdate a row, once each', () => {
  const logins = readAMinuteAgo();
  const outdated = (...online) => logins.outdated(ALL, onlyFacts({ online }));
  expect(outdated(session('a', 600), session('b', 5))).toEqual(['b']);
  expect(outdated(session('a', 605), session('b', 10))).toEqual([]);
  expect(outdated(session('a', 2), session('b', 15))).toEqual(['a']);
  expect(outdated(session('a', 7))).toEqual(['b']);
});

test('a user that another screen saw online since the read is outdated, once', () => {
  const logins = readAMinuteAgo();
  const seen = [
    { user: 'a', at: Date.now() - 10_000 },
    { user: 'b', at: Date.now() - 120_000 },
  ];
  const evidence = { ...onlyFacts(), sightings: new Map(seen.map((each) => [each.user, each])) };
  expect(logins.outdated(ALL, evidence)).toEqual(['a']);
  expect(logins.outdated(ALL, evidence)).toEqual([]);
});
