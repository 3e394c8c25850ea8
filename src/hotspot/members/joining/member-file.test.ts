import { SECRETS } from '@simulator/core/paths';
import { MEMBER_ROUTERS, memberSite, newcomer, pay, shownMember } from '@test/support/members';
import { isoDay } from '../../days';
import { membersCsv } from '../members-csv';
import { readMembers, readOffer } from '../roster';
import { dateInComment } from './adoption';
import { enrol } from './enrol';
import { matchFile } from './match-file';
import { readMemberFile } from './member-file';

const read = (text, options) => readMemberFile(new TextEncoder().encode(text), options);
const duesIn = async (text, options) => (await read(text, options)).rows.map(({ due }) => isoDay(due.due));

test.each([
  ['Budi | EXP: 2027-02-01', '2027-02-01'],
  ['2027-02-01T17:00:00.000Z', '2027-02-01'],
  ['feb/01/2027 14:05:09 vc-417-01.02.27-kiosk', '2027-02-01'],
  ['due 14/3/2027, 0812-3456-7890', '2027-03-14'],
  ['until 1 February 2027', '2027-02-01'],
  ['due 03/04/2027', 'ambiguous'],
  ['joined 2026-05-01, due 2027-02-01', undefined],
  ['tower 10.1.2.27', undefined],
  ['tgl 15', undefined],
])('the comment "%s" offers %s', (comment, expected) => {
  const date = dateInComment(comment);
  expect(typeof date === 'number' ? isoDay(date) : date).toBe(expected);
});

test.each(['2027-02-14', '14/02/2027', '2/14/27', '14 Feb 2027', '14.02.2027 00:00', '46432'])(
  '%s is 14 February',
  async (date) => {
    expect(await duesIn(`Daftar pelanggan\n\nUsername;Jatuh tempo\nbudi;${date}`)).toEqual(['2027-02-14']);
  },
);

test('a date that can be read two ways is asked about', async () => {
  const file = 'Login,Due date\nbudi,03/04/2027\nani,2027-05-06';
  expect(await read(file)).toEqual({ refused: 'date-order', example: '03/04/2027' });
  expect(await duesIn(file, { order: 'day-first' })).toEqual(['2027-04-03', '2027-05-06']);
  expect(await duesIn(file, { order: 'month-first' })).toEqual(['2027-03-04', '2027-05-06']);
});

test('a bad value is named with its line and column', async () => {
  const { rows, bad } = await read(
    'Login,Due,Price,Phone\na,soon,,\nb,27-02-15,,\nc,2027-02-01,150k,\nd,2027-02-01,,6.28E+12\ne,2027-02-01,1,5,0812\nf,2027-02-01,Rp 150.000,',
  );
  expect(bad.map(({ line, column, cause }) => [line, column ?? cause])).toEqual([
    [2, 'Due'],
    [3, 'Due'],
    [4, 'Price'],
    [5, 'Phone'],
    [6, 'broken-row'],
  ]);
  expect(rows).toMatchObject([{ login: 'f', price: 150_000_000 }]);
});

describe.each(MEMBER_ROUTERS)('on RouterOS $version', (options) => {
  test('an export comes back whole on another router', async () => {
    const odd = {
      name: '=Zoë "Z", أحمد',
      login: '007',
      password: '1e5',
      phone: '+62 812',
      note: 'a\nb',
      price: 12_125,
      suspended: true,
    };
    const { target, run } = await memberSite(
      options,
      newcomer('pppoe'),
      newcomer('hotspot', '2027-03-04', odd),
    );
    await pay(target, await shownMember(target));
    const other = await memberSite(options);
    const { newcomers, bad } = await matchFile(
      other.run,
      await read(await membersCsv(target)),
      await readOffer(other.run),
    );
    await enrol(other.run, newcomers);
    expect([bad, await membersCsv(other.target)]).toEqual([[], await membersCsv(target)]);
    const facts = async (from) =>
      (await readMembers(from)).map(({ login, period, ...member }) => [
        member,
        login.name,
        period.due,
        period.day,
      ]);
    expect(await facts(other.run)).toEqual(await facts(run));
  });

  test('a row takes over a login that exists, and is left out where it is not clear', async () => {
    const { router, run } = await memberSite(options, newcomer('pppoe'));
    router.add(SECRETS, { name: 'ani', password: 'theirs', profile: 'Home' });
    const rows = [
      'ani,,',
      'budi,x,Home',
      'both,x,Home',
      'new,x,unpaid',
      'bare,,Unpaid',
      'odd,x,Gold',
      'twice,x,Unpaid',
      'twice,y,Unpaid',
    ];
    const file = await read(
      ['Login,Password,Plan,Due date', ...rows.map((row) => `${row},2027-02-01`)].join('\n'),
    );
    const { newcomers, bad } = await matchFile(run, file, await readOffer(run));
    expect(newcomers).toMatchObject([
      { existing: { name: 'ani' } },
      { login: 'new', kind: 'pppoe', plan: 'Unpaid' },
    ]);
    expect(bad.map(({ cause }) => cause)).toEqual([
      'member-already',
      'kind-unclear',
      'no-password',
      'no-plan',
      'repeated',
      'repeated',
    ]);
  });
});
